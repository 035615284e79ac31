// Package mail sends plain text mail to the support address.
package mail

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/clock"
	"agaseke/server/internal/outbox"
	"agaseke/server/internal/queue"
)

// TaskDeliver is the task type of the sweep Outbox.DeliverBatch.
const TaskDeliver = "mail:deliver"

// Message is one mail. Subject and Text may hold any text.
type Message struct {
	// UserID is the user whose erasure also removes the message, if it is still unsent.
	UserID  uuid.UUID `json:"user_id"`
	Subject string    `json:"subject"`
	Text    string    `json:"text"`
}

// Gateway hands one message to a mail server.
type Gateway interface {
	Send(ctx context.Context, message Message) error
}

// Outbox holds the unsent mail.
type Outbox = outbox.Outbox[Message]

// NewOutbox returns an outbox that sends through gateway.
func NewOutbox(db *gorm.DB, clock clock.Clock, queue *queue.Queue, gateway Gateway) *Outbox {
	return outbox.New(db, clock, queue, outbox.Channel[Message]{Name: "mail", Table: "mail_outbox", TaskType: TaskDeliver, Send: gateway.Send})
}
