// Package apitest runs the real server for a test, on a database of its own, and calls it over HTTP.
package apitest

import (
	"context"
	"log/slog"
	"net"
	"sync"
	"sync/atomic"
	"testing"

	"kalitka/server/internal/config"
	"kalitka/server/internal/database"
	"kalitka/server/internal/server"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
)

// Server is one running instance.
type Server struct {
	URL          string
	DB           *gorm.DB
	Clock        *Clock
	Dependencies server.Dependencies
	Redis        *miniredis.Miniredis
	Mailbox      *Mailbox
	tb           testing.TB

	instance       *server.Server
	stop           func()
	statementCount *atomic.Int64
}

// Option changes the dependencies before the server starts.
type Option func(*server.Dependencies)

// StartServer starts an instance on a new database, and stops it when the test ends.
// It runs no job until StartJobs.
func StartServer(tb testing.TB, options ...Option) *Server {
	tb.Helper()
	return StartServerOnDatabase(tb, CreateDatabase(tb), options...)
}

// StartServerOnDatabase is StartServer on a migrated database that the test provides.
func StartServerOnDatabase(tb testing.TB, databaseURL string, options ...Option) *Server {
	tb.Helper()
	redis := miniredis.RunT(tb)
	return startInstance(tb, redis, server.Dependencies{
		Config: config.Config{
			Database:       config.Database{URL: databaseURL},
			Storage:        config.Storage{URL: "file://" + tb.TempDir()},
			JWTSecret:      "test-secret-of-at-least-32-bytes!",
			RedisURL:       "redis://" + redis.Addr(),
			TrustedProxies: []config.IPRange{{IP: net.IPv4(127, 0, 0, 1), Mask: net.CIDRMask(32, 32)}},
		},
		Clock:        &Clock{},
		Logger:       slog.New(slog.NewTextHandler(tb.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Mailer:       &Mailbox{},
		PasswordCost: bcrypt.MinCost,
	}, options)
}

// StartSecondInstance starts another instance that shares this one's database, storage, Redis, mailer and clock.
func (s *Server) StartSecondInstance(options ...Option) *Server {
	s.tb.Helper()
	return startInstance(s.tb, s.Redis, s.Dependencies, options)
}

func startInstance(tb testing.TB, redis *miniredis.Miniredis, dependencies server.Dependencies, options []Option) *Server {
	tb.Helper()
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	dependencies.Config.PublicURL = "http://" + listener.Addr().String()
	db, err := database.Open(tb.Context(), dependencies.Config.Database.URL)
	require.NoError(tb, err)
	dependencies.DB = db
	statementCount := &atomic.Int64{}
	require.NoError(tb, countRequestStatements(db, statementCount))
	for _, option := range options {
		option(&dependencies)
	}
	instance, err := server.New(dependencies)
	require.NoError(tb, err)

	tb.Cleanup(func() { assert.NoError(tb, database.Close(db)) })
	stop := runInBackground(tb, func(ctx context.Context) error { return instance.Serve(ctx, listener) })
	mailbox, _ := dependencies.Mailer.(*Mailbox)
	return &Server{
		URL: dependencies.Config.PublicURL, DB: db, Clock: dependencies.Clock.(*Clock),
		Dependencies: dependencies, Redis: redis, Mailbox: mailbox,
		tb: tb, instance: instance, stop: stop, statementCount: statementCount,
	}
}

// StartJobs runs the instance's job worker until the test ends.
func (s *Server) StartJobs() {
	runInBackground(s.tb, s.instance.GetWorker().Run)
}

// Stop shuts HTTP down as a signal does, and returns when the requests in flight have finished.
func (s *Server) Stop() {
	s.stop()
}

// runInBackground calls run until the returned function is called or the test ends.
func runInBackground(tb testing.TB, run func(ctx context.Context) error) (stop func()) {
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error)
	go func() { result <- run(ctx) }()
	stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(tb, <-result)
	})
	tb.Cleanup(stop)
	return stop
}
