package mail_test

import (
	"bytes"
	"io"
	"mime"
	"mime/multipart"
	"net"
	netmail "net/mail"
	"testing"

	"kalitka/server/internal/config"
	"kalitka/server/internal/i18n"
	"kalitka/server/internal/mail"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const email = "anna@example.com"

// smtpSession accepts one message for each connection.
type smtpSession struct {
	received     chan []byte
	recipientErr error
}

func (smtpSession) Reset()                                 {}
func (smtpSession) Logout() error                          { return nil }
func (smtpSession) Mail(string, *smtp.MailOptions) error   { return nil }
func (s smtpSession) Rcpt(string, *smtp.RcptOptions) error { return s.recipientErr }

func (s smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.received <- content
	return err
}

// startSMTPServer listens on loopback, without TLS, and returns a mailer that points at it.
func startSMTPServer(t *testing.T, tlsMode string, session smtpSession) *mail.SMTPMailer {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	mailer, err := mail.NewSMTPMailer(config.SMTP{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, TLS: tlsMode, From: "Kalitka <kalitka@example.com>",
	})
	require.NoError(t, err)
	return mailer
}

type receivedMail struct {
	header  netmail.Header
	subject string
	// bodies holds the plain text, and then the HTML.
	bodies []string
}

func sendOverSMTP(t *testing.T, message mail.Message) receivedMail {
	session := smtpSession{received: make(chan []byte, 1)}
	message.To = mail.Recipient{Email: email, Locale: i18n.Russian}
	require.NoError(t, startSMTPServer(t, config.TLSNone, session).Send(t.Context(), message))

	parsed, err := netmail.ReadMessage(bytes.NewReader(<-session.received))
	require.NoError(t, err)
	received := receivedMail{header: parsed.Header}
	received.subject, err = new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	require.NoError(t, err)
	_, params, err := mime.ParseMediaType(parsed.Header.Get("Content-Type"))
	require.NoError(t, err)
	parts := multipart.NewReader(parsed.Body, params["boundary"])
	for range 2 {
		part, err := parts.NextPart()
		require.NoError(t, err)
		body, err := io.ReadAll(part)
		require.NoError(t, err)
		received.bodies = append(received.bodies, string(body))
	}
	return received
}

func TestSMTPMailer_DeliversRussianTextAndLink(t *testing.T) {
	const subject, link = "Восстановление пароля в «Калитке», приложении товарищества", "https://kalitka.example/reset-password?token=ABC"

	received := sendOverSMTP(t, mail.Message{Subject: subject, Paragraphs: []string{"Здравствуйте"}, Link: &mail.Link{Label: "Открыть", URL: link}})

	assert.Equal(t, subject, received.subject)
	assert.Contains(t, received.header.Get("To"), email)
	for _, body := range received.bodies {
		assert.Contains(t, body, "Здравствуйте")
		assert.Contains(t, body, link)
	}
}

func TestSMTPMailer_KeepsUserTextAsText(t *testing.T) {
	received := sendOverSMTP(t, mail.Message{Subject: "Gate\r\nBcc: boris@example.com", Paragraphs: []string{"<b>Fee</b>"}})

	assert.Equal(t, "Gate Bcc: boris@example.com", received.subject)
	assert.Empty(t, received.header.Get("Bcc"))
	assert.Contains(t, received.bodies[1], "&lt;b&gt;Fee&lt;/b&gt;")
}

func TestSMTPMailer_TellsPermanentRejectionFromTemporary(t *testing.T) {
	send := func(code int) error {
		session := smtpSession{recipientErr: &smtp.SMTPError{Code: code, Message: "refused " + email}}
		return startSMTPServer(t, config.TLSNone, session).Send(t.Context(), mail.Message{To: mail.Recipient{Email: email}})
	}

	require.ErrorIs(t, send(550), mail.ErrRecipientRejected)
	temporaryErr := send(451)
	require.ErrorContains(t, temporaryErr, "451")
	require.NotErrorIs(t, temporaryErr, mail.ErrRecipientRejected)
	assert.NotContains(t, temporaryErr.Error(), email)
}

func TestSMTPMailer_NeverFallsBackToPlainText(t *testing.T) {
	for _, tlsMode := range []string{config.TLSStart, config.TLSImplicit} {
		session := smtpSession{received: make(chan []byte, 1)}

		err := startSMTPServer(t, tlsMode, session).Send(t.Context(), mail.Message{To: mail.Recipient{Email: email}})

		require.Error(t, err, tlsMode)
		assert.Empty(t, session.received, tlsMode)
	}
}
