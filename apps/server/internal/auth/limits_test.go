package auth_test

import (
	"net/http"
	"testing"
	"time"

	"kalitka/server/internal/apitest"

	"github.com/stretchr/testify/assert"
)

func failSignIns(server *apitest.Server, failureCount int) {
	for range failureCount {
		postCredentials(server, "/auth/signin", email, "wrong password").RequireStatus(http.StatusUnauthorized)
	}
}

func TestSignIn_RefusedFor15MinutesAfterTenFailures(t *testing.T) {
	server := apitest.StartServer(t)
	server.SignUp(email)
	failSignIns(server, 10)

	server.Clock.Advance(15*time.Minute - time.Second)
	body := postCredentials(server, "/auth/signin", email, apitest.Password).RequireError(http.StatusTooManyRequests, "too_many_sign_ins")
	assert.Contains(t, body.Message, "10 in 15 minutes")
	server.Clock.Advance(time.Second)
	postCredentials(server, "/auth/signin", email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestSignIn_LimitsUnknownEmailAlike(t *testing.T) {
	server := apitest.StartServer(t)
	failSignIns(server, 10)

	postCredentials(server, "/auth/signin", "ANNA@example.com", "guess").RequireError(http.StatusTooManyRequests, "too_many_sign_ins")
}

func TestSignIn_LimitSpansInstances(t *testing.T) {
	server := apitest.StartServer(t)
	failSignIns(server, 10)

	postCredentials(server.StartSecondInstance(), "/auth/signin", email, "guess").RequireStatus(http.StatusTooManyRequests)
}

func TestSignIn_LimitHoldsForConcurrentGuesses(t *testing.T) {
	server := apitest.StartServer(t)

	responses := apitest.SendConcurrently(25, func(int) apitest.Response { return postCredentials(server, "/auth/signin", email, "guess") })

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 15}, apitest.CountStatuses(responses))
}

func TestSignIn_SuccessClearsFailures(t *testing.T) {
	server := apitest.StartServer(t)
	server.SignUp(email)
	failSignIns(server, 9)

	postCredentials(server, "/auth/signin", email, apitest.Password).RequireStatus(http.StatusOK)

	failSignIns(server, 10)
}

func TestPasswordLimit_CoversEveryRouteThatChecksPassword(t *testing.T) {
	server, user, token := startConfirmation(t)
	failSignIns(server, 10)

	postCredentials(server, "/auth/signup", email, apitest.Password).RequireStatus(http.StatusTooManyRequests)
	deleteAccount(user, apitest.Password).RequireStatus(http.StatusTooManyRequests)
	server.SubmitForm(confirmationPath, token, apitest.Password).RequireStatus(http.StatusTooManyRequests)
}

func TestReset_LiftsPasswordLimit(t *testing.T) {
	server, _, token := startReset(t)
	failSignIns(server, 10)

	server.SubmitForm(resetPath, token, newPassword).RequireStatus(http.StatusOK)

	postCredentials(server, "/auth/signin", email, newPassword).RequireStatus(http.StatusOK)
}

func TestRequestReset_LimitsKnownAndUnknownEmailToOneAMinute(t *testing.T) {
	server := apitest.StartServer(t)
	server.SignUp(email)

	for _, address := range []string{email, "nobody@example.com"} {
		requestReset(server, address).RequireStatus(http.StatusAccepted)
		requestReset(server, address).RequireError(http.StatusTooManyRequests, "too_many_mails_per_minute")
	}
}

func TestRequestReset_LimitsToTenADay(t *testing.T) {
	server := apitest.StartServer(t)
	for range 10 {
		requestReset(server, email).RequireStatus(http.StatusAccepted)
		server.Clock.Advance(time.Hour)
	}

	assert.Contains(t, requestReset(server, email).RequireError(http.StatusTooManyRequests, "too_many_mails_per_day").Message, "10 such e-mails a day")
	server.Clock.Advance(14 * time.Hour)
	requestReset(server, email).RequireStatus(http.StatusAccepted)
}

func TestResendConfirmation_CountsMailOfSignUp(t *testing.T) {
	user := apitest.StartServer(t).SignUp(email)

	user.Post("/auth/confirmation", nil).RequireError(http.StatusTooManyRequests, "too_many_mails_per_minute")
}

func TestSignUp_AfterDeletionRespectsMailLimit(t *testing.T) {
	server, user, _ := startConfirmation(t)
	deleteAccount(user, apitest.Password).RequireStatus(http.StatusNoContent)

	server.SignUp(email)

	assert.Empty(t, server.DeliverMail())
}
