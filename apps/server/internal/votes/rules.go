package votes

import (
	"time"

	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
)

// IsQuorumMet multiplies, because integer division would round the threshold down.
func IsQuorumMet(ballotCount, eligibleCount, quorumPct int) bool {
	return ballotCount*100 >= eligibleCount*quorumPct
}

// HasEnded reports whether the vote is closed, or is open past its closing time.
func (v Vote) HasEnded(now time.Time) bool {
	return v.Status == recordsapi.VoteStatusClosed || (v.Status == recordsapi.VoteStatusOpen && !now.Before(v.ClosesAt))
}

// CountBallots returns the tally of one vote's ballots.
func CountBallots(ballots []Ballot) Tally {
	tally := Tally{BallotCount: len(ballots), CountsByQuestionID: map[uuid.UUID]Counts{}}
	for _, ballot := range ballots {
		for _, answer := range ballot.Answers {
			counts := tally.CountsByQuestionID[answer.QuestionID]
			switch answer.Choice {
			case memberapi.ChoiceFor:
				counts.For++
			case memberapi.ChoiceAgainst:
				counts.Against++
			case memberapi.ChoiceAbstain:
				counts.Abstain++
			}
			tally.CountsByQuestionID[answer.QuestionID] = counts
		}
	}
	return tally
}
