package meters

import (
	"context"
	"fmt"
	"slices"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/batch"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/files"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/realtime"
	"kalitka/server/internal/recordsapi"
	"kalitka/server/internal/register"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

type meterChange = batch.Change[recordsapi.MeterRecord]

// PutMeters upserts a batch of meters. One that moves to another plot takes its readings and photos along.
func (s *Service) PutMeters(ctx context.Context, associationID uuid.UUID, items []recordsapi.MeterRecord) (recordsapi.BatchResult, error) {
	request := batch.Request[recordsapi.MeterRecord]{
		AssociationID: associationID, Table: "meters", Items: items,
		GetExternalID: func(item recordsapi.MeterRecord) string { return item.ExternalID },
	}
	return batch.Apply(ctx, s.db, request, func(tx *gorm.DB, changes []meterChange) error {
		meters, err := buildMeters(tx, changes)
		if err != nil {
			return err
		}
		previousPlotIDs, err := register.LoadPreviousPlotIDs(tx, request.Table, changes)
		if err != nil {
			return err
		}
		if err := batch.Upsert(tx, meters); err != nil {
			return err
		}
		if err := movePhotos(tx, batch.GetUpdatedIDs(changes)); err != nil {
			return err
		}
		return realtime.PublishPlotChange(tx, memberapi.ResourceMeters, associationID, slices.Concat(getPlotIDs(meters), previousPlotIDs))
	})
}

// DeleteMeter removes a meter that has no readings.
func (s *Service) DeleteMeter(ctx context.Context, associationID uuid.UUID, externalID string) error {
	return batch.RunLocked(ctx, s.db, associationID, func(tx *gorm.DB) error {
		meter, err := batch.Delete[Meter](tx, associationID, externalID)
		if err != nil {
			return err
		}
		return publishMeterChange(tx, meter)
	})
}

func buildMeters(tx *gorm.DB, changes []meterChange) ([]Meter, error) {
	var violations apperror.Violations
	plotIDs, err := register.ResolvePlotIDs(tx, changes, func(item recordsapi.MeterRecord) string { return item.PlotExternalID }, &violations)
	if err != nil {
		return nil, err
	}
	meters := make([]Meter, len(changes))
	for index, change := range changes {
		meters[index] = Meter{
			Record: change.Record, PlotID: plotIDs[index], Type: memberapi.MeterType(change.Item.Type),
			Serial: change.Item.Serial, Archived: convert.GetOrDefault(change.Item.Archived, false),
		}
	}
	return meters, violations.Err()
}

// movePhotos makes each photo of the meters readable by the owners of its meter's present plot.
func movePhotos(tx *gorm.DB, meterIDs []uuid.UUID) error {
	var photos []struct{ PhotoID, PlotID uuid.UUID }
	err := tx.Table("readings").Select("readings.photo_id, meters.plot_id").
		Joins("JOIN meters ON meters.id = readings.meter_id JOIN uploads ON uploads.id = readings.photo_id").
		Where("meters.id = ANY(?) AND uploads.plot_id <> meters.plot_id", database.ToArray(meterIDs)).Find(&photos).Error
	if err != nil {
		return fmt.Errorf("load photos of moved meters: %w", err)
	}
	photoIDsByPlot := map[uuid.UUID][]uuid.UUID{}
	for _, photo := range photos {
		photoIDsByPlot[photo.PlotID] = append(photoIDsByPlot[photo.PlotID], photo.PhotoID)
	}
	for plotID, photoIDs := range photoIDsByPlot {
		if err := files.MoveToPlot(tx, photoIDs, plotID); err != nil {
			return err
		}
	}
	return nil
}

func getPlotIDs(meters []Meter) []uuid.UUID {
	return convert.MapSlice(meters, func(meter Meter) uuid.UUID { return meter.PlotID })
}
