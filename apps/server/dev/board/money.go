package main

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"kalitka/server/dev/apiclient"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/recordsapi"
	"kalitka/server/internal/register"

	"github.com/spf13/cobra"
)

// defaultAdvanceKop is the payment for a plot that has no debt.
const defaultAdvanceKop = 1000_00

// newPlotAction returns an action on the plot that --plot names.
func (c *connector) newPlotAction(name, summary string, run func(ctx context.Context, s session, plot register.Plot) error) *cobra.Command {
	var number string
	command := c.newAction(name, summary, func(ctx context.Context, s session) error {
		plot, err := s.store.findPlot(number)
		if err != nil {
			return err
		}
		return run(ctx, s, plot)
	})
	command.Flags().StringVar(&number, "plot", "", "plot number (default the first whose owner has an account)")
	return command
}

func newPostAccrualCommand(c *connector) *cobra.Command {
	var amount, item, category string
	var dueInDays int
	command := c.newPlotAction("post-accrual", "Post an accrual for this month", func(ctx context.Context, s session, plot register.Plot) error {
		amountKop, err := parseRoubles(amount)
		if err != nil {
			return err
		}
		err = apiclient.PutBatch(ctx, s.api, "accruals", recordsapi.AccrualRecord{
			ExternalID: generateExternalID(), PlotExternalID: plot.ExternalID, Item: item, Category: new(recordsapi.AccrualCategory(category)),
			AmountKop: amountKop, Period: s.getToday(), DueDate: convert.ToDate(s.getToday().AddDate(0, 0, dueInDays)),
			FormulaText: "A fixed sum for each plot",
		})
		if err != nil {
			return err
		}
		return s.printLine("Posted %q, %s, to plot %s.", item, formatRoubles(amountKop), plot.Number)
	})
	command.Flags().StringVar(&amount, "amount", "500", "roubles; negative for a recalculation")
	command.Flags().StringVar(&item, "item", "Waste collection", "what the accrual is for")
	command.Flags().StringVar(&category, "category", "other", "membership, target, electricity, water or other")
	command.Flags().IntVar(&dueInDays, "due-in-days", 30, "days until the due date; negative for an overdue accrual")
	return command
}

func newPostPaymentCommand(c *connector) *cobra.Command {
	var amount, source string
	command := c.newPlotAction("post-payment", "Post a payment, allocated to the oldest debts", func(ctx context.Context, s session, plot register.Plot) error {
		debts, err := s.store.listDebts(plot.ID)
		if err != nil {
			return err
		}
		amountKop := cmp.Or(sumDebts(debts), defaultAdvanceKop)
		if amount != "" {
			if amountKop, err = parseRoubles(amount); err != nil {
				return err
			}
		}
		if amountKop <= 0 {
			return fmt.Errorf("--amount %q must be greater than 0", amount)
		}
		// A recalculation lowers the plot's debt, so the payment must not settle more than that debt.
		allocatedKop := min(amountKop, sumDebts(debts))
		err = apiclient.PutBatch(ctx, s.api, "payments", recordsapi.PaymentRecord{
			ExternalID: generateExternalID(), PlotExternalID: plot.ExternalID, Date: s.getToday(),
			AmountKop: amountKop, Source: source, Allocations: new(allocatePayment(allocatedKop, debts)),
		})
		if err != nil {
			return err
		}
		return s.printLine("Posted %s to plot %s: %s to debts, %s as an advance.",
			formatRoubles(amountKop), plot.Number, formatRoubles(allocatedKop), formatRoubles(amountKop-allocatedKop))
	})
	command.Flags().StringVar(&amount, "amount", "", "roubles (default the plot's debt, or 1000 if it has none)")
	command.Flags().StringVar(&source, "source", "QR payment", "how the member paid")
	return command
}

// sumDebts returns 0 for an overpaid plot.
func sumDebts(debts []debt) int64 {
	var totalKop int64
	for _, debt := range debts {
		totalKop += debt.OutstandingKop
	}
	return max(totalKop, 0)
}

func allocatePayment(amountKop int64, debts []debt) []recordsapi.AllocationRecord {
	allocations := []recordsapi.AllocationRecord{}
	for _, debt := range debts {
		if partKop := min(amountKop, debt.OutstandingKop); partKop > 0 {
			allocations = append(allocations, recordsapi.AllocationRecord{AccrualExternalID: debt.ExternalID, AmountKop: partKop})
			amountKop -= partKop
		}
	}
	return allocations
}

func newPostDocumentCommand(c *connector) *cobra.Command {
	var title string
	var isMissing bool
	command := c.newPlotAction("post-document", "Mark a paper document as received today, adding it if it is new", func(ctx context.Context, s session, plot register.Plot) error {
		documents, err := s.store.listDocuments(plot.ID)
		if err != nil {
			return err
		}
		record := recordsapi.DocumentRecord{ExternalID: generateExternalID(), PlotExternalID: plot.ExternalID, Title: strings.TrimSpace(title)}
		if index := slices.IndexFunc(documents, func(document register.Document) bool { return document.Title == record.Title }); index >= 0 {
			record.ExternalID = documents[index].ExternalID
		}
		state := "missing"
		if !isMissing {
			state, record.ReceivedAt = "received", new(s.getToday())
		}
		if err := apiclient.PutBatch(ctx, s.api, "documents", record); err != nil {
			return err
		}
		return s.printLine("Marked %q of plot %s as %s.", record.Title, plot.Number, state)
	})
	command.Flags().StringVar(&title, "title", "Land register extract", "title of the document")
	command.Flags().BoolVar(&isMissing, "missing", false, "mark it as missing instead")
	return command
}
