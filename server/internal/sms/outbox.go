package sms

import (
	"context"

	"gorm.io/gorm"

	"agaseke/server/internal/clock"
	"agaseke/server/internal/database"
	"agaseke/server/internal/outbox"
	"agaseke/server/internal/queue"
)

// TaskDeliver is the task type of the sweep Outbox.DeliverBatch.
const TaskDeliver = "sms:deliver"

// Message is a text for one phone number.
type Message struct {
	Phone string `json:"phone"`
	Text  string `json:"text"`
}

// Outbox holds the unsent text messages.
type Outbox struct {
	*outbox.Outbox[Message]
}

// NewOutbox returns an outbox that sends through gateway.
func NewOutbox(db *gorm.DB, clock clock.Clock, queue *queue.Queue, gateway Gateway) *Outbox {
	return &Outbox{outbox.New(db, clock, queue, outbox.Channel[Message]{
		Name:     "SMS",
		Table:    "sms_outbox",
		TaskType: TaskDeliver,
		Send: func(ctx context.Context, message Message) error {
			return gateway.Send(ctx, message.Phone, message.Text)
		},
	})}
}

// Add sends text to the number to if tx commits. One-time codes use the Gateway instead,
// so that they are never stored in clear.
func (o *Outbox) Add(ctx context.Context, tx *database.Tx, to, text string) error {
	return o.AddMessages(ctx, tx, Message{Phone: to, Text: text})
}
