package files

import (
	"context"

	"kalitka/server/internal/principal"
	"kalitka/server/internal/recordsapi"
)

// RecordsHandlers serves the records API's operations on files.
type RecordsHandlers struct{ Service *Service }

// CreateUpload handles POST /records/uploads.
func (h RecordsHandlers) CreateUpload(ctx context.Context, request recordsapi.CreateUploadRequestObject) (recordsapi.CreateUploadResponseObject, error) {
	upload, err := h.Service.CreateUpload(ctx, NewBoardUploader(principal.GetAssociation(ctx).ID), request.Body)
	return recordsapi.CreateUpload201JSONResponse(upload.ToRecordsAPI()), err
}

// GetUploadURL handles GET /records/uploads/{id}/url.
func (h RecordsHandlers) GetUploadURL(ctx context.Context, request recordsapi.GetUploadURLRequestObject) (recordsapi.GetUploadURLResponseObject, error) {
	link, err := h.Service.CreateBoardLink(ctx, principal.GetAssociation(ctx).ID, request.ID)
	return recordsapi.GetUploadURL200JSONResponse{URL: link}, err
}
