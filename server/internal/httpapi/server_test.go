package httpapi_test

import (
	"net/http"
	"runtime"
	"testing"

	"github.com/stretchr/testify/require"

	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
)

func TestUnknownPathHasErrorFormat(t *testing.T) {
	t.Parallel()

	apptest.Start(t).NewClient().Get("/unknown").RequireError(http.StatusNotFound, "not_found")
}

func TestDatabaseErrorTextIsNotSentToClient(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	require.NoError(t, app.DB.Migrator().DropTable(&model.Passkey{}))

	body := app.SignInAsNewUser().Get("/me/passkeys").RequireError(http.StatusInternalServerError, "internal_error")

	require.Equal(t, "Something went wrong on our side. Please try again.", body.Message)
}

func TestInvalidTokenDoesNotPreventBrowsing(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	property := fixture.CreateProperty(t, app.DB, fixture.CreateUser(t, app.DB))
	client := app.NewClient()
	client.Token = "invalid"

	client.Get("/properties/" + property.ID.String()).RequireStatus(http.StatusOK)
}

func TestLargeResponseIsCompressed(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	client := app.NewClient()
	request := client.NewRequest(http.MethodGet, app.URL+"/terms", nil)
	request.Header.Set("Accept-Encoding", "gzip")

	require.Equal(t, "gzip", client.Send(request).Header.Get("Content-Encoding"))
}

// The client asks for gzip and decompresses, which verifies the checksum.
func TestParallelResponsesShareTheCompressors(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	client := app.NewClient()

	responses := apptest.SendInParallel(3*runtime.GOMAXPROCS(0), func(int) *apptest.Response { return client.GetURL(app.URL + "/terms") })

	for _, response := range responses {
		require.Contains(t, string(response.Body), "</html>")
	}
}
