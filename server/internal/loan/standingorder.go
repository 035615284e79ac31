package loan

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/auth"
	"agaseke/server/internal/clock"
	"agaseke/server/internal/database"
	"agaseke/server/internal/payment"
)

const (
	minStandingOrderAmount = 100
	maxDayOfMonth          = 28
	standingOrderHour      = 6
)

// StandingOrder repays a loan from the wallet once a month.
type StandingOrder struct {
	LoanID     uuid.UUID `gorm:"primaryKey"`
	Amount     int64
	DayOfMonth int
	IsActive   bool
	// ScheduledAt is the start of the pending run, and names the month that it pays.
	ScheduledAt   time.Time
	NextAttemptAt time.Time
	// RetryUntil is set once the pending run has failed to pay.
	RetryUntil *time.Time
	// PaidScheduledAt is the ScheduledAt of the last run that paid.
	PaidScheduledAt *time.Time
	// LeasedUntil keeps other workers from taking an order that is in a batch.
	LeasedUntil *time.Time
	// LastResult is resultPaid or the code of the wallet's refusal.
	LastResult    string
	LastAmount    int64
	LastAttemptAt *time.Time
}

// StandingOrderUpdate enables or changes a standing order.
type StandingOrderUpdate struct {
	Amount     int64
	DayOfMonth int
	Credential auth.Credential
}

// SaveStandingOrder enables or changes the standing order of the borrower's loan.
func (s *Service) SaveStandingOrder(ctx context.Context, borrower auth.Principal, loanID uuid.UUID, update StandingOrderUpdate) error {
	loan, err := s.Get(ctx, borrower.User.ID, loanID)
	if err != nil {
		return err
	}
	if update.DayOfMonth < 1 || update.DayOfMonth > maxDayOfMonth {
		return apperror.Invalid("standing_order_day_invalid", "dayOfMonth %d is outside 1 to %d", update.DayOfMonth, maxDayOfMonth).
			With("maxDay", maxDayOfMonth)
	}
	if err := payment.CheckAmount(update.Amount, minStandingOrderAmount, min(loan.CalculateTotal(), payment.MaxAmount)); err != nil {
		return err
	}
	if err := s.deps.Auth.VerifyCredential(ctx, borrower, update.Credential); err != nil {
		return err
	}
	return database.Transact(ctx, s.deps.DB, func(tx *database.Tx) error {
		return s.storeStandingOrder(ctx, tx, loanID, update)
	})
}

// StopStandingOrder turns off the standing order of the user's loan, if it has one.
func (s *Service) StopStandingOrder(ctx context.Context, userID, loanID uuid.UUID) error {
	return database.Transact(ctx, s.deps.DB, func(tx *database.Tx) error {
		loan, err := lockLoan(ctx, tx, "id = ? AND user_id = ?", loanID, userID)
		if err != nil {
			return err
		}
		s.publishChange(tx, loan)
		return deactivateStandingOrder(ctx, tx, loanID)
	})
}

// FindStandingOrder returns the loan's standing order, or nil if none was ever saved.
func FindStandingOrder(ctx context.Context, db *gorm.DB, loanID uuid.UUID) (*StandingOrder, error) {
	order, err := gorm.G[StandingOrder](db).Where("loan_id = ?", loanID).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, nil
	}
	return &order, err
}

func (s *Service) storeStandingOrder(ctx context.Context, tx *database.Tx, loanID uuid.UUID, update StandingOrderUpdate) error {
	loan, err := lockLoan(ctx, tx, "id = ?", loanID)
	if err != nil {
		return err
	}
	if err := loan.checkActive(); err != nil {
		return err
	}
	order, err := FindStandingOrder(ctx, tx.DB, loanID)
	if err != nil {
		return err
	}
	if order == nil {
		order = &StandingOrder{LoanID: loanID}
	}
	// A change of the amount alone keeps the pending run, even one that is being retried.
	if !order.IsActive || order.DayOfMonth != update.DayOfMonth {
		order.DayOfMonth = update.DayOfMonth
		order.scheduleRunAfter(s.deps.Clock.Now())
	}
	order.Amount, order.IsActive = update.Amount, true
	s.publishChange(tx, loan)
	return tx.WithContext(ctx).Save(order).Error
}

// scheduleRunAfter sets the pending run to the first occurrence of the order's day after
// instant, in a month that no run has paid.
func (o *StandingOrder) scheduleRunAfter(instant time.Time) {
	getRunStart := func(instantInMonth time.Time) time.Time {
		year, month, _ := instantInMonth.In(clock.Kigali).Date()
		return time.Date(year, month, o.DayOfMonth, standingOrderHour, 0, 0, 0, clock.Kigali)
	}
	o.ScheduledAt = getRunStart(instant)
	isMonthPaid := o.PaidScheduledAt != nil && getRunStart(*o.PaidScheduledAt).Equal(o.ScheduledAt)
	if isMonthPaid || !o.ScheduledAt.After(instant) {
		// DayOfMonth is at most 28, so AddDate stays in the next month.
		o.ScheduledAt = o.ScheduledAt.AddDate(0, 1, 0)
	}
	o.NextAttemptAt, o.RetryUntil = o.ScheduledAt, nil
}

func deactivateStandingOrder(ctx context.Context, tx *database.Tx, loanID uuid.UUID) error {
	_, err := gorm.G[StandingOrder](tx.DB).Where("loan_id = ?", loanID).Update(ctx, "is_active", false)
	return err
}
