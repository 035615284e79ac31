// Package clock supplies the current time and the Kigali calendar.
package clock

import "time"

// Kigali is Africa/Kigali, which has a constant offset and no daylight saving time.
var Kigali = time.FixedZone("CAT", 2*60*60)

// Clock is the only source of time for product rules.
type Clock interface {
	Now() time.Time
}

// System reads the operating system's clock.
type System struct{}

// Now returns the time at PostgreSQL's precision, so that a stored time equals the original.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

// GetDayStart returns midnight of the Kigali calendar day that contains instant.
func GetDayStart(instant time.Time) time.Time {
	year, month, day := instant.In(Kigali).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, Kigali)
}
