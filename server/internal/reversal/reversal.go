// Package reversal undoes a successful payment with a new posting, for operations.
package reversal

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/clock"
	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/notification"
	"agaseke/server/internal/payment"
)

var irreversibleTypes = []payment.Type{payment.TypeReversal, payment.TypeLoanDisbursement, payment.TypeLoanRepayment, payment.TypePartnerFee}

// Reversal links a reversed payment to its reversal transactions.
type Reversal struct {
	OriginalReference string `gorm:"primaryKey"`
	Reference         string
	RefundReference   string
}

// Service reverses payments.
type Service struct {
	clock         clock.Clock
	notifications *notification.Service
}

// NewService returns a service that tells each wallet's holder of a reversal.
func NewService(clock clock.Clock, notifications *notification.Service) *Service {
	return &Service{clock: clock, notifications: notifications}
}

// Reverse undoes the successful payment with the typed reference, fee included, at most once.
// refundReference is required if a provider took part, because Reverse calls no provider.
func (s *Service) Reverse(ctx context.Context, tx *database.Tx, reference, refundReference string) (Reversal, error) {
	originals, err := payment.ListByReference(ctx, tx.DB, reference)
	if err != nil {
		return Reversal{}, err
	}
	if err := checkReversible(originals[0]); err != nil {
		return Reversal{}, err
	}
	reversal := Reversal{
		OriginalReference: originals[0].Reference,
		Reference:         payment.CreateReference(),
		RefundReference:   strings.TrimSpace(refundReference),
	}
	entries, err := ledger.ListReversingEntries(ctx, tx.DB, originals[0].ID)
	if err != nil {
		return Reversal{}, err
	}
	hasProvider := slices.ContainsFunc(entries, func(entry ledger.Entry) bool { return entry.Account == ledger.ProviderAccount })
	if hasProvider && reversal.RefundReference == "" {
		return Reversal{}, apperror.Refused("invalid_request", "payment %s went through a provider; its reversal requires the provider's refund reference", reversal.OriginalReference)
	}

	var userIDs []uuid.UUID
	for _, original := range originals {
		userIDs = append(userIDs, original.UserID)
	}
	if _, err := ledger.LockWallets(ctx, tx, userIDs...); err != nil {
		return Reversal{}, err
	}
	if err := markReversed(ctx, tx, reversal); err != nil {
		return Reversal{}, err
	}
	if err := checkDebits(ctx, tx, entries); err != nil {
		return Reversal{}, err
	}
	return reversal, s.postReversal(ctx, tx, reversal, originals, entries)
}

// List returns the reversal in which reference is either side, if there is one.
func List(ctx context.Context, db *gorm.DB, reference string) ([]Reversal, error) {
	return gorm.G[Reversal](db).Where("original_reference = ? OR reference = ?", reference, reference).Find(ctx)
}

func checkReversible(original payment.Transaction) error {
	switch {
	case slices.Contains(irreversibleTypes, original.Type):
		return apperror.Refused("invalid_request", "a transaction of type %s cannot be reversed", original.Type)
	case original.IsGuest():
		return apperror.Refused("invalid_request", "payment %s is a guest purchase, which has no wallet to credit", original.Reference)
	case original.Status != payment.StatusSuccess:
		return createStatusError(original.Reference, original.Status)
	}
	return nil
}

func createStatusError(reference string, status payment.Status) error {
	return apperror.Conflict("invalid_request", "payment %s has status %s; only a successful payment can be reversed", reference, status)
}

// markReversed succeeds for only one of several concurrent reversals.
func markReversed(ctx context.Context, tx *database.Tx, reversal Reversal) error {
	rowCount, err := gorm.G[payment.Transaction](tx.DB).
		Where("reference = ? AND status = ?", reversal.OriginalReference, payment.StatusSuccess).
		Update(ctx, "status", payment.StatusReversed)
	if err != nil {
		return err
	}
	if rowCount == 0 {
		return createStatusError(reversal.OriginalReference, payment.StatusReversed)
	}
	return gorm.G[Reversal](tx.DB).Create(ctx, &reversal)
}

// checkDebits refuses entries that overdraw a wallet, a merchant or an agent.
// The operator's own accounts may be negative. The caller holds the wallet locks.
func checkDebits(ctx context.Context, tx *database.Tx, entries []ledger.Entry) error {
	for _, entry := range entries {
		account := entry.Account
		if entry.Amount > 0 || account.OwnerID == uuid.Nil {
			continue
		}
		balance, err := lockBalance(ctx, tx, account)
		if err != nil {
			return err
		}
		if balance < -entry.Amount {
			return apperror.Refused("insufficient_balance", "the %s to debit holds %d, below the %d to reverse", account.Kind, balance, -entry.Amount)
		}
	}
	return nil
}

func lockBalance(ctx context.Context, tx *database.Tx, account ledger.Account) (int64, error) {
	if account.Kind == ledger.KindWallet {
		wallet, err := ledger.GetWallet(ctx, tx.DB, account.OwnerID)
		return wallet.Balance, err
	}
	if err := ledger.LockAccount(ctx, tx, account); err != nil {
		return 0, err
	}
	return ledger.SumEntries(ctx, tx.DB, account)
}

// postReversal adds one transaction for each side of the payment, and notifies its user.
func (s *Service) postReversal(ctx context.Context, tx *database.Tx, reversal Reversal, originals []payment.Transaction, entries []ledger.Entry) error {
	transactions := make([]payment.Transaction, len(originals))
	for index, original := range originals {
		transactions[index] = s.buildReversalTransaction(original, reversal.Reference)
	}
	if err := tx.WithContext(ctx).Create(&transactions).Error; err != nil {
		return err
	}
	if err := ledger.Post(ctx, tx, ledger.Posting{TransactionID: transactions[0].ID, PostedAt: transactions[0].CreatedAt, Entries: entries}); err != nil {
		return err
	}
	for _, transaction := range transactions {
		if transaction.UserID == uuid.Nil {
			continue
		}
		wallet, err := ledger.GetWallet(ctx, tx.DB, transaction.UserID)
		if err != nil {
			return err
		}
		request := payment.BuildNotification(transaction, wallet.Balance)
		request.Data["OriginalReference"] = reversal.OriginalReference
		request.SMS = notification.SMSWhenDisconnected
		if err := s.notifications.Notify(ctx, tx, request); err != nil {
			return err
		}
	}
	return nil
}

// buildReversalTransaction has the opposite effect of original on its wallet. A returned fee is part of Amount.
func (s *Service) buildReversalTransaction(original payment.Transaction, reference string) payment.Transaction {
	now := s.clock.Now()
	transaction := payment.Transaction{
		ID:               database.NewID(),
		Reference:        reference,
		UserID:           original.UserID,
		Type:             payment.TypeReversal,
		Direction:        payment.DirectionIn,
		Channel:          payment.ChannelWallet,
		Status:           payment.StatusSuccess,
		Counterparty:     original.Reference,
		CounterpartyName: original.DescribeCounterparty(),
		Amount:           original.GetTotal(),
		CreatedAt:        now,
		SettledAt:        &now,
	}
	if original.Direction == payment.DirectionIn {
		transaction.Direction = payment.DirectionOut
		transaction.Amount = original.Amount
	}
	return transaction
}
