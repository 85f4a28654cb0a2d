package payment_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/internal/payment"
)

// These tests use literal HTTP messages, because the fake processor shares the client's types.

const (
	sessionPath = "/api/sessions/11111111-1111-4111-8111-111111111111"
	sessionJSON = `{"reference": "psp_1", "url": "https://pay.example/1", "status": "refused",
		"amount": 105000, "currency": "OMR", "refusalReason": "card_expired"}`
)

var paymentID = uuid.MustParse("11111111-1111-4111-8111-111111111111")

type recordedRequest struct{ line, authorization, body string }

// startProcessor returns a client of a server that records one request and gives a fixed response.
func startProcessor(t *testing.T, status int, responseBody string) (payment.HTTPProcessor, <-chan recordedRequest) {
	t.Helper()
	requests := make(chan recordedRequest, 1)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		requests <- recordedRequest{request.Method + " " + request.URL.Path, request.Header.Get("Authorization"), string(body)}
		http.Error(writer, responseBody, status)
	}))
	t.Cleanup(server.Close)
	return payment.HTTPProcessor{BaseURL: server.URL + "/api/", APIKey: "key"}, requests
}

func TestCreateSessionSendsTheDocumentedRequest(t *testing.T) {
	t.Parallel()
	processor, requests := startProcessor(t, http.StatusOK, sessionJSON)

	_, err := processor.CreateSession(t.Context(), paymentID, payment.SessionRequest{
		BookingRef: "7KQ4M2XD", Amount: 105_000, Currency: "OMR", Locale: "ar", ReturnURL: "/return", WebhookURL: "/webhook",
	})

	require.NoError(t, err)
	actual := <-requests
	assert.Equal(t, "PUT "+sessionPath, actual.line)
	assert.Equal(t, "Bearer key", actual.authorization)
	assert.JSONEq(t, `{"bookingRef": "7KQ4M2XD", "amount": 105000, "currency": "OMR", "locale": "ar",
		"returnUrl": "/return", "webhookUrl": "/webhook"}`, actual.body)
}

func TestRefundPaymentSendsTheDocumentedRequest(t *testing.T) {
	t.Parallel()
	processor, requests := startProcessor(t, http.StatusOK, sessionJSON)
	refundID := uuid.New()

	require.NoError(t, processor.RefundPayment(t.Context(), paymentID, refundID, 50_000))

	actual := <-requests
	assert.Equal(t, "PUT "+sessionPath+"/refunds/"+refundID.String(), actual.line)
	assert.JSONEq(t, `{"amount": 50000}`, actual.body)
}

func TestGetSessionDecodesTheDocumentedResponse(t *testing.T) {
	t.Parallel()
	processor, _ := startProcessor(t, http.StatusOK, sessionJSON)

	actual, err := processor.GetSession(t.Context(), paymentID)

	require.NoError(t, err)
	assert.Equal(t, payment.Session{
		Reference: "psp_1", URL: "https://pay.example/1", Status: payment.SessionRefused,
		Amount: 105_000, Currency: "OMR", RefusalReason: "card_expired",
	}, actual)
}

func TestResponseOutsideTheContractIsAnError(t *testing.T) {
	t.Parallel()

	for expectedError, response := range map[string]struct {
		status int
		body   string
	}{
		"payment session not found":  {http.StatusNotFound, ""},
		"unexpected HTTP status 502": {http.StatusBadGateway, sessionJSON},
		"decode session":             {http.StatusOK, "<html>"},
		`status "captured"`:          {http.StatusOK, `{"reference": "psp_1", "status": "captured", "amount": 1}`},
		"amount 0":                   {http.StatusOK, `{"reference": "psp_1", "status": "authorised"}`},
	} {
		processor, _ := startProcessor(t, response.status, response.body)

		_, err := processor.GetSession(t.Context(), paymentID)

		require.ErrorContains(t, err, expectedError)
	}
}

func TestWebhookSignatureIsHexadecimalHMACSHA256(t *testing.T) {
	t.Parallel()

	actual := payment.SignWebhook("secret", []byte(`{"paymentId":"11111111-1111-4111-8111-111111111111"}`))

	assert.Equal(t, "0d63f501bd5afc6809f1b8c4889dfe8a96f800d2a5a6401a0dd387fda5852076", actual)
}
