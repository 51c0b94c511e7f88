package meters

import (
	"context"
	"fmt"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/clock"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/files"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/principal"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// SubmitReading stores today's reading, replacing one that is still sent. A repeat stores nothing.
func (s *Service) SubmitReading(ctx context.Context, user principal.User, request memberapi.ReadingRequest) (*HistoryEntry, error) {
	value, err := ParseValue(request.Value)
	if err != nil {
		return nil, err
	}
	reading := Reading{
		ID: convert.GetOrDefault(request.ID, database.NewID()), AssociationID: user.AssociationID,
		Measurement: Measurement{MeterID: request.MeterID, Value: value, Status: memberapi.ReadingStatusSent},
		PhotoID:     request.PhotoID, SubmittedBy: &user.ID,
	}
	var entry *HistoryEntry
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		meter, err := findOwnedMeter(tx.Clauses(forUpdate), user, request.MeterID)
		if err != nil {
			return err
		}
		stored, err := findOptional[Reading](tx.Where("id = ?", reading.ID))
		if err != nil {
			return err
		}
		if stored == nil {
			err = s.insertReading(tx, user, *meter, reading)
		} else if !isSameSubmission(*stored, reading) {
			err = apperror.ErrIDReused
		}
		if err != nil {
			return err
		}
		entry, err = findRequired[HistoryEntry](tx.Where("id = ?", reading.ID))
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("submit reading of meter %s: %w", request.MeterID, err)
	}
	return entry, nil
}

// insertReading needs the lock on meter. It takes the time under that lock, so the later write sorts later.
func (s *Service) insertReading(tx *gorm.DB, user principal.User, meter Meter, reading Reading) error {
	reading.SubmittedAt, reading.SortID = s.clock.Now(), database.NewID()
	reading.Date = clock.GetDate(reading.SubmittedAt, user.Location)
	lastAccepted, err := findOptional[Reading](selectAcceptedReadings(tx, meter.ID).Order(newestFirst))
	if err != nil {
		return err
	}
	if err := CheckSubmission(meter, lastAccepted, reading.Value, reading.Date); err != nil {
		return err
	}
	if reading.PhotoID != nil {
		if err := files.AttachToPlot(tx, *reading.PhotoID, files.NewUserUploader(user), meter.PlotID); err != nil {
			return err
		}
	}
	err = tx.Model(&Reading{}).Where("meter_id = ? AND date = ? AND status = 'sent' AND NOT is_replaced", meter.ID, reading.Date).
		Update("is_replaced", true).Error
	if err != nil {
		return fmt.Errorf("replace sent reading: %w", err)
	}
	result := tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoNothing: true}).Create(&reading)
	if result.Error != nil {
		return fmt.Errorf("insert reading %s: %w", reading.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		// A concurrent request has used the ID for another meter.
		return apperror.ErrIDReused
	}
	return publishMeterChange(tx, meter)
}

func isSameSubmission(stored, submitted Reading) bool {
	return stored.MeterID == submitted.MeterID && stored.Value.Equal(submitted.Value) &&
		isSameID(stored.PhotoID, submitted.PhotoID) && isSameID(stored.SubmittedBy, submitted.SubmittedBy)
}

func isSameID(first, second *uuid.UUID) bool {
	if first == nil || second == nil {
		return first == second
	}
	return *first == *second
}
