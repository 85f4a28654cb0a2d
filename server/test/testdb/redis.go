package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"os"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// GetRedisURL returns the address of the Redis server that tests share.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
}

// OpenRedis returns a client and a unique prefix. Keys that contain the prefix
// are deleted when the test ends.
func OpenRedis(tb testing.TB) (client *redis.Client, prefix string) {
	tb.Helper()
	options, err := redis.ParseURL(GetRedisURL())
	require.NoError(tb, err)
	client = redis.NewClient(options)
	prefix = "areesh-test-" + rand.Text()
	tb.Cleanup(func() {
		ctx := context.WithoutCancel(tb.Context())
		for _, key := range client.Keys(ctx, "*"+prefix+"*").Val() {
			require.NoError(tb, client.Del(ctx, key).Err())
		}
		require.NoError(tb, client.Close())
	})
	return client, prefix
}
