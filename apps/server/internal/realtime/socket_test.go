package realtime_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/realtime"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var pingFrame = apitest.Object{"type": "ping"}

func TestSocket_RefusesBadToken(t *testing.T) {
	server := apitest.StartServer(t)
	for name, token := range map[string]string{"empty": "", "malformed": "abc", "association key": server.CreateBoard().Token} {
		t.Run(name, func(t *testing.T) {
			socket := apitest.DialSocket(t, server.URL)

			socket.SendToken(token)

			assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose())
		})
	}
}

func TestSocket_RefusesOtherFirstFrame(t *testing.T) {
	socket := apitest.DialSocket(t, apitest.StartServer(t).URL)

	socket.Send(pingFrame)

	assert.Equal(t, websocket.ClosePolicyViolation, socket.WaitForClose())
}

func TestSocket_RefusesPlainRequest(t *testing.T) {
	apitest.StartServer(t).NewClient("").Get("/ws").RequireStatus(http.StatusBadRequest)
}

func TestSocket_DatabaseFailureIsNotUnauthenticated(t *testing.T) {
	server := apitest.StartServer(t)
	user := server.SignUp(email)
	require.NoError(t, server.DB.Exec("ALTER TABLE sessions RENAME TO unreadable_sessions").Error)
	socket := apitest.DialSocket(t, server.URL)

	socket.SendToken(user.Token)

	assert.Equal(t, websocket.CloseTryAgainLater, socket.WaitForClose())
}

func TestSocket_AnswersPingWithReady(t *testing.T) {
	server := apitest.StartServer(t)
	socket := server.OpenSocket(server.SignUp(email))

	socket.Send(pingFrame)

	socket.RequireReady()
}

func TestSocket_ClosesOnOversizedFrame(t *testing.T) {
	server := apitest.StartServer(t)
	socket := server.OpenSocket(server.SignUp(email))

	// The quotes take the message past 2 KB in its last fragment, so the server cannot close in mid-write.
	socket.Send(strings.Repeat("x", 2<<10))

	assert.Equal(t, websocket.CloseMessageTooBig, socket.WaitForClose())
}

func TestSocket_SignOutClosesOnlyThatSession(t *testing.T) {
	server := apitest.StartServer(t)
	phone := server.SignUp(email)
	tabletSession := apitest.Decode[memberapi.Session](phone.Post("/auth/signin", apitest.Object{"email": email, "password": apitest.Password}))
	phoneSocket := server.StartSecondInstance().OpenSocket(phone)
	tabletSocket := server.OpenSocket(server.NewClient(tabletSession.Token))

	phone.Post("/auth/signout", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, realtime.CloseUnauthenticated, phoneSocket.WaitForClose())
	assert.Empty(t, tabletSocket.CollectEvents())
}

func TestSocket_ClosesWhenSessionExpires(t *testing.T) {
	server := apitest.StartServer(t)
	socket := server.OpenSocket(server.SignUp(email))

	server.Clock.Advance(180 * 24 * time.Hour)
	socket.Send(pingFrame)

	assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose())
}

func TestSocket_EleventhClosesOldest(t *testing.T) {
	server := apitest.StartServer(t)
	user := server.SignUp(email)
	sockets := make([]*apitest.Socket, 11)

	for index := range sockets {
		sockets[index] = server.OpenSocket(user)
	}

	assert.Equal(t, websocket.ClosePolicyViolation, sockets[0].WaitForClose())
	assert.Empty(t, sockets[1].CollectEvents())
}

func TestSocket_ResynchronizesAfterListenerLoss(t *testing.T) {
	server := apitest.StartServer(t)
	board := server.CreateBoard()
	member := board.AddMember(email, "12")
	socket := server.OpenSocket(member)

	require.NoError(t, server.DB.Exec(
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query = ?",
		"LISTEN "+realtime.Channel).Error)
	require.Equal(t, websocket.CloseServiceRestart, socket.WaitForClose())
	socket = server.OpenSocket(member)
	board.Put("accruals", apitest.BuildAccrual("fee", "12", 245_000))

	assert.Len(t, collectAccruals(t, socket), 1)
}
