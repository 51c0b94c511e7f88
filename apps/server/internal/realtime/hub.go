package realtime

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/clock"
	"kalitka/server/internal/principal"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v5"
)

// CloseUnauthenticated is the close code for a bad token. The app signs out on it, and reconnects on any other.
const CloseUnauthenticated = 4401

// DefaultTimeout bounds each wait for a silent peer. It suits phones on a weak signal.
const DefaultTimeout = 15 * time.Second

// HubOptions configures a Hub. Both functions return apperror.ErrUnauthenticated for an ended session.
type HubOptions struct {
	Authenticate     func(ctx context.Context, token string) (principal.User, error)
	GetSessionExpiry func(ctx context.Context, sessionID uuid.UUID) (time.Time, error)
	// HandshakeTimeout covers everything between the upgrade and the ready frame.
	HandshakeTimeout time.Duration
	Logger           *slog.Logger
}

// Hub holds this instance's sockets. It uses no database: a Listener feeds it.
type Hub struct {
	*registry
	clock    clock.Clock
	options  HubOptions
	upgrader websocket.Upgrader
}

// NewHub returns a Hub that admits sockets between Open and Close.
func NewHub(clock clock.Clock, options HubOptions) *Hub {
	return &Hub{
		registry: newRegistry(), clock: clock, options: options,
		upgrader: websocket.Upgrader{
			// A small read buffer and pooled write buffers keep an idle socket cheap.
			ReadBufferSize:  512,
			WriteBufferPool: &sync.Pool{},
			// No cookie authenticates, so a page of another origin gains nothing.
			CheckOrigin: func(*http.Request) bool { return true },
		},
	}
}

// ServeSocket handles GET /ws. It returns after the handshake, which frees the request's buffers and stack.
func (h *Hub) ServeSocket(c *echo.Context) error {
	connection, err := h.upgrader.Upgrade(c.Response(), c.Request(), nil)
	if err != nil {
		return nil //nolint:nilerr // Upgrade has already answered the request.
	}
	socket := newSocket(connection, h.clock)
	ctx, cancel := context.WithTimeout(c.Request().Context(), h.options.HandshakeTimeout)
	defer cancel()

	token, err := readToken(ctx, connection)
	if err != nil {
		socket.close(websocket.ClosePolicyViolation)
		return nil //nolint:nilerr // The connection is hijacked, so only the close code can report an error.
	}
	switch err := h.admitSocket(ctx, socket, token); {
	case err == nil:
		socket.start()
	case errors.Is(err, apperror.ErrUnauthenticated):
		socket.close(CloseUnauthenticated)
	case errors.Is(err, errHubClosed):
		socket.close(websocket.CloseTryAgainLater)
	default:
		h.options.Logger.Error("admit socket", "error", err)
		socket.close(websocket.CloseTryAgainLater)
	}
	return nil
}

func readToken(ctx context.Context, connection *websocket.Conn) (string, error) {
	deadline, _ := ctx.Deadline()
	if err := connection.SetReadDeadline(deadline); err != nil {
		return "", fmt.Errorf("set auth frame deadline: %w", err)
	}
	var frame clientFrame
	if err := connection.ReadJSON(&frame); err != nil {
		return "", fmt.Errorf("read auth frame: %w", err)
	}
	if frame.Type != frameTypeAuth {
		return "", fmt.Errorf("first frame has type %q, expected %q", frame.Type, frameTypeAuth)
	}
	return frame.Token, nil
}

// admitSocket registers the socket. Events queue on it from then on, and none is written unless it returns nil.
func (h *Hub) admitSocket(ctx context.Context, socket *socket, token string) error {
	user, err := h.options.Authenticate(ctx, token)
	if err != nil {
		return err
	}
	socket.userID, socket.sessionID = user.ID, user.SessionID
	if err := h.add(ctx, socket); err != nil {
		return err
	}
	go func() {
		defer h.remove(socket)
		socket.readFrames()
	}()
	// A revocation delivered before the registration found no socket to close, so the session is read again.
	socket.expiresAt, err = h.options.GetSessionExpiry(ctx, user.SessionID)
	return err
}
