package provider

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strconv"

	"agaseke/server/internal/provider/gsma"
)

// Kind is the direction and purpose of a submission.
type Kind string

const (
	// KindCollection debits a customer's mobile money account, after approval.
	KindCollection Kind = "collection"
	// KindPayout credits a mobile money, bank or e-wallet account.
	KindPayout Kind = "payout"
	// KindVending buys a Product for an account.
	KindVending Kind = "vending"
)

// TransactionTypes maps each Kind to its GSMA transaction type.
var TransactionTypes = map[Kind]string{
	KindCollection: gsma.TypeMerchantPay,
	KindPayout:     gsma.TypeDisbursement,
	KindVending:    gsma.TypeBillPay,
}

// Product is what a KindVending submission buys.
type Product string

// Products.
const (
	ProductAirtime     Product = "airtime"
	ProductBundle      Product = "bundle"
	ProductElectricity Product = "electricity"
	ProductTax         Product = "tax"
)

// Submission asks a provider to move money.
type Submission struct {
	// CorrelationID is a UUID that is the same on every attempt.
	CorrelationID string
	// Reference is the transaction reference that the customer sees.
	Reference string
	Kind      Kind
	Account   Account
	Amount    int64
	Product   Product
	// ProductCode is the network's code of a bundle.
	ProductCode string
	CallbackURL string
}

// ErrDuplicate means that the provider already has this CorrelationID.
var ErrDuplicate = errors.New("provider already received the correlation ID")

// RefusalError means that this attempt moved no money. It says nothing about
// an earlier attempt.
type RefusalError struct {
	Reason FailureReason
	cause  *responseError
}

func (err *RefusalError) Error() string {
	return "provider refused the submission: " + err.cause.Error()
}

// Submit sends one attempt. After an error other than *RefusalError or
// ErrDuplicate, the provider may or may not have executed it. Identifiers in
// the Status are valid even with an error.
func (client *Client) Submit(ctx context.Context, submission Submission) (Status, error) {
	name := submission.Account.Provider
	requestBody, err := json.Marshal(buildTransaction(submission, client.configs[name].AccountID))
	if err != nil {
		return Status{}, fmt.Errorf("encode submission: %w", err)
	}
	statusCode, body, err := client.sendRequest(ctx, name, request{
		method: http.MethodPost,
		path:   "/transactions/type/" + TransactionTypes[submission.Kind],
		body:   requestBody,
		headers: map[string]string{
			"Content-Type":           "application/json",
			gsma.HeaderCorrelationID: submission.CorrelationID,
			gsma.HeaderCallbackURL:   submission.CallbackURL,
		},
	})
	if err != nil {
		return Status{}, fmt.Errorf("submit to provider %s: %w", name, classifySubmitError(err))
	}

	if statusCode == http.StatusAccepted {
		var state gsma.RequestState
		if err := json.Unmarshal(body, &state); err != nil {
			return Status{}, fmt.Errorf("decode request state from provider %s: %w", name, err)
		}
		return client.resolveRequestState(ctx, name, state)
	}
	var transaction gsma.Transaction
	if err := json.Unmarshal(body, &transaction); err != nil {
		return Status{}, fmt.Errorf("decode transaction from provider %s: %w", name, err)
	}
	return convertTransaction(transaction), nil
}

func buildTransaction(submission Submission, ownAccountID string) gsma.Transaction {
	transaction := gsma.Transaction{
		ClientReference: submission.CorrelationID,
		Description:     "Agaseke " + submission.Reference,
		SubType:         string(submission.Product),
		Amount:          strconv.FormatInt(submission.Amount, 10),
		Currency:        gsma.Currency,
		DebitParty:      gsma.Pairs{{Key: gsma.KeyAccountID, Value: ownAccountID}},
		CreditParty:     submission.Account.listIdentifiers(),
	}
	if submission.Kind == KindCollection {
		transaction.DebitParty, transaction.CreditParty = transaction.CreditParty, transaction.DebitParty
	}
	if submission.ProductCode != "" {
		transaction.Metadata = gsma.Pairs{{Key: gsma.KeyProductCode, Value: submission.ProductCode}}
	}
	return transaction
}

// classifySubmitError accepts as a refusal only the standard's own client
// errors. Any other response may come from a proxy that forwarded the request.
func classifySubmitError(err error) error {
	failure, ok := errors.AsType[*responseError](err)
	if !ok || failure.body.Code == "" {
		return err
	}
	if failure.hasCode(gsma.CodeDuplicateRequest) {
		return ErrDuplicate
	}
	switch failure.statusCode {
	case http.StatusBadRequest, http.StatusUnauthorized, http.StatusNotFound:
		return &RefusalError{Reason: getFailureReason(failure.body), cause: failure}
	default:
		return err
	}
}
