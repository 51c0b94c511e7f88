package apitest

import (
	"net/http/httptest"
	"testing"

	"kalitka/server/internal/config"
	"kalitka/server/internal/server"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"
)

// Bucket is an S3-compatible server with one bucket. Close simulates an outage.
type Bucket struct {
	*httptest.Server
	Settings config.Storage
}

// StartBucket starts gofakes3, and stops it when the test ends.
func StartBucket(tb testing.TB) Bucket {
	tb.Helper()
	backend := s3mem.New()
	require.NoError(tb, backend.CreateBucket("uploads"))
	endpoint := httptest.NewServer(gofakes3.New(backend).Server())
	tb.Cleanup(endpoint.Close)
	return Bucket{
		Server:   endpoint,
		Settings: config.Storage{URL: endpoint.URL + "/uploads", Region: "ru-central1", AccessKey: "access", SecretKey: "secret"},
	}
}

// WithStorage replaces the server's temporary directory with another storage.
func WithStorage(settings config.Storage) Option {
	return func(dependencies *server.Dependencies) { dependencies.Config.Storage = settings }
}
