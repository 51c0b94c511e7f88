package fake

import (
	"context"
	"reflect"
	"slices"
	"strconv"
	"sync"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/associations"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/i18n"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/pagination"
	"kalitka/server/internal/principal"

	"github.com/google/uuid"
	"golang.org/x/text/collate"
	"golang.org/x/text/language"
)

// store holds every record, and implements memberapi.StrictServerInterface.
// A method expects its caller to hold mutex, unless it locks mutex itself.
type store struct {
	mutex        sync.Mutex
	associations []*association
	usersByEmail map[string]*user
	// usersByID keeps a deleted user, whose request may still be in flight.
	usersByID map[uuid.UUID]*user
	// sessions is keyed by session ID, which is also the token.
	sessions map[uuid.UUID]*user
	uploads  map[uuid.UUID]upload
	sockets  map[*socket]struct{}
}

type user struct {
	id                   uuid.UUID
	email, password      string
	emailConfirmed       bool
	notificationsEnabled bool
	locale               i18n.Locale
	// member is nil for an applicant.
	member       *member
	applications []*memberapi.Application
	threads      []*thread
	creations    map[uuid.UUID]creation
}

type association struct {
	associations.Association
	location *time.Location
	members  []*member
	votes    []*vote
	news     []memberapi.NewsItem
}

// member is a register entry. Its plots are in natural order.
type member struct {
	id              uuid.UUID
	association     *association
	email, fullName string
	canVote         bool
	plots           []*plot
}

type plot struct {
	id             uuid.UUID
	number, areaM2 string
	documents      []memberapi.PaperDocument
	accruals       []*memberapi.AccrualBreakdown
	payments       []memberapi.Payment
	meters         []*meter
	// boardAccrualID names the accrual that the timer posted last.
	boardAccrualID uuid.UUID
}

// creation is a create request that succeeded, with its result.
type creation struct{ request, result any }

func (a *association) addMember(email, fullName string, canVote bool) *member {
	added := &member{id: database.NewID(), association: a, email: email, fullName: fullName, canVote: canVote}
	a.members = append(a.members, added)
	return added
}

func (m *member) addPlot(added *plot) {
	m.plots = append(m.plots, added)
	slices.SortStableFunc(m.plots, func(a, b *plot) int { return compareNaturally(a.number, b.number) })
}

func (s *store) getUser(ctx context.Context) *user {
	return s.usersByID[principal.GetUser(ctx).ID]
}

// createOnce calls create for a new client-generated id, and returns the first result for a repeat.
func createOnce[Result any](user *user, id *uuid.UUID, request any, create func(id uuid.UUID) (Result, error)) (result Result, err error) {
	if id == nil {
		return create(database.NewID())
	}
	if first, isRepeat := user.creations[*id]; isRepeat {
		if !reflect.DeepEqual(first.request, request) {
			return result, apperror.ErrIDReused
		}
		return first.result.(Result), nil
	}
	if result, err = create(*id); err == nil {
		user.creations[*id] = creation{request: request, result: result}
	}
	return result, err
}

// findItem returns the first item that matches, or apperror.ErrNotFound.
func findItem[Item any](items []Item, matches func(Item) bool) (item Item, err error) {
	index := slices.IndexFunc(items, matches)
	if index < 0 {
		return item, apperror.ErrNotFound
	}
	return items[index], nil
}

// sortNewestFirst takes items in the order of their creation, which breaks ties.
func sortNewestFirst[Item any](items []Item, getTime func(Item) time.Time) []Item {
	sorted := append([]Item{}, items...)
	slices.Reverse(sorted)
	slices.SortStableFunc(sorted, func(a, b Item) int { return getTime(b).Compare(getTime(a)) })
	return sorted
}

// selectPage returns one page of items and the next cursor, which is an offset.
func selectPage[Item any](items []Item, cursor *string, limit *int) ([]Item, *string, error) {
	offset, err := strconv.Atoi(convert.GetOrDefault(cursor, "0"))
	if err != nil || offset < 0 {
		return nil, nil, pagination.ErrInvalidCursor
	}
	remaining, pageSize := items[min(offset, len(items)):], convert.GetOrDefault(limit, pagination.DefaultLimit)
	if len(remaining) <= pageSize {
		return remaining, nil, nil
	}
	return remaining[:pageSize], new(strconv.Itoa(offset + pageSize)), nil
}

// compareNaturally orders "2" before "10", as the database's natural_order collation does.
func compareNaturally(a, b string) int {
	return collate.New(language.Russian, collate.Numeric).CompareString(a, b)
}
