package auth

import (
	"context"
	"fmt"

	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/realtime"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ResendConfirmation mails another confirmation link, unless the address is confirmed.
func (s *Service) ResendConfirmation(ctx context.Context, userID uuid.UUID) error {
	user, err := s.loadUser(ctx, userID)
	if err != nil || user.EmailConfirmed {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return s.queueLinkMail(tx, emailConfirmation, user.Email) })
}

// confirmEmail asks for the password, so that the owner of the address cannot activate an
// impostor's account by following the link.
func (s *Service) confirmEmail(ctx context.Context, user User, token, password string) error {
	if err := s.verifyPassword(ctx, user, password); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Model(&User{}).Where("id = ?", user.ID).Update("email_confirmed", true).Error; err != nil {
			return fmt.Errorf("confirm e-mail of user %s: %w", user.ID, err)
		}
		if err := s.consumeToken(tx, emailConfirmation, token); err != nil {
			return err
		}
		if err := tx.Where("user_id = ? AND purpose = ?", user.ID, emailConfirmation.purpose).Delete(&LinkToken{}).Error; err != nil {
			return fmt.Errorf("delete confirmation tokens of user %s: %w", user.ID, err)
		}
		return realtime.PublishUserChange(tx, memberapi.ResourceMe, []uuid.UUID{user.ID})
	})
}
