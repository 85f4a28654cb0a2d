package main

import (
	"areesh/server/internal/app"
	"areesh/server/internal/config"
	"areesh/server/internal/mail"
	"areesh/server/internal/model"
	"areesh/server/internal/push"
	"areesh/server/internal/sms"
)

// addDeliveryProviders sets the SMS, mail and push senders of dependencies.
func addDeliveryProviders(settings config.Delivery, dependencies *app.Dependencies) (err error) {
	if dependencies.SMS, err = sms.NewGateway(sms.GatewayConfig(settings.SMS)); err != nil {
		return err
	}
	if dependencies.Mail, err = mail.NewSMTPSender(mail.SMTPConfig(settings.SMTP)); err != nil {
		return err
	}
	dependencies.Push, err = newPushRouter(settings)
	return err
}

func newPushRouter(settings config.Delivery) (router push.Router, err error) {
	router = push.Router{}
	if settings.APNs.PrivateKey != "" {
		if router[model.PushPlatformIOS], err = push.NewAPNsSender(push.APNsConfig(settings.APNs)); err != nil {
			return nil, err
		}
	}
	if settings.FCM.ServiceAccount != "" {
		if router[model.PushPlatformAndroid], err = push.NewFCMSender(push.FCMConfig(settings.FCM)); err != nil {
			return nil, err
		}
	}
	return router, nil
}
