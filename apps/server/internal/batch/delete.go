package batch

import (
	"fmt"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/database"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Delete removes the association's row of Model that has externalID, and returns it.
// A row that others reference is a conflict that names their table.
func Delete[Model any](tx *gorm.DB, associationID uuid.UUID, externalID string) (Model, error) {
	var deleted Model
	result := tx.Clauses(clause.Returning{}).
		Where("association_id = ? AND external_id = ?", associationID, externalID).Delete(&deleted)
	if table, ok := database.GetReferencingTable(result.Error); ok {
		return deleted, &apperror.Error{
			Kind: apperror.Conflict, Code: "record_in_use",
			Params: apperror.Params{"Table": table, "ExternalID": externalID},
		}
	}
	if result.Error != nil {
		return deleted, fmt.Errorf("delete record %q: %w", externalID, result.Error)
	}
	if result.RowsAffected == 0 {
		return deleted, apperror.ErrNotFound
	}
	return deleted, nil
}
