package deletion

import (
	"context"

	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/catalog"
	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/transfer"
	"agaseke/server/internal/user"
)

// TypeClosingTransfer is the payment type of DefineClosingTransfer.
const TypeClosingTransfer payment.Type = "closing_transfer"

const mobileMoneyFeeType = string(transfer.Type) + "_" + string(payment.DestinationMobileMoney)

var errClosingTransferUnavailable = apperror.Refused("closing_transfer_unavailable",
	"a closing transfer sends a whole balance that is too small to transfer to the payer's own number")

// DefineClosingTransfer returns the free payment that empties a wallet whose balance is too small to transfer.
func DefineClosingTransfer(db *gorm.DB) payment.Definition {
	return payment.Definition{
		Type:          TypeClosingTransfer,
		Direction:     payment.DirectionOut,
		MinAmount:     1,
		MaxAmount:     payment.MaxAmount,
		OperationKind: operation.KindPayout,
		FindRecipient: func(ctx context.Context, payer user.User, target payment.Target) (payment.Recipient, error) {
			return findOwnAccount(ctx, db, payer, target)
		},
		OnPost: checkWalletIsEmpty,
	}
}

// isTooSmallToTransfer reports whether balance cannot pay the smallest transfer to mobile money and its fee.
func isTooSmallToTransfer(ctx context.Context, db *gorm.DB, balance int64) (bool, error) {
	fee, err := catalog.CalculateFee(ctx, db, mobileMoneyFeeType, transfer.MinAmount)
	return balance > 0 && balance < transfer.MinAmount+fee, err
}

func findOwnAccount(ctx context.Context, db *gorm.DB, payer user.User, target payment.Target) (payment.Recipient, error) {
	recipient, err := payment.FindSubscriber(ctx, payer, target)
	if err != nil {
		return payment.Recipient{}, err
	}
	wallet, err := ledger.GetWallet(ctx, db, payer.ID)
	if err != nil {
		return payment.Recipient{}, err
	}
	isAllowed, err := isTooSmallToTransfer(ctx, db, wallet.Balance)
	if err != nil {
		return payment.Recipient{}, err
	}
	if !isAllowed || recipient.Account != payer.Phone {
		return payment.Recipient{}, errClosingTransferUnavailable
	}
	recipient.MinAmount, recipient.MaxAmount = wallet.Balance, wallet.Balance
	recipient.AmountRefusal = errClosingTransferUnavailable
	return recipient, nil
}

// checkWalletIsEmpty refuses the transfer if money arrived between the lookup and the wallet lock.
func checkWalletIsEmpty(ctx context.Context, tx *database.Tx, transaction payment.Transaction) error {
	wallet, err := ledger.GetWallet(ctx, tx.DB, transaction.UserID)
	if err == nil && wallet.Balance != 0 {
		return errClosingTransferUnavailable
	}
	return err
}
