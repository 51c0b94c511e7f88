package mail_test

import (
	"net/http"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/mail"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

// failDelivery makes one attempt at the due mails, which fails with sendErr.
func failDelivery(t *testing.T, server *apitest.Server, sendErr error) {
	server.Mailbox.SetError(sendErr)
	require.ErrorIs(t, server.RunJobsOnce(), sendErr)
	server.Mailbox.SetError(nil)
}

func TestOutbox_RetriesAfterDelay(t *testing.T) {
	server := apitest.StartServer(t)
	server.SignUp(email)
	failDelivery(t, server, apitest.ErrMailServerDown)
	assert.Empty(t, server.DeliverMail())

	server.Clock.Advance(2 * time.Second)

	assert.Len(t, server.DeliverMail(), 1)
}

func TestOutbox_DelayedLinkHasFullLifetime(t *testing.T) {
	server := apitest.StartServer(t)
	server.SignUp(email)
	server.NewClient("").Post("/auth/reset", apitest.Object{"email": email}).RequireStatus(http.StatusAccepted)
	failDelivery(t, server, apitest.ErrMailServerDown)

	server.Clock.Advance(5 * time.Hour)

	server.SubmitForm("/reset-password", server.ReceiveToken("/reset-password"), "new password").RequireStatus(http.StatusOK)
}

func TestOutbox_DiscardsMailToRejectedRecipient(t *testing.T) {
	server := apitest.StartServer(t)
	server.SignUp(email)

	failDelivery(t, server, mail.ErrRecipientRejected)

	server.Clock.Advance(time.Hour)
	assert.Empty(t, server.DeliverMail())
}

func TestOutbox_DiscardsMailThatFailsAfterThreeDays(t *testing.T) {
	server := apitest.StartServer(t)
	server.SignUp(email)
	server.Clock.Advance(3 * 24 * time.Hour)

	failDelivery(t, server, apitest.ErrMailServerDown)

	server.Clock.Advance(time.Hour)
	assert.Empty(t, server.DeliverMail())
}

func TestOutbox_ConcurrentDeliveriesSendOnce(t *testing.T) {
	server := apitest.StartServer(t)
	server.SignUp(email)

	var group errgroup.Group
	for range 8 {
		group.Go(server.RunJobsOnce)
	}

	require.NoError(t, group.Wait())
	assert.Len(t, server.Mailbox.TakeMessages(), 1)
}

func TestOutbox_UrgentMailPrecedesMailing(t *testing.T) {
	server := apitest.StartServer(t)
	mailing := make([]mail.Entry, 150)
	for index := range mailing {
		mailing[index] = mail.Entry{UserID: uuid.New(), Kind: "board_reply"}
	}
	require.NoError(t, mail.Queue(server.DB, server.Clock.Now().Add(-time.Minute), mailing...))

	server.SignUp(email)

	assert.Len(t, server.DeliverMail(), 1)
}
