// Package associations holds each association's details and its records API key.
package associations

import (
	"time"

	"github.com/google/uuid"
)

// Association is a row of the associations table.
type Association struct {
	ID         uuid.UUID
	APIKeyHash []byte
	Details
	AboutUpdatedAt *time.Time
}

// Details are the fields that the board replaces with PUT /records/association.
type Details struct {
	Name     string
	Region   string
	TimeZone string
	BankDetails
	AboutText          *string
	Phone              *string
	PaymentsCutoffDate *time.Time
}

// BankDetails are the fields of the payment code. Any of them may be missing.
type BankDetails struct {
	INN         *string `json:"inn"`
	PayeeName   *string `json:"payeeName"`
	Account     *string `json:"account"`
	BIC         *string `json:"bic"`
	BankName    *string `json:"bankName"`
	CorrAccount *string `json:"corrAccount"`
}
