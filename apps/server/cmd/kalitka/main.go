// Command kalitka is the production server and its administrative commands.
package main

import (
	"context"
	"errors"
	"os"
	"os/signal"
	"syscall"

	"kalitka/server/internal/config"
	"kalitka/server/internal/database"
	"kalitka/server/migrations"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9/logging"
	"github.com/spf13/cobra"
	"gorm.io/gorm"
)

func main() {
	// go-redis would print each failed dial as plain text. Its callers log the failure.
	logging.Disable()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{Use: "kalitka", Short: "The Kalitka server", SilenceUsage: true}
	root.AddCommand(newMigrateCommand(), newServeCommand(), newAssociationCommand())
	return root
}

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending database migrations",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithDatabase(command.Context(), func(db *gorm.DB) error {
				pool, err := db.DB()
				if err != nil {
					return err
				}
				return migrations.Apply(command.Context(), pool)
			})
		},
	}
}

// runWithDatabase connects to DATABASE_URL for the duration of run.
func runWithDatabase(ctx context.Context, run func(db *gorm.DB) error) error {
	settings, err := env.ParseAs[config.Database]()
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings.URL)
	if err != nil {
		return err
	}
	return errors.Join(run(db), database.Close(db))
}
