package associations_test

import (
	"net/http"
	"testing"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/associations"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func putDetails(board *apitest.Board, overrides apitest.Object) apitest.Response {
	return board.Send(http.MethodPut, "/records/association", apitest.Merge(apitest.Object{
		"name": "Birch Grove", "region": "Moscow Region", "timeZone": "Europe/Moscow",
		"inn": "0099000014", "payeeName": `СНТ "Демо-Берёзка"`, "account": "40703810600000000101",
		"bic": "040699991", "bankName": `АО "Демонстрационный банк"`, "corrAccount": "30101810900000000991",
	}, overrides))
}

func TestPutAssociation_IgnoresSpacesInAccount(t *testing.T) {
	board := apitest.StartServer(t).CreateBoard()
	member := board.AddMember("anna@example.com")

	putDetails(board, apitest.Object{"account": "40703 810 6 0000 0000101"}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, new("40703810600000000101"), member.GetAccount().Association.Account)
}

func TestPutAssociation_NamesEachInvalidField(t *testing.T) {
	board := apitest.StartServer(t).CreateBoard()

	fields := putDetails(board, apitest.Object{"inn": "0099000015", "account": "40703810700000000101", "timeZone": "+03"}).RequireFieldErrors()

	assert.Contains(t, fields, "inn")
	assert.Contains(t, fields, "account")
	assert.Contains(t, fields, "timeZone")
}

func TestPutAssociation_ClearsOmittedField(t *testing.T) {
	board := apitest.StartServer(t).CreateBoard()
	member := board.AddMember("anna@example.com")
	putDetails(board, nil).RequireStatus(http.StatusNoContent)

	putDetails(board, apitest.Object{"account": nil}).RequireStatus(http.StatusNoContent)

	assert.Nil(t, member.GetAccount().Association.Account)
}

func TestPutAssociation_ReplayEmitsNothing(t *testing.T) {
	server := apitest.StartServer(t)
	board := server.CreateBoard()
	put := func() {
		putDetails(board, apitest.Object{"paymentsCutoffDate": "2027-01-09"}).RequireStatus(http.StatusNoContent)
	}

	require.NotEmpty(t, server.RecordNotifications(put))
	assert.Empty(t, server.RecordNotifications(put))
}

func TestRotateKey_RevokesPreviousKey(t *testing.T) {
	server := apitest.StartServer(t)
	board := server.CreateBoard()

	credentials, err := associations.NewService(server.DB, server.Clock).RotateKey(t.Context(), board.AssociationID)

	require.NoError(t, err)
	board.SendBatch("plots").RequireStatus(http.StatusUnauthorized)
	board.Token = credentials.APIKey
	board.SendBatch("plots").RequireStatus(http.StatusOK)
}
