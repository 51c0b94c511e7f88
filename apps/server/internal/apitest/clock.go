package apitest

import (
	"sync/atomic"
	"time"
)

// StartTime is every test clock's initial value: noon on Monday in Moscow.
var StartTime = time.Date(2027, time.January, 11, 9, 0, 0, 0, time.UTC)

// Clock moves only when a test moves it.
type Clock struct {
	offset atomic.Int64
}

// Now returns the current test time.
func (c *Clock) Now() time.Time {
	return StartTime.Add(time.Duration(c.offset.Load()))
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.offset.Store(int64(instant.Sub(StartTime)))
}
