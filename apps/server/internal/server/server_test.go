package server_test

import (
	"bytes"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/server"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func padBody(body string, size int) []byte {
	return []byte(body + strings.Repeat(" ", size-len(body)))
}

func TestBodyLimit_MemberAPIAllows64KiB(t *testing.T) {
	user := apitest.StartServer(t).SignUp("anna@example.com")

	user.Send(http.MethodPatch, "/me", padBody("{}", 64<<10)).RequireStatus(http.StatusOK)
	body := user.Send(http.MethodPatch, "/me", padBody("{}", 64<<10+1)).RequireError(http.StatusUnprocessableEntity, "body_too_large")

	assert.Contains(t, body.Message, "65536")
}

func TestBodyLimit_RecordsAPIAllows8MiB(t *testing.T) {
	board := apitest.StartServer(t).CreateBoard()

	board.Send(http.MethodPut, "/records/plots", padBody(`{"items":[]}`, 8<<20)).RequireStatus(http.StatusOK)
	board.Send(http.MethodPut, "/records/plots", padBody(`{"items":[]}`, 8<<20+1)).RequireError(http.StatusUnprocessableEntity, "body_too_large")
}

func TestLog_HoldsNoTokenPasswordOrText(t *testing.T) {
	const email, text, newPassword = "anna@example.com", "The gate creaks", "new password"
	var log bytes.Buffer
	instance := apitest.StartServer(t, func(dependencies *server.Dependencies) {
		dependencies.Logger = slog.New(slog.NewJSONHandler(&log, nil))
	})
	board := instance.CreateBoard()
	member := board.AddMember(email, "12")
	require.NoError(t, instance.DB.Exec("ALTER TABLE messages ADD CHECK (false)").Error)
	member.Post("/threads", apitest.Object{"subject": text, "text": text}).RequireStatus(http.StatusInternalServerError)
	member.Post("/auth/reset", apitest.Object{"email": email}).RequireStatus(http.StatusAccepted)
	token := instance.ReceiveToken("/reset-password")
	member.Get("/reset-password?token=" + token).RequireStatus(http.StatusOK)
	instance.SubmitForm("/reset-password", token, newPassword).RequireStatus(http.StatusOK)

	instance.Stop()

	assert.Contains(t, log.String(), `"route":"/reset-password"`)
	for _, secret := range []string{token, member.Token, board.Token, apitest.Password, newPassword, text, email} {
		assert.NotContains(t, log.String(), secret)
	}
}

func TestShutdown_FinishesRequestInFlight(t *testing.T) {
	instance := apitest.StartServer(t)
	user := instance.SignUp("anna@example.com")
	blocker := instance.DB.Begin()
	require.NoError(t, blocker.Exec("SELECT FROM users FOR UPDATE").Error)
	response := make(chan apitest.Response, 1)
	go func() { response <- user.Send(http.MethodPatch, "/me", apitest.Object{"locale": "ru"}) }()
	instance.WaitForBlockedStatements(1)

	go instance.Stop()
	require.Eventually(t, func() bool {
		connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(instance.URL, "http://"))
		return err != nil || connection.Close() != nil
	}, time.Minute, 5*time.Millisecond, "expected the listener to close")
	require.NoError(t, blocker.Commit().Error)

	(<-response).RequireStatus(http.StatusOK)
}

func TestHealthChecks_PassWithoutRedis(t *testing.T) {
	instance := apitest.StartServer(t)

	instance.Redis.Close()

	instance.NewClient("").Get("/healthz").RequireStatus(http.StatusOK)
	instance.NewClient("").Get("/readyz").RequireStatus(http.StatusOK)
}
