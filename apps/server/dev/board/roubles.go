package main

import (
	"fmt"
	"regexp"
	"strings"

	"kalitka/server/internal/convert"

	"github.com/shopspring/decimal"
)

var (
	plainAmountPattern = regexp.MustCompile(`^-?\d{1,10}([.,]\d{1,2})?$`)
	// Commas separate thousands only before a decimal point: "12,345" alone is ambiguous.
	groupedAmountPattern = regexp.MustCompile(`^-?\d{1,3}(,\d{3}){1,3}\.\d{1,2}$`)
)

// parseRoubles returns the kopecks in an amount such as "2450", "2 450,00 ₽" or "2,450.00".
func parseRoubles(text string) (int64, error) {
	compact := strings.TrimSuffix(strings.Join(strings.Fields(text), ""), "₽")
	if groupedAmountPattern.MatchString(compact) {
		compact = strings.ReplaceAll(compact, ",", "")
	}
	if !plainAmountPattern.MatchString(compact) {
		return 0, fmt.Errorf("--amount %q is not roubles with at most 2 decimals, such as 2450 or 2 450,50", text)
	}
	return convert.MustParseDecimal(compact).Shift(2).IntPart(), nil
}

func formatRoubles(amountKop int64) string {
	return decimal.New(amountKop, -2).StringFixed(2) + " ₽"
}
