package messages

import (
	"context"
	"fmt"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/pagination"
	"kalitka/server/internal/register"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// unreadMessagesClause selects the unread messages of the outer query's thread, by the author that it binds.
const unreadMessagesClause = "FROM messages WHERE thread_id = threads.id AND author = ? AND NOT is_read"

func (p Participant) selectThreadViews(tx *gorm.DB) *gorm.DB {
	columns := `threads.*, (SELECT count(*) ` + unreadMessagesClause + `) AS unread_count,
		(SELECT id FROM messages WHERE thread_id = threads.id AND created_at = threads.updated_at) AS last_message_id`
	if p.IsFromBoard {
		columns += ", " + register.BuildAuthorColumn("threads")
	}
	return p.selectThreads(tx).Select(columns, p.counterpart)
}

// ListThreads returns one page of threads, latest message first. A non-nil hasUnread keeps only
// the threads with, or without, messages that the reader has not read.
func (s *Service) ListThreads(ctx context.Context, reader Participant, hasUnread *bool, request pagination.Request) (pagination.Page[ThreadView], error) {
	db := s.db.WithContext(ctx)
	query := reader.selectThreadViews(db)
	if hasUnread != nil {
		query = query.Where("EXISTS (SELECT "+unreadMessagesClause+") = ?", reader.counterpart, *hasUnread)
	}
	page, err := pagination.Load(query, request, "updated_at", "id",
		func(view ThreadView) pagination.Cursor { return pagination.Cursor{Time: view.UpdatedAt, ID: view.ID} })
	if err != nil {
		return page, err
	}
	page.Rows, err = addLastMessages(db, page.Rows)
	return page, err
}

// GetThread returns one of the reader's threads.
func (s *Service) GetThread(ctx context.Context, reader Participant, threadID uuid.UUID) (ThreadView, error) {
	db := s.db.WithContext(ctx)
	view, err := takeRow[ThreadView](reader.selectThreadViews(db), threadID)
	if err != nil {
		return ThreadView{}, err
	}
	views, err := addLastMessages(db, []ThreadView{view})
	if err != nil {
		return ThreadView{}, err
	}
	if len(views) == 0 {
		return ThreadView{}, apperror.ErrNotFound
	}
	return views[0], nil
}

// CountUnread returns the number of messages that the reader has not read, in all threads.
func (s *Service) CountUnread(ctx context.Context, reader Participant) (int, error) {
	var unreadCount int
	err := reader.selectThreads(s.db.WithContext(ctx)).
		Select("coalesce(sum((SELECT count(*) "+unreadMessagesClause+")), 0)::bigint", reader.counterpart).Scan(&unreadCount).Error
	if err != nil {
		return 0, fmt.Errorf("count unread messages: %w", err)
	}
	return unreadCount, nil
}

// addLastMessages drops a thread whose user has deleted the account since views were read.
func addLastMessages(tx *gorm.DB, views []ThreadView) ([]ThreadView, error) {
	messageIDs := convert.MapSlice(views, func(view ThreadView) uuid.UUID { return view.LastMessageID })
	var lastMessages []Message
	if err := tx.Where("id = ANY(?)", database.ToArray(messageIDs)).Find(&lastMessages).Error; err != nil {
		return nil, fmt.Errorf("load last messages of %d threads: %w", len(views), err)
	}
	if err := addAttachments(tx, lastMessages); err != nil {
		return nil, err
	}
	messageByID := make(map[uuid.UUID]Message, len(lastMessages))
	for _, message := range lastMessages {
		messageByID[message.ID] = message
	}
	var completed []ThreadView
	for _, view := range views {
		if message, ok := messageByID[view.LastMessageID]; ok {
			view.LastMessage = message
			completed = append(completed, view)
		}
	}
	return completed, nil
}
