package batch

import (
	"fmt"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/database"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Index resolves external IDs within one table and association.
type Index struct {
	table   string
	records map[string]Record
}

// LoadIndex loads those of externalIDs that exist in the association's table.
func LoadIndex(tx *gorm.DB, table string, associationID uuid.UUID, externalIDs []string) (Index, error) {
	var records []Record
	err := tx.Table(table).Select("id, association_id, external_id, content_hash").
		Where("association_id = ? AND external_id = ANY(?)", associationID, database.ToArray(externalIDs)).
		Find(&records).Error
	if err != nil {
		return Index{}, fmt.Errorf("load %s by external ID: %w", table, err)
	}
	index := Index{table: table, records: make(map[string]Record, len(records))}
	for _, record := range records {
		index.records[record.ExternalID] = record
	}
	return index, nil
}

// ResolveID returns the ID for externalID. For an unknown one it adds a violation for field
// and returns uuid.Nil.
func (i Index) ResolveID(externalID, field string, violations *apperror.Violations) uuid.UUID {
	record, ok := i.records[externalID]
	if !ok {
		violations.Add(field, "external_id_unknown", apperror.Params{"Table": i.table, "ExternalID": externalID})
	}
	return record.ID
}
