package notifications_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/i18n"
	"kalitka/server/internal/mail"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/notifications"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const email = "anna@example.com"

// fixture holds a confirmed member who owns plots 12 and 14.
type fixture struct {
	*apitest.Server
	t      *testing.T
	board  *apitest.Board
	member *apitest.Client
}

func startFixture(t *testing.T) fixture {
	server := apitest.StartServer(t)
	board := server.CreateBoard()
	return fixture{Server: server, t: t, board: board, member: board.AddMember(email, "12", "14")}
}

func (f fixture) receiveOnlyMessage() mail.Message {
	f.t.Helper()
	messages := f.DeliverMail()
	require.Len(f.t, messages, 1)
	return messages[0]
}

func (f fixture) updateAccount(update apitest.Object) {
	f.member.Send(http.MethodPatch, "/me", update).RequireStatus(http.StatusOK)
}

func (f fixture) putVote(overrides ...apitest.Object) {
	f.board.Put("votes", apitest.Merge(apitest.Object{
		"externalId": "budget", "title": "Budget", "status": "open", "quorumPct": 50, "eligibleCount": 100,
		"opensAt": apitest.StartTime, "closesAt": apitest.StartTime.Add(48 * time.Hour),
		"questions": []apitest.Object{{"externalId": "approval", "text": "Approve the budget?"}},
	}, overrides...))
}

func (f fixture) createThread() uuid.UUID {
	return apitest.Decode[memberapi.Thread](f.member.Post("/threads", apitest.Object{"subject": "Gate", "text": "It creaks"})).ID
}

func (f fixture) postReply(threadID, messageID uuid.UUID) {
	f.board.Post(fmt.Sprintf("/records/threads/%s/messages", threadID), apitest.Object{"id": messageID, "text": "Oiled"}).RequireStatus(http.StatusCreated)
}

func (f fixture) triggerEveryNotification() {
	f.board.Put("accruals", apitest.BuildAccrual("fee", "12", 100))
	f.putVote()
	f.postReply(f.createThread(), uuid.New())
}

func TestAccruals_BatchGivesOneDigest(t *testing.T) {
	f := startFixture(t)

	f.board.Put("accruals", apitest.BuildAccrual("fee", "14", 245000), apitest.BuildAccrual("refund", "12", -5050, apitest.Object{"item": "Water"}))

	message := f.receiveOnlyMessage()
	assert.Equal(t, "New accruals: Birch Grove", message.Subject)
	assert.Equal(t, []string{
		"Plot 12: Water\n−50.50\u00a0₽, a recalculation",
		"Plot 14: Membership fee\n2,450.00\u00a0₽, due 25 January 2027",
	}, message.Paragraphs[:2])
}

func TestAccruals_EachOwnerGetsOnlyOwnPlots(t *testing.T) {
	f := startFixture(t)
	f.board.AddMember("boris@example.com", "14")

	f.board.Put("accruals", apitest.BuildAccrual("first", "12", 100), apitest.BuildAccrual("second", "14", 100))

	accrualCounts := map[string]int{}
	for _, message := range f.DeliverMail() {
		accrualCounts[message.To.Email] += len(message.Paragraphs) - 1
	}
	assert.Equal(t, map[string]int{email: 2, "boris@example.com": 1}, accrualCounts)
}

func TestAccruals_LongDigestCountsOmittedLines(t *testing.T) {
	f := startFixture(t)
	var accruals []apitest.Object
	for index := range 23 {
		accruals = append(accruals, apitest.BuildAccrual(fmt.Sprint(index), "12", 100))
	}

	f.board.Put("accruals", accruals...)

	assert.Contains(t, f.receiveOnlyMessage().Paragraphs, "And 3 more.")
}

func TestAccruals_ReplayAndUpdateMailNothing(t *testing.T) {
	f := startFixture(t)
	f.board.Put("accruals", apitest.BuildAccrual("fee", "12", 100))
	f.receiveOnlyMessage()

	f.board.Put("accruals", apitest.BuildAccrual("fee", "12", 100))
	f.board.Put("accruals", apitest.BuildAccrual("fee", "12", 200))

	assert.Empty(t, f.DeliverMail())
}

