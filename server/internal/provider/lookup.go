package provider

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"agaseke/server/internal/provider/gsma"
)

// Bill is a tax declaration and what remains to be paid on it.
type Bill struct {
	TaxpayerName string
	TaxType      string
	// AmountDue is 0 for a bill that is already paid.
	AmountDue int64
	// MinimumAmount equals AmountDue unless partial payment is allowed.
	MinimumAmount int64
}

// IsPaid reports whether nothing is due.
func (bill Bill) IsPaid() bool { return bill.AmountDue == 0 }

// LookupName returns the name of the account's holder, or ErrNotFound. Any
// other error means that the provider is unavailable.
func (client *Client) LookupName(ctx context.Context, account Account) (string, error) {
	var result gsma.AccountName
	if err := client.getAccountResource(ctx, account, "accountname", &result); err != nil {
		return "", err
	}
	name := result.Name
	words := strings.Fields(cmp.Or(name.FullName, name.FirstName+" "+name.MiddleName+" "+name.LastName))
	if len(words) == 0 {
		return "", fmt.Errorf("provider %s returned an empty account name", account.Provider)
	}
	return strings.Join(words, " "), nil
}

// LookupBill returns the tax bill with the given reference, or ErrNotFound.
// Any other error means that the provider is unavailable.
func (client *Client) LookupBill(ctx context.Context, reference string) (Bill, error) {
	var bills []gsma.Bill
	if err := client.getAccountResource(ctx, Account{Provider: Tax, Number: reference}, "bills", &bills); err != nil {
		return Bill{}, err
	}
	switch len(bills) {
	case 0:
		return Bill{}, ErrNotFound
	case 1:
		return convertBill(bills[0])
	default:
		return Bill{}, fmt.Errorf("provider %s returned %d bills for one reference", Tax, len(bills))
	}
}

func convertBill(source gsma.Bill) (Bill, error) {
	bill := Bill{
		TaxpayerName: source.Metadata.Get(gsma.KeyTaxpayerName),
		TaxType:      source.Metadata.Get(gsma.KeyTaxType),
	}
	if strings.EqualFold(source.Status, gsma.BillStatusPaid) {
		return bill, nil
	}
	amountDue, err := parseAmount(source.AmountDue, source.Currency)
	if err != nil {
		return Bill{}, fmt.Errorf("parse amountDue: %w", err)
	}
	minimumAmount, err := parseAmount(cmp.Or(source.MinimumAmountDue, source.AmountDue), source.Currency)
	if err != nil {
		return Bill{}, fmt.Errorf("parse minimumAmountDue: %w", err)
	}
	bill.AmountDue = amountDue
	bill.MinimumAmount = min(minimumAmount, amountDue)
	return bill, nil
}

func (client *Client) getAccountResource(ctx context.Context, account Account, resource string, result any) error {
	var identifiers []string
	for _, pair := range account.listIdentifiers() {
		// "$" and "@" delimit identifiers, and the standard has no escape for them.
		if pair.Value == "" || strings.ContainsAny(pair.Value, "$@\n") {
			return ErrNotFound
		}
		identifiers = append(identifiers, pair.Key+"@"+url.PathEscape(pair.Value))
	}

	err := client.getJSON(ctx, account.Provider, "/accounts/"+strings.Join(identifiers, "$")+"/"+resource, result)
	if failure, ok := errors.AsType[*responseError](err); ok && failure.hasCode(gsma.CodeIdentifierError) {
		return ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("get %s from provider %s: %w", resource, account.Provider, err)
	}
	return nil
}
