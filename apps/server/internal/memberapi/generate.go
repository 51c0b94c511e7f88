// Package memberapi holds the types and the server interface generated from api/openapi.yaml.
package memberapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml
