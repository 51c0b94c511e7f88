package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/database"
	"kalitka/server/internal/memberapi"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const dispatchTimeout = 30 * time.Second

// dispatchPayload delivers one notification. An error means that its recipients are unknown,
// so any socket may have missed it.
func (l Listener) dispatchPayload(ctx context.Context, payload string) error {
	if l.Hub.isEmpty() {
		return nil
	}
	var notification Notification
	if err := json.Unmarshal([]byte(payload), &notification); err != nil {
		return fmt.Errorf("decode notification: %w", err)
	}
	if len(notification.RevokedSessionIDs) > 0 {
		l.Hub.CloseSessions(notification.RevokedSessionIDs)
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, dispatchTimeout)
	defer cancel()
	userIDs, err := l.resolveAudience(ctx, notification.Audience)
	if err != nil {
		return err
	}
	if userIDs = l.Hub.SelectConnected(userIDs); len(userIDs) > 0 {
		l.deliverEvent(ctx, notification, userIDs)
	}
	return nil
}

// resolveAudience reads the register at delivery, so a user who has lost a plot gets nothing about it.
func (l Listener) resolveAudience(ctx context.Context, audience Audience) ([]uuid.UUID, error) {
	if len(audience.UserIDs) > 0 {
		return audience.UserIDs, nil
	}
	members := l.DB.WithContext(ctx).Table("members").Where("user_id IS NOT NULL")
	if len(audience.PlotIDs) > 0 {
		members = members.Where("id IN (SELECT member_id FROM plot_ownerships WHERE plot_id = ANY(?))", database.ToArray(audience.PlotIDs))
	} else {
		members = members.Where("association_id = ?", audience.AssociationID)
	}
	var userIDs []uuid.UUID
	if err := members.Pluck("user_id", &userIDs).Error; err != nil {
		return nil, fmt.Errorf("resolve audience: %w", err)
	}
	return userIDs, nil
}

func (l Listener) deliverEvent(ctx context.Context, notification Notification, userIDs []uuid.UUID) {
	switch err := l.sendEvent(ctx, notification, userIDs); {
	case err == nil:
	case errors.Is(err, gorm.ErrRecordNotFound), errors.Is(err, apperror.ErrNotFound):
		// The write that removed the record publishes its own change.
	default:
		if !errors.Is(err, context.Canceled) {
			l.Logger.Error("build event", "type", notification.Type, "record_id", notification.RecordID, "error", err)
		}
		// Their apps refetch after reconnecting, which makes up for the event.
		l.Hub.disconnectUsers(userIDs)
	}
}

func (l Listener) sendEvent(ctx context.Context, notification Notification, userIDs []uuid.UUID) error {
	if notification.Type == memberapi.ServerEventTypeResourceChanged {
		return l.Hub.SendEvent(userIDs, memberapi.ServerEvent{Type: notification.Type, Resource: &notification.Resource})
	}
	loadRecord, ok := l.Loaders[notification.Type]
	if !ok {
		return fmt.Errorf("event type %q has no record loader", notification.Type)
	}
	record, err := loadRecord(ctx, notification.RecordID)
	if err != nil {
		return err
	}
	return l.Hub.SendEvent(userIDs, memberapi.ServerEvent{Type: notification.Type, ID: &notification.RecordID, Record: record})
}
