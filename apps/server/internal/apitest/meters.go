package apitest

import (
	"kalitka/server/internal/memberapi"

	"github.com/google/uuid"
)

// BuildMeter returns a valid meter item whose serial is externalID.
func BuildMeter(externalID, plotNumber string, overrides ...Object) Object {
	return Merge(Object{"externalId": externalID, "plotExternalId": plotNumber, "type": "electricity_single", "serial": externalID}, overrides...)
}

// BuildReading returns a valid item for one of the board's own readings.
func BuildReading(externalID, meterExternalID, value, date string) Object {
	return Object{"externalId": externalID, "meterExternalId": meterExternalID, "value": value, "date": date}
}

// ListMeters returns the member's meters.
func (c *Client) ListMeters() []memberapi.Meter {
	c.tb.Helper()
	return Decode[memberapi.MeterList](c.Get("/meters")).Items
}

// ListReadings returns the first page of a meter's history.
func (c *Client) ListReadings(meterID uuid.UUID) []memberapi.Reading {
	c.tb.Helper()
	return Decode[memberapi.ReadingList](c.Get("/readings?meterId=" + meterID.String())).Items
}

// SendReading calls POST /readings.
func (c *Client) SendReading(meterID uuid.UUID, value string, overrides ...Object) Response {
	c.tb.Helper()
	return c.Post("/readings", Merge(Object{"meterId": meterID, "value": value}, overrides...))
}

// SubmitReading submits a reading that must be stored.
func (c *Client) SubmitReading(meterID uuid.UUID, value string, overrides ...Object) memberapi.Reading {
	c.tb.Helper()
	return Decode[memberapi.Reading](c.SendReading(meterID, value, overrides...))
}

// AcceptReading sends the decision to accept a reading.
func (b *Board) AcceptReading(readingID uuid.UUID) Response {
	b.tb.Helper()
	return b.Post("/records/readings/"+readingID.String()+"/decision", Object{"status": "accepted"})
}

// RejectReading sends the decision to reject a reading.
func (b *Board) RejectReading(readingID uuid.UUID, reason string) Response {
	b.tb.Helper()
	return b.Post("/records/readings/"+readingID.String()+"/decision", Object{"status": "rejected", "reason": reason})
}
