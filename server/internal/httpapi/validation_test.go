package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/test/apptest"
)

func TestValidationReportsEachInvalidFieldInRequestLanguage(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).NewClient()
	client.Locale = "ar-OM,en;q=0.8"

	response := client.Post("/auth/otp/verify", apptest.JSON{"code": strings.Repeat("1", 33)})

	require.ElementsMatch(t, []api.FieldError{
		{Field: "phone", Code: "required", Message: "هذا الحقل مطلوب."},
		{Field: "code", Code: "too_long", Message: "الحد الأقصى 32 حرفًا."},
	}, *response.RequireError(http.StatusUnprocessableEntity, "invalid_input").Fields)
}

func TestValidationStatesPriceLimitInRials(t *testing.T) {
	t.Parallel()

	response := apptest.Start(t).NewClient().Get("/properties?maxPrice=100000000")

	require.Regexp(t, `^The maximum is 99,?999\.999\.$`, response.RequireFieldError("maxPrice", "above_maximum").Message)
}

func TestFieldNameInAnotherCaseDoesNotBypassValidation(t *testing.T) {
	t.Parallel()

	response := apptest.Start(t).SignInAsNewUser().Patch("/me", apptest.JSON{"LOCALE": "fr"})

	require.Equal(t, api.LocaleEn, apptest.Decode[api.User](response).Locale)
}

func TestOversizedBodyWithoutContentLengthIsRefused(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	client := app.NewClient()
	chunkedBody := io.MultiReader(strings.NewReader(strings.Repeat(" ", 65<<10)))

	response := client.Send(client.NewRequest(http.MethodPost, app.URL+"/v1/auth/otp/request", chunkedBody))

	response.RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}
