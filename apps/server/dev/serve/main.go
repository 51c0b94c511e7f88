// Command serve is the dev entry point: the real server with stand-ins and demo records.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"strconv"
	"syscall"

	"github.com/alicebob/miniredis/v2"
	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9/logging"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"

	"kalitka/server/dev/demo"
	"kalitka/server/dev/devdatabase"
	"kalitka/server/internal/clock"
	"kalitka/server/internal/config"
	"kalitka/server/internal/mail"
	"kalitka/server/internal/server"
)

func main() {
	shouldReset := flag.Bool("reset", false, "drop the database first, so that the demo records load afresh")
	flag.Parse()
	logging.Disable()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, *shouldReset)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, shouldReset bool) error {
	httpAddress := cmp.Or(os.Getenv("HTTP_ADDRESS"), ":8080")
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", httpAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS %s: %w", httpAddress, err)
	}
	listenAddress := listener.Addr().(*net.TCPAddr)
	redisURL := os.Getenv("REDIS_URL")
	if redisURL == "" {
		store, err := miniredis.Run()
		if err != nil {
			return fmt.Errorf("start miniredis: %w", err)
		}
		defer store.Close()
		go expireKeys(ctx, store)
		redisURL = "redis://" + store.Addr()
	}
	publicURL := "http://" + net.JoinHostPort(findReachableHost(listenAddress), strconv.Itoa(listenAddress.Port))
	settings, err := loadSettings(publicURL, redisURL)
	if err != nil {
		return err
	}
	// This follows Listen, so that a second start fails before it drops a running server's database.
	if shouldReset {
		if err := devdatabase.Drop(ctx, settings.Database.URL); err != nil {
			return err
		}
	}
	dependencies, err := buildDependencies(ctx, settings)
	if err != nil {
		return err
	}
	instance, err := server.New(dependencies)
	if err != nil {
		return err
	}
	group, groupContext := errgroup.WithContext(ctx)
	group.Go(func() error { return instance.Run(groupContext, listener) })
	group.Go(func() error {
		if err := demo.Load(groupContext, dependencies.DB, getLocalURL(listenAddress)); err != nil {
			return fmt.Errorf("load demo records: %w", err)
		}
		fmt.Printf("The API is ready at %s. Test logins: apps/server/dev/README.md\n", dependencies.Config.PublicURL)
		return nil
	})
	return group.Wait()
}

func buildDependencies(ctx context.Context, settings config.Config) (server.Dependencies, error) {
	var mailer mail.Mailer = consoleMailer{}
	if os.Getenv("SMTP_HOST") != "" {
		smtpMailer, err := mail.NewSMTPMailer(settings.SMTP)
		if err != nil {
			return server.Dependencies{}, err
		}
		mailer = smtpMailer
	}
	db, err := devdatabase.Open(ctx, settings.Database.URL)
	if err != nil {
		return server.Dependencies{}, err
	}
	return server.Dependencies{
		Config: settings, DB: db, Clock: clock.System{}, Mailer: mailer, PasswordCost: bcrypt.DefaultCost,
		Logger: slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: slog.LevelWarn})),
	}, nil
}

func loadSettings(publicURL, redisURL string) (config.Config, error) {
	storageDirectory, err := filepath.Abs(".dev-storage")
	if err != nil {
		return config.Config{}, err
	}
	environment := env.ToMap(os.Environ())
	for name, defaultValue := range map[string]string{
		"DATABASE_URL": devdatabase.DefaultURL,
		"REDIS_URL":    redisURL,
		"JWT_SECRET":   "dev-secret-that-protects-only-demo-records",
		"PUBLIC_URL":   publicURL,
		"STORAGE_URL":  "file://" + filepath.ToSlash(storageDirectory),
		"SMTP_HOST":    "unused",
		"MAIL_FROM":    "Kalitka <kalitka@example.com>",
		"CORS_ORIGINS": "*",
	} {
		environment[name] = cmp.Or(environment[name], defaultValue)
	}
	return config.Parse(environment)
}

// getLocalURL returns the URL at which this process reaches its own listener.
func getLocalURL(listenAddress *net.TCPAddr) string {
	if listenAddress.IP.IsUnspecified() {
		return fmt.Sprintf("http://127.0.0.1:%d", listenAddress.Port)
	}
	return "http://" + listenAddress.String()
}
