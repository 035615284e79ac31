package event

import (
	"context"
	"time"
)

const capacityPollInterval = 5 * time.Millisecond

// WaitForCapacity waits until half of the outgoing buffer is free. A caller with many events
// calls it before each Publish, which drops an event when the buffer is full.
func (b *Bus) WaitForCapacity(ctx context.Context) error {
	for len(b.outgoing) > maxOutgoingCount/2 && ctx.Err() == nil {
		time.Sleep(capacityPollInterval)
	}
	return ctx.Err()
}
