package files_test

import (
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"sync"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/config"
	"kalitka/server/internal/files"
	"kalitka/server/internal/memberapi"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// setUp returns a board and its member, who owns plot 12.
func setUp(t *testing.T, options ...apitest.Option) (*apitest.Server, *apitest.Board, *apitest.Client) {
	t.Helper()
	server := apitest.StartServer(t, options...)
	board := server.CreateBoard()
	return server, board, board.AddMember("anna@example.com", "12")
}

func buildPDF(sizeBytes int) []byte {
	return slices.Concat(apitest.SamplePDF, make([]byte, sizeBytes-len(apitest.SamplePDF)))
}

// fillDailyLimit uploads files until the member has remainingCount uploads left.
func fillDailyLimit(t *testing.T, server *apitest.Server, member *apitest.Client, remainingCount int) {
	t.Helper()
	member.Upload("first.pdf", apitest.SamplePDF)
	require.NoError(t, server.DB.Exec(`
		INSERT INTO uploads (id, association_id, is_from_board, uploader_user_id, name, content_type, size_bytes, state, created_at)
		SELECT gen_random_uuid(), association_id, is_from_board, uploader_user_id, name, content_type, size_bytes, state, created_at
		FROM uploads, generate_series(2, ?::integer)`, files.MaxUploadsPerDay-remainingCount).Error)
}

func TestCreateUpload_DetectsTypeFromContent(t *testing.T) {
	_, _, member := setUp(t)
	for expectedType, content := range map[memberapi.UploadContentType][]byte{
		"image/jpeg": apitest.SampleJPEG, "image/png": apitest.SamplePNG, "application/pdf": apitest.SamplePDF,
	} {
		upload := member.Upload("scan.pdf", content)

		assert.Equal(t, expectedType, upload.ContentType)
		assert.EqualValues(t, len(content), upload.SizeBytes)
	}
}

func TestCreateUpload_AcceptsFileOfMaximumSize(t *testing.T) {
	_, _, member := setUp(t)

	assert.EqualValues(t, 10_485_760, member.Upload("scan.pdf", buildPDF(10_485_760)).SizeBytes)
}

func TestCreateUpload_NamesCauseOfRefusal(t *testing.T) {
	_, _, member := setUp(t)
	for expectedCode, content := range map[string][]byte{
		"file_empty":            {},
		"file_too_large":        buildPDF(files.MaxUploadBytes + 1),
		"file_type_unsupported": []byte("A text file renamed to .pdf"),
	} {
		refusal := member.SendUpload("scan.pdf", content).RequireError(http.StatusUnprocessableEntity, expectedCode)

		assert.Equal(t, map[string]string{"file": refusal.Message}, *refusal.Fields)
	}
}

func TestCreateUpload_RefusesFormWithoutFileField(t *testing.T) {
	_, _, member := setUp(t)

	member.SendForm("/uploads", "photo", "scan.pdf", apitest.SamplePDF).RequireError(http.StatusUnprocessableEntity, "file_missing")
}

func TestCreateUpload_RefusesTruncatedForm(t *testing.T) {
	_, _, member := setUp(t)
	body := "--b\r\nContent-Disposition: form-data; name=file; filename=scan.pdf\r\n\r\n%PDF-1.4"

	response := member.WithHeader("Content-Type", "multipart/form-data; boundary=b").Post("/uploads", []byte(body))

	response.RequireError(http.StatusUnprocessableEntity, "body_unreadable")
}

func TestCreateUpload_RefusesNameInAnotherEncoding(t *testing.T) {
	_, _, member := setUp(t)

	member.SendUpload("\xd1\xf7\xb8\xf2.pdf", apitest.SamplePDF).RequireError(http.StatusUnprocessableEntity, "field_encoding")
}

func TestCreateUpload_HoldsDailyLimitUnderConcurrency(t *testing.T) {
	server, _, member := setUp(t)
	fillDailyLimit(t, server, member, 2)

	statuses := make([]int, 5)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = member.SendUpload("scan.pdf", apitest.SamplePDF).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{201, 201, 429, 429, 429}, statuses)
}

func TestCreateUpload_LiftsDailyLimitAfterOneDay(t *testing.T) {
	server, _, member := setUp(t)
	fillDailyLimit(t, server, member, 0)
	member.SendUpload("scan.pdf", apitest.SamplePDF).RequireError(http.StatusTooManyRequests, "upload_limit")

	server.Clock.Advance(24 * time.Hour)

	member.SendUpload("scan.pdf", apitest.SamplePDF).RequireStatus(http.StatusCreated)
}

func TestCreateUpload_Answers503WhenStorageIsDownFromStart(t *testing.T) {
	bucket := apitest.StartBucket(t)
	bucket.Close()
	regularFile := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(regularFile, nil, 0o600))
	for _, settings := range []config.Storage{bucket.Settings, {URL: "file://" + regularFile}} {
		_, _, member := setUp(t, apitest.WithStorage(settings))

		member.SendUpload("scan.pdf", apitest.SamplePDF).RequireError(http.StatusServiceUnavailable, "storage_unavailable")
	}
}

func TestCreateUpload_DoesNotCountFailedAttempts(t *testing.T) {
	server, _, member := setUp(t)
	fillDailyLimit(t, server, member, 1)
	bucket := apitest.StartBucket(t)
	bucket.Close()
	failingInstance := server.StartSecondInstance(apitest.WithStorage(bucket.Settings))

	failingInstance.NewClient(member.Token).SendUpload("scan.pdf", apitest.SamplePDF).RequireStatus(http.StatusServiceUnavailable)

	member.SendUpload("scan.pdf", apitest.SamplePDF).RequireStatus(http.StatusCreated)
}
