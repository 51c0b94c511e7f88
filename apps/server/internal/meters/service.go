// Package meters holds meters and their readings.
//
// Every write of a reading first locks its meter's row, so a rule is checked against readings that
// cannot change before the commit.
package meters

import (
	"fmt"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/clock"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/realtime"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

var forUpdate = clause.Locking{Strength: clause.LockingStrengthUpdate}

// Service reads and writes meters.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// findOptional returns the first row of query, or nil if it has none.
func findOptional[Row any](query *gorm.DB) (*Row, error) {
	var rows []Row
	if err := query.Limit(1).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("load %T: %w", rows, err)
	}
	if len(rows) == 0 {
		return nil, nil
	}
	return &rows[0], nil
}

// findRequired returns the first row of query, or apperror.ErrNotFound.
func findRequired[Row any](query *gorm.DB) (*Row, error) {
	row, err := findOptional[Row](query)
	if err == nil && row == nil {
		return nil, apperror.ErrNotFound
	}
	return row, err
}

func selectAcceptedReadings(tx *gorm.DB, meterID uuid.UUID) *gorm.DB {
	return tx.Where("meter_id = ? AND status = 'accepted'", meterID)
}

func publishMeterChange(tx *gorm.DB, meter Meter) error {
	return realtime.PublishPlotChange(tx, memberapi.ResourceMeters, meter.AssociationID, []uuid.UUID{meter.PlotID})
}
