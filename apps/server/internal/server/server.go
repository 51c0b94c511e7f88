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
	"kalitka/server/internal/jobs"
	"kalitka/server/internal/mail"
	"kalitka/server/internal/ratelimit"

	"github.com/redis/go-redis/v9"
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
	Mailer       mail.Mailer
	PasswordCost int
}

// Server serves both APIs and runs the background work.
type Server struct {
	handler   http.Handler
	services  services
	ipLimiter *ratelimit.IPLimiter
	worker    jobs.Worker
	logger    *slog.Logger
}

// New builds a Server. Nothing runs or connects to Redis until Run.
func New(dependencies Dependencies) (*Server, error) {
	redisOptions, err := redis.ParseURL(dependencies.Config.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	services, err := buildServices(dependencies)
	if err != nil {
		return nil, err
	}
	ipLimiter := ratelimit.NewIPLimiter(*redisOptions, dependencies.Logger)
	return &Server{
		handler: buildRouter(dependencies, services, ipLimiter), services: services, ipLimiter: ipLimiter,
		worker: buildWorker(dependencies, services, redisOptions), logger: dependencies.Logger,
	}, nil
}

// Run runs Serve and the job worker until ctx ends or one of them fails.
func (s *Server) Run(ctx context.Context, listener net.Listener) error {
	group, groupContext := errgroup.WithContext(ctx)
	group.Go(func() error { return s.Serve(groupContext, listener) })
	group.Go(func() error { return s.worker.Run(groupContext) })
	return group.Wait()
}

// GetWorker returns the worker with every job of the server.
func (s *Server) GetWorker() jobs.Worker {
	return s.worker
}

// Serve serves HTTP and sockets on listener until ctx ends, and then lets the requests in flight finish.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	httpServer := &http.Server{
		Handler:           s.handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		IdleTimeout:       idleTimeout,
		ErrorLog:          slog.NewLogLogger(s.logger.Handler(), slog.LevelWarn),
	}
	group, groupContext := errgroup.WithContext(ctx)
	group.Go(func() error { return s.services.realtime.Run(groupContext) })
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
	return errors.Join(group.Wait(), s.ipLimiter.Close())
}
