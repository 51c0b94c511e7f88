// Package apitest runs the real server for a test, on a database of its own, and calls it over HTTP.
package apitest

import (
	"context"
	"log/slog"
	"net"
	"sync/atomic"
	"testing"

	"kalitka/server/internal/config"
	"kalitka/server/internal/database"
	"kalitka/server/internal/server"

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
	tb           testing.TB

	statementCount *atomic.Int64
}

// Option changes the dependencies before the server starts.
type Option func(*server.Dependencies)

// StartServer starts an instance on a new database, and stops it when the test ends.
func StartServer(tb testing.TB, options ...Option) *Server {
	tb.Helper()
	return startInstance(tb, server.Dependencies{
		Config: config.Config{
			Database:  config.Database{URL: CreateDatabase(tb)},
			Storage:   config.Storage{URL: "file://" + tb.TempDir()},
			JWTSecret: "test-secret-of-at-least-32-bytes!",
		},
		Clock:        &Clock{},
		Logger:       slog.New(slog.NewTextHandler(tb.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		PasswordCost: bcrypt.MinCost,
	}, options)
}

// StartSecondInstance starts another instance that shares this one's database, storage and clock.
func (s *Server) StartSecondInstance(options ...Option) *Server {
	s.tb.Helper()
	return startInstance(s.tb, s.Dependencies, options)
}

func startInstance(tb testing.TB, dependencies server.Dependencies, options []Option) *Server {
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

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error)
	go func() { result <- instance.Run(ctx, listener) }()
	tb.Cleanup(func() {
		cancel()
		assert.NoError(tb, <-result)
		assert.NoError(tb, database.Close(db))
	})
	return &Server{
		URL: dependencies.Config.PublicURL, DB: db, Clock: dependencies.Clock.(*Clock),
		Dependencies: dependencies, tb: tb, statementCount: statementCount,
	}
}
