package payment

import (
	"cmp"
	"context"
	"strings"
	"unicode/utf8"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/catalog"
	"agaseke/server/internal/phone"
	"agaseke/server/internal/user"
)

const maxNoteLength = 140

// Order is a validated and priced payment.
type Order struct {
	Definition Definition
	Payer      user.User
	Recipient  Recipient
	Amount     int64
	Fee        int64
	Note       string
	SMSPhone   string
}

// GetTotal returns the amount plus the fee.
func (o Order) GetTotal() int64 {
	return o.Amount + o.Fee
}

// CheckTotal refuses an order whose total is not the one that the payer approved.
func (o Order) CheckTotal(expectedTotal int64) error {
	if o.GetTotal() == expectedTotal {
		return nil
	}
	return apperror.Conflict("total_changed", "total is %d, but expectedTotal is %d", o.GetTotal(), expectedTotal).
		With("totalAmount", o.GetTotal())
}

// PrepareOrder validates and prices a payment. It may call a provider, so never call it
// inside a database transaction.
func (s *Service) PrepareOrder(ctx context.Context, payer user.User, details Details) (Order, error) {
	definition, err := s.GetDefinition(details.Target.Type)
	if err != nil {
		return Order{}, err
	}
	order := Order{Definition: definition, Payer: payer, Amount: details.Amount}
	if order.Note, err = ParseNote(details.Note); err != nil {
		return Order{}, err
	}
	if definition.Type == TypeElectricity {
		if order.SMSPhone, err = phone.Parse(cmp.Or(details.SMSPhone, payer.Phone)); err != nil {
			return Order{}, err
		}
	}
	if order.Recipient, err = definition.FindRecipient(ctx, payer, details.Target); err != nil {
		return Order{}, err
	}
	minAmount := cmp.Or(order.Recipient.MinAmount, definition.MinAmount)
	maxAmount := min(cmp.Or(order.Recipient.MaxAmount, definition.MaxAmount), MaxAmount)
	if err := CheckAmount(order.Amount, minAmount, maxAmount); err != nil {
		return Order{}, cmp.Or(order.Recipient.AmountRefusal, err)
	}
	if order.Recipient.OnPost != nil {
		order.Definition.OnPost = order.Recipient.OnPost
	}
	if definition.Direction == DirectionOut {
		order.Fee, err = catalog.CalculateFee(ctx, s.deps.DB, GetFeeType(definition.Type, order.Recipient.Destination), order.Amount)
	}
	return order, err
}

// ParseNote trims a user's note and checks its length.
func ParseNote(text string) (string, error) {
	note := strings.TrimSpace(text)
	if length := utf8.RuneCountInString(note); length > maxNoteLength {
		return "", apperror.Invalid("note_too_long", "note has %d characters, above maximum %d", length, maxNoteLength).
			With("maxLength", maxNoteLength)
	}
	return note, nil
}

// GetFeeType returns a payment's key in the fee table, such as "airtime" or "transfer_bank".
func GetFeeType(paymentType Type, destination Destination) string {
	if destination == "" {
		return string(paymentType)
	}
	return string(paymentType) + "_" + string(destination)
}
