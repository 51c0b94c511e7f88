package news

import (
	"context"
	"errors"
	"fmt"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/pagination"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ListFeed returns one page of the association's feed, newest first.
func (s *Service) ListFeed(ctx context.Context, associationID uuid.UUID, request pagination.Request) (pagination.Page[Item], error) {
	return pagination.Load(s.queryFeed(ctx, associationID), request, "published_at", "id", func(item Item) pagination.Cursor {
		return pagination.Cursor{Time: item.PublishedAt, ID: item.ID}
	})
}

// GetFeedItem returns one item of the association's feed.
func (s *Service) GetFeedItem(ctx context.Context, associationID, id uuid.UUID) (Item, error) {
	var item Item
	err := s.queryFeed(ctx, associationID).Where("id = ?", id).Take(&item).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Item{}, apperror.ErrNotFound
	}
	if err != nil {
		return Item{}, fmt.Errorf("load news item %s: %w", id, err)
	}
	return item, nil
}

// queryFeed selects the items whose publication time has come, and the association's about text.
func (s *Service) queryFeed(ctx context.Context, associationID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Table("news_feed").Where("association_id = ? AND published_at <= ?", associationID, s.clock.Now())
}
