package fake

import (
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"areesh/server/internal/payment"
)

// serveAPI authenticates a call, applies the simulated fault, runs operation under the mutex
// and responds with the resulting session.
func (p *Processor) serveAPI(operation func(*http.Request) (*processorSession, error)) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		if request.Header.Get("Authorization") != "Bearer "+processorAPIKey {
			http.Error(writer, "invalid API key", http.StatusUnauthorized)
			return
		}
		p.mutex.Lock()
		defer p.mutex.Unlock()
		if p.fault == FaultOutage {
			http.Error(writer, "simulated outage", http.StatusServiceUnavailable)
			return
		}

		session, err := operation(request)
		switch {
		case p.fault == FaultLostResponses:
			http.Error(writer, "simulated timeout", http.StatusGatewayTimeout)
		case errors.Is(err, payment.ErrSessionNotFound):
			http.Error(writer, err.Error(), http.StatusNotFound)
		case err != nil:
			http.Error(writer, err.Error(), http.StatusUnprocessableEntity)
		default:
			p.writeSession(writer, session)
		}
	}
}

func (p *Processor) writeSession(writer http.ResponseWriter, session *processorSession) {
	writer.Header().Set("Content-Type", "application/json")
	err := json.NewEncoder(writer).Encode(payment.Session{
		Reference:     fmt.Sprintf("fake_%s", session.paymentID),
		URL:           fmt.Sprintf("%s%s/pay/%s", p.origin, ProcessorPath, session.paymentID),
		Status:        session.status,
		Amount:        session.Amount,
		Currency:      session.Currency,
		RefusalReason: session.refusalReason,
	})
	if err != nil {
		slog.Warn("write session response", "paymentId", session.paymentID, "error", err)
	}
}

func (p *Processor) createSession(request *http.Request) (*processorSession, error) {
	if session, err := p.findSession(request); !errors.Is(err, payment.ErrSessionNotFound) {
		return session, err
	}
	session := &processorSession{
		paymentID: uuid.MustParse(request.PathValue("paymentId")),
		status:    payment.SessionPending,
		expiresAt: p.clock.Now().Add(sessionLifetime),
	}
	if err := json.NewDecoder(request.Body).Decode(&session.SessionRequest); err != nil {
		return nil, fmt.Errorf("decode session request: %w", err)
	}
	p.sessions[session.paymentID] = session
	return session, nil
}

func (p *Processor) cancelSession(request *http.Request) (*processorSession, error) {
	session, err := p.findSession(request)
	if err != nil {
		return nil, err
	}
	if session.status == payment.SessionPending {
		session.status = payment.SessionClosed
	}
	return session, nil
}

func (p *Processor) refundSession(request *http.Request) (*processorSession, error) {
	session, err := p.findSession(request)
	if err != nil {
		return nil, err
	}
	refundID, err := uuid.Parse(request.PathValue("refundId"))
	if err != nil {
		return nil, fmt.Errorf("parse refundId: %w", err)
	}
	var refund payment.RefundRequest
	if err := json.NewDecoder(request.Body).Decode(&refund); err != nil {
		return nil, fmt.Errorf("decode refund request: %w", err)
	}

	refundableAmount := session.Amount - session.refundAmount
	switch {
	case slices.Contains(session.refundIDs, refundID):
		return session, nil
	case session.status != payment.SessionAuthorised:
		return nil, fmt.Errorf("session with status %s has no charge to refund", session.status)
	case refund.Amount < 1 || refund.Amount > refundableAmount:
		return nil, fmt.Errorf("refund amount %d is outside 1 to %d", refund.Amount, refundableAmount)
	}
	session.refundIDs = append(session.refundIDs, refundID)
	session.refundAmount += refund.Amount
	return session, nil
}
