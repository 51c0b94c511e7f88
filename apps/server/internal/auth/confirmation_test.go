package auth_test

import (
	"net/http"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const confirmationPath = "/confirm-email"

// startConfirmation returns a new user, and the token that sign-up mailed.
func startConfirmation(t *testing.T) (*apitest.Server, *apitest.Client, string) {
	server := apitest.StartServer(t)
	user := server.SignUp(email)
	return server, user, server.ReceiveToken(confirmationPath)
}

func TestSignUp_MailsInLanguageOfRequest(t *testing.T) {
	server := apitest.StartServer(t)

	server.NewClient("").WithHeader("Accept-Language", "ru").Post("/auth/signup", apitest.Object{"email": email, "password": apitest.Password})

	messages := server.DeliverMail()
	require.Len(t, messages, 1)
	assert.Equal(t, "Подтвердите почту в «Калитке»", messages[0].Subject)
}

func TestSignUp_RepeatMailsNothing(t *testing.T) {
	server, _, _ := startConfirmation(t)
	server.Clock.Advance(time.Hour)

	server.SignUp(email)

	assert.Empty(t, server.DeliverMail())
}

func TestSignUp_StoresNoUserWithoutItsMail(t *testing.T) {
	server := apitest.StartServer(t)
	require.NoError(t, server.DB.Exec("ALTER TABLE outbox_entries ADD CHECK (false)").Error)

	postCredentials(server, "/auth/signup", email, apitest.Password).RequireStatus(http.StatusInternalServerError)

	postCredentials(server, "/auth/signin", email, apitest.Password).RequireStatus(http.StatusUnauthorized)
}

func TestConfirm_ConfirmsEmailLive(t *testing.T) {
	server, user, token := startConfirmation(t)
	socket := server.OpenSocket(user)

	server.SubmitForm(confirmationPath, token, apitest.Password).RequireStatus(http.StatusOK)

	assert.Equal(t, apitest.BuildChangeEvent(memberapi.ResourceMe), socket.ReadEvent())
	assert.True(t, user.GetAccount().EmailConfirmed)
}

func TestConfirm_WrongPasswordKeepsLink(t *testing.T) {
	server, user, token := startConfirmation(t)

	page := server.SubmitForm(confirmationPath, token, "wrong password").RequireStatus(http.StatusUnprocessableEntity)

	assert.Contains(t, string(page.Body), "Wrong password")
	assert.False(t, user.GetAccount().EmailConfirmed)
	openLink(server, confirmationPath, token).RequireStatus(http.StatusOK)
}

func TestConfirm_UsedLinkGetsClearPage(t *testing.T) {
	server, _, token := startConfirmation(t)

	server.SubmitForm(confirmationPath, token, apitest.Password).RequireStatus(http.StatusOK)

	assert.Contains(t, string(openLink(server, confirmationPath, token).RequireStatus(http.StatusNotFound).Body), invalidLink)
}

func TestConfirm_LinkExpiresAfterSevenDays(t *testing.T) {
	server, _, token := startConfirmation(t)

	server.Clock.Advance(7*24*time.Hour - time.Second)
	openLink(server, confirmationPath, token).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	openLink(server, confirmationPath, token).RequireStatus(http.StatusNotFound)
}

func TestConfirm_OwnerEvictsImpostorThroughOfferedReset(t *testing.T) {
	server, impostor, token := startConfirmation(t)

	server.SubmitForm("/request-reset", token, "").RequireStatus(http.StatusOK)
	server.SubmitForm(resetPath, server.ReceiveToken(resetPath), newPassword).RequireStatus(http.StatusOK)

	impostor.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestResendConfirmation_MailsWorkingLink(t *testing.T) {
	server, user, _ := startConfirmation(t)
	server.Clock.Advance(time.Minute)

	user.Post("/auth/confirmation", nil).RequireStatus(http.StatusAccepted)

	server.SubmitForm(confirmationPath, server.ReceiveToken(confirmationPath), apitest.Password).RequireStatus(http.StatusOK)
}

func TestResendConfirmation_MailsNothingOnceConfirmed(t *testing.T) {
	server := apitest.StartServer(t)

	server.CreateBoard().AddMember(email, "12").Post("/auth/confirmation", nil).RequireStatus(http.StatusAccepted)

	assert.Empty(t, server.DeliverMail())
}
