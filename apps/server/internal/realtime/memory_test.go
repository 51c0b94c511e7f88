package realtime_test

import (
	"fmt"
	"runtime"
	"testing"

	"kalitka/server/internal/apitest"
)

// BenchmarkIdleSockets reports the heap and stack that an idle socket holds. The figure is an upper
// bound, because the clients run in the same process.
func BenchmarkIdleSockets(b *testing.B) {
	const userCount, socketsPerUser = 100, 10
	server := apitest.StartServer(b)
	tokens := make([]string, userCount)
	for index := range tokens {
		tokens[index] = server.SignUp(fmt.Sprintf("user%d@example.com", index)).Token
	}
	bytesBefore := measureLiveBytes()
	for index := range userCount * socketsPerUser {
		socket := apitest.DialSocket(b, server.URL)
		socket.SendToken(tokens[index%userCount])
		socket.RequireReady()
	}
	b.ReportMetric((measureLiveBytes()-bytesBefore)/(userCount*socketsPerUser), "B/socket")
	b.ReportMetric(0, "ns/op")
}

func measureLiveBytes() float64 {
	runtime.GC()
	var statistics runtime.MemStats
	runtime.ReadMemStats(&statistics)
	return float64(statistics.HeapAlloc + statistics.StackInuse)
}
