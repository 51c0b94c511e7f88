package main

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"text/tabwriter"

	"kalitka/server/internal/clock"
	"kalitka/server/internal/database"

	"github.com/oapi-codegen/runtime/types"
)

// maxPageSize is the largest limit that a list accepts.
const maxPageSize = "200"

func (s session) getToday() types.Date {
	return types.Date{Time: clock.GetDate(s.now, s.now.Location())}
}

func (s session) printLine(format string, arguments ...any) error {
	_, err := fmt.Fprintf(s.output, format+"\n", arguments...)
	return err
}

// printTable aligns rows under header. Line breaks and tabs in a cell become spaces.
func (s session) printTable(header []string, rows [][]string) error {
	table := tabwriter.NewWriter(s.output, 0, 0, 2, ' ', 0)
	for _, row := range append([][]string{header}, rows...) {
		for index, cell := range row {
			row[index] = strings.Join(strings.Fields(cell), " ")
		}
		if _, err := fmt.Fprintln(table, strings.Join(row, "\t")); err != nil {
			return err
		}
	}
	return table.Flush()
}

// listAll returns every page of a list. path ends with "?" or "&".
func listAll[Item any](ctx context.Context, s session, path string) ([]Item, error) {
	var items []Item
	query := "limit=" + maxPageSize
	for {
		var page struct {
			Items      []Item
			NextCursor string
		}
		if err := s.api.Call(ctx, http.MethodGet, path+query, nil, &page); err != nil {
			return nil, err
		}
		items = append(items, page.Items...)
		if page.NextCursor == "" {
			return items, nil
		}
		query = "limit=" + maxPageSize + "&cursor=" + page.NextCursor
	}
}

// selectItem returns the item that has id, or the first if id is empty. description names the kind of item.
func selectItem[Item any](items []Item, id, description string, getID func(Item) string) (Item, error) {
	for _, item := range items {
		if id == "" || getID(item) == id {
			return item, nil
		}
	}
	var none Item
	if id == "" {
		return none, fmt.Errorf("there is no %s", description)
	}
	return none, fmt.Errorf("there is no %s with --id %q", description, id)
}

func generateExternalID() string {
	return database.NewID().String()
}
