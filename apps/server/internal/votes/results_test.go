package votes_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/apperror"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/realtime"
	"kalitka/server/internal/votes"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// paperResults are the counts of 49 paper ballots, one of which leaves the second question blank.
var paperResults = object{"paperBallotCount": 49, "questions": []object{
	buildQuestion("first", object{"paperForCount": 40, "paperAgainstCount": 6, "paperAbstainCount": 3}),
	buildQuestion("second", object{"paperForCount": 48}),
}}

func TestIsQuorumMet(t *testing.T) {
	for _, scenario := range []struct {
		ballotCount, eligibleCount, quorumPct int
		expected                              bool
	}{
		{49, 100, 50, false},
		{50, 100, 50, true},
		{50, 101, 50, false},
		{51, 101, 50, true},
		{2, 3, 66, true},
		{2, 3, 67, false},
		{0, 10, 0, true},
		{9, 10, 100, false},
		{10, 10, 100, true},
	} {
		assert.Equal(t, scenario.expected, votes.IsQuorumMet(scenario.ballotCount, scenario.eligibleCount, scenario.quorumPct), "%+v", scenario)
	}
}

func TestGetVote_AddsPaperCountsToBallots(t *testing.T) {
	f := setUp(t)
	f.castBallot(f.putVote(), "against", "abstain")
	f.putVote(object{"status": "closed"})

	vote := f.putVote(object{"status": "closed"}, paperResults)

	assert.Equal(t, []int{40, 7, 3}, getCounts(vote.Questions[0]))
	assert.Equal(t, []int{48, 0, 1}, getCounts(vote.Questions[1]))
	assert.Equal(t, new(50), vote.BallotCount)
}

func TestGetVote_CountsBothKindsOfBallotTowardsQuorum(t *testing.T) {
	f := setUp(t)
	f.castBallot(f.putVote(), "for", "for")

	assert.True(t, *f.putVote(paperResults, object{"status": "closed", "eligibleCount": 100}).QuorumMet)
	assert.False(t, *f.putVote(paperResults, object{"status": "closed", "eligibleCount": 101}).QuorumMet)
}

func TestOpenVote_DisclosesNoCount(t *testing.T) {
	f := setUp(t)
	vote := f.putVote(paperResults)
	f.castBallot(vote, "for", "for")
	record, err := f.service.LoadEventRecord(t.Context(), vote.ID)
	require.NoError(t, err)
	event, err := json.Marshal(record)
	require.NoError(t, err)

	for _, body := range [][]byte{f.member.Get("/votes").Body, f.member.Get("/votes/" + vote.ID.String()).Body, event} {
		assert.Contains(t, string(body), "Budget")
		assert.NotRegexp(t, `(?i)(for|against|abstain|ballot)Count|quorumMet`, string(body))
	}
}

func TestLoadEventRecord_HasResultsButNoOwnBallot(t *testing.T) {
	f := setUp(t)
	vote := f.putVote()
	f.castBallot(vote, "for", "for")
	f.server.Clock.Set(closesAt)

	record, err := f.service.LoadEventRecord(t.Context(), vote.ID)

	require.NoError(t, err)
	assert.Equal(t, new(1), record.(memberapi.Vote).BallotCount)
	assert.Nil(t, record.(memberapi.Vote).OwnBallot)
}

func TestDraft_IsHiddenEverywhere(t *testing.T) {
	f := setUp(t)
	notifications := f.server.RecordNotifications(func() { f.board.Put("votes", buildVote(object{"status": "draft"})) })
	var draft votes.Vote
	require.NoError(t, f.server.DB.Take(&draft).Error)

	assert.Empty(t, notifications)
	assert.Empty(t, listVotes(f.member, ""))
	f.member.Get("/votes/" + draft.ID.String()).RequireStatus(http.StatusNotFound)
	f.member.Post("/ballots", buildBallot(votes.ToAPIVote(draft, nil), "for", "for")).RequireStatus(http.StatusNotFound)
	_, err := f.service.LoadEventRecord(t.Context(), draft.ID)
	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestGetVote_HidesVoteOfAnotherAssociation(t *testing.T) {
	f := setUp(t)
	vote := f.putVote()
	outsider := f.server.CreateBoard().AddMember("boris@example.com", "12")

	outsider.Get("/votes/" + vote.ID.String()).RequireStatus(http.StatusNotFound)
	assert.Empty(t, listVotes(outsider, ""))
}

func TestListVotes_ShowsDueVoteAsClosedWithoutTheJob(t *testing.T) {
	f := setUp(t)
	f.putVote()
	f.server.Clock.Set(closesAt)

	assert.Empty(t, listVotes(f.member, "?status=open"))
	assert.Len(t, listVotes(f.member, "?status=closed"), 1)
}

func TestCloseDueVotes_ClosesOnlyDueVotesAndOnlyOnce(t *testing.T) {
	f := setUp(t)
	due := f.putVote()
	f.board.Put("votes", buildVote(object{"externalId": "later", "closesAt": closesAt.Add(time.Second)}), buildVote(object{"externalId": "draft", "status": "draft"}))

	notifications := f.server.RecordNotifications(func() {
		f.server.Clock.Set(closesAt)
		require.NoError(t, f.service.CloseDueVotes(t.Context()))
		require.NoError(t, f.service.CloseDueVotes(t.Context()))
	})

	expected := realtime.Notification{Type: memberapi.ServerEventTypeVoteChanged, RecordID: due.ID, Audience: realtime.Audience{AssociationID: f.board.AssociationID}}
	assert.Equal(t, []realtime.Notification{expected}, notifications)
}

func putManyVotes(f fixture, voteCount int) {
	items := make([]object, voteCount)
	for index := range items {
		items[index] = buildVote(object{"externalId": fmt.Sprint(index), "title": fmt.Sprint(index), "closesAt": closesAt.AddDate(0, 0, index)})
	}
	f.board.Put("votes", items...)
}

func TestListVotes_PagesByLatestClosingTime(t *testing.T) {
	f := setUp(t)
	putManyVotes(f, 3)

	first := apitest.Decode[memberapi.VoteList](f.member.Get("/votes?limit=2"))
	second := listVotes(f.member, "?cursor="+*first.NextCursor)

	assert.Equal(t, []string{"2", "1", "0"}, []string{first.Items[0].Title, first.Items[1].Title, second[0].Title})
}

func TestListVotes_StatementCountDoesNotGrowWithRows(t *testing.T) {
	f := setUp(t)
	putManyVotes(f, 1)
	expectedCount := f.server.CountStatements(func() { listVotes(f.member, "") })
	putManyVotes(f, 30)

	assert.Equal(t, expectedCount, f.server.CountStatements(func() { listVotes(f.member, "") }))
}
