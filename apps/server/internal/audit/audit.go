// Package audit records changes to bank details, the register and the board's decisions.
package audit

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Write stores an entry in the transaction that makes the change. details is stored as JSON.
func Write(tx *gorm.DB, associationID uuid.UUID, action string, details any) error {
	encoded, err := json.Marshal(details)
	if err != nil {
		return fmt.Errorf("encode audit entry %s: %w", action, err)
	}
	err = tx.Exec("INSERT INTO audit_entries (association_id, action, details) VALUES (?, ?, ?)",
		associationID, action, string(encoded)).Error
	if err != nil {
		return fmt.Errorf("write audit entry %s: %w", action, err)
	}
	return nil
}
