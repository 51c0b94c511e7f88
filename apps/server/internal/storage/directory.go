package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/url"
	"os"
	"path/filepath"
)

// partialSuffix marks a file that is still being written, or that a crash left behind.
const partialSuffix = ".partial"

type directory struct {
	path string
}

func openDirectory(location *url.URL) (Storage, error) {
	if location.Host != "" || location.Path == "" {
		return nil, fmt.Errorf("STORAGE_URL is %q, expected an absolute path as in file:///var/lib/kalitka", location)
	}
	return directory{path: filepath.FromSlash(location.Path)}, nil
}

func (d directory) Put(_ context.Context, key string, content io.ReadSeeker, sizeBytes int64) error {
	if err := os.MkdirAll(d.path, 0o700); err != nil {
		return err
	}
	path := filepath.Join(d.path, key)
	if err := writeAndSync(path+partialSuffix, content, sizeBytes); err != nil {
		return errors.Join(err, removeIfExists(path+partialSuffix))
	}
	if err := os.Rename(path+partialSuffix, path); err != nil {
		return err
	}
	// The rename survives a power loss only once the directory is synced.
	parent, err := os.Open(d.path)
	if err != nil {
		return err
	}
	return errors.Join(parent.Sync(), parent.Close())
}

func (d directory) Get(_ context.Context, key string) (io.ReadSeekCloser, error) {
	return os.OpenInRoot(d.path, key)
}

func (d directory) Delete(_ context.Context, key string) error {
	path := filepath.Join(d.path, key)
	return errors.Join(removeIfExists(path), removeIfExists(path+partialSuffix))
}

func writeAndSync(path string, content io.Reader, sizeBytes int64) error {
	file, err := os.OpenFile(filepath.Clean(path), os.O_WRONLY|os.O_CREATE|os.O_TRUNC, 0o600)
	if err != nil {
		return err
	}
	_, err = io.CopyN(file, content, sizeBytes)
	return errors.Join(err, file.Sync(), file.Close())
}

func removeIfExists(path string) error {
	if err := os.Remove(path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
