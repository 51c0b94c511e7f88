package apitest

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"sync"

	"kalitka/server/api"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
)

var getSpecRouters = sync.OnceValues(func() ([]routers.Router, error) {
	memberRouter, memberErr := legacy.NewRouter(api.GetMemberSpec())
	recordsRouter, recordsErr := legacy.NewRouter(api.GetRecordsSpec())
	return []routers.Router{memberRouter, recordsRouter}, errors.Join(memberErr, recordsErr)
})

// checkAgainstSpec validates a response, if an OpenAPI file describes its route.
func checkAgainstSpec(request *http.Request, response Response) error {
	specRouters, err := getSpecRouters()
	if err != nil {
		return err
	}
	for _, router := range specRouters {
		if route, _, err := router.FindRoute(request); err == nil {
			return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
				RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
				Status:                 response.Status,
				Header:                 response.Header,
				Body:                   io.NopCloser(bytes.NewReader(response.Body)),
			})
		}
	}
	return nil
}
