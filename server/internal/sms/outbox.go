package sms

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

// TaskDeliver is the task type that Outbox.Deliver handles.
const TaskDeliver = "sms:deliver"

const (
	// The retry delay doubles after each attempt, so the last attempt is 8.5 hours after the first.
	// firstRetryDelay is longer than sendTimeout, so two attempts never overlap.
	firstRetryDelay = 30 * time.Second
	maxAttemptCount = 11
	maxOverdueCount = 5000
)

type outboxEntry struct {
	ID            uuid.UUID
	Phone         string
	Text          string
	AttemptCount  int
	NextAttemptAt time.Time
}

func (outboxEntry) TableName() string { return "sms_outbox" }

// Outbox stores messages with the caller's transaction and sends them after it commits.
// A message is repeated only if the gateway accepts it and its answer is lost.
type Outbox struct {
	db      *gorm.DB
	clock   clock.Clock
	queue   *queue.Queue
	gateway Gateway
}

// NewOutbox returns an outbox that sends through gateway.
func NewOutbox(db *gorm.DB, clock clock.Clock, queue *queue.Queue, gateway Gateway) *Outbox {
	return &Outbox{db: db, clock: clock, queue: queue, gateway: gateway}
}

// Add sends text to the number to if tx commits. One-time codes use the Gateway instead,
// so that they are never stored in clear.
func (o *Outbox) Add(ctx context.Context, tx *database.Tx, to, text string) error {
	entry := outboxEntry{ID: database.NewID(), Phone: to, Text: text, NextAttemptAt: o.clock.Now()}
	if err := gorm.G[outboxEntry](tx.DB).Create(ctx, &entry); err != nil {
		return fmt.Errorf("store SMS: %w", err)
	}
	tx.AfterCommit(func() { o.queue.Enqueue(ctx, TaskDeliver, entry.ID) })
	return nil
}

// Deliver makes one attempt at the message id, unless it is sent, in progress or not yet due.
func (o *Outbox) Deliver(ctx context.Context, id uuid.UUID) error {
	// Scheduling the retry claims the row, and survives a crash during the attempt.
	// A first attempt is always due, even if another instance's clock is ahead.
	var entry outboxEntry
	claim := o.db.WithContext(ctx).Raw(`
		UPDATE sms_outbox
		SET attempt_count = attempt_count + 1,
			next_attempt_at = CAST(@now AS timestamptz) + make_interval(secs => @delaySeconds * 2 ^ attempt_count)
		WHERE id = @id AND (attempt_count = 0 OR next_attempt_at <= @now)
		RETURNING *`,
		map[string]any{"id": id, "now": o.clock.Now(), "delaySeconds": firstRetryDelay.Seconds()}).Scan(&entry)
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}

	sendErr := o.gateway.Send(ctx, entry.Phone, entry.Text)
	if sendErr != nil {
		sendErr = fmt.Errorf("SMS attempt %d of %d: %w", entry.AttemptCount, maxAttemptCount, sendErr)
		if entry.AttemptCount < maxAttemptCount {
			return sendErr
		}
	}
	_, deleteErr := gorm.G[outboxEntry](o.db).Where("id = ?", id).Delete(context.WithoutCancel(ctx))
	return errors.Join(sendErr, deleteErr)
}

// EnqueueOverdue enqueues the messages that are due a retry or whose task was lost.
func (o *Outbox) EnqueueOverdue(ctx context.Context) error {
	var ids []uuid.UUID
	err := o.db.WithContext(ctx).Model(outboxEntry{}).Where("next_attempt_at <= ?", o.clock.Now()).
		Order("next_attempt_at").Limit(maxOverdueCount).Pluck("id", &ids).Error
	if err != nil {
		return fmt.Errorf("list overdue SMS: %w", err)
	}
	for _, id := range ids {
		if err := ctx.Err(); err != nil {
			return err
		}
		o.queue.Enqueue(ctx, TaskDeliver, id)
	}
	return nil
}
