// Package demo holds the demo records and test logins.
//
// BuildAssociations returns them as plain data, and Load sends them to a server.
package demo

import (
	"time"

	"kalitka/server/internal/i18n"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
)

// Password is the password of every demo account.
const Password = "kalitka-demo"

// Association is one association's records, as its platform would send them.
// A plot's external ID is its number.
type Association struct {
	// Slug names the association on the command line and in its API key.
	Slug      string
	Details   recordsapi.AssociationDetails
	Plots     []recordsapi.PlotRecord
	Members   []recordsapi.MemberRecord
	Accruals  []recordsapi.AccrualRecord
	Payments  []recordsapi.PaymentRecord
	Documents []recordsapi.DocumentRecord
	Accounts  []Account
}

// Account is a member who has signed up and confirmed the e-mail.
type Account struct {
	Email  string
	Locale i18n.Locale
}

// BuildAssociations returns every demo association, with dates relative to now.
func BuildAssociations(now time.Time) []Association {
	return []Association{buildBirchGrove(now), buildRodnik(now), buildLakeside(now), buildStress(now)}
}

// GetAPIKey returns the association's fixed records API key.
func (a *Association) GetAPIKey() string {
	return "kalitka_demo_" + a.Slug
}

// GetID returns the association's fixed ID.
func (a *Association) GetID() uuid.UUID {
	return deriveID(a.Slug)
}

// deriveID returns the same ID for the same name, so that a repeated load creates no duplicates.
func deriveID(name string) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceURL, []byte("kalitka-demo:"+name))
}
