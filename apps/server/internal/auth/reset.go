package auth

import (
	"context"
	"fmt"
	"unicode/utf8"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/emailaddress"
	"kalitka/server/internal/validation"

	"gorm.io/gorm"
)

// minPasswordLength matches SignUpRequest in the OpenAPI file, which does not describe the reset page.
const minPasswordLength = 8

// RequestPasswordReset mails a reset link. Its result is the same for an address without an account.
func (s *Service) RequestPasswordReset(ctx context.Context, email string) error {
	email, err := emailaddress.Normalize(email)
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return s.queueLinkMail(tx, passwordReset, email) })
}

// resetPassword sets the password, confirms the address, and ends every session and link of the user.
// The account keeps its threads and applications: a member who forgot the password before confirming
// must not lose them, and an owner who evicts an impostor should see what was sent in their name.
func (s *Service) resetPassword(ctx context.Context, user User, token, password string) error {
	if err := checkNewPassword(password); err != nil {
		return err
	}
	passwordHash, err := s.hashPassword(ctx, password)
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The update comes first: its row lock orders this reset against a sign-in's lockVerifiedUser.
		err := tx.Model(&User{}).Where("id = ?", user.ID).Updates(map[string]any{"password_hash": passwordHash, "email_confirmed": true}).Error
		if err != nil {
			return fmt.Errorf("set password of user %s: %w", user.ID, err)
		}
		if err := s.consumeToken(tx, passwordReset, token); err != nil {
			return err
		}
		if err := tx.Where("user_id = ?", user.ID).Delete(&LinkToken{}).Error; err != nil {
			return fmt.Errorf("delete tokens of user %s: %w", user.ID, err)
		}
		if err := failedPasswordLimit.ClearAttempts(tx, user.Email); err != nil {
			return err
		}
		return revokeSessions(tx, user.ID)
	})
}

func checkNewPassword(password string) error {
	switch {
	case !validation.IsStorableText(password):
		return apperror.New(apperror.Invalid, "field_encoding")
	case utf8.RuneCountInString(password) < minPasswordLength:
		return &apperror.Error{Kind: apperror.Invalid, Code: "field_min_length", Params: apperror.Params{"Limit": minPasswordLength}}
	case len(password) > validation.MaxPasswordBytes:
		return apperror.New(apperror.Invalid, "field_password_bytes")
	default:
		return nil
	}
}
