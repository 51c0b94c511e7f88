// Package meters holds meters and their readings.
package meters

import (
	"kalitka/server/internal/clock"

	"gorm.io/gorm"
)

// Service reads and writes meters.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}
