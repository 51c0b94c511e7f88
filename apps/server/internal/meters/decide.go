package meters

import (
	"context"
	"fmt"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/audit"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/pagination"
	"kalitka/server/internal/recordsapi"
	"kalitka/server/internal/register"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Submission is a member's reading as the board sees it. Author is nil once the account is deleted.
type Submission struct {
	Reading
	MeterExternalID string
	PlotExternalID  string
	Author          *recordsapi.Author `gorm:"serializer:json"`
}

// ListSubmissions returns one page of members' readings, newest first, of any status if status is nil.
func (s *Service) ListSubmissions(ctx context.Context, associationID uuid.UUID, status *recordsapi.ReadingStatus, request pagination.Request) (pagination.Page[Submission], error) {
	query := selectSubmissions(s.db.WithContext(ctx), associationID).Where("NOT is_replaced")
	if status != nil {
		query = query.Where("status = ?", *status)
	}
	return pagination.Load(query, request, "submitted_at", "sort_id", func(submission Submission) pagination.Cursor {
		return pagination.Cursor{Time: submission.SubmittedAt, ID: submission.SortID}
	})
}

// DecideReading accepts a sent reading, or rejects a sent or accepted one. A repeat changes nothing.
func (s *Service) DecideReading(ctx context.Context, associationID, readingID uuid.UUID, decision recordsapi.ReadingDecision) (*Submission, error) {
	if decision.Status == recordsapi.ReadingDecisionStatusAccepted {
		decision.Reason = nil
	} else if decision.Reason == nil {
		violations := apperror.Violations{{Field: "reason", Code: "field_required"}}
		return nil, violations.Err()
	}
	var submission *Submission
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		meter, err := findRequired[Meter](tx.Clauses(forUpdate).
			Where("association_id = ? AND id = (SELECT meter_id FROM readings WHERE id = ?)", associationID, readingID))
		if err != nil {
			return err
		}
		// A separate statement sees a replacement that committed while this one waited for the lock.
		submission, err = findRequired[Submission](selectSubmissions(tx, associationID).Where("readings.id = ?", readingID))
		if err != nil {
			return err
		}
		return applyDecision(tx, *meter, &submission.Reading, memberapi.ReadingStatus(decision.Status), decision.Reason)
	})
	if err != nil {
		return nil, fmt.Errorf("decide reading %s: %w", readingID, err)
	}
	return submission, nil
}

func applyDecision(tx *gorm.DB, meter Meter, reading *Reading, status memberapi.ReadingStatus, reason *string) error {
	switch {
	case reading.IsReplaced:
		return apperror.New(apperror.Conflict, "reading_replaced")
	case reading.Status == status && (reason == nil || *reason == *reading.Reason):
		return nil
	case reading.Status == memberapi.ReadingStatusRejected:
		// The member may have sent another reading for that day since.
		return apperror.New(apperror.Conflict, "reading_already_rejected")
	case status == memberapi.ReadingStatusAccepted:
		if err := checkSequence(tx, *reading); err != nil {
			return err
		}
	}
	err := audit.Write(tx, meter.AssociationID, "reading.decided", map[string]any{
		"readingId": reading.ID, "meterExternalId": meter.ExternalID, "value": reading.Value,
		"previousStatus": reading.Status, "status": status, "reason": reason,
	})
	if err != nil {
		return err
	}
	reading.Status, reading.Reason = status, reason
	if err := tx.Model(&Reading{}).Where("id = ?", reading.ID).Updates(map[string]any{"status": status, "reason": reason}).Error; err != nil {
		return fmt.Errorf("set status %s: %w", status, err)
	}
	return publishMeterChange(tx, meter)
}

// checkSequence is needed because other readings may have been accepted since this one was sent.
func checkSequence(tx *gorm.DB, reading Reading) error {
	previous, err := findOptional[Reading](selectAcceptedReadings(tx, reading.MeterID).
		Where("(date, sort_id) < (?, ?)", reading.Date, reading.SortID).Order(newestFirst))
	if err != nil {
		return err
	}
	next, err := findOptional[Reading](selectAcceptedReadings(tx, reading.MeterID).
		Where("(date, sort_id) > (?, ?)", reading.Date, reading.SortID).Order("date, sort_id"))
	if err != nil {
		return err
	}
	return CheckAcceptance(previous, next, reading.Value)
}

func selectSubmissions(db *gorm.DB, associationID uuid.UUID) *gorm.DB {
	return db.Table("readings").
		Select("readings.*, meters.external_id AS meter_external_id, plots.external_id AS plot_external_id, "+register.BuildAuthorColumn("submitter")).
		Joins("CROSS JOIN LATERAL (SELECT readings.submitted_by AS user_id, readings.association_id) AS submitter").
		Joins("JOIN meters ON meters.id = readings.meter_id JOIN plots ON plots.id = meters.plot_id").
		Where("readings.association_id = ? AND readings.external_id IS NULL", associationID)
}
