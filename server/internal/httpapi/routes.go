package httpapi

import (
	"github.com/gin-gonic/gin"

	"areesh/server/internal/payment"
)

const (
	// MediaPath starts the path of every photo.
	MediaPath = "/media"
	sharePath = "/p"
)

// registerRawRoutes adds the routes that have no timeout or rate limit.
func (s *Server) registerRawRoutes(router gin.IRoutes) {
	router.GET("/healthz", serveLiveness)
	router.GET("/readyz", s.serveReadiness)
	router.GET("/socket.io/", s.serveSocketHandshake)
	router.GET(MediaPath+"/:fileName", s.serveMediaFile)
}

// registerPageRoutes adds the other routes outside the contract.
func (s *Server) registerPageRoutes(router gin.IRoutes) {
	router.GET(sharePath+"/:id", s.serveSharePage)
	router.GET(payment.ReturnPath+":paymentId", s.showPaymentReturn)
	router.POST(payment.WebhookPath, s.receivePaymentWebhook)
	router.GET("/.well-known/apple-app-site-association", s.serveAppleAssociation)
	router.GET("/.well-known/assetlinks.json", s.serveAssetLinks)
	router.GET("/privacy", s.newLegalPageHandler("privacy"))
	router.GET("/terms", s.newLegalPageHandler("terms"))
	router.GET("/account-deletion", s.newLegalPageHandler("account_deletion"))
}
