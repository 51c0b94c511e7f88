//go:build linux

package faulttest_test

import (
	"net"
	"net/http"
	"strconv"
	"syscall"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"

	"github.com/stretchr/testify/require"
)

const email = "anna@example.com"

type object = apitest.Object

// deployment is one server process, its dependencies, and an association whose member owns plot 12.
type deployment struct {
	t *testing.T
	// setup is a server inside the test, on the same database. It creates accounts at a low password
	// cost, and runs no job.
	setup              *apitest.Server
	redis              *process
	redisURL           string
	mail               *mailServer
	temporaryDirectory string
	instance           *process
	// board and member call instance.
	board  *apitest.Board
	member *apitest.Client
}

func startDeployment(t *testing.T, setup *apitest.Server) *deployment {
	t.Helper()
	setup.Clock.Set(time.Now())
	d := &deployment{t: t, setup: setup, mail: startMailServer(t), temporaryDirectory: t.TempDir(), board: setup.CreateBoard()}
	d.member = d.board.AddMember(email, "12")
	// Takes the mail of that sign-up out of the outbox.
	setup.DeliverMail()
	d.redis, d.redisURL = startRedis(t)
	d.instance, d.member.BaseURL = d.startInstance()
	d.board.BaseURL = d.member.BaseURL
	return d
}

// startInstance runs `kalitka serve`, and returns it with its URL.
func (d *deployment) startInstance() (*process, string) {
	d.t.Helper()
	settings, address := d.setup.Dependencies.Config, net.JoinHostPort(reserveAddress(d.t))
	baseURL := "http://" + address
	return startProcess(d.t, &process{
		arguments: []string{binaryPath, "serve"},
		environment: []string{
			"HTTP_ADDRESS=" + address,
			"PUBLIC_URL=" + baseURL,
			"JWT_SECRET=" + settings.JWTSecret,
			"DATABASE_URL=" + settings.Database.URL,
			"REDIS_URL=" + d.redisURL,
			"STORAGE_URL=" + settings.Storage.URL,
			"S3_REGION=" + settings.Storage.Region,
			"S3_ACCESS_KEY=" + settings.Storage.AccessKey,
			"S3_SECRET_KEY=" + settings.Storage.SecretKey,
			"SMTP_HOST=127.0.0.1",
			"SMTP_PORT=" + strconv.Itoa(d.mail.Addr().(*net.TCPAddr).Port),
			"SMTP_USERNAME=" + smtpUsername,
			"SMTP_PASSWORD=" + smtpPassword,
			"MAIL_FROM=kalitka@example.com",
			"SSL_CERT_FILE=" + d.mail.certificatePath,
			"TMPDIR=" + d.temporaryDirectory,
		},
		crashSignal: syscall.SIGKILL,
		isReady: func() bool {
			return apitest.NewClient(d.t, baseURL, "").AllowNetworkError().Get("/readyz").Status == http.StatusOK
		},
	}), baseURL
}

func (d *deployment) sendSignIn() apitest.Response {
	return d.member.Post("/auth/signin", object{"email": email, "password": apitest.Password})
}

func (d *deployment) requireSignInAndReads() {
	d.t.Helper()
	session := apitest.Decode[memberapi.Session](d.sendSignIn())
	require.Len(d.t, apitest.NewClient(d.t, d.member.BaseURL, session.Token).ListPlots(), 1)
}

// queueMail makes the board reply to a new thread, which mails the member.
func (d *deployment) queueMail() {
	d.t.Helper()
	thread := apitest.Decode[memberapi.Thread](d.member.Post("/threads", object{"subject": "Road", "text": "When?"}))
	d.board.Post("/records/threads/"+thread.ID.String()+"/messages", object{"text": "In May"}).RequireStatus(http.StatusCreated)
}

// waitForRecipients returns the recipient of every mail so far, once the outbox is empty.
func (d *deployment) waitForRecipients() []string {
	d.t.Helper()
	waitUntil(d.t, "the outbox is empty", func() bool { return d.countRows("outbox_entries") == 0 })
	return d.mail.listRecipients()
}

// countRows counts the rows of source, a table with an optional WHERE clause.
func (d *deployment) countRows(source string) int {
	d.t.Helper()
	var rowCount int
	require.NoError(d.t, d.setup.DB.Raw("SELECT count(*) FROM "+source).Scan(&rowCount).Error)
	return rowCount
}

// openSocket reconnects as the app does, until the instance at baseURL accepts the member.
func (d *deployment) openSocket(baseURL string) *apitest.Socket {
	d.t.Helper()
	var socket *apitest.Socket
	waitUntil(d.t, "a socket is ready", func() bool {
		socket = apitest.DialSocket(d.t, baseURL)
		var event apitest.Event
		return socket.Connection.WriteJSON(object{"type": "auth", "token": d.member.Token}) == nil &&
			socket.Connection.ReadJSON(&event) == nil && event.Type == memberapi.ServerEventTypeReady
	})
	return socket
}

// requireLiveAccrual stores an accrual, and fails the test unless socket gets its event.
func (d *deployment) requireLiveAccrual(socket *apitest.Socket) {
	d.t.Helper()
	d.board.Put("accruals", apitest.BuildAccrual("live", "12", 1000))
	waitUntil(d.t, "the event arrives", func() bool { return socket.ReadEvent().Type == memberapi.ServerEventTypeAccrualCreated })
}
