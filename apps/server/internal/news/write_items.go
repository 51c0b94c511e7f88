package news

import (
	"context"
	"time"

	"kalitka/server/internal/batch"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/realtime"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Item is a row of the news_items table.
type Item struct {
	batch.Record
	Type        recordsapi.NewsType
	Title       string
	Body        string
	EventAt     *time.Time
	Place       *string
	PublishedAt time.Time
}

// TableName names the table for GORM.
func (Item) TableName() string { return "news_items" }

type itemChange = batch.Change[recordsapi.NewsItemRecord]

// PutItems upserts a batch of news items.
func (s *Service) PutItems(ctx context.Context, associationID uuid.UUID, items []recordsapi.NewsItemRecord) (recordsapi.BatchResult, error) {
	request := batch.Request[recordsapi.NewsItemRecord]{
		AssociationID: associationID, Table: Item{}.TableName(), Items: items,
		GetExternalID: func(item recordsapi.NewsItemRecord) string { return item.ExternalID },
	}
	return batch.Apply(ctx, s.db, request, func(tx *gorm.DB, changes []itemChange) error {
		rows := convert.MapSlice(changes, func(change itemChange) Item { return BuildItem(change.Record, change.Item) })
		if err := batch.Upsert(tx, rows); err != nil {
			return err
		}
		return realtime.PublishAssociationChange(tx, memberapi.ResourceNews, associationID)
	})
}

// DeleteItem removes a news item.
func (s *Service) DeleteItem(ctx context.Context, associationID uuid.UUID, externalID string) error {
	return batch.RunLocked(ctx, s.db, associationID, func(tx *gorm.DB) error {
		if _, err := batch.Delete[Item](tx, associationID, externalID); err != nil {
			return err
		}
		return realtime.PublishAssociationChange(tx, memberapi.ResourceNews, associationID)
	})
}

// BuildItem converts an item that the board sends.
func BuildItem(record batch.Record, item recordsapi.NewsItemRecord) Item {
	return Item{
		Record: record, Type: item.Type, Title: item.Title, Body: item.Body,
		EventAt: item.EventAt, Place: item.Place, PublishedAt: item.PublishedAt,
	}
}
