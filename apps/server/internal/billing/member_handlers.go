package billing

import (
	"context"

	"kalitka/server/internal/convert"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/pagination"
	"kalitka/server/internal/principal"
)

// MemberHandlers serves the member API's plot, accrual and payment operations.
type MemberHandlers struct{ Service *Service }

// ListPlots handles GET /plots.
func (h MemberHandlers) ListPlots(ctx context.Context, _ memberapi.ListPlotsRequestObject) (memberapi.ListPlotsResponseObject, error) {
	plots, err := h.Service.ListPlots(ctx, principal.GetUser(ctx))
	return memberapi.ListPlots200JSONResponse{Items: convert.MapSlice(plots, ToAPIPlot)}, err
}

// ListAccruals handles GET /accruals.
func (h MemberHandlers) ListAccruals(ctx context.Context, request memberapi.ListAccrualsRequestObject) (memberapi.ListAccrualsResponseObject, error) {
	params := request.Params
	pageRequest, err := pagination.ParseRequest(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	if params.Status != nil {
		accruals, err := h.Service.ListOutstandingAccruals(ctx, principal.GetUser(ctx), params.PlotID)
		return memberapi.ListAccruals200JSONResponse{Items: convert.MapSlice(accruals, ToAPIAccrual)}, err
	}
	page, err := h.Service.ListAccruals(ctx, principal.GetUser(ctx), params.PlotID, pageRequest)
	return memberapi.ListAccruals200JSONResponse{Items: convert.MapSlice(page.Rows, ToAPIAccrual), NextCursor: page.NextCursor}, err
}

// GetAccrualBreakdown handles GET /accruals/{id}/breakdown.
func (h MemberHandlers) GetAccrualBreakdown(ctx context.Context, request memberapi.GetAccrualBreakdownRequestObject) (memberapi.GetAccrualBreakdownResponseObject, error) {
	breakdown, err := h.Service.GetBreakdown(ctx, principal.GetUser(ctx), request.ID)
	return memberapi.GetAccrualBreakdown200JSONResponse(ToAPIBreakdown(breakdown)), err
}

// ListPayments handles GET /payments.
func (h MemberHandlers) ListPayments(ctx context.Context, request memberapi.ListPaymentsRequestObject) (memberapi.ListPaymentsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	history, err := h.Service.ListPayments(ctx, principal.GetUser(ctx), request.Params.PlotID, pageRequest)
	return memberapi.ListPayments200JSONResponse{
		Items: convert.MapSlice(history.Rows, toAPIPayment), NextCursor: history.NextCursor, YearTotals: history.YearTotals,
	}, err
}

// ToAPIPlot converts a plot for its owners.
func ToAPIPlot(plot PlotBalance) memberapi.Plot {
	return memberapi.Plot{
		ID: plot.ID, Number: plot.Number, AreaM2: plot.AreaM2, Documents: plot.Documents,
		DebtKop: plot.DebtKop, OverdueKop: CapOverdue(plot.PastDueKop, plot.DebtKop), AdvanceKop: plot.AdvanceKop,
	}
}

// ToAPIAccrual converts an accrual for its plot's owners.
func ToAPIAccrual(accrual AccrualBalance) memberapi.Accrual {
	return memberapi.Accrual{
		ID: accrual.ID, PlotID: accrual.PlotID, Item: accrual.Item, Category: accrual.Category,
		Period: convert.ToDate(accrual.Period), PeriodKind: accrual.PeriodKind, DueDate: convert.ToDate(accrual.DueDate),
		FormulaText: accrual.FormulaText, FormulaInputs: accrual.FormulaInputs,
		AmountKop: accrual.AmountKop, PenaltyKop: accrual.PenaltyKop, PaidKop: accrual.PaidKop, OutstandingKop: accrual.OutstandingKop,
	}
}

// ToAPIBreakdown converts a breakdown for its plot's owners.
func ToAPIBreakdown(breakdown Breakdown) memberapi.AccrualBreakdown {
	return memberapi.AccrualBreakdown{
		Accrual: ToAPIAccrual(breakdown.AccrualBalance), OutstandingKop: breakdown.OutstandingKop,
		Penalties: breakdown.Penalties, Allocations: breakdown.Allocations,
	}
}

func toAPIPayment(payment Payment) memberapi.Payment {
	return memberapi.Payment{
		ID: payment.ID, PlotID: payment.PlotID, Date: convert.ToDate(payment.Date), AmountKop: payment.AmountKop, Source: payment.Source,
	}
}
