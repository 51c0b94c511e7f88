package auth

import (
	"context"
	"errors"
	"fmt"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/database"
	"kalitka/server/internal/emailaddress"
	"kalitka/server/internal/i18n"
	"kalitka/server/internal/validation"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

var (
	errInvalidCredentials = apperror.New(apperror.Unauthenticated, "invalid_credentials")
	errEmailTaken         = apperror.NewFieldError("email", "email_taken")
)

// SignUp creates a user and a session. A repeat with the same password signs in, because on a weak
// signal the first response may be lost.
func (s *Service) SignUp(ctx context.Context, email, password string, locale i18n.Locale) (IssuedSession, error) {
	email, err := emailaddress.Normalize(email)
	if err != nil {
		return IssuedSession{}, err
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), s.options.PasswordCost)
	if err != nil {
		return IssuedSession{}, fmt.Errorf("hash password: %w", err)
	}
	user := User{
		ID: database.NewID(), Email: email, PasswordHash: string(passwordHash),
		NotificationsEnabled: true, Locale: locale, CreatedAt: s.clock.Now(),
	}
	result := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&user)
	if result.Error != nil {
		return IssuedSession{}, fmt.Errorf("create user: %w", result.Error)
	}
	if result.RowsAffected == 1 {
		return s.issueSession(ctx, user)
	}
	session, err := s.SignIn(ctx, email, password)
	if errors.Is(err, errInvalidCredentials) {
		return IssuedSession{}, errEmailTaken
	}
	return session, err
}

// SignIn checks the password and starts a session.
func (s *Service) SignIn(ctx context.Context, email, password string) (IssuedSession, error) {
	email, err := emailaddress.Normalize(email)
	if err != nil {
		return IssuedSession{}, err
	}
	var user User
	err = s.db.WithContext(ctx).Where("email = ?", email).Take(&user).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		_ = isPasswordCorrect(s.dummyHash, password)
		return IssuedSession{}, errInvalidCredentials
	}
	if err != nil {
		return IssuedSession{}, fmt.Errorf("load user by e-mail: %w", err)
	}
	if !isPasswordCorrect([]byte(user.PasswordHash), password) {
		return IssuedSession{}, errInvalidCredentials
	}
	return s.issueSession(ctx, user)
}

// isPasswordCorrect also checks the length, because bcrypt ignores bytes past its limit.
func isPasswordCorrect(passwordHash []byte, password string) bool {
	return bcrypt.CompareHashAndPassword(passwordHash, []byte(password)) == nil && len(password) <= validation.MaxPasswordBytes
}
