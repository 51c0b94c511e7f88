// Package batch makes the records API's writes atomic, idempotent and confined to one association.
//
// A domain calls Apply with a function that validates and stores the changed items.
package batch

import (
	"context"
	"crypto/sha256"
	"fmt"
	"slices"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/recordsapi"

	"github.com/goccy/go-json"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Record holds the columns that every table of the records API starts with.
type Record struct {
	ID            uuid.UUID
	AssociationID uuid.UUID
	ExternalID    string
	// ContentHash identifies the item last stored, nested lists included, so a replay writes nothing.
	ContentHash []byte
}

// Request is one PUT of items into Table.
type Request[Item any] struct {
	AssociationID uuid.UUID
	Table         string
	Items         []Item
	GetExternalID func(Item) string
}

// Change is an item that is new or differs from the stored one.
type Change[Item any] struct {
	Index  int
	Item   Item
	Record Record
	IsNew  bool
}

// GetFieldPath returns the path of the item's field in the request, such as "items/1/dueDate".
func (c Change[Item]) GetFieldPath(field string) string {
	return fmt.Sprintf("items/%d/%s", c.Index, field)
}

// RunLocked runs write in a transaction that excludes the association's other records API writes.
// Without the lock, two batches that list the same rows in opposite orders would deadlock.
func RunLocked(ctx context.Context, db *gorm.DB, associationID uuid.UUID, write func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", associationID.String()).Error; err != nil {
			return fmt.Errorf("lock association %s: %w", associationID, err)
		}
		return write(tx)
	})
}

// Apply passes the request's changes to store, under RunLocked. It does not call store for a replay.
func Apply[Item any](
	ctx context.Context, db *gorm.DB, request Request[Item], store func(tx *gorm.DB, changes []Change[Item]) error,
) (recordsapi.BatchResult, error) {
	var changes []Change[Item]
	err := RunLocked(ctx, db, request.AssociationID, func(tx *gorm.DB) (err error) {
		if changes, err = findChanges(tx, request); err != nil || len(changes) == 0 {
			return err
		}
		return store(tx, changes)
	})
	if err != nil {
		return recordsapi.BatchResult{}, fmt.Errorf("put %s of association %s: %w", request.Table, request.AssociationID, err)
	}
	updatedCount := len(GetUpdatedIDs(changes))
	return recordsapi.BatchResult{
		CreatedCount:   len(changes) - updatedCount,
		UpdatedCount:   updatedCount,
		UnchangedCount: len(request.Items) - len(changes),
	}, nil
}

// GetUpdatedIDs returns the IDs of the changes that replace a stored row.
func GetUpdatedIDs[Item any](changes []Change[Item]) []uuid.UUID {
	var ids []uuid.UUID
	for _, change := range changes {
		if !change.IsNew {
			ids = append(ids, change.Record.ID)
		}
	}
	return ids
}

// Upsert stores models that embed Record, replacing every column of an existing row.
// A column tagged `gorm:"<-:create"` keeps its value.
func Upsert[Model any](tx *gorm.DB, models []Model) error {
	return database.Insert(tx.Clauses(clause.OnConflict{UpdateAll: true}), models)
}

func findChanges[Item any](tx *gorm.DB, request Request[Item]) ([]Change[Item], error) {
	externalIDs := convert.MapSlice(request.Items, request.GetExternalID)
	if err := checkUnique(externalIDs); err != nil {
		return nil, err
	}
	stored, err := LoadIndex(tx, request.Table, request.AssociationID, externalIDs)
	if err != nil {
		return nil, err
	}
	var changes []Change[Item]
	for index, item := range request.Items {
		content, err := json.Marshal(item)
		if err != nil {
			return nil, fmt.Errorf("encode item %d: %w", index, err)
		}
		contentHash := sha256.Sum256(content)
		record, isStored := stored.records[externalIDs[index]]
		if isStored && slices.Equal(record.ContentHash, contentHash[:]) {
			continue
		}
		if !isStored {
			record = Record{ID: database.NewID(), AssociationID: request.AssociationID, ExternalID: externalIDs[index]}
		}
		record.ContentHash = contentHash[:]
		changes = append(changes, Change[Item]{Index: index, Item: item, Record: record, IsNew: !isStored})
	}
	return changes, nil
}

func checkUnique(externalIDs []string) error {
	var violations apperror.Violations
	isSeen := make(map[string]bool, len(externalIDs))
	for index, externalID := range externalIDs {
		if isSeen[externalID] {
			violations.Add(fmt.Sprintf("items/%d/externalId", index), "external_id_duplicate", apperror.Params{"ExternalID": externalID})
		}
		isSeen[externalID] = true
	}
	return violations.Err()
}
