package main

import (
	"errors"
	"fmt"
	"strings"

	"kalitka/server/internal/database"
	"kalitka/server/internal/recordsapi"
	"kalitka/server/internal/register"
	"kalitka/server/internal/votes"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"
)

// recordStore stands in for a platform's own records, which the records API does not read back.
// It only reads the server's database; every write goes through the API.
type recordStore struct {
	db            *gorm.DB
	associationID uuid.UUID
}

type debt struct {
	ExternalID     string
	OutstandingKop int64
}

type meter struct {
	ExternalID string
	Serial     string
	LastValue  decimal.Decimal
}

func (r recordStore) query() *gorm.DB {
	return r.db.Where("association_id = ?", r.associationID)
}

// findPlot returns the plot that has number. An empty number selects the first plot with an owner.
func (r recordStore) findPlot(number string) (register.Plot, error) {
	query := r.query().Where("id IN (SELECT plot_id FROM plot_ownerships JOIN members ON members.id = member_id WHERE user_id IS NOT NULL)")
	if number != "" {
		query = r.query().Where("number = ?", strings.TrimSpace(number))
	}
	var plot register.Plot
	err := query.Order("number").Take(&plot).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return plot, fmt.Errorf("no plot matches --plot %q", number)
	}
	return plot, err
}

func (r recordStore) listPlotsByNumber(numbers []string) ([]register.Plot, error) {
	var plots []register.Plot
	err := r.query().Where("number = ANY(?)", database.ToArray(numbers)).Find(&plots).Error
	return plots, err
}

// listDebts returns the plot's accruals that have an outstanding sum, earliest due date first.
func (r recordStore) listDebts(plotID uuid.UUID) ([]debt, error) {
	var debts []debt
	err := r.db.Raw(`
		SELECT external_id, outstanding_kop FROM accrual_balances JOIN accruals USING (id)
		WHERE accruals.plot_id = ? AND outstanding_kop <> 0 ORDER BY accruals.due_date, id`, plotID).Scan(&debts).Error
	return debts, err
}

func (r recordStore) listDocuments(plotID uuid.UUID) ([]register.Document, error) {
	var documents []register.Document
	err := r.query().Where("plot_id = ?", plotID).Order("id").Find(&documents).Error
	return documents, err
}

func (r recordStore) loadMember(externalID string) (recordsapi.MemberRecord, error) {
	var member register.Member
	if err := r.query().Where("external_id = ?", externalID).Take(&member).Error; err != nil {
		return recordsapi.MemberRecord{}, fmt.Errorf("load member %q: %w", externalID, err)
	}
	record := recordsapi.MemberRecord{ExternalID: externalID, Email: member.Email, FullName: member.FullName, Phone: member.Phone, CanVote: &member.CanVote}
	err := r.db.Model(&register.Plot{}).Where("id IN (SELECT plot_id FROM plot_ownerships WHERE member_id = ?)", member.ID).
		Pluck("external_id", &record.PlotExternalIds).Error
	return record, err
}

// listMeters returns the plot's meters that take readings, oldest first.
func (r recordStore) listMeters(plotID uuid.UUID) ([]meter, error) {
	var meters []meter
	err := r.db.Raw(`
		SELECT external_id, serial, coalesce((
			SELECT value FROM readings WHERE meter_id = meters.id AND status = 'accepted' ORDER BY date DESC, sort_id DESC LIMIT 1
		), 0) AS last_value
		FROM meters WHERE plot_id = ? AND NOT archived ORDER BY id`, plotID).Scan(&meters).Error
	return meters, err
}

// listOpenVotes returns the open votes, earliest closing time first.
func (r recordStore) listOpenVotes() ([]votes.Vote, error) {
	var openVotes []votes.Vote
	err := r.query().Where("status = ?", recordsapi.VoteStatusOpen).Order("closes_at").Find(&openVotes).Error
	return openVotes, err
}
