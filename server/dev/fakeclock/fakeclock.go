// Package fakeclock provides a clock that tests and the dev panel can move.
package fakeclock

import (
	"sync/atomic"
	"time"

	"agaseke/server/internal/clock"
)

// Clock runs at real speed, at an offset from the system clock. The zero value has no offset.
type Clock struct {
	offsetNanoseconds atomic.Int64
}

// Now returns the system time plus the offset.
func (c *Clock) Now() time.Time {
	return clock.System{}.Now().Add(time.Duration(c.offsetNanoseconds.Load())).Truncate(time.Microsecond)
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offsetNanoseconds.Add(int64(duration))
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.offsetNanoseconds.Store(int64(instant.Sub(clock.System{}.Now())))
}
