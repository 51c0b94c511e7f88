package associations

import (
	"strings"

	"kalitka/server/internal/apperror"
)

const (
	bicLength     = 9
	accountLength = 20
)

// innWeights serves a 12-digit INN's last digit; the shorter sums use its suffixes.
var innWeights = []int{3, 7, 2, 4, 10, 3, 5, 9, 4, 6, 8}

// IsValidINN checks the length and check digits of a taxpayer number.
func IsValidINN(inn string) bool {
	switch {
	case hasDigits(inn, 10):
		return hasINNCheckDigit(inn)
	case hasDigits(inn, 12):
		return hasINNCheckDigit(inn[:11]) && hasINNCheckDigit(inn)
	default:
		return false
	}
}

// IsValidAccount checks a settlement account against a 9-digit bic.
func IsValidAccount(account, bic string) bool {
	return hasAccountCheckDigit(bic[6:], account)
}

// IsValidCorrAccount checks a correspondent account against a 9-digit bic. A bank without one has "0".
func IsValidCorrAccount(account, bic string) bool {
	return account == "0" || (hasAccountCheckDigit("0"+bic[4:6], account) && strings.HasSuffix(account, bic[6:]))
}

func checkBankDetails(details BankDetails, violations *apperror.Violations) {
	if details.INN != nil && !IsValidINN(*details.INN) {
		violations.Add("inn", "inn_check_digit", nil)
	}
	if details.BIC == nil {
		if details.Account != nil || details.CorrAccount != nil {
			violations.Add("bic", "bic_required", nil)
		}
		return
	}
	if !hasDigits(*details.BIC, bicLength) {
		violations.Add("bic", "bic_format", nil)
		return
	}
	if details.Account != nil && !IsValidAccount(*details.Account, *details.BIC) {
		violations.Add("account", "account_check_digit", nil)
	}
	if details.CorrAccount != nil && !IsValidCorrAccount(*details.CorrAccount, *details.BIC) {
		violations.Add("corrAccount", "account_check_digit", nil)
	}
}

func hasDigits(text string, length int) bool {
	return len(text) == length && strings.Trim(text, "0123456789") == ""
}

func hasINNCheckDigit(digits string) bool {
	lastIndex := len(digits) - 1
	sum := 0
	for index, weight := range innWeights[len(innWeights)-lastIndex:] {
		sum += weight * int(digits[index]-'0')
	}
	return sum%11%10 == int(digits[lastIndex]-'0')
}

func hasAccountCheckDigit(prefix, account string) bool {
	if !hasDigits(account, accountLength) {
		return false
	}
	weights := [...]int{7, 1, 3}
	sum := 0
	for index, digit := range prefix + account {
		sum += weights[index%len(weights)] * int(digit-'0')
	}
	return sum%10 == 0
}
