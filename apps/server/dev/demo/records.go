// Package demo holds the demo records and test logins.
//
// BuildAssociations returns them as plain data, and Load sends them to a server.
package demo

import (
	"time"

	"kalitka/server/internal/i18n"
	"kalitka/server/internal/memberapi"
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
	Meters    []recordsapi.MeterRecord
	Readings  []recordsapi.ReadingRecord
	Votes     []recordsapi.VoteRecord
	News      []recordsapi.NewsItemRecord
	// AboutUpdatedAt places Details.AboutText in the feed.
	AboutUpdatedAt *time.Time
	Accounts       []Account
}

// Account is a person who has signed up and confirmed the e-mail, with all that they have sent.
type Account struct {
	Email  string
	Locale i18n.Locale
	// Application is set for a person who is not in the register. It is still pending.
	Application *memberapi.ApplicationRequest
	// Submissions are later than the board's readings of the same meter, oldest first.
	Submissions []Submission
	Ballots     []Ballot
	Threads     []Thread
}

// Submission is a reading that a member sent. Decision is nil while the board has made none.
type Submission struct {
	MeterExternalID string
	Value           string
	SubmittedAt     time.Time
	HasPhoto        bool
	Decision        *recordsapi.ReadingDecision
}

// Ballot holds one choice for each of a vote's questions, in their order.
type Ballot struct {
	VoteExternalID string
	Choices        []memberapi.Choice
	CastAt         time.Time
}

// Thread starts with a message of the member. The last message may be one that the member has not read.
type Thread struct {
	Subject      string
	Messages     []Message
	IsLastUnread bool
}

// Message is one message of a thread. Attachment may be nil.
type Message struct {
	Author     memberapi.MessageAuthor
	Text       string
	CreatedAt  time.Time
	Attachment *File
}

// File is an attachment or a photo.
type File struct {
	Name    string
	Content []byte
}

// BuildAssociations returns every demo association, with dates relative to now.
func BuildAssociations(now time.Time) []Association {
	return []Association{
		buildBirchGrove(now), buildRodnik(now), buildLakeside(now), buildStress(now),
		buildListing("birch2", "Birch Grove 2", "Tver Region", "0099001040"),
		buildListing("silver", "Silver Birch", "Leningrad Region", "0097000033"),
		buildListing("berezka", "СНТ «Берёзка»", "Калужская область", "0096000048"),
		buildListing("rodnichok", "СНТ «Родничок»", "Тульская область", "0095000052"),
	}
}

// buildListing returns an association without records, for applicants to find.
func buildListing(slug, name, region, inn string) Association {
	return Association{Slug: slug, Details: recordsapi.AssociationDetails{Name: name, Region: region, TimeZone: "Europe/Moscow", Inn: &inn}}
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
