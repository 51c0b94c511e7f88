package files

import (
	"cmp"
	"net/url"
	"path"
	"slices"
	"strings"
	"unicode"

	"kalitka/server/internal/validation"

	"golang.org/x/text/unicode/norm"
)

const maxNameLength = 200

// extensionsByContentType lists the accepted types. The first extension of each is its default.
var extensionsByContentType = map[string][]string{
	"image/jpeg":      {".jpg", ".jpeg"},
	"image/png":       {".png"},
	"application/pdf": {".pdf"},
}

// NormalizeName returns the name under which a file of an accepted contentType is shown and served:
// without directories and control characters, at most 200 characters long, and ending in an extension
// of that type, so that a saved copy opens as what it is.
func NormalizeName(sentName, contentType string) string {
	name := sentName
	// React Native percent-encodes the name. One such as "100%.pdf" was sent as it is.
	if decoded, err := url.PathUnescape(name); err == nil && validation.IsStorableText(decoded) {
		name = decoded
	}
	name = name[strings.LastIndexAny(name, `/\`)+1:]
	// iOS sends "й" as two code points.
	name = strings.TrimSpace(norm.NFC.String(strings.Map(dropControlCharacter, name)))

	extension := path.Ext(name)
	if extensions := extensionsByContentType[contentType]; !slices.Contains(extensions, strings.ToLower(extension)) {
		extension = extensions[0]
	}
	stem := []rune(cmp.Or(strings.TrimSuffix(name, extension), "file"))
	return string(stem[:min(len(stem), maxNameLength-len(extension))]) + extension
}

func dropControlCharacter(character rune) rune {
	if unicode.In(character, unicode.Cc, unicode.Bidi_Control) {
		return -1
	}
	return character
}
