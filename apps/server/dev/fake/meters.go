package fake

import (
	"context"
	"slices"
	"time"

	"kalitka/server/internal/clock"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/files"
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

func (s *store) ListMeters(ctx context.Context, _ memberapi.ListMetersRequestObject) (memberapi.ListMetersResponseObject, error) {
	active, archived := []memberapi.Meter{}, []memberapi.Meter{}
	for _, meter := range s.getUser(ctx).member.listMeters() {
		if summary, _ := buildReadingHistory(meter); meter.Archived {
			archived = append(archived, meters.ToAPIMeter(summary))
		} else {
			active = append(active, meters.ToAPIMeter(summary))
		}
	}
	return memberapi.ListMeters200JSONResponse{Items: append(active, archived...)}, nil
}

func (s *store) ListReadings(ctx context.Context, request memberapi.ListReadingsRequestObject) (memberapi.ListReadingsResponseObject, error) {
	meter, err := s.getUser(ctx).member.findMeter(request.Params.MeterID)
	if err != nil {
		return nil, err
	}
	_, history := buildReadingHistory(meter)
	items, nextCursor, err := selectPage(convert.MapSlice(history, meters.ToAPIReading), request.Params.Cursor, request.Params.Limit)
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
	var lastAccepted *meters.Reading
	if summary, _ := buildReadingHistory(meter); summary.LastAccepted != nil {
		lastAccepted = &summary.LastAccepted.Reading
	}
	reading := meter.buildReading(id, value, time.Now(), user.member.association.location)
	if err := meters.CheckSubmission(meter.Meter, lastAccepted, value, reading.Date); err != nil {
		return memberapi.Reading{}, err
	}
	photo, err := s.findUpload(user, request.PhotoID, "photoId")
	if photo != nil {
		reading.PhotoID, err = &photo.ID, files.CheckPhoto(*photo)
	}
	if err != nil {
		return memberapi.Reading{}, err
	}
	meter.readings = slices.DeleteFunc(meter.readings, func(earlier meters.Reading) bool {
		return earlier.Status == memberapi.ReadingStatusSent && earlier.Date.Equal(reading.Date)
	})
	meter.readings = append(meter.readings, reading)
	s.publishChange(user, memberapi.ResourceMeters)
	summary, _ := buildReadingHistory(meter)
	return meters.ToAPIReading(*summary.Latest), nil
}

func (m *meter) buildReading(id uuid.UUID, value decimal.Decimal, submittedAt time.Time, location *time.Location) meters.Reading {
	return meters.Reading{ID: id, Measurement: meters.Measurement{
		MeterID: m.ID, Value: value, Date: clock.GetDate(submittedAt, location), Status: memberapi.ReadingStatusSent, SubmittedAt: submittedAt,
	}}
}
