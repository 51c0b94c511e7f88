package files_test

import (
	"strings"
	"testing"

	"kalitka/server/internal/files"

	"github.com/stretchr/testify/assert"
)

func TestNormalizeName(t *testing.T) {
	for description, test := range map[string]struct{ sentName, expected string }{
		"keeps Cyrillic":                  {"Квитанция №5.pdf", "Квитанция №5.pdf"},
		"decodes React Native's encoding": {"%D0%90%D0%BA%D1%82%20%E2%84%965.pdf", "Акт №5.pdf"},
		"keeps a plain percent sign":      {"100% + VAT.pdf", "100% + VAT.pdf"},
		"keeps an escape that is no text": {"50%ab.pdf", "50%ab.pdf"},
		"composes letters":                {"маи\u0306.pdf", "май.pdf"},
		"drops directories":               {`C:\scans\act.PDF`, "act.PDF"},
		"drops control characters":        {"a%0D%0Ab\u202e.pdf", "ab.pdf"},
		"adds the content's extension":    {"scan.html", "scan.html.pdf"},
		"names a nameless file":           {" ", "file.pdf"},
		"shortens before the extension":   {strings.Repeat("я", 300) + ".pdf", strings.Repeat("я", 196) + ".pdf"},
	} {
		assert.Equal(t, test.expected, files.NormalizeName(test.sentName, "application/pdf"), description)
	}
}
