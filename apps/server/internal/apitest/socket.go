package apitest

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/realtime"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

const socketReadTimeout = 30 * time.Second

// endMarker is the resource of the event that ends CollectEvents. No service publishes it.
const endMarker memberapi.Resource = "apitest_end"

// socketDialer has small buffers, so that a memory benchmark measures mostly the server.
var socketDialer = websocket.Dialer{ReadBufferSize: 128, WriteBufferSize: 128}

// Event is a frame from the server.
type Event struct {
	Type     memberapi.ServerEventType `json:"type"`
	ID       uuid.UUID                 `json:"id"`
	Record   json.RawMessage           `json:"record"`
	Resource memberapi.Resource        `json:"resource"`
}

// Socket is a client of /ws. It closes when the test ends.
type Socket struct {
	Connection *websocket.Conn
	server     *Server
	userID     uuid.UUID
	tb         testing.TB
}

// DialSocket connects to baseURL's /ws and sends nothing.
func DialSocket(tb testing.TB, baseURL string) *Socket {
	tb.Helper()
	connection, response, err := socketDialer.DialContext(tb.Context(), strings.Replace(baseURL, "http", "ws", 1)+"/ws", nil)
	require.NoError(tb, err)
	require.NoError(tb, response.Body.Close())
	tb.Cleanup(func() { _ = connection.Close() })
	return &Socket{Connection: connection, tb: tb}
}

// OpenSocket returns the user's ready socket, which gets no event of an earlier write.
func (s *Server) OpenSocket(user *Client) *Socket {
	s.tb.Helper()
	socket := DialSocket(s.tb, s.URL)
	socket.server, socket.userID = s, user.GetAccount().ID
	socket.SendToken(user.Token)
	socket.RequireReady()
	socket.CollectEvents()
	return socket
}

// Send writes one JSON frame.
func (s *Socket) Send(frame any) {
	s.tb.Helper()
	require.NoError(s.tb, s.Connection.WriteJSON(frame))
}

// SendToken writes the auth frame.
func (s *Socket) SendToken(token string) {
	s.tb.Helper()
	s.Send(Object{"type": "auth", "token": token})
}

// ReadEvent waits for the next frame.
func (s *Socket) ReadEvent() Event {
	s.tb.Helper()
	event, err := s.readFrame()
	require.NoError(s.tb, err)
	return event
}

// RequireReady fails the test unless the next frame is a ready frame.
func (s *Socket) RequireReady() {
	s.tb.Helper()
	require.Equal(s.tb, memberapi.ServerEventTypeReady, s.ReadEvent().Type)
}

// CollectEvents returns the unread events of all the writes committed so far. It needs a socket from OpenSocket.
func (s *Socket) CollectEvents() []Event {
	s.tb.Helper()
	// Events arrive in commit order, so the marker follows all the others. Its suffix tells it
	// from the markers of the user's other sockets.
	marker := endMarker + memberapi.Resource(uuid.NewString())
	require.NoError(s.tb, realtime.PublishUserChange(s.server.DB, marker, []uuid.UUID{s.userID}))
	var events []Event
	for event := s.ReadEvent(); event.Resource != marker; event = s.ReadEvent() {
		if !strings.HasPrefix(string(event.Resource), string(endMarker)) {
			events = append(events, event)
		}
	}
	return events
}

// WaitForClose discards frames until the connection ends, and returns its close code.
func (s *Socket) WaitForClose() int {
	s.tb.Helper()
	for {
		if _, err := s.readFrame(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(s.tb, err, &closeError)
			return closeError.Code
		}
	}
}

func (s *Socket) readFrame() (Event, error) {
	var event Event
	if err := s.Connection.SetReadDeadline(time.Now().Add(socketReadTimeout)); err != nil {
		return Event{}, err
	}
	err := s.Connection.ReadJSON(&event)
	return event, err
}

// BuildChangeEvent returns the resource.changed event for resource.
func BuildChangeEvent(resource memberapi.Resource) Event {
	return Event{Type: memberapi.ServerEventTypeResourceChanged, Resource: resource}
}

// DecodeRecords returns the records of those events that have eventType.
func DecodeRecords[T any](tb testing.TB, events []Event, eventType memberapi.ServerEventType) []T {
	tb.Helper()
	var records []T
	for _, event := range events {
		if event.Type == eventType {
			var record T
			require.NoError(tb, json.Unmarshal(event.Record, &record))
			records = append(records, record)
		}
	}
	return records
}
