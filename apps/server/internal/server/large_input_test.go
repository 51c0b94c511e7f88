package server_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"kalitka/server/internal/apitest"

	"github.com/stretchr/testify/assert"
)

// buildInvalidBatches returns bodies of nearly size bytes, each with as many causes, or as long a one, as fit.
func buildInvalidBatches(size int) map[string]string {
	size -= 1 << 16
	var unknownFields strings.Builder
	for index := 0; unknownFields.Len() < size; index++ {
		fmt.Fprintf(&unknownFields, `"field%d":1,`, index)
	}
	paymentWithEmptyAllocations := `{"allocations":[` + strings.Repeat("{},", 999) + "{}]},"
	return map[string]string{
		"too many items":      `{"items":[` + strings.Repeat(`{"externalId":"1"},`, size/19) + "{}]}",
		"empty nested items":  `{"items":[` + strings.Repeat(paymentWithEmptyAllocations, min(size/len(paymentWithEmptyAllocations), 999)) + "{}]}",
		"unknown fields":      "{" + unknownFields.String() + `"items":[]}`,
		"long field name":     `{"` + strings.Repeat("a", size) + `":1}`,
		"long number":         `{"items":` + strings.Repeat("9", size) + "}",
		"NUL in deep nesting": `{"items":` + strings.Repeat("[", 9000) + strings.Repeat(`"\u0000",`, size/9) + "1" + strings.Repeat("]", 9000) + "}",
	}
}

func TestLargeInvalidBatch_GetsBoundedResponse(t *testing.T) {
	board := apitest.StartServer(t).CreateBoard()

	for name, body := range buildInvalidBatches(1 << 20) {
		response := board.Send(http.MethodPut, "/records/payments", []byte(body)).RequireStatus(http.StatusUnprocessableEntity)

		assert.Less(t, len(response.Body), 100<<10, name)
	}
}

func BenchmarkLargeInvalidBatch(b *testing.B) {
	for name, body := range buildInvalidBatches(8 << 20) {
		b.Run(name, func(b *testing.B) {
			board := apitest.StartServer(b).CreateBoard()
			for b.Loop() {
				response := board.Send(http.MethodPut, "/records/payments", []byte(body)).RequireStatus(http.StatusUnprocessableEntity)
				b.ReportMetric(float64(len(response.Body)), "response-bytes")
			}
		})
	}
}
