package fake

import (
	"context"

	"kalitka/server/internal/convert"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/news"
)

func (s *store) listNews(ctx context.Context) []memberapi.NewsItem {
	return convert.MapSlice(buildNewsFeed(s.getUser(ctx).member.association), func(item news.Item) memberapi.NewsItem { return news.ToAPIItem(ctx, item) })
}

func (s *store) ListNews(ctx context.Context, request memberapi.ListNewsRequestObject) (memberapi.ListNewsResponseObject, error) {
	items, nextCursor, err := selectPage(s.listNews(ctx), request.Params.Cursor, request.Params.Limit)
	return memberapi.ListNews200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (s *store) GetNewsItem(ctx context.Context, request memberapi.GetNewsItemRequestObject) (memberapi.GetNewsItemResponseObject, error) {
	item, err := findItem(s.listNews(ctx), func(candidate memberapi.NewsItem) bool { return candidate.ID == request.ID })
	return memberapi.GetNewsItem200JSONResponse(item), err
}
