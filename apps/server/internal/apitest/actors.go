package apitest

import (
	"encoding/binary"
	"maps"
	"net/http"
	"net/netip"
	"slices"
	"sync/atomic"

	"kalitka/server/internal/associations"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// Password is the password of every user that SignUp creates.
const Password = "correct horse"

var signUpCount atomic.Uint32

// Board is an association's records platform.
type Board struct {
	*Client
	AssociationID uuid.UUID
	server        *Server
}

// CreateBoard creates an association in the Moscow time zone.
func (s *Server) CreateBoard() *Board {
	s.tb.Helper()
	credentials, err := associations.NewService(s.DB, s.Clock).Create(s.tb.Context(), "Birch Grove", "Moscow Region", "Europe/Moscow")
	require.NoError(s.tb, err)
	return &Board{Client: s.NewClient(credentials.APIKey), AssociationID: credentials.ID, server: s}
}

// SignUp creates a user whose e-mail is not confirmed.
func (s *Server) SignUp(email string) *Client {
	s.tb.Helper()
	// Each user has an IP address of their own, so that a test can create more than the limit for one.
	var address [4]byte
	binary.BigEndian.PutUint32(address[:], signUpCount.Add(1))
	address[0] = 10
	client := s.NewClient("").WithHeader("X-Forwarded-For", netip.AddrFrom4(address).String())
	session := Decode[memberapi.Session](client.Post("/auth/signup", Object{"email": email, "password": Password}))
	return s.NewClient(session.Token)
}

// SendBatch calls PUT /records/<kind>.
func (b *Board) SendBatch(kind string, items ...Object) Response {
	b.tb.Helper()
	return b.Send(http.MethodPut, "/records/"+kind, Object{"items": append([]Object{}, items...)})
}

// Put stores a batch that must succeed.
func (b *Board) Put(kind string, items ...Object) recordsapi.BatchResult {
	b.tb.Helper()
	return Decode[recordsapi.BatchResult](b.SendBatch(kind, items...))
}

// PutMember stores a register entry and its plots. The entry's externalId is email, and each plot's is its number.
func (b *Board) PutMember(email string, plotNumbers ...string) {
	b.tb.Helper()
	var plots []Object
	for _, number := range plotNumbers {
		plots = append(plots, Object{"externalId": number, "number": number, "areaM2": "600"})
	}
	b.Put("plots", plots...)
	b.Put("members", Object{"externalId": email, "email": email, "fullName": "Anna Sokolova", "plotExternalIds": append([]string{}, plotNumbers...)})
}

// AddMember calls PutMember and returns that member signed in, with a confirmed e-mail.
func (b *Board) AddMember(email string, plotNumbers ...string) *Client {
	b.tb.Helper()
	b.PutMember(email, plotNumbers...)
	member := b.server.SignUp(email)
	require.NoError(b.tb, b.server.DB.Exec("UPDATE users SET email_confirmed = true WHERE email = ?", email).Error)
	return member
}

// ListPlots returns the member's plots.
func (c *Client) ListPlots() []memberapi.Plot {
	c.tb.Helper()
	return Decode[memberapi.PlotList](c.Get("/plots")).Items
}

// GetAccount returns the user's account.
func (c *Client) GetAccount() memberapi.Account {
	c.tb.Helper()
	return Decode[memberapi.Account](c.Get("/me"))
}

// Merge returns a copy of base with the fields of overrides.
func Merge(base Object, overrides ...Object) Object {
	merged := maps.Clone(base)
	for _, override := range overrides {
		maps.Copy(merged, override)
	}
	return merged
}

// BuildAccrual returns a valid accrual item that is not yet due at StartTime.
func BuildAccrual(externalID, plotNumber string, amountKop int64, overrides ...Object) Object {
	return Merge(Object{
		"externalId": externalID, "plotExternalId": plotNumber, "amountKop": amountKop,
		"period": "2026-12-01", "item": "Membership fee", "dueDate": "2027-01-25", "formulaText": "Rate × area",
	}, overrides...)
}

// BuildPayment returns a valid payment item. allocations maps accrual external IDs to kopecks.
func BuildPayment(externalID, plotNumber string, amountKop int64, allocations map[string]int64, overrides ...Object) Object {
	items := []Object{}
	for _, accrualExternalID := range slices.Sorted(maps.Keys(allocations)) {
		items = append(items, Object{"accrualExternalId": accrualExternalID, "amountKop": allocations[accrualExternalID]})
	}
	return Merge(Object{
		"externalId": externalID, "plotExternalId": plotNumber, "amountKop": amountKop,
		"date": "2026-12-20", "source": "Bank transfer", "allocations": items,
	}, overrides...)
}
