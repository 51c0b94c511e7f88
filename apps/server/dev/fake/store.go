package fake

import (
	"context"
	"slices"
	"sync"
	"time"

	"kalitka/server/internal/applications"
	"kalitka/server/internal/associations"
	"kalitka/server/internal/auth"
	"kalitka/server/internal/billing"
	"kalitka/server/internal/clock"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/news"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/realtime"
	"kalitka/server/internal/register"

	"github.com/google/uuid"
)

// store holds every record, and implements memberapi.StrictServerInterface.
// A method expects its caller to hold mutex, unless it locks mutex itself.
type store struct {
	mutex        sync.Mutex
	hub          *realtime.Hub
	associations []*association
	usersByEmail map[string]*user
	// usersByID keeps a deleted user, whose request may still be in flight.
	usersByID map[uuid.UUID]*user
	// sessions is keyed by session ID, which is also the token.
	sessions map[uuid.UUID]*user
	uploads  map[uuid.UUID]upload
}

// user has its plain password in PasswordHash. member is nil for an applicant.
type user struct {
	auth.User
	member       *member
	applications []*applications.UserView
	threads      []*thread
	creations    map[uuid.UUID]creation
}

type association struct {
	associations.Association
	location *time.Location
	members  []*member
	votes    []*vote
	news     []news.Item
}

// member is a register entry. Its plots are in natural order.
type member struct {
	register.Member
	association *association
	plots       []*plot
}

type plot struct {
	id             uuid.UUID
	number, areaM2 string
	documents      []memberapi.PaperDocument
	accruals       []*billing.Breakdown
	payments       []memberapi.Payment
	meters         []*meter
	// boardAccrualID names the accrual that the timer posted last.
	boardAccrualID uuid.UUID
}

func newStore() *store {
	created := &store{
		usersByEmail: map[string]*user{}, usersByID: map[uuid.UUID]*user{}, sessions: map[uuid.UUID]*user{}, uploads: map[uuid.UUID]upload{},
	}
	created.hub = realtime.NewHub(clock.System{}, realtime.HubOptions{
		Authenticate: created.authenticate, HandshakeTimeout: realtime.DefaultTimeout, Logger: logger,
		// A session lasts as long as the process.
		GetSessionExpiry: func(context.Context, uuid.UUID) (time.Time, error) { return time.Now().AddDate(1, 0, 0), nil },
	})
	return created
}

func (s *store) getUser(ctx context.Context) *user {
	return s.usersByID[principal.GetUser(ctx).ID]
}

func (a *association) addMember(entry register.Member) *member {
	added := &member{Member: entry, association: a}
	a.members = append(a.members, added)
	return added
}

func (m *member) addPlot(added *plot) {
	m.plots = append(m.plots, added)
	slices.SortStableFunc(m.plots, func(a, b *plot) int { return compareNaturally(a.number, b.number) })
}

func (s *store) publishRecord(recipient *user, eventType memberapi.ServerEventType, id uuid.UUID, record any) {
	s.publishEvent(recipient, memberapi.ServerEvent{Type: eventType, ID: &id, Record: record})
}

func (s *store) publishChange(recipient *user, resource memberapi.Resource) {
	s.publishEvent(recipient, memberapi.ServerEvent{Type: memberapi.ServerEventTypeResourceChanged, Resource: &resource})
}

func (s *store) publishEvent(recipient *user, event memberapi.ServerEvent) {
	if err := s.hub.SendEvent([]uuid.UUID{recipient.ID}, event); err != nil {
		logger.Error("send event", "error", err)
	}
}
