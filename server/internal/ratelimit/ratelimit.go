// Package ratelimit counts requests in Redis, so that a limit holds across instances.
package ratelimit

import (
	"context"
	"log/slog"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"areesh/server/internal/apperror"
)

// redisTimeout bounds the delay that a Redis outage adds to a request.
const redisTimeout = time.Second

// Limit allows a burst of Count requests, and refills evenly over Period. A zero
// Count turns the limit off.
type Limit struct {
	Count  int
	Period time.Duration
}

// Limiter enforces limits.
type Limiter struct {
	limiter *redis_rate.Limiter
	prefix  string
}

// NewLimiter returns the Limiter that all instances with the same prefix share.
func NewLimiter(client *redis.Client, prefix string) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), prefix: prefix}
}

// Allow counts one request for key, and returns apperror.ErrRateLimited if it
// exceeds limit. While Redis is unreachable it allows every request, because
// bookings must not depend on Redis.
func (l *Limiter) Allow(ctx context.Context, key string, limit Limit) error {
	if limit.Count == 0 {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()

	rate := redis_rate.Limit{Rate: limit.Count, Burst: limit.Count, Period: limit.Period}
	result, err := l.limiter.Allow(ctx, l.prefix+":"+key, rate)
	if err != nil {
		slog.WarnContext(ctx, "rate limit not checked", "error", err)
		return nil
	}
	if result.Allowed == 0 {
		return apperror.ErrRateLimited.
			WithDetail("request count exceeds %d per %s", limit.Count, limit.Period).
			WithRetryAfter(result.RetryAfter)
	}
	return nil
}
