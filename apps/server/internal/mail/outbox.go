package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	"kalitka/server/internal/clock"
	"kalitka/server/internal/database"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	// dueBatchSize bounds the job queue, so that an urgent mail never waits behind a whole mailing.
	dueBatchSize = 100
	// leaseDuration outlasts any delivery. The entry of an instance that crashed is due again after it.
	leaseDuration = 2 * time.Minute
	minRetryDelay = 2 * time.Second
	maxRetryDelay = 30 * time.Minute
	maxEntryAge   = 3 * 24 * time.Hour
)

// Kind selects the Composer of an Entry.
type Kind string

// Entry is a mail that waits to be sent.
type Entry struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Kind      Kind
	RecordIDs []uuid.UUID `gorm:"serializer:json"`
	// IsUrgent marks a mail that the user is waiting for.
	IsUrgent      bool
	CreatedAt     time.Time
	NextAttemptAt time.Time
}

// TableName implements GORM's Tabler.
func (Entry) TableName() string { return "outbox_entries" }

// Composer writes an entry's message just before it is sent. It returns nil if none is needed any more.
type Composer func(ctx context.Context, recipient Recipient, recordIDs []uuid.UUID) (*Message, error)

// Queue stores entries in the caller's transaction, and sets their IDs and times.
func Queue(tx *gorm.DB, now time.Time, entries ...Entry) error {
	for index := range entries {
		entries[index].ID, entries[index].CreatedAt, entries[index].NextAttemptAt = database.NewID(), now, now
	}
	if err := database.Insert(tx, entries); err != nil {
		return fmt.Errorf("queue %d mails: %w", len(entries), err)
	}
	return nil
}

// Outbox sends the queued entries.
type Outbox struct {
	db        *gorm.DB
	clock     clock.Clock
	mailer    Mailer
	composers map[Kind]Composer
}

// NewOutbox returns an Outbox on db.
func NewOutbox(db *gorm.DB, clock clock.Clock, mailer Mailer, composers map[Kind]Composer) *Outbox {
	return &Outbox{db: db, clock: clock, mailer: mailer, composers: composers}
}

// ListDueIDs returns the next entries to send, urgent ones first.
func (o *Outbox) ListDueIDs(ctx context.Context) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := o.db.WithContext(ctx).Model(&Entry{}).Where("next_attempt_at <= ?", o.clock.Now()).
		Order("is_urgent DESC, next_attempt_at").Limit(dueBatchSize).Pluck("id", &ids).Error
	if err != nil {
		return nil, fmt.Errorf("list due mails: %w", err)
	}
	return ids, nil
}

// Deliver sends an entry if it is due, and schedules a retry if that fails. Of several concurrent
// calls, only the one that takes the lease sends.
func (o *Outbox) Deliver(ctx context.Context, id uuid.UUID) error {
	db, now := o.db.WithContext(ctx), o.clock.Now()
	var entry Entry
	err := db.Raw("UPDATE outbox_entries SET next_attempt_at = ? WHERE id = ? AND next_attempt_at <= ? RETURNING *",
		now.Add(leaseDuration), id, now).Take(&entry).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("lease mail %s: %w", id, err)
	}

	sendErr, age := o.sendEntry(ctx, entry), now.Sub(entry.CreatedAt)
	if sendErr != nil && !errors.Is(sendErr, ErrRecipientRejected) && age < maxEntryAge {
		// A delay in proportion to the age grows exponentially, and stays short after a short outage.
		retryTime := o.clock.Now().Add(min(max(age/4, minRetryDelay), maxRetryDelay))
		err := db.Model(&Entry{}).Where("id = ?", id).Update("next_attempt_at", retryTime).Error
		return fmt.Errorf("postpone %s mail %s: %w", entry.Kind, id, errors.Join(sendErr, err))
	}
	if err := errors.Join(sendErr, db.Where("id = ?", id).Delete(&Entry{}).Error); err != nil {
		return fmt.Errorf("discard %s mail %s: %w", entry.Kind, id, err)
	}
	return nil
}

func (o *Outbox) sendEntry(ctx context.Context, entry Entry) error {
	compose, isKnown := o.composers[entry.Kind]
	if !isKnown {
		return fmt.Errorf("kind %q has no composer", entry.Kind)
	}
	var recipient Recipient
	err := o.db.WithContext(ctx).Table("users").Where("id = ?", entry.UserID).Take(&recipient).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("load user %s: %w", entry.UserID, err)
	}
	message, err := compose(ctx, recipient, entry.RecordIDs)
	if err != nil || message == nil {
		return err
	}
	return o.mailer.Send(ctx, *message)
}
