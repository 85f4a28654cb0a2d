package app

import (
	"areesh/server/internal/account"
	"areesh/server/internal/auth"
	"areesh/server/internal/outbox"
	"areesh/server/internal/review"
	"areesh/server/internal/staff"
	"areesh/server/internal/support"
)

func (a *App) wireAuth() error {
	relyingParty, err := auth.NewRelyingParty(a.Config.PasskeyDomain, a.Config.Apps.AndroidCertFingerprints)
	if err != nil {
		return err
	}
	a.Auth = &auth.Service{
		DB:         a.DB,
		Clock:      a.Clock,
		Outbox:     a.Outbox,
		SMS:        a.SMS,
		WebAuthn:   relyingParty,
		SigningKey: a.Config.SigningKey,
		Viewers:    auth.NewViewerCache(),
	}
	a.scheduleJob("delete_expired_credentials", "@every 10m", a.Auth.DeleteExpiredCredentials)
	return nil
}

func (a *App) wireAccounts() error {
	a.Reviews = &review.Service{DB: a.DB, Clock: a.Clock, Outbox: a.Outbox}
	a.Support = &support.Service{
		DB:            a.DB,
		Outbox:        a.Outbox,
		Notifications: a.Notifications,
		Mail:          a.Mail,
		SupportEmail:  a.Config.SupportEmail,
	}
	outbox.Register(a.Outbox, maxMailAttempts, a.Support.MailTicket)
	a.Staff = &staff.Service{
		DB:         a.DB,
		Clock:      a.Clock,
		Bookings:   a.Bookings,
		Payouts:    a.Payouts,
		Publishing: a.Publishing,
		Support:    a.Support,
	}
	a.Accounts = &account.Service{
		DB:            a.DB,
		Auth:          a.Auth,
		Bookings:      a.Bookings,
		Chat:          a.Chat,
		Favourites:    a.Favourites,
		Notifications: a.Notifications,
		Payouts:       a.Payouts,
		Publishing:    a.Publishing,
		Support:       a.Support,
	}
	return nil
}
