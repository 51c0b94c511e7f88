package validation

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"strconv"
	"strings"
	"time"

	"kalitka/server/internal/apperror"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// A year outside this range is a typing mistake, or a zero date from accounting software.
const (
	minYear = 1900
	maxYear = 2200
)

// The built-in date formats are regular expressions that accept 31 February.
var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.MultiErrors(),
	openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"uuid":      openapi3.NewCallbackValidator(uuid.Validate),
		"date":      newTimeValidator(time.DateOnly),
		"date-time": newTimeValidator(time.RFC3339),
	}),
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		parsed, err := time.Parse(layout, text)
		if err == nil && (parsed.Year() < minYear || parsed.Year() > maxYear) {
			return fmt.Errorf("year %d is outside %d-%d", parsed.Year(), minYear, maxYear)
		}
		return err
	})
}

func checkSchema(schema *openapi3.Schema, value any, basePath []string, violations *apperror.Violations) {
	for _, schemaError := range flattenErrors(schema.VisitJSON(value, schemaOptions...)) {
		path := slices.Concat(basePath, schemaError.JSONPointer())
		object, isObject := schemaError.Value.(map[string]any)
		if !isObject || schemaError.SchemaField != "properties" {
			code, params := describeError(schemaError)
			violations.Add(formatPath(path), code, params)
			continue
		}
		// The error for an unknown field points at its object and names the field only in prose.
		for _, key := range slices.Sorted(maps.Keys(object)) {
			if strings.Contains(schemaError.Reason, strconv.Quote(key)) {
				violations.Add(formatPath(append(path, key)), "field_unknown", nil)
			}
		}
	}
}

func flattenErrors(err error) []*openapi3.SchemaError {
	if err == nil {
		return nil
	}
	if children, ok := err.(openapi3.MultiError); ok { //nolint:errorlint // errors.As would descend into one child only.
		var flattened []*openapi3.SchemaError
		for _, child := range children {
			flattened = append(flattened, flattenErrors(child)...)
		}
		return flattened
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return []*openapi3.SchemaError{schemaError}
	}
	return []*openapi3.SchemaError{{Schema: &openapi3.Schema{Description: err.Error()}, SchemaField: "pattern"}}
}

func describeError(schemaError *openapi3.SchemaError) (string, apperror.Params) {
	schema := schemaError.Schema
	switch schemaError.SchemaField {
	case "required":
		return "field_required", nil
	case "minLength":
		return "field_min_length", apperror.Params{"Limit": schema.MinLength}
	case "maxLength":
		return "field_max_length", apperror.Params{"Limit": *schema.MaxLength}
	case "minItems":
		return "field_min_items", apperror.Params{"Limit": schema.MinItems}
	case "maxItems":
		return "field_max_items", apperror.Params{"Limit": *schema.MaxItems}
	case "minimum":
		return "field_minimum", apperror.Params{"Limit": int64(*schema.Min)}
	case "maximum":
		return "field_maximum", apperror.Params{"Limit": int64(*schema.Max)}
	case "uniqueItems":
		return "field_duplicate", nil
	case "enum":
		return "field_enum", apperror.Params{"Expected": strings.Trim(fmt.Sprint(schema.Enum), "[]")}
	case "pattern":
		// Each pattern's description states the form in words.
		return "field_type", apperror.Params{"Expected": schema.Description}
	}
	if schemaError.SchemaField == "format" && schema.Type.Is(openapi3.TypeString) {
		return "field_" + strings.ReplaceAll(schema.Format, "-", "_"), nil
	}
	return "field_type", apperror.Params{"Expected": "JSON " + strings.Join(schema.Type.Slice(), " or ")}
}

func formatPath(path []string) string {
	if len(path) == 0 {
		return "body"
	}
	return strings.Join(path, "/")
}
