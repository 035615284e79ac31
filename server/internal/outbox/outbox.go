// Package outbox stores messages with the caller's transaction and sends them after it commits.
// A message is repeated only if its gateway accepts it and the answer is lost.
package outbox

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/clock"
	"agaseke/server/internal/database"
	"agaseke/server/internal/queue"
)

const (
	// The retry delay doubles after each attempt, so the last attempt is 8.5 hours after the first.
	firstRetryDelay = 30 * time.Second
	maxAttemptCount = 11
	maxOverdueCount = 5000
)

// Channel describes one kind of message.
type Channel[Message any] struct {
	// Name appears in errors.
	Name string
	// Table has the columns id, attempt_count and next_attempt_at, and one for each field of Message.
	Table string
	// TaskType is the task type that Outbox.Deliver handles.
	TaskType string
	// Send must time out within firstRetryDelay, so that two attempts never overlap.
	Send func(ctx context.Context, message Message) error
}

type entry[Message any] struct {
	ID            uuid.UUID
	Message       Message `gorm:"embedded"`
	AttemptCount  int
	NextAttemptAt time.Time
}

// Outbox holds the unsent messages of one channel.
type Outbox[Message any] struct {
	db      *gorm.DB
	clock   clock.Clock
	queue   *queue.Queue
	channel Channel[Message]
}

// New returns the outbox of channel.
func New[Message any](db *gorm.DB, clock clock.Clock, queue *queue.Queue, channel Channel[Message]) *Outbox[Message] {
	return &Outbox[Message]{db: db, clock: clock, queue: queue, channel: channel}
}

// AddMessage sends message if tx commits.
func (o *Outbox[Message]) AddMessage(ctx context.Context, tx *database.Tx, message Message) error {
	row := entry[Message]{ID: database.NewID(), Message: message, NextAttemptAt: o.clock.Now()}
	if err := tx.WithContext(ctx).Table(o.channel.Table).Create(&row).Error; err != nil {
		return fmt.Errorf("store %s: %w", o.channel.Name, err)
	}
	tx.AfterCommit(func() { o.queue.Enqueue(ctx, o.channel.TaskType, row.ID) })
	return nil
}

// Deliver makes one attempt at the message id, unless it is sent, in progress or not yet due.
func (o *Outbox[Message]) Deliver(ctx context.Context, id uuid.UUID) error {
	// Scheduling the retry claims the row, and survives a crash during the attempt.
	// A first attempt is always due, even if another instance's clock is ahead.
	var row entry[Message]
	claim := o.db.WithContext(ctx).Raw(`
		UPDATE `+o.channel.Table+`
		SET attempt_count = attempt_count + 1,
			next_attempt_at = CAST(@now AS timestamptz) + make_interval(secs => @delaySeconds * 2 ^ attempt_count)
		WHERE id = @id AND (attempt_count = 0 OR next_attempt_at <= @now)
		RETURNING *`,
		map[string]any{"id": id, "now": o.clock.Now(), "delaySeconds": firstRetryDelay.Seconds()}).Scan(&row)
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}

	sendErr := o.channel.Send(ctx, row.Message)
	if sendErr != nil {
		sendErr = fmt.Errorf("%s attempt %d of %d: %w", o.channel.Name, row.AttemptCount, maxAttemptCount, sendErr)
		if row.AttemptCount < maxAttemptCount {
			return sendErr
		}
	}
	return errors.Join(sendErr, o.db.WithContext(context.WithoutCancel(ctx)).Table(o.channel.Table).Delete(&row).Error)
}

// EnqueueOverdue enqueues the messages that are due a retry or whose task was lost.
func (o *Outbox[Message]) EnqueueOverdue(ctx context.Context) error {
	var ids []uuid.UUID
	err := o.db.WithContext(ctx).Table(o.channel.Table).Where("next_attempt_at <= ?", o.clock.Now()).
		Order("next_attempt_at").Limit(maxOverdueCount).Pluck("id", &ids).Error
	if err != nil {
		return fmt.Errorf("list overdue %s: %w", o.channel.Name, err)
	}
	for _, id := range ids {
		if err := ctx.Err(); err != nil {
			return err
		}
		o.queue.Enqueue(ctx, o.channel.TaskType, id)
	}
	return nil
}
