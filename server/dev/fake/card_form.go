package fake

import (
	_ "embed"
	"html/template"
	"log/slog"
	"net/http"

	"areesh/server/internal/money"
	"areesh/server/internal/normalize"
	"areesh/server/internal/payment"
)

// The test cards. The form rejects every other number and stays open.
const (
	AuthorisedCard        = "4242424242424242"
	RefusedCard           = "4000000000000002"
	InsufficientFundsCard = "4000000000009995"
	ExpiredCard           = "4000000000000069"
)

var refusalReasonByCard = map[string]string{
	AuthorisedCard:        "",
	RefusedCard:           "card_declined",
	InsufficientFundsCard: "insufficient_funds",
	ExpiredCard:           "card_expired",
}

//go:embed card_form.html
var cardFormSource string

var cardFormTemplate = template.Must(template.New("card_form").Parse(cardFormSource))

type cardFormPage struct {
	Text          cardFormText
	Amount        string
	BookingRef    string
	ReturnURL     string
	Status        payment.SessionStatus
	CardNumber    string
	IsCardUnknown bool
}

func (p *Processor) showCardForm(writer http.ResponseWriter, request *http.Request) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	session, err := p.findSession(request)
	if err != nil {
		http.NotFound(writer, request)
		return
	}
	renderCardForm(writer, http.StatusOK, newCardFormPage(*session))
}

func (p *Processor) submitCardForm(writer http.ResponseWriter, request *http.Request) {
	typedCardNumber := request.PostFormValue("cardNumber")
	session, err := p.chargeCard(request, normalize.Code(typedCardNumber))
	switch {
	case err != nil:
		http.NotFound(writer, request)
	case session.status == payment.SessionClosed:
		renderCardForm(writer, http.StatusGone, newCardFormPage(session))
	case session.status == payment.SessionPending:
		page := newCardFormPage(session)
		page.CardNumber, page.IsCardUnknown = typedCardNumber, true
		renderCardForm(writer, http.StatusUnprocessableEntity, page)
	default:
		p.deliverWebhooks(request.Context(), session)
		http.Redirect(writer, request, session.ReturnURL, http.StatusSeeOther)
	}
}

// chargeCard authorises or refuses a pending session, and returns a copy of the session.
func (p *Processor) chargeCard(request *http.Request, cardNumber string) (processorSession, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	session, err := p.findSession(request)
	if err != nil {
		return processorSession{}, err
	}
	refusalReason, isTestCard := refusalReasonByCard[cardNumber]
	if !isTestCard || session.status != payment.SessionPending {
		return *session, nil
	}
	if refusalReason != "" {
		session.status, session.refusalReason = payment.SessionRefused, refusalReason
		return *session, nil
	}
	session.status = payment.SessionAuthorised
	p.ledger = append(p.ledger, session)
	return *session, nil
}

func newCardFormPage(session processorSession) cardFormPage {
	text := cardFormTextByLocale[session.Locale]
	return cardFormPage{
		Text:       text,
		Amount:     text.AmountPrefix + money.Format(session.Amount) + text.AmountSuffix,
		BookingRef: session.BookingRef,
		ReturnURL:  session.ReturnURL,
		Status:     session.status,
	}
}

func renderCardForm(writer http.ResponseWriter, status int, page cardFormPage) {
	writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	writer.Header().Set("Cache-Control", "no-store")
	writer.WriteHeader(status)
	if err := cardFormTemplate.Execute(writer, page); err != nil {
		slog.Warn("render card form", "bookingRef", page.BookingRef, "error", err)
	}
}
