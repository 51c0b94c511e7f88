package associations

import (
	"context"

	"kalitka/server/internal/convert"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/pagination"
)

// MemberHandlers serves the member API's operations on associations.
type MemberHandlers struct{ Service *Service }

// SearchAssociations handles GET /associations.
func (h MemberHandlers) SearchAssociations(ctx context.Context, request memberapi.SearchAssociationsRequestObject) (memberapi.SearchAssociationsResponseObject, error) {
	params := request.Params
	page, err := h.Service.Search(ctx, params.Q, params.Cursor, convert.GetOrDefault(params.Limit, pagination.DefaultLimit))
	return memberapi.SearchAssociations200JSONResponse{Items: page.Rows, NextCursor: page.NextCursor}, err
}
