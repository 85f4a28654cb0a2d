package fault_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/test/sockettest"
)

func TestSIGTERMClosesSocketsAndFinishesRequestInProgress(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	g := c.newGuest()
	g.origin = c.first.getURL()
	socket := sockettest.Connect(t, g.origin, g.token)
	held, err := g.createHold(t.Context(), newStay(0))
	require.NoError(t, err)

	requestStarted := make(chan struct{})
	delayCtx, endDelay := context.WithCancel(t.Context())
	defer endDelay()
	c.processor.delayNextResponse(createSessionRoute, func(context.Context) {
		close(requestStarted)
		<-delayCtx.Done()
	})
	requestErr := make(chan error, 1)
	go func() {
		requestErr <- g.callAPI(t.Context(), http.MethodPost, "/bookings/"+held.ID.String()+"/payments", nil, nil)
	}()
	select {
	case <-requestStarted:
	case err := <-requestErr:
		t.Fatalf("request ended before it reached the processor: %v", err)
	}

	c.first.sendSIGTERM()
	socket.RequireClosed()
	endDelay()

	assert.NoError(t, <-requestErr)
	assert.NoError(t, c.first.command.Wait())
}
