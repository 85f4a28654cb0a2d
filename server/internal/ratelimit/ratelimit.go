// Package ratelimit counts requests in Redis, so that a limit holds across instances.
package ratelimit

import (
	"context"
	"log/slog"
	"time"

	"github.com/go-redis/redis_rate/v10"
	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/redis/go-redis/v9"

	"areesh/server/internal/apperror"
)

const (
	// redisTimeout bounds the delay that a Redis outage adds to a request.
	redisTimeout = time.Second

	maxReservationSize = 30
	maxCachedKeyCount  = 10_000
)

// Limit allows a burst of Count requests, and refills evenly over Period. A zero
// Count turns the limit off.
type Limit struct {
	Count  int
	Period time.Duration
}

// getReservationSize returns the number of requests that one call to Redis counts: at most
// 1% of the limit. That is the most that a caller can lose to, or gain from, each instance.
func (l Limit) getReservationSize() int {
	return min(max(l.Count/100, 1), maxReservationSize)
}

// Limiter enforces limits.
type Limiter struct {
	limiter      *redis_rate.Limiter
	prefix       string
	reservations *lru.Cache[string, *reservation]
}

// NewLimiter returns the Limiter that all instances with the same prefix share.
func NewLimiter(client *redis.Client, prefix string) *Limiter {
	// The only error is for a size below 1.
	reservations, _ := lru.New[string, *reservation](maxCachedKeyCount)
	return &Limiter{limiter: redis_rate.NewLimiter(client), prefix: prefix, reservations: reservations}
}

// Allow counts one request for key, and returns apperror.ErrRateLimited if it
// exceeds limit. While Redis is unreachable it allows every request, because
// bookings must not depend on Redis.
func (l *Limiter) Allow(ctx context.Context, key string, limit Limit) error {
	if limit.Count == 0 {
		return nil
	}
	reserved := l.getReservation(key)
	if reserved.takeRequest() {
		return nil
	}
	// While one request refills the reservation, the others count only themselves. Waiting
	// for it would make a burst exceed redisTimeout, and pass uncounted.
	requestCount := 1
	if reserved.refillMutex.TryLock() {
		defer reserved.refillMutex.Unlock()
		requestCount = limit.getReservationSize()
	}

	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	rate := redis_rate.Limit{Rate: limit.Count, Burst: limit.Count, Period: limit.Period}
	result, err := l.limiter.AllowAtMost(ctx, l.prefix+":"+key, rate, requestCount)
	if err != nil {
		slog.WarnContext(ctx, "rate limit not checked", "error", err)
		return nil
	}
	if result.Allowed == 0 {
		return apperror.ErrRateLimited.
			WithDetail("request count exceeds %d per %s", limit.Count, limit.Period).
			WithRetryAfter(result.RetryAfter)
	}
	reserved.addRequests(result.Allowed - 1)
	return nil
}

func (l *Limiter) getReservation(key string) *reservation {
	if existing, exists := l.reservations.Get(key); exists {
		return existing
	}
	created := &reservation{}
	if existing, exists, _ := l.reservations.PeekOrAdd(key, created); exists {
		return existing
	}
	return created
}
