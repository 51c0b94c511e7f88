package associations

import (
	"context"
	"strings"

	"kalitka/server/internal/convert"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/recordsapi"
)

// RecordsHandlers serves the records API's association operation.
type RecordsHandlers struct{ Service *Service }

// PutAssociation handles PUT /records/association.
func (h RecordsHandlers) PutAssociation(ctx context.Context, request recordsapi.PutAssociationRequestObject) (recordsapi.PutAssociationResponseObject, error) {
	err := h.Service.ReplaceDetails(ctx, principal.GetAssociation(ctx).ID, BuildDetails(*request.Body))
	return recordsapi.PutAssociation204Response{}, err
}

// BuildDetails converts the details that the board sends.
func BuildDetails(body recordsapi.AssociationDetails) Details {
	return Details{
		Name:     body.Name,
		Region:   body.Region,
		TimeZone: body.TimeZone,
		BankDetails: BankDetails{
			INN:         removeSpaces(body.Inn),
			PayeeName:   body.PayeeName,
			Account:     removeSpaces(body.Account),
			BIC:         removeSpaces(body.Bic),
			BankName:    body.BankName,
			CorrAccount: removeSpaces(body.CorrAccount),
		},
		AboutText:          body.AboutText,
		Phone:              body.Phone,
		PaymentsCutoffDate: convert.FromOptionalDate(body.PaymentsCutoffDate),
	}
}

// removeSpaces undoes the digit grouping of printed bank details.
func removeSpaces(number *string) *string {
	if number == nil {
		return nil
	}
	return new(strings.Join(strings.Fields(*number), ""))
}
