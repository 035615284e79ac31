package event

import (
	"context"
	"encoding/json"
	"log/slog"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"agaseke/server/internal/database"
)

const maxOutgoingCount = 4096

type publication struct {
	channel string
	payload []byte
}

// PublishChange tells the user's devices, if tx commits, to refetch the operations with these tags.
func (b *Bus) PublishChange(tx *database.Tx, userID uuid.UUID, tags ...string) {
	tx.AfterCommit(func() { b.Publish(userID, Event{ChangedTags: tags}) })
}

// DisconnectSession closes the session's sockets on every instance if tx commits.
func (b *Bus) DisconnectSession(tx *database.Tx, userID, sessionID uuid.UUID) {
	tx.AfterCommit(func() { b.addPublication(userID, envelope{RevokedSessionID: sessionID}) })
}

// Publish sends event to the user's devices, without waiting for Redis.
func (b *Bus) Publish(userID uuid.UUID, event Event) {
	if event.ChangedTags == nil {
		event.ChangedTags = []string{}
	}
	encoded, err := json.Marshal(event)
	if err != nil {
		slog.Error("encode event", "error", err)
		return
	}
	b.addPublication(userID, envelope{Event: encoded})
}

func (b *Bus) addPublication(userID uuid.UUID, message envelope) {
	// Valid JSON and a UUID always encode.
	payload, _ := json.Marshal(message)
	select {
	case b.outgoing <- publication{channel: b.getChannel(userID), payload: payload}:
	default:
		slog.Warn("drop event: the outgoing buffer is full", "capacity", maxOutgoingCount)
	}
}

func (b *Bus) sendPublications() {
	for {
		select {
		case first := <-b.outgoing:
			b.sendBatch(first)
		case <-b.closing:
			if len(b.outgoing) > 0 {
				b.sendBatch(<-b.outgoing)
			}
			return
		}
	}
}

// sendBatch publishes first and everything buffered behind it in one round trip.
func (b *Bus) sendBatch(first publication) {
	ctx, cancel := context.WithTimeout(context.Background(), redisTimeout)
	defer cancel()
	commands, err := b.redis.Pipelined(ctx, func(pipeline redis.Pipeliner) error {
		pipeline.Publish(ctx, first.channel, first.payload)
		for range len(b.outgoing) {
			next := <-b.outgoing
			pipeline.Publish(ctx, next.channel, next.payload)
		}
		return nil
	})
	if err != nil {
		slog.Warn("publish events", "count", len(commands), "error", err)
	}
}
