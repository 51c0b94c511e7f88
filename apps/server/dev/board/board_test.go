package main

import (
	"bytes"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/memberapi"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type object = apitest.Object

type fixture struct {
	t      *testing.T
	server *apitest.Server
	board  *apitest.Board
	member *apitest.Client
}

func setUp(t *testing.T) fixture {
	t.Helper()
	server := apitest.StartServer(t)
	board := server.CreateBoard()
	return fixture{t: t, server: server, board: board, member: board.AddMember("anna@example.com", "12")}
}

// execute runs the command line against the fixture's server, and returns its output.
func (f fixture) execute(arguments ...string) (string, error) {
	var output bytes.Buffer
	root := newRootCommand(f.server.Clock)
	root.SetOut(&output)
	root.SetErr(&output)
	root.SetArgs(append([]string{"--url", f.server.URL, "--key", f.board.Token, "--database-url", f.server.Dependencies.Config.Database.URL}, arguments...))
	err := root.ExecuteContext(f.t.Context())
	return output.String(), err
}

func (f fixture) run(arguments ...string) string {
	f.t.Helper()
	output, err := f.execute(arguments...)
	require.NoError(f.t, err)
	return output
}

func (f fixture) apply() *apitest.Client {
	applicant := f.server.SignUp("pavel@example.com")
	applicant.Post("/applications", object{
		"kind": "join", "associationId": f.board.AssociationID, "fullName": "Pavel Orlov", "plotNumbers": "31, 32", "phone": "+7 900 123-45-67",
	}).RequireStatus(http.StatusCreated)
	return applicant
}

func (f fixture) getMeter() memberapi.Meter {
	return apitest.Decode[memberapi.MeterList](f.member.Get("/meters")).Items[0]
}

func (f fixture) submitReading() {
	f.run("add-meter")
	f.member.Post("/readings", object{"meterId": f.getMeter().ID, "value": "1534"}).RequireStatus(http.StatusCreated)
}

func (f fixture) createThread() {
	f.member.Post("/threads", object{"subject": "Street light", "text": "It is out"}).RequireStatus(http.StatusCreated)
}

func listPlotNumbers(member *apitest.Client) []string {
	return convert.MapSlice(member.ListPlots(), func(plot memberapi.Plot) string { return plot.Number })
}

func TestRoot_ListsActions(t *testing.T) {
	assert.Contains(t, setUp(t).run(), "post-accrual")
}

func TestAction_NamesUnknownKey(t *testing.T) {
	_, err := setUp(t).execute("post-news", "--key", "unknown")

	assert.ErrorContains(t, err, "no association in the database has this key")
}

func TestAction_NamesUnknownPlot(t *testing.T) {
	_, err := setUp(t).execute("post-accrual", "--plot", "99")

	assert.ErrorContains(t, err, `--plot "99"`)
}

func TestAction_ReportsRefusalOfServer(t *testing.T) {
	_, err := setUp(t).execute("post-accrual", "--category", "gas")

	assert.ErrorContains(t, err, "category: Expected one of")
}

func TestPostAccrual_AddsToDebtEachTime(t *testing.T) {
	f := setUp(t)

	f.run("post-accrual")
	f.run("post-accrual", "--plot", "12", "--amount", "2 450,50")

	assert.Equal(t, int64(2950_50), f.member.ListPlots()[0].DebtKop)
}

func TestPostPayment_SettlesOldestDebtFirst(t *testing.T) {
	f := setUp(t)
	f.run("post-accrual", "--amount", "300")
	f.run("post-accrual", "--amount", "200", "--due-in-days", "-5")

	f.run("post-payment", "--amount", "250")

	plot := f.member.ListPlots()[0]
	assert.Equal(t, []int64{250_00, 0}, []int64{plot.DebtKop, plot.OverdueKop})
}

func TestPostPayment_DefaultsToWholeDebt(t *testing.T) {
	f := setUp(t)
	f.run("post-accrual")

	f.run("post-payment")

	plot := f.member.ListPlots()[0]
	assert.Equal(t, []int64{0, 0}, []int64{plot.DebtKop, plot.AdvanceKop})
}

func TestPostPayment_KeepsSumAboveRecalculatedDebtAsAdvance(t *testing.T) {
	f := setUp(t)
	f.run("post-accrual", "--amount", "500")
	f.run("post-accrual", "--amount", "-100")

	f.run("post-payment", "--amount", "550")

	plot := f.member.ListPlots()[0]
	assert.Equal(t, []int64{0, 150_00}, []int64{plot.DebtKop, plot.AdvanceKop})
}

func TestPostDocument_ReceivesTheMissingDocument(t *testing.T) {
	f := setUp(t)
	f.run("post-document", "--missing")

	f.run("post-document")

	documents := f.member.ListPlots()[0].Documents
	require.Len(t, documents, 1)
	assert.True(t, documents[0].Received)
}

func TestListApplications_ShowsPendingOnes(t *testing.T) {
	f := setUp(t)
	f.apply()

	assert.Contains(t, f.run("list-applications"), "pavel@example.com")
}

func TestApproveApplication_GivesApplicantThePlots(t *testing.T) {
	f := setUp(t)
	applicant := f.apply()

	f.run("approve-application")

	assert.Equal(t, []string{"31", "32"}, listPlotNumbers(applicant))
}

func TestApproveApplication_KeepsMembersOtherPlots(t *testing.T) {
	f := setUp(t)
	f.member.Post("/applications", object{"kind": "extra_plot", "plotNumbers": "47a"}).RequireStatus(http.StatusCreated)

	f.run("approve-application")

	assert.Equal(t, []string{"12", "47a"}, listPlotNumbers(f.member))
}

func TestApproveApplication_SaysThatNoneIsPending(t *testing.T) {
	_, err := setUp(t).execute("approve-application")

	assert.EqualError(t, err, "there is no pending application")
}

func TestRejectApplication_GivesReason(t *testing.T) {
	f := setUp(t)
	applicant := f.apply()

	f.run("reject-application", "--reason", "Wrong plot")

	assert.Equal(t, new("Wrong plot"), apitest.Decode[memberapi.ApplicationList](applicant.Get("/applications")).Items[0].Reason)
}

func TestEnterReading_DefaultsToValueAboveLastAccepted(t *testing.T) {
	f := setUp(t)
	f.run("add-meter")
	f.run("enter-reading", "--value", "1520,5")
	f.server.Clock.Advance(24 * time.Hour)

	f.run("enter-reading")

	assert.Equal(t, "1530.5", f.getMeter().LastAcceptedReading.Value)
}

func TestListReadings_ShowsSentOnes(t *testing.T) {
	f := setUp(t)
	f.submitReading()

	assert.Contains(t, f.run("list-readings"), "1534")
}

func TestAcceptReading_AcceptsNewestSentOne(t *testing.T) {
	f := setUp(t)
	f.submitReading()

	f.run("accept-reading")

	assert.Equal(t, "1534", f.getMeter().LastAcceptedReading.Value)
}

func TestRejectReading_GivesReason(t *testing.T) {
	f := setUp(t)
	f.submitReading()

	f.run("reject-reading", "--reason", "Blurred photo")

	assert.Equal(t, new("Blurred photo"), f.getMeter().LatestReading.Reason)
}

func TestCloseVote_ClosesTheOpenedVote(t *testing.T) {
	f := setUp(t)
	f.run("open-vote", "--question", "Dig a well, this year", "--question", "Buy a pump")

	f.run("close-vote")

	closed := apitest.Decode[memberapi.VoteList](f.member.Get("/votes?status=closed")).Items
	require.Len(t, closed, 1)
	assert.Len(t, closed[0].Questions, 2)
}

func TestPostNews_ReadsEventTimeInAssociationsZone(t *testing.T) {
	f := setUp(t)

	f.run("post-news", "--event-at", "2027-01-23 12:00")

	item := apitest.Decode[memberapi.NewsList](f.member.Get("/news")).Items[0]
	assert.Equal(t, time.Date(2027, time.January, 23, 9, 0, 0, 0, time.UTC), item.EventAt.UTC())
}

func TestListThreads_ShowsLastMessage(t *testing.T) {
	f := setUp(t)
	f.createThread()

	assert.Contains(t, f.run("list-threads"), "member: It is out")
}

func TestReply_AttachesFileRelativeToInvocationDirectory(t *testing.T) {
	f := setUp(t)
	f.createThread()
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "Акт.pdf"), []byte("%PDF-1.4\n%%EOF\n"), 0o600))
	t.Setenv("INIT_CWD", directory)

	f.run("reply", "--file", "Акт.pdf")

	assert.Equal(t, "Акт.pdf", apitest.Decode[memberapi.ThreadList](f.member.Get("/threads")).Items[0].LastMessage.Attachment.Name)
}
