package merchant

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/page"
	"agaseke/server/internal/payment"
)

// ReceivedPayment is a customer's payment or cash-out, as the business sees it.
type ReceivedPayment struct {
	// ID is the customer's transaction.
	ID        uuid.UUID
	Reference string
	Status    payment.Status
	Amount    int64
	PayerName string
	Note      string
	// CreatedAt is when the business was credited.
	CreatedAt time.Time
}

// GetPageKey implements page.Keyed.
func (p ReceivedPayment) GetPageKey() (time.Time, uuid.UUID) {
	return p.CreatedAt, p.ID
}

// ListReceivedPayments returns a page of the business's credits from customers, newest first.
func ListReceivedPayments(ctx context.Context, db *gorm.DB, business Business, request page.Request) (page.Page[ReceivedPayment], error) {
	return page.Find[ReceivedPayment](queryReceivedPayments(ctx, db, business), request)
}

// GetReceivedPayment returns the business's credit from one transaction.
func GetReceivedPayment(ctx context.Context, db *gorm.DB, business Business, transactionID uuid.UUID) (ReceivedPayment, error) {
	var received ReceivedPayment
	err := queryReceivedPayments(ctx, db, business).Where("id = ?", transactionID).Take(&received).Error
	return received, err
}

// queryReceivedPayments reads the ledger, so it covers every payment type that credits a business.
// The join with users leaves out the refund of a failed payout.
func queryReceivedPayments(ctx context.Context, db *gorm.DB, business Business) *gorm.DB {
	account := business.GetAccount()
	return db.WithContext(ctx).Table(`(
		SELECT e.transaction_id AS id, e.created_at, e.amount, t.reference, t.status, t.note, u.full_name AS payer_name
		FROM ledger_entries e JOIN transactions t ON t.id = e.transaction_id JOIN users u ON u.id = t.user_id
		WHERE e.owner_id = ? AND e.account_kind = ? AND e.amount > 0
	) AS received_payments`, account.OwnerID, account.Kind)
}
