package realtime

import (
	"context"
	"errors"
	"slices"
	"sync"

	"kalitka/server/internal/memberapi"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

const maxSocketsPerUser = 10

var errHubClosed = errors.New("the hub is closed")

// socketIndex maps a user or session ID to its sockets, oldest first.
type socketIndex map[uuid.UUID][]*socket

func (i socketIndex) remove(id uuid.UUID, removed *socket) {
	i[id] = slices.DeleteFunc(i[id], func(candidate *socket) bool { return candidate == removed })
	if len(i[id]) == 0 {
		delete(i, id)
	}
}

// registry holds sockets only while it is open, which is while no event can be missed.
type registry struct {
	mutex     sync.Mutex
	byUser    socketIndex
	bySession socketIndex
	isOpen    bool
	// opened is closed when isOpen next becomes true.
	opened chan struct{}
	// running counts the sockets between add and remove.
	running sync.WaitGroup
}

func newRegistry() *registry {
	return &registry{byUser: socketIndex{}, bySession: socketIndex{}, opened: make(chan struct{})}
}

// Open starts admitting sockets.
func (r *registry) Open() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isOpen = true
	close(r.opened)
}

// Close closes every socket, and makes new ones wait for the next Open.
func (r *registry) Close() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isOpen = false
	r.opened = make(chan struct{})
	for _, sockets := range r.byUser {
		closeSockets(sockets, websocket.CloseServiceRestart)
	}
}

// add waits until the registry is open. The caller must call remove when the socket ends.
func (r *registry) add(ctx context.Context, added *socket) error {
	r.mutex.Lock()
	for !r.isOpen {
		opened := r.opened
		r.mutex.Unlock()
		select {
		case <-opened:
		case <-ctx.Done():
			return errHubClosed
		}
		r.mutex.Lock()
	}
	defer r.mutex.Unlock()

	// A phone that changes networks leaves dead sockets behind, so the oldest gives way to the new one.
	if sockets := r.byUser[added.userID]; len(sockets) >= maxSocketsPerUser {
		oldest := sockets[0]
		oldest.close(websocket.ClosePolicyViolation)
		r.byUser.remove(oldest.userID, oldest)
	}
	r.byUser[added.userID] = append(r.byUser[added.userID], added)
	r.bySession[added.sessionID] = append(r.bySession[added.sessionID], added)
	r.running.Add(1)
	return nil
}

func (r *registry) remove(removed *socket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.byUser.remove(removed.userID, removed)
	r.bySession.remove(removed.sessionID, removed)
	r.running.Done()
}

func (r *registry) isEmpty() bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return len(r.byUser) == 0
}

// SelectConnected returns those of userIDs who have a socket.
func (r *registry) SelectConnected(userIDs []uuid.UUID) []uuid.UUID {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(userIDs), func(userID uuid.UUID) bool { return len(r.byUser[userID]) == 0 })
}

// SendEvent queues event on every socket of the users. It encodes the event once, and never blocks.
func (r *registry) SendEvent(userIDs []uuid.UUID, event memberapi.ServerEvent) error {
	frame, err := encodeEvent(event)
	if err != nil {
		return err
	}
	for _, socket := range r.find(r.byUser, userIDs) {
		socket.send(frame)
	}
	return nil
}

// CloseSessions closes the sockets of revoked sessions, which signs their apps out.
func (r *registry) CloseSessions(sessionIDs []uuid.UUID) {
	closeSockets(r.find(r.bySession, sessionIDs), CloseUnauthenticated)
}

// disconnectUsers makes the users' apps reconnect and refetch.
func (r *registry) disconnectUsers(userIDs []uuid.UUID) {
	closeSockets(r.find(r.byUser, userIDs), websocket.CloseTryAgainLater)
}

func (r *registry) find(index socketIndex, ids []uuid.UUID) []*socket {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	var sockets []*socket
	for _, id := range ids {
		sockets = append(sockets, index[id]...)
	}
	return sockets
}

func closeSockets(sockets []*socket, code int) {
	for _, socket := range sockets {
		socket.close(code)
	}
}
