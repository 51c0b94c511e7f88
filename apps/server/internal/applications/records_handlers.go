package applications

import (
	"context"

	"kalitka/server/internal/convert"
	"kalitka/server/internal/pagination"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/recordsapi"
)

// RecordsHandlers serves the records API's operations on applications.
type RecordsHandlers struct{ Service *Service }

// ListApplications handles GET /records/applications.
func (h RecordsHandlers) ListApplications(ctx context.Context, request recordsapi.ListApplicationsRequestObject) (recordsapi.ListApplicationsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Service.ListForBoard(ctx, principal.GetAssociation(ctx).ID, request.Params.Status, pageRequest)
	return recordsapi.ListApplications200JSONResponse{Items: convert.MapSlice(page.Rows, toRecordsApplication), NextCursor: page.NextCursor}, err
}

// DecideApplication handles POST /records/applications/{id}/decision.
func (h RecordsHandlers) DecideApplication(ctx context.Context, request recordsapi.DecideApplicationRequestObject) (recordsapi.DecideApplicationResponseObject, error) {
	decision, err := ParseDecision(*request.Body)
	if err != nil {
		return nil, err
	}
	view, err := h.Service.Decide(ctx, principal.GetAssociation(ctx).ID, request.ID, decision)
	return recordsapi.DecideApplication200JSONResponse(toRecordsApplication(view)), err
}

func toRecordsApplication(view BoardView) recordsapi.Application {
	return recordsapi.Application{
		ID: view.ID, Kind: recordsapi.ApplicationKind(view.Kind), Author: view.Author,
		Status: recordsapi.ApplicationStatus(view.Status), Reason: view.Reason,
		FullName: view.FullName, PlotNumbers: view.PlotNumbers, Phone: view.Phone, Comment: view.Comment,
		CreatedAt: view.CreatedAt, DecidedAt: view.DecidedAt,
	}
}
