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
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/principal"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v5"
	"gorm.io/gorm"
)

// CloseUnauthenticated is the close code for a bad token. The app signs out on it, and reconnects on any other.
const CloseUnauthenticated = 4401

// RecordLoader returns the record of an event, in the form that every user of its audience may read.
type RecordLoader func(ctx context.Context, recordID uuid.UUID) (any, error)

// Timeouts bounds how long a Hub waits for a silent peer.
type Timeouts struct {
	// Handshake covers everything between the upgrade and the ready frame.
	Handshake time.Duration
	// ListenerIdle is the silence after which the listener pings PostgreSQL, and its wait for the answer.
	ListenerIdle time.Duration
}

// DefaultTimeouts suits phones on a weak signal.
var DefaultTimeouts = Timeouts{Handshake: 15 * time.Second, ListenerIdle: 15 * time.Second}

// Options configures a Hub.
type Options struct {
	DatabaseURL  string
	Authenticate func(ctx context.Context, token string) (principal.User, error)
	Loaders      map[memberapi.ServerEventType]RecordLoader
	Timeouts     Timeouts
	Logger       *slog.Logger
}

// Hub holds this instance's sockets, and delivers every instance's notifications to them.
type Hub struct {
	db       *gorm.DB
	clock    clock.Clock
	options  Options
	registry *registry
	upgrader websocket.Upgrader
}

// NewHub returns a Hub on db. It accepts sockets once Run is listening.
func NewHub(db *gorm.DB, clock clock.Clock, options Options) *Hub {
	return &Hub{
		db: db, clock: clock, options: options, registry: newRegistry(),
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
	ctx, cancel := context.WithTimeout(c.Request().Context(), h.options.Timeouts.Handshake)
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
	case errors.Is(err, errNotListening):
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
	if err := h.registry.add(ctx, socket); err != nil {
		return err
	}
	go func() {
		defer h.registry.remove(socket)
		socket.readFrames()
	}()
	// A revocation delivered before the registration found no socket to close, so the session is read again.
	socket.expiresAt, err = h.loadSessionExpiry(ctx, user.SessionID)
	return err
}

func (h *Hub) loadSessionExpiry(ctx context.Context, sessionID uuid.UUID) (time.Time, error) {
	var session struct{ ExpiresAt time.Time }
	err := h.db.WithContext(ctx).Table("sessions").Select("expires_at").Where("id = ?", sessionID).Take(&session).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return time.Time{}, apperror.ErrUnauthenticated
	}
	if err != nil {
		return time.Time{}, fmt.Errorf("load expiry of session %s: %w", sessionID, err)
	}
	return session.ExpiresAt, nil
}
