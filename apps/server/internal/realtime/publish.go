// Package realtime delivers changes to members' sockets, on every instance.
//
// A service publishes IDs inside its writing transaction, so a rollback emits nothing.
package realtime

import (
	"encoding/json"
	"fmt"
	"slices"

	"kalitka/server/internal/memberapi"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Channel is the PostgreSQL channel that carries notifications.
const Channel = "kalitka_events"

// maxAudienceIDs keeps a payload below NOTIFY's limit of 7,999 bytes.
const maxAudienceIDs = 150

// Audience names the users who may read a change. Exactly one field is set.
type Audience struct {
	AssociationID uuid.UUID   `json:"associationId,omitzero"`
	PlotIDs       []uuid.UUID `json:"plotIds,omitempty"`
	UserIDs       []uuid.UUID `json:"userIds,omitempty"`
}

// Notification is the payload of one NOTIFY.
type Notification struct {
	Type     memberapi.ServerEventType `json:"type,omitempty"`
	RecordID uuid.UUID                 `json:"recordId,omitzero"`
	Resource memberapi.Resource        `json:"resource,omitempty"`
	Audience Audience                  `json:"audience,omitzero"`
	// RevokedSessionIDs, if set, closes those sessions' sockets instead of delivering an event.
	RevokedSessionIDs []uuid.UUID `json:"revokedSessionIds,omitempty"`
}

// PublishRecord emits one of the events that carry a record.
func PublishRecord(tx *gorm.DB, eventType memberapi.ServerEventType, recordID uuid.UUID, audience Audience) error {
	return publish(tx, Notification{Type: eventType, RecordID: recordID, Audience: audience})
}

// PublishAssociationChange tells every member of the association to refetch resource.
func PublishAssociationChange(tx *gorm.DB, resource memberapi.Resource, associationID uuid.UUID) error {
	return publishChange(tx, resource, Audience{AssociationID: associationID})
}

// PublishPlotChange tells the plots' owners to refetch resource. A change to many plots becomes
// one event for the whole association, which discloses nothing because it carries no record.
func PublishPlotChange(tx *gorm.DB, resource memberapi.Resource, associationID uuid.UUID, plotIDs []uuid.UUID) error {
	plotIDs = removeDuplicates(plotIDs)
	if len(plotIDs) == 0 {
		return nil
	}
	if len(plotIDs) > maxAudienceIDs {
		return PublishAssociationChange(tx, resource, associationID)
	}
	return publishChange(tx, resource, Audience{PlotIDs: plotIDs})
}

// PublishUserChange tells the users to refetch resource.
func PublishUserChange(tx *gorm.DB, resource memberapi.Resource, userIDs []uuid.UUID) error {
	for chunk := range slices.Chunk(removeDuplicates(userIDs), maxAudienceIDs) {
		if err := publishChange(tx, resource, Audience{UserIDs: chunk}); err != nil {
			return err
		}
	}
	return nil
}

// PublishRevocation closes the sockets of sessions that the transaction deletes.
func PublishRevocation(tx *gorm.DB, sessionIDs []uuid.UUID) error {
	for chunk := range slices.Chunk(sessionIDs, maxAudienceIDs) {
		if err := publish(tx, Notification{RevokedSessionIDs: chunk}); err != nil {
			return err
		}
	}
	return nil
}

func publishChange(tx *gorm.DB, resource memberapi.Resource, audience Audience) error {
	return publish(tx, Notification{Type: memberapi.ServerEventTypeResourceChanged, Resource: resource, Audience: audience})
}

func publish(tx *gorm.DB, notification Notification) error {
	payload, err := json.Marshal(notification)
	if err != nil {
		return fmt.Errorf("encode notification %s: %w", notification.Type, err)
	}
	if err := tx.Exec("SELECT pg_notify(?, ?)", Channel, string(payload)).Error; err != nil {
		return fmt.Errorf("publish notification %s: %w", notification.Type, err)
	}
	return nil
}

func removeDuplicates(ids []uuid.UUID) []uuid.UUID {
	sorted := slices.Clone(ids)
	slices.SortFunc(sorted, func(a, b uuid.UUID) int { return slices.Compare(a[:], b[:]) })
	return slices.Compact(sorted)
}
