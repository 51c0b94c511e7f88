package associations_test

import (
	"net/http"
	"net/url"
	"testing"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/memberapi"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// startSearch creates an association for each name and region, and returns an applicant.
func startSearch(t *testing.T, regionByName map[string]string) *apitest.Client {
	t.Helper()
	server := apitest.StartServer(t)
	for name, region := range regionByName {
		server.CreateBoard().
			Send(http.MethodPut, "/records/association", apitest.Object{"name": name, "region": region, "timeZone": "Europe/Moscow"}).
			RequireStatus(http.StatusNoContent)
	}
	return server.SignUp("anna@example.com")
}

func getNames(list memberapi.AssociationSummaryList) []string {
	return convert.MapSlice(list.Items, func(summary memberapi.AssociationSummary) string { return summary.Name })
}

func TestSearchAssociations_MatchesTypedQueries(t *testing.T) {
	const birch, dawn, harvest = "СНТ «Берёзка»", "Заря-2", "Harvest 100%"
	applicant := startSearch(t, map[string]string{birch: "Московская область", dawn: "Тверская область", harvest: "Tula Region"})

	for query, expected := range map[string][]string{
		"березка":         {birch},
		"БЕРЁЗКА":         {birch},
		"бере\u0308зка":   {birch},
		` снт "Березка" `: {birch},
		"моск, берез":     {birch},
		"берез тверская":  {},
		"область":         {dawn, birch},
		"заря 2":          {dawn},
		"Заря – 2":        {dawn},
		"я 2":             {dawn},
		"tULA":            {harvest},
		"0%":              {harvest},
		"%%":              {},
		"__":              {},
		`\{}`:             {},
	} {
		list := apitest.Decode[memberapi.AssociationSummaryList](applicant.Get("/associations?q=" + url.QueryEscape(query)))

		assert.Equal(t, expected, getNames(list), "query %q", query)
	}
}

func TestSearchAssociations_RefusesShortQuery(t *testing.T) {
	applicant := startSearch(t, nil)

	for _, query := range []string{"", "б", " б ", "«»"} {
		fields := applicant.Get("/associations?q=" + url.QueryEscape(query)).RequireFieldErrors()

		assert.Equal(t, "Too short: enter at least 2 characters", fields["q"], "query %q", query)
	}
}

func TestSearchAssociations_PagesInNaturalOrder(t *testing.T) {
	applicant := startSearch(t, map[string]string{"Dawn 10": "Tula", "Dawn 2": "Tula", "Dawn 1": "Tula"})

	first := apitest.Decode[memberapi.AssociationSummaryList](applicant.Get("/associations?q=dawn&limit=2"))
	require.NotNil(t, first.NextCursor)
	second := apitest.Decode[memberapi.AssociationSummaryList](applicant.Get("/associations?q=dawn&limit=2&cursor=" + *first.NextCursor))

	assert.Equal(t, []string{"Dawn 1", "Dawn 2"}, getNames(first))
	assert.Equal(t, []string{"Dawn 10"}, getNames(second))
	assert.Nil(t, second.NextCursor)
}

func TestSearchAssociations_RefusesForeignCursor(t *testing.T) {
	startSearch(t, nil).Get("/associations?q=dawn&cursor=abc").RequireError(http.StatusUnprocessableEntity, "field_cursor")
}
