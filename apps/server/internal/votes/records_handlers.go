package votes

import (
	"context"

	"kalitka/server/internal/pagination"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/recordsapi"
)

// RecordsHandlers serves the records API's operations on votes.
type RecordsHandlers struct{ Service *Service }

// PutVotes handles PUT /records/votes.
func (h RecordsHandlers) PutVotes(ctx context.Context, request recordsapi.PutVotesRequestObject) (recordsapi.PutVotesResponseObject, error) {
	result, err := h.Service.PutVotes(ctx, principal.GetAssociation(ctx).ID, request.Body.Items)
	return recordsapi.PutVotes200JSONResponse(result), err
}

// DeleteVote handles DELETE /records/votes/{externalId}.
func (h RecordsHandlers) DeleteVote(ctx context.Context, request recordsapi.DeleteVoteRequestObject) (recordsapi.DeleteVoteResponseObject, error) {
	return recordsapi.DeleteVote204Response{}, h.Service.DeleteVote(ctx, principal.GetAssociation(ctx).ID, request.ExternalID)
}

// ListBallots handles GET /records/votes/{externalId}/ballots.
func (h RecordsHandlers) ListBallots(ctx context.Context, request recordsapi.ListBallotsRequestObject) (recordsapi.ListBallotsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	list, err := h.Service.ListBallots(ctx, principal.GetAssociation(ctx).ID, request.ExternalID, pageRequest)
	return recordsapi.ListBallots200JSONResponse(list), err
}
