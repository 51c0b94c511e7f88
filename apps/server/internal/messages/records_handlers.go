package messages

import (
	"context"

	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/pagination"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/recordsapi"
)

// RecordsHandlers serves the records API's operations on messages.
type RecordsHandlers struct{ Service *Service }

// ListThreads handles GET /records/threads.
func (h RecordsHandlers) ListThreads(ctx context.Context, request recordsapi.ListThreadsRequestObject) (recordsapi.ListThreadsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Service.ListThreads(ctx, getBoard(ctx), request.Params.Unread, pageRequest)
	return recordsapi.ListThreads200JSONResponse{Items: convert.MapSlice(page.Rows, toRecordsThread), NextCursor: page.NextCursor}, err
}

// ListMessages handles GET /records/threads/{id}/messages.
func (h RecordsHandlers) ListMessages(ctx context.Context, request recordsapi.ListMessagesRequestObject) (recordsapi.ListMessagesResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Service.ListMessages(ctx, getBoard(ctx), request.ID, pageRequest)
	return recordsapi.ListMessages200JSONResponse{Items: convert.MapSlice(page.Rows, toRecordsMessage), NextCursor: page.NextCursor}, err
}

// CreateReply handles POST /records/threads/{id}/messages.
func (h RecordsHandlers) CreateReply(ctx context.Context, request recordsapi.CreateReplyRequestObject) (recordsapi.CreateReplyResponseObject, error) {
	body := request.Body
	message, err := h.Service.SendMessage(ctx, getBoard(ctx), Draft{
		ID: convert.GetOrDefault(body.ID, database.NewID()), ThreadID: request.ID,
		Text: convert.GetOrDefault(body.Text, ""), AttachmentID: body.AttachmentID,
	})
	return recordsapi.CreateReply201JSONResponse(toRecordsMessage(message)), err
}

// MarkThreadRead handles POST /records/threads/{id}/read.
func (h RecordsHandlers) MarkThreadRead(ctx context.Context, request recordsapi.MarkThreadReadRequestObject) (recordsapi.MarkThreadReadResponseObject, error) {
	return recordsapi.MarkThreadRead204Response{}, h.Service.MarkRead(ctx, getBoard(ctx), request.ID, &request.Body.LastMessageID)
}

func getBoard(ctx context.Context) Participant {
	return NewBoardParticipant(principal.GetAssociation(ctx))
}

func toRecordsThread(view ThreadView) recordsapi.Thread {
	return recordsapi.Thread{
		ID: view.ID, Subject: view.Subject, Author: view.Author, UpdatedAt: view.UpdatedAt,
		UnreadCount: view.UnreadCount, LastMessage: toRecordsMessage(view.LastMessage),
	}
}

func toRecordsMessage(message Message) recordsapi.Message {
	converted := recordsapi.Message{
		ID: message.ID, ThreadID: message.ThreadID, Author: recordsapi.MessageAuthor(message.Author), Text: message.Text, CreatedAt: message.CreatedAt,
	}
	if message.Attachment != nil {
		converted.Attachment = new(message.Attachment.ToRecordsAPI())
	}
	return converted
}
