package billing_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"testing"

	"kalitka/server/internal/apitest"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/charmap"
)

func TestPutAccruals_InvalidItemStoresNothingAndIsNamed(t *testing.T) {
	_, board, member := setUp(t)
	for name, scenario := range map[string]struct {
		override                       object
		expectedField, expectedMessage string
	}{
		"missing amount":      {object{"amountKop": nil}, "items/1/amountKop", "required"},
		"fractional amount":   {object{"amountKop": 10.5}, "items/1/amountKop", "integer"},
		"dotted date":         {object{"dueDate": "10.04.2026"}, "items/1/dueDate", "YYYY-MM-DD"},
		"nonexistent date":    {object{"dueDate": "2026-02-31"}, "items/1/dueDate", "YYYY-MM-DD"},
		"unknown plot":        {object{"plotExternalId": "99"}, "items/1/plotExternalId", `"99"`},
		"blank item":          {object{"item": "  "}, "items/1/item", "required"},
		"NUL":                 {object{"item": "a\x00b"}, "items/1/item", "NUL"},
		"misspelled field":    {object{"penaltys": []object{}}, "items/1/penaltys", "Unknown field"},
		"repeated externalId": {object{"externalId": "valid"}, "items/1/externalId", "more than once"},
	} {
		fields := board.SendBatch("accruals", apitest.BuildAccrual("valid", "12", 100), apitest.BuildAccrual("other", "12", 100, scenario.override)).RequireFieldErrors()

		assert.Contains(t, fields[scenario.expectedField], scenario.expectedMessage, "%s: %v", name, fields)
		assert.Empty(t, listAccruals(member, "").Items, name)
	}
}

func encodeRussianBatch(t *testing.T) []byte {
	t.Helper()
	body, err := json.Marshal(object{"items": []object{apitest.BuildAccrual("fee", "12", 100, object{"item": "Взнос", "formulaText": "Тариф"})}})
	require.NoError(t, err)
	return body
}

func TestPutAccruals_RefusesWindows1251(t *testing.T) {
	_, board, _ := setUp(t)
	body, err := charmap.Windows1251.NewEncoder().Bytes(encodeRussianBatch(t))
	require.NoError(t, err)

	board.Send(http.MethodPut, "/records/accruals", body).RequireError(http.StatusUnprocessableEntity, "body_encoding")
}

func TestPutAccruals_AcceptsByteOrderMark(t *testing.T) {
	_, board, member := setUp(t)

	board.Send(http.MethodPut, "/records/accruals", append([]byte("\uFEFF"), encodeRussianBatch(t)...)).RequireStatus(http.StatusOK)

	assert.Equal(t, "Взнос", listAccruals(member, "").Items[0].Item)
}

func TestPutAccruals_ReplayWithOneChangeRewritesThatRowAlone(t *testing.T) {
	server, board, _ := setUp(t)
	loadRowVersions := func() (versions []string) {
		require.NoError(t, server.DB.Raw("SELECT id || ':' || xmin FROM accruals ORDER BY external_id").Scan(&versions).Error)
		return versions
	}
	board.Put("accruals", apitest.BuildAccrual("a", "12", 100), apitest.BuildAccrual("b", "12", 200))
	before := loadRowVersions()

	result := board.Put("accruals", apitest.BuildAccrual("a", "12", 100), apitest.BuildAccrual("b", "12", 250))

	after := loadRowVersions()
	assert.Equal(t, recordsapi.BatchResult{UpdatedCount: 1, UnchangedCount: 1}, result)
	assert.Equal(t, before[0], after[0])
	assert.NotEqual(t, before[1], after[1])
}

func TestPutAccruals_ReplayEmitsNothing(t *testing.T) {
	server, board, _ := setUp(t)
	putBatch := func() { board.Put("accruals", apitest.BuildAccrual("a", "12", 100)) }

	require.Len(t, server.RecordNotifications(putBatch), 1)
	assert.Empty(t, server.RecordNotifications(putBatch))
}

func TestPutAccruals_LargeBatchEmitsOneEvent(t *testing.T) {
	server, board, _ := setUp(t)
	var items []object
	for index := range 1000 {
		items = append(items, apitest.BuildAccrual(fmt.Sprint(index), "12", 100))
	}

	notifications := server.RecordNotifications(func() { board.Put("accruals", items...) })

	require.Len(t, notifications, 1)
	assert.Equal(t, memberapi.ResourceAccruals, notifications[0].Resource)
}

