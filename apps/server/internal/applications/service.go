// Package applications holds requests to join an association or to add a plot.
package applications

import (
	"kalitka/server/internal/clock"

	"gorm.io/gorm"
)

// Service reads and writes applications.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}
