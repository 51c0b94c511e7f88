// Package server wires the domains into one HTTP server, and holds what every request passes through.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"kalitka/server/internal/clock"
	"kalitka/server/internal/config"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 60 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
)

// Dependencies is what an entry point hands in: the real parts in production, stand-ins elsewhere.
type Dependencies struct {
	Config       config.Config
	DB           *gorm.DB
	Clock        clock.Clock
	Logger       *slog.Logger
	PasswordCost int
}

// Server serves both APIs and runs the background work.
type Server struct {
	handler  http.Handler
	services services
	logger   *slog.Logger
}

// New builds a Server. Nothing runs until Run.
func New(dependencies Dependencies) (*Server, error) {
	services, err := buildServices(dependencies)
	if err != nil {
		return nil, err
	}
	return &Server{handler: buildRouter(dependencies, services), services: services, logger: dependencies.Logger}, nil
}

// Run serves on listener until ctx ends, and then lets the requests in flight finish.
func (s *Server) Run(ctx context.Context, listener net.Listener) error {
	httpServer := &http.Server{
		Handler:           s.handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		IdleTimeout:       idleTimeout,
		ErrorLog:          slog.NewLogLogger(s.logger.Handler(), slog.LevelWarn),
	}
	group, groupContext := errgroup.WithContext(ctx)
	group.Go(func() error { return s.services.hub.Run(groupContext) })
	group.Go(func() error {
		s.logger.Info("listening", "address", listener.Addr().String())
		if err := httpServer.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP on %s: %w", listener.Addr(), err)
		}
		return nil
	})
	group.Go(func() error {
		<-groupContext.Done()
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return httpServer.Shutdown(shutdownContext)
	})
	return group.Wait()
}
