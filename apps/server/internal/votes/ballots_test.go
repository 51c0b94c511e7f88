package votes_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestCastBallot_BecomesOwnBallot(t *testing.T) {
	f := setUp(t)
	vote := f.putVote()

	ballot := f.castBallot(vote, "for", "abstain")

	own := getVote(f.member, vote).OwnBallot
	assert.Equal(t, ballot.ID, own.ID)
	assert.Equal(t, []memberapi.BallotAnswer{{QuestionID: vote.Questions[0].ID, Choice: "for"}, {QuestionID: vote.Questions[1].ID, Choice: "abstain"}}, own.Answers)
}

func TestCastBallot_IsHiddenFromCoOwner(t *testing.T) {
	f := setUp(t)
	f.castBallot(f.putVote(), "for", "for")

	assert.Nil(t, listVotes(f.board.AddMember("boris@example.com", "12"), "")[0].OwnBallot)
}

func TestCastBallot_AcceptsRepeatInAnyOrderAfterClose(t *testing.T) {
	f := setUp(t)
	vote := f.putVote()
	first := f.castBallot(vote, "for", "against")
	f.putVote(object{"status": "closed"})
	slices.Reverse(vote.Questions)

	assert.Equal(t, first.ID, f.castBallot(vote, "against", "for").ID)
}

func TestCastBallot_RefusesDifferentRepeat(t *testing.T) {
	f := setUp(t)
	vote := f.putVote()
	first := f.castBallot(vote, "for", "for")

	f.member.Post("/ballots", buildBallot(vote, "for", "against")).RequireError(http.StatusUnprocessableEntity, "already_voted")

	assert.Equal(t, first.Answers, getVote(f.member, vote).OwnBallot.Answers)
}

func TestCastBallot_RefusesReusedID(t *testing.T) {
	f := setUp(t)
	vote := f.putVote()
	request := apitest.Merge(buildBallot(vote, "against", "against"), object{"id": f.castBallot(vote, "for", "for").ID})

	f.member.Post("/ballots", request).RequireError(http.StatusConflict, "id_reused")
	f.board.AddMember("boris@example.com", "13").Post("/ballots", request).RequireError(http.StatusConflict, "id_reused")
}

func TestCastBallot_RefusesMemberWithoutVotingRight(t *testing.T) {
	f := setUp(t)
	f.board.Put("members", object{"externalId": "anna@example.com", "fullName": "Anna", "canVote": false, "plotExternalIds": []string{}})

	f.member.Post("/ballots", buildBallot(f.putVote(), "for", "for")).RequireError(http.StatusUnprocessableEntity, "no_voting_right")
}

func TestCastBallot_RefusesUnconfirmedEmailInRequestLanguage(t *testing.T) {
	f := setUp(t)
	f.board.PutMember("boris@example.com", "13")
	unconfirmed := f.server.SignUp("boris@example.com").WithHeader("Accept-Language", "ru")

	failure := unconfirmed.Post("/ballots", buildBallot(f.putVote(), "for", "for")).RequireError(http.StatusUnprocessableEntity, "email_unconfirmed")

	assert.Contains(t, failure.Message, "подтвердите")
}

func TestCastBallot_RefusesBeforeOpeningTime(t *testing.T) {
	f := setUp(t)
	vote := f.putVote(object{"opensAt": apitest.StartTime.Add(time.Second)})

	f.member.Post("/ballots", buildBallot(vote, "for", "for")).RequireError(http.StatusUnprocessableEntity, "vote_not_begun")
}

func TestCastBallot_RefusesAtClosingTime(t *testing.T) {
	f := setUp(t)
	vote := f.putVote()
	f.server.Clock.Set(closesAt)

	f.member.Post("/ballots", buildBallot(vote, "for", "for")).RequireError(http.StatusUnprocessableEntity, "vote_closed")
}

func TestCastBallot_RefusesMissingAnswer(t *testing.T) {
	f := setUp(t)

	f.member.Post("/ballots", buildBallot(f.putVote(), "for")).RequireError(http.StatusUnprocessableEntity, "ballot_incomplete")
}

func TestCastBallot_RefusesRepeatedOrUnknownQuestion(t *testing.T) {
	f := setUp(t)
	vote := f.putVote()

	for _, questionID := range []uuid.UUID{vote.Questions[0].ID, uuid.New()} {
		vote.Questions = append(vote.Questions[:2], memberapi.VoteQuestion{ID: questionID})
		f.member.Post("/ballots", buildBallot(vote, "for", "for", "against")).RequireError(http.StatusUnprocessableEntity, "ballot_mismatch")
	}
}

func TestCastBallot_RefusesMemberOfAnotherAssociation(t *testing.T) {
	f := setUp(t)
	outsider := f.server.CreateBoard().AddMember("boris@example.com", "12")

	outsider.Post("/ballots", buildBallot(f.putVote(), "for", "for")).RequireStatus(http.StatusNotFound)
}

func TestCastBallot_NotifiesOnlyTheVoter(t *testing.T) {
	f := setUp(t)
	vote := f.putVote()

	notifications := f.server.RecordNotifications(func() { f.castBallot(vote, "for", "for") })

	require.Len(t, notifications, 1)
	assert.Equal(t, memberapi.ResourceVotes, notifications[0].Resource)
	assert.Equal(t, []uuid.UUID{f.member.GetAccount().ID}, notifications[0].Audience.UserIDs)
}

func TestGetVote_HidesEarlierBallotFromUnconfirmedAccount(t *testing.T) {
	f := setUp(t)
	vote := f.putVote()
	f.castBallot(vote, "for", "for")
	require.NoError(t, f.server.DB.Exec("DELETE FROM users").Error)

	successor := f.server.SignUp("anna@example.com")

	assert.Nil(t, getVote(successor, vote).OwnBallot)
	assert.Nil(t, listVotes(successor, "")[0].OwnBallot)
}

func TestBallot_OutlivesAccountAndRegisterEntry(t *testing.T) {
	f := setUp(t)
	vote := f.putVote()
	f.castBallot(vote, "for", "for")
	require.NoError(t, f.server.DB.Exec("DELETE FROM users").Error)
	f.board.Send(http.MethodDelete, "/records/members/anna@example.com", nil).RequireStatus(http.StatusNoContent)

	restored := f.board.AddMember("anna@example.com", "12")

	restored.Post("/ballots", buildBallot(vote, "against", "against")).RequireError(http.StatusUnprocessableEntity, "already_voted")
}

func TestListBallots_NamesVotersWithoutAnswersWhileOpen(t *testing.T) {
	f := setUp(t)
	f.castBallot(f.putVote(), "for", "against")

	ballots := f.listBallots()

	require.Len(t, ballots, 1)
	assert.Equal(t, "Anna Sokolova", ballots[0].FullName)
	assert.Nil(t, ballots[0].Answers)
}

func TestListBallots_AddsAnswersOnceClosed(t *testing.T) {
	f := setUp(t)
	f.castBallot(f.putVote(), "for", "against")
	f.server.Clock.Set(closesAt)

	expected := []recordsapi.BallotAnswer{{QuestionExternalID: "first", Choice: "for"}, {QuestionExternalID: "second", Choice: "against"}}
	assert.Equal(t, &expected, f.listBallots()[0].Answers)
}

func TestListBallots_HidesVoteOfAnotherAssociation(t *testing.T) {
	f := setUp(t)
	f.putVote()

	f.server.CreateBoard().Get("/records/votes/budget/ballots").RequireStatus(http.StatusNotFound)
}
