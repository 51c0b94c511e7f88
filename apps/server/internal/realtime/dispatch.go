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
	"github.com/gorilla/websocket"
	"gorm.io/gorm"
)

const dispatchTimeout = 30 * time.Second

// dispatchPayload delivers one notification. An error means that its recipients are unknown,
// so any socket may have missed it.
func (h *Hub) dispatchPayload(ctx context.Context, payload string) error {
	if h.registry.isEmpty() {
		return nil
	}
	var notification Notification
	if err := json.Unmarshal([]byte(payload), &notification); err != nil {
		return fmt.Errorf("decode notification: %w", err)
	}
	if len(notification.RevokedSessionIDs) > 0 {
		closeSockets(h.registry.findBySessions(notification.RevokedSessionIDs), CloseUnauthenticated)
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, dispatchTimeout)
	defer cancel()
	userIDs, err := h.resolveAudience(ctx, notification.Audience)
	if err != nil {
		return err
	}
	if sockets := h.registry.findByUsers(userIDs); len(sockets) > 0 {
		h.deliverEvent(ctx, notification, sockets)
	}
	return nil
}

// resolveAudience reads the register at delivery, so a user who has lost a plot gets nothing about it.
func (h *Hub) resolveAudience(ctx context.Context, audience Audience) ([]uuid.UUID, error) {
	if len(audience.UserIDs) > 0 {
		return audience.UserIDs, nil
	}
	members := h.db.WithContext(ctx).Table("members").Where("user_id IS NOT NULL")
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

func (h *Hub) deliverEvent(ctx context.Context, notification Notification, sockets []*socket) {
	switch frame, err := h.buildFrame(ctx, notification); {
	case err == nil:
		for _, socket := range sockets {
			socket.send(frame)
		}
	case errors.Is(err, gorm.ErrRecordNotFound), errors.Is(err, apperror.ErrNotFound):
		// The write that removed the record publishes its own change.
	default:
		if !errors.Is(err, context.Canceled) {
			h.options.Logger.Error("build event", "type", notification.Type, "record_id", notification.RecordID, "error", err)
		}
		// Their apps refetch after reconnecting, which makes up for the event.
		closeSockets(sockets, websocket.CloseTryAgainLater)
	}
}

func (h *Hub) buildFrame(ctx context.Context, notification Notification) (*websocket.PreparedMessage, error) {
	if notification.Type == memberapi.ServerEventTypeResourceChanged {
		return encodeEvent(memberapi.ServerEvent{Type: notification.Type, Resource: &notification.Resource})
	}
	loadRecord, ok := h.options.Loaders[notification.Type]
	if !ok {
		return nil, fmt.Errorf("event type %q has no record loader", notification.Type)
	}
	record, err := loadRecord(ctx, notification.RecordID)
	if err != nil {
		return nil, err
	}
	return encodeEvent(memberapi.ServerEvent{Type: notification.Type, ID: &notification.RecordID, Record: record})
}
