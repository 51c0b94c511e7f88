// Package clock supplies the current time, and the calendar day in a time zone.
package clock

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's zone files.
)

// Clock is the only source of the current time in services.
type Clock interface {
	Now() time.Time
}

// System is the real clock.
type System struct{}

// Now returns the time at PostgreSQL's precision, so that a stored value reads back equal.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

// locations caches zones, because time.LoadLocation parses a zone file on every call.
var locations sync.Map

// LoadLocation returns the zone with the given IANA name.
func LoadLocation(name string) (*time.Location, error) {
	if cached, ok := locations.Load(name); ok {
		return cached.(*time.Location), nil
	}
	if name == "" || name == "Local" {
		return nil, fmt.Errorf("time zone %q is not an IANA name", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	locations.Store(name, location)
	return location, nil
}

// GetDate returns the calendar day of instant in location, as midnight UTC like every date column.
func GetDate(instant time.Time, location *time.Location) time.Time {
	year, month, day := instant.In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}
