package files

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// UnattachedLifetime is how long an upload waits to be attached.
const UnattachedLifetime = 24 * time.Hour

const noReadersCondition = "plot_id IS NULL AND thread_user_id IS NULL"

// DeleteUnattachedUploads deletes the uploads left unattached for a day, and the files of deleted
// accounts' threads. It is safe to run on several instances at once, and again after a failure.
func (s *Service) DeleteUnattachedUploads(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	// This commits before any file is deleted, and a discarded upload cannot be attached. If an attach
	// holds the row lock first, PostgreSQL evaluates the conditions again and skips the row.
	err := db.Model(&Upload{}).Where(noReadersCondition).Where("state <> ?", stateDiscarded).
		Where("created_at <= ? OR state = ? OR (state = ? AND NOT is_from_board AND uploader_user_id IS NULL)",
			s.clock.Now().Add(-UnattachedLifetime), stateAttached, stateStored).
		Update("state", stateDiscarded).Error
	if err != nil {
		return fmt.Errorf("discard unattached uploads: %w", err)
	}
	var uploadIDs []uuid.UUID
	if err := db.Model(&Upload{}).Where(noReadersCondition).Where("state = ?", stateDiscarded).Pluck("id", &uploadIDs).Error; err != nil {
		return fmt.Errorf("list discarded uploads: %w", err)
	}
	for _, uploadID := range uploadIDs {
		if err := s.storage.Delete(ctx, uploadID.String()); err != nil {
			return fmt.Errorf("delete file of upload %s: %w", uploadID, err)
		}
		if err := db.Where("id = ?", uploadID).Delete(&Upload{}).Error; err != nil {
			return fmt.Errorf("delete upload %s: %w", uploadID, err)
		}
	}
	return nil
}
