package applications

import (
	"context"

	"kalitka/server/internal/convert"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/pagination"
	"kalitka/server/internal/principal"
)

// MemberHandlers serves the member API's operations on applications.
type MemberHandlers struct{ Service *Service }

// ListApplications handles GET /applications.
func (h MemberHandlers) ListApplications(ctx context.Context, request memberapi.ListApplicationsRequestObject) (memberapi.ListApplicationsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Service.ListForUser(ctx, principal.GetUser(ctx).ID, pageRequest)
	return memberapi.ListApplications200JSONResponse{Items: convert.MapSlice(page.Rows, ToMemberApplication), NextCursor: page.NextCursor}, err
}

// CreateApplication handles POST /applications.
func (h MemberHandlers) CreateApplication(ctx context.Context, request memberapi.CreateApplicationRequestObject) (memberapi.CreateApplicationResponseObject, error) {
	view, err := h.Service.Submit(ctx, principal.GetUser(ctx), *request.Body)
	return memberapi.CreateApplication201JSONResponse(ToMemberApplication(view)), err
}

// WithdrawApplication handles DELETE /applications/{id}.
func (h MemberHandlers) WithdrawApplication(ctx context.Context, request memberapi.WithdrawApplicationRequestObject) (memberapi.WithdrawApplicationResponseObject, error) {
	return memberapi.WithdrawApplication204Response{}, h.Service.Withdraw(ctx, principal.GetUser(ctx).ID, request.ID)
}

// ToMemberApplication converts an application for its author.
func ToMemberApplication(view UserView) memberapi.Application {
	return memberapi.Application{
		ID: view.ID, Kind: view.Kind, Association: view.Association, Status: view.Status, Reason: view.Reason,
		FullName: view.FullName, PlotNumbers: view.PlotNumbers, Phone: view.Phone, Comment: view.Comment,
		CreatedAt: view.CreatedAt, DecidedAt: view.DecidedAt,
	}
}
