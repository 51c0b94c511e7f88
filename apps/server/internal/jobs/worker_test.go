package jobs_test

import (
	"context"
	"fmt"
	"net/http"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/mail"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/server"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const email = "anna@example.com"

// blockedMailer reports each Send on started, and holds it until released is closed.
type blockedMailer struct{ started, released chan struct{} }

func (m blockedMailer) Send(context.Context, mail.Message) error {
	m.started <- struct{}{}
	<-m.released
	return nil
}

func TestWorker_TwoInstancesSendEachMailOnce(t *testing.T) {
	t.Parallel()
	first := apitest.StartServer(t)
	var expected, recipients []string
	for index := range 20 {
		expected = append(expected, fmt.Sprintf("member%d@example.com", index))
		first.SignUp(expected[index])
	}

	first.StartSecondInstance().StartJobs()
	first.StartJobs()

	for _, message := range first.WaitForMail() {
		recipients = append(recipients, message.To.Email)
	}
	assert.ElementsMatch(t, expected, recipients)
}

func TestWorker_StartsWithoutRedisAndSendsMailWhenItReturns(t *testing.T) {
	t.Parallel()
	instance := apitest.StartServer(t)
	instance.Redis.Close()
	instance.StartJobs()
	instance.SignUp(email)
	require.Empty(t, instance.Mailbox.TakeMessages())

	require.NoError(t, instance.Redis.Restart())

	assert.Len(t, instance.WaitForMail(), 1)
}

func TestWorker_SendsMailWhenMailServerReturns(t *testing.T) {
	t.Parallel()
	instance := apitest.StartServer(t)
	instance.Mailbox.SetError(apitest.ErrMailServerDown)
	instance.SignUp(email)
	instance.StartJobs()
	require.Eventually(t, func() bool {
		var entry mail.Entry
		return instance.DB.Take(&entry).Error == nil && entry.NextAttemptAt.Equal(apitest.StartTime.Add(2*time.Second))
	}, time.Minute, 20*time.Millisecond, "expected a retry to be scheduled")

	instance.Mailbox.SetError(nil)
	instance.Clock.Advance(2 * time.Second)

	assert.Len(t, instance.WaitForMail(), 1)
}

func TestWorker_ClosesVoteWhileMailServerHangs(t *testing.T) {
	t.Parallel()
	const mailCount, workerCount = 6, 4
	mailer := blockedMailer{started: make(chan struct{}, mailCount), released: make(chan struct{})}
	defer close(mailer.released)
	instance := apitest.StartServer(t, func(dependencies *server.Dependencies) { dependencies.Mailer = mailer })
	board := instance.CreateBoard()
	member := board.AddMember(email, "12")
	member.Send(http.MethodPatch, "/me", apitest.Object{"notificationsEnabled": false}).RequireStatus(http.StatusOK)
	board.Put("votes", apitest.Object{
		"externalId": "budget", "title": "Budget", "status": "open", "quorumPct": 50, "eligibleCount": 100,
		"opensAt": apitest.StartTime, "closesAt": apitest.StartTime.Add(time.Minute),
		"questions": []apitest.Object{{"externalId": "approval", "text": "Approve the budget?"}},
	})
	for index := range mailCount {
		instance.SignUp(fmt.Sprintf("applicant%d@example.com", index))
	}
	socket := instance.OpenSocket(member)
	instance.StartJobs()
	for range workerCount {
		<-mailer.started
	}

	instance.Clock.Advance(time.Minute)

	assert.Equal(t, memberapi.ServerEventTypeVoteChanged, socket.ReadEvent().Type)
}
