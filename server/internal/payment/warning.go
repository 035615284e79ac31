package payment

import (
	"context"
	"slices"
	"time"
)

const duplicateWindow = 5 * time.Minute

// typesWithoutRecipient move money between the payer's own accounts, or to the state or the lender.
var typesWithoutRecipient = []Type{TypeTopUp, TypeCashOut, TypeLoanRepayment, TypeTax}

// Warnings ask the payer to check an order. They refuse nothing, so only a quote reads them.
type Warnings struct {
	IsFirstPayment      bool
	IsPossibleDuplicate bool
}

// findWarnings compares the order with the payer's pending and successful payments. A phone
// number is the same recipient for every type; any other account is only within its type.
// An account that has changed holders, such as the number of a deleted user, is a new recipient.
func (s *Service) findWarnings(ctx context.Context, order Order) (Warnings, error) {
	var warnings Warnings
	err := s.deps.DB.WithContext(ctx).Raw(`
		WITH earlier AS NOT MATERIALIZED (
		    SELECT amount, created_at FROM transactions
		    WHERE user_id = ? AND counterparty = ? AND institution_code = ? AND direction = ?
		      AND (type = ? OR starts_with(counterparty, '+')) AND status IN ('pending', 'success')
		      AND (counterparty_name = '' OR ? IN ('', counterparty_name))
		)
		SELECT NOT EXISTS (SELECT FROM earlier) AS is_first_payment,
		       EXISTS (SELECT FROM earlier WHERE amount = ? AND created_at >= ?) AS is_possible_duplicate`,
		order.Payer.ID, order.Recipient.Account, order.Recipient.InstitutionCode, order.Definition.Direction,
		order.Definition.Type, order.Recipient.Name, order.Amount, s.deps.Clock.Now().Add(-duplicateWindow),
	).Scan(&warnings).Error
	if order.Recipient.Account == order.Payer.Phone || slices.Contains(typesWithoutRecipient, order.Definition.Type) {
		warnings.IsFirstPayment = false
	}
	return warnings, err
}
