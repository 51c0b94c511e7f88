package auth

import (
	"context"
	"errors"
	"fmt"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/associations"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/realtime"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

type accountRow struct {
	User
	Membership
}

// GetAccount returns the user's login, register entry and association.
func (s *Service) GetAccount(ctx context.Context, user principal.User) (memberapi.Account, error) {
	db := s.db.WithContext(ctx)
	var row accountRow
	err := db.Table("users").Select("users.*, members.full_name, members.can_vote").
		Joins("LEFT JOIN members ON members.id = ?", user.MemberID).Where("users.id = ?", user.ID).Take(&row).Error
	if err != nil {
		return memberapi.Account{}, convertLoadError(err, user.ID)
	}
	if !user.IsMember() {
		return BuildAccount(row.User, nil), nil
	}
	association, err := associations.Load(db, user.AssociationID)
	if err != nil {
		return memberapi.Account{}, err
	}
	row.Association = associations.ToAPIAssociation(association, s.clock.Now().In(user.Location))
	return BuildAccount(row.User, &row.Membership), nil
}

// UpdateAccount changes the preferences that update names, and returns the account.
func (s *Service) UpdateAccount(ctx context.Context, user principal.User, update memberapi.AccountUpdate) (memberapi.Account, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Exec("UPDATE users SET notifications_enabled = coalesce(?, notifications_enabled), locale = coalesce(?, locale) WHERE id = ?",
			update.NotificationsEnabled, update.Locale, user.ID).Error
		if err != nil {
			return fmt.Errorf("update user %s: %w", user.ID, err)
		}
		return realtime.PublishUserChange(tx, memberapi.ResourceMe, []uuid.UUID{user.ID})
	})
	if err != nil {
		return memberapi.Account{}, err
	}
	return s.GetAccount(ctx, user)
}

// DeleteAccount removes the login. The schema's ON DELETE rules remove what belongs to it, and
// keep the association's records.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID, password string) error {
	user, err := s.loadUser(ctx, userID)
	if err != nil {
		return err
	}
	if err := s.verifyPassword(ctx, user, password); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockVerifiedUser(tx, user); err != nil {
			return err
		}
		if err := revokeSessions(tx, userID); err != nil {
			return err
		}
		if err := tx.Where("id = ?", userID).Delete(&User{}).Error; err != nil {
			return fmt.Errorf("delete user %s: %w", userID, err)
		}
		return nil
	})
}

func (s *Service) loadUser(ctx context.Context, userID uuid.UUID) (User, error) {
	var user User
	err := s.db.WithContext(ctx).Where("id = ?", userID).Take(&user).Error
	return user, convertLoadError(err, userID)
}

// convertLoadError treats a user who was deleted during the request as signed out.
func convertLoadError(err error, userID uuid.UUID) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.ErrUnauthenticated
	}
	if err != nil {
		return fmt.Errorf("load user %s: %w", userID, err)
	}
	return nil
}
