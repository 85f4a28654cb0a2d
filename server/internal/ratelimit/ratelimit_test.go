package ratelimit_test

import (
	"context"
	"errors"
	"net"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/internal/apperror"
	"areesh/server/internal/ratelimit"
	"areesh/server/test/testdb"
)

var onePerDay = ratelimit.Limit{Count: 1, Period: 24 * time.Hour}

func TestRequestOverTheLimitIsRefusedWithARetryDelay(t *testing.T) {
	t.Parallel()
	limiter := ratelimit.NewLimiter(testdb.OpenRedis(t))
	limit := ratelimit.Limit{Count: 3, Period: 24 * time.Hour}
	for range limit.Count {
		require.NoError(t, limiter.Allow(t.Context(), "user", limit))
	}

	err := limiter.Allow(t.Context(), "user", limit)

	require.ErrorIs(t, err, apperror.ErrRateLimited)
	assert.Positive(t, apperror.From(err).RetryAfter)
}

func TestKeysAreCountedSeparately(t *testing.T) {
	t.Parallel()
	limiter := ratelimit.NewLimiter(testdb.OpenRedis(t))
	require.NoError(t, limiter.Allow(t.Context(), "first", onePerDay))

	assert.NoError(t, limiter.Allow(t.Context(), "second", onePerDay))
}

func TestLimitHoldsAcrossInstances(t *testing.T) {
	t.Parallel()
	client, prefix := testdb.OpenRedis(t)
	require.NoError(t, ratelimit.NewLimiter(client, prefix).Allow(t.Context(), "user", onePerDay))

	err := ratelimit.NewLimiter(client, prefix).Allow(t.Context(), "user", onePerDay)

	assert.ErrorIs(t, err, apperror.ErrRateLimited)
}

func TestInstancesThatReserveRequestsAllowExactlyTheLimit(t *testing.T) {
	t.Parallel()
	client, prefix := testdb.OpenRedis(t)
	limiters := []*ratelimit.Limiter{ratelimit.NewLimiter(client, prefix), ratelimit.NewLimiter(client, prefix)}
	limit := ratelimit.Limit{Count: 605, Period: 24 * time.Hour}

	allowedCount := 0
	for index := range 2 * limit.Count {
		if limiters[index%2].Allow(t.Context(), "user", limit) == nil {
			allowedCount++
		}
	}

	assert.Equal(t, limit.Count, allowedCount)
}

func TestParallelRequestsAllowExactlyTheLimit(t *testing.T) {
	t.Parallel()
	limiter := ratelimit.NewLimiter(testdb.OpenRedis(t))
	limit := ratelimit.Limit{Count: 20, Period: 24 * time.Hour}

	var allowedCount atomic.Int64
	var group sync.WaitGroup
	for range 3 * limit.Count {
		group.Go(func() {
			if limiter.Allow(t.Context(), "user", limit) == nil {
				allowedCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, limit.Count, allowedCount.Load())
}

func TestZeroCountTurnsTheLimitOff(t *testing.T) {
	t.Parallel()
	limiter := ratelimit.NewLimiter(testdb.OpenRedis(t))

	assert.NoError(t, limiter.Allow(t.Context(), "user", ratelimit.Limit{Period: time.Minute}))
}

func TestRequestsAreAllowedWhileRedisIsUnreachable(t *testing.T) {
	t.Parallel()
	client := redis.NewClient(&redis.Options{
		MaxRetries:    -1,
		DialerRetries: 1,
		Dialer: func(context.Context, string, string) (net.Conn, error) {
			return nil, errors.New("connection refused")
		},
	})
	t.Cleanup(func() { _ = client.Close() })

	assert.NoError(t, ratelimit.NewLimiter(client, "prefix").Allow(t.Context(), "user", onePerDay))
}
