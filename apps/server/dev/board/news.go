package main

import (
	"context"
	"fmt"
	"time"

	"kalitka/server/dev/apiclient"
	"kalitka/server/internal/recordsapi"

	"github.com/spf13/cobra"
)

const eventTimeLayout = "2006-01-02 15:04"

func newPostNewsCommand(c *connector) *cobra.Command {
	item := recordsapi.NewsItemRecord{Type: recordsapi.NewsTypeAnnouncement}
	var eventAt, place string
	command := c.newAction("post-news", "Post an announcement, or an event with --event-at", func(ctx context.Context, s session) error {
		item.ExternalID, item.PublishedAt, item.Place = generateExternalID(), s.now, &place
		if eventAt != "" {
			parsed, err := time.ParseInLocation(eventTimeLayout, eventAt, s.now.Location())
			if err != nil {
				return fmt.Errorf("--event-at %q is not a time as YYYY-MM-DD hh:mm", eventAt)
			}
			item.Type, item.EventAt = recordsapi.NewsTypeEvent, &parsed
		}
		if err := apiclient.PutBatch(ctx, s.api, "news", item); err != nil {
			return err
		}
		return s.printLine("Posted the %s %q.", item.Type, item.Title)
	})
	command.Flags().StringVar(&item.Title, "title", "New gate code", "title of the item")
	command.Flags().StringVar(&item.Body, "body", "The code of the main gate changes on Monday. Ask the watchman for the new one.", "text of the item")
	command.Flags().StringVar(&eventAt, "event-at", "", `time of the event in the association's zone, as "YYYY-MM-DD hh:mm"`)
	command.Flags().StringVar(&place, "place", "", "place of the event")
	return command
}
