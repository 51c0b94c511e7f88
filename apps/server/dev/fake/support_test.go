package fake_test

import (
	"net/url"
	"regexp"
	"testing"
	"time"

	"kalitka/server/dev/demo"
	"kalitka/server/dev/fake"
	"kalitka/server/internal/apitest"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/memberapi"

	"github.com/stretchr/testify/require"
)

// variableValues matches what differs between two servers with the same records: IDs, timestamps,
// cursors, and a quote with the whitespace before it, which the real server trims from a string.
var variableValues = regexp.MustCompile(`[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}|\d{4}-\d\d-\d\dT[^"]+|nextCursor":"[^"]+|( |\\n)*"`)

func startFake(t *testing.T, eventInterval time.Duration) string {
	t.Helper()
	server, err := fake.Start(fake.Options{EventInterval: eventInterval})
	require.NoError(t, err)
	t.Cleanup(server.Close)
	return server.URL
}

func startSession(t *testing.T, baseURL, path, email string) *apitest.Client {
	t.Helper()
	response := apitest.NewClient(t, baseURL, "").Post(path, apitest.Object{"email": email, "password": demo.Password})
	return apitest.NewClient(t, baseURL, apitest.Decode[memberapi.Session](response).Token)
}

func signIn(t *testing.T, baseURL, name string) *apitest.Client {
	t.Helper()
	return startSession(t, baseURL, "/auth/signin", name+"@example.com")
}

func signUp(t *testing.T, baseURL, email string) *apitest.Client {
	t.Helper()
	return startSession(t, baseURL, "/auth/signup", email)
}

func openSocket(t *testing.T, user *apitest.Client) *apitest.Socket {
	t.Helper()
	socket := apitest.DialSocket(t, user.BaseURL)
	socket.SendToken(user.Token)
	socket.RequireReady()
	return socket
}

func waitForEvent(socket *apitest.Socket, eventType memberapi.ServerEventType) apitest.Event {
	for {
		if event := socket.ReadEvent(); event.Type == eventType {
			return event
		}
	}
}

func listThreads(member *apitest.Client) memberapi.ThreadList {
	return apitest.Decode[memberapi.ThreadList](member.Get("/threads"))
}

// buildReading returns a request for the member's first meter.
func buildReading(member *apitest.Client, value string) apitest.Object {
	return apitest.Object{"meterId": apitest.Decode[memberapi.MeterList](member.Get("/meters")).Items[0].ID, "value": value}
}

// buildBallot returns a request for the open vote that closes first.
func buildBallot(member *apitest.Client, choice string) apitest.Object {
	openVotes := apitest.Decode[memberapi.VoteList](member.Get("/votes?status=open")).Items
	vote := openVotes[len(openVotes)-1]
	return apitest.Object{"voteId": vote.ID, "answers": convert.MapSlice(vote.Questions, func(question memberapi.VoteQuestion) apitest.Object {
		return apitest.Object{"questionId": question.ID, "choice": choice}
	})}
}

// readAllRecords returns the body of every read that is open to the user, without variableValues.
func readAllRecords(user *apitest.Client) []string {
	var bodies []string
	// readPages follows the cursor of path, which has a query, and returns the items' IDs.
	readPages := func(path string) (ids []string) {
		for pagePath := path; ; {
			response := user.Get(pagePath)
			bodies = append(bodies, variableValues.ReplaceAllString(path+" "+string(response.Body), ""))
			page := apitest.Decode[struct {
				Items      []struct{ ID string }
				NextCursor string
			}](response)
			for _, item := range page.Items {
				ids = append(ids, item.ID)
			}
			if page.NextCursor == "" {
				return ids
			}
			pagePath = path + "&cursor=" + page.NextCursor
		}
	}
	for _, path := range []string{"/me?", "/applications?", "/associations?q=birch&limit=2", "/associations?q=" + url.QueryEscape("снт березка")} {
		readPages(path)
	}
	if user.GetAccount().Status != memberapi.AccountStatusMember {
		return bodies
	}
	readPages("/payments?")
	for _, plotID := range readPages("/plots?") {
		readPages("/payments?plotId=" + plotID)
		readPages("/accruals?plotId=" + plotID)
		for _, accrualID := range readPages("/accruals?status=outstanding&plotId=" + plotID) {
			readPages("/accruals/" + accrualID + "/breakdown?")
		}
	}
	for _, meterID := range readPages("/meters?") {
		readPages("/readings?meterId=" + meterID)
	}
	for _, listPath := range []string{"/votes", "/news", "/threads"} {
		for _, id := range readPages(listPath + "?") {
			readPages(listPath + "/" + id + "?")
		}
	}
	for _, thread := range listThreads(user).Items {
		readPages("/messages?threadId=" + thread.ID.String())
	}
	return bodies
}
