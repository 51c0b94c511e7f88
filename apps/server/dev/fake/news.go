package fake

import (
	"context"
	"slices"
	"time"

	"kalitka/server/internal/i18n"
	"kalitka/server/internal/memberapi"
)

// buildFeed is the counterpart of the news_feed view.
func (a *association) buildFeed(locale i18n.Locale) []memberapi.NewsItem {
	feed := slices.Clone(a.news)
	if a.AboutText != nil {
		feed = append(feed, memberapi.NewsItem{
			ID: a.ID, Type: memberapi.NewsTypeAbout, Title: i18n.Translate(locale, "news_about_title", nil),
			Body: *a.AboutText, PublishedAt: *a.AboutUpdatedAt,
		})
	}
	return sortNewestFirst(feed, func(item memberapi.NewsItem) time.Time { return item.PublishedAt })
}

func (s *store) ListNews(ctx context.Context, request memberapi.ListNewsRequestObject) (memberapi.ListNewsResponseObject, error) {
	feed := s.getUser(ctx).member.association.buildFeed(i18n.GetLocale(ctx))
	items, nextCursor, err := selectPage(feed, request.Params.Cursor, request.Params.Limit)
	return memberapi.ListNews200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (s *store) GetNewsItem(ctx context.Context, request memberapi.GetNewsItemRequestObject) (memberapi.GetNewsItemResponseObject, error) {
	feed := s.getUser(ctx).member.association.buildFeed(i18n.GetLocale(ctx))
	item, err := findItem(feed, func(candidate memberapi.NewsItem) bool { return candidate.ID == request.ID })
	return memberapi.GetNewsItem200JSONResponse(item), err
}
