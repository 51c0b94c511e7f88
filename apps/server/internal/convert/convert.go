// Package convert translates between the generated API types and the types that services use.
package convert

import (
	"strings"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"
)

// GetOrDefault returns the value of an optional field, or defaultValue if it is absent.
func GetOrDefault[T any](optional *T, defaultValue T) T {
	if optional == nil {
		return defaultValue
	}
	return *optional
}

// MapSlice converts each element. The result is never nil, so it encodes as a JSON array.
func MapSlice[From, To any](values []From, convertValue func(From) To) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = convertValue(value)
	}
	return converted
}

// ToDate converts a date column to an API date.
func ToDate(value time.Time) types.Date {
	return types.Date{Time: value}
}

// ToOptionalDate converts a nullable date column to an optional API date.
func ToOptionalDate(value *time.Time) *types.Date {
	if value == nil {
		return nil
	}
	return &types.Date{Time: *value}
}

// FromOptionalDate converts an optional API date to a nullable date column.
func FromOptionalDate(value *types.Date) *time.Time {
	if value == nil {
		return nil
	}
	return &value.Time
}

// MustParseDecimal parses a string that has passed an OpenAPI decimal pattern, comma or point.
func MustParseDecimal(text string) decimal.Decimal {
	return decimal.RequireFromString(strings.Replace(text, ",", ".", 1))
}
