package files_test

import (
	"net/http"
	"testing"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/files"
	"kalitka/server/internal/principal"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func getUploader(t *testing.T, server *apitest.Server, board *apitest.Board, email string) files.Uploader {
	t.Helper()
	user := principal.User{AssociationID: board.AssociationID}
	require.NoError(t, server.DB.Raw("SELECT id FROM users WHERE email = ?", email).Row().Scan(&user.ID))
	return files.NewUserUploader(user)
}

func attachToThread(server *apitest.Server, uploadID uuid.UUID, uploader, threadUser files.Uploader) error {
	_, err := files.AttachToThread(server.DB, uploadID, uploader, *threadUser.UploaderUserID)
	return err
}

func TestAttachToThread_SharesFileWithThreadUserAndBoardOnly(t *testing.T) {
	server, board, member := setUp(t)
	anna := getUploader(t, server, board, "anna@example.com")
	coOwner, otherBoard := board.AddMember("boris@example.com", "12"), server.CreateBoard()

	for uploadID, uploader := range map[uuid.UUID]files.Uploader{
		member.Upload("question.pdf", apitest.SamplePDF).ID: anna,
		board.Upload("reply.pdf", apitest.SamplePDF).ID:     files.NewBoardUploader(board.AssociationID),
	} {
		require.NoError(t, attachToThread(server, uploadID, uploader, anna))

		member.GetUploadURL(uploadID).FollowLink().RequireStatus(http.StatusOK)
		board.GetUploadURL(uploadID).FollowLink().RequireStatus(http.StatusOK)
		coOwner.GetUploadURL(uploadID).RequireStatus(http.StatusNotFound)
		otherBoard.GetUploadURL(uploadID).RequireStatus(http.StatusNotFound)
	}
}

func TestAttachToThread_RefusesAnyoneButUploader(t *testing.T) {
	server, board, member := setUp(t)
	board.AddMember("boris@example.com", "12")
	boris := getUploader(t, server, board, "boris@example.com")
	upload := member.Upload("act.pdf", apitest.SamplePDF)

	for _, uploader := range []files.Uploader{boris, files.NewBoardUploader(board.AssociationID)} {
		assert.ErrorContains(t, attachToThread(server, upload.ID, uploader, boris), "upload_not_found")
	}
}

func TestAttachToThread_RepeatsOnlyForSameReaders(t *testing.T) {
	server, board, _ := setUp(t)
	board.AddMember("boris@example.com", "12")
	anna, boris := getUploader(t, server, board, "anna@example.com"), getUploader(t, server, board, "boris@example.com")
	upload, uploader := board.Upload("act.pdf", apitest.SamplePDF), files.NewBoardUploader(board.AssociationID)
	require.NoError(t, attachToThread(server, upload.ID, uploader, anna))

	require.NoError(t, attachToThread(server, upload.ID, uploader, anna))
	assert.ErrorContains(t, attachToThread(server, upload.ID, uploader, boris), "upload_already_attached")
}

func TestLoadUploads_ReturnsRequestedUploadsByID(t *testing.T) {
	server, _, member := setUp(t)
	upload := member.Upload("act.pdf", apitest.SamplePDF)
	member.Upload("other.pdf", apitest.SamplePDF)

	uploads, err := files.LoadUploads(server.DB, []uuid.UUID{upload.ID})

	require.NoError(t, err)
	require.Len(t, uploads, 1)
	assert.Equal(t, upload, uploads[upload.ID].ToMemberAPI())
}
