package meters_test

import (
	"net/http"
	"testing"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestListSubmissions_ShowsPhotoAndAuthor(t *testing.T) {
	f := setUp(t)
	photoID := f.submitWithPhoto("1534")

	items := f.listSubmissions("?status=sent").Items

	require.Len(t, items, 1)
	assert.Equal(t, []string{"12", "main", "1534"}, []string{items[0].PlotExternalID, items[0].MeterExternalID, items[0].Value})
	assert.Equal(t, &photoID, items[0].PhotoID)
	assert.Equal(t, &recordsapi.Author{
		Email: "anna@example.com", EmailConfirmed: true, FullName: new("Anna Sokolova"), MemberExternalID: new("anna@example.com"),
	}, items[0].Author)
}

func TestListSubmissions_KeepsReadingOfDeletedAccount(t *testing.T) {
	f := setUp(t)
	f.submitWithPhoto("1534")

	require.NoError(t, f.server.DB.Exec("DELETE FROM users").Error)

	items := f.listSubmissions("").Items
	require.Len(t, items, 1)
	assert.Nil(t, items[0].Author)
}

func TestListSubmissions_FiltersByStatusAndOmitsReplaced(t *testing.T) {
	f := setUp(t)
	f.board.AcceptReading(f.member.SubmitReading(f.meterID, "1530").ID)
	f.server.Clock.Advance(day)
	f.member.SubmitReading(f.meterID, "15340")
	sent := f.member.SubmitReading(f.meterID, "1534")

	items := f.listSubmissions("?status=sent").Items

	require.Len(t, items, 1)
	assert.Equal(t, sent.ID, items[0].ID)
}

func TestListSubmissions_PagesNewestFirst(t *testing.T) {
	f := setUp(t)
	f.member.SubmitReading(f.meterID, "1530")
	f.server.Clock.Advance(day)
	f.member.SubmitReading(f.meterID, "1534")

	firstPage := f.listSubmissions("?limit=1")
	lastPage := f.listSubmissions("?limit=1&cursor=" + *firstPage.NextCursor)

	assert.Equal(t, []string{"1534", "1530"}, []string{firstPage.Items[0].Value, lastPage.Items[0].Value})
	assert.Nil(t, lastPage.NextCursor)
}

func TestDecideReading_ShowsReasonToMember(t *testing.T) {
	f := setUp(t)

	f.board.RejectReading(f.member.SubmitReading(f.meterID, "1534").ID, "The photo shows 1543").RequireStatus(http.StatusOK)

	assert.Equal(t, new("The photo shows 1543"), f.member.ListReadings(f.meterID)[0].Reason)
}

func TestDecideReading_RequiresReasonForRejection(t *testing.T) {
	f := setUp(t)

	assert.Contains(t, f.board.RejectReading(f.member.SubmitReading(f.meterID, "1534").ID, " ").RequireFieldErrors(), "reason")
}

func TestDecideReading_AuditsAndNotifiesOncePerDecision(t *testing.T) {
	f := setUp(t)
	reading := f.member.SubmitReading(f.meterID, "1534")

	notifications := f.server.RecordNotifications(func() {
		assert.Equal(t, f.board.AcceptReading(reading.ID).RequireStatus(http.StatusOK).Body, f.board.AcceptReading(reading.ID).Body)
		assert.Equal(t, f.board.RejectReading(reading.ID, "Typo").RequireStatus(http.StatusOK).Body, f.board.RejectReading(reading.ID, "Typo").Body)
	})

	require.Len(t, notifications, 2)
	assert.Equal(t, memberapi.ResourceMeters, notifications[0].Resource)
	var auditedStatuses []string
	require.NoError(t, f.server.DB.Raw("SELECT details ->> 'status' FROM audit_entries WHERE action = 'reading.decided' ORDER BY id").Scan(&auditedStatuses).Error)
	assert.Equal(t, []string{"accepted", "rejected"}, auditedStatuses)
}

func TestDecideReading_RejectingAcceptedReadingRestoresPreviousMinimum(t *testing.T) {
	f := setUp(t)
	mistake := f.member.SubmitReading(f.meterID, "15340")
	f.board.AcceptReading(mistake.ID).RequireStatus(http.StatusOK)

	f.board.RejectReading(mistake.ID, "One digit too many").RequireStatus(http.StatusOK)

	assert.Equal(t, new("14"), f.member.SubmitReading(f.meterID, "1534").Consumption)
}

func TestDecideReading_RefusesReplacedReading(t *testing.T) {
	f := setUp(t)
	seenByBoard := f.member.SubmitReading(f.meterID, "1534")
	f.member.SubmitReading(f.meterID, "1543")

	f.board.AcceptReading(seenByBoard.ID).RequireError(http.StatusConflict, "reading_replaced")
}

func TestDecideReading_KeepsRejectionFinal(t *testing.T) {
	f := setUp(t)
	reading := f.member.SubmitReading(f.meterID, "1534")
	f.board.RejectReading(reading.ID, "Typo")

	f.board.AcceptReading(reading.ID).RequireError(http.StatusConflict, "reading_already_rejected")
}

func TestDecideReading_NeverMakesSequenceDecrease(t *testing.T) {
	for expectedCode, acceptedIndex := range map[string]int{"reading_below_previous": 0, "reading_above_next": 1} {
		f := setUp(t)
		higher := f.member.SubmitReading(f.meterID, "1600")
		f.server.Clock.Advance(day)
		readings := []memberapi.Reading{higher, f.member.SubmitReading(f.meterID, "1550")}
		f.board.AcceptReading(readings[acceptedIndex].ID).RequireStatus(http.StatusOK)

		f.board.AcceptReading(readings[1-acceptedIndex].ID).RequireError(http.StatusUnprocessableEntity, expectedCode)
	}
}

func TestDecideReading_IsConfinedToAssociation(t *testing.T) {
	f := setUp(t)
	reading, otherBoard := f.member.SubmitReading(f.meterID, "1534"), f.server.CreateBoard()

	otherBoard.AcceptReading(reading.ID).RequireStatus(http.StatusNotFound)
	assert.Empty(t, apitest.Decode[recordsapi.ReadingList](otherBoard.Get("/records/readings")).Items)
}
