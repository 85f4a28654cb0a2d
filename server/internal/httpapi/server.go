// Package httpapi serves the operations of api/openapi.yaml and the few pages
// outside it. Handlers convert between API and domain types and hold no rules.
package httpapi

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"areesh/server/api"
	"areesh/server/internal/apperror"
	"areesh/server/internal/config"
)

// Server implements the operations of the contract.
type Server struct {
	Services

	Config config.Config
	Clock  clockwork.Clock
	DB     *gorm.DB
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler of every route.
func NewRouter(server *Server) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	engine := gin.New()
	engine.ContextWithFallback = true
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(server.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(logRequest, negotiateLocale, server.setCommonHeaders, recoverPanic)
	engine.NoRoute(func(c *gin.Context) { respondWithError(c, apperror.ErrNotFound) })

	server.registerRawRoutes(engine)
	server.registerPageRoutes(engine.Group("", server.admitPageRequest))
	server.registerOperations(engine.Group(api.BasePath, server.admitOperationRequest(operations)))
	return compressResponses(engine)
}

// registerOperations replaces the generated error handlers, which send err.Error() to the client.
func (s *Server) registerOperations(router gin.IRouter) {
	respondWithBindingError := func(c *gin.Context, err error) {
		respondWithError(c, apperror.ErrInvalidInput.WithDetail("bind request: %T", err))
	}
	handler := api.NewStrictHandlerWithOptions(s, []api.StrictMiddlewareFunc{detachContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  respondWithBindingError,
		HandlerErrorFunc:         respondWithError,
		ResponseErrorHandlerFunc: respondWithError,
	})
	api.RegisterHandlersWithOptions(router, handler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { respondWithBindingError(c, err) },
	})
}

// detachContext makes a handler's ctx safe to pass to services. Gin reuses its
// own context for the next request, while database/sql may still be reading it.
func detachContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
