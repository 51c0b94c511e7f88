package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	resetPath   = "/reset-password"
	newPassword = "новый пароль "
	invalidLink = "This link has expired or was already used"
)

func requestReset(server *apitest.Server, email string) apitest.Response {
	return server.NewClient("").Post("/auth/reset", apitest.Object{"email": email})
}

func receiveResetToken(server *apitest.Server) string {
	requestReset(server, email).RequireStatus(http.StatusAccepted)
	return server.ReceiveToken(resetPath)
}

// startReset returns a signed-in user, and the token of that user's reset link.
func startReset(t *testing.T) (*apitest.Server, *apitest.Client, string) {
	server := apitest.StartServer(t)
	user := server.SignUp(email)
	return server, user, receiveResetToken(server)
}

func openLink(server *apitest.Server, path, token string) apitest.Response {
	return server.NewClient("").Get(path + "?token=" + token)
}

func TestReset_ReplacesPassword(t *testing.T) {
	server, _, token := startReset(t)

	server.SubmitForm(resetPath, token, newPassword).RequireStatus(http.StatusOK)

	postCredentials(server, "/auth/signin", email, apitest.Password).RequireStatus(http.StatusUnauthorized)
	postCredentials(server, "/auth/signin", email, newPassword).RequireStatus(http.StatusOK)
}

func TestReset_ConfirmsEmail(t *testing.T) {
	server, _, token := startReset(t)

	server.SubmitForm(resetPath, token, apitest.Password).RequireStatus(http.StatusOK)

	assert.True(t, server.SignUp(email).GetAccount().EmailConfirmed)
}

func TestReset_EndsSessionsAndTheirSockets(t *testing.T) {
	server, user, token := startReset(t)
	socket := server.OpenSocket(user)

	server.SubmitForm(resetPath, token, newPassword).RequireStatus(http.StatusOK)

	user.Get("/me").RequireStatus(http.StatusUnauthorized)
	assert.Equal(t, 4401, socket.WaitForClose())
}

