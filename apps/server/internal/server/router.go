package server

import (
	"net/http"

	"kalitka/server/internal/auth"
	"kalitka/server/internal/memberapi"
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

func buildRouter(dependencies Dependencies, services services, ipLimiter *ratelimit.IPLimiter) http.Handler {
	router := echo.NewWithConfig(echo.Config{
		Logger: dependencies.Logger, HTTPErrorHandler: writeError, IPExtractor: buildIPExtractor(dependencies.Config.TrustedProxies),
	})
	router.Use(logRequests(dependencies.Logger), middleware.Recover(), setSecurityHeaders)
	if origins := dependencies.Config.CORSOrigins; len(origins) > 0 {
		router.Use(middleware.CORS(origins...))
	}
	router.Use(limitAuthRequests(ipLimiter), guardRoutes(services))

	memberapi.RegisterHandlers(router, memberapi.NewStrictHandler(buildMemberHandlers(services), []memberapi.StrictMiddlewareFunc{checkRules}))
	recordsapi.RegisterHandlers(router, recordsapi.NewStrictHandler(buildRecordsHandlers(services), []recordsapi.StrictMiddlewareFunc{checkRules}))
	router.GET("/healthz", func(c *echo.Context) error { return c.NoContent(http.StatusOK) })
	router.GET("/readyz", func(c *echo.Context) error {
		if err := dependencies.DB.WithContext(c.Request().Context()).Exec("SELECT 1").Error; err != nil {
			return err
		}
		return c.NoContent(http.StatusOK)
	})
	router.GET("/ws", services.hub.ServeSocket)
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
