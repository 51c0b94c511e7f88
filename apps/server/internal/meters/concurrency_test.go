package meters_test

import (
	"net/http"
	"sync"
	"testing"

	"kalitka/server/internal/apitest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// runOverlapping holds the meter's lock until every request waits for it, so that all of them are in
// flight at once. They get the lock in the order given.
func (f fixture) runOverlapping(t *testing.T, requests ...func() apitest.Response) []apitest.Response {
	t.Helper()
	blocker := f.server.DB.Begin()
	defer blocker.Rollback()
	require.NoError(t, blocker.Exec("SELECT FROM meters WHERE id = ? FOR UPDATE", f.meterID).Error)
	responses := make([]apitest.Response, len(requests))
	var group sync.WaitGroup
	for index, send := range requests {
		group.Go(func() { responses[index] = send() })
		f.server.WaitForBlockedStatements(index + 1)
	}
	require.NoError(t, blocker.Commit().Error)
	group.Wait()
	return responses
}

func TestSubmitReading_KeepsOneReadingWhenCoOwnersSubmitAtOnce(t *testing.T) {
	f := setUp(t)
	coOwner := f.board.AddMember("boris@example.com", "12")

	responses := f.runOverlapping(t,
		func() apitest.Response { return f.member.SendReading(f.meterID, "1534") },
		func() apitest.Response { return coOwner.SendReading(f.meterID, "1535") })

	responses[0].RequireStatus(http.StatusCreated)
	responses[1].RequireStatus(http.StatusCreated)
	assert.Equal(t, []string{"1535 sent", "1520 accepted"}, f.getHistory())
}

func TestSubmitReading_RetryDuringFirstAttemptReturnsSameReading(t *testing.T) {
	f := setUp(t)
	sameID := object{"id": uuid.New()}
	send := func() apitest.Response { return f.member.SendReading(f.meterID, "1534", sameID) }

	responses := f.runOverlapping(t, send, send)

	assert.Equal(t, responses[0].RequireStatus(http.StatusCreated).Body, responses[1].Body)
}

func TestDecideReading_ConflictsWithReplacementInFlight(t *testing.T) {
	f := setUp(t)
	reading := f.member.SubmitReading(f.meterID, "1534")

	responses := f.runOverlapping(t,
		func() apitest.Response { return f.member.SendReading(f.meterID, "1543") },
		func() apitest.Response { return f.board.AcceptReading(reading.ID) })

	responses[1].RequireError(http.StatusConflict, "reading_replaced")
	assert.Equal(t, []string{"1543 sent", "1520 accepted"}, f.getHistory())
}

func TestSubmitReading_DoesNotReplaceReadingBeingAccepted(t *testing.T) {
	f := setUp(t)
	reading := f.member.SubmitReading(f.meterID, "1534")

	responses := f.runOverlapping(t,
		func() apitest.Response { return f.board.AcceptReading(reading.ID) },
		func() apitest.Response { return f.member.SendReading(f.meterID, "1543") })

	responses[1].RequireError(http.StatusUnprocessableEntity, "reading_day_closed")
	assert.Equal(t, []string{"1534 accepted", "1520 accepted"}, f.getHistory())
}

func TestSubmitReading_SeesBoardReadingInFlight(t *testing.T) {
	f := setUp(t)

	responses := f.runOverlapping(t,
		func() apitest.Response {
			return f.board.SendBatch("readings", apitest.BuildReading("check", "main", "1600", "2027-01-10"))
		},
		func() apitest.Response { return f.member.SendReading(f.meterID, "1534") })

	responses[1].RequireError(http.StatusUnprocessableEntity, "reading_too_low")
}
