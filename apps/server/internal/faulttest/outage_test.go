//go:build linux

package faulttest_test

import (
	"net/http"
	"syscall"
	"testing"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/realtime"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestPostgresRestart_Answers503AndRecovers(t *testing.T) {
	t.Parallel()
	for name, signal := range map[string]syscall.Signal{"fast shutdown": syscall.SIGINT, "immediate shutdown": syscall.SIGQUIT} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			cluster, databaseURL := startPostgres(t)
			d := startDeployment(t, apitest.StartServerOnDatabase(t, databaseURL))
			responseInFlight, _ := d.pauseWrite("applications", beforeCommit, func() apitest.Response {
				return d.member.Post("/applications", object{"kind": "extra_plot", "plotNumbers": "13"})
			})

			cluster.stop(signal)

			for _, response := range []apitest.Response{
				<-responseInFlight, d.member.Get("/plots"), d.sendSignIn(), d.board.SendBatch("plots"), d.member.Get("/readyz"),
			} {
				response.RequireError(http.StatusServiceUnavailable, "unavailable")
			}
			d.member.Get("/healthz").RequireStatus(http.StatusOK)

			cluster.start()

			// The hub reconnects after a second, by when the pool pings each stale connection before use.
			d.openSocket(d.member.BaseURL)
			d.member.Get("/readyz").RequireStatus(http.StatusOK)
			d.requireSignInAndReads()
			d.queueMail()
			waitUntil(t, "the mail arrives", func() bool { return len(d.mail.listRecipients()) == 1 })
		})
	}
}

func TestPostgresRestart_MakesSocketsResynchronize(t *testing.T) {
	t.Parallel()
	cluster, databaseURL := startPostgres(t)
	d := startDeployment(t, apitest.StartServerOnDatabase(t, databaseURL))
	openBeforeOutage := d.openSocket(d.member.BaseURL)

	cluster.crash()

	assert.Equal(t, websocket.CloseServiceRestart, openBeforeOutage.WaitForClose())
	openedDuringOutage := apitest.DialSocket(t, d.member.BaseURL)
	openedDuringOutage.SendToken(d.member.Token)
	assert.NotEqual(t, realtime.CloseUnauthenticated, openedDuringOutage.WaitForClose())

	cluster.start()

	d.requireLiveAccrual(d.openSocket(d.member.BaseURL))
}

func TestRedisOutage_DelaysOnlyMail(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, apitest.StartServer(t))

	d.redis.crash()

	d.requireSignInAndReads()
	d.queueMail()
	require.Empty(t, d.mail.listRecipients())
	d.redis.start()
	assert.Equal(t, []string{email}, d.waitForRecipients())
}

func TestSMTPOutage_DelaysOnlyMail(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, apitest.StartServer(t))

	d.mail.isDown.Store(true)

	d.queueMail()
	waitUntil(t, "a delivery has failed", func() bool { return d.mail.droppedCount.Load() > 0 })
	d.requireSignInAndReads()
	d.mail.isDown.Store(false)
	assert.Equal(t, []string{email}, d.waitForRecipients())
}

func TestStorageOutage_RefusesOnlyFiles(t *testing.T) {
	t.Parallel()
	bucket, settings := startBucket(t)
	d := startDeployment(t, apitest.StartServer(t, apitest.WithStorage(settings)))
	upload := d.member.Upload("receipt.pdf", apitest.SamplePDF)

	bucket.isDown.Store(true)

	d.member.SendUpload("meter.png", apitest.SamplePNG).RequireError(http.StatusServiceUnavailable, "storage_unavailable")
	d.member.GetUploadURL(upload.ID).FollowLink().RequireError(http.StatusServiceUnavailable, "storage_unavailable")
	d.requireSignInAndReads()
	bucket.isDown.Store(false)
	d.member.SendUpload("meter.png", apitest.SamplePNG).RequireStatus(http.StatusCreated)
	assert.Equal(t, apitest.SamplePDF, d.member.GetUploadURL(upload.ID).FollowLink().Body)
}
