package meters_test

import (
	"net/http"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSubmitReading_StoresValueAsSent(t *testing.T) {
	f := setUp(t)

	reading := f.member.SubmitReading(f.meterID, " 01534,500 ")

	assert.Equal(t, "2027-01-11", reading.Date.String())
	assert.Equal(t, new("14.5"), reading.Consumption)
	assert.Equal(t, []string{"1534.5 sent", "1520 accepted"}, f.getHistory())
}

func TestSubmitReading_RefusesFourthDecimalInsteadOfRounding(t *testing.T) {
	f := setUp(t)

	fields := f.member.SendReading(f.meterID, "1534,2345").RequireFieldErrors()

	assert.Equal(t, map[string]string{"value": "Enter at most 3 decimals"}, fields)
}

func TestSubmitReading_RejectsValueBelowLastAccepted(t *testing.T) {
	f := setUp(t)

	refusal := f.member.SendReading(f.meterID, "1519.999").RequireError(http.StatusUnprocessableEntity, "reading_too_low")

	assert.Equal(t, "Reading is lower than the previous one", refusal.Message)
	assert.Equal(t, map[string]string{"value": refusal.Message}, *refusal.Fields)
}

func TestSubmitReading_AcceptsUnchangedValue(t *testing.T) {
	f := setUp(t)

	assert.Equal(t, new("0"), f.member.SubmitReading(f.meterID, "1520").Consumption)
}

func TestSubmitReading_IgnoresEarlierUndecidedValue(t *testing.T) {
	f := setUp(t)
	f.member.SubmitReading(f.meterID, "15340")
	f.server.Clock.Advance(day)

	f.member.SendReading(f.meterID, "1534").RequireStatus(http.StatusCreated)
}

func TestSubmitReading_ReplacesSentReadingOfSameDay(t *testing.T) {
	f := setUp(t)
	f.member.SubmitReading(f.meterID, "15340")

	f.member.SubmitReading(f.meterID, "1534")

	assert.Equal(t, []string{"1534 sent", "1520 accepted"}, f.getHistory())
}

func TestSubmitReading_CountsDaysInAssociationTimeZone(t *testing.T) {
	f := setUp(t)
	f.board.Send(http.MethodPut, "/records/association", object{"name": "Ural", "region": "Ural", "timeZone": "Asia/Yekaterinburg"})

	f.server.Clock.Set(time.Date(2027, time.January, 11, 18, 50, 0, 0, time.UTC))
	f.member.SubmitReading(f.meterID, "1534")
	f.server.Clock.Advance(20 * time.Minute)
	f.member.SubmitReading(f.meterID, "1535")

	assert.Equal(t, []string{"1535 sent", "1534 sent", "1520 accepted"}, f.getHistory())
}

func TestSubmitReading_ClosesDayAfterAcceptance(t *testing.T) {
	f := setUp(t)
	f.board.AcceptReading(f.member.SubmitReading(f.meterID, "1534").ID).RequireStatus(http.StatusOK)

	f.member.SendReading(f.meterID, "1535").RequireError(http.StatusUnprocessableEntity, "reading_day_closed")
	f.server.Clock.Advance(day)
	f.member.SendReading(f.meterID, "1535").RequireStatus(http.StatusCreated)
}

func TestSubmitReading_AllowsAnotherAfterRejection(t *testing.T) {
	f := setUp(t)
	f.board.RejectReading(f.member.SubmitReading(f.meterID, "15340").ID, "One digit too many")

	f.member.SubmitReading(f.meterID, "1534")

	assert.Equal(t, []string{"1534 sent", "15340 rejected", "1520 accepted"}, f.getHistory())
}

func TestSubmitReading_GoesToNewMeterAfterReplacement(t *testing.T) {
	f := setUp(t)
	f.board.Put("meters", apitest.BuildMeter("main", "12", object{"archived": true}), apitest.BuildMeter("new", "12"))
	f.board.Put("readings", apitest.BuildReading("last", "main", "8450", "2027-01-05"), apitest.BuildReading("zero", "new", "0", "2027-01-05"))

	f.member.SendReading(f.meterID, "8462").RequireError(http.StatusUnprocessableEntity, "meter_archived")
	assert.Equal(t, new("12"), f.member.SubmitReading(f.member.ListMeters()[0].ID, "12").Consumption)
}

func TestSubmitReading_RepeatReturnsFirstResult(t *testing.T) {
	f := setUp(t)
	request := object{"id": uuid.New(), "photoId": f.member.Upload("meter.jpg", apitest.SampleJPEG).ID}
	first := f.member.SubmitReading(f.meterID, "1534.5", request)
	f.server.Clock.Advance(day)

	notifications := f.server.RecordNotifications(func() {
		assert.Equal(t, first, f.member.SubmitReading(f.meterID, "1534,50", request))
	})

	assert.Empty(t, notifications)
	assert.Equal(t, []string{"1534.5 sent", "1520 accepted"}, f.getHistory())
}

func TestSubmitReading_LateRepeatDoesNotUndoReplacement(t *testing.T) {
	f := setUp(t)
	first := f.member.SubmitReading(f.meterID, "15340")
	f.member.SubmitReading(f.meterID, "1534")

	assert.Equal(t, first, f.member.SubmitReading(f.meterID, "15340", object{"id": first.ID}))

	assert.Equal(t, []string{"1534 sent", "1520 accepted"}, f.getHistory())
}

func TestSubmitReading_RefusesIDReusedForOtherContent(t *testing.T) {
	f := setUp(t)
	f.board.Put("meters", apitest.BuildMeter("well", "12", object{"type": "water"}))
	sameID := object{"id": f.member.SubmitReading(f.meterID, "1534").ID}

	for _, response := range []apitest.Response{
		f.member.SendReading(f.meterID, "1535", sameID),
		f.member.SendReading(f.meterID, "1534", sameID, object{"photoId": f.member.Upload("meter.jpg", apitest.SampleJPEG).ID}),
		f.member.SendReading(f.member.ListMeters()[1].ID, "1534", sameID),
		f.board.AddMember("boris@example.com", "12").SendReading(f.meterID, "1534", sameID),
	} {
		response.RequireError(http.StatusConflict, "id_reused")
	}
}

func TestSubmitReading_NotifiesPlotOwners(t *testing.T) {
	f := setUp(t)

	notifications := f.server.RecordNotifications(func() { f.member.SubmitReading(f.meterID, "1534") })

	require.Len(t, notifications, 1)
	assert.Equal(t, memberapi.ResourceMeters, notifications[0].Resource)
	assert.Equal(t, []uuid.UUID{f.member.ListPlots()[0].ID}, notifications[0].Audience.PlotIDs)
}

func TestMeters_AreOutOfReachAfterLosingPlot(t *testing.T) {
	f := setUp(t)

	f.board.PutMember("anna@example.com", "47")

	assert.Empty(t, f.member.ListMeters())
	f.member.Get("/readings?meterId=" + f.meterID.String()).RequireStatus(http.StatusNotFound)
	f.member.SendReading(f.meterID, "1534").RequireStatus(http.StatusNotFound)
}
