package meters

import (
	"context"

	"kalitka/server/internal/convert"
	"kalitka/server/internal/pagination"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/recordsapi"
)

// RecordsHandlers serves the records API's operations on meters.
type RecordsHandlers struct{ Service *Service }

// PutMeters handles PUT /records/meters.
func (h RecordsHandlers) PutMeters(ctx context.Context, request recordsapi.PutMetersRequestObject) (recordsapi.PutMetersResponseObject, error) {
	result, err := h.Service.PutMeters(ctx, principal.GetAssociation(ctx).ID, request.Body.Items)
	return recordsapi.PutMeters200JSONResponse(result), err
}

// DeleteMeter handles DELETE /records/meters/{externalId}.
func (h RecordsHandlers) DeleteMeter(ctx context.Context, request recordsapi.DeleteMeterRequestObject) (recordsapi.DeleteMeterResponseObject, error) {
	return recordsapi.DeleteMeter204Response{}, h.Service.DeleteMeter(ctx, principal.GetAssociation(ctx).ID, request.ExternalID)
}

// PutReadings handles PUT /records/readings.
func (h RecordsHandlers) PutReadings(ctx context.Context, request recordsapi.PutReadingsRequestObject) (recordsapi.PutReadingsResponseObject, error) {
	result, err := h.Service.PutReadings(ctx, principal.GetAssociation(ctx), request.Body.Items)
	return recordsapi.PutReadings200JSONResponse(result), err
}

// DeleteReading handles DELETE /records/readings/{externalId}.
func (h RecordsHandlers) DeleteReading(ctx context.Context, request recordsapi.DeleteReadingRequestObject) (recordsapi.DeleteReadingResponseObject, error) {
	return recordsapi.DeleteReading204Response{}, h.Service.DeleteReading(ctx, principal.GetAssociation(ctx).ID, request.ExternalID)
}

// ListReadings handles GET /records/readings.
func (h RecordsHandlers) ListReadings(ctx context.Context, request recordsapi.ListReadingsRequestObject) (recordsapi.ListReadingsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Service.ListSubmissions(ctx, principal.GetAssociation(ctx).ID, request.Params.Status, pageRequest)
	return recordsapi.ListReadings200JSONResponse{Items: convert.MapSlice(page.Rows, toAPISubmission), NextCursor: page.NextCursor}, err
}

// DecideReading handles POST /records/readings/{id}/decision.
func (h RecordsHandlers) DecideReading(ctx context.Context, request recordsapi.DecideReadingRequestObject) (recordsapi.DecideReadingResponseObject, error) {
	submission, err := h.Service.DecideReading(ctx, principal.GetAssociation(ctx).ID, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return recordsapi.DecideReading200JSONResponse(toAPISubmission(*submission)), nil
}

func toAPISubmission(submission Submission) recordsapi.Reading {
	return recordsapi.Reading{
		ID: submission.ID, MeterExternalID: submission.MeterExternalID, PlotExternalID: submission.PlotExternalID,
		Value: submission.Value.String(), Date: convert.ToDate(submission.Date), Status: recordsapi.ReadingStatus(submission.Status),
		PhotoID: submission.PhotoID, Reason: submission.Reason, SubmittedAt: submission.SubmittedAt.UTC(), Author: submission.Author,
	}
}
