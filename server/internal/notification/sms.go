package notification

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"agaseke/server/internal/database"
	"agaseke/server/internal/sms"
	"agaseke/server/internal/user"
)

// TaskSendSMS is the task type of the sweep Service.SendSMSBatch.
const TaskSendSMS = "notification:sms"

const (
	// The task of a notification older than overdueDelay was lost. Its event may have been
	// lost too, so it goes by SMS even to a connected user.
	overdueDelay = 30 * time.Second
	smsBatchSize = 200
)

// pendingSMS is a notification whose SMS policy is still to be applied, with its user.
type pendingSMS struct {
	Record   record `gorm:"embedded"`
	Phone    string
	Language user.Language
	ClosedAt *time.Time
}

// SendSMSBatch is a queue.Sweep that applies the SMS policy of the oldest notifications that await it, once each.
func (s *Service) SendSMSBatch(ctx context.Context) (isBatchFull bool, err error) {
	var rows []pendingSMS
	err = database.Transact(ctx, s.db, func(tx *database.Tx) error {
		err := tx.Raw(`
			SELECT notifications.*, phone, language, closed_at
			FROM notifications JOIN users ON users.id = user_id WHERE pending_sms <> ''
			ORDER BY notifications.created_at LIMIT ? FOR NO KEY UPDATE OF notifications SKIP LOCKED`, smsBatchSize).Scan(&rows).Error
		if err != nil || len(rows) == 0 {
			return err
		}
		ids := make([]uuid.UUID, len(rows))
		for index, row := range rows {
			ids[index] = row.Record.ID
		}
		if err := tx.Exec("UPDATE notifications SET pending_sms = '' WHERE id = ANY (?)", database.NewArray(ids)).Error; err != nil {
			return err
		}
		return s.outbox.AddMessages(ctx, tx, s.composeMessages(ctx, rows)...)
	})
	return err == nil && len(rows) == smsBatchSize, err
}

// composeMessages returns the SMS of the rows that need one.
func (s *Service) composeMessages(ctx context.Context, rows []pendingSMS) []sms.Message {
	userIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		userIDs[index] = row.Record.UserID
	}
	isConnected, err := s.events.FindConnected(ctx, userIDs...)
	if err != nil {
		slog.WarnContext(ctx, "treat users as disconnected", "error", err)
	}
	var messages []sms.Message
	for _, row := range rows {
		isOverdue := s.clock.Now().Sub(row.Record.CreatedAt) >= overdueDelay
		isNeeded := row.Record.PendingSMS == SMSAlways || isOverdue || !isConnected[row.Record.UserID]
		// A closed account's number may belong to someone else.
		if isNeeded && row.ClosedAt == nil {
			messages = append(messages, sms.Message{Phone: row.Phone, Text: row.Record.renderSMS(row.Language)})
		}
	}
	return messages
}

// EnqueueOverdue starts a sweep, for the notifications whose task was lost.
func (s *Service) EnqueueOverdue(ctx context.Context) error {
	overdue := s.db.Model(record{}).Where("pending_sms <> '' AND created_at <= ?", s.clock.Now().Add(-overdueDelay))
	return s.queue.EnqueueSweepIfDue(ctx, TaskSendSMS, overdue)
}
