package server

import (
	"net"
	"strings"

	"kalitka/server/internal/config"
	"kalitka/server/internal/ratelimit"

	"github.com/labstack/echo/v5"
)

// limitAuthRequests runs before authentication and validation, so that a refusal costs no query.
func limitAuthRequests(limiter *ratelimit.IPLimiter) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			if strings.HasPrefix(c.Path(), "/auth/") {
				if err := limiter.RecordRequest(c.Request().Context(), c.RealIP()); err != nil {
					return err
				}
			}
			return next(c)
		}
	}
}

// buildIPExtractor believes X-Forwarded-For only from trustedProxies. By default Echo would also
// believe every private address.
func buildIPExtractor(trustedProxies []config.IPRange) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, proxy := range trustedProxies {
		options = append(options, echo.TrustIPRange(new(net.IPNet(proxy))))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}
