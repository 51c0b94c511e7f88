package fake

// This file stands in for PostgreSQL's keys, ordering and paging.

import (
	"reflect"
	"slices"
	"strconv"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/batch"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/pagination"

	"github.com/google/uuid"
	"golang.org/x/text/collate"
	"golang.org/x/text/language"
)

// creation is a create request that succeeded, with its result.
type creation struct{ request, result any }

func newRecord() batch.Record {
	return batch.Record{ID: database.NewID()}
}

// createOnce calls create for a new client-generated id, and returns the first result for a repeat.
func createOnce[Result any](user *user, id *uuid.UUID, request any, create func(id uuid.UUID) (Result, error)) (result Result, err error) {
	if id == nil {
		return create(database.NewID())
	}
	if first, isRepeat := user.creations[*id]; isRepeat {
		if !reflect.DeepEqual(first.request, request) {
			return result, apperror.ErrIDReused
		}
		return first.result.(Result), nil
	}
	if result, err = create(*id); err == nil {
		user.creations[*id] = creation{request: request, result: result}
	}
	return result, err
}

// findItem returns the first item that matches, or apperror.ErrNotFound.
func findItem[Item any](items []Item, matches func(Item) bool) (item Item, err error) {
	index := slices.IndexFunc(items, matches)
	if index < 0 {
		return item, apperror.ErrNotFound
	}
	return items[index], nil
}

// sortNewestFirst takes items in the order of their creation, which breaks ties.
func sortNewestFirst[Item any](items []Item, getTime func(Item) time.Time) []Item {
	sorted := append([]Item{}, items...)
	slices.Reverse(sorted)
	slices.SortStableFunc(sorted, func(a, b Item) int { return getTime(b).Compare(getTime(a)) })
	return sorted
}

// selectPage returns one page of items and the next cursor, which is an offset.
func selectPage[Item any](items []Item, cursor *string, limit *int) ([]Item, *string, error) {
	offset, err := strconv.Atoi(convert.GetOrDefault(cursor, "0"))
	if err != nil || offset < 0 {
		return nil, nil, pagination.ErrInvalidCursor
	}
	remaining, pageSize := items[min(offset, len(items)):], convert.GetOrDefault(limit, pagination.DefaultLimit)
	if len(remaining) <= pageSize {
		return remaining, nil, nil
	}
	return remaining[:pageSize], new(strconv.Itoa(offset + pageSize)), nil
}

// compareNaturally orders "2" before "10", as the database's natural_order collation does.
func compareNaturally(a, b string) int {
	return collate.New(language.Russian, collate.Numeric).CompareString(a, b)
}
