package messages

import (
	"context"

	"kalitka/server/internal/files"
	"kalitka/server/internal/pagination"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ListMessages returns one page of the messages in one of the reader's threads, newest first.
func (s *Service) ListMessages(ctx context.Context, reader Participant, threadID uuid.UUID, request pagination.Request) (pagination.Page[Message], error) {
	db := s.db.WithContext(ctx)
	if _, err := reader.loadThread(db, threadID); err != nil {
		return pagination.Page[Message]{}, err
	}
	page, err := pagination.Load(db.Where("thread_id = ?", threadID), request, "created_at", "id",
		func(message Message) pagination.Cursor {
			return pagination.Cursor{Time: message.CreatedAt, ID: message.ID}
		})
	if err != nil {
		return page, err
	}
	return page, addAttachments(db, page.Rows)
}

// LoadEventRecord returns the record of a message.created event.
func (s *Service) LoadEventRecord(ctx context.Context, messageID uuid.UUID) (any, error) {
	message, err := loadMessage(s.db.WithContext(ctx), messageID)
	return toMemberMessage(message), err
}

// loadMessage does not check access.
func loadMessage(tx *gorm.DB, messageID uuid.UUID) (Message, error) {
	message, err := takeRow[Message](tx, messageID)
	if err != nil || message.AttachmentID == nil {
		return message, err
	}
	loaded := []Message{message}
	err = addAttachments(tx, loaded)
	return loaded[0], err
}

func addAttachments(tx *gorm.DB, messages []Message) error {
	var uploadIDs []uuid.UUID
	for _, message := range messages {
		if message.AttachmentID != nil {
			uploadIDs = append(uploadIDs, *message.AttachmentID)
		}
	}
	uploads, err := files.LoadUploads(tx, uploadIDs)
	if err != nil {
		return err
	}
	for index, message := range messages {
		if message.AttachmentID != nil {
			messages[index].Attachment = new(uploads[*message.AttachmentID])
		}
	}
	return nil
}
