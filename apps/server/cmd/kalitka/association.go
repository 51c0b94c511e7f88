package main

import (
	"encoding/json"
	"fmt"

	"kalitka/server/internal/associations"
	"kalitka/server/internal/clock"

	"github.com/google/uuid"
	"github.com/spf13/cobra"
	"gorm.io/gorm"
)

func newAssociationCommand() *cobra.Command {
	command := &cobra.Command{Use: "association", Short: "Manage associations and their records API keys"}
	command.AddCommand(newCreateCommand(), newRotateKeyCommand())
	return command
}

func newCreateCommand() *cobra.Command {
	var name, region, timeZone string
	command := &cobra.Command{
		Use:   "create",
		Short: "Create an association and print its id and API key",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return printCredentials(command, func(service *associations.Service) (associations.Credentials, error) {
				return service.Create(command.Context(), name, region, timeZone)
			})
		},
	}
	addRequiredFlag(command, &name, "name", "name that members see")
	addRequiredFlag(command, &region, "region", "region that applicants search by")
	addRequiredFlag(command, &timeZone, "time-zone", "IANA time zone, such as Europe/Moscow")
	return command
}

func newRotateKeyCommand() *cobra.Command {
	var idText string
	command := &cobra.Command{
		Use:   "rotate-key",
		Short: "Replace an association's API key and print the new one",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			id, err := uuid.Parse(idText)
			if err != nil {
				return fmt.Errorf("parse --id %q: %w", idText, err)
			}
			return printCredentials(command, func(service *associations.Service) (associations.Credentials, error) {
				return service.RotateKey(command.Context(), id)
			})
		},
	}
	addRequiredFlag(command, &idText, "id", "id that `association create` printed")
	return command
}

func addRequiredFlag(command *cobra.Command, target *string, name, usage string) {
	command.Flags().StringVar(target, name, "", usage)
	cobra.CheckErr(command.MarkFlagRequired(name))
}

func printCredentials(command *cobra.Command, issue func(*associations.Service) (associations.Credentials, error)) error {
	return runWithDatabase(command.Context(), func(db *gorm.DB) error {
		credentials, err := issue(associations.NewService(db, clock.System{}))
		if err != nil {
			return err
		}
		return json.NewEncoder(command.OutOrStdout()).Encode(credentials) //nolint:gosec // Printing the key once is the purpose of the command.
	})
}
