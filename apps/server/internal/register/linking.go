package register

import (
	"fmt"

	"kalitka/server/internal/database"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/realtime"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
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
	return realtime.PublishUserChange(tx, memberapi.ResourceMe, userIDs)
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
