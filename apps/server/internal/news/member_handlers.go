package news

import (
	"context"

	"kalitka/server/internal/convert"
	"kalitka/server/internal/i18n"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/pagination"
	"kalitka/server/internal/principal"
)

// MemberHandlers serves the member API's operations on news.
type MemberHandlers struct{ Service *Service }

// ListNews handles GET /news.
func (h MemberHandlers) ListNews(ctx context.Context, request memberapi.ListNewsRequestObject) (memberapi.ListNewsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Service.ListFeed(ctx, principal.GetUser(ctx).AssociationID, pageRequest)
	items := convert.MapSlice(page.Rows, func(item Item) memberapi.NewsItem { return ToAPIItem(ctx, item) })
	return memberapi.ListNews200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

// GetNewsItem handles GET /news/{id}.
func (h MemberHandlers) GetNewsItem(ctx context.Context, request memberapi.GetNewsItemRequestObject) (memberapi.GetNewsItemResponseObject, error) {
	item, err := h.Service.GetFeedItem(ctx, principal.GetUser(ctx).AssociationID, request.ID)
	return memberapi.GetNewsItem200JSONResponse(ToAPIItem(ctx, item)), err
}

// ToAPIItem converts a feed item, in the request's language.
func ToAPIItem(ctx context.Context, item Item) memberapi.NewsItem {
	// Only the association's about text comes without a title.
	if item.Title == "" {
		item.Title = i18n.Translate(i18n.GetLocale(ctx), "news_about_title", nil)
	}
	return memberapi.NewsItem{
		ID: item.ID, Type: memberapi.NewsType(item.Type), Title: item.Title, Body: item.Body,
		EventAt: item.EventAt, Place: item.Place, PublishedAt: item.PublishedAt,
	}
}
