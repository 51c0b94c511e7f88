package applications_test

import (
	"net/http"
	"testing"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDecideApplication_ApprovalLinksUser(t *testing.T) {
	f := createFixture(t)
	application := f.submit(f.buildJoin())
	f.putEntry()

	decided := apitest.Decode[recordsapi.Application](f.decide(application.ID, approval))

	assert.Equal(t, new(entryExternalID), decided.Author.MemberExternalID)
	assert.Len(t, f.user.ListPlots(), 1)
	assert.Empty(t, listPending(f.board))
}

func TestDecideApplication_ApprovalReachesOnlyApplicantLive(t *testing.T) {
	f := createFixture(t)
	application := f.submit(f.buildJoin())
	f.putEntry()
	coOwnerSocket := f.server.OpenSocket(f.board.AddMember("boris@example.com", "12"))
	socket := f.server.OpenSocket(f.user)

	f.decide(application.ID, approval).RequireStatus(http.StatusOK)

	events := socket.CollectEvents()
	assert.Contains(t, events, apitest.BuildChangeEvent(memberapi.ResourceMe))
	assert.Equal(t, f.listOwn(), apitest.DecodeRecords[memberapi.Application](t, events, memberapi.ServerEventTypeApplicationChanged))
	assert.Empty(t, coOwnerSocket.CollectEvents())
}

func TestDecideApplication_RejectionShowsReason(t *testing.T) {
	f := createFixture(t)

	f.decide(f.submit(f.buildJoin()).ID, rejection).RequireStatus(http.StatusOK)

	rejected := f.listOwn()[0]
	assert.Equal(t, memberapi.ApplicationStatusRejected, rejected.Status)
	assert.Equal(t, new("Plot 12 has another owner"), rejected.Reason)
	assert.Equal(t, memberapi.AccountStatusApplicant, f.user.GetAccount().Status)
}

func TestDecideApplication_NamesInvalidField(t *testing.T) {
	f := createFixture(t)
	application := f.submit(f.buildJoin())
	f.server.CreateBoard().PutMember("boris@example.com")

	for _, scenario := range []struct {
		decision      apitest.Object
		expectedField string
	}{
		{apitest.Object{"status": "approved"}, "memberExternalId"},
		{apitest.Object{"status": "approved", "memberExternalId": "boris@example.com"}, "memberExternalId"},
		{apitest.Object{"status": "rejected", "reason": " "}, "reason"},
	} {
		assert.Contains(t, f.decide(application.ID, scenario.decision).RequireFieldErrors(), scenario.expectedField)
	}
}

func TestDecideApplication_RepeatIsAuditedOnceAndEmitsNothing(t *testing.T) {
	f := createFixture(t)
	application := f.submit(f.buildJoin())
	f.putEntry()
	f.decide(application.ID, approval).RequireStatus(http.StatusOK)

	notifications := f.server.RecordNotifications(func() { f.decide(application.ID, approval).RequireStatus(http.StatusOK) })

	assert.Empty(t, notifications)
	var auditedIDs []uuid.UUID
	require.NoError(t, f.server.DB.Table("audit_entries").Where("action = 'application.decided'").Pluck("details->>'applicationId'", &auditedIDs).Error)
	assert.Equal(t, []uuid.UUID{application.ID}, auditedIDs)
}

func TestDecideApplication_RefusesDifferentSecondDecision(t *testing.T) {
	f := createFixture(t)
	application := f.submit(f.buildJoin())
	f.putEntry()
	f.decide(application.ID, rejection).RequireStatus(http.StatusOK)

	f.decide(application.ID, approval).RequireError(http.StatusConflict, "application_decided")
}

func TestDecideApplication_RefusesEntryOfAnotherUser(t *testing.T) {
	f := createFixture(t)
	application := f.submit(f.buildJoin())
	f.putEntry(apitest.Object{"email": "boris@example.com"})
	linkedUser := f.server.SignUp("boris@example.com")

	f.decide(application.ID, approval).RequireError(http.StatusConflict, "member_already_linked")

	assert.Len(t, linkedUser.ListPlots(), 1)
	assert.Len(t, listPending(f.board), 1)
}

func TestDecideApplication_ApprovesUserLinkedToSameEntryMeanwhile(t *testing.T) {
	f := createFixture(t)
	application := f.submit(f.buildJoin())
	f.putEntry(apitest.Object{"email": email})

	f.decide(application.ID, approval).RequireStatus(http.StatusOK)

	assert.Equal(t, memberapi.ApplicationStatusApproved, f.listOwn()[0].Status)
}

func TestDecideApplication_RefusesUserLinkedElsewhereMeanwhile(t *testing.T) {
	f := createFixture(t)
	application := f.submit(f.buildJoin())
	f.putEntry()
	otherBoard := f.server.CreateBoard()
	otherBoard.PutMember(email)

	f.decide(application.ID, approval).RequireError(http.StatusConflict, "user_already_linked")

	assert.Equal(t, otherBoard.AssociationID, f.user.GetAccount().Association.ID)
}

func TestListApplications_HidesEntryOfAnotherAssociation(t *testing.T) {
	f := createFixture(t)
	f.submit(f.buildJoin())

	f.server.CreateBoard().PutMember(email)

	assert.Equal(t, recordsapi.Author{Email: email}, listPending(f.board)[0].Author)
}

func TestDecideApplication_ApprovedExtraPlotAppearsLive(t *testing.T) {
	f := createFixture(t)
	f.board.PutMember(email, "12")
	application := f.submit(extraPlot)
	socket := f.server.OpenSocket(f.user)

	f.board.PutMember(email, "12", "13")
	f.decide(application.ID, apitest.Object{"status": "approved", "memberExternalId": email}).RequireStatus(http.StatusOK)

	assert.Contains(t, socket.CollectEvents(), apitest.BuildChangeEvent(memberapi.ResourcePlots))
	assert.Len(t, f.user.ListPlots(), 2)
}

func TestDecideApplication_ExtraPlotDoesNotRelinkUser(t *testing.T) {
	f := createFixture(t)
	f.putEntry(apitest.Object{"email": email})
	application := f.submit(extraPlot)
	f.putEntry(apitest.Object{"email": "heir@example.com"})

	f.decide(application.ID, approval).RequireError(http.StatusConflict, "member_not_author")
}
