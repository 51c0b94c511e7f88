package meters

import (
	"context"
	"fmt"

	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/pagination"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/register"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// MeterSummary is a meter with its newest readings. Either is nil if the meter has none.
type MeterSummary struct {
	Meter
	LastAccepted *HistoryEntry
	Latest       *HistoryEntry
}

// newestEntriesQuery selects each meter's latest and last accepted reading, the older one first.
const newestEntriesQuery = `
	SELECT entry.* FROM meters
	CROSS JOIN LATERAL (
		(SELECT * FROM reading_history WHERE meter_id = meters.id AND status = 'accepted' ORDER BY ` + newestFirst + ` LIMIT 1)
		UNION ALL
		(SELECT * FROM reading_history WHERE meter_id = meters.id AND NOT is_replaced ORDER BY ` + newestFirst + ` LIMIT 1)
	) AS entry
	WHERE ` + register.OwnedPlotCondition + `
	ORDER BY entry.date, entry.sort_id`

// ListMeters returns the meters of the user's plots, archived ones last.
func (s *Service) ListMeters(ctx context.Context, user principal.User) ([]MeterSummary, error) {
	db := s.db.WithContext(ctx)
	var meters []Meter
	// The type names sort as members expect: day, night, single, water.
	err := db.Joins("JOIN plots ON plots.id = meters.plot_id").Where(register.OwnedPlotCondition, user.MemberID).
		Order("archived, plots.number, plots.id, type, serial, meters.id").Find(&meters).Error
	if err != nil {
		return nil, fmt.Errorf("list meters of member %s: %w", user.MemberID, err)
	}
	var entries []HistoryEntry
	if err := db.Raw(newestEntriesQuery, user.MemberID).Find(&entries).Error; err != nil {
		return nil, fmt.Errorf("load newest readings of member %s: %w", user.MemberID, err)
	}
	latest, lastAccepted := map[uuid.UUID]*HistoryEntry{}, map[uuid.UUID]*HistoryEntry{}
	for _, entry := range entries {
		latest[entry.MeterID] = &entry
		if entry.Status == memberapi.ReadingStatusAccepted {
			lastAccepted[entry.MeterID] = &entry
		}
	}
	summaries := make([]MeterSummary, len(meters))
	for index, meter := range meters {
		summaries[index] = MeterSummary{Meter: meter, LastAccepted: lastAccepted[meter.ID], Latest: latest[meter.ID]}
	}
	return summaries, nil
}

// ListHistory returns one page of a meter's readings, newest first.
func (s *Service) ListHistory(ctx context.Context, user principal.User, meterID uuid.UUID, request pagination.Request) (pagination.Page[HistoryEntry], error) {
	db := s.db.WithContext(ctx)
	if _, err := findOwnedMeter(db, user, meterID); err != nil {
		return pagination.Page[HistoryEntry]{}, err
	}
	return pagination.Load(db.Where("meter_id = ? AND NOT is_replaced", meterID), request, "date", "sort_id",
		func(entry HistoryEntry) pagination.Cursor {
			return pagination.Cursor{Time: entry.Date, ID: entry.SortID}
		})
}

func findOwnedMeter(tx *gorm.DB, user principal.User, meterID uuid.UUID) (*Meter, error) {
	return findRequired[Meter](tx.Where("id = ?", meterID).Where(register.OwnedPlotCondition, user.MemberID))
}
