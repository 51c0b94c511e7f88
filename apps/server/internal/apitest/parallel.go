package apitest

import "sync"

// SendConcurrently calls send requestCount times at once, and returns the responses by index.
func SendConcurrently(requestCount int, send func(index int) Response) []Response {
	responses := make([]Response, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()
	return responses
}

// CountStatuses returns the number of responses with each HTTP status.
func CountStatuses(responses []Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}
