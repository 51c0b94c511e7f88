//go:build linux

package faulttest_test

import (
	"fmt"
	"net/http"
	"testing"

	"kalitka/server/internal/apitest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestTwoInstances_DeliverEachOthersEvents(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, apitest.StartServer(t))
	_, secondURL := d.startInstance()

	d.requireLiveAccrual(d.openSocket(secondURL))
}

func TestTwoInstances_ShareIPLimit(t *testing.T) {
	t.Parallel()
	const limit = 120
	d := startDeployment(t, apitest.StartServer(t))
	_, secondURL := d.startInstance()
	clients := []*apitest.Client{d.member, apitest.NewClient(t, secondURL, "")}

	allowedCount := 0
	for clients[allowedCount%2].Post("/auth/signin", object{}).Status != http.StatusTooManyRequests {
		allowedCount++
		require.Less(t, allowedCount, 2*limit, "expected one limit for both instances")
	}

	assert.GreaterOrEqual(t, allowedCount, limit)
}

func TestTwoInstances_SendEachMailOnce(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, apitest.StartServer(t))
	d.startInstance()

	var expected []string
	for index := range 20 {
		expected = append(expected, fmt.Sprintf("member%d@example.com", index))
		d.setup.SignUp(expected[index])
	}

	assert.ElementsMatch(t, expected, d.waitForRecipients())
}

func TestTwoInstances_SurvivorRunsJobs(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, apitest.StartServer(t))
	second, _ := d.startInstance()

	second.crash()
	d.queueMail()

	assert.Equal(t, []string{email}, d.waitForRecipients())
}
