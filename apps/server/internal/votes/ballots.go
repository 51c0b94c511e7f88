package votes

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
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

// CastBallot stores the one ballot of the user's register entry. An identical repeat returns the
// first ballot, after the close too, because on a weak signal the first response may be lost.
func (s *Service) CastBallot(ctx context.Context, user principal.User, request memberapi.BallotRequest) (Ballot, error) {
	var ballot Ballot
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// FOR SHARE blocks the close until this ballot commits.
		vote, err := takeVote(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
			Where("id = ? AND association_id = ? AND "+publishedCondition, request.VoteID, user.AssociationID))
		if err != nil {
			return err
		}
		if !user.EmailConfirmed {
			return ErrEmailUnconfirmed
		}
		member, err := lockMember(tx, user.MemberID)
		if err != nil {
			return err
		}
		err = tx.Where("vote_id = ? AND member_external_id = ?", vote.ID, member.ExternalID).Take(&ballot).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			if ballot, err = s.buildBallot(vote, member, request); err != nil {
				return err
			}
			return insertBallot(tx, ballot, user.ID)
		}
		if err != nil {
			return err
		}
		return CheckRepeat(vote, ballot, request)
	})
	if err != nil {
		return Ballot{}, fmt.Errorf("cast ballot of member %s in vote %s: %w", user.MemberID, request.VoteID, err)
	}
	return ballot, nil
}

// CheckRepeat returns nil if request has the answers of the member's first ballot.
func CheckRepeat(vote Vote, first Ballot, request memberapi.BallotRequest) error {
	answers, err := OrderAnswers(vote.Questions, request.Answers)
	switch {
	case err == nil && slices.Equal(answers, first.Answers):
		return nil
	case request.ID != nil && *request.ID == first.ID:
		return apperror.ErrIDReused
	default:
		return ErrAlreadyVoted
	}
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

func (s *Service) buildBallot(vote Vote, member register.Member, request memberapi.BallotRequest) (Ballot, error) {
	if !member.CanVote {
		return Ballot{}, ErrNoVotingRight
	}
	now := s.clock.Now()
	if err := CheckVotingPeriod(vote, now); err != nil {
		return Ballot{}, err
	}
	answers, err := OrderAnswers(vote.Questions, request.Answers)
	if err != nil {
		return Ballot{}, err
	}
	return Ballot{
		ID: convert.GetOrDefault(request.ID, database.NewID()), VoteID: vote.ID,
		MemberExternalID: member.ExternalID, FullName: member.FullName, Answers: answers, CastAt: now,
	}, nil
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
