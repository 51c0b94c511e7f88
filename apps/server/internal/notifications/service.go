// Package notifications mails members about new accruals, opened votes and the board's replies.
//
// A domain queues a mail inside its writing transaction. The mail is composed when it is sent, so it
// follows the member's language, toggle and access at that time.
package notifications

import (
	"context"

	"kalitka/server/internal/clock"
	"kalitka/server/internal/i18n"
	"kalitka/server/internal/mail"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// subscribedUsers joins members to the users who get notifications.
const subscribedUsers = "JOIN users ON users.id = members.user_id AND users.email_confirmed AND users.notifications_enabled"

// Service composes notifications.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// GetComposers returns the composers of the mails that this package queues.
func (s *Service) GetComposers() map[mail.Kind]mail.Composer {
	return map[mail.Kind]mail.Composer{
		kindAccrualDigest: requireSubscription(s.composeAccrualDigest),
		kindBoardReply:    requireSubscription(s.composeBoardReply),
		kindVoteOpened:    requireSubscription(s.composeVoteOpened),
	}
}

func requireSubscription(compose mail.Composer) mail.Composer {
	return func(ctx context.Context, recipient mail.Recipient, recordIDs []uuid.UUID) (*mail.Message, error) {
		if !recipient.EmailConfirmed || !recipient.NotificationsEnabled {
			return nil, nil
		}
		return compose(ctx, recipient, recordIDs)
	}
}

// buildMessage renders the subject and closing text of kind around details.
func buildMessage(recipient mail.Recipient, kind mail.Kind, params map[string]any, details ...string) *mail.Message {
	return &mail.Message{
		To:         recipient,
		Subject:    i18n.Translate(recipient.Locale, string(kind)+"_mail_subject", params),
		Paragraphs: append(details, i18n.Translate(recipient.Locale, string(kind)+"_mail_text", params)),
		Footer:     i18n.Translate(recipient.Locale, "notification_mail_footer", nil),
	}
}
