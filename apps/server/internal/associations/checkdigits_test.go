package associations_test

import (
	"testing"

	"kalitka/server/internal/associations"

	"github.com/stretchr/testify/assert"
)

func TestIsValidINN(t *testing.T) {
	for _, scenario := range []struct {
		value    string
		expected bool
	}{
		{"0099000014", true},
		{"0098000029", true},
		{"0099001040", true}, // remainder 10 gives digit 0
		{"009912345672", true},
		{"009876543299", true},
		{"009700003109", true},
		{"0099000015", false},   // wrong 10th digit
		{"0089000029", false},   // digits 3 and 4 swapped
		{"009912345680", false}, // wrong 11th digit, 12th consistent with it
		{"009876543290", false}, // wrong 12th digit only
		{"00970000310", false},  // 11 digits
		{"O099000014", false},   // Latin letter O
	} {
		assert.Equal(t, scenario.expected, associations.IsValidINN(scenario.value), scenario.value)
	}
}

func TestIsValidAccount(t *testing.T) {
	for _, scenario := range []struct {
		value, bic string
		expected   bool
	}{
		{"40703810600000000101", "040699991", true},
		{"40703810700000000202", "040998992", true},
		{"40703810212340056789", "040697123", true},
		{"40703810799990000001", "040996450", true},
		{"40703810455550001234", "040695708", true},
		{"40703810200010987654", "040994067", true},
		{"40703810700000000101", "040699991", false}, // wrong key (9th digit)
		{"40703810600000000101", "040998992", false}, // BIC of another bank
		{"40703810212340056798", "040697123", false}, // last two digits swapped
		{"40703810999990000001", "040996450", false}, // key computed with the other rule
		{"4070381045555000123", "040695708", false},  // 19 digits
		{"4070381020O010987654", "040994067", false}, // Latin letter O
	} {
		assert.Equal(t, scenario.expected, associations.IsValidAccount(scenario.value, scenario.bic), scenario.value)
	}
}

func TestIsValidCorrAccount(t *testing.T) {
	for _, scenario := range []struct {
		value, bic string
		expected   bool
	}{
		{"30101810900000000991", "040699991", true},
		{"30101810300000000992", "040998992", true},
		{"30101810800000000123", "040697123", true},
		{"30101810000000000450", "040996450", true},
		{"30101810700000000708", "040695708", true},
		{"30101810800000000067", "040994067", true},
		{"30101810000000000991", "040699991", false}, // wrong key (9th digit)
		{"30101810900000000991", "040998992", false}, // BIC of another bank
		{"30101810800000000132", "040697123", false}, // last two digits swapped
		{"30101810800000000450", "040996450", false}, // key computed with the other rule
		{"3010181070000000070", "040695708", false},  // 19 digits
		{"3010181080O000000067", "040994067", false}, // Latin letter O
	} {
		assert.Equal(t, scenario.expected, associations.IsValidCorrAccount(scenario.value, scenario.bic), scenario.value)
	}
}
