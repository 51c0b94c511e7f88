package auth

import (
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/database"
	"kalitka/server/internal/i18n"
	"kalitka/server/internal/memberapi"
)

// The causes for which credentials are refused.
var (
	ErrInvalidCredentials = apperror.New(apperror.Unauthenticated, "invalid_credentials")
	ErrEmailTaken         = apperror.NewFieldError("email", "email_taken")
	ErrWrongPassword      = apperror.NewFieldError("password", "wrong_password")
)

// Membership is what an account shows of the user's register entry.
type Membership struct {
	FullName    string
	CanVote     bool
	Association memberapi.Association `gorm:"-"`
}

// NewUser returns an unconfirmed user with the default preferences. email must be normalized.
func NewUser(email, passwordHash string, locale i18n.Locale, now time.Time) User {
	return User{ID: database.NewID(), Email: email, PasswordHash: passwordHash, NotificationsEnabled: true, Locale: locale, CreatedAt: now}
}

// BuildAccount returns the user's view of their account. membership is nil for an applicant.
func BuildAccount(user User, membership *Membership) memberapi.Account {
	account := memberapi.Account{
		ID: user.ID, Email: user.Email, EmailConfirmed: user.EmailConfirmed, Status: memberapi.AccountStatusApplicant,
		NotificationsEnabled: user.NotificationsEnabled, Locale: memberapi.Locale(user.Locale),
	}
	if membership == nil {
		return account
	}
	account.Status, account.CanVote, account.Association = memberapi.AccountStatusMember, membership.CanVote, &membership.Association
	// Sign-up does not prove the address, so the register's name waits for the confirmation.
	if user.EmailConfirmed {
		account.FullName = &membership.FullName
	}
	return account
}
