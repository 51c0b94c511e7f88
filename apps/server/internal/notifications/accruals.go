package notifications

import (
	"context"
	"fmt"
	"time"

	"kalitka/server/internal/associations"
	"kalitka/server/internal/clock"
	"kalitka/server/internal/database"
	"kalitka/server/internal/i18n"
	"kalitka/server/internal/mail"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const kindAccrualDigest mail.Kind = "accrual_digest"

const maxDigestLines = 20

type digestLine struct {
	AssociationName string
	PlotNumber      string
	Item            string
	AmountKop       int64
	DueDate         time.Time
}

// QueueAccrualDigests queues one mail for each owner of the plots of newAccrualIDs. An accrual that
// is already past its due date is imported history, and is left out.
func QueueAccrualDigests(tx *gorm.DB, associationID uuid.UUID, newAccrualIDs []uuid.UUID, now time.Time) error {
	if len(newAccrualIDs) == 0 {
		return nil
	}
	association, err := associations.Load(tx, associationID)
	if err != nil {
		return err
	}
	location, err := clock.LoadLocation(association.TimeZone)
	if err != nil {
		return err
	}
	var entries []mail.Entry
	err = joinOwners(tx, newAccrualIDs).Joins(subscribedUsers).Where("accruals.due_date >= ?", clock.GetDate(now, location)).
		Select("users.id AS user_id, jsonb_agg(accruals.id) AS record_ids, ?::text AS kind", kindAccrualDigest).
		Group("users.id").Find(&entries).Error
	if err != nil {
		return fmt.Errorf("list recipients of %d accruals: %w", len(newAccrualIDs), err)
	}
	return mail.Queue(tx, now, entries...)
}

func (s *Service) composeAccrualDigest(ctx context.Context, recipient mail.Recipient, accrualIDs []uuid.UUID) (*mail.Message, error) {
	var lines []digestLine
	err := joinOwners(s.db.WithContext(ctx), accrualIDs).Where("members.user_id = ?", recipient.ID).
		Joins("JOIN plots ON plots.id = accruals.plot_id JOIN associations ON associations.id = accruals.association_id").
		Select("associations.name AS association_name, plots.number AS plot_number, accruals.item, accruals.amount_kop, accruals.due_date").
		Order("plots.number, accruals.due_date, accruals.id").Find(&lines).Error
	if err != nil {
		return nil, fmt.Errorf("load %d accruals of user %s: %w", len(accrualIDs), recipient.ID, err)
	}
	if len(lines) == 0 {
		return nil, nil
	}
	var details []string
	for _, line := range lines[:min(len(lines), maxDigestLines)] {
		details = append(details, formatDigestLine(line, recipient.Locale))
	}
	if omittedCount := len(lines) - maxDigestLines; omittedCount > 0 {
		details = append(details, i18n.Translate(recipient.Locale, "accrual_digest_more", map[string]any{"Count": omittedCount}))
	}
	return buildMessage(recipient, kindAccrualDigest, map[string]any{"Association": lines[0].AssociationName}, details...), nil
}

func joinOwners(db *gorm.DB, accrualIDs []uuid.UUID) *gorm.DB {
	return db.Table("accruals").Where("accruals.id = ANY(?)", database.ToArray(accrualIDs)).
		Joins("JOIN plot_ownerships ON plot_ownerships.plot_id = accruals.plot_id JOIN members ON members.id = plot_ownerships.member_id")
}

func formatDigestLine(line digestLine, locale i18n.Locale) string {
	messageID := "accrual_digest_charge"
	if line.AmountKop < 0 {
		messageID = "accrual_digest_recalculation"
	}
	return i18n.Translate(locale, messageID, map[string]any{
		"Plot": line.PlotNumber, "Item": line.Item, "Amount": FormatMoney(line.AmountKop, locale), "DueDate": formatDate(line.DueDate, locale),
	})
}
