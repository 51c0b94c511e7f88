package votes_test

import (
	"net/http"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestPutVotes_InvalidItemStoresNothingAndIsNamed(t *testing.T) {
	f := setUp(t)
	for expectedField, override := range map[string]object{
		"items/1/closesAt":               {"opensAt": closesAt},
		"items/1/paperBallotCount":       {"paperBallotCount": 101},
		"items/1/questions/1/externalId": {"questions": []object{buildQuestion("first"), buildQuestion("first")}},
		"items/1/questions/0":            {"paperBallotCount": 5, "questions": []object{buildQuestion("first", object{"paperForCount": 3, "paperAbstainCount": 3})}},
	} {
		fields := f.board.SendBatch("votes", buildVote(), buildVote(object{"externalId": "other"}, override)).RequireFieldErrors()

		assert.Contains(t, fields, expectedField)
		assert.Empty(t, listVotes(f.member, ""))
	}
}

func TestPutVotes_LetsDraftQuestionsChangeUntilOpening(t *testing.T) {
	f := setUp(t)
	f.board.Put("votes", buildVote(object{"status": "draft"}))

	vote := f.putVote(object{"questions": []object{buildQuestion("third")}})

	require.Len(t, vote.Questions, 1)
	assert.Equal(t, "The third question", vote.Questions[0].Text)
}

func TestPutVotes_FreezesQuestionsOnOpening(t *testing.T) {
	f := setUp(t)
	f.putVote()
	first, second, third := buildQuestion("first"), buildQuestion("second"), buildQuestion("third")
	for name, scenario := range map[string]struct {
		questions     []object
		expectedField string
	}{
		"reworded": {[]object{first, buildQuestion("second", object{"text": "Other"})}, "items/0/questions/1/text"},
		"added":    {[]object{first, second, third}, "items/0/questions"},
		"removed":  {[]object{first}, "items/0/questions"},
		"replaced": {[]object{first, third}, "items/0/questions"},
	} {
		fields := f.board.SendBatch("votes", buildVote(object{"questions": scenario.questions})).RequireFieldErrors()

		assert.Contains(t, fields, scenario.expectedField, name)
	}
}

func TestPutVotes_MatchesQuestionsByExternalID(t *testing.T) {
	f := setUp(t)
	opened := f.putVote()

	closed := f.putVote(object{"status": "closed", "paperBallotCount": 7, "questions": []object{buildQuestion("second", object{"paperForCount": 7}), buildQuestion("first")}})

	assert.Equal(t, opened.Questions[1].ID, closed.Questions[1].ID)
	assert.Equal(t, []int{7, 0, 0}, getCounts(closed.Questions[1]))
}

func TestPutVotes_RefusesReturnToDraft(t *testing.T) {
	f := setUp(t)
	f.putVote()

	assert.Contains(t, f.board.SendBatch("votes", buildVote(object{"status": "draft"})).RequireFieldErrors(), "items/0/status")
}

func TestPutVotes_ReplayDoesNotReopenVoteThatBoardClosed(t *testing.T) {
	f := setUp(t)
	f.castBallot(f.putVote(), "for", "for")
	closed := f.putVote(object{"status": "closed"})
	f.server.Clock.Advance(time.Hour)

	assert.Equal(t, closed, f.putVote())
}

func TestPutVotes_ExtensionDoesNotReopenDueVote(t *testing.T) {
	f := setUp(t)
	f.putVote()
	f.server.Clock.Set(closesAt.Add(time.Minute))

	vote := f.putVote(object{"closesAt": closesAt.Add(time.Hour)})

	assert.Equal(t, memberapi.VoteStatusClosed, vote.Status)
	assert.WithinDuration(t, closesAt, vote.ClosesAt, 0)
}

func TestPutVotes_ExtendsOpenVote(t *testing.T) {
	f := setUp(t)
	f.putVote()
	vote := f.putVote(object{"closesAt": closesAt.Add(time.Hour)})
	f.server.Clock.Set(closesAt)

	assert.Equal(t, memberapi.VoteStatusOpen, getVote(f.member, vote).Status)
}

func TestPutVotes_EarlyCloseSetsClosingTime(t *testing.T) {
	f := setUp(t)
	f.putVote()

	assert.WithinDuration(t, apitest.StartTime, f.putVote(object{"status": "closed"}).ClosesAt, 0)
}

func TestPutVotes_ReplayEmitsNothing(t *testing.T) {
	f := setUp(t)

	notifications := f.server.RecordNotifications(func() {
		f.putVote()
		f.putVote()
	})

	require.Len(t, notifications, 1)
	assert.Equal(t, memberapi.ServerEventTypeVoteChanged, notifications[0].Type)
}

func TestPutVotes_LargeBatchEmitsOneEvent(t *testing.T) {
	f := setUp(t)

	notifications := f.server.RecordNotifications(func() { putManyVotes(f, 30) })

	require.Len(t, notifications, 1)
	assert.Equal(t, memberapi.ResourceVotes, notifications[0].Resource)
}

func TestPutVotes_RecordsOnlyTheRealOpening(t *testing.T) {
	f := setUp(t)
	f.board.Put("votes", buildVote(object{"status": "draft"}))
	f.putVote()
	f.putVote(object{"title": "Renamed"})
	f.board.Put("votes", buildVote(object{"externalId": "history", "closesAt": apitest.StartTime}))

	var externalIDs []string
	require.NoError(t, f.server.DB.Raw("SELECT details->>'externalId' FROM audit_entries WHERE action = 'vote.opened'").Scan(&externalIDs).Error)
	assert.Equal(t, []string{"budget"}, externalIDs)
}

func TestDeleteVote_RemovesVoteWithoutBallots(t *testing.T) {
	f := setUp(t)
	f.putVote()

	f.board.Send(http.MethodDelete, "/records/votes/budget", nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listVotes(f.member, ""))
}

func TestDeleteVote_RefusesVoteWithBallots(t *testing.T) {
	f := setUp(t)
	f.castBallot(f.putVote(), "for", "for")

	failure := f.board.Send(http.MethodDelete, "/records/votes/budget", nil).RequireError(http.StatusConflict, "record_in_use")

	assert.Contains(t, failure.Message, "ballots")
}
