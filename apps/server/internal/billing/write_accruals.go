package billing

import (
	"context"
	"fmt"
	"slices"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/batch"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/notifications"
	"kalitka/server/internal/realtime"
	"kalitka/server/internal/recordsapi"
	"kalitka/server/internal/register"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// maxRecordEvents is the largest batch that emits accrual.created for each new accrual.
const maxRecordEvents = 20

// accrualLinesCondition selects the penalties or allocations of the accrual IDs that it binds.
// It looks up each accrual's plot, because the keys of both tables start with plot_id.
const accrualLinesCondition = "(plot_id, accrual_id) IN (SELECT plot_id, id FROM accruals WHERE id = ANY(?))"

type accrualChange = batch.Change[recordsapi.AccrualRecord]

// PutAccruals upserts a batch of accruals, replacing the penalties of each changed one.
func (s *Service) PutAccruals(ctx context.Context, associationID uuid.UUID, items []recordsapi.AccrualRecord) (recordsapi.BatchResult, error) {
	request := batch.Request[recordsapi.AccrualRecord]{
		AssociationID: associationID, Table: "accruals", Items: items,
		GetExternalID: func(item recordsapi.AccrualRecord) string { return item.ExternalID },
	}
	return batch.Apply(ctx, s.db, request, func(tx *gorm.DB, changes []accrualChange) error {
		plotIDs, err := checkAccruals(tx, changes)
		if err != nil {
			return err
		}
		previousPlotIDs, err := register.LoadPreviousPlotIDs(tx, request.Table, changes)
		if err != nil {
			return err
		}
		if err := storeAccruals(tx, changes, plotIDs); err != nil {
			return err
		}
		if err := notifications.QueueAccrualDigests(tx, associationID, getNewIDs(changes), s.clock.Now()); err != nil {
			return err
		}
		return publishAccruals(tx, associationID, changes, plotIDs, previousPlotIDs)
	})
}

// DeleteAccrual removes an accrual that no payment is allocated to.
func (s *Service) DeleteAccrual(ctx context.Context, associationID uuid.UUID, externalID string) error {
	return batch.RunLocked(ctx, s.db, associationID, func(tx *gorm.DB) error {
		accrual, err := batch.Delete[Accrual](tx, associationID, externalID)
		if err != nil {
			return err
		}
		return realtime.PublishPlotChange(tx, memberapi.ResourceAccruals, associationID, []uuid.UUID{accrual.PlotID})
	})
}

// checkAccruals returns the plot ID of each change, or an error that names every invalid item.
func checkAccruals(tx *gorm.DB, changes []accrualChange) ([]uuid.UUID, error) {
	var violations apperror.Violations
	plotIDs, err := register.ResolvePlotIDs(tx, changes, func(item recordsapi.AccrualRecord) string { return item.PlotExternalID }, &violations)
	if err != nil {
		return nil, err
	}
	var allocations []Allocation
	if err := tx.Where(accrualLinesCondition, database.ToArray(batch.GetUpdatedIDs(changes))).Find(&allocations).Error; err != nil {
		return nil, fmt.Errorf("load allocations of updated accruals: %w", err)
	}
	allocatedPlotIDs := make(map[uuid.UUID]uuid.UUID, len(allocations))
	for _, allocation := range allocations {
		allocatedPlotIDs[allocation.AccrualID] = allocation.PlotID
	}
	for index, change := range changes {
		if plotID, ok := allocatedPlotIDs[change.Record.ID]; ok && plotID != plotIDs[index] {
			violations.Add(change.GetFieldPath("plotExternalId"), "accrual_has_allocations", nil)
		}
		for position, penalty := range convert.GetOrDefault(change.Item.Penalties, nil) {
			if penalty.To.Before(penalty.From.Time) {
				violations.Add(change.GetFieldPath(fmt.Sprintf("penalties/%d/to", position)), "penalty_dates_reversed", nil)
			}
		}
	}
	return plotIDs, violations.Err()
}

func storeAccruals(tx *gorm.DB, changes []accrualChange, plotIDs []uuid.UUID) error {
	accruals := make([]Accrual, len(changes))
	var penalties []Penalty
	for index, change := range changes {
		accruals[index] = Accrual{Record: change.Record, AccrualTerms: BuildAccrualTerms(change.Item, plotIDs[index])}
		for position, penalty := range convert.GetOrDefault(change.Item.Penalties, nil) {
			penalties = append(penalties, Penalty{
				AccrualID: change.Record.ID, PlotID: plotIDs[index], Position: position,
				FromDate: penalty.From.Time, ToDate: penalty.To.Time, Days: penalty.Days,
				RatePct: convert.MustParseDecimal(penalty.RatePct), BaseKop: penalty.BaseKop, AmountKop: penalty.AmountKop,
			})
		}
	}
	// The old penalties go first, because they would keep an accrual from moving to another plot.
	if err := tx.Where(accrualLinesCondition, database.ToArray(batch.GetUpdatedIDs(changes))).Delete(&Penalty{}).Error; err != nil {
		return fmt.Errorf("delete penalties: %w", err)
	}
	if err := batch.Upsert(tx, accruals); err != nil {
		return err
	}
	return database.Insert(tx, penalties)
}

// BuildAccrualTerms applies the records API's defaults to item.
func BuildAccrualTerms(item recordsapi.AccrualRecord, plotID uuid.UUID) AccrualTerms {
	periodKind := memberapi.PeriodKind(convert.GetOrDefault(item.PeriodKind, recordsapi.PeriodKindMonth))
	return AccrualTerms{
		PlotID:      plotID,
		Period:      GetPeriodStart(item.Period.Time, periodKind),
		PeriodKind:  periodKind,
		Item:        item.Item,
		Category:    memberapi.AccrualCategory(convert.GetOrDefault(item.Category, recordsapi.AccrualCategoryOther)),
		AmountKop:   item.AmountKop,
		DueDate:     item.DueDate.Time,
		FormulaText: item.FormulaText,
		FormulaInputs: convert.MapSlice(convert.GetOrDefault(item.FormulaInputs, nil), func(input recordsapi.FormulaInput) memberapi.FormulaInput {
			return memberapi.FormulaInput{Label: input.Label, Value: input.Value, Unit: convert.GetOrDefault(input.Unit, "")}
		}),
	}
}

func getNewIDs(changes []accrualChange) []uuid.UUID {
	var ids []uuid.UUID
	for _, change := range changes {
		if change.IsNew {
			ids = append(ids, change.Record.ID)
		}
	}
	return ids
}

func publishAccruals(tx *gorm.DB, associationID uuid.UUID, changes []accrualChange, plotIDs, previousPlotIDs []uuid.UUID) error {
	changedPlotIDs := slices.Clone(previousPlotIDs)
	for index, change := range changes {
		if !change.IsNew || len(changes) > maxRecordEvents {
			changedPlotIDs = append(changedPlotIDs, plotIDs[index])
			continue
		}
		audience := realtime.Audience{PlotIDs: []uuid.UUID{plotIDs[index]}}
		if err := realtime.PublishRecord(tx, memberapi.ServerEventTypeAccrualCreated, change.Record.ID, audience); err != nil {
			return err
		}
	}
	return realtime.PublishPlotChange(tx, memberapi.ResourceAccruals, associationID, changedPlotIDs)
}
