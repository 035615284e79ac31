package partner

import (
	"context"
	"time"

	"github.com/google/uuid"

	"agaseke/server/internal/clock"
	"agaseke/server/internal/database"
	"agaseke/server/internal/event"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/notification"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/user"
)

const (
	kindEarned = "earned"
	kindPaid   = "paid"

	monthLayout       = "2006-01"
	summaryMonthCount = 12
)

// Fee is an amount that a partner earns from a loan, or pays for it.
type Fee struct {
	PartnerID uuid.UUID
	LoanID    uuid.UUID
	Amount    int64
}

// FeeSums are a partner's fees over some period.
type FeeSums struct {
	EarnedAmount int64
	// PaidOutAmount is the part of EarnedAmount that has reached the wallet.
	PaidOutAmount int64
	// PaidAmount is the loan fees that the partner paid for borrowers.
	PaidAmount int64
}

// FeeMonth is the fees of one month, written as YYYY-MM.
type FeeMonth struct {
	Month string
	FeeSums
}

// FeeSummary is the fees that the partner dashboard shows.
type FeeSummary struct {
	Total FeeSums
	// Months are the last twelve, oldest first.
	Months       []FeeMonth
	NextPayoutAt time.Time
}

// RecordEarnedFee records a share of interest that the caller posts to the partner's ledger account in tx.
func (s *Service) RecordEarnedFee(ctx context.Context, tx *database.Tx, fee Fee) error {
	return s.insertFee(ctx, tx, fee, kindEarned)
}

// ChargeLoanFee takes a borrower's loan fee from the partner's wallet, which the caller has locked.
func (s *Service) ChargeLoanFee(ctx context.Context, tx *database.Tx, fee Fee, loanReference string) error {
	payer, err := user.Get(ctx, tx.DB, fee.PartnerID)
	if err != nil {
		return err
	}
	transaction, err := s.payments.PostOrder(ctx, tx, payment.Order{
		Definition: payment.Definition{Type: payment.TypePartnerFee, Direction: payment.DirectionOut},
		Payer:      payer,
		Recipient:  payment.Recipient{Account: loanReference, LedgerAccount: ledger.FeeAccount},
		Amount:     fee.Amount,
	})
	if err != nil {
		return err
	}
	if err := s.insertFee(ctx, tx, fee, kindPaid); err != nil {
		return err
	}
	return s.notify(ctx, tx, *transaction, notification.SMSNever)
}

// GetFeeSummary returns the partner's fees in total and by month.
func (s *Service) GetFeeSummary(ctx context.Context, partnerID uuid.UUID) (FeeSummary, error) {
	var rows []FeeMonth
	err := s.db.WithContext(ctx).Raw(`
		SELECT month,
		       coalesce(sum(amount) FILTER (WHERE kind = 'earned'), 0) AS earned_amount,
		       coalesce(sum(amount) FILTER (WHERE is_paid_out), 0) AS paid_out_amount,
		       coalesce(sum(amount) FILTER (WHERE kind = 'paid'), 0) AS paid_amount
		FROM partner_fees WHERE partner_id = ? GROUP BY month`, partnerID).Scan(&rows).Error

	monthStart := s.getMonthStart()
	summary := FeeSummary{NextPayoutAt: monthStart.AddDate(0, 1, 0)}
	sumsByMonth := map[string]FeeSums{}
	for _, row := range rows {
		sumsByMonth[row.Month] = row.FeeSums
		summary.Total.EarnedAmount += row.EarnedAmount
		summary.Total.PaidOutAmount += row.PaidOutAmount
		summary.Total.PaidAmount += row.PaidAmount
	}
	for offset := 1 - summaryMonthCount; offset <= 0; offset++ {
		month := monthStart.AddDate(0, offset, 0).Format(monthLayout)
		summary.Months = append(summary.Months, FeeMonth{Month: month, FeeSums: sumsByMonth[month]})
	}
	return summary, err
}

func (s *Service) insertFee(ctx context.Context, tx *database.Tx, fee Fee, kind string) error {
	return tx.WithContext(ctx).Exec(
		"INSERT INTO partner_fees (id, partner_id, loan_id, kind, amount, month, is_paid_out) VALUES (?, ?, ?, ?, ?, ?, false)",
		database.NewID(), fee.PartnerID, fee.LoanID, kind, fee.Amount, s.getMonthStart().Format(monthLayout),
	).Error
}

// notify sends the message payment.partner_fee.<direction>.
func (s *Service) notify(ctx context.Context, tx *database.Tx, transaction payment.Transaction, smsPolicy notification.SMSPolicy) error {
	return s.notifications.Notify(ctx, tx, notification.Request{
		UserID:      transaction.UserID,
		Category:    notification.CategoryTransactions,
		MessageID:   "payment.partner_fee." + string(transaction.Direction),
		Data:        map[string]any{"Amount": transaction.Amount, "Counterparty": transaction.Counterparty, "Reference": transaction.Reference},
		Subject:     notification.Subject{Type: notification.SubjectTransaction, ID: transaction.ID},
		ChangedTags: []string{event.TagPartner, event.TagWallet},
		SMS:         smsPolicy,
	})
}

func (s *Service) getMonthStart() time.Time {
	today := clock.GetDayStart(s.clock.Now())
	return today.AddDate(0, 0, 1-today.Day())
}
