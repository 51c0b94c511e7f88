package votes

import (
	"context"
	"fmt"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/audit"
	"kalitka/server/internal/batch"
	"kalitka/server/internal/database"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/realtime"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// maxRecordEvents is the largest number of votes in a batch that each get an event of their own.
const maxRecordEvents = 10

// PutVotes upserts a batch of votes. A vote moves only forward: draft, open, closed.
func (s *Service) PutVotes(ctx context.Context, associationID uuid.UUID, items []recordsapi.VoteRecord) (recordsapi.BatchResult, error) {
	request := batch.Request[recordsapi.VoteRecord]{
		AssociationID: associationID, Table: "votes", Items: items,
		GetExternalID: func(item recordsapi.VoteRecord) string { return item.ExternalID },
	}
	return batch.Apply(ctx, s.db, request, func(tx *gorm.DB, changes []Change) error {
		storedByID, err := lockVotes(tx, batch.GetUpdatedIDs(changes))
		if err != nil {
			return err
		}
		now := s.clock.Now()
		var violations apperror.Violations
		votes := make([]Vote, len(changes))
		for index, change := range changes {
			votes[index] = ReviseVote(storedByID[change.Record.ID], change, now, &violations)
		}
		if err := violations.Err(); err != nil {
			return err
		}
		if err := storeVotes(tx, votes); err != nil {
			return err
		}
		for _, vote := range votes {
			if vote.Status == recordsapi.VoteStatusOpen && !storedByID[vote.ID].isPublished() {
				if err := s.recordOpening(tx, vote); err != nil {
					return err
				}
			}
		}
		return nil
	})
}

// recordOpening runs once for each vote, in the transaction that opens it. A vote that arrives
// already ended never opens. vote.OpensAt may still be in the future.
func (s *Service) recordOpening(tx *gorm.DB, vote Vote) error {
	return audit.Write(tx, vote.AssociationID, "vote.opened", map[string]string{"externalId": vote.ExternalID})
}

// DeleteVote removes a vote that has no ballots.
func (s *Service) DeleteVote(ctx context.Context, associationID uuid.UUID, externalID string) error {
	return batch.RunLocked(ctx, s.db, associationID, func(tx *gorm.DB) error {
		vote, err := batch.Delete[Vote](tx, associationID, externalID)
		if err != nil || !vote.isPublished() {
			return err
		}
		return realtime.PublishAssociationChange(tx, memberapi.ResourceVotes, associationID)
	})
}

// lockVotes waits for the ballots in flight, and holds off later ones until tx ends.
func lockVotes(tx *gorm.DB, ids []uuid.UUID) (map[uuid.UUID]Vote, error) {
	var votes []Vote
	if err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Where("id = ANY(?)", database.ToArray(ids)).Find(&votes).Error; err != nil {
		return nil, fmt.Errorf("lock votes: %w", err)
	}
	votesByID := make(map[uuid.UUID]Vote, len(votes))
	for _, vote := range votes {
		votesByID[vote.ID] = vote
	}
	return votesByID, nil
}

// storeVotes writes new or locked votes of one association, counts those that have just closed, and
// tells the members.
func storeVotes(tx *gorm.DB, votes []Vote) error {
	if err := addTallies(tx, votes); err != nil {
		return err
	}
	if err := batch.Upsert(tx, votes); err != nil {
		return fmt.Errorf("upsert votes: %w", err)
	}
	return publishVotes(tx, votes)
}

// addTallies must be a later statement than the lock: only a new snapshot holds the ballots that
// committed while the lock was awaited.
func addTallies(tx *gorm.DB, votes []Vote) error {
	for index, vote := range votes {
		if vote.Status != recordsapi.VoteStatusClosed || vote.Tally != nil {
			continue
		}
		var ballots []Ballot
		if err := tx.Select("answers").Where("vote_id = ?", vote.ID).Find(&ballots).Error; err != nil {
			return fmt.Errorf("load ballots of vote %s: %w", vote.ID, err)
		}
		votes[index].Tally = new(CountBallots(ballots))
	}
	return nil
}

func publishVotes(tx *gorm.DB, votes []Vote) error {
	associationID := votes[0].AssociationID
	var publishedIDs []uuid.UUID
	for _, vote := range votes {
		if vote.isPublished() {
			publishedIDs = append(publishedIDs, vote.ID)
		}
	}
	if len(publishedIDs) > maxRecordEvents {
		return realtime.PublishAssociationChange(tx, memberapi.ResourceVotes, associationID)
	}
	for _, id := range publishedIDs {
		if err := realtime.PublishRecord(tx, memberapi.ServerEventTypeVoteChanged, id, realtime.Audience{AssociationID: associationID}); err != nil {
			return err
		}
	}
	return nil
}
