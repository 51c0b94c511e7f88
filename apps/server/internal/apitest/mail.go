package apitest

import (
	"context"
	"errors"
	"net/http"
	"net/url"
	"sync"
	"time"

	"kalitka/server/internal/mail"

	"github.com/stretchr/testify/require"
)

const (
	jobTimeout      = 30 * time.Second
	jobPollInterval = 20 * time.Millisecond
)

// Mailbox is a mail.Mailer that keeps what it is sent.
type Mailbox struct {
	mutex    sync.Mutex
	messages []mail.Message
	sendErr  error
}

// Send implements mail.Mailer.
func (m *Mailbox) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.sendErr == nil {
		m.messages = append(m.messages, message)
	}
	return m.sendErr
}

// SetError makes every Send return err, until it is called with nil.
func (m *Mailbox) SetError(err error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.sendErr = err
}

// TakeMessages returns the messages that were sent since its last call.
func (m *Mailbox) TakeMessages() []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	messages := m.messages
	m.messages = nil
	return messages
}

// ErrMailServerDown is a temporary failure for Mailbox.SetError.
var ErrMailServerDown = errors.New("the test's mail server is down")

// DeliverMail runs every job once, without Redis, and returns the messages that were sent.
func (s *Server) DeliverMail() []mail.Message {
	s.tb.Helper()
	require.NoError(s.tb, s.RunJobsOnce())
	return s.Mailbox.TakeMessages()
}

// RunJobsOnce runs each periodic job, and then each record job for the IDs that are due.
func (s *Server) RunJobsOnce() error {
	ctx, worker := s.tb.Context(), s.instance.GetWorker()
	var errs []error
	for _, job := range worker.PeriodicJobs {
		errs = append(errs, job.Run(ctx))
	}
	for _, job := range worker.RecordJobs {
		ids, err := job.ListDueIDs(ctx)
		errs = append(errs, err)
		for _, id := range ids {
			errs = append(errs, job.Run(ctx, id))
		}
	}
	return errors.Join(errs...)
}

// WaitForMail returns the messages that the running jobs have sent, once the outbox is empty.
func (s *Server) WaitForMail() []mail.Message {
	s.tb.Helper()
	require.Eventually(s.tb, func() bool {
		var entryCount int64
		return s.DB.Model(&mail.Entry{}).Count(&entryCount).Error == nil && entryCount == 0
	}, jobTimeout, jobPollInterval, "the outbox still has entries")
	return s.Mailbox.TakeMessages()
}

// ReceiveToken delivers the mail, and returns the token of the one link to path.
func (s *Server) ReceiveToken(path string) string {
	s.tb.Helper()
	var tokens []string
	for _, message := range s.DeliverMail() {
		if message.Link == nil {
			continue
		}
		link, err := url.Parse(message.Link.URL)
		require.NoError(s.tb, err)
		if link.Path == path {
			tokens = append(tokens, link.Query().Get("token"))
		}
	}
	require.Len(s.tb, tokens, 1, "links to %s", path)
	return tokens[0]
}

// SubmitForm posts a page's form as a browser does.
func (s *Server) SubmitForm(path, token, password string) Response {
	s.tb.Helper()
	form := url.Values{"token": {token}, "password": {password}}
	return s.NewClient("").WithHeader("Content-Type", "application/x-www-form-urlencoded").Send(http.MethodPost, path, []byte(form.Encode()))
}
