package meters_test

import (
	"testing"

	"kalitka/server/internal/meters"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseValue_ReadsValueAsTyped(t *testing.T) {
	for text, expected := range map[string]string{
		"1534,5": "1534.5", "1534.5": "1534.5", " 01534,500 ": "1534.5", "1 534,5": "1534.5", "1\u00a0534": "1534",
		"00001534": "1534", "1534,": "1534", ",5": "0.5", "0": "0", "9999999.999": "9999999.999",
	} {
		value, err := meters.ParseValue(text)

		require.NoError(t, err, text)
		assert.Equal(t, expected, value.String(), text)
	}
}

func TestParseValue_NamesCauseOfRefusal(t *testing.T) {
	for expectedCode, texts := range map[string][]string{
		"reading_not_number":        {"1e3", "1..2", "NaN", ".", "", "1534 5", "1,534.5", "١٢"},
		"reading_negative":          {"-1"},
		"reading_too_many_decimals": {"1,2345"},
		"reading_too_many_digits":   {"10000000"},
	} {
		for _, text := range texts {
			_, err := meters.ParseValue(text)

			assert.ErrorContains(t, err, expectedCode, text)
		}
	}
}
