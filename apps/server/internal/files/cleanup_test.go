package files_test

import (
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/config"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/files"
	"kalitka/server/internal/storage"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func createService(t *testing.T, server *apitest.Server, settings config.Storage) *files.Service {
	t.Helper()
	store, err := storage.Open(settings)
	require.NoError(t, err)
	return files.NewService(server.DB, server.Clock, files.Options{Storage: store})
}

// runCleanup runs the job and returns the keys that remain in the server's directory.
func runCleanup(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	settings := server.Dependencies.Config.Storage
	require.NoError(t, createService(t, server, settings).DeleteUnattachedUploads(t.Context()))
	entries, err := os.ReadDir(strings.TrimPrefix(settings.URL, "file://"))
	require.NoError(t, err)
	return convert.MapSlice(entries, os.DirEntry.Name)
}

func TestDeleteUnattachedUploads_WaitsOneDay(t *testing.T) {
	server, board, member := setUp(t)
	upload := member.Upload("act.pdf", apitest.SamplePDF)
	board.Upload("reply.pdf", apitest.SamplePDF)

	server.Clock.Advance(files.UnattachedLifetime - time.Second)
	assert.Len(t, runCleanup(t, server), 2)
	server.Clock.Advance(time.Second)
	assert.Empty(t, runCleanup(t, server))

	member.GetUploadURL(upload.ID).RequireStatus(http.StatusNotFound)
}

func TestDeleteUnattachedUploads_DeletesThreadFilesOfDeletedAccountButKeepsPhoto(t *testing.T) {
	server, board, member := setUp(t)
	anna := getUploader(t, server, board, "anna@example.com")
	member.Upload("draft.pdf", apitest.SamplePDF)
	require.NoError(t, attachToThread(server, member.Upload("question.pdf", apitest.SamplePDF).ID, anna, anna))
	require.NoError(t, attachToThread(server, board.Upload("reply.pdf", apitest.SamplePDF).ID, files.NewBoardUploader(board.AssociationID), anna))
	photo := member.Upload("meter.jpg", apitest.SampleJPEG)
	require.NoError(t, files.AttachToPlot(server.DB, photo.ID, anna, member.ListPlots()[0].ID))

	require.NoError(t, server.DB.Exec("DELETE FROM users").Error)

	assert.Equal(t, []string{photo.ID.String()}, runCleanup(t, server))
	board.GetUploadURL(photo.ID).FollowLink().RequireStatus(http.StatusOK)
}

func TestServeFile_RefusesThreadFileAsSoonAsAccountIsDeleted(t *testing.T) {
	server, board, member := setUp(t)
	anna := getUploader(t, server, board, "anna@example.com")
	upload := member.Upload("question.pdf", apitest.SamplePDF)
	require.NoError(t, attachToThread(server, upload.ID, anna, anna))
	link := board.GetUploadURL(upload.ID)

	require.NoError(t, server.DB.Exec("DELETE FROM users").Error)

	link.FollowLink().RequireStatus(http.StatusNotFound)
}

func TestDeleteUnattachedUploads_KeepsUploadBeingAttached(t *testing.T) {
	server, board, member := setUp(t)
	anna := getUploader(t, server, board, "anna@example.com")
	upload := member.Upload("act.pdf", apitest.SamplePDF)
	server.Clock.Advance(files.UnattachedLifetime)
	service := createService(t, server, server.Dependencies.Config.Storage)
	tx := server.DB.Begin()
	defer tx.Rollback()
	_, err := files.AttachToThread(tx, upload.ID, anna, *anna.UploaderUserID)
	require.NoError(t, err)

	result := make(chan error, 1)
	go func() { result <- service.DeleteUnattachedUploads(t.Context()) }()
	server.WaitForBlockedStatements(1)
	require.NoError(t, tx.Commit().Error)

	require.NoError(t, <-result)
	member.GetUploadURL(upload.ID).FollowLink().RequireStatus(http.StatusOK)
}

func TestDeleteUnattachedUploads_FinishesAfterOutage(t *testing.T) {
	server, board, member := setUp(t)
	anna := getUploader(t, server, board, "anna@example.com")
	upload := member.Upload("act.pdf", apitest.SamplePDF)
	server.Clock.Advance(files.UnattachedLifetime)
	bucket := apitest.StartBucket(t)
	bucket.Close()

	require.Error(t, createService(t, server, bucket.Settings).DeleteUnattachedUploads(t.Context()))

	require.ErrorContains(t, attachToThread(server, upload.ID, anna, anna), "upload_not_found")
	assert.Empty(t, runCleanup(t, server))
}
