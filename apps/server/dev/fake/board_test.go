package fake_test

import (
	"net/http"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/memberapi"

	"github.com/stretchr/testify/assert"
)

const eventInterval = 50 * time.Millisecond

// connectUser signs a demo account in on a new fake whose board acts.
func connectUser(t *testing.T, name string) (*apitest.Client, *apitest.Socket) {
	t.Helper()
	user := signIn(t, startFake(t, eventInterval), name)
	return user, openSocket(t, user)
}

func TestBoard_ApprovesApplicant(t *testing.T) {
	pavel, socket := connectUser(t, "pavel")

	waitForEvent(socket, memberapi.ServerEventTypeApplicationChanged)

	assert.Equal(t, []string{"31", "32"}, convert.MapSlice(pavel.ListPlots(), func(plot memberapi.Plot) string { return plot.Number }))
}

func TestBoard_RepliesToNewThread(t *testing.T) {
	oleg, socket := connectUser(t, "oleg")
	oleg.Post("/threads", apitest.Object{"subject": "Well", "text": "No water"}).RequireStatus(http.StatusCreated)
	waitForEvent(socket, memberapi.ServerEventTypeMessageCreated)

	reply := waitForEvent(socket, memberapi.ServerEventTypeMessageCreated)

	threads := listThreads(oleg)
	assert.Equal(t, reply.ID, threads.Items[0].LastMessage.ID)
	assert.Equal(t, 1, threads.UnreadCount)
}

func TestBoard_ReplacesItsAccrual(t *testing.T) {
	oleg, socket := connectUser(t, "oleg")

	for range 3 {
		waitForEvent(socket, memberapi.ServerEventTypeAccrualCreated)
	}

	// One of the two is a demo record.
	assert.Len(t, apitest.Decode[memberapi.AccrualList](oleg.Get("/accruals?plotId="+oleg.ListPlots()[0].ID.String())).Items, 2)
}

func TestBoard_OpensClosesAndReplacesItsVote(t *testing.T) {
	oleg, socket := connectUser(t, "oleg")

	for _, expectedStatus := range []string{"open", "closed", "open"} {
		assert.Contains(t, string(waitForEvent(socket, memberapi.ServerEventTypeVoteChanged).Record), `"status":"`+expectedStatus+`"`)
	}

	assert.Len(t, apitest.Decode[memberapi.VoteList](oleg.Get("/votes")).Items, 1)
}

func TestBoard_ConfirmsNewAccount(t *testing.T) {
	user := signUp(t, startFake(t, eventInterval), "new@example.com")

	waitForEvent(openSocket(t, user), memberapi.ServerEventTypeResourceChanged)

	assert.True(t, user.GetAccount().EmailConfirmed)
}
