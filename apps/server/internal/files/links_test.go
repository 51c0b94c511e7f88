package files_test

import (
	"mime"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/files"
	"kalitka/server/internal/memberapi"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestServeFile_OpensInlineUnderOwnName(t *testing.T) {
	_, _, member := setUp(t)
	for _, name := range []string{"Квитанция №5.pdf", `50% "paid"; #1?.pdf`} {
		response := member.GetUploadURL(member.Upload(url.PathEscape(name), apitest.SamplePDF).ID).FollowLink()

		assert.Equal(t, apitest.SamplePDF, response.RequireStatus(http.StatusOK).Body)
		assert.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
		assert.Equal(t, "nosniff", response.Header.Get("X-Content-Type-Options"))
		disposition, params, err := mime.ParseMediaType(response.Header.Get("Content-Disposition"))
		require.NoError(t, err)
		assert.Equal(t, "inline", disposition)
		assert.Equal(t, name, params["filename"])
	}
}

func TestServeFile_ServesRangeFromBucket(t *testing.T) {
	_, board, _ := setUp(t, apitest.WithStorage(apitest.StartBucket(t).Settings))
	link := apitest.Decode[memberapi.UploadURL](board.GetUploadURL(board.Upload("act.pdf", apitest.SamplePDF).ID)).URL

	response := apitest.NewClient(t, "", "").WithHeader("Range", "bytes=1-3").Get(link)

	assert.Equal(t, "PDF", string(response.RequireStatus(http.StatusPartialContent).Body))
}

func TestServeFile_Answers503DuringOutage(t *testing.T) {
	bucket := apitest.StartBucket(t)
	_, _, member := setUp(t, apitest.WithStorage(bucket.Settings))
	upload := member.Upload("act.pdf", apitest.SamplePDF)

	bucket.Close()

	member.GetUploadURL(upload.ID).FollowLink().RequireError(http.StatusServiceUnavailable, "storage_unavailable")
}

func TestServeFile_RefusesLinkAfterTenMinutes(t *testing.T) {
	server, _, member := setUp(t)
	link := member.GetUploadURL(member.Upload("act.pdf", apitest.SamplePDF).ID)

	server.Clock.Advance(files.LinkLifetime - time.Second)
	link.FollowLink().RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	link.FollowLink().RequireError(http.StatusForbidden, "file_link_expired")
}

func TestServeFile_RefusesEditedLink(t *testing.T) {
	_, _, member := setUp(t)
	upload, otherUpload := member.Upload("act.pdf", apitest.SamplePDF), member.Upload("act.pdf", apitest.SamplePDF)
	link := apitest.Decode[memberapi.UploadURL](member.GetUploadURL(upload.ID)).URL
	unsignedLink, _, _ := strings.Cut(link, "?")

	for _, editedLink := range []string{
		unsignedLink,
		strings.Replace(link, upload.ID.String(), otherUpload.ID.String(), 1),
		strings.Replace(link, "expires=1", "expires=2", 1),
	} {
		apitest.NewClient(t, "", "").Get(editedLink).RequireStatus(http.StatusNotFound)
	}
}

func TestGetUploadURL_KeepsUnattachedUploadPrivate(t *testing.T) {
	server, board, member := setUp(t)
	memberUpload, boardUpload := member.Upload("act.pdf", apitest.SamplePDF), board.Upload("act.pdf", apitest.SamplePDF)

	board.AddMember("boris@example.com", "12").GetUploadURL(memberUpload.ID).RequireStatus(http.StatusNotFound)
	board.GetUploadURL(memberUpload.ID).RequireStatus(http.StatusNotFound)
	member.GetUploadURL(boardUpload.ID).RequireStatus(http.StatusNotFound)
	server.CreateBoard().GetUploadURL(boardUpload.ID).RequireStatus(http.StatusNotFound)
}
