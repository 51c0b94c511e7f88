package auth

import (
	"context"
	"errors"
	"fmt"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/emailaddress"
	"kalitka/server/internal/i18n"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// SignUp creates a user, a confirmation mail and a session. A repeat with the same password signs
// in, because on a weak signal the first response may be lost.
func (s *Service) SignUp(ctx context.Context, email, password string, locale i18n.Locale) (IssuedSession, error) {
	email, err := emailaddress.Normalize(email)
	if err != nil {
		return IssuedSession{}, err
	}
	passwordHash, err := s.hashPassword(ctx, password)
	if err != nil {
		return IssuedSession{}, err
	}
	user := NewUser(email, passwordHash, locale, s.clock.Now())
	isCreated, err := s.createUser(ctx, user)
	if err != nil {
		return IssuedSession{}, err
	}
	if isCreated {
		return s.issueSession(ctx, user)
	}
	session, err := s.SignIn(ctx, email, password)
	if errors.Is(err, ErrInvalidCredentials) {
		return IssuedSession{}, ErrEmailTaken
	}
	return session, err
}

// createUser reports false if the e-mail is taken.
func (s *Service) createUser(ctx context.Context, user User) (isCreated bool, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&user)
		if isCreated = result.RowsAffected == 1; !isCreated {
			return result.Error
		}
		err := s.queueLinkMail(tx, emailConfirmation, user.Email)
		// Only a deleted account can have used up the limit. The new one can ask for the mail later.
		if clientError, ok := errors.AsType[*apperror.Error](err); ok && clientError.Kind == apperror.RateLimited {
			return nil
		}
		return err
	})
	if err != nil {
		return false, fmt.Errorf("create user: %w", err)
	}
	return isCreated, nil
}

// SignIn checks the password and starts a session.
func (s *Service) SignIn(ctx context.Context, email, password string) (IssuedSession, error) {
	session, err := s.verifyAndIssueSession(ctx, email, password)
	if errors.Is(err, ErrWrongPassword) {
		return IssuedSession{}, ErrInvalidCredentials
	}
	return session, err
}

func (s *Service) verifyAndIssueSession(ctx context.Context, email, password string) (IssuedSession, error) {
	email, err := emailaddress.Normalize(email)
	if err != nil {
		return IssuedSession{}, err
	}
	var user User
	err = s.db.WithContext(ctx).Where("email = ?", email).Take(&user).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		user = User{Email: email, PasswordHash: s.dummyHash}
	} else if err != nil {
		return IssuedSession{}, fmt.Errorf("load user by e-mail: %w", err)
	}
	if err := s.verifyPassword(ctx, user, password); err != nil {
		return IssuedSession{}, err
	}
	return s.issueSession(ctx, user)
}
