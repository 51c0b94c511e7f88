package main

import (
	"context"
	"strconv"
	"time"

	"kalitka/server/dev/apiclient"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/recordsapi"
	"kalitka/server/internal/votes"

	"github.com/spf13/cobra"
)

func newOpenVoteCommand(c *connector) *cobra.Command {
	vote := recordsapi.VoteRecord{Status: recordsapi.VoteStatusOpen}
	var questions []string
	var duration time.Duration
	command := c.newAction("open-vote", "Open a vote now", func(ctx context.Context, s session) error {
		vote.ExternalID, vote.OpensAt, vote.ClosesAt = generateExternalID(), s.now, s.now.Add(duration)
		for index, text := range questions {
			vote.Questions = append(vote.Questions, recordsapi.VoteQuestionRecord{ExternalID: strconv.Itoa(index + 1), Text: text})
		}
		if err := apiclient.PutBatch(ctx, s.api, "votes", vote); err != nil {
			return err
		}
		return s.printLine("Opened %q until %s. Its ID is %s.", vote.Title, vote.ClosesAt.Format(time.DateTime), vote.ExternalID)
	})
	command.Flags().StringVar(&vote.Title, "title", "Children's playground", "title of the vote")
	command.Flags().StringArrayVar(&questions, "question", []string{"Build a playground by the pond"}, "text of a question; repeat for more")
	command.Flags().DurationVar(&duration, "duration", 7*24*time.Hour, "time until the close, such as 2m or 48h")
	command.Flags().IntVar(&vote.QuorumPct, "quorum", 50, "percentage of the eligible members that makes a quorum")
	command.Flags().IntVar(&vote.EligibleCount, "eligible", 2, "number of eligible members")
	return command
}

func newCloseVoteCommand(c *connector) *cobra.Command {
	var id string
	command := c.newAction("close-vote", "Close a vote now", func(ctx context.Context, s session) error {
		openVotes, err := s.store.listOpenVotes()
		if err != nil {
			return err
		}
		vote, err := selectItem(openVotes, id, "open vote", func(item votes.Vote) string { return item.ExternalID })
		if err != nil {
			return err
		}
		if err := apiclient.PutBatch(ctx, s.api, "votes", buildClosedRecord(vote)); err != nil {
			return err
		}
		return s.printLine("Closed %q.", vote.Title)
	})
	command.Flags().StringVar(&id, "id", "", "external ID of the vote (default the one that closes first)")
	return command
}

func buildClosedRecord(vote votes.Vote) recordsapi.VoteRecord {
	return recordsapi.VoteRecord{
		ExternalID: vote.ExternalID, Title: vote.Title, OpensAt: vote.OpensAt, ClosesAt: vote.ClosesAt, Status: recordsapi.VoteStatusClosed,
		QuorumPct: vote.QuorumPct, EligibleCount: vote.EligibleCount, PaperBallotCount: &vote.PaperBallotCount,
		Questions: convert.MapSlice(vote.Questions, func(question votes.Question) recordsapi.VoteQuestionRecord {
			counts := question.PaperCounts
			return recordsapi.VoteQuestionRecord{
				ExternalID: question.ExternalID, Text: question.Text,
				PaperForCount: &counts.For, PaperAgainstCount: &counts.Against, PaperAbstainCount: &counts.Abstain,
			}
		}),
	}
}
