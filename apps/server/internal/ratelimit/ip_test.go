package ratelimit_test

import (
	"fmt"
	"net"
	"net/http"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/server"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const requestLimit = 120

// startServer stops Redis's clock, so that the allowance does not refill during a test.
func startServer(t *testing.T, options ...apitest.Option) *apitest.Server {
	instance := apitest.StartServer(t, options...)
	instance.Redis.SetTime(apitest.StartTime)
	return instance
}

// sendFrom makes a request that counts against the limit, and is otherwise a 401.
func sendFrom(instance *apitest.Server, forwardedFor string) apitest.Response {
	return instance.NewClient("").WithHeader("X-Forwarded-For", forwardedFor).Post("/auth/signout", nil)
}

// exhaustLimit fills the request's index into addressFormat.
func exhaustLimit(instance *apitest.Server, addressFormat string) {
	for index := range requestLimit {
		sendFrom(instance, fmt.Sprintf(addressFormat, index)).RequireStatus(http.StatusUnauthorized)
	}
}

// proxiedClient is one client behind the trusted proxy, which prepends a new address to each request.
const proxiedClient = "198.51.100.%d, 192.0.2.1"

func TestIPLimit_RefusesForOneMinuteOnEveryInstance(t *testing.T) {
	instance := startServer(t)
	exhaustLimit(instance, proxiedClient)

	body := sendFrom(instance.StartSecondInstance(), "192.0.2.1").RequireError(http.StatusTooManyRequests, "too_many_requests")

	assert.Contains(t, body.Message, "120 a minute")
	instance.Redis.SetTime(apitest.StartTime.Add(time.Minute))
	sendFrom(instance, "192.0.2.1").RequireStatus(http.StatusUnauthorized)
}

func TestIPLimit_SparesOtherClientsAndRoutes(t *testing.T) {
	instance := startServer(t)

	exhaustLimit(instance, proxiedClient)

	sendFrom(instance, "192.0.2.2").RequireStatus(http.StatusUnauthorized)
	instance.NewClient("").WithHeader("X-Forwarded-For", "192.0.2.1").Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestIPLimit_IgnoresHeaderWithoutTrustedProxy(t *testing.T) {
	instance := startServer(t, func(dependencies *server.Dependencies) { dependencies.Config.TrustedProxies = nil })

	exhaustLimit(instance, "192.0.2.%d")

	sendFrom(instance, "192.0.2.200").RequireStatus(http.StatusTooManyRequests)
}

func TestIPLimit_GroupsIPv6Subscriber(t *testing.T) {
	instance := startServer(t)

	exhaustLimit(instance, "2001:db8::%d")

	sendFrom(instance, "2001:db8::ffff").RequireStatus(http.StatusTooManyRequests)
}

func TestIPLimit_AllowsSignInWhileRedisDoesNotAnswer(t *testing.T) {
	// The listener completes connections and never reads them.
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, listener.Close()) })
	instance := startServer(t, func(dependencies *server.Dependencies) {
		dependencies.Config.RedisURL = "redis://" + listener.Addr().String()
	})
	instance.SignUp("anna@example.com")

	response := instance.NewClient("").Post("/auth/signin", apitest.Object{"email": "anna@example.com", "password": apitest.Password})

	response.RequireStatus(http.StatusOK)
}
