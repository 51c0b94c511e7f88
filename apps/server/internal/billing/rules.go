package billing

import (
	"time"

	"kalitka/server/internal/memberapi"
)

// CapOverdue limits the past-due sum to the debt, so that a recalculation cancels it too.
func CapOverdue(pastDueKop, debtKop int64) int64 {
	return max(min(pastDueKop, debtKop), 0)
}

// GetPeriodStart returns the first day of the month, quarter or year that contains date.
func GetPeriodStart(date time.Time, kind memberapi.PeriodKind) time.Time {
	month := date.Month()
	switch kind {
	case memberapi.PeriodKindYear:
		month = time.January
	case memberapi.PeriodKindQuarter:
		month -= (month - 1) % 3
	case memberapi.PeriodKindMonth:
	}
	return time.Date(date.Year(), month, 1, 0, 0, 0, 0, time.UTC)
}
