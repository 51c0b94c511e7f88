package fake

// This file stands in for the sums and views of the real server's SQL, which has no Go form to call.
// TestContract compares every result with PostgreSQL's.

import (
	"slices"
	"strings"
	"time"

	"kalitka/server/internal/batch"
	"kalitka/server/internal/billing"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/meters"
	"kalitka/server/internal/news"
	"kalitka/server/internal/recordsapi"

	"golang.org/x/text/unicode/norm"
)

// updateAccrualBalance stands in for accrual_balances.
func updateAccrualBalance(accrual *billing.Breakdown) {
	accrual.PenaltyKop, accrual.PaidKop = 0, 0
	for _, penalty := range accrual.Penalties {
		accrual.PenaltyKop += penalty.AmountKop
	}
	for _, allocation := range accrual.Allocations {
		accrual.PaidKop += allocation.AmountKop
	}
	accrual.OutstandingKop = accrual.AmountKop + accrual.PenaltyKop - accrual.PaidKop
}

// buildPlotBalance stands in for billing's plotBalancesQuery.
func buildPlotBalance(plot *plot, today time.Time) billing.PlotBalance {
	balance := billing.PlotBalance{ID: plot.id, Number: plot.number, AreaM2: plot.areaM2, Documents: append([]memberapi.PaperDocument{}, plot.documents...)}
	for _, accrual := range plot.accruals {
		balance.DebtKop += accrual.OutstandingKop
		balance.AdvanceKop -= accrual.PaidKop
		if accrual.DueDate.Before(today) {
			balance.PastDueKop += accrual.OutstandingKop
		}
	}
	for _, payment := range plot.payments {
		balance.AdvanceKop += payment.AmountKop
	}
	return balance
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

// buildReadingHistory stands in for reading_history. The history has the newest reading first.
func buildReadingHistory(meter *meter) (meters.MeterSummary, []meters.HistoryEntry) {
	summary := meters.MeterSummary{Meter: meter.Meter}
	history := convert.MapSlice(meter.readings, func(reading meters.Reading) meters.HistoryEntry {
		entry, previous := meters.HistoryEntry{Reading: reading}, summary.LastAccepted
		if previous != nil && reading.Status != memberapi.ReadingStatusRejected && !reading.Value.LessThan(previous.Value) {
			entry.Consumption = new(reading.Value.Sub(previous.Value))
		}
		if summary.Latest = &entry; reading.Status == memberapi.ReadingStatusAccepted {
			summary.LastAccepted = &entry
		}
		return entry
	})
	slices.Reverse(history)
	return summary, history
}

// buildNewsFeed stands in for news_feed.
func buildNewsFeed(association *association) []news.Item {
	feed := slices.Clone(association.news)
	if association.AboutText != nil {
		feed = append(feed, news.Item{
			Record: batch.Record{ID: association.ID}, Type: recordsapi.NewsTypeAbout, Body: *association.AboutText, PublishedAt: *association.AboutUpdatedAt,
		})
	}
	return sortNewestFirst(feed, func(item news.Item) time.Time { return item.PublishedAt })
}

// foldSearchText stands in for fold_search_text.
func foldSearchText(text string) string {
	return strings.ReplaceAll(strings.ToLower(norm.NFC.String(text)), "ё", "е")
}
