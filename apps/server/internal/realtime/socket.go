package realtime

import (
	"encoding/json"
	"fmt"
	"sync"
	"sync/atomic"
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

var (
	readyFrame = mustPrepareFrame(encodeEvent(memberapi.ServerEvent{Type: memberapi.ServerEventTypeReady}))
	pingFrame  = mustPrepareFrame(websocket.NewPreparedMessage(websocket.PingMessage, nil))
)

func mustPrepareFrame(frame *websocket.PreparedMessage, err error) *websocket.PreparedMessage {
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
// It has a writing goroutine only while frames are queued, which saves an idle socket one stack.
type socket struct {
	connection *websocket.Conn
	clock      clock.Clock
	userID     uuid.UUID
	sessionID  uuid.UUID
	expiresAt  time.Time
	isClosed   atomic.Bool

	mutex sync.Mutex
	queue []*websocket.PreparedMessage
	// hasWriter makes send leave the frame to a goroutine that runs already, or that start will run.
	hasWriter bool
}

// newSocket returns a socket that queues frames, and writes none before start.
func newSocket(connection *websocket.Conn, clock clock.Clock) *socket {
	connection.SetReadLimit(maxClientFrameBytes)
	return &socket{connection: connection, clock: clock, queue: []*websocket.PreparedMessage{readyFrame}, hasWriter: true}
}

func (s *socket) start() {
	go s.writeFrames()
	s.schedulePing()
}

func (s *socket) schedulePing() {
	time.AfterFunc(pingInterval, func() {
		if !s.isClosed.Load() {
			s.send(pingFrame)
			s.schedulePing()
		}
	})
}

func (s *socket) send(frame *websocket.PreparedMessage) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if len(s.queue) >= queueCapacity {
		s.close(websocket.CloseTryAgainLater)
		return
	}
	s.queue = append(s.queue, frame)
	if !s.hasWriter {
		s.hasWriter = true
		go s.writeFrames()
	}
}

// close ends the connection with the code of its first call.
func (s *socket) close(code int) {
	if s.isClosed.Swap(true) {
		return
	}
	go func() {
		// Both calls fail only if the peer has gone or has stopped reading.
		_ = s.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(closeTimeout))
		_ = s.connection.Close()
	}()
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

// writeFrames is the connection's only writer of data frames. It returns once the queue is empty.
func (s *socket) writeFrames() {
	for frame := s.takeFrame(); frame != nil && !s.isClosed.Load(); frame = s.takeFrame() {
		if !s.clock.Now().Before(s.expiresAt) {
			s.close(CloseUnauthenticated)
		} else if s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)) != nil || s.connection.WritePreparedMessage(frame) != nil {
			s.close(websocket.CloseTryAgainLater)
		}
	}
}

// takeFrame returns the oldest queued frame. If there is none it returns nil, and the next send starts a writer.
func (s *socket) takeFrame() *websocket.PreparedMessage {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if len(s.queue) == 0 {
		s.queue, s.hasWriter = nil, false
		return nil
	}
	frame := s.queue[0]
	s.queue = s.queue[1:]
	return frame
}
