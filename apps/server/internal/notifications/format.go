package notifications

import (
	"fmt"
	"time"

	"kalitka/server/internal/i18n"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

const kopecksPerRouble = 100

// FormatMoney writes kopecks as roubles, with no-break spaces: "2,450.00 ₽" or "2 450,00 ₽".
func FormatMoney(amountKop int64, locale i18n.Locale) string {
	sign, separator := "", "."
	if amountKop < 0 {
		sign, amountKop = "−", -amountKop
	}
	if locale == i18n.Russian {
		separator = ","
	}
	roubles := message.NewPrinter(language.Make(string(locale))).Sprint(amountKop / kopecksPerRouble)
	return fmt.Sprintf("%s%s%s%02d\u00a0₽", sign, roubles, separator, amountKop%kopecksPerRouble)
}

func formatDate(date time.Time, locale i18n.Locale) string {
	if locale == i18n.Russian {
		return date.Format("02.01.2006")
	}
	return date.Format("2 January 2006")
}
