package event

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"slices"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	maxBufferedEventCount = 32
	// MaxSubscriptionCount bounds one user's subscriptions on one instance.
	MaxSubscriptionCount = 16
)

// The causes for which the bus ends a subscription.
var (
	ErrSessionRevoked = errors.New("session revoked")
	ErrEventsLost     = errors.New("events were lost")
	ErrReplaced       = errors.New("replaced by a newer subscription")
	ErrClosed         = errors.New("event bus closed")
)

// Subscription receives one user's events for one socket.
type Subscription struct {
	// Events yields each Event as JSON. It is closed when the bus ends the subscription.
	Events <-chan []byte

	events    chan []byte
	err       error
	channel   string
	sessionID uuid.UUID
}

// Err returns the cause for which Events was closed. Call it only after that.
func (s *Subscription) Err() error {
	return s.err
}

func (s *Subscription) end(cause error) {
	if s.err == nil {
		s.err = cause
		close(s.events)
	}
}

func (s *Subscription) deliver(message envelope) {
	switch {
	case s.err != nil:
	case message.Event != nil:
		select {
		case s.events <- message.Event:
		default:
			s.end(ErrEventsLost)
		}
	case message.RevokedSessionID == s.sessionID:
		s.end(ErrSessionRevoked)
	}
}

// topic holds this instance's subscriptions to one user's channel, oldest first.
type topic struct {
	subscriptions []*Subscription
	// confirmed is closed when Redis confirms the SUBSCRIBE.
	confirmed chan struct{}
}

func (t *topic) endSubscriptions(cause error) {
	for _, subscription := range t.subscriptions {
		subscription.end(cause)
	}
}

// Subscribe returns a subscription that receives every event published after the call.
// The caller passes it to Unsubscribe.
func (b *Bus) Subscribe(ctx context.Context, userID, sessionID uuid.UUID) (*Subscription, error) {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	events := make(chan []byte, maxBufferedEventCount)
	subscription := &Subscription{Events: events, events: events, channel: b.getChannel(userID), sessionID: sessionID}

	confirmed, err := b.addSubscription(ctx, subscription)
	if err == nil {
		select {
		case <-confirmed:
			return subscription, nil
		case <-ctx.Done():
			err = ctx.Err()
		}
	}
	b.Unsubscribe(subscription)
	return nil, fmt.Errorf("subscribe to events: %w", err)
}

func (b *Bus) addSubscription(ctx context.Context, subscription *Subscription) (confirmed <-chan struct{}, err error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	select {
	case <-b.closing:
		return nil, ErrClosed
	default:
	}
	userTopic, exists := b.topics[subscription.channel]
	if !exists {
		userTopic = &topic{confirmed: make(chan struct{})}
		b.topics[subscription.channel] = userTopic
		err = b.pubSub.Subscribe(ctx, subscription.channel)
	}
	// The oldest is the most likely to be a dead connection of a phone that changed networks.
	if len(userTopic.subscriptions) == MaxSubscriptionCount {
		userTopic.subscriptions[0].end(ErrReplaced)
		userTopic.subscriptions = userTopic.subscriptions[1:]
	}
	userTopic.subscriptions = append(userTopic.subscriptions, subscription)
	return userTopic.confirmed, err
}

// Unsubscribe releases subscription.
func (b *Bus) Unsubscribe(subscription *Subscription) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	userTopic, exists := b.topics[subscription.channel]
	if !exists {
		return
	}
	userTopic.subscriptions = slices.DeleteFunc(userTopic.subscriptions, func(other *Subscription) bool {
		return other == subscription
	})
	if len(userTopic.subscriptions) > 0 {
		return
	}
	delete(b.topics, subscription.channel)
	ctx, cancel := context.WithTimeout(context.Background(), redisTimeout)
	defer cancel()
	// After a failure, go-redis opens a new connection without this channel.
	_ = b.pubSub.Unsubscribe(ctx, subscription.channel)
}

func (b *Bus) receiveMessages() {
	for received := range b.pubSub.ChannelWithSubscriptions() {
		switch received := received.(type) {
		case *redis.Subscription:
			if received.Kind == "subscribe" {
				b.confirmTopic(received.Channel)
			}
		case *redis.Message:
			b.distributeMessage(received)
		}
	}
}

func (b *Bus) confirmTopic(channel string) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	userTopic, exists := b.topics[channel]
	if !exists {
		return
	}
	select {
	case <-userTopic.confirmed:
		// A second confirmation means that go-redis reconnected, and events may have been missed.
		userTopic.endSubscriptions(ErrEventsLost)
	default:
		close(userTopic.confirmed)
	}
}

func (b *Bus) distributeMessage(received *redis.Message) {
	var message envelope
	if err := json.Unmarshal([]byte(received.Payload), &message); err != nil {
		slog.Error("decode event", "error", err)
		return
	}
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if userTopic, exists := b.topics[received.Channel]; exists {
		for _, subscription := range userTopic.subscriptions {
			subscription.deliver(message)
		}
	}
}
