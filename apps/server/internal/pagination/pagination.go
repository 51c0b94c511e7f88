// Package pagination implements keyset paging, newest first.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/convert"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// DefaultLimit is the page size of a request that names none.
const DefaultLimit = 50

// ErrInvalidCursor reports a cursor that no list returned.
var ErrInvalidCursor = apperror.NewFieldError("cursor", "field_cursor")

// Cursor is the sort key of the last row on a page.
type Cursor struct {
	Time time.Time `json:"t"`
	ID   uuid.UUID `json:"id"`
}

// Request selects one page. After is nil for the first.
type Request struct {
	After *Cursor
	Limit int
}

// Page is one page of rows. NextCursor is nil on the last.
type Page[T any] struct {
	Rows       []T
	NextCursor *string
}

// ParseRequest reads the cursor and limit query parameters.
func ParseRequest(cursor *string, limit *int) (Request, error) {
	request := Request{Limit: convert.GetOrDefault(limit, DefaultLimit)}
	if cursor == nil {
		return request, nil
	}
	encoded, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(encoded, &request.After) != nil || request.After == nil {
		return Request{}, ErrInvalidCursor
	}
	return request, nil
}

// Load runs query for one page, ordered by timeColumn and then idColumn, both descending.
// getCursor returns a row's values of those two columns.
func Load[T any](query *gorm.DB, request Request, timeColumn, idColumn string, getCursor func(T) Cursor) (Page[T], error) {
	if request.After != nil {
		query = query.Where("("+timeColumn+", "+idColumn+") < (?, ?)", request.After.Time, request.After.ID)
	}
	// One extra row shows whether another page exists.
	var rows []T
	if err := query.Order(timeColumn + " DESC, " + idColumn + " DESC").Limit(request.Limit + 1).Find(&rows).Error; err != nil {
		return Page[T]{}, fmt.Errorf("load page: %w", err)
	}
	if len(rows) <= request.Limit {
		return Page[T]{Rows: rows}, nil
	}
	rows = rows[:request.Limit]
	encoded, err := json.Marshal(getCursor(rows[len(rows)-1]))
	if err != nil {
		return Page[T]{}, fmt.Errorf("encode cursor: %w", err)
	}
	return Page[T]{Rows: rows, NextCursor: new(base64.RawURLEncoding.EncodeToString(encoded))}, nil
}
