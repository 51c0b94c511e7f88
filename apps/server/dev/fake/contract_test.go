package fake_test

import (
	"net/http"
	"testing"
	"time"

	"kalitka/server/dev/demo"
	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/realtime"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// contract lists the behaviour that both servers must have. The cases share one server's demo
// records, so each changes only records that no other case reads.
var contract = map[string]func(t *testing.T, baseURL string){
	"SignInRefusesWrongPassword": func(t *testing.T, baseURL string) {
		apitest.NewClient(t, baseURL, "").Post("/auth/signin", apitest.Object{"email": "anna@example.com", "password": "wrong"}).
			RequireError(http.StatusUnauthorized, "invalid_credentials")
	},
	"SignUpRefusesTakenEmail": func(t *testing.T, baseURL string) {
		apitest.NewClient(t, baseURL, "").Post("/auth/signup", apitest.Object{"email": " ANNA@example.com", "password": "another password"}).
			RequireError(http.StatusUnprocessableEntity, "email_taken")
	},
	"RegisterMatchOpensPlotsBeforeConfirmation": func(t *testing.T, baseURL string) {
		maria := signUp(t, baseURL, "maria@example.com")
		assert.Equal(t, "8", maria.ListPlots()[0].Number)
		assert.Nil(t, maria.GetAccount().FullName)
		maria.Post("/ballots", buildBallot(maria, "for")).RequireError(http.StatusUnprocessableEntity, "email_unconfirmed")
	},
	"ApplicantIsRefusedMemberRoutes": func(t *testing.T, baseURL string) {
		signIn(t, baseURL, "pavel").Get("/plots").RequireError(http.StatusForbidden, "members_only")
	},
	"ForeignPlotIsNotFound": func(t *testing.T, baseURL string) {
		plotID := signIn(t, baseURL, "anna").ListPlots()[0].ID
		signIn(t, baseURL, "boris").Get("/accruals?plotId="+plotID.String()).RequireError(http.StatusNotFound, "not_found")
	},
	"UpdateKeepsOtherPreferences": func(t *testing.T, baseURL string) {
		response := signUp(t, baseURL, "preferences@example.com").Send(http.MethodPatch, "/me", apitest.Object{"locale": "ru"})
		account := apitest.Decode[memberapi.Account](response)
		assert.EqualValues(t, "ru", account.Locale)
		assert.True(t, account.NotificationsEnabled)
	},
	"DeletionNeedsPasswordAndEndsSession": func(t *testing.T, baseURL string) {
		user := signUp(t, baseURL, "deleted@example.com")
		user.Send(http.MethodDelete, "/me", apitest.Object{"password": "wrong"}).RequireError(http.StatusUnprocessableEntity, "wrong_password")
		user.Send(http.MethodDelete, "/me", apitest.Object{"password": demo.Password}).RequireStatus(http.StatusNoContent)
		user.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	},
	"SearchOfPunctuationIsRefused": func(t *testing.T, baseURL string) {
		assert.Contains(t, signIn(t, baseURL, "pavel").Get("/associations?q=--").RequireFieldErrors(), "q")
	},
	"MemberCannotApplyToJoin": func(t *testing.T, baseURL string) {
		oleg := signIn(t, baseURL, "oleg")
		request := apitest.Object{"kind": "join", "associationId": oleg.GetAccount().Association.ID, "fullName": "Oleg", "plotNumbers": "3", "phone": "+79001234567"}
		oleg.Post("/applications", request).RequireError(http.StatusUnprocessableEntity, "already_member")
	},
	"SecondJoinApplicationIsRefused": func(t *testing.T, baseURL string) {
		user := signUp(t, baseURL, "applicant@example.com")
		association := apitest.Decode[memberapi.AssociationSummaryList](user.Get("/associations?q=silver")).Items[0]
		request := apitest.Object{"kind": "join", "associationId": association.ID, "fullName": "Ivan", "plotNumbers": "3", "phone": "8 900 123-45-67"}
		assert.Equal(t, new("+79001234567"), apitest.Decode[memberapi.Application](user.Post("/applications", request)).Phone)
		user.Post("/applications", request).RequireError(http.StatusUnprocessableEntity, "application_pending")
	},
	"SecondApplicationForPlotIsRefused": func(t *testing.T, baseURL string) {
		oleg, request := signIn(t, baseURL, "oleg"), apitest.Object{"kind": "extra_plot", "plotNumbers": "7"}
		oleg.Post("/applications", request).RequireStatus(http.StatusCreated)
		oleg.Post("/applications", request).RequireError(http.StatusUnprocessableEntity, "plot_application_pending")
	},
	"OnlyAuthorWithdrawsApplicationOnce": func(t *testing.T, baseURL string) {
		oleg := signIn(t, baseURL, "oleg")
		application := apitest.Decode[memberapi.Application](oleg.Post("/applications", apitest.Object{"kind": "extra_plot", "plotNumbers": "70"}))
		path := "/applications/" + application.ID.String()
		signIn(t, baseURL, "pavel").Send(http.MethodDelete, path, nil).RequireError(http.StatusNotFound, "not_found")
		oleg.Send(http.MethodDelete, path, nil).RequireStatus(http.StatusNoContent)
		oleg.Send(http.MethodDelete, path, nil).RequireError(http.StatusNotFound, "not_found")
	},
	"LowerReadingIsRefused": func(t *testing.T, baseURL string) {
		anna := signIn(t, baseURL, "anna")
		anna.Post("/readings", buildReading(anna, "1519")).RequireError(http.StatusUnprocessableEntity, "reading_too_low")
	},
	"PhotoMustBeImage": func(t *testing.T, baseURL string) {
		anna := signIn(t, baseURL, "anna")
		request := apitest.Merge(buildReading(anna, "1600"), apitest.Object{"photoId": anna.Upload("act.pdf", apitest.SamplePDF).ID})
		anna.Post("/readings", request).RequireError(http.StatusUnprocessableEntity, "photo_not_image")
	},
	"SameDayReadingReplacesSentOne": func(t *testing.T, baseURL string) {
		anna := signIn(t, baseURL, "anna")
		first := apitest.Decode[memberapi.Reading](anna.Post("/readings", buildReading(anna, "1600")))
		anna.Post("/readings", buildReading(anna, "1 534,5")).RequireStatus(http.StatusCreated)
		history := apitest.Decode[memberapi.ReadingList](anna.Get("/readings?meterId=" + first.MeterID.String())).Items
		assert.Equal(t, new("14.5"), history[0].Consumption)
		assert.Equal(t, "1520", history[1].Value)
	},
	"BallotIsFinal": func(t *testing.T, baseURL string) {
		anna := signIn(t, baseURL, "anna")
		ballot := apitest.Decode[memberapi.Ballot](anna.Post("/ballots", buildBallot(anna, "for")))
		anna.Post("/ballots", buildBallot(anna, "against")).RequireError(http.StatusUnprocessableEntity, "already_voted")
		assert.Equal(t, ballot.ID, apitest.Decode[memberapi.Vote](anna.Get("/votes/"+ballot.VoteID.String())).OwnBallot.ID)
	},
	"BallotNeedsVotingRight": func(t *testing.T, baseURL string) {
		boris := signIn(t, baseURL, "boris")
		boris.Post("/ballots", buildBallot(boris, "for")).RequireError(http.StatusUnprocessableEntity, "no_voting_right")
	},
	"ClientIDCreatesOneThread": func(t *testing.T, baseURL string) {
		boris, request := signIn(t, baseURL, "boris"), apitest.Object{"id": uuid.New(), "subject": "Gate", "text": "It sticks"}
		boris.Post("/threads", request).RequireStatus(http.StatusCreated)
		boris.Post("/threads", request).RequireStatus(http.StatusCreated)
		boris.Post("/threads", apitest.Merge(request, apitest.Object{"text": "Other"})).RequireError(http.StatusConflict, "id_reused")
		assert.Len(t, listThreads(boris).Items, 1)
	},
	"EmptyMessageIsRefused": func(t *testing.T, baseURL string) {
		anna := signIn(t, baseURL, "anna")
		anna.Post("/messages", apitest.Object{"threadId": listThreads(anna).Items[0].ID, "text": " "}).
			RequireError(http.StatusUnprocessableEntity, "message_empty")
	},
	"ReadMarkClearsUnreadCount": func(t *testing.T, baseURL string) {
		galina := signIn(t, baseURL, "galina")
		galina.Post("/threads/"+listThreads(galina).Items[0].ID.String()+"/read", nil).RequireStatus(http.StatusNoContent)
		assert.Zero(t, listThreads(galina).UnreadCount)
	},
	"UploadIsServedToItsUploaderOnly": func(t *testing.T, baseURL string) {
		anna := signIn(t, baseURL, "anna")
		upload := anna.Upload("Счёт.png", apitest.SamplePNG)
		assert.Equal(t, apitest.SamplePNG, anna.GetUploadURL(upload.ID).FollowLink().Body)
		signIn(t, baseURL, "boris").GetUploadURL(upload.ID).RequireError(http.StatusNotFound, "not_found")
	},
	"UploadOfTextIsRefused": func(t *testing.T, baseURL string) {
		signIn(t, baseURL, "anna").SendUpload("note.png", []byte("text")).RequireError(http.StatusUnprocessableEntity, "file_type_unsupported")
	},
	"SocketDeliversMessage": func(t *testing.T, baseURL string) {
		oleg := signIn(t, baseURL, "oleg")
		thread := apitest.Decode[memberapi.Thread](oleg.Post("/threads", apitest.Object{"subject": "Well", "text": "No water"}))
		socket := openSocket(t, oleg)
		message := apitest.Decode[memberapi.Message](oleg.Post("/messages", apitest.Object{"threadId": thread.ID, "text": "Still none"}))
		// The real server may still be delivering the thread's first message.
		event := waitForEvent(socket, memberapi.ServerEventTypeMessageCreated)
		if event.ID != message.ID {
			event = waitForEvent(socket, memberapi.ServerEventTypeMessageCreated)
		}
		assert.Contains(t, string(event.Record), "Still none")
	},
	"SocketAnswersPing": func(t *testing.T, baseURL string) {
		socket := openSocket(t, signIn(t, baseURL, "pavel"))
		socket.Send(apitest.Object{"type": "ping"})
		socket.RequireReady()
	},
	"SocketRefusesUnknownToken": func(t *testing.T, baseURL string) {
		socket := apitest.DialSocket(t, baseURL)
		socket.SendToken("unknown")
		assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose())
	},
	"SignOutClosesSocket": func(t *testing.T, baseURL string) {
		pavel := signIn(t, baseURL, "pavel")
		socket := openSocket(t, pavel)
		pavel.Post("/auth/signout", nil).RequireStatus(http.StatusNoContent)
		assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose())
	},
}

func TestContract(t *testing.T) {
	realServer := apitest.StartServer(t)
	realServer.Clock.Set(time.Now().Truncate(time.Second).Add(time.Second))
	fakeURL := startFake(t, 0)
	require.NoError(t, demo.Load(t.Context(), realServer.DB, realServer.URL))

	// The reads come first, while both servers still hold the same records.
	for _, name := range []string{"anna", "boris", "pavel", "galina", "oleg", "stress"} {
		t.Run("ReadsMatch/"+name, func(t *testing.T) {
			assert.Equal(t, readAllRecords(signIn(t, realServer.URL, name)), readAllRecords(signIn(t, fakeURL, name)))
		})
	}
	for name, check := range contract {
		t.Run(name+"/real", func(t *testing.T) { check(t, realServer.URL) })
		t.Run(name+"/fake", func(t *testing.T) { check(t, fakeURL) })
	}
}
