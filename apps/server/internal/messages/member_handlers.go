package messages

import (
	"context"

	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/pagination"
	"kalitka/server/internal/principal"
)

// MemberHandlers serves the member API's operations on messages.
type MemberHandlers struct{ Service *Service }

// ListThreads handles GET /threads.
func (h MemberHandlers) ListThreads(ctx context.Context, request memberapi.ListThreadsRequestObject) (memberapi.ListThreadsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Service.ListThreads(ctx, getUser(ctx), nil, pageRequest)
	if err != nil {
		return nil, err
	}
	unreadCount, err := h.Service.CountUnread(ctx, getUser(ctx))
	return memberapi.ListThreads200JSONResponse{
		Items: convert.MapSlice(page.Rows, toMemberThread), NextCursor: page.NextCursor, UnreadCount: unreadCount,
	}, err
}

// CreateThread handles POST /threads.
func (h MemberHandlers) CreateThread(ctx context.Context, request memberapi.CreateThreadRequestObject) (memberapi.CreateThreadResponseObject, error) {
	body := request.Body
	// The first message shares the thread's ID, so that a repeat finds both.
	id := convert.GetOrDefault(body.ID, database.NewID())
	view, err := h.Service.CreateThread(ctx, principal.GetUser(ctx), body.Subject, Draft{ID: id, ThreadID: id, Text: body.Text, AttachmentID: body.AttachmentID})
	return memberapi.CreateThread201JSONResponse(toMemberThread(view)), err
}

// GetThread handles GET /threads/{id}.
func (h MemberHandlers) GetThread(ctx context.Context, request memberapi.GetThreadRequestObject) (memberapi.GetThreadResponseObject, error) {
	view, err := h.Service.GetThread(ctx, getUser(ctx), request.ID)
	return memberapi.GetThread200JSONResponse(toMemberThread(view)), err
}

// MarkThreadRead handles POST /threads/{id}/read.
func (h MemberHandlers) MarkThreadRead(ctx context.Context, request memberapi.MarkThreadReadRequestObject) (memberapi.MarkThreadReadResponseObject, error) {
	return memberapi.MarkThreadRead204Response{}, h.Service.MarkRead(ctx, getUser(ctx), request.ID, request.Body.LastMessageID)
}

// ListMessages handles GET /messages.
func (h MemberHandlers) ListMessages(ctx context.Context, request memberapi.ListMessagesRequestObject) (memberapi.ListMessagesResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Service.ListMessages(ctx, getUser(ctx), request.Params.ThreadID, pageRequest)
	return memberapi.ListMessages200JSONResponse{Items: convert.MapSlice(page.Rows, toMemberMessage), NextCursor: page.NextCursor}, err
}

// CreateMessage handles POST /messages.
func (h MemberHandlers) CreateMessage(ctx context.Context, request memberapi.CreateMessageRequestObject) (memberapi.CreateMessageResponseObject, error) {
	body := request.Body
	message, err := h.Service.SendMessage(ctx, getUser(ctx), Draft{
		ID: convert.GetOrDefault(body.ID, database.NewID()), ThreadID: body.ThreadID,
		Text: convert.GetOrDefault(body.Text, ""), AttachmentID: body.AttachmentID,
	})
	return memberapi.CreateMessage201JSONResponse(toMemberMessage(message)), err
}

func getUser(ctx context.Context) Participant {
	return NewUserParticipant(principal.GetUser(ctx))
}

func toMemberThread(view ThreadView) memberapi.Thread {
	return memberapi.Thread{
		ID: view.ID, Subject: view.Subject, UpdatedAt: view.UpdatedAt,
		UnreadCount: view.UnreadCount, LastMessage: toMemberMessage(view.LastMessage),
	}
}

func toMemberMessage(message Message) memberapi.Message {
	converted := memberapi.Message{ID: message.ID, ThreadID: message.ThreadID, Author: message.Author, Text: message.Text, CreatedAt: message.CreatedAt}
	if message.Attachment != nil {
		converted.Attachment = new(message.Attachment.ToMemberAPI())
	}
	return converted
}
