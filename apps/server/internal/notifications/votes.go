package notifications

import (
	"context"
	"fmt"
	"time"

	"kalitka/server/internal/clock"
	"kalitka/server/internal/database"
	"kalitka/server/internal/mail"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const kindVoteOpened mail.Kind = "vote_opened"

type openVote struct {
	Title           string
	ClosesAt        time.Time
	AssociationName string
	TimeZone        string
}

// AnnounceOpenedVotes queues one mail for each member about each vote that has begun. It is a job,
// because a vote with a future opensAt begins without any write.
func (s *Service) AnnounceOpenedVotes(ctx context.Context) error {
	now := s.clock.Now()
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var voteIDs []uuid.UUID
		// The order keeps two instances from deadlocking on each other's rows.
		err := tx.Raw(`
			INSERT INTO vote_announcements
			SELECT id FROM votes
			WHERE status = 'open' AND opens_at <= ? AND closes_at > ? AND NOT EXISTS (SELECT FROM vote_announcements WHERE vote_id = votes.id)
			ORDER BY id
			ON CONFLICT DO NOTHING RETURNING vote_id`, now, now).Scan(&voteIDs).Error
		if err != nil {
			return fmt.Errorf("mark opened votes as announced: %w", err)
		}
		if len(voteIDs) == 0 {
			return nil
		}
		var entries []mail.Entry
		err = joinVoters(tx, voteIDs).Joins(subscribedUsers).
			Select("users.id AS user_id, jsonb_build_array(votes.id) AS record_ids, ?::text AS kind", kindVoteOpened).Find(&entries).Error
		if err != nil {
			return fmt.Errorf("list recipients of %d votes: %w", len(voteIDs), err)
		}
		return mail.Queue(tx, now, entries...)
	})
}

func (s *Service) composeVoteOpened(ctx context.Context, recipient mail.Recipient, voteIDs []uuid.UUID) (*mail.Message, error) {
	var votes []openVote
	err := joinVoters(s.db.WithContext(ctx), voteIDs).Joins("JOIN associations ON associations.id = votes.association_id").
		Where("members.user_id = ? AND votes.status = 'open' AND votes.closes_at > ?", recipient.ID, s.clock.Now()).
		Select("votes.title, votes.closes_at, associations.name AS association_name, associations.time_zone").Find(&votes).Error
	if err != nil {
		return nil, fmt.Errorf("load votes %v of user %s: %w", voteIDs, recipient.ID, err)
	}
	if len(votes) == 0 {
		return nil, nil
	}
	vote := votes[0]
	location, err := clock.LoadLocation(vote.TimeZone)
	if err != nil {
		return nil, err
	}
	closesAt := vote.ClosesAt.In(location)
	return buildMessage(recipient, kindVoteOpened, map[string]any{
		"Title": vote.Title, "Association": vote.AssociationName,
		"Date": formatDate(closesAt, recipient.Locale), "Time": closesAt.Format("15:04"),
	}), nil
}

func joinVoters(db *gorm.DB, voteIDs []uuid.UUID) *gorm.DB {
	return db.Table("votes").Where("votes.id = ANY(?)", database.ToArray(voteIDs)).
		Joins("JOIN members ON members.association_id = votes.association_id")
}
