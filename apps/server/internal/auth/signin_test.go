package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"

	"github.com/stretchr/testify/assert"
)

const email = "anna@example.com"

func postCredentials(server *apitest.Server, path, email, password string) apitest.Response {
	return server.NewClient("").Post(path, apitest.Object{"email": email, "password": password})
}

func TestSignUp_MatchesRegisterIgnoringCaseAndSpaces(t *testing.T) {
	server := apitest.StartServer(t)
	server.CreateBoard().PutMember(email, "12")

	session := apitest.Decode[memberapi.Session](postCredentials(server, "/auth/signup", " Anna@Example.COM ", apitest.Password))

	assert.True(t, session.RegisterMatch)
	assert.Equal(t, "12", server.NewClient(session.Token).ListPlots()[0].Number)
}

func TestSignUp_UnknownEmailBecomesApplicant(t *testing.T) {
	session := apitest.Decode[memberapi.Session](postCredentials(apitest.StartServer(t), "/auth/signup", email, apitest.Password))

	assert.False(t, session.RegisterMatch)
}

func TestSignUp_RepeatReturnsSameAccount(t *testing.T) {
	server := apitest.StartServer(t)

	firstAccount := server.SignUp(email).GetAccount()

	assert.Equal(t, firstAccount.ID, server.SignUp(email).GetAccount().ID)
}

func TestSignUp_RefusesTakenEmail(t *testing.T) {
	server := apitest.StartServer(t)
	server.SignUp(email)

	postCredentials(server, "/auth/signup", email, "another password").RequireError(http.StatusUnprocessableEntity, "email_taken")
}

func TestSignUp_CountsPasswordInBytes(t *testing.T) {
	fields := postCredentials(apitest.StartServer(t), "/auth/signup", email, strings.Repeat("я", 37)).RequireFieldErrors()

	assert.Contains(t, fields["password"], "36 Russian letters")
}

func TestSignIn_KeepsSpacesInPassword(t *testing.T) {
	server := apitest.StartServer(t)
	server.SignUp(email)

	postCredentials(server, "/auth/signin", email, apitest.Password+" ").RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestSignIn_AnswersUnknownEmailLikeWrongPassword(t *testing.T) {
	server := apitest.StartServer(t)
	server.SignUp(email)

	wrongPassword := postCredentials(server, "/auth/signin", email, "wrong password").RequireStatus(http.StatusUnauthorized)
	unknownEmail := postCredentials(server, "/auth/signin", "nobody@example.com", "wrong password").RequireStatus(http.StatusUnauthorized)

	assert.Equal(t, wrongPassword.Body, unknownEmail.Body)
}

func TestSignIn_LocalizesError(t *testing.T) {
	client := apitest.StartServer(t).NewClient("").WithHeader("Accept-Language", "ru-RU,ru;q=0.9")

	body := client.Post("/auth/signin", apitest.Object{"email": email, "password": "x"}).RequireError(http.StatusUnauthorized, "invalid_credentials")

	assert.Equal(t, "Неверная почта или пароль", body.Message)
}

func TestSignOut_RevokesOnlyCurrentSession(t *testing.T) {
	server := apitest.StartServer(t)
	phone, tablet := server.SignUp(email), server.SignUp(email)

	phone.Post("/auth/signout", nil).RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestAuthenticate_SessionExpiresAfter180Days(t *testing.T) {
	server := apitest.StartServer(t)
	user := server.SignUp(email)

	server.Clock.Advance(180*24*time.Hour - time.Second)
	user.Get("/me").RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	user.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestGetAccount_WithholdsNameUntilEmailIsConfirmed(t *testing.T) {
	server := apitest.StartServer(t)
	server.CreateBoard().PutMember(email, "12")

	assert.Nil(t, server.SignUp(email).GetAccount().FullName)
}
