package associations

import (
	"context"
	"fmt"
	"strings"
	"unicode"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/pagination"

	"github.com/google/uuid"
)

const minQueryLength = 2

// wordSeparators is the punctuation that people write in several ways or leave out, as in СНТ «Заря-2».
const wordSeparators = `"'«»„“”‘’,.()-–—№#`

var likeEscaper = strings.NewReplacer(`\`, `\\`, "%", `\%`, "_", `\_`)

// ParseQuery returns the words of a search query, without spaces and wordSeparators. It refuses a query that has none.
func ParseQuery(query string) ([]string, error) {
	words := strings.FieldsFunc(query, func(character rune) bool {
		return unicode.IsSpace(character) || strings.ContainsRune(wordSeparators, character)
	})
	var violations apperror.Violations
	if len(words) == 0 {
		violations.Add("q", "field_min_length", apperror.Params{"Limit": minQueryLength})
	}
	return words, violations.Err()
}

// Search returns one page, in name order, of the associations whose name and region contain every
// word of query. The cursor is the ID of the previous page's last row.
func (s *Service) Search(ctx context.Context, query string, cursor *string, limit int) (pagination.Page[memberapi.AssociationSummary], error) {
	var page pagination.Page[memberapi.AssociationSummary]
	words, err := ParseQuery(query)
	if err != nil {
		return page, err
	}
	patterns := convert.MapSlice(words, func(word string) string { return "%" + likeEscaper.Replace(word) + "%" })
	// The bigram index narrows the rows, and LIKE decides. The subqueries run once, not for each row.
	matches := s.db.WithContext(ctx).Table("associations").Select("id, name, region, inn").
		Where(`list_bigrams(search_text) @> (SELECT list_bigrams(fold_search_text(?) COLLATE "C"))`, strings.Join(words, " ")).
		Where("search_text LIKE ALL (ARRAY(SELECT fold_search_text(unnest(?::text[]))))", database.ToArray(patterns))
	if cursor != nil {
		lastID, err := uuid.Parse(*cursor)
		if err != nil {
			return page, pagination.ErrInvalidCursor
		}
		matches = matches.Where("(name COLLATE natural_order, id) > (SELECT name, id FROM associations WHERE id = ?)", lastID)
	}
	if err := matches.Order("name COLLATE natural_order, id").Limit(limit + 1).Find(&page.Rows).Error; err != nil {
		return page, fmt.Errorf("search associations: %w", err)
	}
	if len(page.Rows) > limit {
		page.Rows = page.Rows[:limit]
		page.NextCursor = new(page.Rows[limit-1].ID.String())
	}
	return page, nil
}
