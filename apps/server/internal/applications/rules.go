package applications

import (
	"strings"
	"time"
	"unicode"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
	"github.com/nyaruka/phonenumbers"
)

// defaultPhoneRegion applies to a number without a country code.
const defaultPhoneRegion = "RU"

// ErrAssociationUnknown refuses an application to an association that does not exist.
var ErrAssociationUnknown = apperror.NewFieldError("associationId", "association_unknown")

// NormalizePhone returns a phone number, as a person types it, in E.164 form, and reports whether it is valid.
func NormalizePhone(text string) (string, bool) {
	number, err := phonenumbers.Parse(strings.Map(simplifySeparator, text), defaultPhoneRegion)
	if err != nil || !phonenumbers.IsValidNumber(number) {
		return "", false
	}
	return phonenumbers.Format(number, phonenumbers.E164), true
}

// simplifySeparator replaces the non-breaking hyphens and direction marks of a number pasted from a phone's contacts.
func simplifySeparator(character rune) rune {
	if unicode.In(character, unicode.Dash, unicode.White_Space, unicode.Cf) {
		return ' '
	}
	return character
}

// ParseContent checks the fields that the request's kind needs, and drops the others.
func ParseContent(user principal.User, request memberapi.ApplicationRequest) (Content, error) {
	content := Content{UserID: user.ID, Kind: request.Kind, PlotNumbers: request.PlotNumbers, Comment: request.Comment}
	if request.Kind == memberapi.ApplicationKindExtraPlot {
		if !user.IsMember() {
			return Content{}, apperror.ErrMembersOnly
		}
		content.AssociationID = user.AssociationID
		return content, nil
	}
	var violations apperror.Violations
	if request.AssociationID == nil {
		violations.Add("associationId", "field_required", nil)
	} else {
		content.AssociationID = *request.AssociationID
	}
	if content.FullName = request.FullName; content.FullName == nil {
		violations.Add("fullName", "field_required", nil)
	}
	if request.Phone == nil {
		violations.Add("phone", "field_required", nil)
	} else if phone, isValid := NormalizePhone(*request.Phone); isValid {
		content.Phone = &phone
	} else {
		violations.Add("phone", "field_phone", nil)
	}
	return content, violations.Err()
}

// NewApplication returns a pending application.
func NewApplication(id uuid.UUID, content Content, now time.Time) Application {
	return Application{ID: id, Content: content, Decision: Decision{Status: memberapi.ApplicationStatusPending}, CreatedAt: now}
}

// CheckCanApply refuses a member's application to join, and a duplicate of a pending one among the user's earlier applications.
func CheckCanApply(user principal.User, content Content, earlier []Application) error {
	isJoin := content.Kind == memberapi.ApplicationKindJoin
	if isJoin && user.IsMember() {
		return apperror.New(apperror.Invalid, "already_member")
	}
	for _, other := range earlier {
		if other.Status != memberapi.ApplicationStatusPending || other.Kind != content.Kind {
			continue
		}
		if isJoin {
			return apperror.New(apperror.Invalid, "application_pending")
		}
		if other.AssociationID == content.AssociationID && other.PlotNumbers == content.PlotNumbers {
			return apperror.NewFieldError("plotNumbers", "plot_application_pending")
		}
	}
	return nil
}

// CheckWithdrawal refuses the withdrawal of an application that the board has decided.
func CheckWithdrawal(application Application) error {
	if application.Status != memberapi.ApplicationStatusPending {
		return apperror.New(apperror.Conflict, "application_not_pending")
	}
	return nil
}

// ParseDecision checks the field that the request's status needs, and drops the other.
func ParseDecision(request recordsapi.ApplicationDecision) (Decision, error) {
	var violations apperror.Violations
	if request.Status == recordsapi.ApplicationDecisionStatusApproved {
		if request.MemberExternalID == nil {
			violations.Add("memberExternalId", "field_required", nil)
		}
		return Decision{Status: memberapi.ApplicationStatusApproved, MemberExternalID: request.MemberExternalID}, violations.Err()
	}
	if request.Reason == nil {
		violations.Add("reason", "field_required", nil)
	}
	return Decision{Status: memberapi.ApplicationStatusRejected, Reason: request.Reason}, violations.Err()
}
