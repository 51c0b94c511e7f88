package applications

import (
	"context"
	"errors"
	"fmt"
	"reflect"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/audit"
	"kalitka/server/internal/batch"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/register"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

var (
	errAlreadyDecided  = apperror.New(apperror.Conflict, "application_decided")
	errNotAuthorsEntry = apperror.New(apperror.Conflict, "member_not_author")
)

type auditDetails struct {
	ApplicationID uuid.UUID `json:"applicationId"`
	UserID        uuid.UUID `json:"userId"`
	Decision
}

// Decide approves or rejects a pending application. A repeat of the same decision changes nothing.
func (s *Service) Decide(ctx context.Context, associationID, applicationID uuid.UUID, decision Decision) (BoardView, error) {
	var view BoardView
	err := batch.RunLocked(ctx, s.db, associationID, func(tx *gorm.DB) (err error) {
		if view, err = loadBoardView(tx, associationID, applicationID); err != nil || reflect.DeepEqual(view.Decision, decision) {
			return err
		}
		if view.Status != memberapi.ApplicationStatusPending {
			return errAlreadyDecided
		}
		if err := s.storeDecision(tx, view.Application, decision); err != nil {
			return err
		}
		// If the author withdrew before storeDecision took the user's lock, this read fails and rolls the decision back.
		view, err = loadBoardView(tx, associationID, applicationID)
		return err
	})
	return view, err
}

func loadBoardView(tx *gorm.DB, associationID, applicationID uuid.UUID) (BoardView, error) {
	var view BoardView
	err := selectBoardViews(tx, associationID).Where("id = ?", applicationID).Take(&view).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return BoardView{}, apperror.ErrNotFound
	}
	if err != nil {
		return BoardView{}, fmt.Errorf("load application %s: %w", applicationID, err)
	}
	return view, nil
}

func (s *Service) storeDecision(tx *gorm.DB, application Application, decision Decision) error {
	if err := register.LockUser(tx, application.UserID); err != nil {
		return err
	}
	if decision.Status == memberapi.ApplicationStatusApproved {
		if err := applyApproval(tx, application, *decision.MemberExternalID); err != nil {
			return err
		}
	}
	err := tx.Model(&Application{}).Where("id = ?", application.ID).Updates(map[string]any{
		"status": decision.Status, "member_external_id": decision.MemberExternalID, "reason": decision.Reason, "decided_at": s.clock.Now(),
	}).Error
	if err != nil {
		return fmt.Errorf("update application %s: %w", application.ID, err)
	}
	details := auditDetails{ApplicationID: application.ID, UserID: application.UserID, Decision: decision}
	if err := audit.Write(tx, application.AssociationID, "application.decided", details); err != nil {
		return err
	}
	return publishChange(tx, application)
}

func applyApproval(tx *gorm.DB, application Application, memberExternalID string) error {
	var member register.Member
	err := tx.Where("association_id = ? AND external_id = ?", application.AssociationID, memberExternalID).Take(&member).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		var violations apperror.Violations
		violations.Add("memberExternalId", "external_id_unknown", apperror.Params{"Table": "members", "ExternalID": memberExternalID})
		return violations.Err()
	}
	if err != nil {
		return fmt.Errorf("load entry %q: %w", memberExternalID, err)
	}
	if application.Kind == memberapi.ApplicationKindJoin {
		return register.LinkUserToEntry(tx, application.UserID, member.ID)
	}
	// An extra plot never links: that would readmit a user whom the board has unlinked since.
	if member.UserID == nil || *member.UserID != application.UserID {
		return errNotAuthorsEntry
	}
	return nil
}
