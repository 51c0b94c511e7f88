// Package billing holds accruals, penalties and payments, and computes debts from them on read.
package billing

import (
	"time"

	"kalitka/server/internal/batch"
	"kalitka/server/internal/memberapi"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// AccrualTerms are the columns that an accrual and its balance share.
type AccrualTerms struct {
	PlotID        uuid.UUID
	Period        time.Time
	PeriodKind    memberapi.PeriodKind
	Item          string
	Category      memberapi.AccrualCategory
	AmountKop     int64
	DueDate       time.Time
	FormulaText   string
	FormulaInputs []memberapi.FormulaInput `gorm:"serializer:json"`
}

// Accrual is a charge to a plot. A negative amount is a recalculation.
type Accrual struct {
	batch.Record
	AccrualTerms
}

// AccrualBalance is a row of the accrual_balances view.
type AccrualBalance struct {
	ID uuid.UUID
	AccrualTerms
	PenaltyKop     int64
	PaidKop        int64
	OutstandingKop int64
}

// Penalty is stored as the board posted it, and never recomputed.
type Penalty struct {
	AccrualID uuid.UUID
	PlotID    uuid.UUID
	Position  int
	FromDate  time.Time
	ToDate    time.Time
	Days      int
	RatePct   decimal.Decimal
	BaseKop   *int64
	AmountKop int64
}

// Payment is money that the board has posted to a plot.
type Payment struct {
	batch.Record
	PlotID    uuid.UUID
	Date      time.Time
	AmountKop int64
	Source    string
}

// Allocation is the part of a payment that pays one accrual.
type Allocation struct {
	AccrualID uuid.UUID
	PaymentID uuid.UUID
	PlotID    uuid.UUID
	AmountKop int64
}
