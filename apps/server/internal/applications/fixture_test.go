package applications_test

import (
	"net/http"
	"testing"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
)

const (
	email           = "anna@example.com"
	entryExternalID = "entry-1"
)

var (
	approval  = apitest.Object{"status": "approved", "memberExternalId": entryExternalID}
	rejection = apitest.Object{"status": "rejected", "reason": "Plot 12 has another owner"}
	extraPlot = apitest.Object{"kind": "extra_plot", "plotNumbers": "13"}
)

type fixture struct {
	server *apitest.Server
	board  *apitest.Board
	// user starts as an applicant.
	user *apitest.Client
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.StartServer(t)
	board := server.CreateBoard()
	board.Put("plots", apitest.Object{"externalId": "12", "number": "12", "areaM2": "600"})
	return fixture{server: server, board: board, user: server.SignUp(email)}
}

func (f fixture) buildJoin(overrides ...apitest.Object) apitest.Object {
	return apitest.Merge(apitest.Object{
		"kind": "join", "associationId": f.board.AssociationID, "fullName": "Anna Sokolova", "plotNumbers": "12", "phone": "8 900 123-45-67",
	}, overrides...)
}

func (f fixture) submit(request apitest.Object) memberapi.Application {
	return apitest.Decode[memberapi.Application](f.user.Post("/applications", request))
}

// putEntry stores the register entry that approval names, as the owner of plot 12.
func (f fixture) putEntry(overrides ...apitest.Object) {
	f.board.Put("members", apitest.Merge(apitest.Object{"externalId": entryExternalID, "fullName": "Sokolova A.", "plotExternalIds": []string{"12"}}, overrides...))
}

func (f fixture) decide(applicationID uuid.UUID, decision apitest.Object) apitest.Response {
	return f.board.Post("/records/applications/"+applicationID.String()+"/decision", decision)
}

func (f fixture) withdraw(applicationID uuid.UUID) apitest.Response {
	return f.user.Send(http.MethodDelete, "/applications/"+applicationID.String(), nil)
}

func (f fixture) listOwn() []memberapi.Application {
	return apitest.Decode[memberapi.ApplicationList](f.user.Get("/applications")).Items
}

func listPending(board *apitest.Board) []recordsapi.Application {
	return apitest.Decode[recordsapi.ApplicationList](board.Get("/records/applications?status=pending")).Items
}
