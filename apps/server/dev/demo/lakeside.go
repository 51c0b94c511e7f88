package demo

import (
	"time"

	"kalitka/server/internal/i18n"
	"kalitka/server/internal/recordsapi"
)

// buildLakeside returns an association that has no bank details and no records except one debt,
// so that Oleg sees the empty states.
func buildLakeside(now time.Time) Association {
	const timeZone = "Europe/Moscow"
	dates := mustBuildCalendar(now, timeZone)
	association := Association{
		Slug:     "lakeside",
		Details:  recordsapi.AssociationDetails{Name: "Lakeside", Region: "Yaroslavl Region", TimeZone: timeZone},
		Accounts: []Account{{Email: "oleg@example.com", Locale: i18n.English}},
	}
	association.addPlot("5", "500")
	association.addPlot("6", "500")
	association.addMember("oleg@example.com", "Oleg Morozov", "5", "6")
	association.addAccrual(englishMembership.buildAccrual("5", 500, dates.getMonthDay(-1, 1), dates.getDay(20)))
	return association
}
