package httpapi_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/descope/virtualwebauthn"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/test/apptest"
)

// passkeyDevice is a phone with a software authenticator that syncs its passkey.
type passkeyDevice struct {
	t             *testing.T
	app           *apptest.App
	relyingParty  virtualwebauthn.RelyingParty
	authenticator virtualwebauthn.Authenticator
	credential    virtualwebauthn.Credential
}

func newPasskeyDevice(t *testing.T, app *apptest.App) *passkeyDevice {
	t.Helper()
	options := virtualwebauthn.AuthenticatorOptions{BackupEligible: true, BackupState: true}
	return &passkeyDevice{
		t:             t,
		app:           app,
		relyingParty:  virtualwebauthn.RelyingParty{ID: "localhost", Origin: "https://localhost"},
		authenticator: virtualwebauthn.NewAuthenticatorWithOptions(options),
		credential:    virtualwebauthn.NewCredential(virtualwebauthn.KeyTypeEC2),
	}
}

func (d *passkeyDevice) requestChallenge(client *apptest.Client, path string) (challengeID, optionsJSON string) {
	challenge := apptest.Decode[api.PasskeyChallenge](client.Post(path, nil))
	encoded, err := json.Marshal(challenge.Options)
	require.NoError(d.t, err)
	return challenge.ChallengeID.String(), string(encoded)
}

func (d *passkeyDevice) createAttestation(client *apptest.Client) apptest.JSON {
	challengeID, optionsJSON := d.requestChallenge(client, "/me/passkey-options")
	options, err := virtualwebauthn.ParseAttestationOptions(optionsJSON)
	require.NoError(d.t, err)
	d.authenticator.Options.UserHandle = []byte(options.UserID)
	credential := virtualwebauthn.CreateAttestationResponse(d.relyingParty, d.authenticator, d.credential, *options)
	return apptest.JSON{"challengeId": challengeID, "credential": json.RawMessage(credential), "name": "Pixel 9"}
}

func (d *passkeyDevice) createAssertion() apptest.JSON {
	challengeID, optionsJSON := d.requestChallenge(d.app.NewClient(), "/auth/passkey/options")
	options, err := virtualwebauthn.ParseAssertionOptions(optionsJSON)
	require.NoError(d.t, err)
	credential := virtualwebauthn.CreateAssertionResponse(d.relyingParty, d.authenticator, d.credential, *options)
	return apptest.JSON{"challengeId": challengeID, "credential": json.RawMessage(credential)}
}

func (d *passkeyDevice) registerPasskey(client *apptest.Client) api.Passkey {
	return apptest.Decode[api.Passkey](client.Post("/me/passkeys", d.createAttestation(client)))
}

func (d *passkeyDevice) sendAssertion(assertion apptest.JSON) *apptest.Response {
	return d.app.NewClient().Post("/auth/passkey/verify", assertion)
}

func (d *passkeyDevice) signIn() *apptest.Response {
	return d.sendAssertion(d.createAssertion())
}

func newRegisteredDevice(t *testing.T, app *apptest.App) *passkeyDevice {
	t.Helper()
	device := newPasskeyDevice(t, app)
	device.registerPasskey(app.SignInAsNewUser())
	return device
}

func TestRegisteredPasskeySignsInItsUser(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	client, device := app.SignInAsNewUser(), newPasskeyDevice(t, app)
	device.registerPasskey(client)

	client.Token = apptest.Decode[api.Session](device.signIn()).Token

	require.Equal(t, client.User.ID, apptest.Decode[api.User](client.Get("/me")).ID)
}

func TestPasskeyListShowsNameAndLastUse(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	client, device := app.SignInAsNewUser(), newPasskeyDevice(t, app)
	device.registerPasskey(client)
	app.Clock.Advance(time.Hour)
	device.signIn().RequireStatus(http.StatusOK)

	passkeys := apptest.Decode[api.PasskeyList](client.Get("/me/passkeys")).Items

	require.Len(t, passkeys, 1)
	require.Equal(t, "Pixel 9", passkeys[0].Name)
	require.WithinDuration(t, app.Clock.Now(), *passkeys[0].LastUsedAt, 0)
}

