package contract_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"areesh/server/test/apptest"
)

// publicOperationIDs is independent of the contract, so that a mistake in the contract fails too.
var publicOperationIDs = []string{
	"requestOtp", "verifyOtp", "beginPasskeySignIn", "finishPasskeySignIn", "getServerTime",
	"searchProperties", "countProperties", "listMapPins", "listLocationSuggestions", "listPropertiesById",
	"getProperty", "getAvailability", "getQuote", "listAlternativeDates", "listReviews", "getRatingSummary",
	"getAddress",
}

func (o operation) isPublic() bool {
	return slices.Contains(publicOperationIDs, o.OperationID)
}

func (o operation) isForUsers() bool {
	return !o.isPublic() && !o.isForStaff()
}

func TestEachOperationRefusesCallersWithoutItsKindOfToken(t *testing.T) {
	t.Parallel()
	callers := map[string]struct {
		signIn      func(*apptest.App) *apptest.Client
		isPermitted func(operation) bool
	}{
		"anonymous": {(*apptest.App).NewClient, operation.isPublic},
		"signed out": {
			func(app *apptest.App) *apptest.Client {
				client := app.SignInAsNewUser()
				client.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)
				return client
			},
			operation.isPublic,
		},
		"user": {
			func(app *apptest.App) *apptest.Client { return app.SignInAsNewUser() },
			func(called operation) bool { return !called.isForStaff() },
		},
		"staff": {(*apptest.App).SignInAsStaff, func(called operation) bool { return !called.isForUsers() }},
	}
	for name, caller := range callers {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			app := apptest.Start(t)
			for _, called := range listOperations(t) {
				response := sendRequest(t, app, caller.signIn(app), called.buildValidRequest(apptest.Marketplace{}))

				assert.Equal(t, caller.isPermitted(called), response.Status != http.StatusUnauthorized,
					"%s returned status %d", called.OperationID, response.Status)
			}
		})
	}
}

func TestEachOperationHidesResourcesOfOtherUsers(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	for _, called := range listOperations(t) {
		// The id of a favourite is that of a published property, which anyone may save.
		if !called.isForUsers() || !strings.Contains(called.path, "{id}") || called.path == "/favourites/{id}" {
			continue
		}
		market := app.CreateMarketplace()
		call := called.buildValidRequest(market)

		otherUserResponse := sendRequest(t, app, app.SignInAsNewUser(), call)
		permittedResponse := sendRequest(t, app, signInAsPermittedCaller(app, market, called), call)

		assert.Equal(t, http.StatusNotFound, otherUserResponse.Status, called.OperationID)
		// This shows that the 404 was caused by the caller, not by the request.
		assert.Contains(t, []int{http.StatusOK, http.StatusNoContent, http.StatusConflict}, permittedResponse.Status,
			"%s: %s", called.OperationID, permittedResponse.Body)
	}
}

func TestEachListOmitsRecordsOfOtherUsers(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	market, otherUser := app.CreateMarketplace(), app.SignInAsNewUser()
	privateIDs := []uuid.UUID{
		market.Guest.User.ID, market.Owner.User.ID, market.Property.ID, market.Booking.ID,
		market.ConversationID, market.NotificationID, market.PasskeyID, market.PayoutID, market.TicketID,
	}
	for _, called := range listOperations(t) {
		if !called.isForUsers() || called.method != http.MethodGet || strings.Contains(called.path, "{id}") {
			continue
		}

		response := sendRequest(t, app, otherUser, called.buildValidRequest(market))

		response.RequireStatus(http.StatusOK)
		for _, id := range privateIDs {
			assert.NotContains(t, string(response.Body), id.String(), called.OperationID)
		}
	}
}
