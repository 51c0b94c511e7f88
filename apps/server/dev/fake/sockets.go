package fake

import (
	"net/http"
	"time"

	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/realtime"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v5"
)

const (
	queueCapacity    = 128
	handshakeTimeout = 15 * time.Second
)

var (
	upgrader   = websocket.Upgrader{CheckOrigin: func(*http.Request) bool { return true }}
	readyEvent = memberapi.ServerEvent{Type: memberapi.ServerEventTypeReady}
)

type clientFrame struct{ Type, Token string }

// socket is open for as long as it is in store.sockets. closeCode is set before queue is closed.
type socket struct {
	sessionID uuid.UUID
	queue     chan memberapi.ServerEvent
	closeCode int
}

func (s *store) serveSocket(c *echo.Context) error {
	connection, err := upgrader.Upgrade(c.Response(), c.Request(), nil)
	if err != nil {
		return nil //nolint:nilerr // Upgrade has already answered the request.
	}
	client := &socket{queue: make(chan memberapi.ServerEvent, queueCapacity)}
	go client.writeFrames(connection)
	handshakeTimer := time.AfterFunc(handshakeTimeout, func() { _ = connection.Close() })
	var frame clientFrame
	if connection.ReadJSON(&frame) != nil || !handshakeTimer.Stop() || frame.Type != "auth" {
		client.close(websocket.ClosePolicyViolation)
		return nil //nolint:nilerr // The connection is hijacked, so only the close code can report an error.
	}
	s.admitSocket(client, frame.Token)
	s.answerPings(client, connection)
	return nil
}

func (s *store) admitSocket(client *socket, token string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	caller, err := s.findPrincipal(token)
	if err != nil {
		client.close(realtime.CloseUnauthenticated)
		return
	}
	client.sessionID = caller.SessionID
	s.sockets[client] = struct{}{}
	s.sendEvent(client, readyEvent)
}

// answerPings returns when the connection ends.
func (s *store) answerPings(client *socket, connection *websocket.Conn) {
	for isOpen := true; isOpen; {
		var frame clientFrame
		isOpen = connection.ReadJSON(&frame) == nil
		s.mutex.Lock()
		if !isOpen {
			s.closeSocket(client, websocket.CloseGoingAway)
		} else if frame.Type == "ping" {
			s.sendEvent(client, readyEvent)
		}
		s.mutex.Unlock()
	}
}

// writeFrames ignores errors, because a broken connection also ends answerPings.
func (s *socket) writeFrames(connection *websocket.Conn) {
	for event := range s.queue {
		_ = connection.WriteJSON(event)
	}
	_ = connection.WriteMessage(websocket.CloseMessage, websocket.FormatCloseMessage(s.closeCode, ""))
	_ = connection.Close()
}

func (s *socket) close(code int) {
	s.closeCode = code
	close(s.queue)
}

func (s *store) closeSocket(client *socket, code int) {
	if _, isOpen := s.sockets[client]; isOpen {
		delete(s.sockets, client)
		client.close(code)
	}
}

func (s *store) sendEvent(client *socket, event memberapi.ServerEvent) {
	if _, isOpen := s.sockets[client]; !isOpen {
		return
	}
	select {
	case client.queue <- event:
	default:
		s.closeSocket(client, websocket.CloseTryAgainLater)
	}
}

func (s *store) publishEvent(recipient *user, event memberapi.ServerEvent) {
	for client := range s.sockets {
		if s.sessions[client.sessionID] == recipient {
			s.sendEvent(client, event)
		}
	}
}

// publishRecord takes record by value, because it is encoded after the lock is released.
func (s *store) publishRecord(recipient *user, eventType memberapi.ServerEventType, id uuid.UUID, record any) {
	s.publishEvent(recipient, memberapi.ServerEvent{Type: eventType, ID: &id, Record: record})
}

func (s *store) publishChange(recipient *user, resource memberapi.Resource) {
	s.publishEvent(recipient, memberapi.ServerEvent{Type: memberapi.ServerEventTypeResourceChanged, Resource: &resource})
}
