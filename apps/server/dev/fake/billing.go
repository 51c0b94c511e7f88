package fake

import (
	"context"
	"slices"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/billing"
	"kalitka/server/internal/clock"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
)

func (m *member) findPlot(id uuid.UUID) (*plot, error) {
	return findItem(m.plots, func(candidate *plot) bool { return candidate.id == id })
}

func (p *plot) addAccrual(record recordsapi.AccrualRecord) *billing.Breakdown {
	accrual := &billing.Breakdown{
		AccrualBalance: billing.AccrualBalance{ID: database.NewID(), AccrualTerms: billing.BuildAccrualTerms(record, p.id)},
		Penalties: convert.MapSlice(convert.GetOrDefault(record.Penalties, nil), func(penalty recordsapi.PenaltyRecord) memberapi.Penalty {
			return memberapi.Penalty(penalty)
		}),
		Allocations: []memberapi.Allocation{},
	}
	updateAccrualBalance(accrual)
	p.accruals = append(p.accruals, accrual)
	return accrual
}

func (s *store) ListPlots(ctx context.Context, _ memberapi.ListPlotsRequestObject) (memberapi.ListPlotsResponseObject, error) {
	member := s.getUser(ctx).member
	today := clock.GetDate(time.Now(), member.association.location)
	items := convert.MapSlice(member.plots, func(owned *plot) memberapi.Plot { return billing.ToAPIPlot(buildPlotBalance(owned, today)) })
	return memberapi.ListPlots200JSONResponse{Items: items}, nil
}

func (s *store) ListAccruals(ctx context.Context, request memberapi.ListAccrualsRequestObject) (memberapi.ListAccrualsResponseObject, error) {
	plot, err := s.getUser(ctx).member.findPlot(request.Params.PlotID)
	if err != nil {
		return nil, err
	}
	accruals := convert.MapSlice(plot.accruals, func(accrual *billing.Breakdown) memberapi.Accrual {
		return billing.ToAPIAccrual(accrual.AccrualBalance)
	})
	accruals = sortNewestFirst(accruals, func(accrual memberapi.Accrual) time.Time { return accrual.Period.Time })
	if request.Params.Status != nil {
		outstanding := slices.DeleteFunc(accruals, func(accrual memberapi.Accrual) bool { return accrual.OutstandingKop == 0 })
		return memberapi.ListAccruals200JSONResponse{Items: outstanding}, nil
	}
	items, nextCursor, err := selectPage(accruals, request.Params.Cursor, request.Params.Limit)
	return memberapi.ListAccruals200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (s *store) GetAccrualBreakdown(ctx context.Context, request memberapi.GetAccrualBreakdownRequestObject) (memberapi.GetAccrualBreakdownResponseObject, error) {
	for _, plot := range s.getUser(ctx).member.plots {
		for _, breakdown := range plot.accruals {
			if breakdown.ID == request.ID {
				return memberapi.GetAccrualBreakdown200JSONResponse(billing.ToAPIBreakdown(*breakdown)), nil
			}
		}
	}
	return nil, apperror.ErrNotFound
}

func (s *store) ListPayments(ctx context.Context, request memberapi.ListPaymentsRequestObject) (memberapi.ListPaymentsResponseObject, error) {
	member := s.getUser(ctx).member
	var payments []memberapi.Payment
	for _, plot := range member.plots {
		payments = append(payments, plot.payments...)
	}
	if request.Params.PlotID != nil {
		plot, err := member.findPlot(*request.Params.PlotID)
		if err != nil {
			return nil, err
		}
		payments = slices.Clone(plot.payments)
	}
	// IDs grow with time, so this restores the order of creation across plots.
	slices.SortFunc(payments, func(a, b memberapi.Payment) int { return slices.Compare(a.ID[:], b.ID[:]) })
	payments = sortNewestFirst(payments, func(payment memberapi.Payment) time.Time { return payment.Date.Time })
	items, nextCursor, err := selectPage(payments, request.Params.Cursor, request.Params.Limit)
	return memberapi.ListPayments200JSONResponse{Items: items, NextCursor: nextCursor, YearTotals: sumByYear(payments)}, err
}
