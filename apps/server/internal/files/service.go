// Package files holds uploads and their signed links.
package files

import (
	"kalitka/server/internal/clock"
	"kalitka/server/internal/storage"

	"github.com/labstack/echo/v5"
	"gorm.io/gorm"
)

// Options configures a Service. The key for file links is derived from Secret.
type Options struct {
	Storage   storage.Storage
	PublicURL string
	Secret    []byte
}

// Service stores and serves uploads.
type Service struct {
	db      *gorm.DB
	clock   clock.Clock
	options Options
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, clock clock.Clock, options Options) *Service {
	return &Service{db: db, clock: clock, options: options}
}

// ServeFile handles GET /files/:id/:name.
func (s *Service) ServeFile(*echo.Context) error {
	return echo.ErrNotFound
}
