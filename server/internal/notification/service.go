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

// insertNotification also applies the user's Preferences and reads their language,
// because it is on the path of every payment.
const insertNotification = `
	WITH preference AS (
		SELECT EXISTS (
			SELECT FROM notification_preferences WHERE user_id = @userID AND category = @category AND NOT is_enabled
		) AS is_muted
	)
	INSERT INTO notifications (id, user_id, category, message_id, data, subject_type, subject_id, pending_sms, is_read, created_at)
	VALUES (@id, @userID, @category, @messageID, @data, @subjectType, @subjectID,
		(SELECT CASE WHEN is_muted AND @sms <> 'always' THEN '' ELSE @sms END FROM preference), @isRead, @createdAt)
	RETURNING pending_sms, (SELECT is_muted FROM preference), (SELECT language FROM users WHERE users.id = notifications.user_id)`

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
	// IsRead is for an event that the user expects, which does not mark the inbox.
	IsRead bool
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
		IsRead:    request.IsRead,
		CreatedAt: s.clock.Now(),
	}
	var stored struct {
		Language   user.Language
		IsMuted    bool
		PendingSMS SMSPolicy
	}
	err = tx.WithContext(ctx).Raw(insertNotification, map[string]any{
		"id": row.ID, "userID": request.UserID, "category": row.Category, "messageID": row.MessageID, "data": row.Data,
		"subjectType": row.Subject.Type, "subjectID": row.Subject.ID, "sms": request.SMS, "isRead": row.IsRead, "createdAt": row.CreatedAt,
	}).Find(&stored).Error
	if err != nil {
		return fmt.Errorf("store notification %s: %w", request.MessageID, err)
	}

	tx.AfterCommit(func() {
		change := event.Event{ChangedTags: append([]string{event.TagNotification}, request.ChangedTags...)}
		if !stored.IsMuted {
			change.Notification = row.render(stored.Language)
		}
		s.events.Publish(request.UserID, change)
		if stored.PendingSMS != SMSNever {
			s.queue.RequestSweep(ctx, TaskSendSMS)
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
