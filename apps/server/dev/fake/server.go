// Package fake serves the member API from memory, starting from the demo records.
//
// The router, validation, sockets, conversions and rule functions are the real server's. This package
// replaces only PostgreSQL, and contract_test.go holds the two servers to the same behaviour.
package fake

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http/httptest"
	"os"
	"slices"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/realtime"
	"kalitka/server/internal/server"

	"github.com/labstack/echo/v5"
)

var logger = slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))

// Options configures a Server.
type Options struct {
	// Listener is a loopback port if nil.
	Listener net.Listener
	// EventInterval is the time between the board's actions. With zero, the board never acts.
	EventInterval time.Duration
}

// Server is a running fake.
type Server struct {
	URL        string
	httpServer *httptest.Server
	stopBoard  context.CancelFunc
	hub        *realtime.Hub
}

// Start serves the demo records until Close.
func Start(options Options) (*Server, error) {
	store, err := buildStore(time.Now())
	if err != nil {
		return nil, err
	}
	router := server.NewRouter(server.RouterOptions{
		Logger:           logger,
		CORSOrigins:      []string{"*"},
		AuthenticateUser: store.authenticate,
		MemberHandlers:   store,
		// The fake has no records API, so no key is valid.
		AuthenticateAssociation: func(context.Context, string) (principal.Association, error) {
			return principal.Association{}, apperror.ErrUnauthenticated
		},
	})
	router.Use(addHost, store.lockRequests)
	router.GET("/ws", store.hub.ServeSocket)
	router.GET(fileRoute, store.serveFile)

	httpServer := httptest.NewUnstartedServer(router)
	if options.Listener != nil {
		if err := httpServer.Listener.Close(); err != nil {
			return nil, fmt.Errorf("close default listener: %w", err)
		}
		httpServer.Listener = options.Listener
	}
	store.hub.Open()
	httpServer.Start()
	ctx, stopBoard := context.WithCancel(context.Background())
	go store.runBoard(ctx, options.EventInterval)
	return &Server{URL: httpServer.URL, httpServer: httpServer, stopBoard: stopBoard, hub: store.hub}, nil
}

// Close stops the board and ends every connection.
func (s *Server) Close() {
	s.stopBoard()
	s.httpServer.CloseClientConnections()
	s.httpServer.Close()
	s.hub.Close()
}

// streamingRoutes last as long as the client's network needs, so their handlers lock for themselves.
var streamingRoutes = []string{"/ws", "/uploads", fileRoute}

func (s *store) lockRequests(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		if !slices.Contains(streamingRoutes, c.Path()) {
			s.mutex.Lock()
			defer s.mutex.Unlock()
		}
		return next(c)
	}
}
