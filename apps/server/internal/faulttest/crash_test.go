//go:build linux

package faulttest_test

import (
	"fmt"
	"net/http"
	"os"
	"strconv"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// crashDuringWrite kills the instance while the write of send is paused, and starts it again.
func (d *deployment) crashDuringWrite(table string, point pausePoint, send func() apitest.Response) {
	d.t.Helper()
	response, resume := d.pauseWrite(table, point, send)
	d.instance.crash()
	require.Zero(d.t, (<-response).Status, "expected no response before the commit")
	resume()
	d.instance.start()
}

// writeSeries is three writes of one kind.
type writeSeries struct {
	// lastTable is the table that a write inserts into last.
	lastTable string
	send      func(index int) apitest.Response
	// rowCounts holds the number of rows that one write adds, by source.
	rowCounts map[string]int
}

// checkCrashes has write 0 acknowledged, write 1 killed before its commit and write 2 killed during
// it, and then retries all three.
func (d *deployment) checkCrashes(series writeSeries) {
	d.t.Helper()
	requireStoredWrites := func(writeCount int) {
		d.t.Helper()
		for source, rowCount := range series.rowCounts {
			require.Equal(d.t, writeCount*rowCount, d.countRows(source), "rows of %s", source)
		}
	}
	apitest.Decode[object](series.send(0))

	d.crashDuringWrite(series.lastTable, beforeCommit, func() apitest.Response { return series.send(1) })
	requireStoredWrites(1)

	d.crashDuringWrite(series.lastTable, duringCommit, func() apitest.Response { return series.send(2) })
	requireStoredWrites(2)

	for index := range 3 {
		apitest.Decode[object](series.send(index))
	}
	requireStoredWrites(3)
}

// buildSender returns a function that posts the body at an index, with the same client ID on each retry.
func (d *deployment) buildSender(path string, buildBody func(index int) object) func(index int) apitest.Response {
	clientIDs := []uuid.UUID{uuid.New(), uuid.New(), uuid.New()}
	return func(index int) apitest.Response {
		return d.member.AllowNetworkError().Post(path, apitest.Merge(buildBody(index), object{"id": clientIDs[index]}))
	}
}

func TestCrash_StoresEachReadingOnce(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, apitest.StartServer(t))
	d.board.Put("meters", apitest.BuildMeter("a", "12"), apitest.BuildMeter("b", "12"), apitest.BuildMeter("c", "12"))
	meters := d.member.ListMeters()

	d.checkCrashes(writeSeries{
		lastTable: "readings",
		send:      d.buildSender("/readings", func(index int) object { return object{"meterId": meters[index].ID, "value": "120"} }),
		rowCounts: map[string]int{"readings": 1},
	})
}

func TestCrash_StoresEachBallotOnce(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, apitest.StartServer(t))
	for index := range 3 {
		d.board.Put("votes", object{
			"externalId": strconv.Itoa(index), "title": "Budget", "status": "open", "quorumPct": 50, "eligibleCount": 10,
			"opensAt": time.Now().Add(-time.Hour), "closesAt": time.Now().Add(time.Hour),
			"questions": []object{{"externalId": "budget", "text": "Approve the budget?"}},
		})
	}
	votes := apitest.Decode[memberapi.VoteList](d.member.Get("/votes")).Items

	d.checkCrashes(writeSeries{
		lastTable: "ballots",
		send: d.buildSender("/ballots", func(index int) object {
			return object{"voteId": votes[index].ID, "answers": []object{{"questionId": votes[index].Questions[0].ID, "choice": "for"}}}
		}),
		rowCounts: map[string]int{"ballots": 1},
	})
}

func TestCrash_StoresEachMessageOnce(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, apitest.StartServer(t))
	thread := apitest.Decode[memberapi.Thread](d.member.Post("/threads", object{"subject": "Road", "text": "When?"}))

	d.checkCrashes(writeSeries{
		lastTable: "messages",
		send:      d.buildSender("/messages", func(int) object { return object{"threadId": thread.ID, "text": "Any news?"} }),
		rowCounts: map[string]int{"messages WHERE text = 'Any news?'": 1},
	})
}

func TestCrash_StoresEachBatchWholeAndOnce(t *testing.T) {
	t.Parallel()
	const itemCount = 300
	d := startDeployment(t, apitest.StartServer(t))
	penalties := object{"penalties": []object{{"from": "2027-01-26", "to": "2027-01-27", "days": 2, "ratePct": "0.1", "amountKop": 2}}}

	d.checkCrashes(writeSeries{
		lastTable: "penalties",
		send: func(index int) apitest.Response {
			items := make([]object, itemCount)
			for itemIndex := range items {
				items[itemIndex] = apitest.BuildAccrual(fmt.Sprintf("%d-%d", index, itemIndex), "12", 1000, penalties)
			}
			return d.board.AllowNetworkError().Send(http.MethodPut, "/records/accruals", object{"items": items})
		},
		rowCounts: map[string]int{"accruals": itemCount, "penalties": itemCount},
	})
}

func TestCrash_KeepsAcknowledgedUploadAndNothingOfInterruptedOne(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, apitest.StartServer(t))
	acknowledged := d.member.Upload("receipt.pdf", apitest.SamplePDF)

	d.crashDuringWrite("uploads", duringCommit, func() apitest.Response {
		return d.member.AllowNetworkError().SendUpload("meter.png", apitest.SamplePNG)
	})
	retried := d.member.Upload("meter.png", apitest.SamplePNG)

	assert.Equal(t, apitest.SamplePDF, d.member.GetUploadURL(acknowledged.ID).FollowLink().Body)
	assert.Equal(t, apitest.SamplePNG, d.member.GetUploadURL(retried.ID).FollowLink().Body)
	assert.Equal(t, 2, d.countRows("uploads WHERE state = 'stored'"))
	temporaryFiles, err := os.ReadDir(d.temporaryDirectory)
	require.NoError(t, err)
	assert.Empty(t, temporaryFiles)
}
