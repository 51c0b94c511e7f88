// Package auth holds users, their passwords and their sessions.
package auth

import (
	"crypto/rand"
	"fmt"
	"time"

	"kalitka/server/internal/clock"
	"kalitka/server/internal/i18n"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
)

// User is a login. A register entry links to it through members.user_id.
type User struct {
	ID                   uuid.UUID
	Email                string
	PasswordHash         string
	EmailConfirmed       bool
	NotificationsEnabled bool
	Locale               i18n.Locale
	CreatedAt            time.Time
}

// Options configures a Service.
type Options struct {
	JWTSecret    []byte
	PasswordCost int
}

// Service signs users up, in and out.
type Service struct {
	db      *gorm.DB
	clock   clock.Clock
	options Options
	// dummyHash is compared for an unknown e-mail, so that timing does not reveal which accounts exist.
	dummyHash []byte
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, clock clock.Clock, options Options) (*Service, error) {
	dummyHash, err := bcrypt.GenerateFromPassword([]byte(rand.Text()), options.PasswordCost)
	if err != nil {
		return nil, fmt.Errorf("hash dummy password at cost %d: %w", options.PasswordCost, err)
	}
	return &Service{db: db, clock: clock, options: options, dummyHash: dummyHash}, nil
}
