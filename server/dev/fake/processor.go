package fake

import (
	"fmt"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"areesh/server/internal/payment"
)

const (
	// ProcessorPath is the path prefix of every route that Processor serves.
	ProcessorPath = "/dev/processor"
	// WebhookSecret signs the webhooks of Processor.
	WebhookSecret = "fake-processor-webhook-secret"

	processorAPIKey = "fake-processor-api-key"
	sessionLifetime = 30 * time.Minute
)

// ProcessorFault is a failure that Processor simulates.
type ProcessorFault int

// The simulated failures.
const (
	NoFault ProcessorFault = iota
	// FaultLostWebhooks drops every webhook.
	FaultLostWebhooks
	// FaultOutage drops every webhook and refuses API calls. The card form still charges.
	FaultOutage
	// FaultLostResponses executes each API call and then responds with a gateway timeout.
	FaultLostResponses
)

// Charge is a row of the processor's ledger.
type Charge struct {
	BookingRef   string `json:"bookingRef"`
	Amount       int64  `json:"amount"`
	RefundAmount int64  `json:"refundAmount"`
}

// Processor is an in-memory card processor. It serves the HTTP contract that
// payment.HTTPProcessor calls, and the hosted card form.
type Processor struct {
	clock  clockwork.Clock
	origin string
	router *http.ServeMux

	mutex    sync.Mutex
	fault    ProcessorFault
	sessions map[uuid.UUID]*processorSession
	ledger   []*processorSession
}

type processorSession struct {
	payment.SessionRequest
	paymentID     uuid.UUID
	status        payment.SessionStatus
	refusalReason string
	expiresAt     time.Time
	refundIDs     []uuid.UUID
	refundAmount  int64
}

// NewProcessor returns a processor whose card forms a browser reaches at origin + ProcessorPath.
func NewProcessor(clock clockwork.Clock, origin string) *Processor {
	p := &Processor{clock: clock, origin: origin, router: http.NewServeMux(), sessions: map[uuid.UUID]*processorSession{}}
	p.router.Handle("PUT /sessions/{paymentId}", p.serveAPI(p.createSession))
	p.router.Handle("GET /sessions/{paymentId}", p.serveAPI(p.findSession))
	p.router.Handle("POST /sessions/{paymentId}/cancel", p.serveAPI(p.cancelSession))
	p.router.Handle("PUT /sessions/{paymentId}/refunds/{refundId}", p.serveAPI(p.refundSession))
	p.router.HandleFunc("GET /pay/{paymentId}", p.showCardForm)
	p.router.HandleFunc("POST /pay/{paymentId}", p.submitCardForm)
	return p
}

// NewProcessorClient returns the production client, configured for a Processor served at origin.
func NewProcessorClient(origin string) payment.HTTPProcessor {
	return payment.HTTPProcessor{BaseURL: origin + ProcessorPath, APIKey: processorAPIKey, WebhookSecret: WebhookSecret}
}

func (p *Processor) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	http.StripPrefix(ProcessorPath, p.router).ServeHTTP(writer, request)
}

// SetFault replaces the simulated failure.
func (p *Processor) SetFault(fault ProcessorFault) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.fault = fault
}

// ListCharges returns the ledger, oldest charge first.
func (p *Processor) ListCharges() []Charge {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	charges := make([]Charge, len(p.ledger))
	for index, session := range p.ledger {
		charges[index] = Charge{BookingRef: session.BookingRef, Amount: session.Amount, RefundAmount: session.refundAmount}
	}
	return charges
}

// findSession returns the session that the request's path names. The caller holds the mutex.
func (p *Processor) findSession(request *http.Request) (*processorSession, error) {
	paymentID, err := uuid.Parse(request.PathValue("paymentId"))
	if err != nil {
		return nil, fmt.Errorf("parse paymentId: %w", err)
	}
	session, exists := p.sessions[paymentID]
	if !exists {
		return nil, payment.ErrSessionNotFound
	}
	if session.status == payment.SessionPending && !p.clock.Now().Before(session.expiresAt) {
		session.status = payment.SessionClosed
	}
	return session, nil
}
