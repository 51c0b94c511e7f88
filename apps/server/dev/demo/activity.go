package demo

import (
	"fmt"
	"time"

	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"

	"github.com/oapi-codegen/runtime/types"
)

const (
	readingDay       = 24
	votingPeriodDays = 25
)

var accepted = &recordsapi.ReadingDecision{Status: recordsapi.ReadingDecisionStatusAccepted}

func buildRejection(reason string) *recordsapi.ReadingDecision {
	return &recordsapi.ReadingDecision{Status: recordsapi.ReadingDecisionStatusRejected, Reason: &reason}
}

// addMeter returns the meter's external ID.
func (a *Association) addMeter(plotNumber string, meterType recordsapi.MeterType, serial string) string {
	externalID := serial + "-" + string(meterType)
	a.Meters = append(a.Meters, recordsapi.MeterRecord{ExternalID: externalID, PlotExternalID: plotNumber, Type: meterType, Serial: serial})
	return externalID
}

func (a *Association) addReading(meterExternalID, value string, date types.Date) {
	a.Readings = append(a.Readings, recordsapi.ReadingRecord{
		ExternalID: fmt.Sprintf("reading-%d", len(a.Readings)+1), MeterExternalID: meterExternalID, Value: value, Date: date,
	})
}

// addMonthlyReadings adds firstValue 13 months ago, and one later month's reading for each of consumptions.
func (a *Association) addMonthlyReadings(dates calendar, meterExternalID string, firstValue int64, consumptions []int64) {
	value := firstValue
	for index, consumption := range append([]int64{0}, consumptions...) {
		value += consumption
		a.addReading(meterExternalID, fmt.Sprint(value), dates.getMonthDay(index-13, readingDay))
	}
}

// question holds a question's text and its paper counts: for, against and abstaining.
type question struct {
	text        string
	paperCounts [3]int
}

// addVote adds a vote that closes at 18:00 on closingDate, and is closed if that has passed.
func (a *Association) addVote(dates calendar, externalID, title string, closingDate types.Date, eligibleCount int, questions ...question) {
	paperBallotCount := 0
	vote := recordsapi.VoteRecord{
		ExternalID: externalID, Title: title, Status: recordsapi.VoteStatusOpen, QuorumPct: 50, EligibleCount: eligibleCount,
		OpensAt: dates.getTime(addDays(closingDate, -votingPeriodDays), 9, 0), ClosesAt: dates.getTime(closingDate, 18, 0),
		PaperBallotCount: &paperBallotCount,
	}
	if vote.ClosesAt.Before(dates.now) {
		vote.Status = recordsapi.VoteStatusClosed
	}
	for index, question := range questions {
		counts := question.paperCounts
		paperBallotCount = max(paperBallotCount, counts[0]+counts[1]+counts[2])
		vote.Questions = append(vote.Questions, recordsapi.VoteQuestionRecord{
			ExternalID: fmt.Sprint(index + 1), Text: question.text,
			PaperForCount: &counts[0], PaperAgainstCount: &counts[1], PaperAbstainCount: &counts[2],
		})
	}
	a.Votes = append(a.Votes, vote)
}

func (a *Association) addNews(item recordsapi.NewsItemRecord) {
	item.ExternalID = fmt.Sprintf("news-%d", len(a.News)+1)
	a.News = append(a.News, item)
}

func (a *Association) addAnnouncement(publishedAt time.Time, title, body string) {
	a.addNews(recordsapi.NewsItemRecord{Type: recordsapi.NewsTypeAnnouncement, Title: title, Body: body, PublishedAt: publishedAt})
}

func (a *Association) addEvent(publishedAt, eventAt time.Time, place, title, body string) {
	a.addNews(recordsapi.NewsItemRecord{Type: recordsapi.NewsTypeEvent, Title: title, Body: body, PublishedAt: publishedAt, EventAt: &eventAt, Place: &place})
}

func buildMemberMessage(createdAt time.Time, text string, attachment *File) Message {
	return Message{Author: memberapi.MessageAuthorMember, Text: text, CreatedAt: createdAt, Attachment: attachment}
}

func buildBoardMessage(createdAt time.Time, text string, attachment *File) Message {
	return Message{Author: memberapi.MessageAuthorBoard, Text: text, CreatedAt: createdAt, Attachment: attachment}
}
