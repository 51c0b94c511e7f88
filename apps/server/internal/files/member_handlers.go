package files

import (
	"context"

	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/principal"
)

// MemberHandlers serves the member API's operations on files.
type MemberHandlers struct{ Service *Service }

// CreateUpload handles POST /uploads.
func (h MemberHandlers) CreateUpload(ctx context.Context, request memberapi.CreateUploadRequestObject) (memberapi.CreateUploadResponseObject, error) {
	upload, err := h.Service.CreateUpload(ctx, NewUserUploader(principal.GetUser(ctx)), request.Body)
	return memberapi.CreateUpload201JSONResponse(upload.ToMemberAPI()), err
}

// GetUploadURL handles GET /uploads/{id}/url.
func (h MemberHandlers) GetUploadURL(ctx context.Context, request memberapi.GetUploadURLRequestObject) (memberapi.GetUploadURLResponseObject, error) {
	link, err := h.Service.CreateUserLink(ctx, principal.GetUser(ctx), request.ID)
	return memberapi.GetUploadURL200JSONResponse{URL: link}, err
}
