package votes_test

import (
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const voterCount = 20

func TestCastBallot_KeepsOneOfSimultaneousBallots(t *testing.T) {
	f := setUp(t)
	vote := f.putVote()
	choices := []string{"for", "against"}
	responses := make([]apitest.Response, voterCount)

	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = f.member.Post("/ballots", buildBallot(vote, choices[index%2], "for")) })
	}
	group.Wait()

	require.Len(t, f.listBallots(), 1)
	stored := getVote(f.member, vote).OwnBallot
	for index, response := range responses {
		if choices[index%2] == string(stored.Answers[0].Choice) {
			assert.Equal(t, stored.ID, apitest.Decode[memberapi.Ballot](response).ID)
		} else {
			response.RequireError(http.StatusUnprocessableEntity, "already_voted")
		}
	}
}

func TestClose_CountsExactlyTheAcceptedBallots(t *testing.T) {
	for name, closeVote := range map[string]func(fixture){
		"by the board": func(f fixture) { f.board.Put("votes", buildVote(object{"status": "closed"})) },
		"by the job": func(f fixture) {
			f.server.Clock.Set(closesAt)
			require.NoError(f.t, f.service.CloseDueVotes(f.t.Context()))
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := setUp(t)
			vote := f.putVote()
			voters := make([]*apitest.Client, voterCount)
			for index := range voters {
				voters[index] = f.board.AddMember(fmt.Sprintf("voter%d@example.com", index))
			}
			var acceptedCount atomic.Int64
			answered := make(chan struct{}, voterCount)

			var group sync.WaitGroup
			for _, voter := range voters {
				group.Go(func() {
					defer func() { answered <- struct{}{} }()
					if response := voter.Post("/ballots", buildBallot(vote, "for", "against")); response.Status == http.StatusCreated {
						acceptedCount.Add(1)
					} else {
						response.RequireError(http.StatusUnprocessableEntity, "vote_closed")
					}
				})
			}
			<-answered
			closeVote(f)
			result := getVote(f.member, vote)
			group.Wait()

			expectedCount := int(acceptedCount.Load())
			assert.Equal(t, expectedCount, *result.BallotCount)
			assert.Equal(t, []int{expectedCount, 0, 0}, getCounts(result.Questions[0]))
			assert.Len(t, f.listBallots(), expectedCount)
		})
	}
}

func TestGetVote_WaitsForBallotThatPassedTheClockCheck(t *testing.T) {
	f := setUp(t)
	vote := f.putVote()
	waitUntilBlocked := func(expectedCount int) {
		require.Eventually(t, func() bool {
			var blockedCount int
			err := f.server.DB.Raw("SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").Scan(&blockedCount).Error
			return err == nil && blockedCount >= expectedCount
		}, time.Minute, 5*time.Millisecond)
	}
	// This lock lets the ballot through every check and stops it at its INSERT.
	blocker := f.server.DB.WithContext(t.Context()).Begin()
	require.NoError(t, blocker.Exec("LOCK TABLE ballots IN SHARE MODE").Error)
	var group sync.WaitGroup
	group.Go(func() { f.castBallot(vote, "for", "for") })
	waitUntilBlocked(1)
	f.server.Clock.Set(closesAt)

	var result memberapi.Vote
	group.Go(func() { result = getVote(f.member, vote) })
	waitUntilBlocked(2)
	require.NoError(t, blocker.Rollback().Error)
	group.Wait()

	assert.Equal(t, new(1), result.BallotCount)
}
