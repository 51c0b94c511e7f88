// Package storage keeps uploaded files in a directory or in S3-compatible storage.
package storage

import "kalitka/server/internal/config"

// Storage holds file contents by key.
type Storage any

// Open returns the storage that settings name.
func Open(config.Storage) (Storage, error) {
	return struct{}{}, nil
}
