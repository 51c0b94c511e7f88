package fake

import (
	"context"
	"slices"
	"time"

	"kalitka/server/internal/convert"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/messages"

	"github.com/google/uuid"
)

// thread holds its messages oldest first. The member has read the first readCount of them.
type thread struct {
	id        uuid.UUID
	subject   string
	messages  []memberapi.Message
	readCount int
}

func (u *user) findThread(id uuid.UUID) (*thread, error) {
	return findItem(u.threads, func(candidate *thread) bool { return candidate.id == id })
}

func (t *thread) buildView() memberapi.Thread {
	lastMessage := t.messages[len(t.messages)-1]
	view := memberapi.Thread{ID: t.id, Subject: t.subject, UpdatedAt: lastMessage.CreatedAt, LastMessage: lastMessage}
	for _, message := range t.messages[t.readCount:] {
		if message.Author == memberapi.MessageAuthorBoard {
			view.UnreadCount++
		}
	}
	return view
}

func (s *store) addMessage(user *user, thread *thread, message memberapi.Message) memberapi.Message {
	message.ThreadID, message.CreatedAt = thread.id, time.Now()
	thread.messages = append(thread.messages, message)
	s.publishRecord(user, memberapi.ServerEventTypeMessageCreated, message.ID, message)
	return message
}

func (s *store) ListThreads(ctx context.Context, request memberapi.ListThreadsRequestObject) (memberapi.ListThreadsResponseObject, error) {
	views := convert.MapSlice(s.getUser(ctx).threads, (*thread).buildView)
	unreadCount := 0
	for _, view := range views {
		unreadCount += view.UnreadCount
	}
	views = sortNewestFirst(views, func(view memberapi.Thread) time.Time { return view.UpdatedAt })
	items, nextCursor, err := selectPage(views, request.Params.Cursor, request.Params.Limit)
	return memberapi.ListThreads200JSONResponse{Items: items, NextCursor: nextCursor, UnreadCount: unreadCount}, err
}

func (s *store) GetThread(ctx context.Context, request memberapi.GetThreadRequestObject) (memberapi.GetThreadResponseObject, error) {
	thread, err := s.getUser(ctx).findThread(request.ID)
	if err != nil {
		return nil, err
	}
	return memberapi.GetThread200JSONResponse(thread.buildView()), nil
}

func (s *store) CreateThread(ctx context.Context, request memberapi.CreateThreadRequestObject) (memberapi.CreateThreadResponseObject, error) {
	user, body := s.getUser(ctx), *request.Body
	attachment, err := s.findAttachment(user, body.AttachmentID)
	if err != nil {
		return nil, err
	}
	view, err := createOnce(user, body.ID, body, func(id uuid.UUID) (memberapi.Thread, error) {
		created := &thread{id: id, subject: body.Subject}
		user.threads = append(user.threads, created)
		s.addMessage(user, created, memberapi.Message{ID: id, Author: memberapi.MessageAuthorMember, Text: body.Text, Attachment: attachment})
		s.publishChange(user, memberapi.ResourceThreads)
		return created.buildView(), nil
	})
	return memberapi.CreateThread201JSONResponse(view), err
}

func (s *store) MarkThreadRead(ctx context.Context, request memberapi.MarkThreadReadRequestObject) (memberapi.MarkThreadReadResponseObject, error) {
	user := s.getUser(ctx)
	thread, err := user.findThread(request.ID)
	if err != nil {
		return nil, err
	}
	before := thread.buildView()
	lastID := convert.GetOrDefault(request.Body.LastMessageID, before.LastMessage.ID)
	lastIndex := slices.IndexFunc(thread.messages, func(message memberapi.Message) bool { return message.ID == lastID })
	if lastIndex < 0 {
		return nil, messages.ErrMessageNotInThread
	}
	thread.readCount = max(thread.readCount, lastIndex+1)
	if thread.buildView().UnreadCount != before.UnreadCount {
		s.publishChange(user, memberapi.ResourceThreads)
	}
	return memberapi.MarkThreadRead204Response{}, nil
}

func (s *store) ListMessages(ctx context.Context, request memberapi.ListMessagesRequestObject) (memberapi.ListMessagesResponseObject, error) {
	thread, err := s.getUser(ctx).findThread(request.Params.ThreadID)
	if err != nil {
		return nil, err
	}
	sorted := sortNewestFirst(thread.messages, func(message memberapi.Message) time.Time { return message.CreatedAt })
	items, nextCursor, err := selectPage(sorted, request.Params.Cursor, request.Params.Limit)
	return memberapi.ListMessages200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (s *store) CreateMessage(ctx context.Context, request memberapi.CreateMessageRequestObject) (memberapi.CreateMessageResponseObject, error) {
	user, body := s.getUser(ctx), *request.Body
	text := convert.GetOrDefault(body.Text, "")
	if err := messages.CheckDraft(messages.Draft{Text: text, AttachmentID: body.AttachmentID}); err != nil {
		return nil, err
	}
	thread, err := user.findThread(body.ThreadID)
	if err != nil {
		return nil, err
	}
	attachment, err := s.findAttachment(user, body.AttachmentID)
	if err != nil {
		return nil, err
	}
	message, err := createOnce(user, body.ID, body, func(id uuid.UUID) (memberapi.Message, error) {
		return s.addMessage(user, thread, memberapi.Message{ID: id, Author: memberapi.MessageAuthorMember, Text: text, Attachment: attachment}), nil
	})
	return memberapi.CreateMessage201JSONResponse(message), err
}
