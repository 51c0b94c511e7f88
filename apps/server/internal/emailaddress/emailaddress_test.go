package emailaddress_test

import (
	"testing"

	"kalitka/server/internal/emailaddress"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNormalize_ReturnsCanonicalForm(t *testing.T) {
	for input, expected := range map[string]string{
		"  Anna@Example.COM  ":    "anna@example.com",
		"anna@Почта.РФ":           "anna@xn--80a1acny.xn--p1ai",
		"андреи\u0306@example.ru": "андрей@example.ru",
	} {
		normalized, err := emailaddress.Normalize(input)

		require.NoError(t, err, input)
		assert.Equal(t, expected, normalized)
	}
}

func TestNormalize_RefusesAnythingButOneAddress(t *testing.T) {
	for _, input := range []string{"", "anna", "anna@", "anna@mail", "anna@mail,ru", "a b@example.com", "Anna <anna@example.com>", "a@example.com\r\nBcc: b@example.com"} {
		_, err := emailaddress.Normalize(input)

		assert.ErrorIs(t, err, emailaddress.ErrInvalid, input)
	}
}
