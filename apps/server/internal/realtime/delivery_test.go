package realtime_test

import (
	"errors"
	"net/http"
	"testing"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/realtime"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

const email = "anna@example.com"

func collectAccruals(t *testing.T, socket *apitest.Socket) []memberapi.Accrual {
	t.Helper()
	return apitest.DecodeRecords[memberapi.Accrual](t, socket.CollectEvents(), memberapi.ServerEventTypeAccrualCreated)
}

func TestDelivery_AccrualEventCarriesIDAndRecord(t *testing.T) {
	server := apitest.StartServer(t)
	board := server.CreateBoard()
	member := board.AddMember(email, "12")
	socket := server.OpenSocket(member)

	board.Put("accruals", apitest.BuildAccrual("fee", "12", 245_000))

	events := socket.CollectEvents()
	expected := apitest.Decode[memberapi.AccrualList](member.Get("/accruals?plotId=" + member.ListPlots()[0].ID.String())).Items
	require.Equal(t, expected, apitest.DecodeRecords[memberapi.Accrual](t, events, memberapi.ServerEventTypeAccrualCreated))
	assert.Equal(t, expected[0].ID, events[0].ID)
}

func TestDelivery_PlotEventReachesOnlyOwners(t *testing.T) {
	server := apitest.StartServer(t)
	board := server.CreateBoard()
	owner := server.OpenSocket(board.AddMember(email, "12"))
	coOwner := server.OpenSocket(board.AddMember("boris@example.com", "12"))
	neighbour := server.OpenSocket(board.AddMember("vera@example.com", "13"))
	otherAssociationMember := server.OpenSocket(server.CreateBoard().AddMember("gleb@example.com", "12"))

	board.Put("accruals", apitest.BuildAccrual("fee", "12", 245_000))

	assert.Len(t, collectAccruals(t, owner), 1)
	assert.Len(t, collectAccruals(t, coOwner), 1)
	assert.Empty(t, neighbour.CollectEvents())
	assert.Empty(t, otherAssociationMember.CollectEvents())
}

func TestDelivery_AssociationEventReachesOnlyItsMembers(t *testing.T) {
	server := apitest.StartServer(t)
	board := server.CreateBoard()
	member := server.OpenSocket(board.AddMember(email))
	otherAssociationMember := server.OpenSocket(server.CreateBoard().AddMember("gleb@example.com"))
	applicant := server.OpenSocket(server.SignUp("vera@example.com"))

	require.NoError(t, realtime.PublishAssociationChange(server.DB, memberapi.ResourceNews, board.AssociationID))

	assert.Equal(t, []apitest.Event{apitest.BuildChangeEvent(memberapi.ResourceNews)}, member.CollectEvents())
	assert.Empty(t, otherAssociationMember.CollectEvents())
	assert.Empty(t, applicant.CollectEvents())
}

func TestDelivery_RollbackEmitsNothing(t *testing.T) {
	server := apitest.StartServer(t)
	board := server.CreateBoard()
	socket := server.OpenSocket(board.AddMember(email))
	errRollback := errors.New("roll back")

	err := server.DB.Transaction(func(tx *gorm.DB) error {
		require.NoError(t, realtime.PublishAssociationChange(tx, memberapi.ResourceNews, board.AssociationID))
		return errRollback
	})

	require.ErrorIs(t, err, errRollback)
	assert.Empty(t, socket.CollectEvents())
}

func TestDelivery_InstancesDeliverEachOthersEvents(t *testing.T) {
	first := apitest.StartServer(t)
	second := first.StartSecondInstance()
	board := first.CreateBoard()
	member := board.AddMember(email, "12")
	firstSocket, secondSocket := first.OpenSocket(member), second.OpenSocket(member)

	board.Put("accruals", apitest.BuildAccrual("first", "12", 100))
	second.NewClient(board.Token).
		Send(http.MethodPut, "/records/accruals", apitest.Object{"items": []apitest.Object{apitest.BuildAccrual("second", "12", 200)}}).
		RequireStatus(http.StatusOK)

	assert.Len(t, collectAccruals(t, firstSocket), 2)
	assert.Len(t, collectAccruals(t, secondSocket), 2)
}

func TestDelivery_StopsForLostPlot(t *testing.T) {
	server := apitest.StartServer(t)
	board := server.CreateBoard()
	socket := server.OpenSocket(board.AddMember(email, "12", "13"))

	board.PutMember(email, "13")
	board.Put("accruals", apitest.BuildAccrual("fee", "12", 245_000))

	assert.Empty(t, collectAccruals(t, socket))
}

func TestDelivery_StartsForUserLinkedAfterConnecting(t *testing.T) {
	server := apitest.StartServer(t)
	board := server.CreateBoard()
	socket := server.OpenSocket(server.SignUp(email))

	board.PutMember(email, "12")
	board.Put("accruals", apitest.BuildAccrual("fee", "12", 245_000))

	assert.Len(t, collectAccruals(t, socket), 1)
}

func TestDelivery_SkipsDeletedRecord(t *testing.T) {
	server := apitest.StartServer(t)
	board := server.CreateBoard()
	socket := server.OpenSocket(board.AddMember(email))

	audience := realtime.Audience{AssociationID: board.AssociationID}
	require.NoError(t, realtime.PublishRecord(server.DB, memberapi.ServerEventTypeAccrualCreated, uuid.New(), audience))

	assert.Empty(t, socket.CollectEvents())
}
