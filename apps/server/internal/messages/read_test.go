package messages_test

import (
	"net/http"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestListThreads_PutsLatestMessageFirst(t *testing.T) {
	f := createFixture(t)
	older := f.createThread()
	f.createThread()
	f.server.Clock.Advance(time.Minute)

	reply := f.createReply(older.ID)

	expected := memberapi.Thread{ID: older.ID, Subject: older.Subject, UpdatedAt: reply.CreatedAt, UnreadCount: 1, LastMessage: reply}
	assert.Equal(t, expected, f.listThreads().Items[0])
	assert.Equal(t, expected, apitest.Decode[memberapi.Thread](f.member.Get("/threads/"+older.ID.String())))
}

func TestListThreads_TotalCoversAllPages(t *testing.T) {
	f := createFixture(t)
	f.createReply(f.createThread().ID)
	f.createReply(f.createThread().ID)

	page := apitest.Decode[memberapi.ThreadList](f.member.Get("/threads?limit=1"))

	assert.Len(t, page.Items, 1)
	assert.Equal(t, 2, page.UnreadCount)
}

func TestListMessages_PagesInCommitOrderWhenClockGoesBack(t *testing.T) {
	f := createFixture(t)
	thread := f.createThread()
	f.server.Clock.Advance(-time.Minute)
	reply := f.createReply(thread.ID)
	path := "/messages?limit=1&threadId=" + thread.ID.String()

	first := apitest.Decode[memberapi.MessageList](f.member.Get(path))
	require.NotNil(t, first.NextCursor)
	second := apitest.Decode[memberapi.MessageList](f.member.Get(path + "&cursor=" + *first.NextCursor))

	assert.Equal(t, []memberapi.Message{reply}, first.Items)
	assert.Equal(t, memberapi.MessageList{Items: []memberapi.Message{thread.LastMessage}}, second)
}

func TestMarkThreadRead_ClearsOnlyMembersCountOfThatThread(t *testing.T) {
	f := createFixture(t)
	thread := f.createThread()
	f.createReply(thread.ID)
	f.createReply(f.createThread().ID)

	f.markRead(thread.ID, nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, f.listThreads().UnreadCount)
	assert.Len(t, f.listUnreadByBoard(), 2)
}

func TestMarkThreadRead_KeepsLaterMessageUnread(t *testing.T) {
	f := createFixture(t)
	thread := f.createThread()
	seen := f.createReply(thread.ID)
	f.createReply(thread.ID)

	f.markRead(thread.ID, apitest.Object{"lastMessageId": seen.ID}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, f.listThreads().UnreadCount)
}

func TestMarkThreadRead_RefusesMessageOfAnotherThread(t *testing.T) {
	f := createFixture(t)

	f.markRead(f.createThread().ID, apitest.Object{"lastMessageId": f.createThread().LastMessage.ID}).
		RequireError(http.StatusUnprocessableEntity, "message_not_in_thread")
}

func TestMarkThreadRead_EmitsOnlyWhenCountChanges(t *testing.T) {
	f := createFixture(t)
	thread := f.createThread()
	f.createReply(thread.ID)
	socket := f.server.OpenSocket(f.member)

	f.markRead(thread.ID, nil).RequireStatus(http.StatusNoContent)
	f.markRead(thread.ID, nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []apitest.Event{apitest.BuildChangeEvent(memberapi.ResourceThreads)}, socket.CollectEvents())
}

func TestMarkThreadRead_RemovesThreadFromBoardsUnreadList(t *testing.T) {
	f := createFixture(t)
	thread := f.createThread()

	f.board.Post("/records/threads/"+thread.ID.String()+"/read", apitest.Object{"lastMessageId": thread.LastMessage.ID}).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.listUnreadByBoard())
}

func TestUnreadCounts_StayExactUnderConcurrency(t *testing.T) {
	const roundCount = 6
	f := createFixture(t)
	thread := f.createThread()
	seen := f.createReply(thread.ID)
	actions := []func() apitest.Response{
		func() apitest.Response { return f.sendReply(thread.ID) },
		func() apitest.Response { return f.sendMessage(thread.ID) },
		func() apitest.Response { return f.markRead(thread.ID, apitest.Object{"lastMessageId": seen.ID}) },
	}

	apitest.SendConcurrently(roundCount*len(actions), func(index int) apitest.Response { return actions[index%len(actions)]() })

	assert.Equal(t, roundCount, f.listThreads().UnreadCount)
	assert.Equal(t, roundCount+1, f.listUnreadByBoard()[0].UnreadCount)
}
