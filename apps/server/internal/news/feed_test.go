package news_test

import (
	"net/http"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/memberapi"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type object = apitest.Object

func setUp(t *testing.T) (*apitest.Server, *apitest.Board, *apitest.Client) {
	t.Helper()
	t.Parallel()
	server := apitest.StartServer(t)
	board := server.CreateBoard()
	return server, board, board.AddMember("anna@example.com", "12")
}

// buildItem returns an announcement that is published at offset from the test clock's start.
func buildItem(title string, offset time.Duration, overrides ...object) object {
	return apitest.Merge(object{"externalId": title, "type": "announcement", "title": title, "body": "Text", "publishedAt": apitest.StartTime.Add(offset)}, overrides...)
}

func putAboutText(board *apitest.Board, aboutText string) {
	details := object{"name": "Birch Grove", "region": "Moscow Region", "timeZone": "Europe/Moscow", "aboutText": aboutText}
	board.Send(http.MethodPut, "/records/association", details).RequireStatus(http.StatusNoContent)
}

func listNews(member *apitest.Client, query string) memberapi.NewsList {
	return apitest.Decode[memberapi.NewsList](member.Get("/news" + query))
}

func getTitles(list memberapi.NewsList) []string {
	return convert.MapSlice(list.Items, func(item memberapi.NewsItem) string { return item.Title })
}

func TestGetNewsItem_ReturnsEventWithDateAndPlace(t *testing.T) {
	_, board, member := setUp(t)
	eventAt := apitest.StartTime.AddDate(0, 0, 12)
	board.Put("news", buildItem("Meeting", 0, object{"type": "event", "eventAt": eventAt, "place": "Board house"}))

	item := apitest.Decode[memberapi.NewsItem](member.Get("/news/" + listNews(member, "").Items[0].ID.String()))

	assert.Equal(t, memberapi.NewsTypeEvent, item.Type)
	assert.WithinDuration(t, eventAt, *item.EventAt, 0)
	assert.Equal(t, "Board house", *item.Place)
}

func TestFeed_HidesItemUntilPublicationTime(t *testing.T) {
	server, board, member := setUp(t)
	board.Put("news", buildItem("Later", 0))
	path := "/news/" + listNews(member, "").Items[0].ID.String()
	board.Put("news", buildItem("Later", time.Hour))

	assert.Empty(t, listNews(member, "").Items)
	member.Get(path).RequireStatus(http.StatusNotFound)

	server.Clock.Advance(time.Hour)
	assert.Len(t, listNews(member, "").Items, 1)
	member.Get(path).RequireStatus(http.StatusOK)
}

func TestListNews_PagesAboutTextAmongItems(t *testing.T) {
	server, board, member := setUp(t)
	putAboutText(board, "Founded in 1968")
	board.Put("news", buildItem("Older", -time.Hour), buildItem("Newer", time.Hour))
	server.Clock.Advance(time.Hour)

	first := listNews(member, "?limit=2")
	second := listNews(member, "?limit=2&cursor="+*first.NextCursor)

	assert.Equal(t, []string{"Newer", "Our association"}, getTitles(first))
	assert.Equal(t, []string{"Older"}, getTitles(second))
	assert.Nil(t, second.NextCursor)
}

func TestGetNewsItem_ReturnsAboutTextWithLocalizedTitle(t *testing.T) {
	_, board, member := setUp(t)
	putAboutText(board, "Founded in 1968")

	item := apitest.Decode[memberapi.NewsItem](member.WithHeader("Accept-Language", "ru").Get("/news/" + listNews(member, "").Items[0].ID.String()))

	assert.Equal(t, []string{"about", "Наше товарищество", "Founded in 1968"}, []string{string(item.Type), item.Title, item.Body})
}

func TestListNews_DropsClearedAboutText(t *testing.T) {
	_, board, member := setUp(t)
	putAboutText(board, "Founded in 1968")

	putAboutText(board, " ")

	assert.Empty(t, listNews(member, "").Items)
}

func TestFeed_IsHiddenFromAnotherAssociation(t *testing.T) {
	server, board, member := setUp(t)
	putAboutText(board, "Founded in 1968")
	board.Put("news", buildItem("Meeting", 0))
	outsider := server.CreateBoard().AddMember("boris@example.com", "12")

	assert.Empty(t, listNews(outsider, "").Items)
	for _, item := range listNews(member, "").Items {
		outsider.Get("/news/" + item.ID.String()).RequireStatus(http.StatusNotFound)
	}
}

func TestPutNews_ReplayEmitsNothing(t *testing.T) {
	server, board, _ := setUp(t)

	notifications := server.RecordNotifications(func() {
		board.Put("news", buildItem("Meeting", 0))
		board.Put("news", buildItem("Meeting", 0))
	})

	require.Len(t, notifications, 1)
	assert.Equal(t, memberapi.ResourceNews, notifications[0].Resource)
}

func TestDeleteNewsItem_RemovesItFromFeed(t *testing.T) {
	_, board, member := setUp(t)
	board.Put("news", buildItem("Kept", 0), buildItem("Removed", 0))

	board.Send(http.MethodDelete, "/records/news/Removed", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Kept"}, getTitles(listNews(member, "")))
}
