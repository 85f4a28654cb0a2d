package push

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func createAPNsSender(t *testing.T, provider http.Handler) (*APNsSender, *ecdsa.PublicKey) {
	t.Helper()
	server := httptest.NewUnstartedServer(provider)
	server.EnableHTTP2 = true
	server.StartTLS()
	t.Cleanup(server.Close)

	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	sender, err := NewAPNsSender(APNsConfig{
		PrivateKey: encodePrivateKey(t, key), KeyID: "KEY", TeamID: "TEAM", Topic: "om.areesh.app", URL: server.URL,
	})
	require.NoError(t, err)
	sender.client.HTTPClient = server.Client() // It trusts the mock's certificate.
	return sender, &key.PublicKey
}

func TestAPNsRequestCarriesTheAlertAndTheTarget(t *testing.T) {
	t.Parallel()
	provider := newMockProvider(http.StatusOK, "")
	sender, _ := createAPNsSender(t, provider)

	require.NoError(t, sender.Send(t.Context(), testMessage))

	request := <-provider.requests
	assert.Equal(t, "/3/device/device-token", request.path)
	assert.Equal(t, "om.areesh.app", request.header.Get("Apns-Topic"))
	assert.Equal(t, "collapse-key", request.header.Get("Apns-Collapse-Id"))
	assert.JSONEq(t, `{
		"aps": {"alert": {"title": "تم تأكيد حجزك", "body": "استراحة النخيل"}, "sound": "default"},
		"body": {"bookingId": "11111111-1111-4111-8111-111111111111", "kind": "booking_confirmed"}
	}`, request.body)
}

func TestAPNsRequestIsSignedWithTheTeamKey(t *testing.T) {
	t.Parallel()
	provider := newMockProvider(http.StatusOK, "")
	sender, publicKey := createAPNsSender(t, provider)

	require.NoError(t, sender.Send(t.Context(), testMessage))

	signedToken := strings.TrimPrefix((<-provider.requests).header.Get("Authorization"), "bearer ")
	parsed, err := jwt.Parse(signedToken, func(*jwt.Token) (any, error) { return publicKey, nil },
		jwt.WithValidMethods([]string{"ES256"}), jwt.WithIssuer("TEAM"))
	require.NoError(t, err)
	assert.Equal(t, "KEY", parsed.Header["kid"])
}

func TestAPNsDeviceTokenStaysOnePathSegment(t *testing.T) {
	t.Parallel()
	provider := newMockProvider(http.StatusOK, "")
	sender, _ := createAPNsSender(t, provider)

	require.NoError(t, sender.Send(t.Context(), Message{Token: "a/b?c"}))

	assert.Equal(t, "/3/device/a%2Fb%3Fc", (<-provider.requests).path)
}

func TestAPNsNetworkErrorOmitsTheDeviceToken(t *testing.T) {
	t.Parallel()
	sender, _ := createAPNsSender(t, http.HandlerFunc(func(http.ResponseWriter, *http.Request) {
		panic(http.ErrAbortHandler)
	}))

	err := sender.Send(t.Context(), testMessage)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), testMessage.Token)
}

func TestAPNsRefusalsAreClassified(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		status   int
		expected string
	}{
		"Unregistered":       {http.StatusGone, "unregistered"},
		"BadDeviceToken":     {http.StatusBadRequest, "unregistered"},
		"BadTopic":           {http.StatusBadRequest, "rejected"},
		"TooManyRequests":    {http.StatusTooManyRequests, "temporary"},
		"ServiceUnavailable": {http.StatusServiceUnavailable, "temporary"},
	}
	for reason, testCase := range cases {
		sender, _ := createAPNsSender(t, newMockProvider(testCase.status, `{"reason":"`+reason+`"}`))

		assert.Equal(t, testCase.expected, classifyError(sender.Send(t.Context(), testMessage)), reason)
	}
}

func TestNewAPNsSenderNamesTheInvalidSetting(t *testing.T) {
	t.Parallel()
	cases := map[string]APNsConfig{
		`team id ""`:             {KeyID: "KEY", Topic: "om.areesh.app"},
		"parse APNs private key": {PrivateKey: "text", KeyID: "KEY", TeamID: "TEAM", Topic: "om.areesh.app"},
	}
	for expectedError, config := range cases {
		_, err := NewAPNsSender(config)

		assert.ErrorContains(t, err, expectedError)
	}
}
