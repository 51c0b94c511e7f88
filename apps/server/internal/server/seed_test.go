package server_test

import (
	"strconv"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"

	"github.com/google/uuid"
)

const ownerEmail = "anna@example.com"

type object = apitest.Object

// seededAssociation is an association with one member, its owner.
type seededAssociation struct {
	server *apitest.Server
	board  *apitest.Board
	owner  *apitest.Client
}

// recordSet names one record of every kind. Its externalID serves every kind of the records API.
type recordSet struct {
	externalID                                                         string
	plotID, accrualID, paymentID, meterID, readingID, voteID, ballotID uuid.UUID
	questionID, newsID, threadID, messageID, uploadID, applicationID   uuid.UUID
	// withdrawableApplicationID is a second application, so that a withdrawal leaves the first for the board.
	withdrawableApplicationID uuid.UUID
}

func createAssociation(t *testing.T) seededAssociation {
	t.Helper()
	server := apitest.StartServer(t)
	board := server.CreateBoard()
	return seededAssociation{server: server, board: board, owner: board.AddMember(ownerEmail)}
}

func buildDocument(externalID, plotNumber string) object {
	return object{"externalId": externalID, "plotExternalId": plotNumber, "title": "Title deed"}
}

func buildNews(externalID string) object {
	return object{"externalId": externalID, "type": "announcement", "title": "Water", "body": "From May", "publishedAt": apitest.StartTime}
}

func buildVote(externalID string, overrides ...object) object {
	return apitest.Merge(object{
		"externalId": externalID, "title": externalID, "status": "open", "quorumPct": 50, "eligibleCount": 10,
		"opensAt": apitest.StartTime, "closesAt": apitest.StartTime.AddDate(0, 1, 0),
		"questions": []object{{"externalId": "budget", "text": "Approve the budget?"}},
	}, overrides...)
}

func (r recordSet) buildBallot() object {
	return object{"voteId": r.voteID, "answers": []object{{"questionId": r.questionID, "choice": "for"}}}
}

// addRecordSet gives the owner the plots 1 to number, and adds one record of every kind on the last.
// It must be called with 1, 2, 3 and so on.
func (s seededAssociation) addRecordSet(number int) recordSet {
	var plotNumbers []string
	for index := range number {
		plotNumbers = append(plotNumbers, strconv.Itoa(index+1))
	}
	id := plotNumbers[number-1]
	s.server.Clock.Advance(time.Minute)
	s.board.PutMember(ownerEmail, plotNumbers...)
	s.board.Put("documents", buildDocument(id, id))
	s.board.Put("accruals", apitest.BuildAccrual(id, id, 1000))
	s.board.Put("payments", apitest.BuildPayment(id, id, 400, map[string]int64{id: 400}))
	s.board.Put("meters", apitest.BuildMeter(id, id))
	s.board.Put("readings", apitest.BuildReading(id, id, "100", "2026-12-01"))
	s.board.Put("news", buildNews(id))
	s.board.Put("votes", buildVote(id))

	records := recordSet{externalID: id, plotID: s.owner.ListPlots()[number-1].ID}
	records.accrualID = apitest.Decode[memberapi.AccrualList](s.owner.Get("/accruals?plotId=" + records.plotID.String())).Items[0].ID
	records.paymentID = apitest.Decode[memberapi.PaymentList](s.owner.Get("/payments")).Items[0].ID
	records.newsID = apitest.Decode[memberapi.NewsList](s.owner.Get("/news")).Items[0].ID
	records.meterID = s.owner.ListMeters()[number-1].ID
	records.readingID = s.owner.SubmitReading(records.meterID, "110", object{"photoId": s.owner.Upload("meter.png", apitest.SamplePNG).ID}).ID
	for _, vote := range apitest.Decode[memberapi.VoteList](s.owner.Get("/votes")).Items {
		if vote.Title == id {
			records.voteID, records.questionID = vote.ID, vote.Questions[0].ID
		}
	}
	records.ballotID = apitest.Decode[memberapi.Ballot](s.owner.Post("/ballots", records.buildBallot())).ID
	records.uploadID = s.owner.Upload("receipt.pdf", apitest.SamplePDF).ID
	thread := apitest.Decode[memberapi.Thread](s.owner.Post("/threads", object{"subject": "Road", "text": "When?", "attachmentId": records.uploadID}))
	records.threadID, records.messageID = thread.ID, thread.LastMessage.ID
	records.applicationID = apitest.Decode[memberapi.Application](s.owner.Post("/applications", object{"kind": "extra_plot", "plotNumbers": id + "a"})).ID
	records.withdrawableApplicationID = apitest.Decode[memberapi.Application](s.owner.Post("/applications", object{"kind": "extra_plot", "plotNumbers": id + "b"})).ID
	return records
}
