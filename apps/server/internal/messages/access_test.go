package messages_test

import (
	"net/http"
	"testing"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func requireUnreachable(t *testing.T, f fixture, threadID uuid.UUID) {
	t.Helper()
	require.Equal(t, memberapi.ThreadList{Items: []memberapi.Thread{}}, f.listThreads())
	f.member.Get("/threads/" + threadID.String()).RequireStatus(http.StatusNotFound)
	f.member.Get("/messages?threadId=" + threadID.String()).RequireStatus(http.StatusNotFound)
	f.sendMessage(threadID).RequireStatus(http.StatusNotFound)
	f.markRead(threadID, nil).RequireStatus(http.StatusNotFound)
}

func (f fixture) withCoOwner() fixture {
	f.member = f.board.AddMember("boris@example.com", "12")
	return f
}

func (f fixture) moveMemberToAnotherAssociation() {
	f.server.CreateBoard().PutMember(email, "7")
	f.board.Send(http.MethodDelete, "/records/members/"+email, nil).RequireStatus(http.StatusNoContent)
}

func TestThread_IsHiddenFromCoOwner(t *testing.T) {
	f := createFixture(t)
	thread := f.createThread()
	f.createReply(thread.ID)

	requireUnreachable(t, f.withCoOwner(), thread.ID)
}

func TestThread_EventsSkipCoOwner(t *testing.T) {
	f := createFixture(t)
	socket := f.server.OpenSocket(f.withCoOwner().member)

	f.createReply(f.createThread().ID)

	assert.Empty(t, socket.CollectEvents())
}

func TestThread_FilesAreHiddenFromCoOwner(t *testing.T) {
	f := createFixture(t)
	coOwner := f.withCoOwner()
	memberUpload, boardUpload := f.member.Upload("a.pdf", apitest.SamplePDF), f.board.Upload("b.pdf", apitest.SamplePDF)
	f.createReply(f.createThread(apitest.Object{"attachmentId": memberUpload.ID}).ID, apitest.Object{"attachmentId": boardUpload.ID})

	for _, uploadID := range []uuid.UUID{memberUpload.ID, boardUpload.ID} {
		f.member.GetUploadURL(uploadID).RequireStatus(http.StatusOK)
		coOwner.member.GetUploadURL(uploadID).RequireStatus(http.StatusNotFound)
		coOwner.sendMessage(coOwner.createThread().ID, apitest.Object{"attachmentId": uploadID}).RequireStatus(http.StatusNotFound)
	}
}

func TestThread_DoesNotPassToNextUserOfEntry(t *testing.T) {
	f := createFixture(t)
	thread := f.createThread()

	f.board.Put("members", apitest.Object{"externalId": email, "email": "heir@example.com", "fullName": "Heir", "plotExternalIds": []string{"12"}})
	f.member = f.server.SignUp("heir@example.com")

	requireUnreachable(t, f, thread.ID)
}

func TestThread_IsHiddenAfterMoveToAnotherAssociation(t *testing.T) {
	f := createFixture(t)
	thread := f.createThread()
	f.createReply(thread.ID)

	f.moveMemberToAnotherAssociation()

	requireUnreachable(t, f, thread.ID)
}

func TestThread_FilesAreHiddenAfterMoveToAnotherAssociation(t *testing.T) {
	f := createFixture(t)
	upload := f.board.Upload("minutes.pdf", apitest.SamplePDF)
	f.createReply(f.createThread().ID, apitest.Object{"attachmentId": upload.ID})

	f.moveMemberToAnotherAssociation()

	f.member.GetUploadURL(upload.ID).RequireStatus(http.StatusNotFound)
}

func TestCreateReply_RefusesThreadOfUserWhoLeft(t *testing.T) {
	f := createFixture(t)
	thread := f.createThread()

	f.moveMemberToAnotherAssociation()

	f.sendReply(thread.ID).RequireError(http.StatusConflict, "thread_author_left")
}

func TestThread_IsDeletedWithItsUser(t *testing.T) {
	f := createFixture(t)
	f.createThread(apitest.Object{"attachmentId": f.member.Upload("a.pdf", apitest.SamplePDF).ID})

	require.NoError(t, f.server.DB.Exec("DELETE FROM users").Error)

	assert.Empty(t, f.listUnreadByBoard())
}
