package billing

import (
	"context"
	"errors"
	"fmt"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/pagination"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/register"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Breakdown is an accrual with the lines that add up to its outstanding sum.
type Breakdown struct {
	AccrualBalance
	Penalties   []memberapi.Penalty    `gorm:"serializer:json"`
	Allocations []memberapi.Allocation `gorm:"serializer:json"`
}

// One statement reads one snapshot, so a concurrent batch cannot separate the lines from the sum.
const breakdownQuery = `
	SELECT accrual_balances.*,
		(SELECT coalesce(json_agg(json_build_object(
			'from', from_date, 'to', to_date, 'days', days, 'ratePct', trim_scale(rate_pct)::text,
			'baseKop', base_kop, 'amountKop', amount_kop) ORDER BY from_date, position), '[]')
			FROM penalties WHERE plot_id = accrual_balances.plot_id AND accrual_id = accrual_balances.id) AS penalties,
		(SELECT coalesce(json_agg(json_build_object(
			'paymentId', payments.id, 'date', payments.date, 'source', payments.source,
			'amountKop', allocations.amount_kop) ORDER BY payments.date, payments.id), '[]')
			FROM allocations JOIN payments ON payments.id = allocations.payment_id
			WHERE allocations.plot_id = accrual_balances.plot_id AND accrual_id = accrual_balances.id) AS allocations
	FROM accrual_balances
	WHERE id = ? AND ` + register.OwnedPlotCondition

// ListAccruals returns one page of a plot's accruals, newest period first.
func (s *Service) ListAccruals(ctx context.Context, user principal.User, plotID uuid.UUID, request pagination.Request) (pagination.Page[AccrualBalance], error) {
	db := s.db.WithContext(ctx)
	page, err := pagination.Load(selectOwnedAccruals(db, user, plotID), request, "period", "id",
		func(accrual AccrualBalance) pagination.Cursor {
			return pagination.Cursor{Time: accrual.Period, ID: accrual.ID}
		})
	if err == nil && len(page.Rows) == 0 {
		err = register.CheckOwnership(db, user.MemberID, plotID)
	}
	return page, err
}

// ListOutstandingAccruals returns all the accruals that make up a plot's debt, recalculations included.
func (s *Service) ListOutstandingAccruals(ctx context.Context, user principal.User, plotID uuid.UUID) ([]AccrualBalance, error) {
	db := s.db.WithContext(ctx)
	var accruals []AccrualBalance
	if err := selectOwnedAccruals(db, user, plotID).Where("outstanding_kop <> 0").Order("period DESC, id DESC").Find(&accruals).Error; err != nil {
		return nil, fmt.Errorf("list outstanding accruals of plot %s: %w", plotID, err)
	}
	if len(accruals) == 0 {
		return nil, register.CheckOwnership(db, user.MemberID, plotID)
	}
	return accruals, nil
}

// selectOwnedAccruals selects nothing on another member's plot, so only an empty result needs CheckOwnership.
func selectOwnedAccruals(db *gorm.DB, user principal.User, plotID uuid.UUID) *gorm.DB {
	return db.Where("plot_id = ? AND EXISTS (SELECT FROM plot_ownerships WHERE member_id = ? AND plot_id = ?)", plotID, user.MemberID, plotID)
}

// GetBreakdown explains one accrual on a plot that the user owns.
func (s *Service) GetBreakdown(ctx context.Context, user principal.User, accrualID uuid.UUID) (Breakdown, error) {
	var breakdown Breakdown
	err := s.db.WithContext(ctx).Raw(breakdownQuery, accrualID, user.MemberID).Take(&breakdown).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Breakdown{}, apperror.ErrNotFound
	}
	if err != nil {
		return Breakdown{}, fmt.Errorf("load breakdown of accrual %s: %w", accrualID, err)
	}
	return breakdown, nil
}

// LoadEventRecord returns the record of an accrual.created event.
func (s *Service) LoadEventRecord(ctx context.Context, accrualID uuid.UUID) (any, error) {
	var accrual AccrualBalance
	if err := s.db.WithContext(ctx).Where("id = ?", accrualID).Take(&accrual).Error; err != nil {
		return nil, fmt.Errorf("load accrual %s: %w", accrualID, err)
	}
	return ToAPIAccrual(accrual), nil
}
