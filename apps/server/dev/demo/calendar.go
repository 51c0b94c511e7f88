package demo

import (
	"slices"
	"time"

	"kalitka/server/internal/clock"

	"github.com/oapi-codegen/runtime/types"
)

// calendar builds dates relative to today in an association's time zone.
type calendar struct {
	now time.Time
}

func mustBuildCalendar(now time.Time, timeZone string) calendar {
	location, err := clock.LoadLocation(timeZone)
	if err != nil {
		panic(err)
	}
	return calendar{now: now.In(location)}
}

// getDay returns the date dayOffset days from today.
func (c calendar) getDay(dayOffset int) types.Date {
	return c.getMonthDay(0, c.now.Day()+dayOffset)
}

// getMonthDay returns a day of the month monthOffset months from this one. Day 0 is the last day of
// the month before it, and negative days count further back.
func (c calendar) getMonthDay(monthOffset, day int) types.Date {
	return types.Date{Time: time.Date(c.now.Year(), c.now.Month()+time.Month(monthOffset), day, 0, 0, 0, 0, time.UTC)}
}

// getYearDay returns a date in the year yearOffset years from this one.
func (c calendar) getYearDay(yearOffset int, month time.Month, day int) types.Date {
	return types.Date{Time: time.Date(c.now.Year()+yearOffset, month, day, 0, 0, 0, 0, time.UTC)}
}

// getTime returns a time of day on date.
func (c calendar) getTime(date types.Date, hour, minute int) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), hour, minute, 0, 0, c.now.Location())
}

// getTimeToday returns a time of day today, or a moment ago if that time is still to come.
func (c calendar) getTimeToday(hour, minute int) time.Time {
	return slices.MinFunc([]time.Time{c.getTime(c.getDay(0), hour, minute), c.now.Add(-time.Minute)}, time.Time.Compare)
}

func addDays(date types.Date, dayCount int) types.Date {
	return types.Date{Time: date.AddDate(0, 0, dayCount)}
}
