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
	require.Error(t, demo.Load(t.Context(), server.DB, startFailingProxy(t, server, "/records/documents")))

	require.NoError(t, demo.Load(t.Context(), server.DB, server.URL))

	assert.Equal(t, []int64{2450_00, 1200_00}, listDebts(signIn(server, "anna@example.com")))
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
}
