package fake

import (
	"context"
	"slices"
	"strings"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/clock"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/meters"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// meter holds its readings oldest first, without replaced ones.
type meter struct {
	meters.Meter
	readings []meters.Reading
}

func (m *member) listMeters() []*meter {
	var owned []*meter
	for _, plot := range m.plots {
		owned = append(owned, plot.meters...)
	}
	return owned
}

func (m *member) findMeter(id uuid.UUID) (*meter, error) {
	return findItem(m.listMeters(), func(candidate *meter) bool { return candidate.ID == id })
}

func (m *meter) findLastAccepted() *meters.Reading {
	for _, reading := range slices.Backward(m.readings) {
		if reading.Status == memberapi.ReadingStatusAccepted {
			return &reading
		}
	}
	return nil
}

// buildHistory is the counterpart of the reading_history view. It returns the newest reading first.
func (m *meter) buildHistory() []memberapi.Reading {
	var previous *decimal.Decimal
	history := convert.MapSlice(m.readings, func(reading meters.Reading) memberapi.Reading {
		entry := memberapi.Reading{
			ID: reading.ID, MeterID: m.ID, Value: reading.Value.String(), Date: convert.ToDate(reading.Date),
			Status: reading.Status, PhotoID: reading.PhotoID, Reason: reading.Reason, SubmittedAt: reading.SubmittedAt,
		}
		if previous != nil && reading.Status != memberapi.ReadingStatusRejected && !reading.Value.LessThan(*previous) {
			entry.Consumption = new(reading.Value.Sub(*previous).String())
		}
		if reading.Status == memberapi.ReadingStatusAccepted {
			previous = &reading.Value
		}
		return entry
	})
	slices.Reverse(history)
	return history
}

func (m *meter) buildSummary() memberapi.Meter {
	summary := memberapi.Meter{ID: m.ID, PlotID: m.PlotID, Type: m.Type, Serial: m.Serial, Archived: m.Archived}
	for _, entry := range slices.Backward(m.buildHistory()) {
		summary.LatestReading = &entry
		if entry.Status == memberapi.ReadingStatusAccepted {
			summary.LastAcceptedReading = &entry
		}
	}
	return summary
}

func (s *store) ListMeters(ctx context.Context, _ memberapi.ListMetersRequestObject) (memberapi.ListMetersResponseObject, error) {
	active, archived := []memberapi.Meter{}, []memberapi.Meter{}
	for _, meter := range s.getUser(ctx).member.listMeters() {
		if meter.Archived {
			archived = append(archived, meter.buildSummary())
		} else {
			active = append(active, meter.buildSummary())
		}
	}
	return memberapi.ListMeters200JSONResponse{Items: append(active, archived...)}, nil
}

func (s *store) ListReadings(ctx context.Context, request memberapi.ListReadingsRequestObject) (memberapi.ListReadingsResponseObject, error) {
	meter, err := s.getUser(ctx).member.findMeter(request.Params.MeterID)
	if err != nil {
		return nil, err
	}
	items, nextCursor, err := selectPage(meter.buildHistory(), request.Params.Cursor, request.Params.Limit)
	return memberapi.ListReadings200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (s *store) SubmitReading(ctx context.Context, request memberapi.SubmitReadingRequestObject) (memberapi.SubmitReadingResponseObject, error) {
	user := s.getUser(ctx)
	reading, err := createOnce(user, request.Body.ID, *request.Body, func(id uuid.UUID) (memberapi.Reading, error) {
		return s.addReading(user, id, *request.Body)
	})
	return memberapi.SubmitReading201JSONResponse(reading), err
}

func (s *store) addReading(user *user, id uuid.UUID, request memberapi.ReadingRequest) (memberapi.Reading, error) {
	value, err := meters.ParseValue(request.Value)
	if err != nil {
		return memberapi.Reading{}, err
	}
	meter, err := user.member.findMeter(request.MeterID)
	if err != nil {
		return memberapi.Reading{}, err
	}
	now := time.Now()
	today := clock.GetDate(now, user.member.association.location)
	if err := meters.CheckSubmission(meter.Meter, meter.findLastAccepted(), value, today); err != nil {
		return memberapi.Reading{}, err
	}
	photo, err := s.findAttachment(user, request.PhotoID, "photoId")
	if err != nil {
		return memberapi.Reading{}, err
	}
	if photo != nil && !strings.HasPrefix(string(photo.ContentType), "image/") {
		return memberapi.Reading{}, apperror.NewFieldError("photoId", "photo_not_image")
	}
	meter.readings = slices.DeleteFunc(meter.readings, func(earlier meters.Reading) bool {
		return earlier.Status == memberapi.ReadingStatusSent && earlier.Date.Equal(today)
	})
	meter.readings = append(meter.readings, meters.Reading{
		ID: id, PhotoID: request.PhotoID,
		Measurement: meters.Measurement{Value: value, Date: today, Status: memberapi.ReadingStatusSent, SubmittedAt: now},
	})
	s.publishChange(user, memberapi.ResourceMeters)
	return meter.buildHistory()[0], nil
}
