// Command serve is the dev entry point: the real server with stand-ins and demo records.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"

	"kalitka/server/dev/demo"
	"kalitka/server/dev/devdatabase"
	"kalitka/server/internal/clock"
	"kalitka/server/internal/config"
	"kalitka/server/internal/server"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context) error {
	settings, err := loadSettings()
	if err != nil {
		return err
	}
	db, err := devdatabase.Open(ctx, settings.Database.URL)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: slog.LevelWarn}))
	instance, err := server.New(server.Dependencies{Config: settings, DB: db, Clock: clock.System{}, Logger: logger, PasswordCost: bcrypt.DefaultCost})
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS %s: %w", settings.HTTPAddress, err)
	}
	group, groupContext := errgroup.WithContext(ctx)
	group.Go(func() error { return instance.Run(groupContext, listener) })
	group.Go(func() error {
		if err := demo.Load(groupContext, db, fmt.Sprintf("http://127.0.0.1:%d", listener.Addr().(*net.TCPAddr).Port)); err != nil {
			return fmt.Errorf("load demo records: %w", err)
		}
		fmt.Printf("The API is ready at %s. Test logins: apps/server/dev/README.md\n", settings.PublicURL)
		return nil
	})
	return group.Wait()
}

func loadSettings() (config.Config, error) {
	storageDirectory, err := filepath.Abs(".dev-storage")
	if err != nil {
		return config.Config{}, err
	}
	environment := map[string]string{
		"DATABASE_URL": devdatabase.DefaultURL,
		"REDIS_URL":    "redis://localhost",
		"JWT_SECRET":   "dev-secret-that-protects-only-demo-records",
		"PUBLIC_URL":   "http://localhost:8080",
		"STORAGE_URL":  "file://" + filepath.ToSlash(storageDirectory),
		"SMTP_HOST":    "unused",
		"MAIL_FROM":    "kalitka@example.com",
		"CORS_ORIGINS": "*",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	return config.Parse(environment)
}
