package votes

import (
	"context"
	"errors"
	"fmt"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/pagination"
	"kalitka/server/internal/principal"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const publishedCondition = "status <> 'draft'"

// ListVotes returns one page of the association's votes, latest closing time first.
// A nil status selects both open and closed ones.
func (s *Service) ListVotes(ctx context.Context, user principal.User, status *memberapi.VoteStatus, request pagination.Request) (memberapi.VoteList, error) {
	if err := s.closeDueVotes(ctx, s.db.Where("association_id = ?", user.AssociationID)); err != nil {
		return memberapi.VoteList{}, err
	}
	query := s.db.WithContext(ctx).Where("association_id = ?", user.AssociationID).Where(publishedCondition)
	if status != nil {
		query = query.Where("status = ?", *status)
	}
	page, err := pagination.Load(query, request, "closes_at", "id", func(vote Vote) pagination.Cursor {
		return pagination.Cursor{Time: vote.ClosesAt, ID: vote.ID}
	})
	if err != nil {
		return memberapi.VoteList{}, fmt.Errorf("list votes of association %s: %w", user.AssociationID, err)
	}
	ownBallots, err := s.loadOwnBallots(ctx, user, convert.MapSlice(page.Rows, func(vote Vote) uuid.UUID { return vote.ID }))
	items := convert.MapSlice(page.Rows, func(vote Vote) memberapi.Vote { return ToAPIVote(vote, ownBallots[vote.ID]) })
	return memberapi.VoteList{Items: items, NextCursor: page.NextCursor}, err
}

// GetVote returns one of the association's votes.
func (s *Service) GetVote(ctx context.Context, user principal.User, id uuid.UUID) (memberapi.Vote, error) {
	vote, err := s.loadCurrentVote(ctx, "id = ? AND association_id = ? AND "+publishedCondition, id, user.AssociationID)
	if err != nil {
		return memberapi.Vote{}, err
	}
	ownBallots, err := s.loadOwnBallots(ctx, user, []uuid.UUID{id})
	return ToAPIVote(vote, ownBallots[id]), err
}

// LoadEventRecord returns the record of a vote.changed event. Every member gets the same one, so it
// has no ownBallot. A draft or a deleted vote is apperror.ErrNotFound.
func (s *Service) LoadEventRecord(ctx context.Context, id uuid.UUID) (any, error) {
	vote, err := s.loadCurrentVote(ctx, "id = ? AND "+publishedCondition, id)
	if err != nil {
		return nil, fmt.Errorf("load event record of vote %s: %w", id, err)
	}
	return ToAPIVote(vote, nil), nil
}

// loadCurrentVote returns the vote that matches condition, after closing it if it is due.
func (s *Service) loadCurrentVote(ctx context.Context, condition string, arguments ...any) (Vote, error) {
	if err := s.closeDueVotes(ctx, s.db.Where(condition, arguments...)); err != nil {
		return Vote{}, err
	}
	return takeVote(s.db.WithContext(ctx).Where(condition, arguments...))
}

func takeVote(query *gorm.DB) (Vote, error) {
	var vote Vote
	err := query.Take(&vote).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Vote{}, apperror.ErrNotFound
	}
	if err != nil {
		return Vote{}, fmt.Errorf("load vote: %w", err)
	}
	return vote, nil
}

// loadOwnBallots returns the ballots of the user's register entry, by vote ID.
func (s *Service) loadOwnBallots(ctx context.Context, user principal.User, voteIDs []uuid.UUID) (map[uuid.UUID]*Ballot, error) {
	ballotsByVoteID := map[uuid.UUID]*Ballot{}
	if !CanReadOwnBallots(user) {
		return ballotsByVoteID, nil
	}
	var ballots []*Ballot
	err := s.db.WithContext(ctx).
		Where("vote_id = ANY(?) AND member_external_id = (SELECT external_id FROM members WHERE id = ?)", database.ToArray(voteIDs), user.MemberID).
		Find(&ballots).Error
	if err != nil {
		return nil, fmt.Errorf("load ballots of member %s: %w", user.MemberID, err)
	}
	for _, ballot := range ballots {
		ballotsByVoteID[ballot.VoteID] = ballot
	}
	return ballotsByVoteID, nil
}
