package notifications

import (
	"context"
	"fmt"
	"time"

	"kalitka/server/internal/database"
	"kalitka/server/internal/mail"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const kindBoardReply mail.Kind = "board_reply"

// QueueBoardReply queues a mail to the user about a new reply in their thread, if they get notifications.
func QueueBoardReply(tx *gorm.DB, userID, threadID uuid.UUID, now time.Time) error {
	var subscriberCount int64
	if err := tx.Table("members").Joins(subscribedUsers).Where("users.id = ?", userID).Count(&subscriberCount).Error; err != nil {
		return fmt.Errorf("check subscription of user %s: %w", userID, err)
	}
	if subscriberCount == 0 {
		return nil
	}
	return mail.Queue(tx, now, mail.Entry{UserID: userID, Kind: kindBoardReply, RecordIDs: []uuid.UUID{threadID}})
}

// composeBoardReply names the thread and omits the reply, which a mailbox would keep after the
// account is deleted.
func (s *Service) composeBoardReply(ctx context.Context, recipient mail.Recipient, threadIDs []uuid.UUID) (*mail.Message, error) {
	var subjects []string
	err := s.db.WithContext(ctx).Table("threads").
		Joins("JOIN members ON members.user_id = threads.user_id AND members.association_id = threads.association_id").
		Where("threads.id = ANY(?) AND threads.user_id = ?", database.ToArray(threadIDs), recipient.ID).Pluck("threads.subject", &subjects).Error
	if err != nil {
		return nil, fmt.Errorf("load threads %v of user %s: %w", threadIDs, recipient.ID, err)
	}
	if len(subjects) == 0 {
		return nil, nil
	}
	return buildMessage(recipient, kindBoardReply, map[string]any{"Subject": subjects[0]}), nil
}
