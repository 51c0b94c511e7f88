package votes

import (
	"time"

	"kalitka/server/internal/batch"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
)

// Vote is a row of the votes table. Tally is nil until the vote is closed.
type Vote struct {
	batch.Record
	Title            string
	OpensAt          time.Time
	ClosesAt         time.Time
	QuorumPct        int
	EligibleCount    int
	Status           recordsapi.VoteStatus
	PaperBallotCount int
	Questions        []Question `gorm:"serializer:json"`
	Tally            *Tally     `gorm:"serializer:json"`
}

// Question is one item of a vote. PaperCounts are the board's counts of the paper ballots.
type Question struct {
	ID          uuid.UUID `json:"id"`
	ExternalID  string    `json:"externalId"`
	Text        string    `json:"text"`
	PaperCounts Counts    `json:"paperCounts"`
}

// Counts holds the number of ballots for each choice on one question.
type Counts struct {
	For     int `json:"for"`
	Against int `json:"against"`
	Abstain int `json:"abstain"`
}

// Tally is the count of the ballots cast in the app, without the paper ones.
type Tally struct {
	BallotCount        int                  `json:"ballotCount"`
	CountsByQuestionID map[uuid.UUID]Counts `json:"countsByQuestionId"`
}

// Ballot is a row of the ballots table. Answers are in the order of the vote's questions.
type Ballot struct {
	ID               uuid.UUID
	VoteID           uuid.UUID
	MemberExternalID string
	FullName         string
	Answers          []memberapi.BallotAnswer `gorm:"serializer:json"`
	CastAt           time.Time
}
