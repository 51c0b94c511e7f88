package messages

import (
	"context"
	"errors"
	"fmt"
	"reflect"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/files"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/notifications"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/realtime"
	"kalitka/server/internal/register"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// MaxMessagesPerDay limits one user's messages in any 24 hours. The board has no limit.
const MaxMessagesPerDay = 200

var (
	errAuthorLeft   = apperror.New(apperror.Conflict, "thread_author_left")
	errMessageLimit = &apperror.Error{Kind: apperror.RateLimited, Code: "message_limit", Params: apperror.Params{"Limit": MaxMessagesPerDay}}
)

// CreateThread stores the thread that firstMessage names, with that message. A repeat stores nothing.
func (s *Service) CreateThread(ctx context.Context, user principal.User, subject string, firstMessage Draft) (ThreadView, error) {
	sender := NewUserParticipant(user)
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := register.LockUser(tx, user.ID); err != nil {
			return err
		}
		// UpdatedAt stays zero until the first message sets it.
		created := Thread{ID: firstMessage.ThreadID, UserID: user.ID, AssociationID: user.AssociationID, Subject: subject}
		insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&created)
		if insertion.Error != nil {
			return fmt.Errorf("insert thread %s: %w", created.ID, insertion.Error)
		}
		thread, err := sender.loadThread(tx, created.ID)
		if errors.Is(err, apperror.ErrNotFound) || (err == nil && thread.Subject != subject) {
			return apperror.ErrIDReused
		}
		if err != nil {
			return err
		}
		if _, err := s.storeOnce(tx, sender, thread, firstMessage); err != nil || insertion.RowsAffected == 0 {
			return err
		}
		return realtime.PublishUserChange(tx, memberapi.ResourceThreads, []uuid.UUID{user.ID})
	})
	if err != nil {
		return ThreadView{}, err
	}
	return s.GetThread(ctx, sender, firstMessage.ThreadID)
}

// CheckDraft refuses a message with neither text nor an attachment.
func CheckDraft(draft Draft) error {
	if draft.Text == "" && draft.AttachmentID == nil {
		return apperror.NewFieldError("text", "message_empty")
	}
	return nil
}

// SendMessage adds a member's message or a board's reply to a thread. A repeat stores nothing.
func (s *Service) SendMessage(ctx context.Context, sender Participant, draft Draft) (Message, error) {
	if err := CheckDraft(draft); err != nil {
		return Message{}, err
	}
	var message Message
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		thread, err := sender.lockThread(tx, draft.ThreadID)
		if err != nil {
			return err
		}
		message, err = s.storeOnce(tx, sender, thread, draft)
		return err
	})
	return message, err
}

// storeOnce returns the message with the draft's ID, and first stores it if it is new.
// The caller holds the lock on the thread's user.
func (s *Service) storeOnce(tx *gorm.DB, sender Participant, thread Thread, draft Draft) (Message, error) {
	message, err := loadMessage(tx, draft.ID)
	if errors.Is(err, apperror.ErrNotFound) {
		if sender.IsFromBoard {
			return s.storeReply(tx, sender, thread, draft)
		}
		return s.storeMemberMessage(tx, sender, thread, draft)
	}
	if err == nil && (message.Author != sender.author || !reflect.DeepEqual(message.Draft, draft)) {
		return Message{}, apperror.ErrIDReused
	}
	return message, err
}

func (s *Service) storeMemberMessage(tx *gorm.DB, sender Participant, thread Thread, draft Draft) (Message, error) {
	var messageCount int64
	err := tx.Model(&Message{}).Where("thread_id IN (SELECT id FROM threads WHERE user_id = ?)", thread.UserID).
		Where("author = ? AND created_at > ?", sender.author, s.clock.Now().Add(-24*time.Hour)).Count(&messageCount).Error
	if err != nil {
		return Message{}, fmt.Errorf("count messages of user %s: %w", thread.UserID, err)
	}
	if messageCount >= MaxMessagesPerDay {
		return Message{}, errMessageLimit
	}
	return s.appendMessage(tx, sender, thread, draft)
}

// storeReply runs once for each new reply of a board, and never for a repeat.
func (s *Service) storeReply(tx *gorm.DB, sender Participant, thread Thread, draft Draft) (Message, error) {
	var entryCount int64
	err := tx.Model(&register.Member{}).Where("user_id = ? AND association_id = ?", thread.UserID, thread.AssociationID).Count(&entryCount).Error
	if err != nil {
		return Message{}, fmt.Errorf("count entries of user %s: %w", thread.UserID, err)
	}
	// The user could not open the thread, and the board would believe that it has answered.
	if entryCount == 0 {
		return Message{}, errAuthorLeft
	}
	if err := notifications.QueueBoardReply(tx, thread.UserID, thread.ID, s.clock.Now()); err != nil {
		return Message{}, err
	}
	return s.appendMessage(tx, sender, thread, draft)
}

func (s *Service) appendMessage(tx *gorm.DB, sender Participant, thread Thread, draft Draft) (Message, error) {
	message := Message{Draft: draft, Author: sender.author, CreatedAt: s.clock.Now()}
	// Instances' clocks differ, while paging and read marks need time to follow commit order.
	if !message.CreatedAt.After(thread.UpdatedAt) {
		message.CreatedAt = thread.UpdatedAt.Add(time.Microsecond)
	}
	if draft.AttachmentID != nil {
		if _, err := files.AttachToThread(tx, *draft.AttachmentID, sender.Uploader, thread.UserID); err != nil {
			return Message{}, err
		}
	}
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&message)
	if result.Error != nil {
		return Message{}, fmt.Errorf("insert message %s: %w", message.ID, result.Error)
	}
	// The lock does not exclude an insert of the same ID into another user's thread.
	if result.RowsAffected == 0 {
		return Message{}, apperror.ErrIDReused
	}
	if err := tx.Model(&thread).Update("updated_at", message.CreatedAt).Error; err != nil {
		return Message{}, fmt.Errorf("update thread %s: %w", thread.ID, err)
	}
	audience := realtime.Audience{UserIDs: []uuid.UUID{thread.UserID}}
	if err := realtime.PublishRecord(tx, memberapi.ServerEventTypeMessageCreated, message.ID, audience); err != nil {
		return Message{}, err
	}
	return loadMessage(tx, message.ID)
}