func TestAccruals_HistoryEndsAtTodayInAssociationTimeZone(t *testing.T) {
	f := startFixture(t)
	f.Clock.Set(time.Date(2027, time.January, 11, 21, 30, 0, 0, time.UTC))

	f.board.Put("accruals", apitest.BuildAccrual("yesterday", "12", 100, apitest.Object{"dueDate": "2027-01-11"}))
	assert.Empty(t, f.DeliverMail())
	f.board.Put("accruals", apitest.BuildAccrual("today", "12", 100, apitest.Object{"dueDate": "2027-01-12"}))
	assert.Len(t, f.DeliverMail(), 1)
}

func TestVote_AnnouncedOnceWithLocalClosingTime(t *testing.T) {
	f := startFixture(t)

	f.putVote()

	assert.Contains(t, f.receiveOnlyMessage().FormatText(), "until 12:00 on 13 January 2027")
	f.putVote(apitest.Object{"paperBallotCount": 3})
	assert.Empty(t, f.DeliverMail())
}

func TestVote_AnnouncedWhenItBegins(t *testing.T) {
	f := startFixture(t)
	f.putVote(apitest.Object{"opensAt": apitest.StartTime.Add(time.Hour)})
	assert.Empty(t, f.DeliverMail())

	f.Clock.Advance(time.Hour)

	assert.Equal(t, "A vote has opened: Budget", f.receiveOnlyMessage().Subject)
}

func TestVote_DraftAndClosedMailNothing(t *testing.T) {
	f := startFixture(t)

	f.putVote(apitest.Object{"externalId": "draft", "status": "draft"})
	f.putVote(apitest.Object{"externalId": "closed", "status": "closed"})

	assert.Empty(t, f.DeliverMail())
}

func TestVote_SkipsOtherAssociations(t *testing.T) {
	f := startFixture(t)
	f.CreateBoard().AddMember("boris@example.com", "1")

	f.putVote()

	assert.Equal(t, email, f.receiveOnlyMessage().To.Email)
}

func TestBoardReply_RepeatMailsOnce(t *testing.T) {
	f := startFixture(t)
	threadID, messageID := f.createThread(), uuid.New()

	f.postReply(threadID, messageID)
	f.postReply(threadID, messageID)

	assert.Equal(t, "The board has replied: Gate", f.receiveOnlyMessage().Subject)
}

func TestNotifications_UseLanguageOfMember(t *testing.T) {
	f := startFixture(t)
	f.updateAccount(apitest.Object{"locale": "ru"})

	f.triggerEveryNotification()

	var subjects []string
	for _, message := range f.DeliverMail() {
		subjects = append(subjects, message.Subject)
	}
	assert.ElementsMatch(t, []string{"Новые начисления: Birch Grove", "Началось голосование: Budget", "Правление ответило: Gate"}, subjects)
}

func TestNotifications_FollowToggleAtSendingTime(t *testing.T) {
	f := startFixture(t)
	f.triggerEveryNotification()

	f.updateAccount(apitest.Object{"notificationsEnabled": false})

	assert.Empty(t, f.DeliverMail())
}

func TestNotifications_SkipEventsWhileToggleWasOff(t *testing.T) {
	f := startFixture(t)
	f.updateAccount(apitest.Object{"notificationsEnabled": false})
	f.board.Put("accruals", apitest.BuildAccrual("fee", "12", 100))
	f.postReply(f.createThread(), uuid.New())

	f.updateAccount(apitest.Object{"notificationsEnabled": true})

	assert.Empty(t, f.DeliverMail())
}

func TestNotifications_SkipUnconfirmedEmail(t *testing.T) {
	f := startFixture(t)
	f.board.Send(http.MethodDelete, "/records/members/"+email, nil).RequireStatus(http.StatusNoContent)
	f.board.PutMember("boris@example.com", "12")
	f.member = f.SignUp("boris@example.com")
	f.ReceiveToken("/confirm-email")

	f.triggerEveryNotification()

	assert.Empty(t, f.DeliverMail())
}

func TestNotifications_SkipUserWhoLeftRegister(t *testing.T) {
	f := startFixture(t)
	f.triggerEveryNotification()

	f.board.Send(http.MethodDelete, "/records/members/"+email, nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.DeliverMail())
}

func TestFormatMoney_FollowsLocale(t *testing.T) {
	assert.Equal(t, "1,234,567.89\u00a0₽", notifications.FormatMoney(123456789, i18n.English))
	assert.Equal(t, "2\u00a0450,05\u00a0₽", notifications.FormatMoney(245005, i18n.Russian))
	assert.Equal(t, "−0,50\u00a0₽", notifications.FormatMoney(-50, i18n.Russian))
}
