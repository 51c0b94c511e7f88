// Package auth holds users, their passwords, their sessions and the links that are mailed to them.
package auth

import (
	"crypto/rand"
	"fmt"
	"runtime"
	"time"

	"kalitka/server/internal/clock"
	"kalitka/server/internal/i18n"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"
)

// processorsPerHash leaves most processors to members' reads during a burst of sign-ins.
const processorsPerHash = 4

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
	// PublicURL is the base of mailed links.
	PublicURL string
}

// Service signs users up, in and out.
type Service struct {
	db      *gorm.DB
	clock   clock.Clock
	options Options
	// dummyHash is compared for an unknown e-mail, so that timing does not reveal which accounts exist.
	dummyHash string
	hashSlots *semaphore.Weighted
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, clock clock.Clock, options Options) (*Service, error) {
	dummyHash, err := bcrypt.GenerateFromPassword([]byte(rand.Text()), options.PasswordCost)
	if err != nil {
		return nil, fmt.Errorf("hash dummy password at cost %d: %w", options.PasswordCost, err)
	}
	hashSlots := semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/processorsPerHash)))
	return &Service{db: db, clock: clock, options: options, dummyHash: string(dummyHash), hashSlots: hashSlots}, nil
}
