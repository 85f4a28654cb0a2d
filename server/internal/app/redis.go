package app

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/redis/go-redis/v9"
)

// redisLogger uses the debug level, because callers already log each failed command.
type redisLogger struct{}

func (redisLogger) Printf(ctx context.Context, format string, args ...any) {
	slog.DebugContext(ctx, fmt.Sprintf(format, args...))
}

func init() {
	redis.SetLogger(redisLogger{})
}

func newRedisClient(url string) (*redis.Client, error) {
	options, err := redis.ParseURL(url)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	// Every request checks a rate limit, so during an outage a command must fail quickly.
	options.ContextTimeoutEnabled = true
	options.DialerRetries = 1
	// One immediate retry replaces a stale pooled connection. -1 means no backoff.
	options.MaxRetries, options.MinRetryBackoff = 1, -1
	// Commands and replies are short, and the default buffers take 64 kB for each connection.
	options.ReadBufferSize, options.WriteBufferSize = 4<<10, 4<<10
	return redis.NewClient(options), nil
}
