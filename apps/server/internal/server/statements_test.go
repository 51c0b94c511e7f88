package server_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"kalitka/server/internal/apitest"

	"github.com/stretchr/testify/assert"
)

func (s seededAssociation) countReadStatements(records recordSet) map[string]int64 {
	counts := map[string]int64{}
	for _, rule := range buildRules(records) {
		if strings.HasPrefix(rule.operation, http.MethodGet) {
			counts[rule.operation+rule.query] = s.server.CountStatements(func() {
				rule.send(s.getRightfulCaller(rule), records).RequireStatus(http.StatusOK)
			})
		}
	}
	return counts
}

// addChildRows adds a row to every list that belongs to one of the records, such as a thread's messages.
func (s seededAssociation) addChildRows(records recordSet, number int) {
	id, parentID := fmt.Sprintf("child-%d", number), records.externalID
	s.server.Clock.Advance(24 * time.Hour)
	s.board.Put("documents", buildDocument(id, parentID))
	s.board.Put("accruals", apitest.BuildAccrual(id, parentID, 1000))
	s.board.Put("payments", apitest.BuildPayment(id, parentID, 10, map[string]int64{parentID: 10}))
	s.owner.SubmitReading(records.meterID, "120", object{"photoId": s.owner.Upload("meter.png", apitest.SamplePNG).ID})
	s.owner.Post("/messages", object{"threadId": records.threadID, "attachmentId": s.owner.Upload("receipt.pdf", apitest.SamplePDF).ID}).
		RequireStatus(http.StatusCreated)
	s.board.AddMember(id+"@example.com").Post("/ballots", records.buildBallot()).RequireStatus(http.StatusCreated)
	s.server.CreateBoard()
}

func TestReads_StatementCountDoesNotGrowWithRows(t *testing.T) {
	seeded := createAssociation(t)
	records := seeded.addRecordSet(1)
	expected := seeded.countReadStatements(records)

	for _, number := range []int{2, 3, 4} {
		seeded.addRecordSet(number)
		seeded.addChildRows(records, number)
	}

	assert.Positive(t, expected["GET /plots"])
	assert.Equal(t, expected, seeded.countReadStatements(records))
}
