package billing

import (
	"context"
	"fmt"

	"kalitka/server/internal/clock"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/principal"

	"github.com/google/uuid"
)

// PlotBalance is a plot with its sums and its paper documents.
type PlotBalance struct {
	ID         uuid.UUID
	Number     string
	AreaM2     string
	DebtKop    int64
	PastDueKop int64
	AdvanceKop int64
	Documents  []memberapi.PaperDocument `gorm:"serializer:json"`
}

const plotBalancesQuery = `
	SELECT plots.id, plots.number, trim_scale(plots.area_m2)::text AS area_m2, ledger.debt_kop, ledger.past_due_kop,
		(SELECT coalesce(sum(amount_kop), 0) FROM payments WHERE plot_id = plots.id)::bigint - ledger.paid_kop AS advance_kop,
		(SELECT coalesce(json_agg(json_build_object(
			'id', id, 'title', title, 'received', received_at IS NOT NULL, 'receivedAt', received_at) ORDER BY id), '[]')
			FROM documents WHERE plot_id = plots.id) AS documents
	FROM plot_ownerships
	JOIN plots ON plots.id = plot_ownerships.plot_id
	CROSS JOIN LATERAL (
		SELECT coalesce(sum(outstanding_kop), 0)::bigint AS debt_kop,
			coalesce(sum(outstanding_kop) FILTER (WHERE due_date < ?), 0)::bigint AS past_due_kop,
			coalesce(sum(paid_kop), 0)::bigint AS paid_kop
		FROM accrual_balances WHERE plot_id = plots.id
	) AS ledger
	WHERE plot_ownerships.member_id = ?
	ORDER BY plots.number, plots.id`

// ListPlots returns the user's plots in natural order.
func (s *Service) ListPlots(ctx context.Context, user principal.User) ([]PlotBalance, error) {
	var plots []PlotBalance
	today := clock.GetDate(s.clock.Now(), user.Location)
	if err := s.db.WithContext(ctx).Raw(plotBalancesQuery, today, user.MemberID).Find(&plots).Error; err != nil {
		return nil, fmt.Errorf("list plots of member %s: %w", user.MemberID, err)
	}
	return plots, nil
}
