// Package api embeds the OpenAPI files, which define both HTTP APIs.
package api

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

var (
	//go:embed openapi.yaml
	memberSource []byte
	//go:embed records.openapi.yaml
	recordsSource []byte
)

// GetMemberSpec returns the parsed member API. Callers must not modify it.
var GetMemberSpec = sync.OnceValue(func() *openapi3.T { return mustParse(memberSource) })

// GetRecordsSpec returns the parsed records API. Callers must not modify it.
var GetRecordsSpec = sync.OnceValue(func() *openapi3.T { return mustParse(recordsSource) })

func mustParse(source []byte) *openapi3.T {
	spec, err := openapi3.NewLoader().LoadFromData(source)
	if err != nil {
		panic(fmt.Errorf("parse embedded OpenAPI file: %w", err))
	}
	return spec
}
