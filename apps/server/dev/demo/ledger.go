package demo

import (
	"fmt"

	"kalitka/server/internal/recordsapi"

	"github.com/oapi-codegen/runtime/types"
)

// tariff prices one kind of accrual as a rate times a quantity.
type tariff struct {
	item                          string
	category                      recordsapi.AccrualCategory
	periodKind                    recordsapi.PeriodKind
	formulaText                   string
	rateKop                       int64
	rateLabel, rateText, rateUnit string
	quantityLabel, quantityUnit   string
}

func (t tariff) buildAccrual(plotNumber string, quantity int64, period, dueDate types.Date) recordsapi.AccrualRecord {
	return recordsapi.AccrualRecord{
		PlotExternalID: plotNumber, Item: t.item, Category: &t.category, Period: period, PeriodKind: &t.periodKind,
		AmountKop: t.rateKop * quantity, DueDate: dueDate, FormulaText: t.formulaText,
		FormulaInputs: &[]recordsapi.FormulaInput{
			{Label: t.rateLabel, Value: t.rateText, Unit: &t.rateUnit},
			{Label: t.quantityLabel, Value: fmt.Sprint(quantity), Unit: &t.quantityUnit},
		},
	}
}

// buildPenalty charges 0.1% of baseKop for each of dayCount days, starting on from.
func buildPenalty(from types.Date, dayCount int, baseKop int64) recordsapi.PenaltyRecord {
	return recordsapi.PenaltyRecord{
		From: from, To: addDays(from, dayCount-1), Days: dayCount,
		RatePct: "0.1", BaseKop: &baseKop, AmountKop: baseKop * int64(dayCount) / 1000,
	}
}

func (a *Association) addPlot(number, areaM2 string) {
	a.Plots = append(a.Plots, recordsapi.PlotRecord{ExternalID: number, Number: number, AreaM2: areaM2})
}

func (a *Association) addMember(email, fullName string, plotNumbers ...string) {
	a.Members = append(a.Members, recordsapi.MemberRecord{
		ExternalID: fmt.Sprintf("member-%d", len(a.Members)+1), Email: &email, FullName: fullName, PlotExternalIds: plotNumbers,
	})
}

// addDocument adds a paper document; receivedAt is nil for a missing one.
func (a *Association) addDocument(plotNumber, title string, receivedAt *types.Date) {
	a.Documents = append(a.Documents, recordsapi.DocumentRecord{
		ExternalID: fmt.Sprintf("document-%d", len(a.Documents)+1), PlotExternalID: plotNumber, Title: title, ReceivedAt: receivedAt,
	})
}

// addAccrual returns the accrual with its external ID.
func (a *Association) addAccrual(accrual recordsapi.AccrualRecord) recordsapi.AccrualRecord {
	accrual.ExternalID = fmt.Sprintf("accrual-%d", len(a.Accruals)+1)
	a.Accruals = append(a.Accruals, accrual)
	return accrual
}

// addPayment pays accrual. The part of amountKop above the accrual's amount is an advance.
func (a *Association) addPayment(accrual recordsapi.AccrualRecord, amountKop int64, date types.Date, source string) {
	a.Payments = append(a.Payments, recordsapi.PaymentRecord{
		ExternalID: fmt.Sprintf("payment-%d", len(a.Payments)+1), PlotExternalID: accrual.PlotExternalID,
		Date: date, AmountKop: amountKop, Source: source,
		Allocations: &[]recordsapi.AllocationRecord{{AccrualExternalID: accrual.ExternalID, AmountKop: min(amountKop, accrual.AmountKop)}},
	})
}

// addPaidAccrual adds an accrual that was paid in full a few days before it was due.
func (a *Association) addPaidAccrual(accrual recordsapi.AccrualRecord, source string) {
	daysEarly := 2 + len(a.Accruals)%6
	a.addPayment(a.addAccrual(accrual), accrual.AmountKop, addDays(accrual.DueDate, -daysEarly), source)
}
