package messages_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/messages"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestCreateThread_ReachesBoardWithAttachment(t *testing.T) {
	f := createFixture(t)
	upload := f.member.Upload("Квитанция №5.pdf", apitest.SamplePDF)

	f.createThread(apitest.Object{"attachmentId": upload.ID})

	threads := f.listUnreadByBoard()
	require.Len(t, threads, 1)
	assert.Equal(t, recordsapi.Author{Email: email, EmailConfirmed: true, MemberExternalID: new(email), FullName: new("Anna Sokolova")}, threads[0].Author)
	assert.Equal(t, "Квитанция №5.pdf", threads[0].LastMessage.Attachment.Name)
	assert.Equal(t, apitest.SamplePDF, f.board.GetUploadURL(upload.ID).FollowLink().Body)
}

func TestCreateThread_RefusedAttachmentStoresNothing(t *testing.T) {
	f := createFixture(t)

	f.member.Post("/threads", apitest.Merge(question, apitest.Object{"attachmentId": uuid.New()})).RequireError(http.StatusNotFound, "upload_not_found")

	assert.Empty(t, f.listThreads().Items)
}

func TestCreateThread_ConcurrentRepeatsStoreOne(t *testing.T) {
	f := createFixture(t)
	id := uuid.New()
	request := apitest.Merge(question, apitest.Object{"id": id, "attachmentId": f.member.Upload("a.png", apitest.SamplePNG).ID})

	responses := apitest.SendConcurrently(8, func(int) apitest.Response { return f.member.Post("/threads", request) })

	assert.Equal(t, map[int]int{http.StatusCreated: 8}, apitest.CountStatuses(responses))
	assert.Len(t, f.listMessages(id), 1)
}

func TestCreateThread_RefusesIDWithOtherContent(t *testing.T) {
	f := createFixture(t)
	repeat := apitest.Merge(question, apitest.Object{"id": f.createThread().ID})

	for _, change := range []apitest.Object{{"subject": "Water"}, {"text": "Other"}, {"attachmentId": f.member.Upload("a.png", apitest.SamplePNG).ID}} {
		f.member.Post("/threads", apitest.Merge(repeat, change)).RequireError(http.StatusConflict, "id_reused")
	}
}

func TestCreateThread_RefusesAnotherUsersID(t *testing.T) {
	f := createFixture(t)
	repeat := apitest.Merge(question, apitest.Object{"id": f.createThread().ID})

	f.board.AddMember("boris@example.com", "12").Post("/threads", repeat).RequireError(http.StatusConflict, "id_reused")
}

func TestCreateThread_TellsUsersOtherDevices(t *testing.T) {
	f := createFixture(t)
	socket := f.server.OpenSocket(f.member)

	f.createThread()

	assert.Contains(t, socket.CollectEvents(), apitest.BuildChangeEvent(memberapi.ResourceThreads))
}

func TestCreateMessage_AcceptsAttachmentWithoutText(t *testing.T) {
	f := createFixture(t)
	upload := f.member.Upload("meter.jpg", apitest.SampleJPEG)

	message := apitest.Decode[memberapi.Message](f.sendMessage(f.createThread().ID, apitest.Object{"text": "", "attachmentId": upload.ID}))

	assert.Equal(t, &upload, message.Attachment)
}

func TestCreateMessage_RefusesBlankMessage(t *testing.T) {
	f := createFixture(t)

	f.sendMessage(f.createThread().ID, apitest.Object{"text": " \n"}).RequireError(http.StatusUnprocessableEntity, "message_empty")
}

func TestCreateMessage_RefusesIDWithOtherContent(t *testing.T) {
	f := createFixture(t)
	thread := f.createThread()
	repeat := apitest.Object{"id": apitest.Decode[memberapi.Message](f.sendMessage(thread.ID)).ID, "text": "Any news?"}

	f.sendMessage(thread.ID, repeat, apitest.Object{"text": "Other"}).RequireError(http.StatusConflict, "id_reused")
	f.sendMessage(f.createThread().ID, repeat).RequireError(http.StatusConflict, "id_reused")
	f.sendReply(thread.ID, repeat).RequireError(http.StatusConflict, "id_reused")
}

func TestCreateReply_RepeatReturnsFirstAndEmitsNothing(t *testing.T) {
	f := createFixture(t)
	thread := f.createThread()
	first := f.createReply(thread.ID)

	notifications := f.server.RecordNotifications(func() { assert.Equal(t, first, f.createReply(thread.ID, apitest.Object{"id": first.ID})) })

	assert.Empty(t, notifications)
	assert.Equal(t, 1, f.listThreads().UnreadCount)
}

func TestCreateReply_LongRussianTextArrivesLive(t *testing.T) {
	f := createFixture(t)
	thread := f.createThread()
	socket := f.server.OpenSocket(f.member)
	text := strings.Repeat("ж", 4000)

	reply := f.createReply(thread.ID, apitest.Object{"text": text, "attachmentId": f.board.Upload("plan.pdf", apitest.SamplePDF).ID})

	require.Equal(t, text, reply.Text)
	assert.Equal(t, []memberapi.Message{reply}, apitest.DecodeRecords[memberapi.Message](t, socket.CollectEvents(), memberapi.ServerEventTypeMessageCreated))
}

// fillDailyLimit leaves the member remainingCount messages, in a thread that it returns.
func fillDailyLimit(t *testing.T, f fixture, remainingCount int) memberapi.Thread {
	t.Helper()
	thread := f.createThread()
	require.NoError(t, f.server.DB.Exec(`
		INSERT INTO messages (id, thread_id, author, text, is_read, created_at)
		SELECT gen_random_uuid(), ?, 'member', 'Hello', false, ?::timestamptz - number * interval '1 second'
		FROM generate_series(1, ?::integer) AS number`, thread.ID, apitest.StartTime, messages.MaxMessagesPerDay-1-remainingCount).Error)
	return thread
}

func TestCreateThread_DailyLimitIsExactUnderConcurrency(t *testing.T) {
	f := createFixture(t)
	fillDailyLimit(t, f, 3)

	responses := apitest.SendConcurrently(8, func(int) apitest.Response { return f.member.Post("/threads", question) })

	assert.Equal(t, map[int]int{http.StatusCreated: 3, http.StatusTooManyRequests: 5}, apitest.CountStatuses(responses))
}

func TestCreateMessage_DailyLimitEndsAfterOneDay(t *testing.T) {
	f := createFixture(t)
	thread := fillDailyLimit(t, f, 0)
	require.Contains(t, f.sendMessage(thread.ID).RequireError(http.StatusTooManyRequests, "message_limit").Message, "200")

	f.server.Clock.Advance(24 * time.Hour)

	f.sendMessage(thread.ID).RequireStatus(http.StatusCreated)
}

func TestCreateMessage_DailyLimitSparesRepeatsAndReplies(t *testing.T) {
	f := createFixture(t)
	thread := fillDailyLimit(t, f, 1)
	last := apitest.Object{"id": uuid.New()}

	f.sendReply(thread.ID).RequireStatus(http.StatusCreated)
	f.sendMessage(thread.ID, last).RequireStatus(http.StatusCreated)
	f.sendMessage(thread.ID, last).RequireStatus(http.StatusCreated)
	f.sendReply(thread.ID).RequireStatus(http.StatusCreated)
}
