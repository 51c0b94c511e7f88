package register

import (
	"fmt"
	"slices"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/database"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/realtime"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

var (
	errUserAlreadyLinked   = apperror.New(apperror.Conflict, "user_already_linked")
	errMemberAlreadyLinked = apperror.New(apperror.Conflict, "member_already_linked")
)

// LinkUser links an unlinked user to the oldest unlinked entry with the user's e-mail, and reports
// whether the user now has an entry.
func LinkUser(tx *gorm.DB, userID uuid.UUID) (bool, error) {
	userIDs, err := lockUsers(tx, "id = ?", userID)
	if err != nil {
		return false, err
	}
	if err := linkByEmail(tx, userIDs); err != nil {
		return false, err
	}
	var entryCount int64
	if err := tx.Model(&Member{}).Where("user_id = ?", userID).Count(&entryCount).Error; err != nil {
		return false, fmt.Errorf("count entries of user %s: %w", userID, err)
	}
	return entryCount > 0, nil
}

// LockUser serializes the user's writes with each other and with changes to the user's entry.
// It returns apperror.ErrNotFound if the account has been deleted.
func LockUser(tx *gorm.DB, userID uuid.UUID) error {
	userIDs, err := lockUsers(tx, "id = ?", userID)
	if err == nil && len(userIDs) == 0 {
		return apperror.ErrNotFound
	}
	return err
}

// LinkUserToEntry links a user to the entry that a board chose. The caller holds LockUser.
// It succeeds without a change if the two are already linked.
func LinkUserToEntry(tx *gorm.DB, userID, memberID uuid.UUID) error {
	var linkedIDs []uuid.UUID
	if err := tx.Model(&Member{}).Where("user_id = ?", userID).Pluck("id", &linkedIDs).Error; err != nil {
		return fmt.Errorf("load entry of user %s: %w", userID, err)
	}
	if slices.Contains(linkedIDs, memberID) {
		return nil
	}
	if len(linkedIDs) > 0 {
		return errUserAlreadyLinked
	}
	result := tx.Exec("UPDATE members SET user_id = ? WHERE id = ? AND user_id IS NULL", userID, memberID)
	if result.Error != nil {
		return fmt.Errorf("link user %s to entry %s: %w", userID, memberID, result.Error)
	}
	if result.RowsAffected == 0 {
		return errMemberAlreadyLinked
	}
	return publishEntryChange(tx, []uuid.UUID{userID})
}

// lockUsers locks the matching users and returns their IDs. Every writer of members.user_id locks
// the user before the entry, so two associations cannot link one user at once or deadlock.
func lockUsers(tx *gorm.DB, condition string, arguments ...any) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := tx.Table("users").Where(condition, arguments...).Order("id").
		Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Pluck("id", &userIDs).Error
	if err != nil {
		return nil, fmt.Errorf("lock users: %w", err)
	}
	return userIDs, nil
}

// relinkUsers follows a change to the locked users' entries.
func relinkUsers(tx *gorm.DB, userIDs []uuid.UUID) error {
	if err := linkByEmail(tx, userIDs); err != nil {
		return err
	}
	return publishEntryChange(tx, userIDs)
}

// publishEntryChange covers both the account and the plots, because an entry defines the two.
func publishEntryChange(tx *gorm.DB, userIDs []uuid.UUID) error {
	if err := realtime.PublishUserChange(tx, memberapi.ResourceMe, userIDs); err != nil {
		return err
	}
	return realtime.PublishUserChange(tx, memberapi.ResourcePlots, userIDs)
}

func linkByEmail(tx *gorm.DB, userIDs []uuid.UUID) error {
	err := tx.Exec(`
		UPDATE members SET user_id = candidate.user_id
		FROM (
			SELECT DISTINCT ON (users.id) users.id AS user_id, users.email, entry.id AS member_id
			FROM users JOIN members AS entry ON entry.email = users.email AND entry.user_id IS NULL
			WHERE users.id = ANY(?) AND NOT EXISTS (SELECT FROM members WHERE user_id = users.id)
			ORDER BY users.id, entry.created_at, entry.id
		) AS candidate
		WHERE members.id = candidate.member_id AND members.user_id IS NULL AND members.email = candidate.email`,
		database.ToArray(userIDs)).Error
	if err != nil {
		return fmt.Errorf("link users by e-mail: %w", err)
	}
	return nil
}
