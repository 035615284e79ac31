package payment

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/page"
)

// LoanProductNameSQL selects a loan transaction's product name, as JSON keyed by language.
// It is NULL for every other type.
const LoanProductNameSQL = `(
	SELECT l.product_name FROM loans l
	WHERE transactions.type IN ('loan_disbursement', 'loan_repayment')
	  AND l.reference = transactions.counterparty
)`

// columnsWithNames selects a transaction with its Nickname and LoanProductName in one statement.
// The condition on kind keeps a meter's nickname off a tax reference with the same digits.
const columnsWithNames = `transactions.*, (
	SELECT s.nickname FROM saved_recipients s
	WHERE s.user_id = transactions.user_id
	  AND s.account = transactions.counterparty
	  AND s.institution_code = transactions.institution_code
	  AND (s.kind = 'meter') = (transactions.type = 'electricity')
) AS nickname, ` + LoanProductNameSQL + ` AS loan_product_name`

// GetTransaction returns one of the user's transactions.
func (s *Service) GetTransaction(ctx context.Context, userID, id uuid.UUID) (Transaction, error) {
	return gorm.G[Transaction](s.deps.DB).Select(columnsWithNames).Where("id = ? AND user_id = ?", id, userID).Take(ctx)
}

// GetTransactionByID returns a transaction of any user, without its nickname.
func GetTransactionByID(ctx context.Context, db *gorm.DB, id uuid.UUID) (Transaction, error) {
	return gorm.G[Transaction](db).Where("id = ?", id).Take(ctx)
}

// ListTransactions returns a page of the user's transactions, newest first.
func (s *Service) ListTransactions(ctx context.Context, userID uuid.UUID, request page.Request) (page.Page[Transaction], error) {
	return FindPage(s.deps.DB.WithContext(ctx).Where("user_id = ?", userID), request)
}

// FindPage returns a page of the transactions that query selects, with their nicknames.
func FindPage(query *gorm.DB, request page.Request) (page.Page[Transaction], error) {
	return page.Find[Transaction](query.Select(columnsWithNames), request)
}

// FindLastElectricityPurchase returns the user's newest transaction with a token, or nil.
func (s *Service) FindLastElectricityPurchase(ctx context.Context, userID uuid.UUID) (*Transaction, error) {
	rows, err := gorm.G[Transaction](s.deps.DB).
		Select(columnsWithNames).
		Where("user_id = ? AND tokens IS NOT NULL AND status = ?", userID, StatusSuccess).
		Order("created_at DESC").
		Limit(1).
		Find(ctx)
	if err != nil || len(rows) == 0 {
		return nil, err
	}
	return &rows[0], nil
}
