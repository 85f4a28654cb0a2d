package push

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"

	"github.com/sideshow/apns2"
	"github.com/sideshow/apns2/payload"
	"github.com/sideshow/apns2/token"
)

// APNsConfig holds the credentials of an Apple developer account.
type APNsConfig struct {
	// PrivateKey is the content of the .p8 file.
	PrivateKey string
	KeyID      string
	TeamID     string
	// Topic is the app's bundle identifier.
	Topic string
	// URL is the origin of Apple's production or sandbox environment.
	URL string
}

// APNsSender is the Sender for iOS devices.
type APNsSender struct {
	client *apns2.Client
	topic  string
}

// NewAPNsSender validates config and returns its APNsSender. It does not connect.
func NewAPNsSender(config APNsConfig) (*APNsSender, error) {
	if config.KeyID == "" || config.TeamID == "" || config.Topic == "" {
		return nil, fmt.Errorf("APNs key id %q, team id %q and topic %q must all be set",
			config.KeyID, config.TeamID, config.Topic)
	}
	key, err := token.AuthKeyFromBytes([]byte(config.PrivateKey))
	if err != nil {
		return nil, fmt.Errorf("parse APNs private key: %w", err)
	}
	client := apns2.NewTokenClient(&token.Token{AuthKey: key, KeyID: config.KeyID, TeamID: config.TeamID})
	client.HTTPClient.Timeout = requestTimeout
	client.Host = config.URL
	return &APNsSender{client: client, topic: config.Topic}, nil
}

// Send implements Sender.
func (s *APNsSender) Send(ctx context.Context, message Message) error {
	response, err := s.client.PushWithContext(ctx, &apns2.Notification{
		// The library appends the token, which a client chose, to the URL path without escaping it.
		DeviceToken: url.PathEscape(message.Token),
		Topic:       s.topic,
		CollapseID:  message.CollapseKey,
		PushType:    apns2.PushTypeAlert,
		// expo-notifications passes the "body" key to the app as the notification's data.
		Payload: payload.NewPayload().
			AlertTitle(message.Title).
			AlertBody(message.Body).
			Sound("default").
			Custom("body", message.Data),
	})
	if urlErr, isURLError := errors.AsType[*url.Error](err); isURLError {
		err = urlErr.Err // The URL contains the device token, which must not be logged.
	}
	if err != nil {
		return fmt.Errorf("post to APNs: %w", err)
	}
	return checkAPNsResponse(response)
}

func checkAPNsResponse(response *apns2.Response) error {
	if response.Sent() {
		return nil
	}
	err := fmt.Errorf("APNs returned status %d with reason %q", response.StatusCode, response.Reason)
	switch {
	case response.StatusCode == http.StatusGone, response.Reason == apns2.ReasonBadDeviceToken:
		return fmt.Errorf("%w: %w", ErrTokenUnregistered, err)
	case response.StatusCode == http.StatusBadRequest:
		return fmt.Errorf("%w: %w", ErrRejected, err)
	default:
		return err
	}
}
