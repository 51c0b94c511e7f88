package billing

import (
	"context"
	"fmt"

	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/pagination"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/register"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// PaymentHistory is one page of payments, with the year totals of all pages.
type PaymentHistory struct {
	pagination.Page[Payment]
	YearTotals []memberapi.YearTotal
}

// ListPayments returns the payments of one plot, or of all the user's plots if plotID is nil.
func (s *Service) ListPayments(ctx context.Context, user principal.User, plotID *uuid.UUID, request pagination.Request) (PaymentHistory, error) {
	db := s.db.WithContext(ctx)
	payments := db.Model(&Payment{}).Where(register.OwnedPlotCondition, user.MemberID)
	if plotID != nil {
		if err := register.CheckOwnership(db, user.MemberID, *plotID); err != nil {
			return PaymentHistory{}, err
		}
		payments = payments.Where("plot_id = ?", *plotID)
	}
	// A new session lets both statements start from the same conditions.
	payments = payments.Session(&gorm.Session{})

	page, err := pagination.Load(payments.Select("id, plot_id, date, amount_kop, source"), request, "date", "id",
		func(payment Payment) pagination.Cursor { return pagination.Cursor{Time: payment.Date, ID: payment.ID} })
	if err != nil {
		return PaymentHistory{}, err
	}
	yearTotals := []memberapi.YearTotal{}
	err = payments.Select("extract(year FROM date)::integer AS year, sum(amount_kop)::bigint AS amount_kop").
		Group("year").Order("year DESC").Find(&yearTotals).Error
	if err != nil {
		return PaymentHistory{}, fmt.Errorf("sum payments of member %s: %w", user.MemberID, err)
	}
	return PaymentHistory{Page: page, YearTotals: yearTotals}, nil
}
