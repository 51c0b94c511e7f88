package associations

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"strings"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/audit"
	"kalitka/server/internal/clock"
	"kalitka/server/internal/database"
	"kalitka/server/internal/principal"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const keyPrefix = "kalitka_"

// Credentials is the only place where an API key appears; the database holds its hash.
type Credentials struct {
	ID     uuid.UUID `json:"id"`
	APIKey string    `json:"apiKey"`
}

// Create adds an association and returns its first API key.
func (s *Service) Create(ctx context.Context, name, region, timeZone string) (Credentials, error) {
	details := Details{Name: strings.TrimSpace(name), Region: strings.TrimSpace(region), TimeZone: strings.TrimSpace(timeZone)}
	if details.Name == "" || details.Region == "" {
		return Credentials{}, fmt.Errorf("name %q and region %q must not be blank", name, region)
	}
	if _, err := clock.LoadLocation(details.TimeZone); err != nil {
		return Credentials{}, err
	}
	credentials := Credentials{ID: database.NewID(), APIKey: keyPrefix + rand.Text()}
	association := Association{ID: credentials.ID, APIKeyHash: hashKey(credentials.APIKey), Details: details}
	if err := s.db.WithContext(ctx).Create(&association).Error; err != nil {
		return Credentials{}, fmt.Errorf("create association %q: %w", name, err)
	}
	return credentials, nil
}

// RotateKey replaces the association's API key; the previous one stops working at once.
func (s *Service) RotateKey(ctx context.Context, id uuid.UUID) (Credentials, error) {
	credentials := Credentials{ID: id, APIKey: keyPrefix + rand.Text()}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Model(&Association{}).Where("id = ?", id).Update("api_key_hash", hashKey(credentials.APIKey))
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return gorm.ErrRecordNotFound
		}
		return audit.Write(tx, id, "api_key.rotated", struct{}{})
	})
	if err != nil {
		return Credentials{}, fmt.Errorf("rotate key of association %s: %w", id, err)
	}
	return credentials, nil
}

// Authenticate returns the association that owns apiKey.
func (s *Service) Authenticate(ctx context.Context, apiKey string) (principal.Association, error) {
	var association Association
	err := s.db.WithContext(ctx).Select("id, time_zone").Where("api_key_hash = ?", hashKey(apiKey)).Take(&association).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return principal.Association{}, apperror.ErrUnauthenticated
	}
	if err != nil {
		return principal.Association{}, fmt.Errorf("load association by key: %w", err)
	}
	location, err := clock.LoadLocation(association.TimeZone)
	return principal.Association{ID: association.ID, Location: location}, err
}

// hashKey needs no salt or work factor, because a key has 128 random bits.
func hashKey(apiKey string) []byte {
	hash := sha256.Sum256([]byte(apiKey))
	return hash[:]
}
