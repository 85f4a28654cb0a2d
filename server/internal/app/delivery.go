package app

import (
	"time"

	"areesh/server/internal/chat"
	"areesh/server/internal/event"
	"areesh/server/internal/notification"
	"areesh/server/internal/outbox"
	"areesh/server/internal/payout"
	"areesh/server/internal/ratelimit"
	"areesh/server/internal/realtime"
)

// Attempt limits. With the outbox's backoff they span about 40 minutes and 2 days.
const (
	maxDeliveryAttempts = 10
	maxMailAttempts     = 60
)

func (a *App) wireDelivery() error {
	ibanCipher, err := payout.NewIBANCipher(a.Config.EncryptionKey)
	if err != nil {
		return err
	}
	events := event.NewBus(a.Redis, a.Config.RedisPrefix)

	a.Limiter = ratelimit.NewLimiter(a.Redis, a.Config.RedisPrefix)
	a.Notifications = &notification.Service{DB: a.DB, Outbox: a.Outbox, PushSender: a.Push, SMSSender: a.SMS}
	a.Payouts = &payout.Service{DB: a.DB, Clock: a.Clock, Notifications: a.Notifications, Cipher: ibanCipher}
	a.wireChat(events)
	a.registerDeliveryTasks(events)

	a.scheduleJob("process_outbox", "@every 1s", a.Outbox.ProcessDue)
	a.scheduleJob("schedule_payouts", "0 6 * * *", a.Payouts.SchedulePayouts)
	return nil
}

func (a *App) wireChat(events *event.Bus) {
	a.Chat = &chat.Service{
		DB:            a.DB,
		Clock:         a.Clock,
		Events:        events,
		Notifications: a.Notifications,
		Limiter:       a.Limiter,
		MessageLimit:  ratelimit.Limit{Count: a.Config.RateLimits.UserMessagesPerMinute, Period: time.Minute},
	}
	sockets := realtime.NewServer(realtime.Dependencies{
		DB:         a.DB,
		Clock:      a.Clock,
		Events:     events,
		Chat:       a.Chat,
		Limiter:    a.Limiter,
		EventLimit: ratelimit.Limit{Count: a.Config.RateLimits.UserReadsPerMinute, Period: time.Minute},
	})
	a.ServeSocket = sockets.ServeSocket
	a.workers = append(a.workers, sockets.Run)
}

func (a *App) registerDeliveryTasks(events *event.Bus) {
	outbox.Register(a.Outbox, maxDeliveryAttempts, a.Notifications.DeliverPush)
	outbox.Register(a.Outbox, maxDeliveryAttempts, a.Notifications.DeliverSMS)
	outbox.Register(a.Outbox, maxDeliveryAttempts, events.Publish)
	outbox.Register(a.Outbox, maxMailAttempts, a.Mail.Send)
}
