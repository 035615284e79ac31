package merchant

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/database"
	"agaseke/server/internal/input"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/phone"
	"agaseke/server/internal/provider"
)

const maxListedPayouts = 100

type payoutRow struct {
	BusinessID    uuid.UUID
	Label         string
	TransactionID uuid.UUID
}

func (payoutRow) TableName() string { return "payouts" }

// Payout is the transaction that sends a business its money.
type Payout struct {
	payment.Transaction
	Label string
}

// SetPayoutAccount stores where payouts go, and returns the holder's name from the provider.
// number is an account at the bank bankCode, or a mobile money number if bankCode is empty.
func (s *Service) SetPayoutAccount(ctx context.Context, db *gorm.DB, id uuid.UUID, number, bankCode string) (holderName string, err error) {
	account := provider.Account{Provider: provider.Bank, Number: input.RemoveSeparators(number), InstitutionCode: strings.ToUpper(bankCode)}
	if bankCode == "" {
		if account.Number, err = phone.Parse(number); err != nil {
			return "", err
		}
		account.Provider = payment.GetNetworkProvider(phone.GetNetwork(account.Number))
	}
	if holderName, err = s.deps.Providers.LookupName(ctx, account); err != nil {
		return "", fmt.Errorf("look up the payout account: %w", err)
	}
	_, err = gorm.G[Business](db).Where("id = ?", id).
		Select("payout_provider", "payout_number", "payout_institution_code").
		Updates(ctx, Business{PayoutAccount: account})
	return holderName, err
}

// PayOut sends amount to the business's payout account, at most once per label.
func (s *Service) PayOut(ctx context.Context, tx *database.Tx, business Business, amount int64, label string) (*payment.Transaction, error) {
	if business.PayoutAccount.Number == "" {
		return nil, fmt.Errorf("%s %s has no payout account", business.Kind, business.Code)
	}
	if label = strings.TrimSpace(label); label == "" {
		return nil, errors.New("payout label is empty")
	}
	if err := ledger.LockAccount(ctx, tx, business.GetAccount()); err != nil {
		return nil, err
	}
	usedCount, err := gorm.G[payoutRow](tx.DB).Where("business_id = ? AND label = ?", business.ID, label).Count(ctx, "*")
	if err != nil {
		return nil, err
	}
	if usedCount > 0 {
		return nil, fmt.Errorf("payout %q of %s %s already exists", label, business.Kind, business.Code)
	}
	recipient := payment.Recipient{Account: business.PayoutAccount.Number, Name: business.Name, ProviderAccount: business.PayoutAccount}
	transaction, err := s.deps.Payments.PostPayout(ctx, tx, business.GetAccount(), recipient, amount)
	if err != nil {
		return nil, err
	}
	return transaction, gorm.G[payoutRow](tx.DB).Create(ctx, &payoutRow{BusinessID: business.ID, Label: label, TransactionID: transaction.ID})
}

// ListPayouts returns the business's latest payouts, newest first.
func ListPayouts(ctx context.Context, db *gorm.DB, businessID uuid.UUID) ([]Payout, error) {
	return gorm.G[Payout](db).Raw(`
		SELECT t.*, p.label FROM payouts p JOIN transactions t ON t.id = p.transaction_id
		WHERE p.business_id = ? ORDER BY t.created_at DESC, t.id DESC LIMIT ?`, businessID, maxListedPayouts).Find(ctx)
}
