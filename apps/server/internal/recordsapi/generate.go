// Package recordsapi holds the types and the server interface generated from api/records.openapi.yaml.
package recordsapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../api/records.openapi.yaml
