package votes

import (
	"fmt"
	"slices"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/batch"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/recordsapi"
)

// Change is a vote that a batch creates or alters.
type Change = batch.Change[recordsapi.VoteRecord]

// ReviseVote returns the vote that results from applying change to stored, and adds the broken rules
// to violations. For a new vote, stored is the zero Vote. The caller counts a vote that has just closed.
func ReviseVote(stored Vote, change Change, now time.Time, violations *apperror.Violations) Vote {
	item := change.Item
	vote := Vote{
		Record: change.Record, Title: item.Title, OpensAt: item.OpensAt, ClosesAt: item.ClosesAt,
		QuorumPct: item.QuorumPct, EligibleCount: item.EligibleCount, Status: item.Status,
		PaperBallotCount: convert.GetOrDefault(item.PaperBallotCount, 0),
		Questions:        convert.MapSlice(item.Questions, buildQuestion), Tally: stored.Tally,
	}
	checkVote(vote, change, violations)
	if stored.isPublished() {
		vote.Questions = keepQuestions(stored.Questions, vote.Questions, change, violations)
		if item.Status == recordsapi.VoteStatusDraft {
			violations.Add(change.GetFieldPath("status"), "vote_not_draft", nil)
		}
	}
	// The platform may not know that the vote has closed, so its "open" is not an error.
	if stored.HasEnded(now) || vote.HasEnded(now) {
		vote.Status = recordsapi.VoteStatusClosed
		// Members see when the vote really closed, never a date that is still to come.
		if vote.ClosesAt.After(now) {
			vote.ClosesAt = now
			if stored.HasEnded(now) {
				vote.ClosesAt = stored.ClosesAt
			}
		}
	}
	return vote
}

// isPublished reports whether members can see the vote.
func (v Vote) isPublished() bool {
	return v.Status == recordsapi.VoteStatusOpen || v.Status == recordsapi.VoteStatusClosed
}

func buildQuestion(item recordsapi.VoteQuestionRecord) Question {
	return Question{
		ID: database.NewID(), ExternalID: item.ExternalID, Text: item.Text,
		PaperCounts: Counts{
			For:     convert.GetOrDefault(item.PaperForCount, 0),
			Against: convert.GetOrDefault(item.PaperAgainstCount, 0),
			Abstain: convert.GetOrDefault(item.PaperAbstainCount, 0),
		},
	}
}

func checkVote(vote Vote, change Change, violations *apperror.Violations) {
	if !vote.ClosesAt.After(vote.OpensAt) {
		violations.Add(change.GetFieldPath("closesAt"), "vote_dates_reversed", nil)
	}
	if vote.PaperBallotCount > vote.EligibleCount {
		violations.Add(change.GetFieldPath("paperBallotCount"), "paper_ballots_exceed_eligible",
			apperror.Params{"PaperBallotCount": vote.PaperBallotCount, "EligibleCount": vote.EligibleCount})
	}
	for index, question := range vote.Questions {
		field := change.GetFieldPath(fmt.Sprintf("questions/%d", index))
		if findQuestionIndex(vote.Questions, question.ExternalID) != index {
			violations.Add(field+"/externalId", "external_id_duplicate", apperror.Params{"ExternalID": question.ExternalID})
		}
		// The total may be lower, because a paper ballot can leave a question blank or spoil it.
		if total := question.PaperCounts.For + question.PaperCounts.Against + question.PaperCounts.Abstain; total > vote.PaperBallotCount {
			violations.Add(field, "paper_counts_exceed_ballots", apperror.Params{"Total": total, "PaperBallotCount": vote.PaperBallotCount})
		}
	}
}

// keepQuestions returns the frozen questions, in their own order, with the paper counts of incoming.
func keepQuestions(frozen, incoming []Question, change Change, violations *apperror.Violations) []Question {
	kept := slices.Clone(frozen)
	isSameSet := len(incoming) == len(frozen)
	for index, question := range incoming {
		keptIndex := findQuestionIndex(kept, question.ExternalID)
		if keptIndex < 0 {
			isSameSet = false
			continue
		}
		if question.Text != kept[keptIndex].Text {
			violations.Add(change.GetFieldPath(fmt.Sprintf("questions/%d/text", index)), "question_text_frozen", nil)
		}
		kept[keptIndex].PaperCounts = question.PaperCounts
	}
	if !isSameSet {
		violations.Add(change.GetFieldPath("questions"), "questions_frozen", nil)
	}
	return kept
}

func findQuestionIndex(questions []Question, externalID string) int {
	return slices.IndexFunc(questions, func(question Question) bool { return question.ExternalID == externalID })
}
