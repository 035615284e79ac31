package sms

import (
	"context"

	"gorm.io/gorm"

	"agaseke/server/internal/clock"
	"agaseke/server/internal/database"
	"agaseke/server/internal/outbox"
	"agaseke/server/internal/queue"
)

// TaskDeliver is the task type that Outbox.Deliver handles.
const TaskDeliver = "sms:deliver"

type storedMessage struct {
	Phone string
	Text  string
}

// Outbox holds the unsent text messages.
type Outbox struct {
	*outbox.Outbox[storedMessage]
}

// NewOutbox returns an outbox that sends through gateway.
func NewOutbox(db *gorm.DB, clock clock.Clock, queue *queue.Queue, gateway Gateway) *Outbox {
	return &Outbox{outbox.New(db, clock, queue, outbox.Channel[storedMessage]{
		Name:     "SMS",
		Table:    "sms_outbox",
		TaskType: TaskDeliver,
		Send: func(ctx context.Context, message storedMessage) error {
			return gateway.Send(ctx, message.Phone, message.Text)
		},
	})}
}

// Add sends text to the number to if tx commits. One-time codes use the Gateway instead,
// so that they are never stored in clear.
func (o *Outbox) Add(ctx context.Context, tx *database.Tx, to, text string) error {
	return o.AddMessage(ctx, tx, storedMessage{Phone: to, Text: text})
}
