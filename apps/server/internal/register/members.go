package register

import (
	"context"
	"fmt"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/audit"
	"kalitka/server/internal/batch"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/emailaddress"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Member is an entry in the register. UserID is the login linked to it, if any.
type Member struct {
	batch.Record
	UserID    *uuid.UUID `gorm:"<-:create"`
	Email     *string
	FullName  string
	Phone     *string
	CanVote   bool
	CreatedAt time.Time `gorm:"<-:create"`
}

// PlotOwnership gives a member access to a plot.
type PlotOwnership struct {
	MemberID      uuid.UUID
	PlotID        uuid.UUID
	AssociationID uuid.UUID
}

type memberChange = batch.Change[recordsapi.MemberRecord]

// PutMembers upserts a batch of register entries, and links and unlinks users by e-mail.
func (s *Service) PutMembers(ctx context.Context, associationID uuid.UUID, items []recordsapi.MemberRecord) (recordsapi.BatchResult, error) {
	request := batch.Request[recordsapi.MemberRecord]{
		AssociationID: associationID, Table: "members", Items: items,
		GetExternalID: func(item recordsapi.MemberRecord) string { return item.ExternalID },
	}
	return batch.Apply(ctx, s.db, request, func(tx *gorm.DB, changes []memberChange) error {
		ownerships, err := buildOwnerships(tx, associationID, changes)
		if err != nil {
			return err
		}
		members, err := s.buildMembers(changes)
		if err != nil {
			return err
		}
		if err := storeMembers(tx, members); err != nil {
			return err
		}
		if err := tx.Where("member_id = ANY(?)", database.ToArray(batch.GetUpdatedIDs(changes))).Delete(&PlotOwnership{}).Error; err != nil {
			return fmt.Errorf("delete ownerships: %w", err)
		}
		if err := database.Insert(tx, ownerships); err != nil {
			return fmt.Errorf("insert ownerships: %w", err)
		}
		changedItems := convert.MapSlice(changes, func(change memberChange) recordsapi.MemberRecord { return change.Item })
		return audit.Write(tx, associationID, "members.changed", changedItems)
	})
}

// DeleteMember removes a register entry. Its user links to another entry or becomes an applicant.
func (s *Service) DeleteMember(ctx context.Context, associationID uuid.UUID, externalID string) error {
	return batch.RunLocked(ctx, s.db, associationID, func(tx *gorm.DB) error {
		userIDs, err := lockUsers(tx, "id IN (SELECT user_id FROM members WHERE association_id = ? AND external_id = ?)", associationID, externalID)
		if err != nil {
			return err
		}
		if _, err := batch.Delete[Member](tx, associationID, externalID); err != nil {
			return err
		}
		if err := relinkUsers(tx, userIDs); err != nil {
			return err
		}
		return audit.Write(tx, associationID, "member.deleted", map[string]string{"externalId": externalID})
	})
}

func (s *Service) buildMembers(changes []memberChange) ([]Member, error) {
	members := make([]Member, len(changes))
	now := s.clock.Now()
	for index, change := range changes {
		members[index] = Member{
			Record: change.Record, FullName: change.Item.FullName, Phone: change.Item.Phone,
			CanVote: convert.GetOrDefault(change.Item.CanVote, true), CreatedAt: now,
		}
		if change.Item.Email != nil {
			email, err := emailaddress.Normalize(*change.Item.Email)
			if err != nil {
				return nil, fmt.Errorf("normalize e-mail of item %d: %w", change.Index, err)
			}
			members[index].Email = &email
		}
	}
	return members, nil
}

func buildOwnerships(tx *gorm.DB, associationID uuid.UUID, changes []memberChange) ([]PlotOwnership, error) {
	var plotExternalIDs []string
	for _, change := range changes {
		plotExternalIDs = append(plotExternalIDs, change.Item.PlotExternalIds...)
	}
	plots, err := batch.LoadIndex(tx, "plots", associationID, plotExternalIDs)
	if err != nil {
		return nil, err
	}
	var ownerships []PlotOwnership
	var violations apperror.Violations
	for _, change := range changes {
		for index, externalID := range change.Item.PlotExternalIds {
			plotID := plots.ResolveID(externalID, change.GetFieldPath(fmt.Sprintf("plotExternalIds/%d", index)), &violations)
			ownerships = append(ownerships, PlotOwnership{MemberID: change.Record.ID, PlotID: plotID, AssociationID: associationID})
		}
	}
	return ownerships, violations.Err()
}

func storeMembers(tx *gorm.DB, members []Member) error {
	memberIDs := database.ToArray(convert.MapSlice(members, func(member Member) uuid.UUID { return member.ID }))
	emails := database.ToArray(convert.MapSlice(members, func(member Member) string { return convert.GetOrDefault(member.Email, "") }))
	userIDs, err := lockUsers(tx, "id IN (SELECT id FROM users WHERE email = ANY(?) UNION SELECT user_id FROM members WHERE id = ANY(?))", emails, memberIDs)
	if err != nil {
		return err
	}
	// An entry that gets another person's address no longer belongs to its user.
	err = tx.Exec(`
		UPDATE members SET user_id = NULL
		FROM unnest(?::uuid[], ?::text[]) AS incoming (id, email), users
		WHERE members.id = incoming.id AND users.id = members.user_id
			AND incoming.email NOT IN ('', users.email, coalesce(members.email, ''))`, memberIDs, emails).Error
	if err != nil {
		return fmt.Errorf("unlink users: %w", err)
	}
	if err := batch.Upsert(tx, members); err != nil {
		return err
	}
	return relinkUsers(tx, userIDs)
}
