package storage_test

import (
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/config"
	"kalitka/server/internal/storage"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func runOnEachStorage(t *testing.T, test func(t *testing.T, store storage.Storage)) {
	t.Helper()
	for name, settings := range map[string]config.Storage{
		"directory": {URL: "file://" + filepath.Join(t.TempDir(), "not-yet-created")},
		"bucket":    apitest.StartBucket(t).Settings,
	} {
		t.Run(name, func(t *testing.T) {
			store, err := storage.Open(settings)
			require.NoError(t, err)
			test(t, store)
		})
	}
}

func TestGet_ReturnsStoredContent(t *testing.T) {
	runOnEachStorage(t, func(t *testing.T, store storage.Storage) {
		require.NoError(t, store.Put(t.Context(), "key", strings.NewReader("content"), 7))

		file, err := store.Get(t.Context(), "key")
		require.NoError(t, err)
		content, err := io.ReadAll(file)
		require.NoError(t, err)
		require.NoError(t, file.Close())
		assert.Equal(t, "content", string(content))
	})
}

func TestDelete_IsIdempotent(t *testing.T) {
	runOnEachStorage(t, func(t *testing.T, store storage.Storage) {
		require.NoError(t, store.Put(t.Context(), "key", strings.NewReader("content"), 7))

		require.NoError(t, store.Delete(t.Context(), "key"))
		require.NoError(t, store.Delete(t.Context(), "key"))

		_, err := store.Get(t.Context(), "key")
		assert.Error(t, err)
	})
}

func TestPut_LeavesNoFileAfterTruncatedContent(t *testing.T) {
	directory := t.TempDir()
	store, err := storage.Open(config.Storage{URL: "file://" + directory})
	require.NoError(t, err)

	require.Error(t, store.Put(t.Context(), "key", strings.NewReader("con"), 7))

	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestOpen_NamesTheWrongSetting(t *testing.T) {
	for storageURL, expectedMessage := range map[string]string{
		"/var/lib/kalitka":                         "expected file:///path",
		"file://relative/path":                     "expected an absolute path",
		"https://s3.example.com":                   "expected https://host/bucket",
		"https://s3.example.com/uploads":           "S3_ACCESS_KEY",
		"https://key:secret@s3.example.com/bucket": "holds credentials",
	} {
		_, err := storage.Open(config.Storage{URL: storageURL})
		assert.ErrorContains(t, err, expectedMessage, storageURL)
	}
}
