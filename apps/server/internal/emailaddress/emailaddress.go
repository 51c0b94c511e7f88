// Package emailaddress gives every e-mail address one canonical form.
package emailaddress

import (
	"errors"
	"net/mail"
	"strings"

	"golang.org/x/net/idna"
	"golang.org/x/text/unicode/norm"
)

// ErrInvalid reports text that is not a single bare address. It omits the text, which is personal data.
var ErrInvalid = errors.New("not an e-mail address")

// Normalize trims address, applies NFC and lower case, and converts the domain to punycode.
func Normalize(address string) (string, error) {
	lowerCase := strings.ToLower(norm.NFC.String(strings.TrimSpace(address)))
	localPart, domain, _ := strings.Cut(lowerCase, "@")
	asciiDomain, err := idna.Lookup.ToASCII(domain)
	if err != nil || !strings.Contains(asciiDomain, ".") {
		return "", ErrInvalid
	}
	normalized := localPart + "@" + asciiDomain
	if parsed, err := mail.ParseAddress(normalized); err != nil || parsed.Address != normalized {
		return "", ErrInvalid
	}
	return normalized, nil
}
