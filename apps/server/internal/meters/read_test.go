package meters_test

import (
	"strconv"
	"testing"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/memberapi"

	"github.com/stretchr/testify/assert"
)

func TestListMeters_OrdersDayBeforeNightAndArchivedLast(t *testing.T) {
	dayRegister := apitest.BuildMeter("t1", "12", object{"type": "electricity_day", "serial": "0421"})
	nightRegister := apitest.BuildMeter("t2", "12", object{"type": "electricity_night", "serial": "0421"})
	for _, registers := range [][]object{{dayRegister, nightRegister}, {nightRegister, dayRegister}} {
		f := setUp(t)
		f.board.Put("meters", apitest.BuildMeter("main", "12", object{"archived": true}), apitest.BuildMeter("well", "12", object{"type": "water"}))
		f.board.Put("meters", registers...)

		meters := f.member.ListMeters()

		types := convert.MapSlice(meters, func(meter memberapi.Meter) string { return string(meter.Type) })
		assert.Equal(t, []string{"electricity_day", "electricity_night", "water", "electricity_single"}, types)
		assert.True(t, meters[3].Archived)
	}
}

func TestListMeters_ShowsLatestBesideLastAccepted(t *testing.T) {
	f := setUp(t)
	f.board.Put("readings", apitest.BuildReading("entered-late", "main", "1400", "2026-11-11"))
	f.member.SubmitReading(f.meterID, "15340")
	sent := f.member.SubmitReading(f.meterID, "1534")

	meter := f.member.ListMeters()[0]

	assert.Equal(t, "1520", meter.LastAcceptedReading.Value)
	assert.Equal(t, &sent, meter.LatestReading)
}

func TestListReadings_OmitsConsumptionOfFirstLowerAndRejected(t *testing.T) {
	f := setUp(t)
	f.board.Put("readings", apitest.BuildReading("lower", "main", "1500", "2026-12-20"), apitest.BuildReading("next", "main", "1510,25", "2027-01-01"))
	f.board.RejectReading(f.member.SubmitReading(f.meterID, "15340").ID, "Typo")
	f.member.SubmitReading(f.meterID, "1534")

	consumptions := convert.MapSlice(f.member.ListReadings(f.meterID), func(reading memberapi.Reading) *string { return reading.Consumption })

	assert.Equal(t, []*string{new("23.75"), nil, new("10.25"), nil, nil}, consumptions)
}

func TestListReadings_PagesWithinOneDate(t *testing.T) {
	f := setUp(t)
	f.board.Put("readings", apitest.BuildReading("correction", "main", "1521", "2026-12-11"))
	path := "/readings?limit=1&meterId=" + f.meterID.String()

	firstPage := apitest.Decode[memberapi.ReadingList](f.member.Get(path))
	lastPage := apitest.Decode[memberapi.ReadingList](f.member.Get(path + "&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []string{"1521", "1520"}, []string{firstPage.Items[0].Value, lastPage.Items[0].Value})
	assert.Nil(t, lastPage.NextCursor)
}

func TestReads_RunFixedNumberOfStatements(t *testing.T) {
	f := setUp(t)
	readEverything := func() {
		f.member.ListMeters()
		f.getHistory()
		f.listSubmissions("")
	}
	expectedCount := f.server.CountStatements(readEverything)
	for index := range 5 {
		f.board.Put("meters", apitest.BuildMeter(strconv.Itoa(index), "12"))
		f.server.Clock.Advance(day)
		for _, meter := range f.member.ListMeters() {
			f.member.SubmitReading(meter.ID, "1534")
		}
	}

	assert.Equal(t, expectedCount, f.server.CountStatements(readEverything))
}
