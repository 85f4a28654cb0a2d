package push

import (
	"context"
	"crypto"
	"crypto/x509"
	"encoding/pem"
	"errors"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/internal/model"
)

var testMessage = Message{
	Token: "device-token",
	Title: "تم تأكيد حجزك",
	Body:  "استراحة النخيل",
	Data: Data{
		Kind:               model.NotificationBookingConfirmed,
		NotificationTarget: model.NotificationTarget{BookingID: new(uuid.MustParse("11111111-1111-4111-8111-111111111111"))},
	},
	CollapseKey: "collapse-key",
}

type recordedRequest struct {
	path   string
	header http.Header
	body   string
}

// mockProvider records one request and answers it with a fixed response.
type mockProvider struct {
	status       int
	responseBody string
	requests     chan recordedRequest
}

func newMockProvider(status int, responseBody string) mockProvider {
	return mockProvider{status: status, responseBody: responseBody, requests: make(chan recordedRequest, 1)}
}

func (p mockProvider) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	body, _ := io.ReadAll(request.Body)
	p.requests <- recordedRequest{path: request.RequestURI, header: request.Header, body: string(body)}
	writer.WriteHeader(p.status)
	_, _ = io.WriteString(writer, p.responseBody)
}

func encodePrivateKey(t *testing.T, key crypto.PrivateKey) string {
	t.Helper()
	encoded, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)
	return string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encoded}))
}

func classifyError(err error) string {
	switch {
	case err == nil:
		return "sent"
	case errors.Is(err, ErrTokenUnregistered):
		return "unregistered"
	case errors.Is(err, ErrRejected):
		return "rejected"
	default:
		return "temporary"
	}
}

type failingSender struct{ err error }

func (s failingSender) Send(context.Context, Message) error { return s.err }

func TestRouterSelectsTheSenderByPlatform(t *testing.T) {
	t.Parallel()
	router := Router{
		model.PushPlatformIOS:     failingSender{errors.New("from APNs")},
		model.PushPlatformAndroid: failingSender{errors.New("from FCM")},
	}

	assert.EqualError(t, router.Send(t.Context(), Message{Platform: model.PushPlatformAndroid}), "from FCM")
}

func TestRouterSkipsAPlatformWithoutCredentials(t *testing.T) {
	t.Parallel()
	router := Router{model.PushPlatformIOS: failingSender{errors.New("from APNs")}}

	assert.NoError(t, router.Send(t.Context(), Message{Platform: model.PushPlatformAndroid}))
}
