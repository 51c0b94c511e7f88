package meters_test

import (
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
)

type object = apitest.Object

const day = 24 * time.Hour

// fixture is a member of plot 12, whose meter "main" has an accepted reading of 1520 from last month.
type fixture struct {
	server  *apitest.Server
	board   *apitest.Board
	member  *apitest.Client
	meterID uuid.UUID
}

func setUp(t *testing.T) fixture {
	t.Helper()
	server := apitest.StartServer(t)
	board := server.CreateBoard()
	member := board.AddMember("anna@example.com", "12")
	board.Put("meters", apitest.BuildMeter("main", "12"))
	board.Put("readings", apitest.BuildReading("first", "main", "1520", "2026-12-11"))
	return fixture{server: server, board: board, member: member, meterID: member.ListMeters()[0].ID}
}

// getHistory returns the meter's readings as "<value> <status>", newest first.
func (f fixture) getHistory() []string {
	return convert.MapSlice(f.member.ListReadings(f.meterID), func(reading memberapi.Reading) string {
		return reading.Value + " " + string(reading.Status)
	})
}

func (f fixture) listSubmissions(query string) recordsapi.ReadingList {
	return apitest.Decode[recordsapi.ReadingList](f.board.Get("/records/readings" + query))
}
