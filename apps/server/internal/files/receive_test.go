package files_test

import (
	"bytes"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"kalitka/server/internal/files"

	"github.com/labstack/echo/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const formContentType = "multipart/form-data; boundary=b"

type deadlineRecorder struct {
	*httptest.ResponseRecorder
	readDeadline time.Time
}

func (r *deadlineRecorder) SetReadDeadline(deadline time.Time) error {
	r.readDeadline = deadline
	return nil
}

// runLimitedRequest posts body through LimitUploadRequests to a handler that reads all of it.
func runLimitedRequest(t *testing.T, path, contentType string, body []byte) (readDeadline time.Time, handlerErr error) {
	t.Helper()
	router := echo.NewWithConfig(echo.Config{HTTPErrorHandler: func(_ *echo.Context, err error) { handlerErr = err }})
	router.Use(files.LimitUploadRequests)
	router.POST(path, func(c *echo.Context) error {
		_, err := io.Copy(io.Discard, c.Request().Body)
		return err
	})
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, path, bytes.NewReader(body))
	request.Header.Set("Content-Type", contentType)
	recorder := &deadlineRecorder{ResponseRecorder: httptest.NewRecorder()}
	router.ServeHTTP(recorder, request)
	return recorder.readDeadline, handlerErr
}

func TestLimitUploadRequests_ExtendsReadDeadlineOfUploadsOnly(t *testing.T) {
	for path, isExtended := range map[string]bool{"/uploads": true, "/records/uploads": true, "/readings": false} {
		readDeadline, err := runLimitedRequest(t, path, formContentType, nil)

		require.NoError(t, err)
		assert.Equal(t, isExtended, time.Until(readDeadline) > 10*time.Minute, path)
	}
}

func TestLimitUploadRequests_LimitsBody(t *testing.T) {
	_, err := runLimitedRequest(t, "/uploads", formContentType, make([]byte, 3*files.MaxUploadBytes+1))

	assert.ErrorAs(t, err, new(*http.MaxBytesError))
}

func TestLimitUploadRequests_RefusesBodyThatIsNoForm(t *testing.T) {
	for _, contentType := range []string{"", "application/json", "multipart/form-data"} {
		_, err := runLimitedRequest(t, "/uploads", contentType, nil)

		assert.ErrorContains(t, err, "file_missing", contentType)
	}
}
