package main

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/associations"
	"kalitka/server/internal/database"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func runCommand(ctx context.Context, output io.Writer, arguments ...string) error {
	command := newRootCommand()
	command.SetArgs(arguments)
	command.SetOut(output)
	command.SetErr(io.Discard)
	return command.ExecuteContext(ctx)
}

// configureEmptyDatabase sets every setting of `serve`, with a database that has no schema.
func configureEmptyDatabase(t *testing.T) {
	databaseURL := apitest.CreateDatabase(t)
	db, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	require.NoError(t, db.Exec("DROP SCHEMA public CASCADE").Error)
	require.NoError(t, db.Exec("CREATE SCHEMA public").Error)
	require.NoError(t, database.Close(db))
	for name, value := range map[string]string{
		"DATABASE_URL": databaseURL, "REDIS_URL": "redis://" + miniredis.RunT(t).Addr(), "STORAGE_URL": "file://" + t.TempDir(),
		"JWT_SECRET": "test-secret-of-at-least-32-bytes!", "PUBLIC_URL": "https://kalitka.example", "HTTP_ADDRESS": "127.0.0.1:0",
		"SMTP_HOST": "127.0.0.1", "MAIL_FROM": "kalitka@example.com",
	} {
		t.Setenv(name, value)
	}
}

func startServer(t *testing.T) *apitest.Server {
	server := apitest.StartServer(t)
	t.Setenv("DATABASE_URL", server.Dependencies.Config.Database.URL)
	return server
}

func issueCredentials(t *testing.T, arguments ...string) (credentials associations.Credentials) {
	var output bytes.Buffer
	require.NoError(t, runCommand(t.Context(), &output, append([]string{"association"}, arguments...)...))
	require.NoError(t, json.Unmarshal(output.Bytes(), &credentials))
	return credentials
}

func TestServe_RefusesOutdatedSchema(t *testing.T) {
	configureEmptyDatabase(t)

	assert.ErrorContains(t, runCommand(t.Context(), io.Discard, "serve"), "run `kalitka migrate`")
}

func TestServe_RunsAfterMigrateUntilCancelled(t *testing.T) {
	configureEmptyDatabase(t)
	require.NoError(t, runCommand(t.Context(), io.Discard, "migrate"))
	ctx, cancel := context.WithCancel(t.Context())
	logReader, logWriter := io.Pipe()
	result := make(chan error, 1)
	go func() {
		result <- runCommand(ctx, logWriter, "serve")
		_ = logWriter.Close()
	}()
	var entry struct{ Address string }
	for log := json.NewDecoder(logReader); entry.Address == ""; {
		require.NoError(t, log.Decode(&entry))
	}
	require.NoError(t, logReader.Close())

	apitest.NewClient(t, "http://"+entry.Address, "").Get("/readyz").RequireStatus(http.StatusOK)

	cancel()
	assert.NoError(t, <-result)
}

func TestMigrate_AcceptsCurrentSchema(t *testing.T) {
	t.Setenv("DATABASE_URL", apitest.CreateDatabase(t))

	assert.NoError(t, runCommand(t.Context(), io.Discard, "migrate"))
}

func TestAssociationCreate_PrintsWorkingKey(t *testing.T) {
	server := startServer(t)

	credentials := issueCredentials(t, "create", "--name", "СНТ «Берёзка»", "--region", "Тверская область", "--time-zone", "Europe/Moscow")

	server.NewClient(credentials.APIKey).Get("/records/threads").RequireStatus(http.StatusOK)
}

func TestAssociationCreate_NamesUnknownTimeZone(t *testing.T) {
	startServer(t)

	err := runCommand(t.Context(), io.Discard, "association", "create", "--name", "N", "--region", "R", "--time-zone", "+03")

	assert.ErrorContains(t, err, "+03")
}

func TestRotateKey_ReplacesKey(t *testing.T) {
	server := startServer(t)
	board := server.CreateBoard()

	credentials := issueCredentials(t, "rotate-key", "--id", board.AssociationID.String())

	board.Get("/records/threads").RequireStatus(http.StatusUnauthorized)
	server.NewClient(credentials.APIKey).Get("/records/threads").RequireStatus(http.StatusOK)
}

func TestRotateKey_NamesUnknownID(t *testing.T) {
	startServer(t)
	id := uuid.NewString()

	assert.ErrorContains(t, runCommand(t.Context(), io.Discard, "association", "rotate-key", "--id", id), id)
}
