package paymentrequest

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/merchant"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/user"
)

// TypeApproval is the payment type that pays a request. Its ProductCode is the request's ID.
const TypeApproval payment.Type = "request_pay"

func (s *Service) defineApproval() payment.Definition {
	return payment.Definition{
		Type:          TypeApproval,
		Direction:     payment.DirectionOut,
		MinAmount:     minAmount,
		MaxAmount:     payment.MaxAmount,
		FindRecipient: s.findRecipient,
		OnPost:        s.storeApproval,
	}
}

func (s *Service) findRecipient(ctx context.Context, payer user.User, target payment.Target) (payment.Recipient, error) {
	id, err := uuid.Parse(target.ProductCode)
	if err != nil {
		return payment.Recipient{}, apperror.Invalid("invalid_request", "productCode is not a request ID")
	}
	request, err := gorm.G[Request](s.deps.DB).Where("id = ? AND payer_id = ?", id, payer.ID).Take(ctx)
	if err != nil {
		return payment.Recipient{}, err
	}
	if err := request.checkPending(s.deps.Clock.Now()); err != nil {
		return payment.Recipient{}, err
	}
	account, isOpen, err := s.findAccount(ctx, request.Requester)
	if err != nil {
		return payment.Recipient{}, err
	}
	if !isOpen {
		return payment.Recipient{}, apperror.Refused("requester_unavailable", "requester of request %s is closed or inactive", id)
	}
	return payment.Recipient{
		Account:       request.Requester.Account,
		Name:          request.Requester.Name,
		ProductCode:   id.String(),
		MinAmount:     request.Amount,
		MaxAmount:     request.Amount,
		LedgerAccount: account,
	}, nil
}

func (s *Service) findAccount(ctx context.Context, requester Requester) (account ledger.Account, isOpen bool, err error) {
	if requester.IsMerchant {
		business, err := merchant.Get(ctx, s.deps.DB, requester.ID)
		return business.GetAccount(), business.IsActive, err
	}
	holder, err := user.Get(ctx, s.deps.DB, requester.ID)
	return ledger.GetWalletAccount(holder.ID), holder.ClosedAt == nil, err
}

// storeApproval rolls the payment back unless the request is still pending under its lock.
func (s *Service) storeApproval(ctx context.Context, tx *database.Tx, transaction payment.Transaction) error {
	request, err := lockRequest(ctx, tx, "id = ?", transaction.ProductCode)
	if err != nil {
		return err
	}
	if err := request.checkPending(s.deps.Clock.Now()); err != nil {
		return err
	}
	request.Status = StatusApproved
	request.TransactionReference = transaction.Reference
	return storeStatus(ctx, tx, request)
}
