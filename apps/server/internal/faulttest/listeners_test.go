//go:build linux

package faulttest_test

import (
	"crypto/tls"
	"encoding/pem"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/config"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

const smtpUsername, smtpPassword = "kalitka", "mail secret"

// outageListener drops each new connection while isDown is set.
type outageListener struct {
	net.Listener
	isDown       atomic.Bool
	droppedCount atomic.Int32
}

func createOutageListener(t *testing.T) *outageListener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return &outageListener{Listener: listener}
}

func (l *outageListener) Accept() (net.Conn, error) {
	for {
		connection, err := l.Listener.Accept()
		if err != nil || !l.isDown.Load() {
			return connection, err
		}
		_ = connection.Close()
		l.droppedCount.Add(1)
	}
}

// startBucket serves an S3-compatible bucket, without keep-alive so that an outage reaches every request.
func startBucket(t *testing.T) (*outageListener, config.Storage) {
	t.Helper()
	bucket, listener := apitest.StartBucket(t), createOutageListener(t)
	server := &http.Server{Handler: bucket.Config.Handler}
	server.SetKeepAlivesEnabled(false)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	bucket.Settings.URL = "http://" + listener.Addr().String() + "/uploads"
	return listener, bucket.Settings
}

// mailServer accepts mail only after STARTTLS and authentication.
type mailServer struct {
	*outageListener
	certificatePath string
	mutex           sync.Mutex
	recipients      []string
}

func startMailServer(t *testing.T) *mailServer {
	t.Helper()
	mailbox := &mailServer{outageListener: createOutageListener(t), certificatePath: filepath.Join(t.TempDir(), "root.pem")}
	// httptest provides a self-signed certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	certificate := pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificateSource.Certificate().Raw})
	require.NoError(t, os.WriteFile(mailbox.certificatePath, certificate, 0o600))

	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &mailSession{server: mailbox}, nil }))
	server.TLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	go func() { _ = server.Serve(mailbox) }()
	t.Cleanup(func() { _ = server.Close() })
	return mailbox
}

func (s *mailServer) listRecipients() []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.recipients)
}

type mailSession struct {
	server          *mailServer
	isAuthenticated bool
	recipient       string
}

func (*mailSession) Reset()                   {}
func (*mailSession) Logout() error            { return nil }
func (*mailSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *mailSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if s.isAuthenticated = username == smtpUsername && password == smtpPassword; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *mailSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *mailSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *mailSession) Data(reader io.Reader) error {
	if _, err := io.Copy(io.Discard, reader); err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.recipients = append(s.server.recipients, s.recipient)
	return nil
}
