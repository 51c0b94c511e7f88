package messages

import (
	"context"
	"errors"
	"fmt"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/realtime"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ErrMessageNotInThread refuses a read mark that names a message outside its thread.
var ErrMessageNotInThread = apperror.NewFieldError("lastMessageId", "message_not_in_thread")

// MarkRead marks the other side's messages as read, up to lastMessageID or, if that is nil, all of them.
// A message that arrives after lastMessageID stays unread.
func (s *Service) MarkRead(ctx context.Context, reader Participant, threadID uuid.UUID, lastMessageID *uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		thread, err := reader.lockThread(tx, threadID)
		if err != nil {
			return err
		}
		unread := tx.Model(&Message{}).Where("thread_id = ? AND author = ? AND NOT is_read", threadID, reader.counterpart)
		if lastMessageID != nil {
			lastMessage, err := takeRow[Message](tx.Where("thread_id = ?", threadID), *lastMessageID)
			if errors.Is(err, apperror.ErrNotFound) {
				return ErrMessageNotInThread
			}
			if err != nil {
				return err
			}
			unread = unread.Where("created_at <= ?", lastMessage.CreatedAt)
		}
		result := unread.Update("is_read", true)
		if result.Error != nil {
			return fmt.Errorf("mark thread %s as read: %w", threadID, result.Error)
		}
		// An event for an unchanged count would make an open thread refetch and mark itself again.
		if reader.IsFromBoard || result.RowsAffected == 0 {
			return nil
		}
		return realtime.PublishUserChange(tx, memberapi.ResourceThreads, []uuid.UUID{thread.UserID})
	})
}
