package bill

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/input"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/provider"
	"agaseke/server/internal/user"
)

const maxTaxReferenceDigits = 30

// taxPayment orders the payments of one reference, by all users.
type taxPayment struct {
	TaxReference   string
	SequenceNumber int
	TransactionID  uuid.UUID
}

// DefineTax returns the payment of a tax declaration. The recipient's MaxAmount is the amount due.
func DefineTax(db *gorm.DB, providers *provider.Client) payment.Definition {
	return payment.Definition{
		Type:          payment.TypeTax,
		Direction:     payment.DirectionOut,
		MinAmount:     1,
		MaxAmount:     payment.MaxAmount,
		FindRecipient: taxFinder{db: db, providers: providers}.findRecipient,
		OperationKind: operation.KindVending,
		Product:       provider.ProductTax,
	}
}

type taxFinder struct {
	db        *gorm.DB
	providers *provider.Client
}

func (f taxFinder) findRecipient(ctx context.Context, _ user.User, target payment.Target) (payment.Recipient, error) {
	reference, ok := input.ParseDigits(target.Account)
	if !ok || len(reference) > maxTaxReferenceDigits {
		return payment.Recipient{}, apperror.Invalid("tax_reference_invalid", "tax reference is not 1 to %d digits", maxTaxReferenceDigits)
	}
	// Read before the lookup, so that the amount due reflects every payment with a lower number.
	sequenceNumber, err := f.getNextSequenceNumber(ctx, reference)
	if err != nil {
		return payment.Recipient{}, err
	}
	bill, err := f.providers.LookupBill(ctx, reference)
	if err != nil {
		return payment.Recipient{}, payment.ConvertLookupError(ctx, err, "tax_reference_not_found")
	}
	if bill.IsPaid() {
		return payment.Recipient{}, apperror.Refused("tax_already_paid", "amount due is 0")
	}
	if bill.MinimumAmount > payment.MaxAmount {
		return payment.Recipient{}, apperror.Refused("tax_above_limit", "minimum payment %d is above maximum %d", bill.MinimumAmount, payment.MaxAmount).
			With("maxAmount", payment.MaxAmount)
	}
	return payment.Recipient{
		Account:         reference,
		Name:            bill.TaxpayerName,
		Description:     bill.TaxType,
		MinAmount:       max(bill.MinimumAmount, 1),
		MaxAmount:       bill.AmountDue,
		ProviderAccount: provider.Account{Provider: provider.Tax, Number: reference},
		OnPost: func(ctx context.Context, tx *database.Tx, transaction payment.Transaction) error {
			return insertTaxPayment(ctx, tx, taxPayment{TaxReference: reference, SequenceNumber: sequenceNumber, TransactionID: transaction.ID})
		},
	}, nil
}

// getNextSequenceNumber refuses a reference whose last payment is pending.
func (f taxFinder) getNextSequenceNumber(ctx context.Context, reference string) (int, error) {
	var last struct {
		SequenceNumber int
		Status         payment.Status
	}
	err := f.db.WithContext(ctx).Raw(`
		SELECT sequence_number, status FROM tax_payments JOIN transactions ON id = transaction_id
		WHERE tax_reference = ? ORDER BY sequence_number DESC LIMIT 1`, reference).Scan(&last).Error
	if err != nil {
		return 0, err
	}
	if last.Status == payment.StatusPending {
		return 0, apperror.Conflict("tax_payment_pending", "payment %d of the tax reference is pending", last.SequenceNumber)
	}
	return last.SequenceNumber + 1, nil
}

// insertTaxPayment refuses a payment if another one was posted since its lookup.
func insertTaxPayment(ctx context.Context, tx *database.Tx, row taxPayment) error {
	result := tx.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.Conflict("tax_bill_changed", "payment %d of the tax reference was posted after the lookup", row.SequenceNumber)
	}
	return result.Error
}
