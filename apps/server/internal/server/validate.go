package server

import (
	"bytes"
	"io"
	"net/http"
	"net/url"

	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/validation"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/labstack/echo/v5"
)

// checkShape checks the parameters and the JSON body, and replaces the body with its canonical form.
func checkShape(c *echo.Context, operation operation) error {
	err := validation.CheckParameters(operation.parameters, func(parameter *openapi3.Parameter) []string {
		if parameter.In == openapi3.ParameterInPath {
			return []string{getPathValue(c, parameter.Name)}
		}
		return c.QueryParams()[parameter.Name]
	})
	if err != nil || operation.bodySchema == nil {
		return err
	}
	request := c.Request()
	body, err := validation.ReadJSONBody(http.MaxBytesReader(c.Response(), request.Body, operation.bodyLimit), operation.bodySchema)
	if err != nil {
		return err
	}
	request.Body = io.NopCloser(bytes.NewReader(body))
	request.ContentLength = int64(len(body))
	request.Header.Set(echo.HeaderContentType, echo.MIMEApplicationJSON)
	return nil
}

// getPathValue unescapes a parameter of a path that Echo routed in its escaped form.
func getPathValue(c *echo.Context, name string) string {
	if unescaped, err := url.PathUnescape(c.Param(name)); err == nil && c.Request().URL.RawPath != "" {
		return unescaped
	}
	return c.Param(name)
}

// checkRules runs the `validate` tags on a decoded request of either API.
func checkRules(next memberapi.StrictHandlerFunc, _ string) memberapi.StrictHandlerFunc {
	return func(c *echo.Context, request any) (any, error) {
		if err := validation.CheckRules(request); err != nil {
			return nil, err
		}
		return next(c, request)
	}
}
