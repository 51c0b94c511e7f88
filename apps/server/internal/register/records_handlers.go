package register

import (
	"context"

	"kalitka/server/internal/principal"
	"kalitka/server/internal/recordsapi"
)

// RecordsHandlers serves the records API's plot, member and document operations.
type RecordsHandlers struct{ Service *Service }

// PutPlots handles PUT /records/plots.
func (h RecordsHandlers) PutPlots(ctx context.Context, request recordsapi.PutPlotsRequestObject) (recordsapi.PutPlotsResponseObject, error) {
	result, err := h.Service.PutPlots(ctx, principal.GetAssociation(ctx).ID, request.Body.Items)
	return recordsapi.PutPlots200JSONResponse(result), err
}

// DeletePlot handles DELETE /records/plots/{externalId}.
func (h RecordsHandlers) DeletePlot(ctx context.Context, request recordsapi.DeletePlotRequestObject) (recordsapi.DeletePlotResponseObject, error) {
	return recordsapi.DeletePlot204Response{}, h.Service.DeletePlot(ctx, principal.GetAssociation(ctx).ID, request.ExternalID)
}

// PutMembers handles PUT /records/members.
func (h RecordsHandlers) PutMembers(ctx context.Context, request recordsapi.PutMembersRequestObject) (recordsapi.PutMembersResponseObject, error) {
	result, err := h.Service.PutMembers(ctx, principal.GetAssociation(ctx).ID, request.Body.Items)
	return recordsapi.PutMembers200JSONResponse(result), err
}

// DeleteMember handles DELETE /records/members/{externalId}.
func (h RecordsHandlers) DeleteMember(ctx context.Context, request recordsapi.DeleteMemberRequestObject) (recordsapi.DeleteMemberResponseObject, error) {
	return recordsapi.DeleteMember204Response{}, h.Service.DeleteMember(ctx, principal.GetAssociation(ctx).ID, request.ExternalID)
}

// PutDocuments handles PUT /records/documents.
func (h RecordsHandlers) PutDocuments(ctx context.Context, request recordsapi.PutDocumentsRequestObject) (recordsapi.PutDocumentsResponseObject, error) {
	result, err := h.Service.PutDocuments(ctx, principal.GetAssociation(ctx).ID, request.Body.Items)
	return recordsapi.PutDocuments200JSONResponse(result), err
}

// DeleteDocument handles DELETE /records/documents/{externalId}.
func (h RecordsHandlers) DeleteDocument(ctx context.Context, request recordsapi.DeleteDocumentRequestObject) (recordsapi.DeleteDocumentResponseObject, error) {
	return recordsapi.DeleteDocument204Response{}, h.Service.DeleteDocument(ctx, principal.GetAssociation(ctx).ID, request.ExternalID)
}
