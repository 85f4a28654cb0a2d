package fault_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"areesh/server/api"
	"areesh/server/dev/fake"
	"areesh/server/dev/socketclient"
	"areesh/server/internal/model"
	"areesh/server/test/fixture"
)

var (
	errDatesUnavailable = responseError{http.StatusConflict, "dates_unavailable"}
	errBookingChanged   = responseError{http.StatusConflict, "booking_changed"}
	errCardFormClosed   = responseError{status: http.StatusGone}
)

// guest behaves like the app: it reaches the cluster through the load
// balancer, and repeats each step until the server acknowledges it.
type guest struct {
	apiClient

	cluster        *cluster
	conversationID uuid.UUID
	// socket is nil while disconnected.
	socket *socketclient.Client
}

// outcome is what a guest knows about a booking at the end of a journey.
type outcome struct {
	BookingRef string
	Status     api.BookingStatus
	// NetCharge is the amount charged, less the amount refunded.
	NetCharge int64
}

// journey takes a new hold, whose card form is open, to its final state.
type journey func(g *guest, ctx context.Context, held hold) (outcome, error)

type hold struct {
	api.Booking

	cardFormURL string
}

func (c *cluster) newGuest() *guest {
	c.t.Helper()
	signIn := c.signInAsNewUser()
	return &guest{
		apiClient:      apiClient{origin: c.url, token: signIn.Token},
		cluster:        c,
		conversationID: fixture.CreateConversation(c.t, c.db, c.property, signIn.User).ID,
	}
}

func (g *guest) createHold(ctx context.Context, stay model.Stay) (hold, error) {
	var booking api.Booking
	if err := g.postWithRetries(ctx, "/bookings", newBookingInput(g.cluster.property, stay), &booking); err != nil {
		return hold{}, err
	}
	var session api.PaymentSession
	err := g.postWithRetries(ctx, "/bookings/"+booking.ID.String()+"/payments", nil, &session)
	return hold{Booking: booking, cardFormURL: session.URL}, err
}

func (g *guest) payBooking(ctx context.Context, held hold) (outcome, error) {
	if err := submitCard(ctx, held); err != nil {
		return outcome{}, err
	}
	return outcome{held.Ref, api.BookingStatusConfirmed, held.Total}, g.waitForStatus(ctx, held, api.BookingStatusConfirmed)
}

func (g *guest) payThenCancel(ctx context.Context, held hold) (outcome, error) {
	if _, err := g.payBooking(ctx, held); err != nil {
		return outcome{}, err
	}
	refundAmount := held.Subtotal / 2
	err := g.cancelBooking(ctx, held, api.BookingStatusConfirmed, refundAmount)
	return outcome{held.Ref, api.BookingStatusCancelledGuest, held.Total - refundAmount}, err
}

// cancelHold leaves the card form open, so the server has to cancel its session.
func (g *guest) cancelHold(ctx context.Context, held hold) (outcome, error) {
	err := g.cancelBooking(ctx, held, api.BookingStatusAwaitingPayment, 0)
	return outcome{held.Ref, api.BookingStatusCancelledGuest, 0}, err
}

// cancelThenPay races the closing of the card form. If the card is charged, the charge is refunded.
func (g *guest) cancelThenPay(ctx context.Context, held hold) (outcome, error) {
	result, err := g.cancelHold(ctx, held)
	if err != nil {
		return outcome{}, err
	}
	if err := submitCard(ctx, held); err != nil && !errors.Is(err, errCardFormClosed) {
		return outcome{}, err
	}
	return result, nil
}

func (g *guest) cancelBooking(ctx context.Context, held hold, expectedStatus api.BookingStatus, expectedRefundAmount int64) error {
	body := jsonObject{"expectedStatus": expectedStatus, "expectedRefundAmount": expectedRefundAmount}
	// A repeated cancellation is refused if only the response to the first was lost.
	err := g.postWithRetries(ctx, "/bookings/"+held.ID.String()+"/cancel", body, nil)
	if err != nil && !errors.Is(err, errBookingChanged) {
		return err
	}
	return g.waitForStatus(ctx, held, api.BookingStatusCancelledGuest)
}

func (g *guest) waitForStatus(ctx context.Context, held hold, expectedStatus api.BookingStatus) error {
	return retryOperation(ctx, func() error {
		var booking api.Booking
		if err := g.callAPI(ctx, http.MethodGet, "/bookings/"+held.ID.String(), nil, &booking); err != nil {
			return err
		}
		if booking.Status != expectedStatus {
			return fmt.Errorf("booking %s has status %s, expected %s", held.Ref, booking.Status, expectedStatus)
		}
		return nil
	})
}

// submitCard posts the card form, and follows its redirect to the return page.
func submitCard(ctx context.Context, held hold) error {
	return retryOperation(ctx, func() error {
		form := strings.NewReader("cardNumber=" + fake.AuthorisedCard)
		request, err := http.NewRequestWithContext(ctx, http.MethodPost, held.cardFormURL, form)
		if err != nil {
			return err
		}
		request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
		return sendRequest(request, nil)
	})
}

// sendMessage returns the id of the acknowledged message.
func (g *guest) sendMessage(ctx context.Context) (messageID uuid.UUID, err error) {
	input := newMessageInput(g.conversationID)
	err = retryOperation(ctx, func() (err error) {
		messageID, err = g.emitMessage(input)
		return err
	})
	return messageID, err
}

func (g *guest) emitMessage(input api.MessageInput) (messageID uuid.UUID, err error) {
	if g.socket == nil {
		if g.socket, err = socketclient.Connect(g.cluster.t.Context(), g.origin, g.token); err != nil {
			return uuid.Nil, err
		}
	}
	acknowledgement, err := g.socket.SendMessage(input)
	if err != nil {
		g.socket = nil
		return uuid.Nil, err
	}
	if acknowledgement.Message == nil {
		return uuid.Nil, fmt.Errorf("acknowledgement has error %+v", acknowledgement.Error)
	}
	return acknowledgement.Message.ID, nil
}

func newMessageInput(conversationID uuid.UUID) api.MessageInput {
	return api.MessageInput{ConversationID: conversationID, ClientID: uuid.New(), Text: "Is the pool heated?"}
}
