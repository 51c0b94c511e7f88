package realtime_test

import (
	"context"
	"errors"
	"net"
	"net/http/httptest"
	"net/url"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/auth"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/realtime"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/labstack/echo/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// testHub is a Hub and its Listener on their own, for faults that the full server offers no way to cause.
// Its tokens are e-mail addresses.
type testHub struct {
	url  string
	stop func()
	t    *testing.T
}

type hubSetup struct {
	realtime.HubOptions
	listener realtime.Listener
}

func startHub(t *testing.T, server *apitest.Server, configure func(*hubSetup)) testHub {
	t.Helper()
	authService, err := auth.NewService(server.DB, server.Clock, auth.Options{PasswordCost: server.Dependencies.PasswordCost})
	require.NoError(t, err)
	setup := hubSetup{
		HubOptions: realtime.HubOptions{
			GetSessionExpiry: authService.GetSessionExpiry, HandshakeTimeout: realtime.DefaultTimeout, Logger: server.Dependencies.Logger,
			Authenticate: func(_ context.Context, token string) (principal.User, error) {
				var row struct{ ID, UserID uuid.UUID }
				err := server.DB.Table("sessions").Where("user_id = (SELECT id FROM users WHERE email = ?)", token).Take(&row).Error
				return principal.User{ID: row.UserID, SessionID: row.ID}, err
			},
		},
		listener: realtime.Listener{
			DB: server.DB, DatabaseURL: server.Dependencies.Config.Database.URL, IdleTimeout: realtime.DefaultTimeout, Logger: server.Dependencies.Logger,
		},
	}
	configure(&setup)
	hub := realtime.NewHub(server.Clock, setup.HubOptions)
	setup.listener.Hub = hub
	router := echo.New()
	router.GET("/ws", hub.ServeSocket)
	httpServer := httptest.NewServer(router)
	ctx, cancel := context.WithCancel(t.Context())
	result := make(chan error)
	go func() { result <- setup.listener.Run(ctx) }()
	t.Cleanup(func() {
		assert.NoError(t, <-result)
		httpServer.Close()
	})
	return testHub{url: httpServer.URL, stop: cancel, t: t}
}

func (h testHub) openSocket() *apitest.Socket {
	h.t.Helper()
	socket := apitest.DialSocket(h.t, h.url)
	socket.SendToken(email)
	socket.RequireReady()
	return socket
}

func withLoader(loader realtime.RecordLoader) func(*hubSetup) {
	return func(setup *hubSetup) {
		setup.listener.Loaders = map[memberapi.ServerEventType]realtime.RecordLoader{memberapi.ServerEventTypeVoteChanged: loader}
	}
}

func publishVote(t *testing.T, server *apitest.Server, userIDs ...uuid.UUID) {
	t.Helper()
	require.NoError(t, realtime.PublishRecord(server.DB, memberapi.ServerEventTypeVoteChanged, uuid.New(), realtime.Audience{UserIDs: userIDs}))
}

func TestHub_ClosesSocketThatSendsNoAuthFrame(t *testing.T) {
	hub := startHub(t, apitest.StartServer(t), func(setup *hubSetup) { setup.HandshakeTimeout = 10 * time.Millisecond })

	assert.Equal(t, websocket.ClosePolicyViolation, apitest.DialSocket(t, hub.url).WaitForClose())
}

func TestHub_RefusesSessionRevokedDuringHandshake(t *testing.T) {
	server := apitest.StartServer(t)
	server.SignUp(email)
	hub := startHub(t, server, func(setup *hubSetup) {
		authenticate := setup.Authenticate
		setup.Authenticate = func(ctx context.Context, token string) (principal.User, error) {
			user, err := authenticate(ctx, token)
			return user, errors.Join(err, server.DB.Exec("DELETE FROM sessions").Error)
		}
	})
	socket := apitest.DialSocket(t, hub.url)

	socket.SendToken(email)

	assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose())
}

