package payment

import (
	"bytes"
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
)

// SignatureHeader is the webhook header that carries the result of SignWebhook.
const SignatureHeader = "X-Signature"

const (
	// A request may cancel one session and open another within the app's 15-second timeout.
	processorTimeout = 6 * time.Second
	maxResponseBytes = 64 << 10
)

// RefundRequest is the body of a refund call.
type RefundRequest struct {
	Amount int64 `json:"amount"`
}

// Webhook is the body of a webhook call.
type Webhook struct {
	PaymentID uuid.UUID `json:"paymentId"`
}

// HTTPProcessor is the client of the HTTP contract in docs/payment-processor.md.
type HTTPProcessor struct {
	BaseURL       string
	APIKey        string
	WebhookSecret string
}

// CreateSession implements Processor.
func (p HTTPProcessor) CreateSession(ctx context.Context, paymentID uuid.UUID, request SessionRequest) (Session, error) {
	return p.sendRequest(ctx, http.MethodPut, fmt.Sprintf("/sessions/%s", paymentID), request)
}

// GetSession implements Processor.
func (p HTTPProcessor) GetSession(ctx context.Context, paymentID uuid.UUID) (Session, error) {
	return p.sendRequest(ctx, http.MethodGet, fmt.Sprintf("/sessions/%s", paymentID), nil)
}

// CancelSession implements Processor.
func (p HTTPProcessor) CancelSession(ctx context.Context, paymentID uuid.UUID) error {
	_, err := p.sendRequest(ctx, http.MethodPost, fmt.Sprintf("/sessions/%s/cancel", paymentID), nil)
	return err
}

// RefundPayment implements Processor.
func (p HTTPProcessor) RefundPayment(ctx context.Context, paymentID, refundID uuid.UUID, amount int64) error {
	path := fmt.Sprintf("/sessions/%s/refunds/%s", paymentID, refundID)
	_, err := p.sendRequest(ctx, http.MethodPut, path, RefundRequest{Amount: amount})
	return err
}

// VerifyWebhook implements Processor.
func (p HTTPProcessor) VerifyWebhook(body []byte, signature string) (uuid.UUID, error) {
	if !hmac.Equal([]byte(signature), []byte(SignWebhook(p.WebhookSecret, body))) {
		return uuid.Nil, errors.New("webhook signature does not match the body")
	}
	var webhook Webhook
	if err := json.Unmarshal(body, &webhook); err != nil {
		return uuid.Nil, fmt.Errorf("decode webhook body: %w", err)
	}
	return webhook.PaymentID, nil
}

// SignWebhook returns the hexadecimal HMAC-SHA256 of body.
func SignWebhook(secret string, body []byte) string {
	mac := hmac.New(sha256.New, []byte(secret))
	mac.Write(body)
	return hex.EncodeToString(mac.Sum(nil))
}

func (p HTTPProcessor) sendRequest(ctx context.Context, method, path string, payload any) (Session, error) {
	ctx, cancel := context.WithTimeout(ctx, processorTimeout)
	defer cancel()

	var body bytes.Buffer
	if payload != nil {
		if err := json.NewEncoder(&body).Encode(payload); err != nil {
			return Session{}, fmt.Errorf("encode body of %s %s: %w", method, path, err)
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, strings.TrimSuffix(p.BaseURL, "/")+path, &body)
	if err != nil {
		return Session{}, fmt.Errorf("build request %s %s: %w", method, path, err)
	}
	request.Header.Set("Authorization", "Bearer "+p.APIKey)
	request.Header.Set("Content-Type", "application/json")

	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return Session{}, fmt.Errorf("call processor: %w", err)
	}
	defer response.Body.Close()

	session, err := decodeSession(response)
	if err != nil {
		return Session{}, fmt.Errorf("processor call %s %s: %w", method, path, err)
	}
	return session, nil
}

func decodeSession(response *http.Response) (Session, error) {
	if response.StatusCode == http.StatusNotFound {
		return Session{}, ErrSessionNotFound
	}
	if response.StatusCode != http.StatusOK {
		return Session{}, fmt.Errorf("unexpected HTTP status %d", response.StatusCode)
	}
	var session Session
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&session); err != nil {
		return Session{}, fmt.Errorf("decode session: %w", err)
	}
	if _, isKnown := paymentStatusBySessionStatus[session.Status]; !isKnown || session.Reference == "" || session.Amount < 1 {
		return Session{}, fmt.Errorf("invalid session: status %q, reference %q, amount %d", session.Status, session.Reference, session.Amount)
	}
	return session, nil
}
