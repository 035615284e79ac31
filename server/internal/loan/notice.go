package loan

import (
	"context"
	"database/sql"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/clock"
	"agaseke/server/internal/database"
	"agaseke/server/internal/loan/schedule"
	"agaseke/server/internal/notification"
)

const (
	reminderLeadDays = 2
	// Notices wait for the morning, because they can go by SMS.
	noticeHour       = 7
	maxNoticesPerRun = 10_000
)

// isNoticeDue defers a notice while the loan's standing order is due, as it is after downtime:
// the order may pay the installment.
const isNoticeDue = `next_notice_at <= @now AND NOT EXISTS (
	SELECT FROM standing_orders o WHERE o.loan_id = installments.loan_id AND is_active AND next_attempt_at <= @now
)`

type installmentKey struct {
	LoanID uuid.UUID
	Number int
}

// SendNotices sends each due reminder and late notice once, oldest first.
func (s *Service) SendNotices(ctx context.Context) error {
	var keys []installmentKey
	err := s.deps.DB.WithContext(ctx).Model(&installmentRow{}).Where(isNoticeDue, sql.Named("now", s.deps.Clock.Now())).
		Order("next_notice_at").Limit(maxNoticesPerRun).Find(&keys).Error
	if err != nil {
		return err
	}
	return database.TransactEach(ctx, s.deps.DB, keys, s.sendNoticeIfDue)
}

// sendNoticeIfDue skips a locked row and so waits for no repayment, which lets it omit the loan's lock.
func (s *Service) sendNoticeIfDue(ctx context.Context, tx *database.Tx, key installmentKey) error {
	now := s.deps.Clock.Now()
	rows, err := gorm.G[installmentRow](tx.DB, database.RowLockOrSkip).
		Where("loan_id = ? AND number = ?", key.LoanID, key.Number).Where(isNoticeDue, sql.Named("now", now)).Find(ctx)
	if err != nil || len(rows) == 0 {
		return err
	}
	return s.sendNotice(ctx, tx, rows[0], now)
}

func (s *Service) sendNotice(ctx context.Context, tx *database.Tx, row installmentRow, now time.Time) error {
	topic, nextNoticeAt := "reminder", new(getNoticeTime(row.DueDate.AddDate(0, 0, 1)))
	if row.GetStatus(now) == schedule.StatusLate {
		topic, nextNoticeAt = "late", nil
	}
	_, err := gorm.G[installmentRow](tx.DB).Where("loan_id = ? AND number = ?", row.LoanID, row.Number).Update(ctx, "next_notice_at", nextNoticeAt)
	if err != nil {
		return err
	}
	loan, err := gorm.G[Loan](tx.DB).Where("id = ?", row.LoanID).Take(ctx)
	if err != nil {
		return err
	}
	return s.notify(ctx, tx, loan, topic, notification.SMSWhenDisconnected, map[string]any{"Amount": row.GetUnpaidAmount(), "DueDate": row.DueDate})
}

func getReminderTime(installment schedule.Installment) time.Time {
	return getNoticeTime(installment.DueDate.AddDate(0, 0, -reminderLeadDays))
}

func getNoticeTime(date time.Time) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), noticeHour, 0, 0, 0, clock.Kigali)
}
