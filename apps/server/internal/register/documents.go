package register

import (
	"context"
	"slices"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/batch"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/realtime"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Document is a paper that the board expects for a plot. ReceivedAt is nil while it is missing.
type Document struct {
	batch.Record
	PlotID     uuid.UUID
	Title      string
	ReceivedAt *time.Time
}

// PutDocuments upserts a batch of paper documents.
func (s *Service) PutDocuments(ctx context.Context, associationID uuid.UUID, items []recordsapi.DocumentRecord) (recordsapi.BatchResult, error) {
	request := batch.Request[recordsapi.DocumentRecord]{
		AssociationID: associationID, Table: "documents", Items: items,
		GetExternalID: func(item recordsapi.DocumentRecord) string { return item.ExternalID },
	}
	return batch.Apply(ctx, s.db, request, func(tx *gorm.DB, changes []batch.Change[recordsapi.DocumentRecord]) error {
		var violations apperror.Violations
		plotIDs, err := ResolvePlotIDs(tx, changes, func(item recordsapi.DocumentRecord) string { return item.PlotExternalID }, &violations)
		if err != nil {
			return err
		}
		if err := violations.Err(); err != nil {
			return err
		}
		previousPlotIDs, err := LoadPreviousPlotIDs(tx, request.Table, changes)
		if err != nil {
			return err
		}
		documents := make([]Document, len(changes))
		for index, change := range changes {
			documents[index] = Document{
				Record: change.Record, PlotID: plotIDs[index],
				Title: change.Item.Title, ReceivedAt: convert.FromOptionalDate(change.Item.ReceivedAt),
			}
		}
		if err := batch.Upsert(tx, documents); err != nil {
			return err
		}
		return realtime.PublishPlotChange(tx, memberapi.ResourcePlots, associationID, slices.Concat(plotIDs, previousPlotIDs))
	})
}

// DeleteDocument removes a paper document from its plot's checklist.
func (s *Service) DeleteDocument(ctx context.Context, associationID uuid.UUID, externalID string) error {
	return batch.RunLocked(ctx, s.db, associationID, func(tx *gorm.DB) error {
		document, err := batch.Delete[Document](tx, associationID, externalID)
		if err != nil {
			return err
		}
		return realtime.PublishPlotChange(tx, memberapi.ResourcePlots, associationID, []uuid.UUID{document.PlotID})
	})
}
