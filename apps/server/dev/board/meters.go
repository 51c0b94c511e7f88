package main

import (
	"cmp"
	"context"
	"fmt"
	"math/rand/v2"
	"net/http"

	"kalitka/server/dev/apiclient"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/recordsapi"
	"kalitka/server/internal/register"

	"github.com/shopspring/decimal"
	"github.com/spf13/cobra"
)

const (
	sentReadingsPath   = "/records/readings?status=sent&"
	defaultConsumption = 10
)

func newAddMeterCommand(c *connector) *cobra.Command {
	var meterType, serial string
	command := c.newPlotAction("add-meter", "Register a meter", func(ctx context.Context, s session, plot register.Plot) error {
		record := recordsapi.MeterRecord{
			ExternalID: generateExternalID(), PlotExternalID: plot.ExternalID,
			Type: recordsapi.MeterType(meterType), Serial: cmp.Or(serial, fmt.Sprintf("%08d", rand.IntN(100_000_000))),
		}
		if err := apiclient.PutBatch(ctx, s.api, "meters", record); err != nil {
			return err
		}
		return s.printLine("Added %s meter No. %s to plot %s. Its ID is %s.", record.Type, record.Serial, plot.Number, record.ExternalID)
	})
	command.Flags().StringVar(&meterType, "type", "electricity_single", "electricity_single, electricity_day, electricity_night or water")
	command.Flags().StringVar(&serial, "serial", "", "serial number (default a random one)")
	return command
}

func newEnterReadingCommand(c *connector) *cobra.Command {
	var id, value string
	command := c.newPlotAction("enter-reading", "Enter the board's own reading for today", func(ctx context.Context, s session, plot register.Plot) error {
		meters, err := s.store.listMeters(plot.ID)
		if err != nil {
			return err
		}
		selected, err := selectItem(meters, id, "meter on plot "+plot.Number, func(item meter) string { return item.ExternalID })
		if err != nil {
			return err
		}
		record := recordsapi.ReadingRecord{
			ExternalID: generateExternalID(), MeterExternalID: selected.ExternalID, Date: s.getToday(),
			Value: cmp.Or(value, selected.LastValue.Add(decimal.NewFromInt(defaultConsumption)).String()),
		}
		if err := apiclient.PutBatch(ctx, s.api, "readings", record); err != nil {
			return err
		}
		return s.printLine("Entered %s for meter No. %s on plot %s.", record.Value, selected.Serial, plot.Number)
	})
	command.Flags().StringVar(&id, "id", "", "external ID of the meter (default the plot's first)")
	command.Flags().StringVar(&value, "value", "", "the reading (default 10 above the last accepted one)")
	return command
}

func newListReadingsCommand(c *connector) *cobra.Command {
	return c.newAction("list-readings", "List the readings that await a decision", func(ctx context.Context, s session) error {
		readings, err := listAll[recordsapi.Reading](ctx, s, sentReadingsPath)
		if err != nil {
			return err
		}
		rows := make([][]string, len(readings))
		for index, reading := range readings {
			var photo recordsapi.UploadURL
			if reading.PhotoID != nil {
				if err := s.api.Call(ctx, http.MethodGet, "/records/uploads/"+reading.PhotoID.String()+"/url", nil, &photo); err != nil {
					return err
				}
			}
			author := convert.GetOrDefault(reading.Author, recordsapi.Author{})
			rows[index] = []string{reading.ID.String(), reading.Date.String(), author.Email, reading.MeterExternalID, reading.Value, photo.URL}
		}
		return s.printTable([]string{"ID", "DATE", "E-MAIL", "METER", "VALUE", "PHOTO"}, rows)
	})
}

func newAcceptReadingCommand(c *connector) *cobra.Command {
	return c.newReadingAction("accept-reading", "Accept a reading", recordsapi.ReadingDecision{Status: recordsapi.ReadingDecisionStatusAccepted})
}

func newRejectReadingCommand(c *connector) *cobra.Command {
	var reason string
	command := c.newReadingAction("reject-reading", "Reject a reading", recordsapi.ReadingDecision{Status: recordsapi.ReadingDecisionStatusRejected, Reason: &reason})
	command.Flags().StringVar(&reason, "reason", "Does not match the meter", "reason that the member sees")
	return command
}

// newReadingAction returns an action that posts decision for the reading that --id names.
func (c *connector) newReadingAction(name, summary string, decision recordsapi.ReadingDecision) *cobra.Command {
	var id string
	command := c.newAction(name, summary, func(ctx context.Context, s session) error {
		readings, err := listAll[recordsapi.Reading](ctx, s, sentReadingsPath)
		if err != nil {
			return err
		}
		reading, err := selectItem(readings, id, "sent reading", func(item recordsapi.Reading) string { return item.ID.String() })
		if err != nil {
			return err
		}
		if err := s.api.Call(ctx, http.MethodPost, "/records/readings/"+reading.ID.String()+"/decision", decision, nil); err != nil {
			return err
		}
		return s.printLine("The reading %s of meter %s is %s.", reading.Value, reading.MeterExternalID, decision.Status)
	})
	command.Flags().StringVar(&id, "id", "", "reading (default the newest sent one)")
	return command
}
