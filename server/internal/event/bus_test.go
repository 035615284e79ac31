package event_test

import (
	"context"
	"errors"
	"net"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/localdb"
	"agaseke/server/internal/database"
	"agaseke/server/internal/event"
	"agaseke/server/internal/testdb"
)

const (
	waitTimeout  = 10 * time.Second
	pollInterval = 10 * time.Millisecond
	walletJSON   = `{"changedTags":["Wallet"]}`
)

var walletEvent = event.Event{ChangedTags: []string{event.TagWallet}}

// instance is a bus with its own Redis connections, which a test can interrupt.
type instance struct {
	*event.Bus
	mutex       sync.Mutex
	connections []net.Conn
	isOffline   bool
}

func startInstance(t *testing.T, namespace string) *instance {
	t.Helper()
	options, err := redis.ParseURL(localdb.GetRedisURL())
	require.NoError(t, err)
	result := &instance{}
	options.Dialer = result.dial
	client := redis.NewClient(options)
	result.Bus = event.NewBus(client, namespace)
	t.Cleanup(func() {
		result.Close()
		require.NoError(t, client.Close())
	})
	return result
}

func startInstances(t *testing.T) (publisher, subscriber *instance) {
	t.Helper()
	namespace := uuid.NewString()
	return startInstance(t, namespace), startInstance(t, namespace)
}

func (i *instance) dial(ctx context.Context, network, address string) (net.Conn, error) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	if i.isOffline {
		return nil, errors.New("offline")
	}
	connection, err := new(net.Dialer).DialContext(ctx, network, address)
	if err == nil {
		i.connections = append(i.connections, connection)
	}
	return connection, err
}

func (i *instance) dropConnections(isOffline bool) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.isOffline = isOffline
	for _, connection := range i.connections {
		connection.Close()
	}
}

func (i *instance) subscribe(t *testing.T, userID, sessionID uuid.UUID) *event.Subscription {
	t.Helper()
	subscription, err := i.Subscribe(t.Context(), userID, sessionID)
	require.NoError(t, err)
	return subscription
}

// receiveEvent returns the next event, or "" if the subscription ended.
func receiveEvent(t *testing.T, subscription *event.Subscription) string {
	t.Helper()
	select {
	case payload := <-subscription.Events:
		return string(payload)
	case <-time.After(waitTimeout):
		require.FailNow(t, "no event before the timeout")
		return ""
	}
}

func requireEnded(t *testing.T, subscription *event.Subscription, expected error) {
	t.Helper()
	require.Empty(t, receiveEvent(t, subscription))
	require.ErrorIs(t, subscription.Err(), expected)
}

func TestEventReachesEveryDeviceOnEveryInstance(t *testing.T) {
	publisher, subscriber := startInstances(t)
	userID := uuid.New()
	first, second := publisher.subscribe(t, userID, uuid.New()), subscriber.subscribe(t, userID, uuid.New())

	publisher.Publish(userID, walletEvent)

	assert.JSONEq(t, walletJSON, receiveEvent(t, first))
	assert.JSONEq(t, walletJSON, receiveEvent(t, second))
}

func TestEventDoesNotReachAnotherUser(t *testing.T) {
	publisher, subscriber := startInstances(t)
	userID, otherUserID := uuid.New(), uuid.New()
	subscription := subscriber.subscribe(t, userID, uuid.New())
	subscriber.subscribe(t, otherUserID, uuid.New())

	publisher.Publish(otherUserID, event.Event{})
	publisher.Publish(userID, walletEvent)

	assert.JSONEq(t, walletJSON, receiveEvent(t, subscription))
}

func TestPublishChangeSkipsARolledBackTransaction(t *testing.T) {
	db, userID := testdb.New(t), uuid.New()
	publisher, subscriber := startInstances(t)
	subscription := subscriber.subscribe(t, userID, uuid.New())

	require.Error(t, database.Transact(t.Context(), db, func(tx *database.Tx) error {
		publisher.PublishChange(tx, userID, event.TagProfile)
		return errors.New("roll back")
	}))
	require.NoError(t, database.Transact(t.Context(), db, func(tx *database.Tx) error {
		publisher.PublishChange(tx, userID, event.TagWallet)
		return nil
	}))

	assert.JSONEq(t, walletJSON, receiveEvent(t, subscription))
}

func TestDisconnectSessionEndsOnlyThatSession(t *testing.T) {
	publisher, subscriber := startInstances(t)
	userID, sessionID := uuid.New(), uuid.New()
	revoked, other := subscriber.subscribe(t, userID, sessionID), subscriber.subscribe(t, userID, uuid.New())

	require.NoError(t, database.Transact(t.Context(), testdb.New(t), func(tx *database.Tx) error {
		publisher.DisconnectSession(tx, userID, sessionID)
		return nil
	}))
	publisher.Publish(userID, walletEvent)

	requireEnded(t, revoked, event.ErrSessionRevoked)
	assert.JSONEq(t, walletJSON, receiveEvent(t, other))
}

