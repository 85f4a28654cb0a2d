package push

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var getServiceAccountKey = sync.OnceValues(func() (*rsa.PrivateKey, error) {
	return rsa.GenerateKey(rand.Reader, 2048)
})

// newTokenEndpoint grants an access token for an FCM assertion that publicKey verifies.
func newTokenEndpoint(publicKey *rsa.PublicKey) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		claims := jwt.MapClaims{}
		_, err := jwt.ParseWithClaims(request.FormValue("assertion"), claims,
			func(*jwt.Token) (any, error) { return publicKey, nil })
		if err != nil || claims["scope"] != fcmScope {
			writer.WriteHeader(http.StatusUnauthorized)
			return
		}
		_, _ = io.WriteString(writer, `{"access_token": "access-token", "token_type": "Bearer", "expires_in": 3600}`)
	}
}

func createFCMSender(t *testing.T, provider http.Handler) *FCMSender {
	t.Helper()
	key, err := getServiceAccountKey()
	require.NoError(t, err)
	router := http.NewServeMux()
	router.Handle("POST /token", newTokenEndpoint(&key.PublicKey))
	router.Handle("POST /", provider)
	server := httptest.NewServer(router)
	t.Cleanup(server.Close)

	account, err := json.Marshal(map[string]string{
		"project_id":   "areesh",
		"client_email": "push@areesh.example",
		"private_key":  encodePrivateKey(t, key),
		"token_uri":    server.URL + "/token",
	})
	require.NoError(t, err)
	sender, err := NewFCMSender(FCMConfig{ServiceAccount: string(account), URL: server.URL})
	require.NoError(t, err)
	return sender
}

func TestFCMRequestCarriesTheAlertAndTheTarget(t *testing.T) {
	t.Parallel()
	provider := newMockProvider(http.StatusOK, "{}")

	require.NoError(t, createFCMSender(t, provider).Send(t.Context(), testMessage))

	request := <-provider.requests
	assert.Equal(t, "/v1/projects/areesh/messages:send", request.path)
	assert.JSONEq(t, `{"message": {
		"token": "device-token",
		"android": {"priority": "HIGH"},
		"data": {
			"channelId": "default",
			"title": "تم تأكيد حجزك",
			"message": "استراحة النخيل",
			"body": "{\"bookingId\":\"11111111-1111-4111-8111-111111111111\",\"kind\":\"booking_confirmed\"}",
			"tag": "collapse-key"
		}
	}}`, request.body)
}

func TestFCMRequestCarriesTheServiceAccountAccessToken(t *testing.T) {
	t.Parallel()
	provider := newMockProvider(http.StatusOK, "{}")

	require.NoError(t, createFCMSender(t, provider).Send(t.Context(), testMessage))

	assert.Equal(t, "Bearer access-token", (<-provider.requests).header.Get("Authorization"))
}

func TestFCMRefusalsAreClassified(t *testing.T) {
	t.Parallel()
	cases := map[int]string{
		http.StatusNotFound:           "unregistered",
		http.StatusBadRequest:         "rejected",
		http.StatusTooManyRequests:    "temporary",
		http.StatusServiceUnavailable: "temporary",
	}
	for status, expected := range cases {
		sender := createFCMSender(t, newMockProvider(status, "{}"))

		assert.Equal(t, expected, classifyError(sender.Send(t.Context(), testMessage)), "status %d", status)
	}
}

func TestNewFCMSenderRefusesAnIncompleteServiceAccount(t *testing.T) {
	t.Parallel()

	_, err := NewFCMSender(FCMConfig{ServiceAccount: `{"project_id": "areesh"}`})

	assert.ErrorContains(t, err, "client_email")
}
