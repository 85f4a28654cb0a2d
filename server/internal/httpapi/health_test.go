package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"areesh/server/internal/database"
	"areesh/server/test/apptest"
)

func TestServerWithoutDatabaseIsLiveButNotReady(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	app.NewClient().GetURL(app.URL + "/readyz").RequireStatus(http.StatusOK)

	require.NoError(t, database.Close(app.DB))

	app.NewClient().GetURL(app.URL + "/healthz").RequireStatus(http.StatusOK)
	app.NewClient().GetURL(app.URL + "/readyz").RequireStatus(http.StatusServiceUnavailable)
}
