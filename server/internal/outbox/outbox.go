// Package outbox stores messages with the caller's transaction and sends them after it commits.
// A message is repeated only if its gateway accepts it and the answer is lost, or the server
// crashes before the end of its batch.
package outbox

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"agaseke/server/internal/clock"
	"agaseke/server/internal/database"
	"agaseke/server/internal/queue"
)

const (
	// The retry delay doubles after each attempt, so the last attempt is 8.5 hours after the first.
	firstRetryDelay = 30 * time.Second
	maxAttemptCount = 11
	// batchTimeout is below firstRetryDelay, so two attempts at a message never overlap.
	batchTimeout    = 25 * time.Second
	batchSize       = 200
	sendConcurrency = 8
)

// errNotAttempted marks a message whose batch timed out before its attempt.
var errNotAttempted = errors.New("batch timed out before the attempt")

// Channel describes one kind of message.
type Channel[Message any] struct {
	// Name appears in errors.
	Name string
	// Table has the columns id, attempt_count and next_attempt_at, and one for each JSON field of Message.
	Table string
	// TaskType is the task type of the sweep Outbox.DeliverBatch.
	TaskType string
	// Send must return when ctx ends.
	Send func(ctx context.Context, message Message) error
}

type entry[Message any] struct {
	ID           uuid.UUID
	Message      Message `gorm:"embedded"`
	AttemptCount int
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

// AddMessages sends messages if tx commits.
func (o *Outbox[Message]) AddMessages(ctx context.Context, tx *database.Tx, messages ...Message) error {
	if len(messages) == 0 {
		return nil
	}
	encoded, err := json.Marshal(messages)
	if err != nil {
		return err
	}
	// One JSON parameter keeps the statement the same for any number of messages.
	err = tx.WithContext(ctx).Exec(`
		INSERT INTO `+o.channel.Table+`
		SELECT stored.* FROM jsonb_array_elements(?) AS message, jsonb_populate_record(
			NULL::`+o.channel.Table+`,
			message || jsonb_build_object('id', gen_random_uuid(), 'attempt_count', 0, 'next_attempt_at', CAST(? AS timestamptz))
		) AS stored`, string(encoded), o.clock.Now()).Error
	if err != nil {
		return fmt.Errorf("store %s: %w", o.channel.Name, err)
	}
	tx.AfterCommit(func() { o.queue.RequestSweep(ctx, o.channel.TaskType) })
	return nil
}

// DeliverBatch is a queue.Sweep that makes one attempt at each of the oldest due messages.
func (o *Outbox[Message]) DeliverBatch(ctx context.Context) (isBatchFull bool, err error) {
	sendCtx, cancel := context.WithTimeout(ctx, batchTimeout)
	defer cancel()
	rows, err := o.claimBatch(sendCtx)
	if err != nil || len(rows) == 0 {
		return false, err
	}

	sendErrs := make([]error, len(rows))
	var sends errgroup.Group
	sends.SetLimit(sendConcurrency)
	for index, row := range rows {
		sends.Go(func() error {
			if sendCtx.Err() != nil {
				sendErrs[index] = errNotAttempted
			} else if err := o.channel.Send(sendCtx, row.Message); err != nil {
				sendErrs[index] = fmt.Errorf("%s attempt %d of %d: %w", o.channel.Name, row.AttemptCount, maxAttemptCount, err)
			}
			return sendErrs[index]
		})
	}
	firstSendErr := sends.Wait()

	return len(rows) == batchSize, errors.Join(firstSendErr, o.recordAttempts(context.WithoutCancel(ctx), rows, sendErrs))
}

// recordAttempts deletes the sent and the abandoned messages, and returns the unused attempts.
func (o *Outbox[Message]) recordAttempts(ctx context.Context, rows []entry[Message], sendErrs []error) error {
	var finishedIDs, unattemptedIDs []uuid.UUID
	for index, row := range rows {
		switch err := sendErrs[index]; {
		case err == nil:
			finishedIDs = append(finishedIDs, row.ID)
		case errors.Is(err, errNotAttempted):
			unattemptedIDs = append(unattemptedIDs, row.ID)
		case row.AttemptCount >= maxAttemptCount:
			slog.ErrorContext(ctx, "abandon message", "id", row.ID, "error", err)
			finishedIDs = append(finishedIDs, row.ID)
		}
	}
	db := o.db.WithContext(ctx)
	err := db.Exec("DELETE FROM "+o.channel.Table+" WHERE id = ANY (?)", database.NewArray(finishedIDs)).Error
	if err != nil || len(unattemptedIDs) == 0 {
		return err
	}
	return db.Exec("UPDATE "+o.channel.Table+" SET attempt_count = attempt_count - 1, next_attempt_at = ? WHERE id = ANY (?)",
		o.clock.Now(), database.NewArray(unattemptedIDs)).Error
}

// claimBatch schedules the retry of due messages, which claims them and survives a crash during the attempt.
func (o *Outbox[Message]) claimBatch(ctx context.Context) (rows []entry[Message], err error) {
	err = o.db.WithContext(ctx).Raw(`
		UPDATE `+o.channel.Table+`
		SET attempt_count = attempt_count + 1,
			next_attempt_at = CAST(@now AS timestamptz) + make_interval(secs => @delaySeconds * 2 ^ attempt_count)
		WHERE id = ANY (ARRAY(
			SELECT id FROM `+o.channel.Table+` WHERE next_attempt_at <= @now
			ORDER BY next_attempt_at LIMIT @limit FOR NO KEY UPDATE SKIP LOCKED
		))
		RETURNING *`,
		map[string]any{"now": o.clock.Now(), "delaySeconds": firstRetryDelay.Seconds(), "limit": batchSize}).Scan(&rows).Error
	return rows, err
}

// EnqueueOverdue starts a sweep, for the messages that are due a retry or whose task was lost.
func (o *Outbox[Message]) EnqueueOverdue(ctx context.Context) error {
	return o.queue.EnqueueSweepIfDue(ctx, o.channel.TaskType, o.db.Table(o.channel.Table).Where("next_attempt_at <= ?", o.clock.Now()))
}
