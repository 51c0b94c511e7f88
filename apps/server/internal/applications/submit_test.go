package applications_test

import (
	"net/http"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestCreateApplication_StoresPendingJoin(t *testing.T) {
	f := createFixture(t)

	created := f.submit(f.buildJoin(apitest.Object{"comment": " Bought in May "}))

	assert.Equal(t, memberapi.Application{
		ID: created.ID, Kind: memberapi.ApplicationKindJoin, Status: memberapi.ApplicationStatusPending,
		Association: memberapi.AssociationSummary{ID: f.board.AssociationID, Name: "Birch Grove", Region: "Moscow Region"},
		FullName:    new("Anna Sokolova"), PlotNumbers: "12", Phone: new("+79001234567"), Comment: new("Bought in May"),
		CreatedAt: created.CreatedAt,
	}, created)
	assert.Equal(t, []memberapi.Application{created}, f.listOwn())
}

func TestCreateApplication_ReachesOnlyItsBoard(t *testing.T) {
	f := createFixture(t)

	f.submit(f.buildJoin())

	pending := listPending(f.board)
	require.Len(t, pending, 1)
	assert.Equal(t, recordsapi.Author{Email: email, EmailConfirmed: false}, pending[0].Author)
	assert.Empty(t, listPending(f.server.CreateBoard()))
}

func TestCreateApplication_NamesEveryMissingJoinField(t *testing.T) {
	fields := createFixture(t).user.Post("/applications", apitest.Object{"kind": "join", "plotNumbers": "12", "fullName": " "}).RequireFieldErrors()

	const required = "This field is required"
	assert.Equal(t, map[string]string{"associationId": required, "fullName": required, "phone": required}, fields)
}

func TestCreateApplication_NamesIncompletePhoneInRussian(t *testing.T) {
	f := createFixture(t)

	fields := f.user.WithHeader("Accept-Language", "ru").Post("/applications", f.buildJoin(apitest.Object{"phone": "8 900 123"})).RequireFieldErrors()

	assert.Contains(t, fields["phone"], "Введите номер полностью")
}

func TestCreateApplication_RefusesUnknownAssociation(t *testing.T) {
	f := createFixture(t)

	f.user.Post("/applications", f.buildJoin(apitest.Object{"associationId": uuid.New()})).RequireError(http.StatusUnprocessableEntity, "association_unknown")
}

func TestCreateApplication_ConcurrentRepeatsStoreOne(t *testing.T) {
	f := createFixture(t)
	request := f.buildJoin(apitest.Object{"id": uuid.New()})

	responses := apitest.SendConcurrently(8, func(int) apitest.Response { return f.user.Post("/applications", request) })

	assert.Equal(t, map[int]int{http.StatusCreated: 8}, apitest.CountStatuses(responses))
	assert.Len(t, f.listOwn(), 1)
}

func TestCreateApplication_RepeatSucceedsAfterApproval(t *testing.T) {
	f := createFixture(t)
	request := f.buildJoin(apitest.Object{"id": uuid.New()})
	f.putEntry()
	f.decide(f.submit(request).ID, approval).RequireStatus(http.StatusOK)

	assert.Equal(t, memberapi.ApplicationStatusApproved, f.submit(request).Status)
}

func TestCreateApplication_RefusesIDWithOtherContent(t *testing.T) {
	f := createFixture(t)
	created := f.submit(f.buildJoin())

	f.user.Post("/applications", f.buildJoin(apitest.Object{"id": created.ID, "plotNumbers": "14"})).RequireError(http.StatusConflict, "id_reused")
}

func TestCreateApplication_RefusesAnotherUsersID(t *testing.T) {
	f := createFixture(t)
	created := f.submit(f.buildJoin())

	f.server.SignUp("boris@example.com").Post("/applications", f.buildJoin(apitest.Object{"id": created.ID})).RequireError(http.StatusConflict, "id_reused")
}

func TestCreateApplication_AllowsOnePendingJoin(t *testing.T) {
	f := createFixture(t)
	requests := []apitest.Object{f.buildJoin(), f.buildJoin(apitest.Object{"associationId": f.server.CreateBoard().AssociationID})}

	responses := apitest.SendConcurrently(8, func(index int) apitest.Response { return f.user.Post("/applications", requests[index%2]) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusUnprocessableEntity: 7}, apitest.CountStatuses(responses))
}

func TestCreateApplication_AllowsNewJoinAfterRejection(t *testing.T) {
	f := createFixture(t)
	f.decide(f.submit(f.buildJoin()).ID, rejection).RequireStatus(http.StatusOK)
	f.server.Clock.Advance(time.Minute)

	second := f.submit(f.buildJoin())

	applications := f.listOwn()
	require.Len(t, applications, 2)
	assert.Equal(t, second, applications[0])
}

func TestCreateApplication_RefusesJoinFromMember(t *testing.T) {
	f := createFixture(t)
	f.putEntry(apitest.Object{"email": email})

	f.user.Post("/applications", f.buildJoin()).RequireError(http.StatusUnprocessableEntity, "already_member")
}

func TestCreateApplication_RefusesExtraPlotFromApplicant(t *testing.T) {
	createFixture(t).user.Post("/applications", extraPlot).RequireError(http.StatusForbidden, "members_only")
}

func TestCreateApplication_SendsExtraPlotToOwnAssociation(t *testing.T) {
	f := createFixture(t)
	f.putEntry(apitest.Object{"email": email})

	f.submit(apitest.Merge(extraPlot, apitest.Object{"associationId": f.server.CreateBoard().AssociationID}))

	pending := listPending(f.board)
	require.Len(t, pending, 1)
	assert.Equal(t, recordsapi.Author{Email: email, MemberExternalID: new(entryExternalID), FullName: new("Sokolova A.")}, pending[0].Author)
}

func TestCreateApplication_AllowsOnePendingForEachExtraPlot(t *testing.T) {
	f := createFixture(t)
	f.putEntry(apitest.Object{"email": email})
	f.submit(extraPlot)

	f.user.Post("/applications", extraPlot).RequireError(http.StatusUnprocessableEntity, "plot_application_pending")
	f.user.Post("/applications", apitest.Merge(extraPlot, apitest.Object{"plotNumbers": "14"})).RequireStatus(http.StatusCreated)
}

func TestListApplications_HidesCoOwnersApplications(t *testing.T) {
	f := createFixture(t)
	f.putEntry(apitest.Object{"email": email})

	f.board.AddMember("boris@example.com", "12").Post("/applications", extraPlot).RequireStatus(http.StatusCreated)

	assert.Empty(t, f.listOwn())
}
