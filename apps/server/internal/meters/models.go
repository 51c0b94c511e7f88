package meters

import (
	"time"

	"kalitka/server/internal/batch"
	"kalitka/server/internal/memberapi"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// newestFirst is the order of one meter's readings.
const newestFirst = "date DESC, sort_id DESC"

// Meter is one register of a plot's meter. An archived one keeps its history and takes no member's reading.
type Meter struct {
	batch.Record
	PlotID   uuid.UUID
	Type     memberapi.MeterType
	Serial   string
	Archived bool
}

// Measurement holds the columns that a member's reading and the board's share.
type Measurement struct {
	MeterID     uuid.UUID
	Value       decimal.Decimal
	Date        time.Time
	SortID      uuid.UUID `gorm:"<-:create"`
	Status      memberapi.ReadingStatus
	IsReplaced  bool
	SubmittedAt time.Time `gorm:"<-:create"`
}

// Reading is a row of the readings table, as a member submits it.
type Reading struct {
	ID            uuid.UUID
	AssociationID uuid.UUID
	Measurement
	PhotoID     *uuid.UUID
	Reason      *string
	SubmittedBy *uuid.UUID
}

// BoardReading is a row of the readings table, as the board enters it.
type BoardReading struct {
	batch.Record
	Measurement
}

// TableName implements GORM's Tabler.
func (BoardReading) TableName() string { return "readings" }

// HistoryEntry is a row of the reading_history view.
type HistoryEntry struct {
	Reading
	Consumption *decimal.Decimal
}

// TableName implements GORM's Tabler.
func (HistoryEntry) TableName() string { return "reading_history" }
