package messages_test

import (
	"testing"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
)

const email = "anna@example.com"

var question = apitest.Object{"subject": "Road repair", "text": "When does it start?"}

type fixture struct {
	server *apitest.Server
	board  *apitest.Board
	member *apitest.Client
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.StartServer(t)
	board := server.CreateBoard()
	return fixture{server: server, board: board, member: board.AddMember(email, "12")}
}

func (f fixture) createThread(overrides ...apitest.Object) memberapi.Thread {
	return apitest.Decode[memberapi.Thread](f.member.Post("/threads", apitest.Merge(question, overrides...)))
}

func (f fixture) sendMessage(threadID uuid.UUID, overrides ...apitest.Object) apitest.Response {
	return f.member.Post("/messages", apitest.Merge(apitest.Object{"threadId": threadID, "text": "Any news?"}, overrides...))
}

func (f fixture) sendReply(threadID uuid.UUID, overrides ...apitest.Object) apitest.Response {
	return f.board.Post("/records/threads/"+threadID.String()+"/messages", apitest.Merge(apitest.Object{"text": "In May"}, overrides...))
}

func (f fixture) createReply(threadID uuid.UUID, overrides ...apitest.Object) memberapi.Message {
	return apitest.Decode[memberapi.Message](f.sendReply(threadID, overrides...))
}

func (f fixture) markRead(threadID uuid.UUID, body any) apitest.Response {
	return f.member.Post("/threads/"+threadID.String()+"/read", body)
}

func (f fixture) listThreads() memberapi.ThreadList {
	return apitest.Decode[memberapi.ThreadList](f.member.Get("/threads"))
}

func (f fixture) listUnreadByBoard() []recordsapi.Thread {
	return apitest.Decode[recordsapi.ThreadList](f.board.Get("/records/threads?unread=true")).Items
}

func (f fixture) listMessages(threadID uuid.UUID) []memberapi.Message {
	return apitest.Decode[memberapi.MessageList](f.member.Get("/messages?threadId=" + threadID.String())).Items
}
