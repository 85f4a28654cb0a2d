package httpapi

import (
	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"
)

// The handshake offers this subprotocol and the token as a second one, because a
// browser cannot set Authorization on a WebSocket and URLs reach access logs.
const bearerSubprotocol = "bearer"

func (s *Server) serveSocketHandshake(c *gin.Context) {
	if err := s.upgradeToSocket(c); err != nil {
		respondWithError(c, err)
	}
}

func (s *Server) upgradeToSocket(c *gin.Context) error {
	session, authenticationErr := s.Auth.Authenticate(c.Request.Context(), getSubprotocolToken(c))
	c.Set(sessionKey, session)
	if err := s.checkRequestRate(c); err != nil {
		return err
	}
	if authenticationErr != nil {
		return authenticationErr
	}
	c.Header("Sec-WebSocket-Protocol", bearerSubprotocol)
	return s.ServeSocket(c.Writer, c.Request, session)
}

func getSubprotocolToken(c *gin.Context) string {
	subprotocols := websocket.Subprotocols(c.Request)
	if len(subprotocols) != 2 || subprotocols[0] != bearerSubprotocol {
		return ""
	}
	return subprotocols[1]
}
