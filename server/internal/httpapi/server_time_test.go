package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/test/apptest"
)

func TestServerDateChangesAtMidnightInMuscat(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)

	app.Clock.Advance(app.Clock.Until(time.Date(2027, time.April, 1, 20, 0, 0, 0, time.UTC)))

	require.Equal(t, "2027-04-02", apptest.Decode[api.ServerTime](app.NewClient().Get("/time")).Today.String())
}
