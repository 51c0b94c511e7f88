package realtime

import (
	"encoding/json"
	"fmt"
	"sync"
	"time"

	"kalitka/server/internal/clock"
	"kalitka/server/internal/memberapi"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

const (
	maxClientFrameBytes = 2 << 10
	// queueCapacity is the number of unwritten frames at which a client counts as too slow.
	queueCapacity = 128
	pingInterval  = 25 * time.Second
	readTimeout   = 3 * pingInterval
	writeTimeout  = 15 * time.Second
	closeTimeout  = time.Second
)

const (
	frameTypeAuth = "auth"
	// frameTypePing asks for a ready frame. React Native hides control frames from the app,
	// which has no other way to detect a dead link.
	frameTypePing = "ping"
)

type clientFrame struct {
	Type  string `json:"type"`
	Token string `json:"token"`
}

var readyFrame = mustEncodeReadyFrame()

func mustEncodeReadyFrame() *websocket.PreparedMessage {
	frame, err := encodeEvent(memberapi.ServerEvent{Type: memberapi.ServerEventTypeReady})
	if err != nil {
		panic(err)
	}
	return frame
}

// encodeEvent builds a frame that any number of sockets can write.
func encodeEvent(event memberapi.ServerEvent) (*websocket.PreparedMessage, error) {
	content, err := json.Marshal(event)
	if err != nil {
		return nil, fmt.Errorf("encode event %s: %w", event.Type, err)
	}
	return websocket.NewPreparedMessage(websocket.TextMessage, content)
}

// socket is one client's connection. Its send and close methods never block, so a slow client delays nobody.
type socket struct {
	connection *websocket.Conn
	clock      clock.Clock
	userID     uuid.UUID
	sessionID  uuid.UUID
	expiresAt  time.Time
	queue      chan *websocket.PreparedMessage
	closed     chan struct{}
	closeOnce  sync.Once
}

func newSocket(connection *websocket.Conn, clock clock.Clock) *socket {
	connection.SetReadLimit(maxClientFrameBytes)
	created := &socket{
		connection: connection, clock: clock,
		queue: make(chan *websocket.PreparedMessage, queueCapacity), closed: make(chan struct{}),
	}
	created.send(readyFrame)
	return created
}

func (s *socket) send(frame *websocket.PreparedMessage) {
	select {
	case s.queue <- frame:
	default:
		s.close(websocket.CloseTryAgainLater)
	}
}

// close ends the connection with the code of its first call.
func (s *socket) close(code int) {
	s.closeOnce.Do(func() {
		close(s.closed)
		go func() {
			// Both calls fail only if the peer has gone or has stopped reading.
			_ = s.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(closeTimeout))
			_ = s.connection.Close()
		}()
	})
}

// readFrames answers the client's pings until the connection ends or stays silent for readTimeout.
func (s *socket) readFrames() {
	defer s.close(websocket.CloseGoingAway)
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(readTimeout)) }
	s.connection.SetPongHandler(extendDeadline)
	for extendDeadline("") == nil {
		_, content, err := s.connection.ReadMessage()
		if err != nil {
			return
		}
		// Other frames are ignored, so that a newer app can send more types.
		var frame clientFrame
		if json.Unmarshal(content, &frame) == nil && frame.Type == frameTypePing {
			s.send(readyFrame)
		}
	}
}

// writeFrames is the connection's only writer of data frames.
func (s *socket) writeFrames() {
	ticker := time.NewTicker(pingInterval)
	defer ticker.Stop()
	for {
		select {
		case <-s.closed:
			return
		case frame := <-s.queue:
			s.writeUnlessExpired(func() error { return s.connection.WritePreparedMessage(frame) })
		case <-ticker.C:
			s.writeUnlessExpired(func() error { return s.connection.WriteMessage(websocket.PingMessage, nil) })
		}
	}
}

func (s *socket) writeUnlessExpired(write func() error) {
	if !s.clock.Now().Before(s.expiresAt) {
		s.close(CloseUnauthenticated)
		return
	}
	if s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)) != nil || write() != nil {
		s.close(websocket.CloseTryAgainLater)
	}
}
