package billing

import (
	"context"

	"kalitka/server/internal/principal"
	"kalitka/server/internal/recordsapi"
)

// RecordsHandlers serves the records API's accrual and payment operations.
type RecordsHandlers struct{ Service *Service }

// PutAccruals handles PUT /records/accruals.
func (h RecordsHandlers) PutAccruals(ctx context.Context, request recordsapi.PutAccrualsRequestObject) (recordsapi.PutAccrualsResponseObject, error) {
	result, err := h.Service.PutAccruals(ctx, principal.GetAssociation(ctx).ID, request.Body.Items)
	return recordsapi.PutAccruals200JSONResponse(result), err
}

// DeleteAccrual handles DELETE /records/accruals/{externalId}.
func (h RecordsHandlers) DeleteAccrual(ctx context.Context, request recordsapi.DeleteAccrualRequestObject) (recordsapi.DeleteAccrualResponseObject, error) {
	return recordsapi.DeleteAccrual204Response{}, h.Service.DeleteAccrual(ctx, principal.GetAssociation(ctx).ID, request.ExternalID)
}

// PutPayments handles PUT /records/payments.
func (h RecordsHandlers) PutPayments(ctx context.Context, request recordsapi.PutPaymentsRequestObject) (recordsapi.PutPaymentsResponseObject, error) {
	result, err := h.Service.PutPayments(ctx, principal.GetAssociation(ctx).ID, request.Body.Items)
	return recordsapi.PutPayments200JSONResponse(result), err
}

// DeletePayment handles DELETE /records/payments/{externalId}.
func (h RecordsHandlers) DeletePayment(ctx context.Context, request recordsapi.DeletePaymentRequestObject) (recordsapi.DeletePaymentResponseObject, error) {
	return recordsapi.DeletePayment204Response{}, h.Service.DeletePayment(ctx, principal.GetAssociation(ctx).ID, request.ExternalID)
}
