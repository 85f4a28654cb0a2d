package apptest

import (
	"net/http"
	"sync"

	"areesh/server/api"
)

// Success is the key under which CountOutcomes counts the responses that are not errors.
const Success = "success"

// SendInParallel calls send from requestCount goroutines and returns the responses by index.
func SendInParallel(requestCount int, send func(index int) *Response) []*Response {
	responses := make([]*Response, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()
	return responses
}

// CountOutcomes counts responses by error code.
func CountOutcomes(responses []*Response) map[string]int {
	counts := map[string]int{}
	for _, response := range responses {
		if response.Status < http.StatusBadRequest {
			counts[Success]++
		} else {
			counts[decodeWithStatus[api.ErrorBody](response, response.Status).Code]++
		}
	}
	return counts
}
