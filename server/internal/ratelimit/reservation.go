package ratelimit

import "sync"

// reservation holds the requests of one key that Redis has counted in advance.
type reservation struct {
	refillMutex sync.Mutex

	countMutex  sync.Mutex
	unusedCount int
}

// takeRequest reports whether an unused request was available.
func (r *reservation) takeRequest() bool {
	r.countMutex.Lock()
	defer r.countMutex.Unlock()
	if r.unusedCount == 0 {
		return false
	}
	r.unusedCount--
	return true
}

func (r *reservation) addRequests(requestCount int) {
	r.countMutex.Lock()
	defer r.countMutex.Unlock()
	r.unusedCount += requestCount
}
