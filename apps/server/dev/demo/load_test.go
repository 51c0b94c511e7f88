package demo_test

import (
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"testing"
	"time"

	"kalitka/server/dev/demo"
	"kalitka/server/internal/apitest"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/memberapi"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// startServer starts a server whose clock shows the real time, which Load dates the records by.
func startServer(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.StartServer(t)
	server.Clock.Set(time.Now().Truncate(time.Second).Add(time.Second))
	return server
}

func signIn(server *apitest.Server, email string) *apitest.Client {
	response := server.NewClient("").Post("/auth/signin", apitest.Object{"email": email, "password": demo.Password})
	return server.NewClient(apitest.Decode[memberapi.Session](response).Token)
}

func listDebts(member *apitest.Client) []int64 {
	return convert.MapSlice(member.ListPlots(), func(plot memberapi.Plot) int64 { return plot.DebtKop })
}

func listThreads(member *apitest.Client) memberapi.ThreadList {
	return apitest.Decode[memberapi.ThreadList](member.Get("/threads"))
}

func listVotes(member *apitest.Client, status string) []memberapi.Vote {
	return apitest.Decode[memberapi.VoteList](member.Get("/votes?status=" + status)).Items
}

// countItems counts the items on every page of a list. path already has a query.
func countItems(member *apitest.Client, path string) int {
	type page struct {
		Items      []struct{}
		NextCursor string
	}
	current := apitest.Decode[page](member.Get(path))
	itemCount := len(current.Items)
	for current.NextCursor != "" {
		current = apitest.Decode[page](member.Get(path + "&cursor=" + current.NextCursor))
		itemCount += len(current.Items)
	}
	return itemCount
}

// startFailingProxy forwards to server, but fails every request to failingPath.
func startFailingProxy(t *testing.T, server *apitest.Server, failingPath string) string {
	t.Helper()
	target, err := url.Parse(server.URL)
	require.NoError(t, err)
	routes := http.NewServeMux()
	routes.Handle("/", httputil.NewSingleHostReverseProxy(target))
	routes.Handle(failingPath, http.NotFoundHandler())
	proxy := httptest.NewServer(routes)
	t.Cleanup(proxy.Close)
	return proxy.URL
}

func TestLoad_RecoversFromInterruptedLoad(t *testing.T) {
	server := startServer(t)
	require.Error(t, demo.Load(t.Context(), server.DB, startFailingProxy(t, server, "/records/threads/{id}/read")))

	require.NoError(t, demo.Load(t.Context(), server.DB, server.URL))

	anna := signIn(server, "anna@example.com")
	assert.Equal(t, []int64{2450_00, 1200_00}, listDebts(anna))
	assert.Len(t, listThreads(anna).Items, 3)
}

// The subtests share one load, which takes most of the time.
func TestLoad(t *testing.T) {
	server := startServer(t)
	require.NoError(t, demo.Load(t.Context(), server.DB, server.URL))
	anna, galina := signIn(server, "anna@example.com"), signIn(server, "galina@example.com")
	oleg, stress := signIn(server, "oleg@example.com"), signIn(server, "stress@example.com")

	t.Run("SendsNothingTheSecondTime", func(t *testing.T) {
		assert.Zero(t, server.CountStatements(func() { require.NoError(t, demo.Load(t.Context(), server.DB, server.URL)) }))
	})
	t.Run("ConfirmsEmail", func(t *testing.T) {
		assert.True(t, anna.GetAccount().EmailConfirmed)
	})
	t.Run("GivesAnnaOneOverdueAccrual", func(t *testing.T) {
		plots := anna.ListPlots()
		assert.Equal(t, []int64{1591_50, 0}, []int64{plots[0].OverdueKop, plots[1].OverdueKop})
	})
	t.Run("GivesGalinaAnAdvance", func(t *testing.T) {
		assert.Equal(t, int64(500_00), galina.ListPlots()[0].AdvanceKop)
	})
	t.Run("GivesOlegNoBankDetails", func(t *testing.T) {
		assert.Nil(t, oleg.GetAccount().Association.Account)
	})
	t.Run("LeavesMariaToSignUp", func(t *testing.T) {
		assert.Equal(t, []int64{1200_00}, listDebts(server.SignUp("maria@example.com")))
	})
	t.Run("GivesStressAccountLargeDebtAndSixPlots", func(t *testing.T) {
		assert.Equal(t, []int64{1_234_567_89, 0, 0, 0, 0, 0}, listDebts(stress))
	})
	t.Run("GivesStressAssociationLongName", func(t *testing.T) {
		assert.Len(t, []rune(stress.GetAccount().Association.Name), 120)
	})
	t.Run("GivesStressAccountLongLists", func(t *testing.T) {
		assert.Equal(t, 300, countItems(stress, "/accruals?plotId="+stress.ListPlots()[0].ID.String()))
		assert.Equal(t, 500, countItems(stress, "/messages?threadId="+listThreads(stress).Items[0].ID.String()))
		assert.Len(t, listVotes(stress, "open")[0].Questions, 15)
	})
	t.Run("LetsAnnaSubmitAfterAcceptedReadingWithPhoto", func(t *testing.T) {
		meter := apitest.Decode[memberapi.MeterList](anna.Get("/meters")).Items[0]
		assert.Equal(t, "1520", meter.LastAcceptedReading.Value)
		assert.NotNil(t, meter.LastAcceptedReading.PhotoID)
		anna.Post("/readings", apitest.Object{"meterId": meter.ID, "value": "1534"}).RequireStatus(http.StatusCreated)
	})
	t.Run("GivesAnnaOneUnreadReply", func(t *testing.T) {
		assert.Equal(t, 1, listThreads(anna).UnreadCount)
	})
	t.Run("CountsAnnasBallotInClosedVote", func(t *testing.T) {
		vote := listVotes(anna, "closed")[0]
		assert.NotNil(t, vote.OwnBallot)
		assert.Equal(t, []int{143, 118}, []int{*vote.BallotCount, *vote.Questions[0].ForCount})
	})
	t.Run("PublishesTodaysNews", func(t *testing.T) {
		assert.Equal(t, memberapi.NewsTypeEvent, apitest.Decode[memberapi.NewsList](anna.Get("/news")).Items[0].Type)
	})
	t.Run("LeavesNotificationsOn", func(t *testing.T) {
		assert.True(t, anna.GetAccount().NotificationsEnabled)
	})
	t.Run("GivesApplicantAssociationsToFind", func(t *testing.T) {
		assert.Equal(t, 3, countItems(signIn(server, "pavel@example.com"), "/associations?q=Birch"))
	})
}
