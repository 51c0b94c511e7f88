// Package storage keeps uploaded files in a directory or in S3-compatible storage.
package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"

	"kalitka/server/internal/config"
)

// Storage holds file contents by key. A key is a valid file name, and has one writer at a time.
type Storage interface {
	// Put stores sizeBytes of content durably. A failed Put leaves nothing readable under key.
	Put(ctx context.Context, key string, content io.ReadSeeker, sizeBytes int64) error
	// Get opens the content for as long as ctx lasts.
	Get(ctx context.Context, key string) (io.ReadSeekCloser, error)
	// Delete also succeeds if key does not exist.
	Delete(ctx context.Context, key string) error
}

// Open returns the storage that settings name. It does no I/O, so the server starts during an outage.
func Open(settings config.Storage) (Storage, error) {
	location, err := url.Parse(settings.URL)
	if err != nil || location.User != nil {
		// The value stays out of the message, because it may hold a secret.
		return nil, errors.New("STORAGE_URL is malformed or holds credentials, expected file:///path or https://host/bucket")
	}
	switch location.Scheme {
	case "file":
		return openDirectory(location)
	case "https", "http":
		return openBucket(location, settings)
	default:
		return nil, fmt.Errorf("STORAGE_URL is %q, expected file:///path or https://host/bucket", settings.URL)
	}
}
