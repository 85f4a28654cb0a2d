package contract_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"areesh/server/test/apptest"
)

func TestEachOperationExceptUploadRefusesBodyOver64Kilobytes(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	market := app.CreateMarketplace()
	for _, called := range listOperations(t) {
		call := called.buildValidRequest(market)
		call.rawBody = make([]byte, 64<<10+1)

		response := sendRequest(t, app, signInAsPermittedCaller(app, market, called), call)

		assert.Equal(t, called.OperationID != "uploadMedia", response.Status == http.StatusRequestEntityTooLarge, called.OperationID)
	}
}

func TestEachOperationIsRateLimited(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t, apptest.Settings{
		"RATE_LIMIT_ADDRESS_REQUESTS_PER_MINUTE": "1",
		"RATE_LIMIT_USER_READS_PER_MINUTE":       "1",
		"RATE_LIMIT_USER_WRITES_PER_MINUTE":      "1",
	})
	client := app.SignInAsNewUser()
	for _, called := range listOperations(t) {
		call := called.buildValidRequest(apptest.Marketplace{})

		statuses := []int{sendRequest(t, app, client, call).Status, sendRequest(t, app, client, call).Status}

		assert.Contains(t, statuses, http.StatusTooManyRequests, called.OperationID)
	}
}
