package register

import (
	"context"
	"fmt"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/audit"
	"kalitka/server/internal/batch"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/realtime"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"
)

// Plot is a row of the plots table.
type Plot struct {
	batch.Record
	Number string
	AreaM2 decimal.Decimal
}

// OwnedPlotCondition limits a query with a plot_id column to the plots of the member ID that it binds.
const OwnedPlotCondition = "plot_id IN (SELECT plot_id FROM plot_ownerships WHERE member_id = ?)"

// CheckOwnership returns apperror.ErrNotFound unless the member owns the plot now.
func CheckOwnership(tx *gorm.DB, memberID, plotID uuid.UUID) error {
	var rowCount int64
	if err := tx.Model(&PlotOwnership{}).Where("member_id = ? AND plot_id = ?", memberID, plotID).Count(&rowCount).Error; err != nil {
		return fmt.Errorf("check ownership of plot %s: %w", plotID, err)
	}
	if rowCount == 0 {
		return apperror.ErrNotFound
	}
	return nil
}

// ResolvePlotIDs returns the plot ID of each change, from its plotExternalId.
func ResolvePlotIDs[Item any](tx *gorm.DB, changes []batch.Change[Item], getPlotExternalID func(Item) string, violations *apperror.Violations) ([]uuid.UUID, error) {
	externalIDs := convert.MapSlice(changes, func(change batch.Change[Item]) string { return getPlotExternalID(change.Item) })
	plots, err := batch.LoadIndex(tx, "plots", changes[0].Record.AssociationID, externalIDs)
	if err != nil {
		return nil, err
	}
	plotIDs := make([]uuid.UUID, len(changes))
	for index, change := range changes {
		plotIDs[index] = plots.ResolveID(externalIDs[index], change.GetFieldPath("plotExternalId"), violations)
	}
	return plotIDs, nil
}

// LoadPreviousPlotIDs returns the plots that the updated rows of table belong to before the batch
// is stored. Their owners need an event too, in case a row moves to another plot.
func LoadPreviousPlotIDs[Item any](tx *gorm.DB, table string, changes []batch.Change[Item]) ([]uuid.UUID, error) {
	updatedIDs := batch.GetUpdatedIDs(changes)
	if len(updatedIDs) == 0 {
		return nil, nil
	}
	var plotIDs []uuid.UUID
	if err := tx.Table(table).Where("id = ANY(?)", database.ToArray(updatedIDs)).Pluck("plot_id", &plotIDs).Error; err != nil {
		return nil, fmt.Errorf("load plots of updated %s: %w", table, err)
	}
	return plotIDs, nil
}

// PutPlots upserts a batch of plots.
func (s *Service) PutPlots(ctx context.Context, associationID uuid.UUID, items []recordsapi.PlotRecord) (recordsapi.BatchResult, error) {
	request := batch.Request[recordsapi.PlotRecord]{
		AssociationID: associationID, Table: "plots", Items: items,
		GetExternalID: func(item recordsapi.PlotRecord) string { return item.ExternalID },
	}
	return batch.Apply(ctx, s.db, request, func(tx *gorm.DB, changes []batch.Change[recordsapi.PlotRecord]) error {
		plots := make([]Plot, len(changes))
		changedItems := make([]recordsapi.PlotRecord, len(changes))
		for index, change := range changes {
			plots[index] = Plot{Record: change.Record, Number: change.Item.Number, AreaM2: convert.MustParseDecimal(change.Item.AreaM2)}
			changedItems[index] = change.Item
		}
		if err := batch.Upsert(tx, plots); err != nil {
			return err
		}
		if err := audit.Write(tx, associationID, "plots.changed", changedItems); err != nil {
			return err
		}
		return realtime.PublishPlotChange(tx, memberapi.ResourcePlots, associationID, batch.GetUpdatedIDs(changes))
	})
}

// DeletePlot removes a plot that has no owners and no records.
func (s *Service) DeletePlot(ctx context.Context, associationID uuid.UUID, externalID string) error {
	return batch.RunLocked(ctx, s.db, associationID, func(tx *gorm.DB) error {
		if _, err := batch.Delete[Plot](tx, associationID, externalID); err != nil {
			return err
		}
		return audit.Write(tx, associationID, "plot.deleted", map[string]string{"externalId": externalID})
	})
}
