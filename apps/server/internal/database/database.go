// Package database opens PostgreSQL through GORM and classifies its errors.
package database

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	poolSize       = 16
	connectTimeout = 5 * time.Second
	// insertBatchSize is small because each connection keeps a prepared INSERT for every row count
	// that it has seen, and their memory grows with the square of this number.
	insertBatchSize = 50
)

// Open connects to databaseURL and checks that the server answers.
func Open(ctx context.Context, databaseURL string) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = connectTimeout
	}
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerEncoders))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	if err := pool.PingContext(ctx); err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL at %s:%d: %w", connectionConfig.Host, connectionConfig.Port, err)
	}
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		CreateBatchSize:        insertBatchSize,
		// GORM's logger prints parameter values. Errors are logged once, by the caller.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("initialize GORM: %w", err)
	}
	return db, nil
}

// Close releases the connections of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	return pool.Close()
}

// NewID returns a time-ordered UUID, which keeps index inserts local and breaks sorting ties.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// ToArray binds values as one parameter for `= ANY(?)`. GORM would expand a slice into one
// parameter for each element, and so prepare a new statement for each length.
func ToArray[T any](values []T) pgtype.Array[T] {
	return pgtype.Array[T]{
		Elements: values,
		Dims:     []pgtype.ArrayDimension{{Length: int32(len(values)), LowerBound: 1}}, //nolint:gosec // Request limits bound the length.
		Valid:    true,
	}
}

// Insert creates rows, and accepts an empty slice, which GORM refuses.
func Insert[T any](tx *gorm.DB, rows []T) error {
	if len(rows) == 0 {
		return nil
	}
	return tx.Create(&rows).Error
}
