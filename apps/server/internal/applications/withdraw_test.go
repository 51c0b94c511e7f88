package applications_test

import (
	"fmt"
	"net/http"
	"testing"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"

	"github.com/stretchr/testify/assert"
)

func TestWithdrawApplication_RemovesItForAuthorAndBoard(t *testing.T) {
	f := createFixture(t)

	f.withdraw(f.submit(f.buildJoin()).ID).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.listOwn())
	assert.Empty(t, listPending(f.board))
}

func TestWithdrawApplication_AllowsJoinToAnotherAssociation(t *testing.T) {
	f := createFixture(t)
	otherBoard := f.server.CreateBoard()
	f.withdraw(f.submit(f.buildJoin()).ID).RequireStatus(http.StatusNoContent)

	f.submit(f.buildJoin(apitest.Object{"associationId": otherBoard.AssociationID}))

	assert.Len(t, listPending(otherBoard), 1)
}

func TestWithdrawApplication_RemovesOnlyNamedExtraPlot(t *testing.T) {
	f := createFixture(t)
	f.user = f.board.AddMember("boris@example.com", "12")
	kept := f.submit(apitest.Merge(extraPlot, apitest.Object{"plotNumbers": "14"}))

	f.withdraw(f.submit(extraPlot).ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []memberapi.Application{kept}, f.listOwn())
}

func TestWithdrawApplication_RepeatIsNotFound(t *testing.T) {
	f := createFixture(t)
	application := f.submit(f.buildJoin())
	f.withdraw(application.ID).RequireStatus(http.StatusNoContent)

	f.withdraw(application.ID).RequireError(http.StatusNotFound, "not_found")
}

func TestWithdrawApplication_RefusesDecidedOne(t *testing.T) {
	for name, decision := range map[string]apitest.Object{"approved": approval, "rejected": rejection} {
		t.Run(name, func(t *testing.T) {
			f := createFixture(t)
			application := f.submit(f.buildJoin())
			f.putEntry()
			f.decide(application.ID, decision).RequireStatus(http.StatusOK)

			f.withdraw(application.ID).RequireError(http.StatusConflict, "application_not_pending")

			assert.Len(t, f.listOwn(), 1)
		})
	}
}

func TestWithdrawApplication_ReachesAuthorLive(t *testing.T) {
	f := createFixture(t)
	application := f.submit(f.buildJoin())
	socket := f.server.OpenSocket(f.user)

	f.withdraw(application.ID).RequireStatus(http.StatusNoContent)

	assert.Contains(t, socket.CollectEvents(), apitest.BuildChangeEvent(memberapi.ResourceApplications))
}

func TestWithdrawApplication_RaceWithApprovalHasOneWinner(t *testing.T) {
	f := createFixture(t)
	for round := range 8 {
		externalID := fmt.Sprintf("entry-%d", round)
		f.user = f.server.SignUp(externalID + "@example.com")
		f.putEntry(apitest.Object{"externalId": externalID})
		application := f.submit(f.buildJoin())

		responses := apitest.SendConcurrently(2, func(index int) apitest.Response {
			if index == 0 {
				return f.withdraw(application.ID)
			}
			return f.decide(application.ID, apitest.Merge(approval, apitest.Object{"memberExternalId": externalID}))
		})

		expected := map[int]int{http.StatusOK: 1, http.StatusConflict: 1}
		if f.user.GetAccount().Status == memberapi.AccountStatusApplicant {
			expected = map[int]int{http.StatusNoContent: 1, http.StatusNotFound: 1}
		}
		assert.Equal(t, expected, apitest.CountStatuses(responses))
	}
}
