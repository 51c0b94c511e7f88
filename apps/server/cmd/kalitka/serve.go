package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"runtime/debug"

	"kalitka/server/internal/clock"
	"kalitka/server/internal/config"
	"kalitka/server/internal/mail"
	"kalitka/server/internal/server"
	"kalitka/server/migrations"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
)

// defaultGCPercent applies unless GOGC is set. The live heap is a few megabytes, so Go's default of 100
// collects many times a second under load. A higher value would take a socket's memory near 20 KB.
const defaultGCPercent = 250

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve both APIs and run the job worker",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.Parse(env.ToMap(os.Environ()))
			if err != nil {
				return err
			}
			if os.Getenv("GOGC") == "" {
				debug.SetGCPercent(defaultGCPercent)
			}
			return runWithDatabase(command.Context(), func(db *gorm.DB) error {
				return runServer(command.Context(), settings, db, slog.New(slog.NewJSONHandler(command.OutOrStdout(), nil)))
			})
		},
	}
}

func runServer(ctx context.Context, settings config.Config, db *gorm.DB, logger *slog.Logger) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	if err := migrations.CheckCurrent(ctx, pool); err != nil {
		return err
	}
	mailer, err := mail.NewSMTPMailer(settings.SMTP)
	if err != nil {
		return err
	}
	instance, err := server.New(server.Dependencies{
		Config:       settings,
		DB:           db,
		Clock:        clock.System{},
		Logger:       logger,
		Mailer:       mailer,
		PasswordCost: bcrypt.DefaultCost,
	})
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS %s: %w", settings.HTTPAddress, err)
	}
	return instance.Run(ctx, listener)
}
