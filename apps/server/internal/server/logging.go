package server

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"
)

// statusClientClosedRequest is logged, never sent, when the client leaves before the response.
const statusClientClosedRequest = 499

// logRequests writes one entry for each request. It logs the route pattern and never the URL, a header
// or a body, which hold tokens, signatures, file names and members' text.
func logRequests(logger *slog.Logger) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			startTime := time.Now()
			requestID := uuid.NewString()
			c.Response().Header().Set(echo.HeaderXRequestID, requestID)

			err := next(c)

			ctx := c.Request().Context()
			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.String("request_id", requestID),
				slog.String("method", c.Request().Method),
				slog.String("route", c.Path()),
				slog.Int64("duration_us", time.Since(startTime).Microseconds()),
			}
			_, status := echo.ResolveResponseStatus(c.Response(), nil)
			if err != nil {
				errorStatus, clientError := classifyError(err)
				status = errorStatus
				attributes = append(attributes, slog.String("code", clientError.Code))
			}
			if status >= http.StatusInternalServerError && ctx.Err() != nil {
				status = statusClientClosedRequest
			}
			if status >= http.StatusInternalServerError {
				level = slog.LevelError
				attributes = append(attributes, slog.Any("error", err))
			}
			logger.LogAttrs(ctx, level, "request", append(attributes, slog.Int("status", status))...)
			return err
		}
	}
}
