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

const maxQuoteLength = 100

// The built-in date formats are regular expressions that accept 31 February.
var formatValidators = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"uuid":      openapi3.NewCallbackValidator(validateUUID),
	"date":      newTimeValidator(time.DateOnly),
	"date-time": newTimeValidator(time.RFC3339),
})

// validateUUID refuses the nil UUID, which GORM takes for a primary key that is not set.
func validateUUID(text string) error {
	id, err := uuid.Parse(text)
	if err == nil && id == uuid.Nil {
		return errors.New("the nil UUID names no record")
	}
	return err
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

// checkSchema asks the library for its first error only, and then descends to name the others.
// openapi3.MultiErrors would build millions of errors for a large invalid body.
func checkSchema(schema *openapi3.Schema, value any, path []string, violations *apperror.Violations) {
	if violations.IsFull() {
		return
	}
	err := schema.VisitJSON(value, formatValidators)
	if err == nil {
		return
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		violations.Add(formatPath(path), "field_type", apperror.Params{"Expected": err.Error()})
		return
	}
	object, isObject := value.(map[string]any)
	elements, isArray := value.([]any)
	switch {
	case isObject && schema.Type.Is(openapi3.TypeObject):
		checkFields(schema, object, path, violations)
	case isArray && len(schemaError.JSONPointer()) > 0:
		for index, element := range elements {
			checkSchema(schema.Items.Value, element, append(path, strconv.Itoa(index)), violations)
		}
	default:
		code, params := describeError(schemaError)
		violations.Add(formatPath(path), code, params)
	}
}

// checkFields relies on every request object being closed, with `additionalProperties: false`.
func checkFields(schema *openapi3.Schema, object map[string]any, path []string, violations *apperror.Violations) {
	for _, key := range slices.Sorted(maps.Keys(object)) {
		if property, isKnown := schema.Properties[key]; isKnown {
			checkSchema(property.Value, object[key], append(path, key), violations)
		} else if !violations.IsFull() {
			violations.Add(formatPath(append(path, truncateQuote(key))), "field_unknown", nil)
		}
	}
	for _, key := range schema.Required {
		if _, isPresent := object[key]; !isPresent {
			violations.Add(formatPath(append(path, key)), "field_required", nil)
		}
	}
}

func describeError(schemaError *openapi3.SchemaError) (string, apperror.Params) {
	schema := schemaError.Schema
	switch schemaError.SchemaField {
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

// truncateQuote bounds text of the request that an error repeats.
func truncateQuote(text string) string {
	return fmt.Sprintf("%.*s", maxQuoteLength, text)
}
