// Package mail delivers mail through an outbox.
//
// A service queues an Entry inside its writing transaction, so a request never waits for Redis or
// SMTP and a rollback sends nothing. A job composes and sends the message afterwards.
package mail

import (
	"context"
	"errors"
	"slices"
	"strings"

	"kalitka/server/internal/i18n"

	"github.com/google/uuid"
)

// ErrRecipientRejected reports an address that the mail server refuses for good.
var ErrRecipientRejected = errors.New("the mail server rejected the recipient")

// Mailer sends one message.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// Recipient is the user whom a message is for, as stored when it is sent.
type Recipient struct {
	ID                   uuid.UUID
	Email                string
	EmailConfirmed       bool
	NotificationsEnabled bool
	Locale               i18n.Locale
}

// Link is the one action of a message.
type Link struct {
	Label string
	URL   string
}

// Message is a composed mail. Every string is plain text.
type Message struct {
	To         Recipient
	Subject    string
	Paragraphs []string
	Link       *Link
	Footer     string
}

// FormatText returns the plain-text body.
func (m Message) FormatText() string {
	paragraphs := slices.Clone(m.Paragraphs)
	if m.Link != nil {
		paragraphs = append(paragraphs, m.Link.Label+":\n"+m.Link.URL)
	}
	return strings.Join(append(paragraphs, m.Footer), "\n\n") + "\n"
}
