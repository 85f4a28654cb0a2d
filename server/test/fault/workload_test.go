package fault_test

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

const (
	guestCount         = 4
	journeysPerGuest   = 6
	messagesPerJourney = 4
	// journeysBeforeFault is low enough that every guest is still active when the fault starts.
	journeysBeforeFault = 3
)

var journeys = []journey{(*guest).payBooking, (*guest).payThenCancel, (*guest).cancelHold, (*guest).cancelThenPay}

// workload is a group of guests who compete for the dates of one property
// and write to its owner. It records what the server acknowledged.
type workload struct {
	*cluster

	guests    []*guest
	stayCount atomic.Int64

	mutex      sync.Mutex
	outcomes   []outcome
	messageIDs []uuid.UUID
}

func newWorkload(c *cluster) *workload {
	w := &workload{cluster: c}
	for range guestCount {
		w.guests = append(w.guests, c.newGuest())
	}
	return w
}

// runRound makes each guest finish journeysPerGuest journeys, and calls injectFault while they are in progress.
func (w *workload) runRound(injectFault func()) {
	w.t.Helper()
	group, ctx := errgroup.WithContext(w.t.Context())
	journeyFinished := make(chan struct{}, guestCount*journeysPerGuest)
	for guestIndex, g := range w.guests {
		group.Go(func() error {
			for journeyIndex := range journeysPerGuest {
				if err := w.runJourneyWithMessages(ctx, g, journeys[(guestIndex+journeyIndex)%len(journeys)]); err != nil {
					return err
				}
				journeyFinished <- struct{}{}
			}
			return nil
		})
	}
	for range journeysBeforeFault {
		select {
		case <-journeyFinished:
		case <-ctx.Done():
		}
	}
	injectFault()
	require.NoError(w.t, group.Wait())
}

func (w *workload) runJourneyWithMessages(ctx context.Context, g *guest, run journey) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return w.runJourney(ctx, g, run) })
	group.Go(func() error { return w.sendMessages(ctx, g) })
	return group.Wait()
}

func (w *workload) runJourney(ctx context.Context, g *guest, run journey) error {
	held, err := w.holdNextFreeStay(ctx, g)
	if err != nil {
		return err
	}
	result, err := run(g, ctx, held)
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.outcomes = append(w.outcomes, result)
	return err
}

// holdNextFreeStay starts with a stay that overlaps the one that any guest tried last.
func (w *workload) holdNextFreeStay(ctx context.Context, g *guest) (hold, error) {
	for {
		held, err := g.createHold(ctx, newStay(int(w.stayCount.Add(1))))
		if !errors.Is(err, errDatesUnavailable) {
			return held, err
		}
	}
}

func (w *workload) sendMessages(ctx context.Context, g *guest) error {
	for range messagesPerJourney {
		messageID, err := g.sendMessage(ctx)
		if err != nil {
			return err
		}
		w.mutex.Lock()
		w.messageIDs = append(w.messageIDs, messageID)
		w.mutex.Unlock()
	}
	return nil
}
