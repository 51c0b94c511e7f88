package applications_test

import (
	"testing"

	"kalitka/server/internal/applications"

	"github.com/stretchr/testify/assert"
)

func TestNormalizePhone_AcceptsTypedForms(t *testing.T) {
	for text, expected := range map[string]string{
		"8 900 123-45-67":    "+79001234567",
		"+7 (900) 123 45 67": "+79001234567",
		"79001234567":        "+79001234567",
		"900.123.45.67":      "+79001234567",
		"\u202a+7\u00a0900\u00a0123‑45‑67\u202c": "+79001234567",
		"8 (495) 123-45-67":                      "+74951234567",
		"+375 29 123-45-67":                      "+375291234567",
	} {
		phone, _ := applications.NormalizePhone(text)

		assert.Equal(t, expected, phone, "text %q", text)
	}
}

func TestNormalizePhone_RefusesInvalidNumbers(t *testing.T) {
	for _, text := range []string{"123-45-67", "8 900 123-45-6", "+7 900 123-45-678", "нет"} {
		_, isValid := applications.NormalizePhone(text)

		assert.False(t, isValid, "text %q", text)
	}
}
