package notification

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/clock"
	"agaseke/server/internal/database"
	"agaseke/server/internal/event"
	"agaseke/server/internal/page"
	"agaseke/server/internal/queue"
	"agaseke/server/internal/sms"
	"agaseke/server/internal/user"
)

// Request describes a notification to create.
type Request struct {
	UserID   uuid.UUID
	Category Category
	// MessageID is the prefix of the messages <MessageID>.title, .body and, optionally, .sms.
	// Without .sms, the SMS holds the body.
	MessageID string
	// Data holds the messages' values. It is stored as JSON.
	Data    map[string]any
	Subject Subject
	// ChangedTags go in the notification's event, with event.TagNotification.
	ChangedTags []string
	SMS         SMSPolicy
}

// Service creates and lists notifications.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	queue  *queue.Queue
	events *event.Bus
	outbox *sms.Outbox
}

// NewService returns a service that delivers through events and outbox.
func NewService(db *gorm.DB, clock clock.Clock, queue *queue.Queue, events *event.Bus, outbox *sms.Outbox) *Service {
	return &Service{db: db, clock: clock, queue: queue, events: events, outbox: outbox}
}

// Notify stores a notification with one statement, and delivers it if tx commits.
func (s *Service) Notify(ctx context.Context, tx *database.Tx, request Request) error {
	data, err := json.Marshal(request.Data)
	if err != nil {
		return fmt.Errorf("encode data of %s: %w", request.MessageID, err)
	}
	row := record{
		ID:        database.NewID(),
		Category:  request.Category,
		MessageID: request.MessageID,
		Data:      string(data),
		Subject:   request.Subject,
		CreatedAt: s.clock.Now(),
	}
	var language string
	err = tx.WithContext(ctx).Raw(`
		INSERT INTO notifications (id, user_id, category, message_id, data, subject_type, subject_id, pending_sms, created_at)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
		RETURNING (SELECT language FROM users WHERE users.id = notifications.user_id)`,
		row.ID, request.UserID, row.Category, row.MessageID, row.Data, row.Subject.Type, row.Subject.ID,
		request.SMS, row.CreatedAt).Scan(&language).Error
	if err != nil {
		return fmt.Errorf("store notification %s: %w", request.MessageID, err)
	}

	tx.AfterCommit(func() {
		s.events.Publish(request.UserID, event.Event{
			ChangedTags:  append([]string{event.TagNotification}, request.ChangedTags...),
			Notification: row.render(user.Language(language)),
		})
		if request.SMS != SMSNever {
			s.queue.Enqueue(ctx, TaskSendSMS, row.ID)
		}
	})
	return nil
}

// List returns a page of recipient's notifications in recipient's language, newest first.
func (s *Service) List(ctx context.Context, recipient user.User, request page.Request) (page.Page[Notification], error) {
	rows, err := page.Find[record](s.db.WithContext(ctx).Where("user_id = ?", recipient.ID), request)
	if err != nil {
		return page.Page[Notification]{}, err
	}
	notifications := make([]Notification, len(rows.Items))
	for index, row := range rows.Items {
		notifications[index] = row.render(recipient.Language)
	}
	return page.Page[Notification]{Items: notifications, NextCursor: rows.NextCursor}, nil
}
