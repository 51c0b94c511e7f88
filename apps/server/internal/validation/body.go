// Package validation checks requests: their shape against the OpenAPI file, and the rules that a
// schema cannot state with validator tags.
package validation

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strconv"
	"strings"
	"unicode/utf8"

	"kalitka/server/internal/apperror"

	"github.com/getkin/kin-openapi/openapi3"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// ReadJSONBody reads a body, checks it against schema and returns it in canonical form: strings
// trimmed, null and blank fields removed. An empty body reads as an empty object.
func ReadJSONBody(body io.Reader, schema *openapi3.Schema) ([]byte, error) {
	content, err := io.ReadAll(transform.NewReader(body, transform.Chain(encoding.UTF8Validator, unicode.UTF8BOM.NewDecoder())))
	if err != nil {
		return nil, convertReadError(err)
	}
	var value any = map[string]any{}
	if len(content) > 0 {
		if err := json.Unmarshal(content, &value); err != nil {
			return nil, &apperror.Error{Kind: apperror.Invalid, Code: "body_malformed", Params: apperror.Params{"Cause": truncateQuote(err.Error())}}
		}
	}
	var violations apperror.Violations
	value = normalizeValue(schema, value, nil, &violations)
	checkSchema(schema, value, nil, &violations)
	if err := violations.Err(); err != nil {
		return nil, err
	}
	return json.Marshal(value)
}

func convertReadError(err error) error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return &apperror.Error{Kind: apperror.Invalid, Code: "body_too_large", Params: apperror.Params{"Limit": tooLarge.Limit}}
	}
	if errors.Is(err, encoding.ErrInvalidUTF8) {
		return apperror.New(apperror.Invalid, "body_encoding")
	}
	return apperror.New(apperror.Invalid, "body_unreadable")
}

// normalizeValue descends only where schema does, which bounds the depth.
func normalizeValue(schema *openapi3.Schema, value any, path []string, violations *apperror.Violations) any {
	switch typed := value.(type) {
	case string:
		if !IsStorableText(typed) {
			violations.Add(formatPath(path), "field_encoding", nil)
		}
		// Spaces are part of a password.
		if len(path) == 1 && path[0] == "password" {
			return typed
		}
		return strings.TrimSpace(typed)
	case []any:
		if schema.Items == nil {
			return value
		}
		for index, element := range typed {
			typed[index] = normalizeValue(schema.Items.Value, element, append(path, strconv.Itoa(index)), violations)
		}
	case map[string]any:
		for key, field := range typed {
			if property, isKnown := schema.Properties[key]; isKnown {
				typed[key] = normalizeValue(property.Value, field, append(path, key), violations)
			}
			if typed[key] == nil || typed[key] == "" {
				delete(typed, key)
			}
		}
	}
	return value
}

// IsStorableText reports whether PostgreSQL accepts text: valid UTF-8 without NUL.
func IsStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}
