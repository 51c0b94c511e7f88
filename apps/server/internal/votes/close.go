package votes

import (
	"context"
	"errors"
	"fmt"

	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// CloseDueVotes closes and counts every open vote whose closing time has come. It is idempotent and
// safe on several instances at once. When nothing is due, it costs one indexed query.
func (s *Service) CloseDueVotes(ctx context.Context) error {
	return s.closeDueVotes(ctx, s.db)
}

// closeDueVotes closes the due votes among those that filter selects. Every read calls it first,
// so that a late job never shows an ended vote as open.
func (s *Service) closeDueVotes(ctx context.Context, filter *gorm.DB) error {
	var dueIDs []uuid.UUID
	// The literal status lets a prepared statement use the partial index.
	err := filter.WithContext(ctx).Model(&Vote{}).Where("status = 'open' AND closes_at <= ?", s.clock.Now()).Pluck("id", &dueIDs).Error
	if err != nil {
		return fmt.Errorf("list due votes: %w", err)
	}
	var failures []error
	for _, id := range dueIDs {
		if err := s.closeIfDue(ctx, id); err != nil {
			failures = append(failures, fmt.Errorf("close vote %s: %w", id, err))
		}
	}
	return errors.Join(failures...)
}

// closeIfDue locks a single vote, so it cannot deadlock with a batch.
func (s *Service) closeIfDue(ctx context.Context, id uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		votesByID, err := lockVotes(tx, []uuid.UUID{id})
		if err != nil {
			return err
		}
		// The vote may have been closed, extended or deleted since it was listed.
		vote := votesByID[id]
		if vote.Status != recordsapi.VoteStatusOpen || !vote.HasEnded(s.clock.Now()) {
			return nil
		}
		vote.Status = recordsapi.VoteStatusClosed
		return storeVotes(tx, []Vote{vote})
	})
}
