// Package devdatabase prepares the database of a dev tool.
package devdatabase

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"kalitka/server/internal/database"
	"kalitka/server/migrations"
)

// DefaultURL names a database on the local socket, for the current OS user.
const DefaultURL = "postgres:///kalitka_dev"

const invalidCatalogName = "3D000"

// Open connects to databaseURL, creates the database if it is missing, and migrates it.
func Open(ctx context.Context, databaseURL string) (*gorm.DB, error) {
	db, err := database.Open(ctx, databaseURL)
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == invalidCatalogName {
		if err := runOnServer(ctx, databaseURL, "CREATE DATABASE %s ENCODING 'UTF8' TEMPLATE template0"); err != nil {
			return nil, err
		}
		db, err = database.Open(ctx, databaseURL)
	}
	if err != nil {
		return nil, fmt.Errorf("%w\nStart PostgreSQL, or set DATABASE_URL, for example to postgres://user:password@localhost:5432/kalitka_dev", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	return db, migrations.Apply(ctx, pool)
}

// Drop deletes the database that databaseURL names, if it exists.
func Drop(ctx context.Context, databaseURL string) error {
	return runOnServer(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// runOnServer runs statementFormat, with the name of the database filled in, from the postgres database.
func runOnServer(ctx context.Context, databaseURL, statementFormat string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{connectionConfig.Database}.Sanitize())
	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return fmt.Errorf("connect to run %q: %w", statement, err)
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}
