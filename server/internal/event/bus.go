package event

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const redisTimeout = 2 * time.Second

// Bus publishes events and distributes them to this instance's subscriptions.
type Bus struct {
	redis     *redis.Client
	namespace string
	pubSub    *redis.PubSub
	outgoing  chan publication
	closing   chan struct{}
	closeOnce sync.Once
	workers   sync.WaitGroup

	// mutex guards topics, and keeps SUBSCRIBE and UNSUBSCRIBE in the order of its changes.
	mutex  sync.Mutex
	topics map[string]*topic
}

// NewBus starts a bus whose channel names begin with namespace. Close stops it.
func NewBus(redisClient *redis.Client, namespace string) *Bus {
	bus := &Bus{
		redis:     redisClient,
		namespace: namespace,
		pubSub:    redisClient.Subscribe(context.Background()),
		outgoing:  make(chan publication, maxOutgoingCount),
		closing:   make(chan struct{}),
		topics:    map[string]*topic{},
	}
	bus.workers.Go(bus.sendPublications)
	bus.workers.Go(bus.receiveMessages)
	return bus
}

// Close sends the events still buffered and ends every subscription with ErrClosed.
func (b *Bus) Close() {
	b.closeOnce.Do(func() {
		close(b.closing)
		// The only possible error is from a connection that is no longer needed.
		_ = b.pubSub.Close()
		b.mutex.Lock()
		for _, topic := range b.topics {
			topic.endSubscriptions(ErrClosed)
		}
		b.mutex.Unlock()
		b.workers.Wait()
	})
}

// FindConnected reports for each user whether any instance holds one of their sockets.
func (b *Bus) FindConnected(ctx context.Context, userIDs ...uuid.UUID) (map[uuid.UUID]bool, error) {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	channels := make([]string, len(userIDs))
	for index, userID := range userIDs {
		channels[index] = b.getChannel(userID)
	}
	instanceCounts, err := b.redis.PubSubNumSub(ctx, channels...).Result()
	if err != nil {
		return nil, fmt.Errorf("count subscribers: %w", err)
	}
	isConnected := make(map[uuid.UUID]bool, len(userIDs))
	for index, userID := range userIDs {
		isConnected[userID] = instanceCounts[channels[index]] > 0
	}
	return isConnected, nil
}

func (b *Bus) getChannel(userID uuid.UUID) string {
	return b.namespace + ":events:" + userID.String()
}
