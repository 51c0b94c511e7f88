package applications

import (
	"context"
	"fmt"

	"kalitka/server/internal/pagination"
	"kalitka/server/internal/recordsapi"
	"kalitka/server/internal/register"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

func selectUserViews(tx *gorm.DB) *gorm.DB {
	return tx.Table("applications").Select(`applications.*, (
		SELECT json_build_object('id', id, 'name', name, 'region', region, 'inn', inn)
		FROM associations WHERE id = applications.association_id) AS association`)
}

func selectBoardViews(tx *gorm.DB, associationID uuid.UUID) *gorm.DB {
	return tx.Table("applications").Select("applications.*, "+register.BuildAuthorColumn("applications")).
		Where("association_id = ?", associationID)
}

// ListForUser returns one page of the user's applications to any association, newest first.
func (s *Service) ListForUser(ctx context.Context, userID uuid.UUID, request pagination.Request) (pagination.Page[UserView], error) {
	return pagination.Load(selectUserViews(s.db.WithContext(ctx)).Where("user_id = ?", userID), request, "created_at", "id", UserView.getCursor)
}

// ListForBoard returns one page of the association's applications, in every status if status is nil.
func (s *Service) ListForBoard(
	ctx context.Context, associationID uuid.UUID, status *recordsapi.ApplicationStatus, request pagination.Request,
) (pagination.Page[BoardView], error) {
	query := selectBoardViews(s.db.WithContext(ctx), associationID)
	if status != nil {
		query = query.Where("status = ?", *status)
	}
	return pagination.Load(query, request, "created_at", "id", BoardView.getCursor)
}

// LoadEventRecord returns the record of an application.changed event.
func (s *Service) LoadEventRecord(ctx context.Context, applicationID uuid.UUID) (any, error) {
	view, err := loadUserView(s.db.WithContext(ctx), applicationID)
	return ToMemberApplication(view), err
}

func loadUserView(tx *gorm.DB, applicationID uuid.UUID) (UserView, error) {
	var view UserView
	if err := selectUserViews(tx).Where("id = ?", applicationID).Take(&view).Error; err != nil {
		return UserView{}, fmt.Errorf("load application %s: %w", applicationID, err)
	}
	return view, nil
}
