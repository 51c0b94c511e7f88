package register_test

import (
	"net/http"
	"testing"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const email = "anna@example.com"

func buildEntry(overrides apitest.Object) apitest.Object {
	return apitest.Merge(apitest.Object{"externalId": email, "email": email, "fullName": "Anna", "plotExternalIds": []string{}}, overrides)
}

func TestPutMembers_LinksUserWhoSignedUpEarlier(t *testing.T) {
	server := apitest.StartServer(t)
	user := server.SignUp(email)

	server.CreateBoard().Put("members", buildEntry(apitest.Object{"email": " Anna@Example.COM "}))

	assert.Equal(t, memberapi.AccountStatusMember, user.GetAccount().Status)
}

func TestSignUp_LinksOldestEntry(t *testing.T) {
	server := apitest.StartServer(t)
	olderBoard, newerBoard := server.CreateBoard(), server.CreateBoard()
	olderBoard.PutMember(email)
	newerBoard.PutMember(email)

	assert.Equal(t, olderBoard.AssociationID, server.SignUp(email).GetAccount().Association.ID)
}

func TestPutMembers_AnotherAddressUnlinksUser(t *testing.T) {
	board := apitest.StartServer(t).CreateBoard()
	member := board.AddMember(email, "12")

	board.Put("members", buildEntry(apitest.Object{"email": "heir@example.com"}))

	member.Get("/plots").RequireError(http.StatusForbidden, "members_only")
}

func TestPutMembers_OtherChangesKeepUserLinked(t *testing.T) {
	board := apitest.StartServer(t).CreateBoard()
	member := board.AddMember(email, "12")

	board.Put("members", buildEntry(apitest.Object{"fullName": "Anna Orlova"}))

	assert.Equal(t, new("Anna Orlova"), member.GetAccount().FullName)
}

func TestPutMembers_StoresMissingVotingRight(t *testing.T) {
	board := apitest.StartServer(t).CreateBoard()
	member := board.AddMember(email)

	board.Put("members", buildEntry(apitest.Object{"canVote": false}))

	assert.False(t, member.GetAccount().CanVote)
}

func TestPutMembers_NamesInvalidEmail(t *testing.T) {
	board := apitest.StartServer(t).CreateBoard()

	assert.Contains(t, board.SendBatch("members", buildEntry(apitest.Object{"email": "anna"})).RequireFieldErrors(), "items/0/email")
}

func TestPutMembers_WritesAuditEntry(t *testing.T) {
	server := apitest.StartServer(t)

	server.CreateBoard().Put("members", buildEntry(nil))

	var actions []string
	require.NoError(t, server.DB.Table("audit_entries").Pluck("action", &actions).Error)
	assert.Equal(t, []string{"members.changed"}, actions)
}

func TestDeleteMember_MakesUserApplicant(t *testing.T) {
	board := apitest.StartServer(t).CreateBoard()
	member := board.AddMember(email, "12")

	board.Send(http.MethodDelete, "/records/members/"+email, nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, memberapi.AccountStatusApplicant, member.GetAccount().Status)
}

func TestDeletePlot_RefusesOwnedPlot(t *testing.T) {
	board := apitest.StartServer(t).CreateBoard()
	board.PutMember(email, "12")

	body := board.Send(http.MethodDelete, "/records/plots/12", nil).RequireError(http.StatusConflict, "record_in_use")

	assert.Contains(t, body.Message, "plot_ownerships")
}
