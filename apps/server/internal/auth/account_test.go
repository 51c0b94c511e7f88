package auth_test

import (
	"net/http"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func updateAccount(user *apitest.Client, update apitest.Object) memberapi.Account {
	return apitest.Decode[memberapi.Account](user.Send(http.MethodPatch, "/me", update))
}

func deleteAccount(user *apitest.Client, password string) apitest.Response {
	return user.Send(http.MethodDelete, "/me", apitest.Object{"password": password})
}

func TestUpdateAccount_KeepsOmittedPreference(t *testing.T) {
	user := apitest.StartServer(t).SignUp(email)
	updateAccount(user, apitest.Object{"notificationsEnabled": false})

	account := updateAccount(user, apitest.Object{"locale": "ru"})

	assert.False(t, account.NotificationsEnabled)
	assert.Equal(t, memberapi.Locale("ru"), account.Locale)
}

func TestUpdateAccount_AcceptsEmptyUpdate(t *testing.T) {
	user := apitest.StartServer(t).SignUp(email)

	assert.Equal(t, user.GetAccount(), updateAccount(user, apitest.Object{}))
}

func TestDeleteAccount_WrongPasswordKeepsSession(t *testing.T) {
	user := apitest.StartServer(t).SignUp(email)

	assert.Equal(t, "Wrong password", deleteAccount(user, "wrong password").RequireFieldErrors()["password"])

	user.Get("/me").RequireStatus(http.StatusOK)
}

func TestDeleteAccount_EndsLoginAndSockets(t *testing.T) {
	server := apitest.StartServer(t)
	user := server.SignUp(email)
	socket := server.OpenSocket(user)

	deleteAccount(user, apitest.Password).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 4401, socket.WaitForClose())
	postCredentials(server, "/auth/signin", email, apitest.Password).RequireStatus(http.StatusUnauthorized)
}

func TestDeleteAccount_RemovesThreadsAndTheirFiles(t *testing.T) {
	server := apitest.StartServer(t)
	board := server.CreateBoard()
	member := board.AddMember(email, "12")
	upload := member.Upload("receipt.pdf", []byte("%PDF-1.4\n"))
	member.Post("/threads", apitest.Object{"subject": "Receipt", "text": "Attached", "attachmentId": upload.ID}).RequireStatus(http.StatusCreated)

	deleteAccount(member, apitest.Password).RequireStatus(http.StatusNoContent)
	require.NoError(t, server.RunJobsOnce())

	assert.Empty(t, apitest.Decode[recordsapi.ThreadList](board.Get("/records/threads")).Items)
	assert.Zero(t, countRows(t, server, "uploads"))
}

func TestDeleteAccount_KeepsRegisterEntry(t *testing.T) {
	server := apitest.StartServer(t)

	deleteAccount(server.CreateBoard().AddMember(email, "12"), apitest.Password).RequireStatus(http.StatusNoContent)

	assert.Len(t, server.SignUp(email).ListPlots(), 1)
}

func TestDeleteAccount_CancelsQueuedMail(t *testing.T) {
	server := apitest.StartServer(t)

	deleteAccount(server.SignUp(email), apitest.Password).RequireStatus(http.StatusNoContent)

	assert.Empty(t, server.DeliverMail())
}

func TestDeleteExpiredRows_KeepsOnlyValidRows(t *testing.T) {
	server, _, _ := startConfirmation(t)
	server.Clock.Advance(180 * 24 * time.Hour)
	postCredentials(server, "/auth/signin", email, apitest.Password).RequireStatus(http.StatusOK)

	require.NoError(t, server.RunJobsOnce())

	for table, expected := range map[string]int64{"sessions": 1, "link_tokens": 0, "rate_limit_attempts": 0} {
		assert.Equal(t, expected, countRows(t, server, table), table)
	}
}

func countRows(t *testing.T, server *apitest.Server, table string) (rowCount int64) {
	require.NoError(t, server.DB.Table(table).Count(&rowCount).Error)
	return rowCount
}
