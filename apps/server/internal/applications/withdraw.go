package applications

import (
	"context"
	"errors"
	"fmt"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/realtime"
	"kalitka/server/internal/register"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Withdraw deletes the user's own pending application.
func (s *Service) Withdraw(ctx context.Context, userID, applicationID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// A decision holds the same lock, so the status cannot change between the read and the deletion.
		if err := register.LockUser(tx, userID); err != nil {
			return err
		}
		var application Application
		err := tx.Where("id = ? AND user_id = ?", applicationID, userID).Take(&application).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return apperror.ErrNotFound
		}
		if err != nil {
			return fmt.Errorf("load application %s: %w", applicationID, err)
		}
		if err := CheckWithdrawal(application); err != nil {
			return err
		}
		if err := tx.Delete(&application).Error; err != nil {
			return fmt.Errorf("delete application %s: %w", applicationID, err)
		}
		return realtime.PublishUserChange(tx, memberapi.ResourceApplications, []uuid.UUID{userID})
	})
}
