package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/i18n"
	"kalitka/server/internal/mail"
	"kalitka/server/internal/ratelimit"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// linkType describes one kind of mailed link. Its purpose is also its mail's kind, and the prefix
// of its message IDs.
type linkType struct {
	purpose  string
	path     string
	lifetime time.Duration
}

var (
	passwordReset     = linkType{purpose: "password_reset", path: "/reset-password", lifetime: time.Hour}
	emailConfirmation = linkType{purpose: "email_confirmation", path: "/confirm-email", lifetime: 7 * 24 * time.Hour}

	errLinkInvalid = apperror.New(apperror.NotFound, "link_invalid")
)

// LinkToken is the stored half of a mailed link.
type LinkToken struct {
	TokenHash []byte
	UserID    uuid.UUID
	Purpose   string
	ExpiresAt time.Time
}

// queueLinkMail mails a link to the user with that e-mail, if there is one. The limits count an
// unknown address too, so a refusal reveals nothing. They count each link type apart, so an impostor
// who resends confirmations cannot keep the real owner from a reset.
func (s *Service) queueLinkMail(tx *gorm.DB, link linkType, email string) error {
	now := s.clock.Now()
	for _, limit := range []ratelimit.EmailLimit{
		{Name: link.purpose + "_minute", Count: 1, Window: time.Minute, ErrorCode: "too_many_mails_per_minute"},
		{Name: link.purpose + "_day", Count: 10, Window: 24 * time.Hour, ErrorCode: "too_many_mails_per_day"},
	} {
		if err := limit.RecordAttempt(tx, email, now); err != nil {
			return err
		}
	}
	var userIDs []uuid.UUID
	if err := tx.Model(&User{}).Where("email = ?", email).Pluck("id", &userIDs).Error; err != nil {
		return fmt.Errorf("find user by e-mail: %w", err)
	}
	return mail.Queue(tx, now, convert.MapSlice(userIDs, func(userID uuid.UUID) mail.Entry {
		return mail.Entry{UserID: userID, Kind: mail.Kind(link.purpose), IsUrgent: true}
	})...)
}

// GetComposers returns the composers of the mails that this package queues.
func (s *Service) GetComposers() map[mail.Kind]mail.Composer {
	return map[mail.Kind]mail.Composer{
		mail.Kind(passwordReset.purpose): func(ctx context.Context, recipient mail.Recipient, _ []uuid.UUID) (*mail.Message, error) {
			return s.composeLinkMail(ctx, passwordReset, recipient)
		},
		mail.Kind(emailConfirmation.purpose): func(ctx context.Context, recipient mail.Recipient, _ []uuid.UUID) (*mail.Message, error) {
			if recipient.EmailConfirmed {
				return nil, nil
			}
			return s.composeLinkMail(ctx, emailConfirmation, recipient)
		},
	}
}

// composeLinkMail creates the token at sending time. So the outbox never holds one, and a delayed
// mail's link still has its full lifetime.
func (s *Service) composeLinkMail(ctx context.Context, link linkType, recipient mail.Recipient) (*mail.Message, error) {
	token := rand.Text()
	row := LinkToken{TokenHash: hashToken(token), UserID: recipient.ID, Purpose: link.purpose, ExpiresAt: s.clock.Now().Add(link.lifetime)}
	if err := s.db.WithContext(ctx).Create(&row).Error; err != nil {
		return nil, fmt.Errorf("create %s token for user %s: %w", link.purpose, recipient.ID, err)
	}
	translate := func(part string) string { return i18n.Translate(recipient.Locale, link.purpose+"_mail_"+part, nil) }
	return &mail.Message{
		To: recipient, Subject: translate("subject"), Paragraphs: []string{translate("text")}, Footer: translate("footer"),
		Link: &mail.Link{Label: translate("action"), URL: s.options.PublicURL + link.path + "?token=" + token},
	}, nil
}

// findLinkUser returns the user whom a valid token was mailed to, and leaves the token valid.
func (s *Service) findLinkUser(ctx context.Context, link linkType, token string) (User, error) {
	db := s.db.WithContext(ctx)
	var user User
	err := db.Where("id = (?)", s.filterValidToken(db, link, token).Select("user_id")).Take(&user).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, errLinkInvalid
	}
	if err != nil {
		return User{}, fmt.Errorf("load user of %s token: %w", link.purpose, err)
	}
	return user, nil
}

// consumeToken returns errLinkInvalid if a concurrent request has used the token first.
func (s *Service) consumeToken(tx *gorm.DB, link linkType, token string) error {
	result := s.filterValidToken(tx, link, token).Delete(&LinkToken{})
	if result.Error != nil {
		return fmt.Errorf("delete %s token: %w", link.purpose, result.Error)
	}
	if result.RowsAffected == 0 {
		return errLinkInvalid
	}
	return nil
}

func (s *Service) filterValidToken(db *gorm.DB, link linkType, token string) *gorm.DB {
	return db.Model(&LinkToken{}).Where("token_hash = ? AND purpose = ? AND expires_at > ?", hashToken(token), link.purpose, s.clock.Now())
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