func TestReset_RefusesSignInThatVerifiedOldPassword(t *testing.T) {
	server, _, token := startReset(t)
	// The reset blocks on the token's row while it holds the user's.
	blocker := server.DB.Begin()
	require.NoError(t, blocker.Exec("SELECT FROM link_tokens FOR UPDATE").Error)
	reset, signIn := make(chan apitest.Response, 1), make(chan apitest.Response, 1)
	go func() { reset <- server.SubmitForm(resetPath, token, newPassword) }()
	server.WaitForBlockedStatements(1)
	go func() { signIn <- postCredentials(server, "/auth/signin", email, apitest.Password) }()
	server.WaitForBlockedStatements(2)

	require.NoError(t, blocker.Commit().Error)

	(<-reset).RequireStatus(http.StatusOK)
	(<-signIn).RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestReset_KeepsThreads(t *testing.T) {
	server := apitest.StartServer(t)
	server.CreateBoard().PutMember(email, "12")
	server.SignUp(email).Post("/threads", apitest.Object{"subject": "Gate", "text": "It creaks"}).RequireStatus(http.StatusCreated)

	server.SubmitForm(resetPath, receiveResetToken(server), apitest.Password).RequireStatus(http.StatusOK)

	assert.Len(t, apitest.Decode[memberapi.ThreadList](server.SignUp(email).Get("/threads")).Items, 1)
}

func TestReset_UsedLinkGetsClearPage(t *testing.T) {
	server, _, token := startReset(t)
	server.SubmitForm(resetPath, token, newPassword).RequireStatus(http.StatusOK)

	assert.Contains(t, string(openLink(server, resetPath, token).RequireStatus(http.StatusNotFound).Body), invalidLink)
	assert.Contains(t, string(server.SubmitForm(resetPath, token, "third password").RequireStatus(http.StatusNotFound).Body), invalidLink)
}

func TestReset_LinkExpiresAfterOneHour(t *testing.T) {
	server, _, token := startReset(t)

	server.Clock.Advance(time.Hour - time.Second)
	openLink(server, resetPath, token).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	assert.Contains(t, string(server.SubmitForm(resetPath, token, newPassword).RequireStatus(http.StatusNotFound).Body), invalidLink)
}

func TestReset_InvalidatesEarlierLinks(t *testing.T) {
	server, _, firstToken := startReset(t)
	server.Clock.Advance(time.Minute)

	server.SubmitForm(resetPath, receiveResetToken(server), newPassword).RequireStatus(http.StatusOK)

	openLink(server, resetPath, firstToken).RequireStatus(http.StatusNotFound)
}

func TestReset_OneOfConcurrentSubmissionsSucceeds(t *testing.T) {
	server, _, token := startReset(t)

	responses := apitest.SendConcurrently(8, func(int) apitest.Response { return server.SubmitForm(resetPath, token, newPassword) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusNotFound: 7}, apitest.CountStatuses(responses))
}

func TestReset_OpeningLinkKeepsItValid(t *testing.T) {
	server, _, token := startReset(t)

	assert.Contains(t, string(openLink(server, resetPath, token).RequireStatus(http.StatusOK).Body), `value="`+token+`"`)

	server.SubmitForm(resetPath, token, newPassword).RequireStatus(http.StatusOK)
}

func TestReset_BadPasswordNamesCauseAndKeepsLink(t *testing.T) {
	server, _, token := startReset(t)

	for password, expected := range map[string]string{
		"пароль7":               "at least 8 characters",
		strings.Repeat("я", 37): "36 Russian letters",
		"password\x00":          "NUL",
	} {
		assert.Contains(t, string(server.SubmitForm(resetPath, token, password).RequireStatus(http.StatusUnprocessableEntity).Body), expected)
	}
	server.SubmitForm(resetPath, token, newPassword).RequireStatus(http.StatusOK)
}

func TestReset_RefusesConfirmationToken(t *testing.T) {
	server, _, token := startConfirmation(t)

	server.SubmitForm(resetPath, token, newPassword).RequireStatus(http.StatusNotFound)
}

func TestReset_StoresOnlyTokenHash(t *testing.T) {
	server, _, token := startReset(t)

	var matchCount int64
	require.NoError(t, server.DB.Table("link_tokens").Where("token_hash = sha256(convert_to(?::text, 'UTF8'))", token).Count(&matchCount).Error)
	assert.EqualValues(t, 1, matchCount)
}

func TestRequestReset_AcceptsUnknownEmailAndMailsNothing(t *testing.T) {
	server := apitest.StartServer(t)

	requestReset(server, email).RequireStatus(http.StatusAccepted)

	assert.Empty(t, server.DeliverMail())
}

func TestRequestReset_IgnoresCaseAndSpaces(t *testing.T) {
	server := apitest.StartServer(t)
	server.SignUp(email)

	requestReset(server, " Anna@Example.COM ").RequireStatus(http.StatusAccepted)

	assert.NotEmpty(t, server.ReceiveToken(resetPath))
}

func TestPage_UsesLanguageOfAccount(t *testing.T) {
	server, user, token := startReset(t)

	updateAccount(user, apitest.Object{"locale": "ru"})

	assert.Contains(t, string(openLink(server, resetPath, token).Body), "Задайте новый пароль")
}

func TestPage_InvalidLinkUsesLanguageOfBrowser(t *testing.T) {
	browser := apitest.StartServer(t).NewClient("").WithHeader("Accept-Language", "ru")

	assert.Contains(t, string(browser.Get(resetPath+"?token=%00%FF").RequireStatus(http.StatusNotFound).Body), "Ссылка устарела")
}

func TestPage_KeepsTokenFromOtherSites(t *testing.T) {
	server, _, token := startReset(t)

	header := openLink(server, resetPath, token).Header

	assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
	assert.Contains(t, header.Get("Content-Security-Policy"), "frame-ancestors 'none'")
}