func TestUserIsConnectedUntilTheLastSubscriptionEnds(t *testing.T) {
	publisher, subscriber := startInstances(t)
	userID := uuid.New()
	isDisconnected := func() bool {
		isConnected, err := publisher.FindConnected(t.Context(), userID)
		return err == nil && !isConnected[userID]
	}
	first, second := subscriber.subscribe(t, userID, uuid.New()), subscriber.subscribe(t, userID, uuid.New())

	subscriber.Unsubscribe(first)
	assert.False(t, isDisconnected())

	subscriber.Unsubscribe(second)
	assert.Eventually(t, isDisconnected, waitTimeout, pollInterval)
}

func TestFullBufferEndsTheSubscription(t *testing.T) {
	publisher, subscriber := startInstances(t)
	userID, markerUserID := uuid.New(), uuid.New()
	slow, marker := subscriber.subscribe(t, userID, uuid.New()), subscriber.subscribe(t, markerUserID, uuid.New())

	for range cap(slow.Events) + 1 {
		publisher.Publish(userID, walletEvent)
	}
	publisher.Publish(markerUserID, walletEvent)
	receiveEvent(t, marker)

	for range cap(slow.Events) {
		receiveEvent(t, slow)
	}
	requireEnded(t, slow, event.ErrEventsLost)
}

func TestSubscriptionAboveTheLimitReplacesTheOldest(t *testing.T) {
	_, subscriber := startInstances(t)
	userID := uuid.New()
	oldest := subscriber.subscribe(t, userID, uuid.New())

	for range event.MaxSubscriptionCount {
		subscriber.subscribe(t, userID, uuid.New())
	}

	requireEnded(t, oldest, event.ErrReplaced)
}

func TestRedisReconnectionEndsOldSubscriptionsAndServesNewOnes(t *testing.T) {
	publisher, subscriber := startInstances(t)
	userID := uuid.New()
	old := subscriber.subscribe(t, userID, uuid.New())

	subscriber.dropConnections(false)
	requireEnded(t, old, event.ErrEventsLost)
	subscriber.Unsubscribe(old)
	renewed := subscriber.subscribe(t, userID, uuid.New())
	publisher.Publish(userID, walletEvent)

	assert.JSONEq(t, walletJSON, receiveEvent(t, renewed))
}

func TestPublishChangeDoesNotWaitForAnUnresponsiveRedis(t *testing.T) {
	publisher, subscriber := startInstances(t)
	userID := uuid.New()
	subscription := subscriber.subscribe(t, userID, uuid.New())

	// Holding the mutex blocks the publisher's first connection until the commit has returned.
	publisher.mutex.Lock()
	err := database.Transact(t.Context(), testdb.New(t), func(tx *database.Tx) error {
		publisher.PublishChange(tx, userID, event.TagWallet)
		return nil
	})
	publisher.mutex.Unlock()

	require.NoError(t, err)
	assert.JSONEq(t, walletJSON, receiveEvent(t, subscription))
}

func TestSubscribeFailsWithoutRedis(t *testing.T) {
	_, subscriber := startInstances(t)
	subscriber.dropConnections(true)

	_, err := subscriber.Subscribe(t.Context(), uuid.New(), uuid.New())

	assert.Error(t, err)
}

func TestCloseEndsSubscriptions(t *testing.T) {
	_, subscriber := startInstances(t)
	subscription := subscriber.subscribe(t, uuid.New(), uuid.New())

	subscriber.Close()

	requireEnded(t, subscription, event.ErrClosed)
}

func TestCloseSendsBufferedEvents(t *testing.T) {
	publisher, subscriber := startInstances(t)
	userID := uuid.New()
	subscription := subscriber.subscribe(t, userID, uuid.New())

	publisher.Publish(userID, walletEvent)
	publisher.Close()

	assert.JSONEq(t, walletJSON, receiveEvent(t, subscription))
}

func TestFiveThousandUsersShareOneRedisConnection(t *testing.T) {
	publisher, subscriber := startInstances(t)
	subscriptions := map[uuid.UUID]*event.Subscription{}
	for range 5000 {
		userID := uuid.New()
		subscriptions[userID] = subscriber.subscribe(t, userID, uuid.New())
	}

	for userID, subscription := range subscriptions {
		publisher.Publish(userID, walletEvent)
		require.JSONEq(t, walletJSON, receiveEvent(t, subscription))
	}

	assert.Len(t, subscriber.connections, 1)
}
