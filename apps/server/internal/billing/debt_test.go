package billing_test

import (
	"net/http"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type object = apitest.Object

// setUp returns a board and its member, who owns plots 12 and 47a.
func setUp(t *testing.T) (*apitest.Server, *apitest.Board, *apitest.Client) {
	t.Helper()
	server := apitest.StartServer(t)
	board := server.CreateBoard()
	return server, board, board.AddMember("anna@example.com", "12", "47a")
}

func listAccruals(member *apitest.Client, query string) memberapi.AccrualList {
	return apitest.Decode[memberapi.AccrualList](member.Get("/accruals?plotId=" + member.ListPlots()[0].ID.String() + query))
}

func getBreakdown(member *apitest.Client, accrual memberapi.Accrual) memberapi.AccrualBreakdown {
	return apitest.Decode[memberapi.AccrualBreakdown](member.Get("/accruals/" + accrual.ID.String() + "/breakdown"))
}

func TestListAccruals_OutstandingOfAnotherMembersPlotIsNotFound(t *testing.T) {
	_, board, member := setUp(t)
	board.Put("accruals", apitest.BuildAccrual("a", "12", 100))
	neighbour := board.AddMember("boris@example.com", "13")

	response := neighbour.Get("/accruals?status=outstanding&plotId=" + member.ListPlots()[0].ID.String())

	response.RequireStatus(http.StatusNotFound)
}

func TestListPlots_ShowsUnallocatedPaymentAsAdvance(t *testing.T) {
	_, board, member := setUp(t)
	board.Put("accruals", apitest.BuildAccrual("road", "12", 245000))
	board.Put("payments", apitest.BuildPayment("p1", "12", 300000, map[string]int64{"road": 245000}))

	plot := member.ListPlots()[0]

	assert.EqualValues(t, 0, plot.DebtKop)
	assert.EqualValues(t, 55000, plot.AdvanceKop)
}

func TestListPlots_KeepsOverpaymentApartFromOtherPlotsDebt(t *testing.T) {
	_, board, member := setUp(t)
	board.Put("accruals", apitest.BuildAccrual("refund", "12", -50000), apitest.BuildAccrual("road", "47a", 245000))

	plots := member.ListPlots()

	assert.EqualValues(t, -50000, plots[0].DebtKop)
	assert.EqualValues(t, 245000, plots[1].DebtKop)
}

func TestListPlots_BecomesOverdueAtMidnightInAssociationTimeZone(t *testing.T) {
	server, board, member := setUp(t)
	board.Put("accruals", apitest.BuildAccrual("road", "12", 245000, object{"dueDate": "2027-01-11"}))

	server.Clock.Set(time.Date(2027, time.January, 11, 20, 59, 0, 0, time.UTC))
	assert.EqualValues(t, 0, member.ListPlots()[0].OverdueKop)
	server.Clock.Advance(time.Minute)
	assert.EqualValues(t, 245000, member.ListPlots()[0].OverdueKop)
}

func TestListPlots_RecalculationReducesOverdueSum(t *testing.T) {
	_, board, member := setUp(t)
	board.Put("accruals",
		apitest.BuildAccrual("road", "12", 245000, object{"dueDate": "2026-06-30"}),
		apitest.BuildAccrual("refund", "12", -200000))

	assert.EqualValues(t, 45000, member.ListPlots()[0].OverdueKop)
}

func TestListPlots_SortsNumbersNaturally(t *testing.T) {
	member := apitest.StartServer(t).CreateBoard().AddMember("anna@example.com", "100", "12а", "2", "12")

	var numbers []string
	for _, plot := range member.ListPlots() {
		numbers = append(numbers, plot.Number)
	}

	assert.Equal(t, []string{"2", "12", "12а", "100"}, numbers)
}

func TestListPlots_ShowsReceivedAndMissingDocuments(t *testing.T) {
	_, board, member := setUp(t)
	board.Put("documents",
		object{"externalId": "d1", "plotExternalId": "12", "title": "Application", "receivedAt": "2024-05-14"},
		object{"externalId": "d2", "plotExternalId": "12", "title": "Extract"})

	documents := member.ListPlots()[0].Documents

	require.Len(t, documents, 2)
	assert.True(t, documents[0].Received)
	assert.Equal(t, "2024-05-14", documents[0].ReceivedAt.String())
	assert.False(t, documents[1].Received)
}

func TestGetBreakdown_ShowsPostedPenaltiesAndPayment(t *testing.T) {
	_, board, member := setUp(t)
	board.Put("accruals", apitest.BuildAccrual("fee", "12", 900000, object{"dueDate": "2026-06-30", "penalties": []object{
		{"from": "2026-07-01", "to": "2026-07-20", "days": 20, "ratePct": "0,1", "baseKop": 900000, "amountKop": 18000},
		{"from": "2026-07-21", "to": "2026-08-09", "days": 20, "ratePct": "0.10", "amountKop": 8000},
	}}))
	board.Put("payments", apitest.BuildPayment("p1", "12", 500000, map[string]int64{"fee": 500000}, object{"date": "2026-07-20"}))

	breakdown := getBreakdown(member, listAccruals(member, "").Items[0])

	assert.EqualValues(t, 426000, breakdown.OutstandingKop)
	assert.Equal(t, new(int64(900000)), breakdown.Penalties[0].BaseKop)
	assert.Equal(t, "0.1", breakdown.Penalties[0].RatePct)
	assert.Nil(t, breakdown.Penalties[1].BaseKop)
	assert.Equal(t, "2026-07-20", breakdown.Allocations[0].Date.String())
}

func TestListAccruals_OutstandingOmitsSettledAccruals(t *testing.T) {
	_, board, member := setUp(t)
	board.Put("accruals", apitest.BuildAccrual("paid", "12", 100), apitest.BuildAccrual("unpaid", "12", 200))
	board.Put("payments", apitest.BuildPayment("p1", "12", 100, map[string]int64{"paid": 100}))

	accruals := listAccruals(member, "&status=outstanding").Items

	require.Len(t, accruals, 1)
	assert.EqualValues(t, 200, accruals[0].OutstandingKop)
}

func TestListAccruals_PagesThroughEqualPeriodsWithoutGaps(t *testing.T) {
	_, board, member := setUp(t)
	board.Put("accruals", apitest.BuildAccrual("a", "12", 1), apitest.BuildAccrual("b", "12", 2), apitest.BuildAccrual("c", "12", 3))

	firstPage := listAccruals(member, "&limit=2")
	secondPage := listAccruals(member, "&limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, listAccruals(member, "").Items, append(firstPage.Items, secondPage.Items...))
	assert.Nil(t, secondPage.NextCursor)
}

func TestListAccruals_EndsAccessWhenPlotIsDropped(t *testing.T) {
	_, board, member := setUp(t)
	path := "/accruals?plotId=" + member.ListPlots()[0].ID.String()

	board.PutMember("anna@example.com", "47a")

	member.Get(path).RequireError(http.StatusNotFound, "not_found")
}

func TestListPayments_YearTotalsCoverAllPages(t *testing.T) {
	_, board, member := setUp(t)
	board.Put("payments",
		apitest.BuildPayment("p1", "12", 100, nil, object{"date": "2025-12-31"}),
		apitest.BuildPayment("p2", "12", 200, nil, object{"date": "2026-01-01"}),
		apitest.BuildPayment("p3", "47a", 400, nil, object{"date": "2026-05-01"}))

	payments := apitest.Decode[memberapi.PaymentList](member.Get("/payments?limit=1"))

	assert.Equal(t, []memberapi.YearTotal{{Year: 2026, AmountKop: 600}, {Year: 2025, AmountKop: 100}}, payments.YearTotals)
}

func TestListPayments_FiltersByPlot(t *testing.T) {
	_, board, member := setUp(t)
	board.Put("payments", apitest.BuildPayment("p1", "12", 100, nil), apitest.BuildPayment("p2", "47a", 400, nil))

	payments := apitest.Decode[memberapi.PaymentList](member.Get("/payments?plotId=" + member.ListPlots()[1].ID.String()))

	require.Len(t, payments.Items, 1)
	assert.EqualValues(t, 400, payments.Items[0].AmountKop)
}
