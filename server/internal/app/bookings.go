package app

import (
	"context"

	"areesh/server/internal/booking"
	"areesh/server/internal/calendar"
	"areesh/server/internal/outbox"
	"areesh/server/internal/payment"
)

func (a *App) wireBookings() error {
	a.Calendar = &calendar.Service{DB: a.DB, Clock: a.Clock, Notifications: a.Notifications}
	a.Payments = &payment.Service{
		DB:            a.DB,
		Clock:         a.Clock,
		Processor:     a.Processor,
		Outbox:        a.Outbox,
		Notifications: a.Notifications,
		PublicURL:     a.Config.PublicURL,
		SupportEmail:  a.Config.SupportEmail,
	}
	a.Bookings = &booking.Service{
		DB:                   a.DB,
		Clock:                a.Clock,
		Outbox:               a.Outbox,
		Notifications:        a.Notifications,
		Payments:             a.Payments,
		HoldDuration:         a.Config.HoldDuration,
		ApprovalHoldDuration: a.Config.ApprovalHoldDuration,
	}

	outbox.Register(a.Outbox, outbox.UnlimitedAttempts, a.Payments.SendRefund)
	outbox.Register(a.Outbox, outbox.UnlimitedAttempts,
		func(ctx context.Context, task booking.SessionCancellationTask) error {
			return a.Bookings.CancelPaymentSession(ctx, task.BookingID)
		})

	a.scheduleJob("poll_pending_payments", "@every 10s", a.Bookings.PollPendingPayments)
	a.scheduleJob("expire_overdue_holds", "@every 10s", a.Bookings.ExpireOverdueHolds)
	a.scheduleJob("expire_overdue_requests", "@every 10s", a.Bookings.ExpireOverdueRequests)
	a.scheduleJob("complete_bookings", "@every 1m", a.Bookings.CompleteBookings)
	a.scheduleJob("send_arrival_reminders", "@every 1m", a.Bookings.SendArrivalReminders)
	a.scheduleJob("send_availability_alerts", "@every 10s", a.Calendar.SendAvailabilityAlerts)
	return nil
}
