package main

import (
	"context"
	"net/http"
	"slices"
	"strings"

	"kalitka/server/dev/apiclient"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/recordsapi"
	"kalitka/server/internal/register"

	"github.com/spf13/cobra"
)

const (
	pendingApplicationsPath = "/records/applications?status=pending&"
	newPlotAreaM2           = "600"
)

func newListApplicationsCommand(c *connector) *cobra.Command {
	return c.newAction("list-applications", "List the pending applications", func(ctx context.Context, s session) error {
		applications, err := listAll[recordsapi.Application](ctx, s, pendingApplicationsPath)
		if err != nil {
			return err
		}
		return s.printTable([]string{"ID", "KIND", "E-MAIL", "PLOTS", "COMMENT"}, convert.MapSlice(applications, func(item recordsapi.Application) []string {
			return []string{item.ID.String(), string(item.Kind), item.Author.Email, item.PlotNumbers, convert.GetOrDefault(item.Comment, "")}
		}))
	})
}

func newApproveApplicationCommand(c *connector) *cobra.Command {
	return c.newApplicationAction("approve-application", "Enter the applicant and the plots in the register, and approve",
		func(ctx context.Context, s session, application recordsapi.Application) (recordsapi.ApplicationDecision, error) {
			memberExternalID, err := registerApplicant(ctx, s, application)
			return recordsapi.ApplicationDecision{Status: recordsapi.ApplicationDecisionStatusApproved, MemberExternalID: &memberExternalID}, err
		})
}

func newRejectApplicationCommand(c *connector) *cobra.Command {
	var reason string
	command := c.newApplicationAction("reject-application", "Reject an application",
		func(context.Context, session, recordsapi.Application) (recordsapi.ApplicationDecision, error) {
			return recordsapi.ApplicationDecision{Status: recordsapi.ApplicationDecisionStatusRejected, Reason: &reason}, nil
		})
	command.Flags().StringVar(&reason, "reason", "The register lists another owner for this plot", "reason that the applicant sees")
	return command
}

// newApplicationAction returns an action that posts the result of decide for the application that --id names.
func (c *connector) newApplicationAction(
	name, summary string, decide func(context.Context, session, recordsapi.Application) (recordsapi.ApplicationDecision, error),
) *cobra.Command {
	var id string
	command := c.newAction(name, summary, func(ctx context.Context, s session) error {
		applications, err := listAll[recordsapi.Application](ctx, s, pendingApplicationsPath)
		if err != nil {
			return err
		}
		application, err := selectItem(applications, id, "pending application", func(item recordsapi.Application) string { return item.ID.String() })
		if err != nil {
			return err
		}
		decision, err := decide(ctx, s, application)
		if err != nil {
			return err
		}
		if err := s.api.Call(ctx, http.MethodPost, "/records/applications/"+application.ID.String()+"/decision", decision, nil); err != nil {
			return err
		}
		return s.printLine("The application of %s for %s is %s.", application.Author.Email, application.PlotNumbers, decision.Status)
	})
	command.Flags().StringVar(&id, "id", "", "application (default the newest pending one)")
	return command
}

// registerApplicant adds the application's plots to its author's register entry, which is new for
// an applicant, and returns the entry's external ID.
func registerApplicant(ctx context.Context, s session, application recordsapi.Application) (string, error) {
	author := application.Author
	member := recordsapi.MemberRecord{
		ExternalID: "application-" + application.ID.String(), Email: &author.Email,
		FullName: convert.GetOrDefault(application.FullName, author.Email), Phone: application.Phone,
	}
	if author.MemberExternalID != nil {
		var err error
		if member, err = s.store.loadMember(*author.MemberExternalID); err != nil {
			return "", err
		}
	}
	plotExternalIDs, err := putMissingPlots(ctx, s, splitPlotNumbers(application.PlotNumbers))
	if err != nil {
		return "", err
	}
	member.PlotExternalIds = append(member.PlotExternalIds, plotExternalIDs...)
	slices.Sort(member.PlotExternalIds)
	member.PlotExternalIds = slices.Compact(member.PlotExternalIds)
	return member.ExternalID, apiclient.PutBatch(ctx, s.api, "members", member)
}

// putMissingPlots returns the external ID for each of numbers, and creates the plots that do not exist.
func putMissingPlots(ctx context.Context, s session, numbers []string) ([]string, error) {
	existing, err := s.store.listPlotsByNumber(numbers)
	if err != nil {
		return nil, err
	}
	externalIDs := convert.MapSlice(existing, func(plot register.Plot) string { return plot.ExternalID })
	var missing []recordsapi.PlotRecord
	for _, number := range numbers {
		if !slices.ContainsFunc(existing, func(plot register.Plot) bool { return plot.Number == number }) {
			plot := recordsapi.PlotRecord{ExternalID: generateExternalID(), Number: number, AreaM2: newPlotAreaM2}
			missing, externalIDs = append(missing, plot), append(externalIDs, plot.ExternalID)
		}
	}
	return externalIDs, apiclient.PutBatch(ctx, s.api, "plots", missing...)
}

// splitPlotNumbers returns the distinct numbers in text such as "31, 32".
func splitPlotNumbers(text string) []string {
	var numbers []string
	for part := range strings.SplitSeq(strings.ReplaceAll(text, ";", ","), ",") {
		if number := strings.TrimSpace(part); number != "" && !slices.Contains(numbers, number) {
			numbers = append(numbers, number)
		}
	}
	return numbers
}
