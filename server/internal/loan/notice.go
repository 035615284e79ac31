package loan

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"agaseke/server/internal/clock"
	"agaseke/server/internal/database"
	"agaseke/server/internal/loan/schedule"
	"agaseke/server/internal/notification"
)

const (
	reminderLeadDays = 2
	// Notices wait for the morning, because they can go by SMS.
	noticeHour      = 7
	noticeBatchSize = 100
)

// SendNotices sends each due reminder and late notice once, in batches.
func (s *Service) SendNotices(ctx context.Context) error {
	now := s.deps.Clock.Now()
	for {
		var sentCount int
		err := database.Transact(ctx, s.deps.DB, func(tx *database.Tx) (err error) {
			sentCount, err = s.sendNoticeBatch(ctx, tx, now)
			return err
		})
		if err != nil || sentCount < noticeBatchSize {
			return err
		}
	}
}

// sendNoticeBatch skips locked rows and so waits for no repayment, which lets it omit the loans' locks.
func (s *Service) sendNoticeBatch(ctx context.Context, tx *database.Tx, now time.Time) (int, error) {
	lock := clause.Locking{Strength: database.RowLock.Strength, Options: clause.LockingOptionsSkipLocked}
	rows, err := gorm.G[installmentRow](tx.DB, lock).Where("next_notice_at <= ?", now).Order("next_notice_at").Limit(noticeBatchSize).Find(ctx)
	if err != nil {
		return 0, err
	}
	for _, row := range rows {
		if err := s.sendNotice(ctx, tx, row, now); err != nil {
			return 0, err
		}
	}
	return len(rows), nil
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
