// Package push sends notifications to phones through APNs and FCM, in the payload formats that
// expo-notifications reads.
package push

import (
	"context"
	"errors"
	"time"

	"areesh/server/internal/model"
)

const requestTimeout = 10 * time.Second

var (
	// ErrTokenUnregistered means that the device token will never be valid again.
	ErrTokenUnregistered = errors.New("device token is unregistered")
	// ErrRejected means that the provider refused the request and would refuse a retry too.
	ErrRejected = errors.New("push request is invalid")
)

// Message is one notification for one device.
type Message struct {
	Platform model.PushPlatform
	Token    string
	Title    string
	Body     string
	Data     Data
	// CollapseKey makes the message replace a displayed one that has the same key.
	CollapseKey string
}

// Data is what the app receives with a notification, as one flat JSON object.
type Data struct {
	model.NotificationTarget

	Kind model.NotificationKind `json:"kind"`
}

// Sender delivers push messages. Errors other than ErrTokenUnregistered and ErrRejected are
// temporary.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Router is a Sender that selects another Sender by platform. Push is off for a platform that
// has no entry.
type Router map[model.PushPlatform]Sender

// Send implements Sender.
func (r Router) Send(ctx context.Context, message Message) error {
	sender, isConfigured := r[message.Platform]
	if !isConfigured {
		return nil
	}
	return sender.Send(ctx, message)
}
