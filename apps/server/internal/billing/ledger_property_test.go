package billing_test

import (
	"flag"
	"fmt"
	"testing"

	"kalitka/server/internal/apitest"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

// ledger is a random plot history, with the sums that it must produce.
type ledger struct {
	accruals, payments  []object
	debtKop, advanceKop int64
}

func drawLedger(t *rapid.T, plotNumber string) ledger {
	var drawn ledger
	accrualCount := rapid.IntRange(0, 6).Draw(t, "accrualCount")
	for index := range accrualCount {
		amountKop := rapid.Int64Range(-100000, 100000000).Draw(t, "amountKop")
		drawn.debtKop += amountKop
		penalties := []object{}
		for _, penaltyKop := range rapid.SliceOfN(rapid.Int64Range(0, 50000), 0, 3).Draw(t, "penalties") {
			penalties = append(penalties, object{"from": "2026-07-01", "to": "2026-07-20", "days": 20, "ratePct": "0.1", "amountKop": penaltyKop})
			drawn.debtKop += penaltyKop
		}
		drawn.accruals = append(drawn.accruals, apitest.BuildAccrual(fmt.Sprint(plotNumber, "/", index), plotNumber, amountKop, object{"penalties": penalties}))
	}
	for index := range rapid.IntRange(0, 4).Draw(t, "paymentCount") {
		advanceKop := rapid.Int64Range(1, 100000).Draw(t, "advanceKop")
		drawn.advanceKop += advanceKop
		amountKop, allocations := advanceKop, map[string]int64{}
		for accrualIndex := range accrualCount {
			if allocatedKop := rapid.Int64Range(0, 1000000).Draw(t, "allocatedKop"); allocatedKop > 0 {
				allocations[fmt.Sprint(plotNumber, "/", accrualIndex)] = allocatedKop
				amountKop += allocatedKop
				drawn.debtKop -= allocatedKop
			}
		}
		drawn.payments = append(drawn.payments, apitest.BuildPayment(fmt.Sprint(plotNumber, "/", index), plotNumber, amountKop, allocations))
	}
	return drawn
}

func TestRandomLedger_BreakdownsAddUpToDebt(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "20270111"))
	require.NoError(t, flag.Set("rapid.checks", "30"))
	_, board, member := setUp(t)
	ledgerCount := 0

	rapid.Check(t, func(t *rapid.T) {
		ledgerCount++
		plotNumber := fmt.Sprint("random-", ledgerCount)
		drawn := drawLedger(t, plotNumber)
		board.PutMember("anna@example.com", plotNumber)
		board.Put("accruals", drawn.accruals...)
		board.Put("payments", drawn.payments...)

		var totalKop int64
		for _, accrual := range listAccruals(member, "").Items {
			breakdown := getBreakdown(member, accrual)
			linesKop := breakdown.Accrual.AmountKop
			for _, penalty := range breakdown.Penalties {
				linesKop += penalty.AmountKop
			}
			for _, allocation := range breakdown.Allocations {
				linesKop -= allocation.AmountKop
			}
			require.Equal(t, linesKop, breakdown.OutstandingKop)
			require.Equal(t, linesKop, accrual.OutstandingKop)
			totalKop += linesKop
		}
		plot := member.ListPlots()[0]
		require.Equal(t, totalKop, plot.DebtKop)
		require.Equal(t, drawn.debtKop, plot.DebtKop)
		require.Equal(t, drawn.advanceKop, plot.AdvanceKop)
	})
}
