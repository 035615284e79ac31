package cashout

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/input"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/merchant"
	"agaseke/server/internal/phone"
	"agaseke/server/internal/user"
)

const maxWrongCodeCount = 5

var (
	errNotFound  = apperror.NotFound("cashout_not_found", "phone number has no cash-out with this agent")
	errKeyReused = apperror.Conflict("idempotency_key_reused", "Idempotency-Key belongs to another redemption")
)

// Redemption is an agent's request to pay a customer cash.
type Redemption struct {
	Agent merchant.Business
	Key   uuid.UUID
	Phone string
	Code  string
}

// Redeem credits the agent with the customer's cash-out, at most once.
// A repeated redemption with the same key returns the original result.
func (s *Service) Redeem(ctx context.Context, redemption Redemption) (merchant.ReceivedPayment, error) {
	code, ok := input.ParseDigits(redemption.Code)
	if !ok || len(code) != codeLength {
		return merchant.ReceivedPayment{}, apperror.Invalid("invalid_request", "code is not %d digits", codeLength)
	}
	redemption.Code = code
	customer, err := s.getCustomer(ctx, redemption.Phone)
	if err != nil {
		return merchant.ReceivedPayment{}, err
	}

	var row cashOut
	var isRedeemed bool
	err = database.Transact(ctx, s.db, func(tx *database.Tx) (err error) {
		row, isRedeemed, err = s.attemptRedemption(ctx, tx, customer.ID, redemption)
		return err
	})
	switch {
	case errors.Is(err, gorm.ErrDuplicatedKey):
		// A concurrent request used the key for another customer.
		return merchant.ReceivedPayment{}, errKeyReused
	case err != nil:
		return merchant.ReceivedPayment{}, err
	case !isRedeemed:
		return merchant.ReceivedPayment{}, apperror.Refused("cashout_code_incorrect", "code is incorrect").
			With("attemptsLeft", maxWrongCodeCount-row.WrongCodeCount)
	}
	return merchant.GetReceivedPayment(ctx, s.db, redemption.Agent, row.TransactionID)
}

func (s *Service) getCustomer(ctx context.Context, phoneText string) (user.User, error) {
	number, err := phone.Parse(phoneText)
	if err != nil {
		return user.User{}, err
	}
	customer, err := user.GetByPhone(ctx, s.db, number)
	if apperror.GetCode(err) == "account_not_found" {
		return user.User{}, errNotFound
	}
	return customer, err
}

// attemptRedemption reports a wrong code by isRedeemed, since an error would roll its count back.
func (s *Service) attemptRedemption(ctx context.Context, tx *database.Tx, userID uuid.UUID, redemption Redemption) (row cashOut, isRedeemed bool, err error) {
	wallets, err := ledger.LockWallets(ctx, tx, userID)
	if err != nil {
		return row, false, err
	}
	if row, err = getTarget(ctx, tx, userID, redemption); err != nil {
		return row, false, err
	}
	isCodeCorrect, err := s.cipher.compareCode(row, redemption.Code)
	isReplay := row.RedemptionKey.Valid && row.RedemptionKey.UUID == redemption.Key
	switch {
	case err != nil:
		return row, false, err
	case isReplay && isCodeCorrect && row.UserID == userID:
		return row, true, nil
	case isReplay:
		return row, false, errKeyReused
	case row.Status != statusActive:
		return row, false, createNotActiveError(row.Status)
	case !s.clock.Now().Before(row.ExpiresAt):
		return row, false, createNotActiveError(statusExpired)
	case !isCodeCorrect:
		row.WrongCodeCount++
		return row, false, s.storeWrongCodeCount(ctx, tx, row)
	case wallets[userID].Status == ledger.WalletFrozen:
		return row, false, apperror.Refused("wallet_frozen", "customer's wallet is frozen")
	}

	row.Status = statusRedeemed
	row.RedemptionKey = uuid.NullUUID{UUID: redemption.Key, Valid: true}
	transaction, err := storeFinalStatus(ctx, tx, row)
	if err != nil {
		return row, false, err
	}
	return row, true, s.payments.CompletePending(ctx, tx, transaction, redemption.Agent.GetAccount())
}

// getTarget returns the cash-out that the key redeemed, or else the user's active or latest one with the agent.
func getTarget(ctx context.Context, tx *database.Tx, userID uuid.UUID, redemption Redemption) (cashOut, error) {
	row, err := gorm.G[cashOut](tx.DB).Where("agent_id = ? AND redemption_key = ?", redemption.Agent.ID, redemption.Key).Take(ctx)
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return row, err
	}
	row, err = gorm.G[cashOut](tx.DB).
		Where("user_id = ? AND agent_id = ?", userID, redemption.Agent.ID).
		Order("status = 'active' DESC, expires_at DESC").Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, errNotFound
	}
	return row, err
}

func (s *Service) storeWrongCodeCount(ctx context.Context, tx *database.Tx, row cashOut) error {
	if row.WrongCodeCount >= maxWrongCodeCount {
		return s.refund(ctx, tx, row, statusBlocked)
	}
	return tx.WithContext(ctx).Save(&row).Error
}
