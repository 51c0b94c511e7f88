package demo_test

import (
	"iter"
	"slices"
	"testing"
	"time"

	"kalitka/server/dev/demo"
	"kalitka/server/internal/convert"

	"github.com/stretchr/testify/require"
)

// iterateLoadTimes covers a leap year in steps of 23 hours, which reach every hour of the day.
func iterateLoadTimes() iter.Seq[time.Time] {
	return func(yield func(time.Time) bool) {
		for now := time.Date(2028, time.January, 1, 0, 0, 0, 0, time.UTC); now.Year() == 2028 && yield(now); {
			now = now.Add(23 * time.Hour)
		}
	}
}

// listPastTimes returns the times of everything that must already have happened.
func listPastTimes(association demo.Association) []time.Time {
	var times []time.Time
	for _, payment := range association.Payments {
		times = append(times, payment.Date.Time)
	}
	for _, reading := range association.Readings {
		times = append(times, reading.Date.Time)
	}
	for _, item := range association.News {
		times = append(times, item.PublishedAt)
	}
	for _, vote := range association.Votes {
		times = append(times, vote.OpensAt)
	}
	for _, account := range association.Accounts {
		for _, submission := range account.Submissions {
			times = append(times, submission.SubmittedAt)
		}
		for _, thread := range account.Threads {
			times = append(times, listMessageTimes(thread)...)
		}
	}
	return times
}

func listMessageTimes(thread demo.Thread) []time.Time {
	return convert.MapSlice(thread.Messages, func(message demo.Message) time.Time { return message.CreatedAt })
}

func TestBuildAssociations_DatesNoHistoryInTheFuture(t *testing.T) {
	for now := range iterateLoadTimes() {
		for _, association := range demo.BuildAssociations(now) {
			require.False(t, slices.ContainsFunc(listPastTimes(association), now.Before), "%s at %s", association.Slug, now)
		}
	}
}

func TestBuildAssociations_OrdersMessagesByTime(t *testing.T) {
	for now := range iterateLoadTimes() {
		for _, association := range demo.BuildAssociations(now) {
			for _, account := range association.Accounts {
				for _, thread := range account.Threads {
					require.True(t, slices.IsSortedFunc(listMessageTimes(thread), time.Time.Compare), "%q at %s", thread.Subject, now)
				}
			}
		}
	}
}
