package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"areesh/server/internal/config"
)

// serveAppleAssociation lets the iOS app open share links and use this domain's passkeys.
func (s *Server) serveAppleAssociation(c *gin.Context) {
	appIDs := append([]string{}, s.Config.Apps.IOSAppIDs...)
	c.JSON(http.StatusOK, gin.H{
		"applinks":       gin.H{"details": []gin.H{{"appIDs": appIDs, "components": []gin.H{{"/": sharePath + "/*"}}}}},
		"webcredentials": gin.H{"apps": appIDs},
	})
}

// serveAssetLinks lets the Android app open share links and use this domain's passkeys.
func (s *Server) serveAssetLinks(c *gin.Context) {
	c.JSON(http.StatusOK, []gin.H{{
		"relation": []string{"delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"},
		"target": gin.H{
			"namespace":                "android_app",
			"package_name":             s.Config.Apps.AndroidPackage,
			"sha256_cert_fingerprints": mapSlice(s.Config.Apps.AndroidCertFingerprints, config.Fingerprint.String),
		},
	}})
}
