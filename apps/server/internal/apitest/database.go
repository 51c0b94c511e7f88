package apitest

import (
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"kalitka/server/migrations"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
)

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, db *sql.DB, _ pgtestdb.Config) error {
	return migrations.Apply(ctx, db)
}

// CreateDatabase returns the URL of a new, migrated database on the server that DATABASE_URL names,
// or on the local one. It is dropped when the test passes.
func CreateDatabase(tb testing.TB) string {
	tb.Helper()
	server, err := pgx.ParseConfig(os.Getenv("DATABASE_URL"))
	require.NoError(tb, err)
	return pgtestdb.Custom(tb, pgtestdb.Config{
		DriverName: "pgx",
		User:       server.User,
		Password:   server.Password,
		Port:       strconv.Itoa(int(server.Port)),
		Database:   "postgres",
		// The host goes in the options, because a socket path is not a valid URL host.
		Options:                   url.Values{"host": {server.Host}}.Encode(),
		TestRole:                  &pgtestdb.Role{Username: server.User, Password: server.Password},
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}
