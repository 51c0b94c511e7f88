package meters_test

import (
	"net/http"
	"testing"

	"kalitka/server/internal/apitest"

	"github.com/stretchr/testify/assert"
)

func TestPutReadings_LowerValueCorrectsAcceptedMistake(t *testing.T) {
	f := setUp(t)
	f.board.AcceptReading(f.member.SubmitReading(f.meterID, "15340").ID).RequireStatus(http.StatusOK)

	f.board.Put("readings", apitest.BuildReading("correction", "main", "1534", "2027-01-11"))

	f.server.Clock.Advance(day)
	assert.Equal(t, new("6"), f.member.SubmitReading(f.meterID, "1540").Consumption)
}

func TestPutReadings_UpdatesReadingInPlace(t *testing.T) {
	f := setUp(t)

	f.board.Put("readings", apitest.BuildReading("first", "main", "1502", "2026-12-11"))

	assert.Equal(t, []string{"1502 accepted"}, f.getHistory())
}

func TestPutReadings_NotifiesBothPlotsOfMovedReading(t *testing.T) {
	f := setUp(t)
	f.board.PutMember("vera@example.com", "47")
	f.board.Put("meters", apitest.BuildMeter("other", "47"))

	notifications := f.server.RecordNotifications(func() {
		f.board.Put("readings", apitest.BuildReading("first", "other", "1520", "2026-12-11"))
	})

	assert.Len(t, notifications[0].Audience.PlotIDs, 2)
}

func TestPutReadings_BadBatchNamesItemsAndStoresNothing(t *testing.T) {
	f := setUp(t)

	fields := f.board.SendBatch("readings",
		apitest.BuildReading("valid", "main", "1530", "2027-01-11"),
		apitest.BuildReading("unknown-meter", "missing", "1", "2027-01-01"),
		apitest.BuildReading("future", "main", "1540", "2027-01-12"),
	).RequireFieldErrors()

	assert.Equal(t, map[string]string{
		"items/1/meterExternalId": `No record in meters has externalId "missing"`,
		"items/2/date":            "Expected a date no later than today, 2027-01-11",
	}, fields)
	assert.Equal(t, []string{"1520 accepted"}, f.getHistory())
}

func TestPutMeters_RefusesPlotOfAnotherAssociation(t *testing.T) {
	f := setUp(t)

	fields := f.server.CreateBoard().SendBatch("meters", apitest.BuildMeter("main", "12")).RequireFieldErrors()

	assert.Contains(t, fields, "items/0/plotExternalId")
}

func TestBatches_ReplayEmitsNothing(t *testing.T) {
	f := setUp(t)

	assert.Empty(t, f.server.RecordNotifications(func() {
		f.board.Put("meters", apitest.BuildMeter("main", "12"))
		f.board.Put("readings", apitest.BuildReading("first", "main", "1520", "2026-12-11"))
	}))
}

func TestDeleteMeter_SucceedsOnlyWithoutReadings(t *testing.T) {
	f := setUp(t)

	refusal := f.board.Send(http.MethodDelete, "/records/meters/main", nil).RequireError(http.StatusConflict, "record_in_use")
	assert.Contains(t, refusal.Message, "readings")

	f.board.Send(http.MethodDelete, "/records/readings/first", nil).RequireStatus(http.StatusNoContent)
	f.board.Send(http.MethodDelete, "/records/meters/main", nil).RequireStatus(http.StatusNoContent)
	assert.Empty(t, f.member.ListMeters())
}
