package auth

import (
	"context"
	"fmt"

	"kalitka/server/internal/associations"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/principal"
)

type accountRow struct {
	User
	FullName *string
	CanVote  bool
}

// GetAccount returns the user's login, register entry and association.
func (s *Service) GetAccount(ctx context.Context, user principal.User) (memberapi.Account, error) {
	db := s.db.WithContext(ctx)
	var row accountRow
	err := db.Table("users").Select("users.*, members.full_name, members.can_vote").
		Joins("LEFT JOIN members ON members.id = ?", user.MemberID).Where("users.id = ?", user.ID).Take(&row).Error
	if err != nil {
		return memberapi.Account{}, fmt.Errorf("load user %s: %w", user.ID, err)
	}
	account := memberapi.Account{
		ID: row.ID, Email: row.Email, EmailConfirmed: row.EmailConfirmed, Status: memberapi.AccountStatusApplicant,
		CanVote: row.CanVote, NotificationsEnabled: row.NotificationsEnabled, Locale: memberapi.Locale(row.Locale),
	}
	if !user.IsMember() {
		return account, nil
	}
	account.Status = memberapi.AccountStatusMember
	// Sign-up does not prove the address, so the register's name waits for the confirmation.
	if row.EmailConfirmed {
		account.FullName = row.FullName
	}
	association, err := associations.Load(db, user.AssociationID)
	if err != nil {
		return memberapi.Account{}, err
	}
	account.Association = new(associations.ToAPIAssociation(association, s.clock.Now().In(user.Location)))
	return account, nil
}
