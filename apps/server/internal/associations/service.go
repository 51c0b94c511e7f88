package associations

import (
	"context"
	"fmt"
	"reflect"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/audit"
	"kalitka/server/internal/batch"
	"kalitka/server/internal/clock"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/realtime"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Service reads and writes associations.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// Load returns the association with the given id.
func Load(tx *gorm.DB, id uuid.UUID) (Association, error) {
	var association Association
	if err := tx.Where("id = ?", id).Take(&association).Error; err != nil {
		return Association{}, fmt.Errorf("load association %s: %w", id, err)
	}
	return association, nil
}

// ReplaceDetails stores details after checking the time zone and the bank details.
func (s *Service) ReplaceDetails(ctx context.Context, id uuid.UUID, details Details) error {
	var violations apperror.Violations
	if _, err := clock.LoadLocation(details.TimeZone); err != nil {
		violations.Add("timeZone", "time_zone_unknown", nil)
	}
	checkBankDetails(details.BankDetails, &violations)
	if err := violations.Err(); err != nil {
		return err
	}
	return batch.RunLocked(ctx, s.db, id, func(tx *gorm.DB) error {
		previous, err := Load(tx, id)
		if err != nil || reflect.DeepEqual(previous.Details, details) {
			return err
		}
		return s.storeDetails(tx, previous, details)
	})
}

func (s *Service) storeDetails(tx *gorm.DB, previous Association, details Details) error {
	updated := previous
	updated.Details = details
	if !reflect.DeepEqual(previous.AboutText, details.AboutText) {
		updated.AboutUpdatedAt = new(s.clock.Now())
		if err := realtime.PublishAssociationChange(tx, memberapi.ResourceNews, previous.ID); err != nil {
			return err
		}
	}
	// Select("*") also writes the cleared fields, which a struct update would skip.
	if err := tx.Model(&updated).Select("*").Omit("id", "api_key_hash").Updates(updated).Error; err != nil {
		return fmt.Errorf("update association %s: %w", previous.ID, err)
	}
	if !reflect.DeepEqual(previous.BankDetails, details.BankDetails) {
		change := map[string]BankDetails{"before": previous.BankDetails, "after": details.BankDetails}
		if err := audit.Write(tx, previous.ID, "bank_details.changed", change); err != nil {
			return err
		}
	}
	return realtime.PublishAssociationChange(tx, memberapi.ResourceMe, previous.ID)
}
