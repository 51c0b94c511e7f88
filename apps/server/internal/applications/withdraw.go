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

// ErrNotPending refuses the withdrawal of an application that the board has decided.
var ErrNotPending = apperror.New(apperror.Conflict, "application_not_pending")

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
		if application.Status != memberapi.ApplicationStatusPending {
			return ErrNotPending
		}
		if err := tx.Delete(&application).Error; err != nil {
			return fmt.Errorf("delete application %s: %w", applicationID, err)
		}
		return realtime.PublishUserChange(tx, memberapi.ResourceApplications, []uuid.UUID{userID})
	})
}
