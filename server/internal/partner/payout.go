package partner

import (
	"context"

	"github.com/google/uuid"

	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/notification"
	"agaseke/server/internal/payment"
)

const (
	maxPayoutsPerRun = 1000
	isUnpaid         = "kind = 'earned' AND NOT is_paid_out"
)

type payout struct {
	PartnerID uuid.UUID
	Month     string
}

// PayOutFees pays each partner the earned fees of each month that has ended, once.
func (s *Service) PayOutFees(ctx context.Context) error {
	var payouts []payout
	err := s.db.WithContext(ctx).
		Raw("SELECT DISTINCT partner_id, month FROM partner_fees WHERE "+isUnpaid+" AND month < ? ORDER BY month LIMIT ?",
			s.getMonthStart().Format(monthLayout), maxPayoutsPerRun).
		Scan(&payouts).Error
	if err != nil {
		return err
	}
	return database.TransactEach(ctx, s.db, payouts, s.payOut)
}

func (s *Service) payOut(ctx context.Context, tx *database.Tx, due payout) error {
	// The wallet's lock also guards the partner's ledger account, which only a payout debits.
	if _, err := ledger.LockWallets(ctx, tx, due.PartnerID); err != nil {
		return err
	}
	var amount int64
	err := tx.WithContext(ctx).Raw(`
		WITH paid_out AS (
			UPDATE partner_fees SET is_paid_out = true WHERE partner_id = ? AND month = ? AND `+isUnpaid+` RETURNING amount
		)
		SELECT coalesce(sum(amount), 0) FROM paid_out`, due.PartnerID, due.Month).Scan(&amount).Error
	if err != nil || amount == 0 {
		return err
	}
	transaction, err := s.payments.PostCredit(ctx, tx, payment.Credit{
		UserID:       due.PartnerID,
		Type:         payment.TypePartnerFee,
		Source:       ledger.GetPartnerAccount(due.PartnerID),
		Amount:       amount,
		Counterparty: due.Month,
	})
	if err != nil {
		return err
	}
	return s.notify(ctx, tx, *transaction, notification.SMSWhenDisconnected)
}
