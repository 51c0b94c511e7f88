package meters

import (
	"regexp"
	"strings"
	"time"

	"kalitka/server/internal/apperror"

	"github.com/shopspring/decimal"
)

const (
	maxWholeDigits = 7
	maxDecimals    = 3
)

// valuePattern captures the sign, the whole part and the fraction. A space may only separate
// thousands: "1534 5" could mean 1534.5, and must not become 15345.
var valuePattern = regexp.MustCompile(`^([-−]?)(\d*|\d{1,3}(?:\p{Zs}\d{3})+)(?:[.,](\d*))?$`)

// ParseValue reads a reading as a member types it, with a point or a comma. An error names the cause.
func ParseValue(text string) (decimal.Decimal, error) {
	match := valuePattern.FindStringSubmatch(strings.TrimSpace(text))
	if match == nil || match[2]+match[3] == "" {
		return decimal.Zero, apperror.NewFieldError("value", "reading_not_number")
	}
	sign, whole, fraction := match[1], strings.Join(strings.Fields(match[2]), ""), match[3]
	switch {
	case sign != "":
		return decimal.Zero, apperror.NewFieldError("value", "reading_negative")
	case len(strings.TrimLeft(whole, "0")) > maxWholeDigits:
		return decimal.Zero, apperror.NewFieldError("value", "reading_too_many_digits")
	case len(fraction) > maxDecimals:
		return decimal.Zero, apperror.NewFieldError("value", "reading_too_many_decimals")
	}
	return decimal.NewFromString("0" + whole + "." + fraction + "0")
}

// CheckSubmission returns the rule that a member's value for today breaks, if any. lastAccepted is the
// meter's latest accepted reading by date, or nil.
func CheckSubmission(meter Meter, lastAccepted *Reading, value decimal.Decimal, today time.Time) error {
	switch {
	case meter.Archived:
		return apperror.New(apperror.Invalid, "meter_archived")
	case lastAccepted == nil:
		return nil
	case value.LessThan(lastAccepted.Value):
		return apperror.NewFieldError("value", "reading_too_low")
	case !lastAccepted.Date.Before(today):
		return apperror.New(apperror.Invalid, "reading_day_closed")
	default:
		return nil
	}
}

// CheckAcceptance returns an error if accepting value between two accepted readings would make the
// sequence decrease. previous and next may be nil.
func CheckAcceptance(previous, next *Reading, value decimal.Decimal) error {
	switch {
	case previous != nil && value.LessThan(previous.Value):
		return newSequenceError("reading_below_previous", value, *previous)
	case next != nil && value.GreaterThan(next.Value):
		return newSequenceError("reading_above_next", value, *next)
	default:
		return nil
	}
}

func newSequenceError(code string, value decimal.Decimal, accepted Reading) error {
	return &apperror.Error{Kind: apperror.Invalid, Code: code, Params: apperror.Params{
		"Value": value, "AcceptedValue": accepted.Value, "AcceptedDate": accepted.Date.Format(time.DateOnly),
	}}
}
