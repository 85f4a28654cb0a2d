package httpapi_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"areesh/server/test/apptest"
)

func TestAppleAssociationGrantsShareLinksAndPasskeys(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t, apptest.Settings{"IOS_APP_IDS": "TEAM123456.om.areesh.app"})

	response := app.NewClient().GetURL(app.URL + "/.well-known/apple-app-site-association")

	require.JSONEq(t, `{
		"applinks": {"details": [{"appIDs": ["TEAM123456.om.areesh.app"], "components": [{"/": "/p/*"}]}]},
		"webcredentials": {"apps": ["TEAM123456.om.areesh.app"]}
	}`, string(response.Body))
}

func TestAssetLinksListFingerprintInKeytoolFormat(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t, apptest.Settings{"ANDROID_CERT_FINGERPRINTS": strings.Repeat("ab", 32)})

	response := app.NewClient().GetURL(app.URL + "/.well-known/assetlinks.json")

	require.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"],
		"target": {
			"namespace": "android_app",
			"package_name": "om.areesh.app",
			"sha256_cert_fingerprints": ["`+strings.Repeat("AB:", 31)+`AB"]
		}
	}]`, string(response.Body))
}
