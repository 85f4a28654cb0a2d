package httpapi

import (
	"context"
	"html/template"
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"areesh/server/api"
	"areesh/server/internal/apperror"
	"areesh/server/internal/i18n"
	"areesh/server/internal/payment"
)

var paymentReturnPage = mustParsePage("payment_return.html")

type paymentReturnData struct {
	BookingRef string
	AppLink    template.URL
}

func (s *Server) CreatePayment(ctx context.Context, request api.CreatePaymentRequestObject) (api.CreatePaymentResponseObject, error) {
	cardFormURL, err := s.Bookings.CreatePayment(ctx, getUserID(ctx), request.ID, getLocale(ctx))
	return api.CreatePayment200JSONResponse{URL: cardFormURL}, err
}

// showPaymentReturn responds with a page that opens the app, and not with a redirect,
// so that a browser which blocks the automatic launch still has a link to show.
func (s *Server) showPaymentReturn(c *gin.Context) {
	paymentID, err := uuid.Parse(c.Param("paymentId"))
	if err != nil {
		respondWithError(c, apperror.ErrNotFound.WithDetail("parse paymentId: %v", err))
		return
	}
	booking, err := s.Bookings.HandlePaymentReturn(c.Request.Context(), paymentID)
	if err != nil {
		respondWithError(c, err)
		return
	}
	// The path lets the app open the booking if the system ended its process during the payment.
	appLink := url.URL{
		Scheme:   s.Config.Apps.URLScheme,
		Host:     "payment-return",
		Path:     booking.ID.String(),
		RawQuery: url.Values{"ref": {booking.Ref}}.Encode(),
	}
	locale := getPageLocale(c)
	renderPage(c, http.StatusOK, paymentReturnPage, pageView{
		Locale: locale,
		Title:  i18n.Translate(locale, "payment.return.title", nil),
		// html/template accepts a custom scheme only in a template.URL. No part of it comes from the request.
		Data: paymentReturnData{BookingRef: booking.Ref, AppLink: template.URL(appLink.String())},
	})
}

func (s *Server) receivePaymentWebhook(c *gin.Context) {
	body, err := c.GetRawData()
	if err == nil {
		err = s.Bookings.HandlePaymentWebhook(c.Request.Context(), body, c.GetHeader(payment.SignatureHeader))
	}
	if err != nil {
		respondWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}
