package meters

import (
	"context"
	"fmt"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/batch"
	"kalitka/server/internal/clock"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/realtime"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

type readingChange = batch.Change[recordsapi.ReadingRecord]

// PutReadings upserts a batch of the board's own readings. They are accepted as they are: one may be
// lower than the previous one, share a date with another, or fill in an archived meter's history.
func (s *Service) PutReadings(ctx context.Context, association principal.Association, items []recordsapi.ReadingRecord) (recordsapi.BatchResult, error) {
	request := batch.Request[recordsapi.ReadingRecord]{
		AssociationID: association.ID, Table: "readings", Items: items,
		GetExternalID: func(item recordsapi.ReadingRecord) string { return item.ExternalID },
	}
	return batch.Apply(ctx, s.db, request, func(tx *gorm.DB, changes []readingChange) error {
		readings, err := buildBoardReadings(tx, association, changes, s.clock.Now())
		if err != nil {
			return err
		}
		// The subquery adds the meters that updated readings may be leaving.
		meterIDs := convert.MapSlice(readings, func(reading BoardReading) uuid.UUID { return reading.MeterID })
		var meters []Meter
		err = tx.Clauses(forUpdate).Where("id = ANY(?::uuid[] || ARRAY(SELECT meter_id FROM readings WHERE id = ANY(?)))",
			database.ToArray(meterIDs), database.ToArray(batch.GetUpdatedIDs(changes))).Find(&meters).Error
		if err != nil {
			return fmt.Errorf("lock meters: %w", err)
		}
		if err := batch.Upsert(tx, readings); err != nil {
			return err
		}
		return realtime.PublishPlotChange(tx, memberapi.ResourceMeters, association.ID, getPlotIDs(meters))
	})
}

// DeleteReading removes one of the board's own readings.
func (s *Service) DeleteReading(ctx context.Context, associationID uuid.UUID, externalID string) error {
	return batch.RunLocked(ctx, s.db, associationID, func(tx *gorm.DB) error {
		meter, err := findRequired[Meter](tx.Clauses(forUpdate).
			Where("id = (SELECT meter_id FROM readings WHERE association_id = ? AND external_id = ?)", associationID, externalID))
		if err != nil {
			return err
		}
		if _, err := batch.Delete[BoardReading](tx, associationID, externalID); err != nil {
			return err
		}
		return publishMeterChange(tx, *meter)
	})
}

func buildBoardReadings(tx *gorm.DB, association principal.Association, changes []readingChange, now time.Time) ([]BoardReading, error) {
	meterExternalIDs := convert.MapSlice(changes, func(change readingChange) string { return change.Item.MeterExternalID })
	meters, err := batch.LoadIndex(tx, "meters", association.ID, meterExternalIDs)
	if err != nil {
		return nil, err
	}
	today := clock.GetDate(now, association.Location)
	var violations apperror.Violations
	readings := make([]BoardReading, len(changes))
	for index, change := range changes {
		// A mistyped year would stay the last accepted reading, and close every day until then.
		if change.Item.Date.After(today) {
			violations.Add(change.GetFieldPath("date"), "reading_date_in_future", apperror.Params{"Today": today.Format(time.DateOnly)})
		}
		readings[index] = BoardReading{Record: change.Record, Measurement: Measurement{
			MeterID: meters.ResolveID(change.Item.MeterExternalID, change.GetFieldPath("meterExternalId"), &violations),
			Value:   convert.MustParseDecimal(change.Item.Value), Date: change.Item.Date.Time,
			SortID: database.NewID(), Status: memberapi.ReadingStatusAccepted, SubmittedAt: now,
		}}
	}
	return readings, violations.Err()
}
