//go:build linux

package faulttest_test

import (
	"bytes"
	"fmt"
	"net"
	"os/exec"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

var addressCount atomic.Int32

// reserveAddress returns a free port on a loopback address of its own. Other tests listen and connect
// on 127.0.0.1, so none can take the port while its process is down.
func reserveAddress(t *testing.T) (host, port string) {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", fmt.Sprintf("127.0.1.%d:0", addressCount.Add(1)%250+1))
	require.NoError(t, err)
	host, port, err = net.SplitHostPort(listener.Addr().String())
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	return host, port
}

func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timeout while waiting until %s", description)
	}
}

// process is a child process that can be stopped and started again. It never outlives the test binary.
type process struct {
	arguments   []string
	environment []string
	credential  *syscall.Credential
	// crashSignal ends the process and its children without a clean shutdown.
	crashSignal syscall.Signal
	isReady     func() bool

	t       *testing.T
	command *exec.Cmd
	output  bytes.Buffer
}

// startProcess starts p, and ends it when the test ends.
func startProcess(t *testing.T, p *process) *process {
	t.Helper()
	p.t = t
	t.Cleanup(func() {
		p.crash()
		assert.NotContains(t, p.output.String(), "DATA RACE")
		if t.Failed() {
			t.Logf("output of %s:\n%s", p.arguments[0], p.output.String())
		}
	})
	p.start()
	return p
}

func (p *process) start() {
	p.t.Helper()
	command := exec.Command(p.arguments[0], p.arguments[1:]...) //nolint:noctx // The test's cleanup sends crashSignal.
	command.Env, command.Dir, command.Stdout, command.Stderr = p.environment, "/", &p.output, &p.output
	command.SysProcAttr = &syscall.SysProcAttr{Credential: p.credential, Pdeathsig: p.crashSignal}
	require.NoError(p.t, command.Start())
	p.command = command
	waitUntil(p.t, p.arguments[0]+" is ready", p.isReady)
}

func (p *process) crash() {
	p.stop(p.crashSignal)
}

// stop returns once the process has exited.
func (p *process) stop(signal syscall.Signal) {
	if p.command == nil {
		return
	}
	require.NoError(p.t, p.command.Process.Signal(signal))
	// The exit status only repeats the signal.
	_ = p.command.Wait()
	p.command = nil
}

// startRedis returns a server that loses its data when it stops, and its URL.
func startRedis(t *testing.T) (*process, string) {
	t.Helper()
	host, port := reserveAddress(t)
	address := net.JoinHostPort(host, port)
	return startProcess(t, &process{
		arguments:   []string{"redis-server", "--bind", host, "--port", port, "--save", "", "--dir", t.TempDir()},
		crashSignal: syscall.SIGKILL,
		isReady: func() bool {
			connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", address)
			return err == nil && connection.Close() == nil
		},
	}), "redis://" + address
}
