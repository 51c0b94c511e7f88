// Package register holds an association's plots, their owners and their paper documents, and links
// users to register entries.
package register

import (
	"kalitka/server/internal/clock"

	"gorm.io/gorm"
)

// Service writes the register.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}
