package votes

import (
	"context"

	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/pagination"
	"kalitka/server/internal/principal"
)

// MemberHandlers serves the member API's operations on votes.
type MemberHandlers struct{ Service *Service }

// ListVotes handles GET /votes.
func (h MemberHandlers) ListVotes(ctx context.Context, request memberapi.ListVotesRequestObject) (memberapi.ListVotesResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	list, err := h.Service.ListVotes(ctx, principal.GetUser(ctx), request.Params.Status, pageRequest)
	return memberapi.ListVotes200JSONResponse(list), err
}

// GetVote handles GET /votes/{id}.
func (h MemberHandlers) GetVote(ctx context.Context, request memberapi.GetVoteRequestObject) (memberapi.GetVoteResponseObject, error) {
	vote, err := h.Service.GetVote(ctx, principal.GetUser(ctx), request.ID)
	return memberapi.GetVote200JSONResponse(vote), err
}

// CastBallot handles POST /ballots.
func (h MemberHandlers) CastBallot(ctx context.Context, request memberapi.CastBallotRequestObject) (memberapi.CastBallotResponseObject, error) {
	ballot, err := h.Service.CastBallot(ctx, principal.GetUser(ctx), *request.Body)
	return memberapi.CastBallot201JSONResponse(ToAPIBallot(ballot)), err
}
