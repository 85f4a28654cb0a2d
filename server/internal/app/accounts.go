package app

import (
	"areesh/server/internal/auth"
	"areesh/server/internal/staff"
)

func (a *App) wireAuth() error {
	a.Auth = &auth.Service{DB: a.DB, Clock: a.Clock, Outbox: a.Outbox, SMS: a.SMS, SigningKey: a.Config.SigningKey}
	a.scheduleJob("delete_expired_credentials", "@every 10m", a.Auth.DeleteExpiredCredentials)
	return nil
}

func (a *App) wireAccounts() error {
	a.Staff = &staff.Service{DB: a.DB}
	return nil
}
