package applications

import (
	"context"
	"errors"
	"fmt"
	"reflect"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/associations"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/realtime"
	"kalitka/server/internal/register"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Submit stores a pending application. A repeat of its ID returns it in its present status.
func (s *Service) Submit(ctx context.Context, user principal.User, request memberapi.ApplicationRequest) (UserView, error) {
	content, err := ParseContent(user, request)
	if err != nil {
		return UserView{}, err
	}
	application := NewApplication(convert.GetOrDefault(request.ID, database.NewID()), content, s.clock.Now())
	var view UserView
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := register.LockUser(tx, user.ID); err != nil {
			return err
		}
		view, err = loadUserView(tx, application.ID)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			view, err = insertApplication(tx, user, application)
		}
		if err == nil && !reflect.DeepEqual(view.Content, content) {
			return apperror.ErrIDReused
		}
		return err
	})
	return view, err
}

func insertApplication(tx *gorm.DB, user principal.User, application Application) (UserView, error) {
	if err := checkApplication(tx, user, application.Content); err != nil {
		return UserView{}, err
	}
	// The user's lock does not exclude another user's insert of the same ID; Submit then finds other content.
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&application).Error; err != nil {
		return UserView{}, fmt.Errorf("insert application %s: %w", application.ID, err)
	}
	if err := publishChange(tx, application); err != nil {
		return UserView{}, err
	}
	return loadUserView(tx, application.ID)
}

func checkApplication(tx *gorm.DB, user principal.User, content Content) error {
	var earlier []Application
	if err := tx.Where("user_id = ?", user.ID).Find(&earlier).Error; err != nil {
		return fmt.Errorf("list applications of user %s: %w", user.ID, err)
	}
	if err := CheckCanApply(user, content, earlier); err != nil {
		return err
	}
	_, err := associations.Load(tx, content.AssociationID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ErrAssociationUnknown
	}
	return err
}

func publishChange(tx *gorm.DB, application Application) error {
	audience := realtime.Audience{UserIDs: []uuid.UUID{application.UserID}}
	return realtime.PublishRecord(tx, memberapi.ServerEventTypeApplicationChanged, application.ID, audience)
}
