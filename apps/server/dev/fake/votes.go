package fake

import (
	"context"
	"maps"
	"slices"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/batch"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"
	"kalitka/server/internal/votes"

	"github.com/google/uuid"
)

type vote struct {
	votes.Vote
	ballots map[*member]votes.Ballot
}

func (a *association) addVote(record recordsapi.VoteRecord) (*vote, error) {
	var violations apperror.Violations
	change := votes.Change{Item: record, Record: batch.Record{ID: database.NewID(), ExternalID: record.ExternalID}}
	added := &vote{Vote: votes.ReviseVote(votes.Vote{}, change, time.Now(), &violations), ballots: map[*member]votes.Ballot{}}
	a.votes = append(a.votes, added)
	return added, violations.Err()
}

func (a *association) findVote(id uuid.UUID) (*vote, error) {
	return findItem(a.votes, func(candidate *vote) bool { return candidate.ID == id })
}

// buildView closes and counts the vote if it has ended. With a nil viewer, the view has no ballot.
func (v *vote) buildView(viewer *user) memberapi.Vote {
	if v.HasEnded(time.Now()) {
		v.Status, v.Tally = recordsapi.VoteStatusClosed, new(votes.CountBallots(slices.Collect(maps.Values(v.ballots))))
	}
	if viewer != nil && viewer.emailConfirmed {
		if ballot, hasVoted := v.ballots[viewer.member]; hasVoted {
			return votes.ToAPIVote(v.Vote, &ballot)
		}
	}
	return votes.ToAPIVote(v.Vote, nil)
}

func (s *store) ListVotes(ctx context.Context, request memberapi.ListVotesRequestObject) (memberapi.ListVotesResponseObject, error) {
	user, status := s.getUser(ctx), request.Params.Status
	var views []memberapi.Vote
	for _, vote := range user.member.association.votes {
		if view := vote.buildView(user); status == nil || view.Status == *status {
			views = append(views, view)
		}
	}
	views = sortNewestFirst(views, func(view memberapi.Vote) time.Time { return view.ClosesAt })
	items, nextCursor, err := selectPage(views, request.Params.Cursor, request.Params.Limit)
	return memberapi.ListVotes200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (s *store) GetVote(ctx context.Context, request memberapi.GetVoteRequestObject) (memberapi.GetVoteResponseObject, error) {
	user := s.getUser(ctx)
	vote, err := user.member.association.findVote(request.ID)
	if err != nil {
		return nil, err
	}
	return memberapi.GetVote200JSONResponse(vote.buildView(user)), nil
}

func (s *store) CastBallot(ctx context.Context, request memberapi.CastBallotRequestObject) (memberapi.CastBallotResponseObject, error) {
	user := s.getUser(ctx)
	vote, err := user.member.association.findVote(request.Body.VoteID)
	if err != nil {
		return nil, err
	}
	if !user.emailConfirmed {
		return nil, votes.ErrEmailUnconfirmed
	}
	if first, hasVoted := vote.ballots[user.member]; hasVoted {
		return memberapi.CastBallot201JSONResponse(votes.ToAPIBallot(first)), votes.CheckRepeat(vote.Vote, first, *request.Body)
	}
	if !user.member.canVote {
		return nil, votes.ErrNoVotingRight
	}
	if err := votes.CheckVotingPeriod(vote.Vote, time.Now()); err != nil {
		return nil, err
	}
	answers, err := votes.OrderAnswers(vote.Questions, request.Body.Answers)
	if err != nil {
		return nil, err
	}
	ballot := votes.Ballot{ID: convert.GetOrDefault(request.Body.ID, database.NewID()), VoteID: vote.ID, Answers: answers, CastAt: time.Now()}
	vote.ballots[user.member] = ballot
	s.publishChange(user, memberapi.ResourceVotes)
	return memberapi.CastBallot201JSONResponse(votes.ToAPIBallot(ballot)), nil
}
