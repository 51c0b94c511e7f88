package votes

import (
	"slices"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/register"

	"github.com/google/uuid"
)

// The causes for which a ballot is refused.
var (
	errEmailUnconfirmed = apperror.New(apperror.Invalid, "email_unconfirmed")
	errNoVotingRight    = apperror.New(apperror.Invalid, "no_voting_right")
	errAlreadyVoted     = apperror.New(apperror.Invalid, "already_voted")
	errNotBegun         = apperror.New(apperror.Invalid, "vote_not_begun")
	errClosed           = apperror.New(apperror.Invalid, "vote_closed")
	errIncomplete       = apperror.NewFieldError("answers", "ballot_incomplete")
	errMismatch         = apperror.NewFieldError("answers", "ballot_mismatch")
)

// Voter is a register entry with its login's state. FirstBallot is nil until it has voted.
type Voter struct {
	register.Member
	EmailConfirmed bool
	FirstBallot    *Ballot
}

// CanReadOwnBallots is false for an unconfirmed account, because anyone can sign up with a member's address.
func CanReadOwnBallots(user principal.User) bool {
	return user.EmailConfirmed
}

// DecideBallot returns the voter's one ballot, or the cause for which request is refused. An identical
// repeat returns the first ballot, after the close too, because on a weak signal the first response may be lost.
func DecideBallot(vote Vote, voter Voter, request memberapi.BallotRequest, now time.Time) (Ballot, error) {
	switch {
	case !voter.EmailConfirmed:
		return Ballot{}, errEmailUnconfirmed
	case voter.FirstBallot != nil:
		return *voter.FirstBallot, checkRepeat(vote, *voter.FirstBallot, request)
	case !voter.CanVote:
		return Ballot{}, errNoVotingRight
	}
	if err := checkVotingPeriod(vote, now); err != nil {
		return Ballot{}, err
	}
	answers, err := orderAnswers(vote.Questions, request.Answers)
	if err != nil {
		return Ballot{}, err
	}
	return Ballot{
		ID: convert.GetOrDefault(request.ID, database.NewID()), VoteID: vote.ID,
		MemberExternalID: voter.ExternalID, FullName: voter.FullName, Answers: answers, CastAt: now,
	}, nil
}

// checkRepeat returns nil if request has the answers of the member's first ballot.
func checkRepeat(vote Vote, first Ballot, request memberapi.BallotRequest) error {
	answers, err := orderAnswers(vote.Questions, request.Answers)
	switch {
	case err == nil && slices.Equal(answers, first.Answers):
		return nil
	case request.ID != nil && *request.ID == first.ID:
		return apperror.ErrIDReused
	default:
		return errAlreadyVoted
	}
}

// checkVotingPeriod returns the cause for which a vote that members can see takes no ballot at now.
func checkVotingPeriod(vote Vote, now time.Time) error {
	switch {
	case vote.HasEnded(now):
		return errClosed
	case now.Before(vote.OpensAt):
		return errNotBegun
	default:
		return nil
	}
}

// orderAnswers checks that answers hold one choice for each question, and returns them in the
// questions' order, so that equal ballots compare equal.
func orderAnswers(questions []Question, answers []memberapi.BallotAnswer) ([]memberapi.BallotAnswer, error) {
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
		return nil, errMismatch
	case len(ordered) < len(questions):
		return nil, errIncomplete
	default:
		return ordered, nil
	}
}
