// Package fake holds the stand-ins that the dev server and the tests hand to the app.
package fake

import (
	"sync/atomic"
	"time"

	"ezwa/server/internal/clock"
)

// Clock runs at the real rate, and can be advanced.
type Clock struct {
	offset atomic.Int64
}

// Now returns the real time plus every advance.
func (c *Clock) Now() time.Time {
	return clock.System{}.Now().Add(time.Duration(c.offset.Load()))
}

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration.Truncate(time.Microsecond)))
}
