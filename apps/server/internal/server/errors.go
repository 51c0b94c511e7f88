package server

import (
	"errors"
	"net/http"
	"strings"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/database"
	"kalitka/server/internal/i18n"
	"kalitka/server/internal/memberapi"

	"github.com/labstack/echo/v5"
)

var statusByKind = map[apperror.Kind]int{
	apperror.Invalid:         http.StatusUnprocessableEntity,
	apperror.Unauthenticated: http.StatusUnauthorized,
	apperror.Forbidden:       http.StatusForbidden,
	apperror.NotFound:        http.StatusNotFound,
	apperror.Conflict:        http.StatusConflict,
	apperror.RateLimited:     http.StatusTooManyRequests,
	apperror.Unavailable:     http.StatusServiceUnavailable,
}

// classifyError is the one mapping from errors to HTTP.
func classifyError(err error) (int, *apperror.Error) {
	if clientError, ok := errors.AsType[*apperror.Error](err); ok {
		return statusByKind[clientError.Kind], clientError
	}
	switch status := echo.StatusCode(err); {
	case status == http.StatusMethodNotAllowed:
		return status, &apperror.Error{Code: "method_not_allowed"}
	case status >= http.StatusBadRequest && status < http.StatusInternalServerError:
		return http.StatusUnprocessableEntity, &apperror.Error{Code: "request_malformed", Params: apperror.Params{"Cause": err.Error()}}
	case database.IsUnavailable(err):
		return http.StatusServiceUnavailable, &apperror.Error{Code: "unavailable"}
	default:
		return http.StatusInternalServerError, &apperror.Error{Code: "internal_error"}
	}
}

func writeError(c *echo.Context, err error) {
	if response, unwrapErr := echo.UnwrapResponse(c.Response()); unwrapErr == nil && response.Committed {
		return
	}
	locale := i18n.English
	if !strings.HasPrefix(c.Request().URL.Path, "/records/") {
		locale = i18n.MatchLocale(c.Request().Header.Get("Accept-Language"))
	}
	status, clientError := classifyError(err)
	// A failed write means that the client has gone.
	_ = c.JSON(status, renderError(clientError, locale))
}

func renderError(clientError *apperror.Error, locale i18n.Locale) memberapi.Error {
	body := memberapi.Error{Code: clientError.Code}
	params := clientError.Params
	if len(clientError.Violations) > 0 {
		fields := make(map[string]string, len(clientError.Violations))
		for _, violation := range clientError.Violations {
			if _, isReported := fields[violation.Field]; !isReported {
				fields[violation.Field] = i18n.Translate(locale, violation.Code, violation.Params)
			}
		}
		body.Fields = &fields
		if clientError.Code == apperror.CodeInvalidRequest {
			firstField := clientError.Violations[0].Field
			params = apperror.Params{"Field": firstField, "Cause": fields[firstField]}
		}
	}
	body.Message = i18n.Translate(locale, clientError.Code, params)
	return body
}
