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

func (p *plot) addAccrual(record recordsapi.AccrualRecord) *memberapi.AccrualBreakdown {
	terms := billing.BuildAccrualTerms(record, p.id)
	breakdown := &memberapi.AccrualBreakdown{
		Accrual: memberapi.Accrual{
			ID: database.NewID(), PlotID: p.id, Item: terms.Item, Category: terms.Category, AmountKop: terms.AmountKop,
			Period: convert.ToDate(terms.Period), PeriodKind: terms.PeriodKind, DueDate: record.DueDate,
			FormulaText: terms.FormulaText, FormulaInputs: terms.FormulaInputs,
		},
		Penalties: convert.MapSlice(convert.GetOrDefault(record.Penalties, nil), func(penalty recordsapi.PenaltyRecord) memberapi.Penalty {
			return memberapi.Penalty(penalty)
		}),
		Allocations: []memberapi.Allocation{},
	}
	updateBalance(breakdown)
	p.accruals = append(p.accruals, breakdown)
	return breakdown
}

// updateBalance is the counterpart of the accrual_balances view.
func updateBalance(breakdown *memberapi.AccrualBreakdown) {
	accrual := &breakdown.Accrual
	accrual.PenaltyKop, accrual.PaidKop = 0, 0
	for _, penalty := range breakdown.Penalties {
		accrual.PenaltyKop += penalty.AmountKop
	}
	for _, allocation := range breakdown.Allocations {
		accrual.PaidKop += allocation.AmountKop
	}
	accrual.OutstandingKop = accrual.AmountKop + accrual.PenaltyKop - accrual.PaidKop
	breakdown.OutstandingKop = accrual.OutstandingKop
}

func (p *plot) buildBalance(today time.Time) memberapi.Plot {
	balance := memberapi.Plot{ID: p.id, Number: p.number, AreaM2: p.areaM2, Documents: append([]memberapi.PaperDocument{}, p.documents...)}
	var pastDueKop int64
	for _, breakdown := range p.accruals {
		balance.DebtKop += breakdown.OutstandingKop
		balance.AdvanceKop -= breakdown.Accrual.PaidKop
		if breakdown.Accrual.DueDate.Before(today) {
			pastDueKop += breakdown.OutstandingKop
		}
	}
	for _, payment := range p.payments {
		balance.AdvanceKop += payment.AmountKop
	}
	balance.OverdueKop = billing.CapOverdue(pastDueKop, balance.DebtKop)
	return balance
}

func (s *store) ListPlots(ctx context.Context, _ memberapi.ListPlotsRequestObject) (memberapi.ListPlotsResponseObject, error) {
	member := s.getUser(ctx).member
	today := clock.GetDate(time.Now(), member.association.location)
	return memberapi.ListPlots200JSONResponse{Items: convert.MapSlice(member.plots, func(owned *plot) memberapi.Plot { return owned.buildBalance(today) })}, nil
}

func (s *store) ListAccruals(ctx context.Context, request memberapi.ListAccrualsRequestObject) (memberapi.ListAccrualsResponseObject, error) {
	plot, err := s.getUser(ctx).member.findPlot(request.Params.PlotID)
	if err != nil {
		return nil, err
	}
	accruals := convert.MapSlice(plot.accruals, func(breakdown *memberapi.AccrualBreakdown) memberapi.Accrual { return breakdown.Accrual })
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
			if breakdown.Accrual.ID == request.ID {
				return memberapi.GetAccrualBreakdown200JSONResponse(*breakdown), nil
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

func sumByYear(sortedPayments []memberapi.Payment) []memberapi.YearTotal {
	totals := []memberapi.YearTotal{}
	for _, payment := range sortedPayments {
		if len(totals) == 0 || totals[len(totals)-1].Year != payment.Date.Year() {
			totals = append(totals, memberapi.YearTotal{Year: payment.Date.Year()})
		}
		totals[len(totals)-1].AmountKop += payment.AmountKop
	}
	return totals
}
