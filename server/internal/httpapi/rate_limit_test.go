package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/test/apptest"
)

// requestCodesFrom requests one code for a new number from each forwarded address, and returns the statuses.
func requestCodesFrom(t *testing.T, trustedProxies string, forwardedAddresses ...string) []int {
	t.Helper()
	app := apptest.Start(t, apptest.Settings{"RATE_LIMIT_ADDRESS_CODES_PER_HOUR": "1", "TRUSTED_PROXIES": trustedProxies})
	client := app.NewClient()
	statuses := make([]int, len(forwardedAddresses))
	for index, address := range forwardedAddresses {
		body := strings.NewReader(fmt.Sprintf(`{"phone": "9212345%d"}`, index))
		request := client.NewRequest(http.MethodPost, app.URL+"/v1/auth/otp/request", body)
		request.Header.Set("X-Forwarded-For", address)
		statuses[index] = client.Send(request).Status
	}
	return statuses
}

func TestForwardedAddressIsIgnoredWithoutTrustedProxy(t *testing.T) {
	t.Parallel()

	require.Equal(t, []int{204, 429}, requestCodesFrom(t, "", "192.0.2.1", "192.0.2.2"))
}

func TestForwardedAddressCountsBehindTrustedProxy(t *testing.T) {
	t.Parallel()

	require.Equal(t, []int{204, 204, 429}, requestCodesFrom(t, "127.0.0.1", "192.0.2.1", "192.0.2.2", "192.0.2.1"))
}

func TestOnlyAddressAddedByTrustedProxyCounts(t *testing.T) {
	t.Parallel()

	require.Equal(t, []int{204, 429}, requestCodesFrom(t, "127.0.0.1", "192.0.2.8, 192.0.2.1", "192.0.2.9, 192.0.2.1"))
}

func TestAddressesInOneIPv6NetworkShareLimit(t *testing.T) {
	t.Parallel()

	require.Equal(t, []int{204, 429, 204}, requestCodesFrom(t, "127.0.0.1", "2001:db8::1", "2001:db8::2", "2001:db8:0:1::1"))
}

func TestUserLimitDoesNotAffectOtherUsersAtSameAddress(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t, apptest.Settings{"RATE_LIMIT_USER_TICKETS_PER_HOUR": "1"})
	client, input := app.SignInAsNewUser(), api.TicketInput{Text: ticketText}
	postTicket(client, input).RequireStatus(http.StatusOK)
	postTicket(client, input).RequireError(http.StatusTooManyRequests, "rate_limited")

	postTicket(app.SignInAsNewUser(), input).RequireStatus(http.StatusOK)
}
