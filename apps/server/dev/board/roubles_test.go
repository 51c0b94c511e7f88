package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseRoubles_AcceptsAmountsAsPeopleTypeThem(t *testing.T) {
	for text, expectedKop := range map[string]int64{
		"2450": 245000, "2 450,00": 245000, "2450.0": 245000, "2,450.00": 245000,
		"2\u00a0450 ₽": 245000, "1024,35": 102435, "-286,3": -28630,
	} {
		amountKop, err := parseRoubles(text)

		require.NoError(t, err, text)
		assert.Equal(t, expectedKop, amountKop, text)
	}
}

func TestParseRoubles_RefusesAmbiguousOrMalformedAmounts(t *testing.T) {
	for _, text := range []string{"", "abc", "12,345", "1.234", "1e3", "1..2", "99999999999999999999"} {
		_, err := parseRoubles(text)

		assert.ErrorContains(t, err, "--amount", text)
	}
}
