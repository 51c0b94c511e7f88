package votes_test

import (
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"
	"kalitka/server/internal/votes"

	"github.com/stretchr/testify/require"
)

type object = apitest.Object

var closesAt = apitest.StartTime.Add(24 * time.Hour)

type fixture struct {
	t       *testing.T
	server  *apitest.Server
	board   *apitest.Board
	member  *apitest.Client
	service *votes.Service
}

func setUp(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := apitest.StartServer(t)
	board := server.CreateBoard()
	return fixture{t: t, server: server, board: board, member: board.AddMember("anna@example.com", "12"), service: votes.NewService(server.DB, server.Clock)}
}

// buildVote returns an open vote with two questions.
func buildVote(overrides ...object) object {
	return apitest.Merge(object{
		"externalId": "budget", "title": "Budget", "status": "open", "quorumPct": 50, "eligibleCount": 100,
		"opensAt": apitest.StartTime.Add(-time.Hour), "closesAt": closesAt,
		"questions": []object{buildQuestion("first"), buildQuestion("second")},
	}, overrides...)
}

func buildQuestion(externalID string, overrides ...object) object {
	return apitest.Merge(object{"externalId": externalID, "text": "The " + externalID + " question"}, overrides...)
}

// buildBallot answers the vote's first questions with choices.
func buildBallot(vote memberapi.Vote, choices ...string) object {
	answers := make([]object, len(choices))
	for index, choice := range choices {
		answers[index] = object{"questionId": vote.Questions[index].ID, "choice": choice}
	}
	return object{"voteId": vote.ID, "answers": answers}
}

// putVote stores the association's only vote, and returns the member's view of it.
func (f fixture) putVote(overrides ...object) memberapi.Vote {
	f.t.Helper()
	f.board.Put("votes", buildVote(overrides...))
	listed := listVotes(f.member, "")
	require.Len(f.t, listed, 1)
	return listed[0]
}

func (f fixture) castBallot(vote memberapi.Vote, choices ...string) memberapi.Ballot {
	f.t.Helper()
	return apitest.Decode[memberapi.Ballot](f.member.Post("/ballots", buildBallot(vote, choices...)))
}

func (f fixture) listBallots() []recordsapi.Ballot {
	return apitest.Decode[recordsapi.BallotList](f.board.Get("/records/votes/budget/ballots")).Items
}

func listVotes(member *apitest.Client, query string) []memberapi.Vote {
	return apitest.Decode[memberapi.VoteList](member.Get("/votes" + query)).Items
}

func getVote(member *apitest.Client, vote memberapi.Vote) memberapi.Vote {
	return apitest.Decode[memberapi.Vote](member.Get("/votes/" + vote.ID.String()))
}

// getCounts returns the counts for, against and abstaining.
func getCounts(question memberapi.VoteQuestion) []int {
	return []int{*question.ForCount, *question.AgainstCount, *question.AbstainCount}
}
