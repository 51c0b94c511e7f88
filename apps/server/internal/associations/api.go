package associations

import (
	"time"

	"kalitka/server/internal/convert"
	"kalitka/server/internal/memberapi"
)

// ToAPIAssociation converts association for its members. localTime is now in its time zone.
func ToAPIAssociation(association Association, localTime time.Time) memberapi.Association {
	_, offsetSeconds := localTime.Zone()
	return memberapi.Association{
		ID: association.ID, Name: association.Name, Region: association.Region, Phone: association.Phone,
		TimeZone: association.TimeZone, UtcOffsetMinutes: offsetSeconds / 60,
		Inn: association.INN, PayeeName: association.PayeeName, Account: association.Account,
		Bic: association.BIC, BankName: association.BankName, CorrAccount: association.CorrAccount,
		PaymentsCutoffDate: convert.ToOptionalDate(association.PaymentsCutoffDate),
	}
}
