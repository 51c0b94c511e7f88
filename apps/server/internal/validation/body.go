// Package validation checks requests: their shape against the OpenAPI file, and the rules that a
// schema cannot state with validator tags.
package validation

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strconv"
	"strings"
	"unicode/utf8"

	"kalitka/server/internal/apperror"

	"github.com/getkin/kin-openapi/openapi3"
)

// pathCapacity lets the paths of all fields share one array.
const pathCapacity = 8

const byteOrderMark = "\uFEFF"

// Body is a checked request body. The generated handlers bind its ValidatedValue, which saves
// encoding it and decoding it again. They read it as JSON only if that fails.
type Body struct {
	value   any
	encoded io.Reader
}

// ValidatedValue implements the interface that the generated handlers look for.
func (b *Body) ValidatedValue() any { return b.value }

func (b *Body) Read(buffer []byte) (int, error) {
	if b.encoded == nil {
		content, err := json.Marshal(b.value)
		if err != nil {
			return 0, err
		}
		b.encoded = bytes.NewReader(content)
	}
	return b.encoded.Read(buffer)
}

// Close implements io.Closer.
func (*Body) Close() error { return nil }

// ReadText reads a whole body, which must be UTF-8, and drops its byte order mark.
func ReadText(body io.Reader) ([]byte, error) {
	content, err := io.ReadAll(body)
	if err != nil {
		return nil, convertReadError(err)
	}
	if !utf8.Valid(content) {
		return nil, apperror.New(apperror.Invalid, "body_encoding")
	}
	return bytes.TrimPrefix(content, []byte(byteOrderMark)), nil
}

// ParseJSONBody checks content against schema and returns it in canonical form: strings trimmed,
// null and blank fields removed. Empty content reads as an empty object.
func ParseJSONBody(content []byte, schema *openapi3.Schema) (*Body, error) {
	var value any = map[string]any{}
	if len(content) > 0 {
		if err := json.Unmarshal(content, &value); err != nil {
			return nil, &apperror.Error{Kind: apperror.Invalid, Code: "body_malformed", Params: apperror.Params{"Cause": truncateQuote(err.Error())}}
		}
	}
	var violations apperror.Violations
	value = normalizeValue(schema, value, make([]string, 0, pathCapacity), &violations)
	checkSchema(schema, value, nil, &violations)
	if err := violations.Err(); err != nil {
		return nil, err
	}
	return &Body{value: value}, nil
}

func convertReadError(err error) error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return &apperror.Error{Kind: apperror.Invalid, Code: "body_too_large", Params: apperror.Params{"Limit": tooLarge.Limit}}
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
			return value
		}
		// Returning value, not typed, saves an allocation for each string.
		if trimmed := strings.TrimSpace(typed); trimmed != typed {
			return trimmed
		}
	case float64:
		// The binder formats a float64 of a million or more with an exponent, and then refuses it as an integer.
		if integer := int64(typed); float64(integer) == typed {
			return integer
		}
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
				field = normalizeValue(property.Value, field, append(path, key), violations)
				typed[key] = field
			}
			if field == nil || field == "" {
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
