package mail

import (
	"context"
	_ "embed" // For the HTML body's template.
	"errors"
	"fmt"
	"html/template"
	"strings"
	"time"

	"kalitka/server/internal/config"

	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 15 * time.Second

var (
	//go:embed message.gohtml
	htmlSource   string
	htmlTemplate = template.Must(template.New("message").Parse(htmlSource))
)

// SMTPMailer sends each message over a connection of its own.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

// NewSMTPMailer returns a mailer for settings. It does not connect.
func NewSMTPMailer(settings config.SMTP) (*SMTPMailer, error) {
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(smtpTimeout)}
	authType := gomail.SMTPAuthAutoDiscover
	switch settings.TLS {
	case config.TLSImplicit:
		options = append(options, gomail.WithSSL())
	case config.TLSNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		authType = gomail.SMTPAuthPlainNoEnc
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(authType), gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client for %s:%d: %w", settings.Host, settings.Port, err)
	}
	return &SMTPMailer{client: client, from: settings.From}, nil
}

// Send delivers message as plain text with an HTML alternative.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	envelope, err := m.buildEnvelope(message)
	if err != nil {
		return err
	}
	err = m.client.DialAndSendWithContext(ctx, envelope)
	// A failure to close the connection after the server accepted the message must not repeat it.
	if err == nil || envelope.IsDelivered() {
		return nil
	}
	sendError, ok := errors.AsType[*gomail.SendError](err)
	if !ok {
		return fmt.Errorf("connect to SMTP server %s: %w", m.client.ServerAddr(), err)
	}
	// A SendError's text holds the recipient's address, which stays out of the log.
	if sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= 500 {
		return fmt.Errorf("%w with code %d", ErrRecipientRejected, sendError.ErrorCode())
	}
	return fmt.Errorf("SMTP server %s failed with code %d: %s", m.client.ServerAddr(), sendError.ErrorCode(), sendError.Reason)
}

func (m *SMTPMailer) buildEnvelope(message Message) (*gomail.Msg, error) {
	envelope := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := envelope.From(m.from); err != nil {
		return nil, fmt.Errorf("set sender: %w", err)
	}
	if err := envelope.To(message.To.Email); err != nil {
		return nil, fmt.Errorf("%w: the address is malformed", ErrRecipientRejected)
	}
	// A subject can quote a title with line breaks.
	envelope.Subject(strings.Join(strings.Fields(message.Subject), " "))
	envelope.SetGenHeader("Auto-Submitted", "auto-generated")
	envelope.SetBodyString(gomail.TypeTextPlain, message.FormatText())
	if err := envelope.AddAlternativeHTMLTemplate(htmlTemplate, message); err != nil {
		return nil, fmt.Errorf("render HTML body: %w", err)
	}
	return envelope, nil
}