func TestPasskeyWorksFromAndroidAppWithConfiguredCertificate(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t, apptest.Settings{"ANDROID_CERT_FINGERPRINTS": strings.Repeat("FF:", 31) + "FF"})
	device := newPasskeyDevice(t, app)
	device.relyingParty.Origin = "android:apk-key-hash:" + strings.Repeat("_", 42) + "8"
	device.authenticator.Options.ClientExtensionResults = map[string]any{"credProps": map[string]any{"rk": true}}
	device.registerPasskey(app.SignInAsNewUser())

	device.signIn().RequireStatus(http.StatusOK)
}

func TestInvalidAssertionIsRefused(t *testing.T) {
	t.Parallel()
	faults := map[string]func(*passkeyDevice){
		"another origin":       func(d *passkeyDevice) { d.relyingParty.Origin = "https://areesh.example" },
		"no user verification": func(d *passkeyDevice) { d.authenticator.Options.UserNotVerified = true },
		"another user handle":  func(d *passkeyDevice) { d.authenticator.Options.UserHandle = []byte("another") },
		"another private key": func(d *passkeyDevice) {
			d.credential.Key = virtualwebauthn.NewCredential(virtualwebauthn.KeyTypeEC2).Key
		},
	}
	for name, applyFault := range faults {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			device := newRegisteredDevice(t, apptest.Start(t))
			applyFault(device)

			device.signIn().RequireError(http.StatusUnprocessableEntity, "passkey_refused")
		})
	}
}

func TestReplayedAssertionIsRefused(t *testing.T) {
	t.Parallel()
	device := newRegisteredDevice(t, apptest.Start(t))
	assertion := device.createAssertion()
	device.sendAssertion(assertion).RequireStatus(http.StatusOK)

	device.sendAssertion(assertion).RequireError(http.StatusUnprocessableEntity, "passkey_refused")
}

func TestAssertionWithRepeatedSignatureCounterIsRefused(t *testing.T) {
	t.Parallel()
	device := newRegisteredDevice(t, apptest.Start(t))
	device.credential.Counter = 7
	device.signIn().RequireStatus(http.StatusOK)

	device.signIn().RequireError(http.StatusUnprocessableEntity, "passkey_refused")
}

func TestPasskeyChallengeExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	device := newRegisteredDevice(t, app)
	assertion := device.createAssertion()

	app.Clock.Advance(5 * time.Minute)

	device.sendAssertion(assertion).RequireError(http.StatusUnprocessableEntity, "passkey_refused")
}

func TestRegistrationChallengeOfAnotherUserIsRefused(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	attestation := newPasskeyDevice(t, app).createAttestation(app.SignInAsNewUser())

	app.SignInAsNewUser().Post("/me/passkeys", attestation).RequireError(http.StatusUnprocessableEntity, "passkey_refused")
}

func TestPasskeyCannotBeRegisteredForSecondUser(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	device, client := newRegisteredDevice(t, app), app.SignInAsNewUser()

	client.Post("/me/passkeys", device.createAttestation(client)).RequireError(http.StatusConflict, "passkey_exists")
}

func TestEleventhPasskeyIsRefused(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	client := app.SignInAsNewUser()
	for range 10 {
		newPasskeyDevice(t, app).registerPasskey(client)
	}

	client.Post("/me/passkey-options", nil).RequireError(http.StatusConflict, "too_many_passkeys")
}

func TestRemovedPasskeyCannotSignIn(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	client, device := app.SignInAsNewUser(), newPasskeyDevice(t, app)
	passkey := device.registerPasskey(client)

	client.Delete("/me/passkeys/" + passkey.ID.String()).RequireStatus(http.StatusNoContent)

	device.signIn().RequireError(http.StatusUnprocessableEntity, "passkey_refused")
}