func TestHub_ClosesSocketsOnShutdown(t *testing.T) {
	server := apitest.StartServer(t)
	server.SignUp(email)
	hub := startHub(t, server, func(*hubSetup) {})
	socket := hub.openSocket()

	hub.stop()

	assert.Equal(t, websocket.CloseServiceRestart, socket.WaitForClose())
}

func TestHub_LoadsRecordOnceForAllSockets(t *testing.T) {
	server := apitest.StartServer(t)
	userID := server.SignUp(email).GetAccount().ID
	var loadCount atomic.Int64
	hub := startHub(t, server, withLoader(func(context.Context, uuid.UUID) (any, error) { return loadCount.Add(1), nil }))
	sockets := []*apitest.Socket{hub.openSocket(), hub.openSocket()}

	publishVote(t, server, userID)

	for _, socket := range sockets {
		assert.JSONEq(t, "1", string(socket.ReadEvent().Record))
	}
}

func TestHub_ClosesRecipientsOfEventThatFailsToLoad(t *testing.T) {
	server := apitest.StartServer(t)
	userID := server.SignUp(email).GetAccount().ID
	hub := startHub(t, server, withLoader(func(context.Context, uuid.UUID) (any, error) { return nil, errors.New("load failed") }))
	socket := hub.openSocket()

	publishVote(t, server, userID)

	assert.Equal(t, websocket.CloseTryAgainLater, socket.WaitForClose())
}

func TestHub_ClosesSlowSocketAndServesOthers(t *testing.T) {
	// The events exceed the socket's queue and the kernel's buffers together.
	const eventCount, recordBytes = 300, 128 << 10
	server := apitest.StartServer(t)
	userID := server.SignUp(email).GetAccount().ID
	hub := startHub(t, server, withLoader(func(context.Context, uuid.UUID) (any, error) { return strings.Repeat("x", recordBytes), nil }))
	slowSocket, fastSocket := hub.openSocket(), hub.openSocket()

	for range eventCount {
		publishVote(t, server, userID)
		fastSocket.ReadEvent()
	}

	// The close frame is lost if the client is still not reading when closeTimeout ends.
	assert.Contains(t, []int{websocket.CloseTryAgainLater, websocket.CloseAbnormalClosure}, slowSocket.WaitForClose())
}

func TestHub_DetectsSilentlyDroppedListenerConnection(t *testing.T) {
	server := apitest.StartServer(t)
	server.SignUp(email)
	var isDropping atomic.Bool
	hub := startHub(t, server, func(setup *hubSetup) {
		setup.listener.DatabaseURL = startDatabaseProxy(t, setup.listener.DatabaseURL, &isDropping)
		setup.listener.IdleTimeout = time.Second
	})
	socket := hub.openSocket()

	isDropping.Store(true)

	assert.Equal(t, websocket.CloseServiceRestart, socket.WaitForClose())
}

// startDatabaseProxy returns the URL of a proxy to databaseURL that discards all traffic while isDropping is set.
func startDatabaseProxy(t *testing.T, databaseURL string, isDropping *atomic.Bool) string {
	t.Helper()
	target, err := pgx.ParseConfig(databaseURL)
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(target.Host, target.Port)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	forward := func(source, destination net.Conn) {
		defer func() { _ = destination.Close() }()
		buffer := make([]byte, 4096)
		for {
			byteCount, err := source.Read(buffer)
			if err != nil {
				return
			}
			if !isDropping.Load() {
				_, _ = destination.Write(buffer[:byteCount])
			}
		}
	}
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			if upstream, err := new(net.Dialer).DialContext(t.Context(), network, address); err == nil {
				go forward(client, upstream)
				go forward(upstream, client)
			}
		}
	}()
	proxyURL := url.URL{Scheme: "postgres", User: url.UserPassword(target.User, target.Password), Host: listener.Addr().String(), Path: target.Database}
	return proxyURL.String()
}
