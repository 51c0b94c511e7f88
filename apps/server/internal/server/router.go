package server

import (
	"context"
	"log/slog"
	"net/http"

	"kalitka/server/internal/auth"
	"kalitka/server/internal/config"
	"kalitka/server/internal/files"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/ratelimit"
	"kalitka/server/internal/recordsapi"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
)

// publicRoutes lists the routes outside the OpenAPI files. Each needs no credential or checks its
// own. A route that is in neither place is refused.
var publicRoutes = []string{
	"GET /healthz",
	"GET /readyz",
	"GET /ws",
	"GET /files/:id/:name",
	"GET /reset-password",
	"POST /reset-password",
	"GET /confirm-email",
	"POST /confirm-email",
	"POST /request-reset",
}

// RouterOptions holds what NewRouter needs. None of it requires a database.
type RouterOptions struct {
	Logger         *slog.Logger
	CORSOrigins    []string
	TrustedProxies []config.IPRange
	// Both functions return apperror.ErrUnauthenticated for a token that they refuse.
	AuthenticateUser        func(ctx context.Context, token string) (principal.User, error)
	AuthenticateAssociation func(ctx context.Context, token string) (principal.Association, error)
	// RateLimiters run before authentication.
	RateLimiters   []echo.MiddlewareFunc
	MemberHandlers memberapi.StrictServerInterface
}

// NewRouter returns a router with all middleware, the member API and /healthz. The caller adds the
// other routes, each of which must be in publicRoutes or in an OpenAPI file.
func NewRouter(options RouterOptions) *echo.Echo {
	router := echo.NewWithConfig(echo.Config{
		Logger: options.Logger, HTTPErrorHandler: writeError, IPExtractor: buildIPExtractor(options.TrustedProxies),
	})
	router.Use(logRequests(options.Logger), middleware.Recover(), setSecurityHeaders)
	if len(options.CORSOrigins) > 0 {
		router.Use(middleware.CORS(options.CORSOrigins...))
	}
	router.Use(options.RateLimiters...)
	router.Use(guardRoutes(options), files.LimitUploadRequests)

	memberapi.RegisterHandlers(router, memberapi.NewStrictHandler(options.MemberHandlers, []memberapi.StrictMiddlewareFunc{checkRules}))
	router.GET("/healthz", func(c *echo.Context) error { return c.NoContent(http.StatusOK) })
	return router
}

func buildRouter(dependencies Dependencies, services services, ipLimiter *ratelimit.IPLimiter) http.Handler {
	router := NewRouter(RouterOptions{
		Logger:                  dependencies.Logger,
		CORSOrigins:             dependencies.Config.CORSOrigins,
		TrustedProxies:          dependencies.Config.TrustedProxies,
		AuthenticateUser:        services.auth.Authenticate,
		AuthenticateAssociation: services.associations.Authenticate,
		RateLimiters:            []echo.MiddlewareFunc{limitAuthRequests(ipLimiter)},
		MemberHandlers:          buildMemberHandlers(services),
	})
	recordsapi.RegisterHandlers(router, recordsapi.NewStrictHandler(buildRecordsHandlers(services), []recordsapi.StrictMiddlewareFunc{checkRules}))
	router.GET("/readyz", func(c *echo.Context) error {
		if err := dependencies.DB.WithContext(c.Request().Context()).Exec("SELECT 1").Error; err != nil {
			return err
		}
		return c.NoContent(http.StatusOK)
	})
	router.GET("/ws", services.realtime.Hub.ServeSocket)
	router.GET("/files/:id/:name", services.files.ServeFile)
	pages := auth.PageHandlers{Service: services.auth, ClassifyError: classifyError}
	router.GET("/reset-password", pages.ShowResetForm)
	router.POST("/reset-password", pages.SubmitResetForm)
	router.GET("/confirm-email", pages.ShowConfirmationForm)
	router.POST("/confirm-email", pages.SubmitConfirmationForm)
	router.POST("/request-reset", pages.SubmitResetRequest)
	return router
}

func setSecurityHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		header := c.Response().Header()
		header.Set(echo.HeaderXContentTypeOptions, "nosniff")
		// Keeps account data out of the phone's HTTP cache, which sign-out cannot clear.
		header.Set(echo.HeaderCacheControl, "no-store")
		return next(c)
	}
}
