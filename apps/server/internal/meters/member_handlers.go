package meters

import (
	"context"

	"kalitka/server/internal/convert"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/pagination"
	"kalitka/server/internal/principal"
)

// MemberHandlers serves the member API's operations on meters.
type MemberHandlers struct{ Service *Service }

// ListMeters handles GET /meters.
func (h MemberHandlers) ListMeters(ctx context.Context, _ memberapi.ListMetersRequestObject) (memberapi.ListMetersResponseObject, error) {
	summaries, err := h.Service.ListMeters(ctx, principal.GetUser(ctx))
	return memberapi.ListMeters200JSONResponse{Items: convert.MapSlice(summaries, ToAPIMeter)}, err
}

// ListReadings handles GET /readings.
func (h MemberHandlers) ListReadings(ctx context.Context, request memberapi.ListReadingsRequestObject) (memberapi.ListReadingsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Service.ListHistory(ctx, principal.GetUser(ctx), request.Params.MeterID, pageRequest)
	return memberapi.ListReadings200JSONResponse{Items: convert.MapSlice(page.Rows, ToAPIReading), NextCursor: page.NextCursor}, err
}

// SubmitReading handles POST /readings.
func (h MemberHandlers) SubmitReading(ctx context.Context, request memberapi.SubmitReadingRequestObject) (memberapi.SubmitReadingResponseObject, error) {
	entry, err := h.Service.SubmitReading(ctx, principal.GetUser(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return memberapi.SubmitReading201JSONResponse(ToAPIReading(*entry)), nil
}

// ToAPIMeter converts a meter for its owners.
func ToAPIMeter(summary MeterSummary) memberapi.Meter {
	meter := memberapi.Meter{ID: summary.ID, PlotID: summary.PlotID, Type: summary.Type, Serial: summary.Serial, Archived: summary.Archived}
	if summary.LastAccepted != nil {
		meter.LastAcceptedReading = new(ToAPIReading(*summary.LastAccepted))
	}
	if summary.Latest != nil {
		meter.LatestReading = new(ToAPIReading(*summary.Latest))
	}
	return meter
}

// ToAPIReading converts a reading for its meter's owners.
func ToAPIReading(entry HistoryEntry) memberapi.Reading {
	reading := memberapi.Reading{
		ID: entry.ID, MeterID: entry.MeterID, Value: entry.Value.String(), Date: convert.ToDate(entry.Date),
		Status: entry.Status, PhotoID: entry.PhotoID, Reason: entry.Reason, SubmittedAt: entry.SubmittedAt.UTC(),
	}
	if entry.Consumption != nil {
		reading.Consumption = new(entry.Consumption.String())
	}
	return reading
}
