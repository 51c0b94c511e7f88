package server_test

import (
	"testing"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestVoteEvent_HasNoCountsBeforeClose(t *testing.T) {
	seeded := createAssociation(t)
	records := seeded.addRecordSet(1)
	socket := seeded.server.OpenSocket(seeded.owner)

	seeded.board.Put("votes", buildVote(records.externalID, object{
		"paperBallotCount": 3, "eligibleCount": 11,
		"questions": []object{{"externalId": "budget", "text": "Approve the budget?", "paperForCount": 3}},
	}))

	events := socket.CollectEvents()
	require.Len(t, events, 1)
	require.Equal(t, memberapi.ServerEventTypeVoteChanged, events[0].Type)
	assert.NotRegexp(t, `(?i)(for|against|abstain|ballot)Count|quorumMet|ownBallot`, string(events[0].Record))
}

func TestVoteEvent_HasResultsAfterClose(t *testing.T) {
	seeded := createAssociation(t)
	records := seeded.addRecordSet(1)
	socket := seeded.server.OpenSocket(seeded.owner)

	seeded.board.Put("votes", buildVote(records.externalID, object{"status": "closed"}))

	votes := apitest.DecodeRecords[memberapi.Vote](t, socket.CollectEvents(), memberapi.ServerEventTypeVoteChanged)
	require.Len(t, votes, 1)
	assert.Equal(t, new(1), votes[0].BallotCount)
}

func TestVoteEvent_BallotIsNotAnnouncedToOtherMembers(t *testing.T) {
	seeded := createAssociation(t)
	records := seeded.addRecordSet(1)
	neighbour := seeded.board.AddMember("boris@example.com")
	socket := seeded.server.OpenSocket(seeded.owner)

	apitest.Decode[memberapi.Ballot](neighbour.Post("/ballots", records.buildBallot()))

	assert.Empty(t, socket.CollectEvents())
}
