package httpapi

import (
	"context"

	"areesh/server/api"
	"areesh/server/internal/apiconvert"
	"areesh/server/internal/model"
)

func (s *Server) ListNotifications(
	ctx context.Context, request api.ListNotificationsRequestObject,
) (api.ListNotificationsResponseObject, error) {
	page, err := s.Notifications.ListInbox(ctx, getUserID(ctx), toPageRequest(request.Params.Limit, request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(entry model.Notification) api.Notification {
		return apiconvert.ToNotification(getLocale(ctx), entry)
	})
	return api.ListNotifications200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (s *Server) CountUnreadNotifications(
	ctx context.Context, _ api.CountUnreadNotificationsRequestObject,
) (api.CountUnreadNotificationsResponseObject, error) {
	unreadCount, err := s.Notifications.CountUnread(ctx, getUserID(ctx))
	return api.CountUnreadNotifications200JSONResponse{Count: unreadCount}, err
}

func (s *Server) MarkNotificationsRead(
	ctx context.Context, request api.MarkNotificationsReadRequestObject,
) (api.MarkNotificationsReadResponseObject, error) {
	return api.MarkNotificationsRead204Response{}, s.Notifications.MarkReadUpTo(ctx, getUserID(ctx), request.ID)
}

func (s *Server) GetNotificationSettings(
	ctx context.Context, _ api.GetNotificationSettingsRequestObject,
) (api.GetNotificationSettingsResponseObject, error) {
	settings, err := s.Notifications.GetSettings(ctx, getUserID(ctx))
	return api.GetNotificationSettings200JSONResponse{
		Bookings:  settings.Bookings,
		Messages:  settings.Messages,
		Reminders: settings.Reminders,
		Payouts:   settings.Payouts,
	}, err
}

func (s *Server) UpdateNotificationSettings(
	ctx context.Context, request api.UpdateNotificationSettingsRequestObject,
) (api.UpdateNotificationSettingsResponseObject, error) {
	err := s.Notifications.SaveSettings(ctx, model.NotificationSettings{
		UserID:    getUserID(ctx),
		Bookings:  request.Body.Bookings,
		Messages:  request.Body.Messages,
		Reminders: request.Body.Reminders,
		Payouts:   request.Body.Payouts,
	})
	return api.UpdateNotificationSettings200JSONResponse(*request.Body), err
}

func (s *Server) RegisterPushToken(
	ctx context.Context, request api.RegisterPushTokenRequestObject,
) (api.RegisterPushTokenResponseObject, error) {
	return api.RegisterPushToken204Response{}, s.Notifications.RegisterPushToken(ctx, model.PushToken{
		Token:     request.Body.Token,
		Platform:  model.PushPlatform(request.Body.Platform),
		UserID:    getUserID(ctx),
		SessionID: getSession(ctx).ID,
	})
}
