package validation

import (
	"strconv"
	"strings"

	"kalitka/server/internal/apperror"

	"github.com/getkin/kin-openapi/openapi3"
)

// CheckParameters checks path and query parameters. getValues returns a parameter's raw values.
func CheckParameters(parameters openapi3.Parameters, getValues func(*openapi3.Parameter) []string) error {
	var violations apperror.Violations
	for _, reference := range parameters {
		parameter := reference.Value
		switch values := getValues(parameter); {
		case len(values) == 0:
			if parameter.Required {
				violations.Add(parameter.Name, "field_required", nil)
			}
		case len(values) > 1:
			violations.Add(parameter.Name, "field_duplicate", nil)
		case !IsStorableText(values[0]):
			violations.Add(parameter.Name, "field_encoding", nil)
		default:
			schema := parameter.Schema.Value
			checkSchema(schema, parseParameter(schema, values[0]), []string{parameter.Name}, &violations)
		}
	}
	return violations.Err()
}

// parseParameter returns text as the schema's type, or unconverted for the schema to refuse.
func parseParameter(schema *openapi3.Schema, text string) any {
	if number, err := strconv.Atoi(text); err == nil && schema.Type.Is(openapi3.TypeInteger) {
		return number
	}
	if flag, err := strconv.ParseBool(text); err == nil && schema.Type.Is(openapi3.TypeBoolean) {
		return flag
	}
	if schema.MinLength > 0 {
		return strings.TrimSpace(text)
	}
	return text
}
