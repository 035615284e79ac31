// Package cashout lets a user withdraw cash at an agent with a single-use code.
// Every change to a cash-out is made under its user's wallet lock.
package cashout

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/clock"
	"agaseke/server/internal/database"
	"agaseke/server/internal/merchant"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/user"
)

const (
	minAmount    = 100
	codeLifetime = 15 * time.Minute
)

// status changes once, from active. The last three return the amount and the fee.
type status string

const (
	statusActive    status = "active"
	statusRedeemed  status = "redeemed"
	statusCancelled status = "cancelled"
	statusExpired   status = "expired"
	statusBlocked   status = "blocked"
)

type cashOut struct {
	TransactionID  uuid.UUID `gorm:"primaryKey"`
	UserID         uuid.UUID
	AgentID        uuid.UUID
	Status         status
	EncryptedCode  []byte
	WrongCodeCount int
	RedemptionKey  uuid.NullUUID
	ExpiresAt      time.Time
}

// Active is a cash-out that holds money, as its user sees it.
type Active struct {
	Transaction payment.Transaction
	Code        string
	// RemainingTime is 0 between the expiry and the refund.
	RemainingTime time.Duration
}

// Service creates, redeems and refunds cash-outs.
type Service struct {
	db       *gorm.DB
	clock    clock.Clock
	payments *payment.Service
	cipher   codeCipher
}

// NewService returns a Service, and registers the cash-out payment type.
// The key that encrypts codes is derived from secret.
func NewService(db *gorm.DB, clock clock.Clock, payments *payment.Service, secret []byte) *Service {
	service := &Service{db: db, clock: clock, payments: payments, cipher: codeCipher{secret: secret}}
	payments.Register(payment.Definition{
		Type:          payment.TypeCashOut,
		Direction:     payment.DirectionOut,
		MinAmount:     minAmount,
		MaxAmount:     payment.MaxAmount,
		FindRecipient: service.findAgent,
		OnPost:        service.create,
	})
	return service
}

// FindActive returns the user's active cash-out, or nil.
func (s *Service) FindActive(ctx context.Context, userID uuid.UUID) (*Active, error) {
	rows, err := queryActive(s.db, userID).Find(ctx)
	if err != nil || len(rows) == 0 {
		return nil, err
	}
	active := Active{RemainingTime: max(0, rows[0].ExpiresAt.Sub(s.clock.Now()))}
	if active.Code, err = s.cipher.decryptCode(rows[0]); err != nil {
		return nil, err
	}
	active.Transaction, err = s.payments.GetTransaction(ctx, userID, rows[0].TransactionID)
	return &active, err
}

// findAgent returns a recipient without an account, so the pipeline holds the money in clearing.
func (s *Service) findAgent(ctx context.Context, payer user.User, target payment.Target) (payment.Recipient, error) {
	agent, err := merchant.GetActiveByCode(ctx, s.db, merchant.KindAgent, target.Account)
	if err != nil {
		return payment.Recipient{}, err
	}
	return payment.Recipient{Account: agent.Code, Name: agent.Name}, checkNoneActive(ctx, s.db, payer.ID)
}

func (s *Service) create(ctx context.Context, tx *database.Tx, transaction payment.Transaction) error {
	if err := checkNoneActive(ctx, tx.DB, transaction.UserID); err != nil {
		return err
	}
	agent, err := merchant.GetActiveByCode(ctx, tx.DB, merchant.KindAgent, transaction.Counterparty)
	if err != nil {
		return err
	}
	encryptedCode, err := s.cipher.generateEncryptedCode(transaction.ID)
	if err != nil {
		return err
	}
	return gorm.G[cashOut](tx.DB).Create(ctx, &cashOut{
		TransactionID: transaction.ID,
		UserID:        transaction.UserID,
		AgentID:       agent.ID,
		Status:        statusActive,
		EncryptedCode: encryptedCode,
		ExpiresAt:     transaction.CreatedAt.Add(codeLifetime),
	})
}

func checkNoneActive(ctx context.Context, db *gorm.DB, userID uuid.UUID) error {
	activeCount, err := queryActive(db, userID).Count(ctx, "*")
	if err == nil && activeCount > 0 {
		return apperror.Refused("cashout_already_active", "user %s has an active cash-out", userID)
	}
	return err
}

func queryActive(db *gorm.DB, userID uuid.UUID) gorm.ChainInterface[cashOut] {
	return gorm.G[cashOut](db).Where("user_id = ? AND status = 'active'", userID)
}
