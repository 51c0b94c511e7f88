package news

import (
	"context"

	"kalitka/server/internal/principal"
	"kalitka/server/internal/recordsapi"
)

// RecordsHandlers serves the records API's operations on news.
type RecordsHandlers struct{ Service *Service }

// PutNews handles PUT /records/news.
func (h RecordsHandlers) PutNews(ctx context.Context, request recordsapi.PutNewsRequestObject) (recordsapi.PutNewsResponseObject, error) {
	result, err := h.Service.PutItems(ctx, principal.GetAssociation(ctx).ID, request.Body.Items)
	return recordsapi.PutNews200JSONResponse(result), err
}

// DeleteNewsItem handles DELETE /records/news/{externalId}.
func (h RecordsHandlers) DeleteNewsItem(ctx context.Context, request recordsapi.DeleteNewsItemRequestObject) (recordsapi.DeleteNewsItemResponseObject, error) {
	return recordsapi.DeleteNewsItem204Response{}, h.Service.DeleteItem(ctx, principal.GetAssociation(ctx).ID, request.ExternalID)
}
