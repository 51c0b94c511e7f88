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
	"kalitka/server/internal/realtime"
	"kalitka/server/internal/recordsapi"
	"kalitka/server/internal/register"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

type paymentChange = batch.Change[recordsapi.PaymentRecord]

// PutPayments upserts a batch of payments, replacing the allocations of each changed one.
func (s *Service) PutPayments(ctx context.Context, associationID uuid.UUID, items []recordsapi.PaymentRecord) (recordsapi.BatchResult, error) {
	request := batch.Request[recordsapi.PaymentRecord]{
		AssociationID: associationID, Table: "payments", Items: items,
		GetExternalID: func(item recordsapi.PaymentRecord) string { return item.ExternalID },
	}
	return batch.Apply(ctx, s.db, request, func(tx *gorm.DB, changes []paymentChange) error {
		payments, allocations, err := buildPayments(tx, associationID, changes)
		if err != nil {
			return err
		}
		previousPlotIDs, err := register.LoadPreviousPlotIDs(tx, request.Table, changes)
		if err != nil {
			return err
		}
		if err := tx.Where("payment_id = ANY(?)", database.ToArray(batch.GetUpdatedIDs(changes))).Delete(&Allocation{}).Error; err != nil {
			return fmt.Errorf("delete allocations: %w", err)
		}
		if err := batch.Upsert(tx, payments); err != nil {
			return err
		}
		if err := database.Insert(tx, allocations); err != nil {
			return fmt.Errorf("insert allocations: %w", err)
		}
		plotIDs := convert.MapSlice(payments, func(payment Payment) uuid.UUID { return payment.PlotID })
		return realtime.PublishPlotChange(tx, memberapi.ResourcePayments, associationID, slices.Concat(plotIDs, previousPlotIDs))
	})
}

// DeletePayment removes a payment with its allocations.
func (s *Service) DeletePayment(ctx context.Context, associationID uuid.UUID, externalID string) error {
	return batch.RunLocked(ctx, s.db, associationID, func(tx *gorm.DB) error {
		payment, err := batch.Delete[Payment](tx, associationID, externalID)
		if err != nil {
			return err
		}
		return realtime.PublishPlotChange(tx, memberapi.ResourcePayments, associationID, []uuid.UUID{payment.PlotID})
	})
}

func buildPayments(tx *gorm.DB, associationID uuid.UUID, changes []paymentChange) ([]Payment, []Allocation, error) {
	var violations apperror.Violations
	plotIDs, err := register.ResolvePlotIDs(tx, changes, func(item recordsapi.PaymentRecord) string { return item.PlotExternalID }, &violations)
	if err != nil {
		return nil, nil, err
	}
	accruals, err := loadAllocatedAccruals(tx, associationID, changes)
	if err != nil {
		return nil, nil, err
	}
	payments := make([]Payment, len(changes))
	var allocations []Allocation
	for index, change := range changes {
		payments[index] = Payment{
			Record: change.Record, PlotID: plotIDs[index],
			Date: change.Item.Date.Time, AmountKop: change.Item.AmountKop, Source: change.Item.Source,
		}
		allocations = append(allocations, buildAllocations(change, plotIDs[index], accruals, &violations)...)
	}
	return payments, allocations, violations.Err()
}

// loadAllocatedAccruals returns the accruals that the changes name, by external ID.
func loadAllocatedAccruals(tx *gorm.DB, associationID uuid.UUID, changes []paymentChange) (map[string]Accrual, error) {
	var externalIDs []string
	for _, change := range changes {
		for _, allocation := range convert.GetOrDefault(change.Item.Allocations, nil) {
			externalIDs = append(externalIDs, allocation.AccrualExternalID)
		}
	}
	var accruals []Accrual
	err := tx.Select("id, external_id, plot_id").
		Where("association_id = ? AND external_id = ANY(?)", associationID, database.ToArray(externalIDs)).Find(&accruals).Error
	if err != nil {
		return nil, fmt.Errorf("load allocated accruals: %w", err)
	}
	byExternalID := make(map[string]Accrual, len(accruals))
	for _, accrual := range accruals {
		byExternalID[accrual.ExternalID] = accrual
	}
	return byExternalID, nil
}

func buildAllocations(change paymentChange, plotID uuid.UUID, accruals map[string]Accrual, violations *apperror.Violations) []Allocation {
	var allocations []Allocation
	var allocatedKop int64
	for index, item := range convert.GetOrDefault(change.Item.Allocations, nil) {
		field := change.GetFieldPath(fmt.Sprintf("allocations/%d/accrualExternalId", index))
		params := apperror.Params{"Table": "accruals", "ExternalID": item.AccrualExternalID}
		accrual, isKnown := accruals[item.AccrualExternalID]
		switch {
		case !isKnown:
			violations.Add(field, "external_id_unknown", params)
		case accrual.PlotID != plotID:
			violations.Add(field, "allocation_crosses_plots", params)
		case slices.ContainsFunc(allocations, func(other Allocation) bool { return other.AccrualID == accrual.ID }):
			violations.Add(field, "external_id_duplicate", params)
		}
		allocations = append(allocations, Allocation{AccrualID: accrual.ID, PaymentID: change.Record.ID, PlotID: plotID, AmountKop: item.AmountKop})
		allocatedKop += item.AmountKop
	}
	if allocatedKop > change.Item.AmountKop {
		violations.Add(change.GetFieldPath("allocations"), "allocations_exceed_payment",
			apperror.Params{"AllocatedKop": allocatedKop, "AmountKop": change.Item.AmountKop})
	}
	return allocations
}
