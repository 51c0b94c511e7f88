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
	"kalitka/server/internal/principal"
	"kalitka/server/internal/recordsapi"
	"kalitka/server/internal/votes"

	"github.com/google/uuid"
)

// vote holds its ballots by member ID.
type vote struct {
	votes.Vote
	ballots map[uuid.UUID]*votes.Ballot
}

func (a *association) addVote(record recordsapi.VoteRecord) (*vote, error) {
	var violations apperror.Violations
	change := votes.Change{Item: record, Record: batch.Record{ID: database.NewID(), ExternalID: record.ExternalID}}
	added := &vote{Vote: votes.ReviseVote(votes.Vote{}, change, time.Now(), &violations), ballots: map[uuid.UUID]*votes.Ballot{}}
	a.votes = append(a.votes, added)
	return added, violations.Err()
}

func (a *association) findVote(id uuid.UUID) (*vote, error) {
	return findItem(a.votes, func(candidate *vote) bool { return candidate.ID == id })
}

// buildView closes and counts the vote if it has ended. A zero viewer gets the view that has no ballot.
func (v *vote) buildView(viewer principal.User) memberapi.Vote {
	if v.HasEnded(time.Now()) {
		ballots := convert.MapSlice(slices.Collect(maps.Values(v.ballots)), func(ballot *votes.Ballot) votes.Ballot { return *ballot })
		v.Status, v.Tally = recordsapi.VoteStatusClosed, new(votes.CountBallots(ballots))
	}
	if votes.CanReadOwnBallots(viewer) {
		return votes.ToAPIVote(v.Vote, v.ballots[viewer.MemberID])
	}
	return votes.ToAPIVote(v.Vote, nil)
}

func (s *store) ListVotes(ctx context.Context, request memberapi.ListVotesRequestObject) (memberapi.ListVotesResponseObject, error) {
	user, status := s.getUser(ctx), request.Params.Status
	var views []memberapi.Vote
	for _, vote := range user.member.association.votes {
		if view := vote.buildView(principal.GetUser(ctx)); status == nil || view.Status == *status {
			views = append(views, view)
		}
	}
	views = sortNewestFirst(views, func(view memberapi.Vote) time.Time { return view.ClosesAt })
	items, nextCursor, err := selectPage(views, request.Params.Cursor, request.Params.Limit)
	return memberapi.ListVotes200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (s *store) GetVote(ctx context.Context, request memberapi.GetVoteRequestObject) (memberapi.GetVoteResponseObject, error) {
	vote, err := s.getUser(ctx).member.association.findVote(request.ID)
	if err != nil {
		return nil, err
	}
	return memberapi.GetVote200JSONResponse(vote.buildView(principal.GetUser(ctx))), nil
}

func (s *store) CastBallot(ctx context.Context, request memberapi.CastBallotRequestObject) (memberapi.CastBallotResponseObject, error) {
	user := s.getUser(ctx)
	vote, err := user.member.association.findVote(request.Body.VoteID)
	if err != nil {
		return nil, err
	}
	voter := votes.Voter{Member: user.member.Member, EmailConfirmed: user.EmailConfirmed, FirstBallot: vote.ballots[user.member.ID]}
	ballot, err := votes.DecideBallot(vote.Vote, voter, *request.Body, time.Now())
	if err != nil {
		return nil, err
	}
	vote.ballots[user.member.ID] = &ballot
	s.publishChange(user, memberapi.ResourceVotes)
	return memberapi.CastBallot201JSONResponse(votes.ToAPIBallot(ballot)), nil
}
