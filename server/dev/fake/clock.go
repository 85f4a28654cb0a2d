package fake

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// OffsetClock is a running clock that can be set to another time.
type OffsetClock struct {
	clockwork.Clock

	offset atomic.Int64
}

// NewOffsetClock returns a clock that starts at the real time.
func NewOffsetClock() *OffsetClock {
	return &OffsetClock{Clock: clockwork.NewRealClock()}
}

// Now returns the real time plus the offset.
func (c *OffsetClock) Now() time.Time {
	return c.Clock.Now().Add(time.Duration(c.offset.Load()))
}

// Since returns the time from instant to Now.
func (c *OffsetClock) Since(instant time.Time) time.Duration {
	return c.Now().Sub(instant)
}

// Until returns the time from Now to instant.
func (c *OffsetClock) Until(instant time.Time) time.Duration {
	return instant.Sub(c.Now())
}

// Advance moves the clock by duration, which may be negative.
func (c *OffsetClock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}
