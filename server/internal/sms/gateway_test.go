package sms_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/internal/sms"
)

var testMessage = sms.Message{Phone: "+96892123456", Text: `ع "a" & <b>`}

type recordedRequest struct {
	header http.Header
	body   string
}

func buildConfig(gatewayURL string) sms.GatewayConfig {
	return sms.GatewayConfig{
		URL:            gatewayURL,
		ContentType:    "application/json",
		BodyTemplate:   `{"to":"{{.Phone}}","text":"{{.Text}}"}`,
		SuccessPattern: "^accepted",
	}
}

func startProvider(t *testing.T, status int, responseBody string) (*httptest.Server, <-chan recordedRequest) {
	t.Helper()
	requests := make(chan recordedRequest, 1)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		requests <- recordedRequest{header: request.Header, body: string(body)}
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, responseBody)
	}))
	t.Cleanup(server.Close)
	return server, requests
}

func sendTestMessage(t *testing.T, config sms.GatewayConfig) error {
	t.Helper()
	gateway, err := sms.NewGateway(config)
	require.NoError(t, err)
	return gateway.Send(t.Context(), testMessage)
}

func TestGatewayEscapesValuesForTheContentType(t *testing.T) {
	t.Parallel()
	cases := map[string]struct{ bodyTemplate, expectedBody string }{
		"application/json; charset=utf-8": {
			bodyTemplate: `{"to":"{{.Phone}}","text":"{{.Text}}"}`,
			expectedBody: `{"to":"+96892123456","text":"ع \"a\" \u0026 \u003cb\u003e"}`,
		},
		"application/x-www-form-urlencoded": {
			bodyTemplate: `to={{.Phone}}&text={{.Text}}`,
			expectedBody: `to=%2B96892123456&text=%D8%B9+%22a%22+%26+%3Cb%3E`,
		},
		"text/xml": {
			bodyTemplate: `<sms to="{{.PhoneDigits}}">{{.Text}}</sms>`,
			expectedBody: `<sms to="96892123456">ع &#34;a&#34; &amp; &lt;b&gt;</sms>`,
		},
	}
	for contentType, testCase := range cases {
		t.Run(contentType, func(t *testing.T) {
			t.Parallel()
			provider, requests := startProvider(t, http.StatusOK, "accepted")
			config := buildConfig(provider.URL)
			config.ContentType, config.BodyTemplate = contentType, testCase.bodyTemplate

			require.NoError(t, sendTestMessage(t, config))

			assert.Equal(t, testCase.expectedBody, (<-requests).body)
		})
	}
}

func TestGatewaySendsTheConfiguredHeaders(t *testing.T) {
	t.Parallel()
	provider, requests := startProvider(t, http.StatusOK, "accepted")
	config := buildConfig(provider.URL)
	config.Authorization = "Bearer api-key"

	require.NoError(t, sendTestMessage(t, config))

	header := (<-requests).header
	assert.Equal(t, "Bearer api-key", header.Get("Authorization"))
	assert.Equal(t, "application/json", header.Get("Content-Type"))
}

func TestGatewayFailsOnAnErrorStatus(t *testing.T) {
	t.Parallel()
	provider, _ := startProvider(t, http.StatusServiceUnavailable, "accepted")

	assert.EqualError(t, sendTestMessage(t, buildConfig(provider.URL)), "SMS gateway returned status 503")
}

func TestGatewayFailsOnARefusalWithStatus200(t *testing.T) {
	t.Parallel()
	provider, _ := startProvider(t, http.StatusOK, "no credit for +96892123456")

	err := sendTestMessage(t, buildConfig(provider.URL))

	assert.EqualError(t, err, `SMS gateway response does not match success pattern "^accepted"`)
}

func TestGatewayErrorOmitsTheURL(t *testing.T) {
	t.Parallel()
	provider := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) {
		panic(http.ErrAbortHandler)
	}))
	t.Cleanup(provider.Close)

	err := sendTestMessage(t, buildConfig(provider.URL+"?key=api-key"))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "api-key")
}

func TestNewGatewayNamesTheInvalidSetting(t *testing.T) {
	t.Parallel()
	cases := map[string]func(*sms.GatewayConfig){
		`SMS content type "text/plain"`: func(config *sms.GatewayConfig) { config.ContentType = "text/plain" },
		"parse SMS body template":       func(config *sms.GatewayConfig) { config.BodyTemplate = "{{.Text" },
		"validate SMS body template":    func(config *sms.GatewayConfig) { config.BodyTemplate = "{{.Mobile}}" },
		"compile SMS success pattern":   func(config *sms.GatewayConfig) { config.SuccessPattern = "(" },
	}
	for expectedError, modifyConfig := range cases {
		config := buildConfig("")
		modifyConfig(&config)

		_, err := sms.NewGateway(config)

		assert.ErrorContains(t, err, expectedError)
	}
}
