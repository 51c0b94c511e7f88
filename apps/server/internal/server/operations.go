package server

import (
	"strings"

	"kalitka/server/api"

	"github.com/getkin/kin-openapi/openapi3"
)

const (
	memberBodyLimit  = 64 << 10
	recordsBodyLimit = 8 << 20
)

type accessLevel int

const (
	accessMember accessLevel = iota
	accessApplicant
	accessAssociation
	accessPublic
)

// operation is what the middleware needs to know about one route.
type operation struct {
	access     accessLevel
	parameters openapi3.Parameters
	// bodySchema is nil unless the route takes JSON. An upload limits its own stream.
	bodySchema *openapi3.Schema
	bodyLimit  int64
}

var routeReplacer = strings.NewReplacer("{", ":", "}", "")

// buildOperations indexes every permitted route by "METHOD /echo/:path".
func buildOperations() map[string]operation {
	operations := map[string]operation{}
	for _, route := range publicRoutes {
		operations[route] = operation{access: accessPublic}
	}
	addOperations(operations, api.GetMemberSpec(), accessMember, memberBodyLimit)
	addOperations(operations, api.GetRecordsSpec(), accessAssociation, recordsBodyLimit)
	return operations
}

func addOperations(operations map[string]operation, spec *openapi3.T, defaultAccess accessLevel, bodyLimit int64) {
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			entry := operation{access: defaultAccess, parameters: definition.Parameters, bodyLimit: bodyLimit}
			if definition.Security != nil && len(*definition.Security) == 0 {
				entry.access = accessPublic
			} else if definition.Extensions["x-applicant-access"] == true {
				entry.access = accessApplicant
			}
			if body := definition.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
				entry.bodySchema = body.Value.Content["application/json"].Schema.Value
			}
			operations[method+" "+routeReplacer.Replace(path)] = entry
		}
	}
}
