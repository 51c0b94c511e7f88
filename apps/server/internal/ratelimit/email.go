// Package ratelimit holds the limits of the /auth routes, which all instances share.
//
// Limits for an e-mail address guard passwords and mailboxes, so they are exact and live in
// PostgreSQL. The limit for an IP address sheds load, so it lives in Redis and lapses without it.
package ratelimit

import (
	"crypto/sha256"
	"fmt"
	"time"

	"kalitka/server/internal/apperror"

	"gorm.io/gorm"
)

// EmailLimit allows Count attempts for one e-mail address in any Window.
type EmailLimit struct {
	// Name separates this limit's attempts from those of others.
	Name      string
	Count     int64
	Window    time.Duration
	ErrorCode string
}

type attempt struct {
	KeyHash   []byte
	ExpiresAt time.Time
}

func (attempt) TableName() string { return "rate_limit_attempts" }

// RecordAttempt counts an attempt in the transaction tx, or returns a RateLimited error.
func (l EmailLimit) RecordAttempt(tx *gorm.DB, email string, now time.Time) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", l.formatKey(email)).Error; err != nil {
		return fmt.Errorf("lock attempts of limit %s: %w", l.Name, err)
	}
	keyHash := l.hashKey(email)
	var attemptCount int64
	if err := tx.Model(&attempt{}).Where("key_hash = ? AND expires_at > ?", keyHash, now).Count(&attemptCount).Error; err != nil {
		return fmt.Errorf("count attempts of limit %s: %w", l.Name, err)
	}
	if attemptCount >= l.Count {
		params := apperror.Params{"Limit": l.Count, "Minutes": int(l.Window.Minutes())}
		return &apperror.Error{Kind: apperror.RateLimited, Code: l.ErrorCode, Params: params}
	}
	if err := tx.Create(&attempt{KeyHash: keyHash, ExpiresAt: now.Add(l.Window)}).Error; err != nil {
		return fmt.Errorf("record attempt of limit %s: %w", l.Name, err)
	}
	return nil
}

// ClearAttempts restores the address's full allowance.
func (l EmailLimit) ClearAttempts(db *gorm.DB, email string) error {
	if err := db.Where("key_hash = ?", l.hashKey(email)).Delete(&attempt{}).Error; err != nil {
		return fmt.Errorf("clear attempts of limit %s: %w", l.Name, err)
	}
	return nil
}

// DeleteExpiredAttempts removes the attempts that no limit counts any more.
func DeleteExpiredAttempts(db *gorm.DB, now time.Time) error {
	if err := db.Where("expires_at <= ?", now).Delete(&attempt{}).Error; err != nil {
		return fmt.Errorf("delete expired attempts: %w", err)
	}
	return nil
}

func (l EmailLimit) formatKey(email string) string {
	return l.Name + ":" + email
}

func (l EmailLimit) hashKey(email string) []byte {
	hash := sha256.Sum256([]byte(l.formatKey(email)))
	return hash[:]
}