func TestPutAccruals_AcceptsEmptyBatch(t *testing.T) {
	_, board, _ := setUp(t)

	assert.Equal(t, recordsapi.BatchResult{}, board.Put("accruals"))
}

func TestPutAccruals_ReplacesPenaltiesWhole(t *testing.T) {
	_, board, member := setUp(t)
	penalty := object{"from": "2026-07-01", "to": "2026-07-20", "days": 20, "ratePct": "0.1", "amountKop": 7}
	board.Put("accruals", apitest.BuildAccrual("a", "12", 100, object{"penalties": []object{penalty, penalty}}))

	board.Put("accruals", apitest.BuildAccrual("a", "12", 100, object{"penalties": []object{penalty}}))

	assert.EqualValues(t, 107, member.ListPlots()[0].DebtKop)
}

func TestPutAccruals_MovesPenaltiesWithTheirAccrual(t *testing.T) {
	_, board, member := setUp(t)
	penalties := object{"penalties": []object{{"from": "2026-07-01", "to": "2026-07-20", "days": 20, "ratePct": "0.1", "amountKop": 7}}}
	board.Put("accruals", apitest.BuildAccrual("a", "12", 100, penalties))

	board.Put("accruals", apitest.BuildAccrual("a", "47a", 100, penalties))

	plots := member.ListPlots()
	assert.Equal(t, []int64{0, 107}, []int64{plots[0].DebtKop, plots[1].DebtKop})
}

func TestPutAccruals_SameExternalIDStaysInsideEachAssociation(t *testing.T) {
	server, board, member := setUp(t)
	otherBoard := server.CreateBoard()
	otherBoard.PutMember("boris@example.com", "12")
	board.Put("accruals", apitest.BuildAccrual("a", "12", 100))

	otherBoard.Put("accruals", apitest.BuildAccrual("a", "12", 999))

	assert.EqualValues(t, 100, member.ListPlots()[0].DebtKop)
}

func TestPutAccruals_RefusesMovingAllocatedAccrual(t *testing.T) {
	_, board, _ := setUp(t)
	board.Put("accruals", apitest.BuildAccrual("a", "12", 100))
	board.Put("payments", apitest.BuildPayment("p", "12", 100, map[string]int64{"a": 100}))

	assert.Contains(t, board.SendBatch("accruals", apitest.BuildAccrual("a", "47a", 100)).RequireFieldErrors(), "items/0/plotExternalId")
}

func TestPutPayments_RefusesAllocationsAbovePayment(t *testing.T) {
	_, board, _ := setUp(t)
	board.Put("accruals", apitest.BuildAccrual("a", "12", 500))

	fields := board.SendBatch("payments", apitest.BuildPayment("p", "12", 100, map[string]int64{"a": 101})).RequireFieldErrors()

	assert.Contains(t, fields["items/0/allocations"], "101 kopecks")
}

func TestPutPayments_RefusesAllocationToAnotherPlot(t *testing.T) {
	_, board, _ := setUp(t)
	board.Put("accruals", apitest.BuildAccrual("a", "47a", 500))

	fields := board.SendBatch("payments", apitest.BuildPayment("p", "12", 100, map[string]int64{"a": 100})).RequireFieldErrors()

	assert.Contains(t, fields["items/0/allocations/0/accrualExternalId"], "another plot")
}

func TestDeleteAccrual_NamesDependentAllocations(t *testing.T) {
	_, board, _ := setUp(t)
	board.Put("accruals", apitest.BuildAccrual("a", "12", 100))
	board.Put("payments", apitest.BuildPayment("p", "12", 100, map[string]int64{"a": 100}))

	body := board.Send(http.MethodDelete, "/records/accruals/a", nil).RequireError(http.StatusConflict, "record_in_use")

	assert.Contains(t, body.Message, "allocations")
}

func TestDeletePayment_RestoresDebt(t *testing.T) {
	_, board, member := setUp(t)
	board.Put("accruals", apitest.BuildAccrual("a", "12", 100))
	board.Put("payments", apitest.BuildPayment("2026/№1", "12", 100, map[string]int64{"a": 100}))

	board.Send(http.MethodDelete, "/records/payments/2026%2F%E2%84%961", nil).RequireStatus(http.StatusNoContent)

	assert.EqualValues(t, 100, member.ListPlots()[0].DebtKop)
}
