// Package transfer is the payment type that sends money to a user, a partner e-wallet,
// a bank account or a mobile money number.
package transfer

import (
	"context"
	"strings"

	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/catalog"
	"agaseke/server/internal/input"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/phone"
	"agaseke/server/internal/provider"
	"agaseke/server/internal/user"
)

// Type is the payment type of a transfer.
const Type payment.Type = "transfer"

// MinAmount is the smallest transfer.
const MinAmount = 100

const (
	minAccountDigits = 6
	maxAccountDigits = 20
	feeTypePrefix    = string(Type) + "_"
)

var institutionProviders = map[payment.Destination]provider.Name{
	payment.DestinationBank:    provider.Bank,
	payment.DestinationEWallet: provider.EWallet,
}

// Fee is a destination's fee from MinAmount up to its next tier.
type Fee struct {
	Destination payment.Destination
	MinAmount   int64
	Fee         int64
}

type recipientFinder struct {
	db        *gorm.DB
	providers *provider.Client
}

// Define returns the definition to register with the payment pipeline.
func Define(db *gorm.DB, providers *provider.Client) payment.Definition {
	return payment.Definition{
		Type:          Type,
		Direction:     payment.DirectionOut,
		MinAmount:     MinAmount,
		MaxAmount:     payment.MaxAmount,
		FindRecipient: recipientFinder{db: db, providers: providers}.findRecipient,
		OperationKind: operation.KindPayout,
	}
}

// ListFees returns the fee tiers of every destination, in ascending order of amount.
func ListFees(ctx context.Context, db *gorm.DB) ([]Fee, error) {
	tiers, err := gorm.G[catalog.FeeTier](db).Where("starts_with(payment_type, ?)", feeTypePrefix).Order("min_amount, payment_type").Find(ctx)
	fees := make([]Fee, len(tiers))
	for index, tier := range tiers {
		destination := payment.Destination(strings.TrimPrefix(tier.PaymentType, feeTypePrefix))
		fees[index] = Fee{Destination: destination, MinAmount: tier.MinAmount, Fee: tier.Fee}
	}
	return fees, err
}

// FindUser returns the holder of the wallet with the typed phone number, who must not be callerPhone's.
func FindUser(ctx context.Context, db *gorm.DB, typedPhone, callerPhone string) (user.User, error) {
	number, err := phone.Parse(typedPhone)
	if err != nil {
		return user.User{}, err
	}
	if number == callerPhone {
		return user.User{}, apperror.Refused("recipient_is_self", "phone number is the caller's own")
	}
	holder, err := user.GetByPhone(ctx, db, number)
	if apperror.GetCode(err) == "account_not_found" {
		return user.User{}, apperror.NotFound("recipient_has_no_wallet", "phone number has no wallet")
	}
	return holder, err
}

func (f recipientFinder) findRecipient(ctx context.Context, payer user.User, target payment.Target) (payment.Recipient, error) {
	var recipient payment.Recipient
	var err error
	switch target.Destination {
	case payment.DestinationUser:
		return f.findWallet(ctx, payer, target)
	case payment.DestinationMobileMoney:
		recipient, err = payment.FindSubscriber(ctx, payer, target)
	case payment.DestinationBank, payment.DestinationEWallet:
		recipient, err = f.findInstitutionAccount(ctx, target)
	default:
		err = apperror.Invalid("invalid_request", "a transfer requires a destination")
	}
	if err != nil {
		return payment.Recipient{}, err
	}
	recipient.Destination = target.Destination
	if recipient.Name, err = f.providers.LookupName(ctx, recipient.ProviderAccount); err != nil {
		return payment.Recipient{}, payment.ConvertLookupError(ctx, err, "recipient_not_found")
	}
	return recipient, nil
}

func (f recipientFinder) findWallet(ctx context.Context, payer user.User, target payment.Target) (payment.Recipient, error) {
	payee, err := FindUser(ctx, f.db, target.Account, payer.Phone)
	if err != nil {
		return payment.Recipient{}, err
	}
	return payment.Recipient{
		Account:       payee.Phone,
		Name:          payee.FullName,
		Destination:   payment.DestinationUser,
		LedgerAccount: ledger.GetWalletAccount(payee.ID),
	}, nil
}

func (f recipientFinder) findInstitutionAccount(ctx context.Context, target payment.Target) (payment.Recipient, error) {
	number, ok := input.ParseDigits(target.Account)
	if !ok || len(number) < minAccountDigits || len(number) > maxAccountDigits {
		return payment.Recipient{}, apperror.Invalid("account_number_invalid", "account number is not %d to %d digits", minAccountDigits, maxAccountDigits).
			With("minLength", minAccountDigits).
			With("maxLength", maxAccountDigits)
	}
	institution, err := getActiveInstitution(ctx, f.db, target.Destination, target.InstitutionCode)
	if err != nil {
		return payment.Recipient{}, err
	}
	return payment.Recipient{
		Account:         number,
		InstitutionCode: institution.Code,
		Description:     institution.Name,
		ProviderAccount: provider.Account{Provider: institutionProviders[target.Destination], Number: number, InstitutionCode: institution.Code},
	}, nil
}
