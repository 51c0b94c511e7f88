package votes

import (
	"context"
	"errors"
	"fmt"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/pagination"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/realtime"
	"kalitka/server/internal/recordsapi"
	"kalitka/server/internal/register"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// CastBallot stores the one ballot of the user's register entry, as DecideBallot allows.
func (s *Service) CastBallot(ctx context.Context, user principal.User, request memberapi.BallotRequest) (Ballot, error) {
	var ballot Ballot
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// FOR SHARE blocks the close until this ballot commits.
		vote, err := takeVote(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
			Where("id = ? AND association_id = ? AND "+publishedCondition, request.VoteID, user.AssociationID))
		if err != nil {
			return err
		}
		member, err := lockMember(tx, user.MemberID)
		if err != nil {
			return err
		}
		first, err := findBallot(tx, vote.ID, member)
		if err != nil {
			return err
		}
		ballot, err = DecideBallot(vote, Voter{Member: member, EmailConfirmed: user.EmailConfirmed, FirstBallot: first}, request, s.clock.Now())
		if err != nil || first != nil {
			return err
		}
		return insertBallot(tx, ballot, user.ID)
	})
	if err != nil {
		return Ballot{}, fmt.Errorf("cast ballot of member %s in vote %s: %w", user.MemberID, request.VoteID, err)
	}
	return ballot, nil
}

// lockMember makes one member's simultaneous ballots run in turn, so that each sees the first.
func lockMember(tx *gorm.DB, id uuid.UUID) (register.Member, error) {
	var member register.Member
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where("id = ?", id).Take(&member).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return register.Member{}, apperror.ErrMembersOnly
	}
	return member, err
}

// findBallot returns nil if the member has not voted.
func findBallot(tx *gorm.DB, voteID uuid.UUID, member register.Member) (*Ballot, error) {
	var ballot Ballot
	err := tx.Where("vote_id = ? AND member_external_id = ?", voteID, member.ExternalID).Take(&ballot).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, nil
	}
	return &ballot, err
}

func insertBallot(tx *gorm.DB, ballot Ballot, userID uuid.UUID) error {
	result := tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoNothing: true}).Create(&ballot)
	if result.Error != nil {
		return fmt.Errorf("insert ballot %s: %w", ballot.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.ErrIDReused
	}
	// Only the voter is told: an event for everyone would let members count the ballots.
	return realtime.PublishUserChange(tx, memberapi.ResourceVotes, []uuid.UUID{userID})
}

// ListBallots returns one page of a vote's ballots, newest first, without answers until the close.
func (s *Service) ListBallots(ctx context.Context, associationID uuid.UUID, voteExternalID string, request pagination.Request) (recordsapi.BallotList, error) {
	vote, err := s.loadCurrentVote(ctx, "association_id = ? AND external_id = ?", associationID, voteExternalID)
	if err != nil {
		return recordsapi.BallotList{}, err
	}
	page, err := pagination.Load(s.db.WithContext(ctx).Where("vote_id = ?", vote.ID), request, "cast_at", "id", func(ballot Ballot) pagination.Cursor {
		return pagination.Cursor{Time: ballot.CastAt, ID: ballot.ID}
	})
	if err != nil {
		return recordsapi.BallotList{}, fmt.Errorf("list ballots of vote %s: %w", vote.ID, err)
	}
	items := convert.MapSlice(page.Rows, func(ballot Ballot) recordsapi.Ballot { return toRecordsBallot(vote, ballot) })
	return recordsapi.BallotList{Items: items, NextCursor: page.NextCursor}, nil
}
