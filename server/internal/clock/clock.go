// Package clock supplies the time that every expiry and deadline follows.
package clock

import "time"

// Clock tells the time. The dev server and the tests pass one that can be advanced.
type Clock interface {
	Now() time.Time
}

// System is the real clock.
type System struct{}

// Now returns the time at PostgreSQL's precision, so that a stored time equals the original.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

// GetDate returns the calendar date of instant in zone as midnight UTC, which is how pgx and the
// API types represent a date without a time.
func GetDate(instant time.Time, zone *time.Location) time.Time {
	year, month, day := instant.In(zone).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}
