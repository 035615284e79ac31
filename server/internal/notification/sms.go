package notification

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/database"
	"agaseke/server/internal/user"
)

// TaskSendSMS is the task type that Service.SendSMS handles.
const TaskSendSMS = "notification:sms"

const (
	overdueDelay    = 30 * time.Second
	maxOverdueCount = 5000
	hasPendingSMS   = "pending_sms <> ''"
)

// SendSMS applies the SMS policy of the notification id, once.
func (s *Service) SendSMS(ctx context.Context, id uuid.UUID) error {
	row, err := gorm.G[record](s.db).Where("id = ?", id).Where(hasPendingSMS).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	isSMSNeeded := row.PendingSMS == SMSAlways || !s.isConnected(ctx, row.UserID)

	return database.Transact(ctx, s.db, func(tx *database.Tx) error {
		claimedCount, err := gorm.G[record](tx.DB).Where("id = ?", id).Where(hasPendingSMS).Update(ctx, "pending_sms", SMSNever)
		if err != nil || claimedCount == 0 || !isSMSNeeded {
			return err
		}
		recipient, err := user.Get(ctx, tx.DB, row.UserID)
		// A closed account's number may belong to someone else.
		if err != nil || recipient.ClosedAt != nil {
			return err
		}
		return s.outbox.Add(ctx, tx, recipient.Phone, row.renderSMS(recipient.Language))
	})
}

// EnqueueOverdue enqueues the notifications whose SMS policy is still to be applied. If their
// task was lost, their event may have been lost too, so they go by SMS even to a connected user.
func (s *Service) EnqueueOverdue(ctx context.Context) error {
	var ids []uuid.UUID
	err := s.db.WithContext(ctx).Raw(`
		UPDATE notifications SET pending_sms = ?
		WHERE id IN (
			SELECT id FROM notifications WHERE `+hasPendingSMS+` AND created_at <= ?
			ORDER BY created_at LIMIT ? FOR NO KEY UPDATE SKIP LOCKED
		)
		RETURNING id`, SMSAlways, s.clock.Now().Add(-overdueDelay), maxOverdueCount).Scan(&ids).Error
	if err != nil {
		return fmt.Errorf("list overdue notifications: %w", err)
	}
	for _, id := range ids {
		if err := ctx.Err(); err != nil {
			return err
		}
		s.queue.Enqueue(ctx, TaskSendSMS, id)
	}
	return nil
}

func (s *Service) isConnected(ctx context.Context, userID uuid.UUID) bool {
	isConnected, err := s.events.IsConnected(ctx, userID)
	if err != nil {
		slog.WarnContext(ctx, "treat user as disconnected", "error", err)
	}
	return isConnected
}
