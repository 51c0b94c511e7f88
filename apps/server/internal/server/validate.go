package server

import (
	"fmt"
	"net/http"
	"net/url"
	"runtime"

	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/validation"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/labstack/echo/v5"
	"golang.org/x/sync/semaphore"
)

// processorsPerImport leaves most processors to members' reads while every association posts its accruals.
const processorsPerImport = 4

// shapeChecker checks requests against their operation before it passes them on.
type shapeChecker struct {
	// importSlots bounds the requests in progress whose bodies exceed memberBodyLimit. Each keeps a
	// processor or a database connection busy, and takes many times its size in memory once parsed.
	importSlots *semaphore.Weighted
}

func newShapeChecker() shapeChecker {
	return shapeChecker{importSlots: semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/processorsPerImport)))}
}

// checkAndServe checks the parameters and the JSON body, replaces the body with its canonical form, and calls next.
func (s shapeChecker) checkAndServe(c *echo.Context, operation operation, next echo.HandlerFunc) error {
	err := validation.CheckParameters(operation.parameters, func(parameter *openapi3.Parameter) []string {
		if parameter.In == openapi3.ParameterInPath {
			return []string{getPathValue(c, parameter.Name)}
		}
		return c.QueryParams()[parameter.Name]
	})
	if err != nil {
		return err
	}
	if operation.bodySchema == nil {
		return next(c)
	}
	request := c.Request()
	content, err := validation.ReadText(http.MaxBytesReader(c.Response(), request.Body, operation.bodyLimit))
	if err != nil {
		return err
	}
	// The body has arrived by now, so a slow client holds no slot.
	if len(content) > memberBodyLimit {
		if err := s.importSlots.Acquire(request.Context(), 1); err != nil {
			return fmt.Errorf("wait for an import slot: %w", err)
		}
		defer s.importSlots.Release(1)
	}
	body, err := validation.ParseJSONBody(content, operation.bodySchema)
	if err != nil {
		return err
	}
	request.Body, request.ContentLength = body, -1
	request.Header.Set(echo.HeaderContentType, echo.MIMEApplicationJSON)
	return next(c)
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
