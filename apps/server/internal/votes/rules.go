package votes

import (
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
)

// The causes for which a ballot is refused.
var (
	ErrEmailUnconfirmed = apperror.New(apperror.Invalid, "email_unconfirmed")
	ErrNoVotingRight    = apperror.New(apperror.Invalid, "no_voting_right")
	ErrAlreadyVoted     = apperror.New(apperror.Invalid, "already_voted")
	ErrNotBegun         = apperror.New(apperror.Invalid, "vote_not_begun")
	ErrClosed           = apperror.New(apperror.Invalid, "vote_closed")
	ErrIncomplete       = apperror.NewFieldError("answers", "ballot_incomplete")
	ErrMismatch         = apperror.NewFieldError("answers", "ballot_mismatch")
)

// IsQuorumMet multiplies, because integer division would round the threshold down.
func IsQuorumMet(ballotCount, eligibleCount, quorumPct int) bool {
	return ballotCount*100 >= eligibleCount*quorumPct
}

// HasEnded reports whether the vote is closed, or is open past its closing time.
func (v Vote) HasEnded(now time.Time) bool {
	return v.Status == recordsapi.VoteStatusClosed || (v.Status == recordsapi.VoteStatusOpen && !now.Before(v.ClosesAt))
}

// CheckVotingPeriod returns the cause for which a vote that members can see takes no ballot at now.
func CheckVotingPeriod(vote Vote, now time.Time) error {
	switch {
	case vote.HasEnded(now):
		return ErrClosed
	case now.Before(vote.OpensAt):
		return ErrNotBegun
	default:
		return nil
	}
}

// OrderAnswers checks that answers hold one choice for each question, and returns them in the
// questions' order, so that equal ballots compare equal.
func OrderAnswers(questions []Question, answers []memberapi.BallotAnswer) ([]memberapi.BallotAnswer, error) {
	choices := make(map[uuid.UUID]memberapi.Choice, len(answers))
	for _, answer := range answers {
		choices[answer.QuestionID] = answer.Choice
	}
	var ordered []memberapi.BallotAnswer
	for _, question := range questions {
		if choice, isAnswered := choices[question.ID]; isAnswered {
			ordered = append(ordered, memberapi.BallotAnswer{QuestionID: question.ID, Choice: choice})
		}
	}
	switch {
	// An answer was left out because its question is repeated or unknown.
	case len(ordered) < len(answers):
		return nil, ErrMismatch
	case len(ordered) < len(questions):
		return nil, ErrIncomplete
	default:
		return ordered, nil
	}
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
