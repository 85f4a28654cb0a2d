package fake

import (
	"bytes"
	"context"
	"encoding/json"
	"log/slog"
	"net/http"

	"areesh/server/internal/payment"
)

// Real processors deliver a webhook at least once, so the fake always repeats it.
const webhookDeliveryCount = 2

// deliverWebhooks sends without the mutex, because the server reads the session before it responds.
func (p *Processor) deliverWebhooks(ctx context.Context, session processorSession) {
	p.mutex.Lock()
	fault := p.fault
	p.mutex.Unlock()
	if fault == FaultLostWebhooks || fault == FaultOutage {
		return
	}
	for range webhookDeliveryCount {
		if err := sendWebhook(ctx, session); err != nil {
			slog.WarnContext(ctx, "deliver webhook", "paymentId", session.paymentID, "error", err)
		}
	}
}

func sendWebhook(ctx context.Context, session processorSession) error {
	body, err := json.Marshal(payment.Webhook{PaymentID: session.paymentID})
	if err != nil {
		return err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, session.WebhookURL, bytes.NewReader(body))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set(payment.SignatureHeader, payment.SignWebhook(WebhookSecret, body))
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	return response.Body.Close()
}
