package app

import "areesh/server/internal/ratelimit"

func (a *App) wireDelivery() error {
	a.Limiter = ratelimit.NewLimiter(a.Redis, a.Config.RedisPrefix)
	return nil
}
