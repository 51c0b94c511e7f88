package auth

import (
	"bytes"
	"crypto/rand"
	"embed"
	"fmt"
	"html/template"

	"kalitka/server/internal/i18n"

	"github.com/labstack/echo/v5"
)

const contentSecurityPolicy = "default-src 'none'; style-src 'nonce-%[1]s'; script-src 'nonce-%[1]s'; img-src data:; " +
	"form-action 'self'; frame-ancestors 'none'; base-uri 'none'"

var (
	//go:embed templates
	templateFiles embed.FS
	pageTemplate  = template.Must(template.ParseFS(templateFiles, "templates/page.gohtml", "templates/page.css"))
)

// page is a form if it has a Token, and a result otherwise.
type page struct {
	// Name prefixes the IDs of the page's title and text.
	Name      string
	Locale    i18n.Locale
	Token     string
	Email     string
	Error     string
	IsSuccess bool
	Nonce     string
}

// Translate renders a message in the page's language.
func (p page) Translate(messageID string) string {
	return i18n.Translate(p.Locale, messageID, map[string]any{"MinLength": minPasswordLength})
}

// IsConfirmationForm tells the two forms apart.
func (p page) IsConfirmationForm() bool {
	return p.Name == emailConfirmation.purpose
}

func renderPage(c *echo.Context, status int, content page) error {
	content.Nonce = rand.Text()
	var body bytes.Buffer
	if err := pageTemplate.Execute(&body, content); err != nil {
		return fmt.Errorf("render page %s: %w", content.Name, err)
	}
	header := c.Response().Header()
	header.Set(echo.HeaderContentSecurityPolicy, fmt.Sprintf(contentSecurityPolicy, content.Nonce))
	// The page's URL holds the token.
	header.Set(echo.HeaderReferrerPolicy, "no-referrer")
	return c.HTMLBlob(status, body.Bytes())
}
