package votes

import (
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"
)

// ToAPIVote returns a member's view of a vote that is not a draft. ownBallot may be nil.
// Counts appear only once the vote is closed, and include the paper ballots.
func ToAPIVote(vote Vote, ownBallot *Ballot) memberapi.Vote {
	result := memberapi.Vote{
		ID: vote.ID, Title: vote.Title, OpensAt: vote.OpensAt, ClosesAt: vote.ClosesAt,
		QuorumPct: vote.QuorumPct, EligibleCount: vote.EligibleCount, Status: memberapi.VoteStatus(vote.Status),
	}
	if ownBallot != nil {
		result.OwnBallot = new(ToAPIBallot(*ownBallot))
	}
	for _, question := range vote.Questions {
		result.Questions = append(result.Questions, toAPIQuestion(question, vote.Tally))
	}
	if vote.Tally != nil {
		ballotCount := vote.Tally.BallotCount + vote.PaperBallotCount
		result.BallotCount = &ballotCount
		result.QuorumMet = new(IsQuorumMet(ballotCount, vote.EligibleCount, vote.QuorumPct))
	}
	return result
}

// ToAPIBallot returns a member's view of their own ballot.
func ToAPIBallot(ballot Ballot) memberapi.Ballot {
	return memberapi.Ballot{ID: ballot.ID, VoteID: ballot.VoteID, Answers: ballot.Answers, CastAt: ballot.CastAt}
}

func toAPIQuestion(question Question, tally *Tally) memberapi.VoteQuestion {
	result := memberapi.VoteQuestion{ID: question.ID, Text: question.Text}
	if tally != nil {
		counts := tally.CountsByQuestionID[question.ID]
		result.ForCount = new(counts.For + question.PaperCounts.For)
		result.AgainstCount = new(counts.Against + question.PaperCounts.Against)
		result.AbstainCount = new(counts.Abstain + question.PaperCounts.Abstain)
	}
	return result
}

func toRecordsBallot(vote Vote, ballot Ballot) recordsapi.Ballot {
	result := recordsapi.Ballot{ID: ballot.ID, MemberExternalID: ballot.MemberExternalID, FullName: ballot.FullName, CastAt: ballot.CastAt}
	if vote.Status != recordsapi.VoteStatusClosed {
		return result
	}
	answers := make([]recordsapi.BallotAnswer, len(ballot.Answers))
	for index, answer := range ballot.Answers {
		answers[index] = recordsapi.BallotAnswer{QuestionExternalID: vote.Questions[index].ExternalID, Choice: recordsapi.Choice(answer.Choice)}
	}
	result.Answers = &answers
	return result
}
