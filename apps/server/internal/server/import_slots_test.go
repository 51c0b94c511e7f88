package server_test

import (
	"net/http"
	"runtime"
	"strconv"
	"testing"

	"kalitka/server/internal/apitest"

	"github.com/stretchr/testify/assert"
)

// buildLargeBatch exceeds the size from which a request needs an import slot.
func buildLargeBatch(plotNumber string) []object {
	items := make([]object, 500)
	for index := range items {
		items[index] = apitest.BuildAccrual(strconv.Itoa(index), plotNumber, 100)
	}
	return items
}

func TestImports_BeyondTheSlotsWaitAndSucceed(t *testing.T) {
	board := apitest.StartServer(t).CreateBoard()
	board.AddMember(ownerEmail, "12")
	requestCount := runtime.GOMAXPROCS(0)/4 + 2

	responses := apitest.SendConcurrently(requestCount, func(int) apitest.Response { return board.SendBatch("accruals", buildLargeBatch("12")...) })

	assert.Equal(t, map[int]int{http.StatusOK: requestCount}, apitest.CountStatuses(responses))
}

func TestImports_RefusedBatchReleasesItsSlot(t *testing.T) {
	board := apitest.StartServer(t).CreateBoard()

	for range runtime.GOMAXPROCS(0)/4 + 2 {
		board.SendBatch("accruals", append(buildLargeBatch("12"), object{})...).RequireStatus(http.StatusUnprocessableEntity)
	}
}
