package fault_test

import (
	"context"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"

	"areesh/server/dev/fake"
	"areesh/server/internal/sms"
)

// The route patterns of the processor's API.
const (
	createSessionRoute = "PUT " + fake.ProcessorPath + "/sessions/{paymentId}"
	getSessionRoute    = "GET " + fake.ProcessorPath + "/sessions/{paymentId}"
	cancelSessionRoute = "POST " + fake.ProcessorPath + "/sessions/{paymentId}/cancel"
	refundRoute        = "PUT " + fake.ProcessorPath + "/sessions/{paymentId}/refunds/{refundId}"
)

var processorRoutes = []string{createSessionRoute, getSessionRoute, cancelSessionRoute, refundRoute}

// processorServer serves the fake processor. It counts API calls and can delay their responses.
type processorServer struct {
	*fake.Processor

	url              string
	mutex            sync.Mutex
	callCountByRoute map[string]int
	delayByRoute     map[string]func(context.Context)
}

func startProcessor(t *testing.T) *processorServer {
	router := http.NewServeMux()
	server := httptest.NewServer(router)
	t.Cleanup(server.Close)
	processor := &processorServer{
		Processor:        fake.NewProcessor(clockwork.NewRealClock(), server.URL),
		url:              server.URL,
		callCountByRoute: map[string]int{},
		delayByRoute:     map[string]func(context.Context){},
	}
	router.Handle("/", processor.Processor)
	for _, route := range processorRoutes {
		router.HandleFunc(route, processor.serveCall)
	}
	return processor
}

// delayNextResponse lets the next call of route take effect, and withholds its
// response until delay returns. The context of delay ends when the caller disconnects.
func (p *processorServer) delayNextResponse(route string, delay func(context.Context)) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.delayByRoute[route] = delay
}

func (p *processorServer) countCalls(route string) int {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.callCountByRoute[route]
}

func (p *processorServer) serveCall(writer http.ResponseWriter, request *http.Request) {
	p.mutex.Lock()
	p.callCountByRoute[request.Pattern]++
	delay := p.delayByRoute[request.Pattern]
	delete(p.delayByRoute, request.Pattern)
	p.mutex.Unlock()

	// net/http buffers a response of this size until the handler returns.
	p.ServeHTTP(writer, request)
	if delay != nil {
		delay(request.Context())
	}
}

// smsGateway records each sms.Message that it receives as JSON.
type smsGateway struct {
	fake.SMSSender

	server *httptest.Server
}

func startSMSGateway(t *testing.T) *smsGateway {
	gateway := &smsGateway{}
	gateway.server = httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		var message sms.Message
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&message))
		assert.NoError(t, gateway.Send(request.Context(), message))
	}))
	t.Cleanup(gateway.server.Close)
	return gateway
}
