package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/ratelimit"
	"kalitka/server/internal/validation"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// hashQueueTimeout is below the app's 15 s timeout, so that an overloaded server still answers.
const hashQueueTimeout = 10 * time.Second

var failedPasswordLimit = ratelimit.EmailLimit{Name: "password", Count: 10, Window: 15 * time.Minute, ErrorCode: "too_many_sign_ins"}

// acquireHashSlot bounds concurrent bcrypt work, so that a burst of sign-ins leaves processors for reads.
func (s *Service) acquireHashSlot(ctx context.Context) (release func(), err error) {
	ctx, cancel := context.WithTimeout(ctx, hashQueueTimeout)
	defer cancel()
	if err := s.hashSlots.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for a bcrypt slot: %w", errors.Join(err, apperror.New(apperror.Unavailable, "unavailable")))
	}
	return func() { s.hashSlots.Release(1) }, nil
}

func (s *Service) hashPassword(ctx context.Context, password string) (string, error) {
	release, err := s.acquireHashSlot(ctx)
	if err != nil {
		return "", err
	}
	defer release()
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), s.options.PasswordCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(passwordHash), nil
}

// verifyPassword is the one place that checks a password, so that every route shares the limit on
// failures. It counts the attempt first, because concurrent guesses would all pass a later count.
func (s *Service) verifyPassword(ctx context.Context, user User, password string) error {
	release, err := s.acquireHashSlot(ctx)
	if err != nil {
		return err
	}
	defer release()
	db := s.db.WithContext(ctx)
	err = db.Transaction(func(tx *gorm.DB) error { return failedPasswordLimit.RecordAttempt(tx, user.Email, s.clock.Now()) })
	if err != nil {
		return err
	}
	// bcrypt ignores the bytes past its limit.
	if bcrypt.CompareHashAndPassword([]byte(user.PasswordHash), []byte(password)) != nil || len(password) > validation.MaxPasswordBytes {
		return ErrWrongPassword
	}
	return failedPasswordLimit.ClearAttempts(db, user.Email)
}

// lockVerifiedUser locks a user whose password was just verified. It returns ErrWrongPassword if a
// reset has replaced that password since, so that nothing done with the old one outlives the reset.
func lockVerifiedUser(tx *gorm.DB, user User) error {
	var userIDs []uuid.UUID
	err := tx.Model(&User{}).Where("id = ? AND password_hash = ?", user.ID, user.PasswordHash).
		Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Pluck("id", &userIDs).Error
	if err != nil {
		return fmt.Errorf("lock user %s: %w", user.ID, err)
	}
	if len(userIDs) == 0 {
		return ErrWrongPassword
	}
	return nil
}
