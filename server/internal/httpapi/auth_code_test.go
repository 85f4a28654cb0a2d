package httpapi_test

import (
	"errors"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
)

const signInPhone = "+96892123456"

func requestCode(client *apptest.Client, phone string) *apptest.Response {
	return client.Post("/auth/otp/request", apptest.JSON{"phone": phone})
}

func verifyCode(client *apptest.Client, code string) *apptest.Response {
	return client.Post("/auth/otp/verify", apptest.JSON{"phone": signInPhone, "code": code})
}

// receiveCode requests a code for signInPhone and reads it from the SMS.
func receiveCode(app *apptest.App) string {
	requestCode(app.NewClient(), signInPhone).RequireStatus(http.StatusNoContent)
	return readLatestCode(app)
}

func readLatestCode(app *apptest.App) string {
	return regexp.MustCompile(`\b\d{6}\b`).FindString(app.SMS.ListMessages(signInPhone)[0].Text)
}

func getIncorrectCode(code string) string {
	if code == "000000" {
		return "111111"
	}
	return "000000"
}

func TestCodeSignInCreatesAccountInRequestLanguage(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	client := app.NewClient()
	client.Locale = model.LocaleArabic

	client.Token = apptest.Decode[api.Session](verifyCode(client, receiveCode(app))).Token

	user := apptest.Decode[api.User](client.Get("/me"))
	require.Equal(t, signInPhone, user.Phone)
	require.Equal(t, api.LocaleAr, user.Locale)
}

func TestEverySpellingOfNumberSignsInToOneAccount(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	client := app.NewClient()

	for _, phone := range []string{"9212 3456", "0096892123456", "٩٢١٢٣٤٥٦", "\u202a+968 9212-3456\u202c"} {
		requestCode(client, phone).RequireStatus(http.StatusNoContent)
		client.Post("/auth/otp/verify", apptest.JSON{"phone": phone, "code": readLatestCode(app)}).RequireStatus(http.StatusOK)
		app.Clock.Advance(time.Minute)
	}

	require.Equal(t, 1, fixture.CountRows[model.User](t, app.DB))
}

func TestCodeRequestRefusesLandlineAndForeignNumbers(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).NewClient()

	for _, phone := range []string{"24123456", "+971501234567", ""} {
		requestCode(client, phone).RequireFieldError("phone", "invalid_phone")
	}
}

func TestCodeInArabicDigitsIsAccepted(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	code := strings.Map(func(digit rune) rune { return digit - '0' + '٠' }, receiveCode(app))

	verifyCode(app.NewClient(), " "+code).RequireStatus(http.StatusOK)
}

func TestCodeIsValidUntilFiveMinutesHavePassed(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	code := receiveCode(app)

	app.AdvanceClock(5*time.Minute - time.Second)

	verifyCode(app.NewClient(), code).RequireStatus(http.StatusOK)
}

func TestCodeExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	code := receiveCode(app)

	app.Clock.Advance(5 * time.Minute)

	verifyCode(app.NewClient(), code).RequireFieldError("code", "code_expired")
}

func TestCodeIsAcceptedOnFifthAttempt(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	code := receiveCode(app)
	for range 4 {
		verifyCode(app.NewClient(), getIncorrectCode(code)).RequireFieldError("code", "code_incorrect")
	}

	verifyCode(app.NewClient(), code).RequireStatus(http.StatusOK)
}

func TestParallelAttemptsAreLimitedToFive(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	code := receiveCode(app)

	responses := apptest.SendInParallel(20, func(int) *apptest.Response {
		return verifyCode(app.NewClient(), getIncorrectCode(code))
	})

	require.Equal(t, map[string]int{"code_incorrect": 5, "code_exhausted": 15}, apptest.CountOutcomes(responses))
	verifyCode(app.NewClient(), code).RequireFieldError("code", "code_exhausted")
}

func TestCodeSignsInOnlyOnce(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	code := receiveCode(app)

	responses := apptest.SendInParallel(4, func(int) *apptest.Response { return verifyCode(app.NewClient(), code) })

	require.Equal(t, map[string]int{apptest.Success: 1, "code_expired": 3}, apptest.CountOutcomes(responses))
}

func TestNewCodeInvalidatesPreviousCode(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	previousCode := receiveCode(app)
	app.Clock.Advance(time.Minute)

	receiveCode(app)

	verifyCode(app.NewClient(), previousCode).RequireFieldError("code", "code_incorrect")
}

func TestCodeIsRefusedForAnotherNumber(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)

	response := app.NewClient().Post("/auth/otp/verify", apptest.JSON{"phone": "92999999", "code": receiveCode(app)})

	response.RequireFieldError("code", "code_expired")
}

func TestParallelRequestsSendOneCodePerMinute(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)

	responses := apptest.SendInParallel(20, func(int) *apptest.Response { return requestCode(app.NewClient(), signInPhone) })

	require.Equal(t, map[string]int{apptest.Success: 1, "code_too_soon": 19}, apptest.CountOutcomes(responses))
	require.Len(t, app.SMS.ListMessages(signInPhone), 1)
}

func TestSixthCodeInAnHourIsRefusedWithItsRetryDelay(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	for range 5 {
		receiveCode(app)
		app.AdvanceClock(10 * time.Minute)
	}

	response := requestCode(app.NewClient(), signInPhone)

	require.Contains(t, response.RequireError(http.StatusTooManyRequests, "too_many_codes").Message, "10 minutes")
	require.Equal(t, "600", response.Header.Get("Retry-After"))
}

func TestSixthCodeIsSentOnceFirstIsAnHourOld(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	for range 5 {
		receiveCode(app)
		app.Clock.Advance(12 * time.Minute)
	}

	requestCode(app.NewClient(), signInPhone).RequireStatus(http.StatusNoContent)
}

func TestCodeCanBeRequestedAgainAtOnceAfterGatewayFailure(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	app.SMS.SetError(errors.New("gateway returned status 502"))
	requestCode(app.NewClient(), signInPhone).RequireError(http.StatusServiceUnavailable, "code_not_sent")

	app.SMS.SetError(nil)

	requestCode(app.NewClient(), signInPhone).RequireStatus(http.StatusNoContent)
}
