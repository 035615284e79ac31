package payment

import (
	"context"

	"agaseke/server/internal/database"
	"agaseke/server/internal/event"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/notification"
	"agaseke/server/internal/phone"
	"agaseke/server/internal/user"
)

// notifySettlement tells the user the final status of a transaction that was pending.
func (s *Service) notifySettlement(ctx context.Context, tx *database.Tx, transaction Transaction) error {
	wallet, err := ledger.GetWallet(ctx, tx.DB, transaction.UserID)
	if err != nil {
		return err
	}
	request := BuildNotification(transaction, wallet.Balance)
	if len(transaction.Tokens) > 0 {
		payer, err := user.Get(ctx, tx.DB, transaction.UserID)
		if err != nil {
			return err
		}
		if err := s.SendTokenSMS(ctx, tx, payer.Language, transaction); err != nil {
			return err
		}
		if transaction.SMSPhone == payer.Phone {
			request.SMS = notification.SMSNever
		}
	}
	return s.deps.Notifications.Notify(ctx, tx, request)
}

// BuildNotification returns the notification of a final transaction. Its message is
// payment.<type>.<direction> after a success, and payment.failed.<direction> after a failure.
// A refunded cash-out has a message for each failure reason.
func BuildNotification(transaction Transaction, balance int64) notification.Request {
	topic := string(transaction.Type)
	if transaction.Status == StatusFailed {
		topic = "failed"
		if transaction.Type == TypeCashOut {
			topic = transaction.FailureReason
		}
	}
	smsPolicy := notification.SMSNever
	isDelayed := transaction.SettledAt.Sub(transaction.CreatedAt) > delayThreshold
	isReceived := transaction.Direction == DirectionIn && transaction.Status == StatusSuccess
	if isDelayed || isReceived {
		smsPolicy = notification.SMSWhenDisconnected
	}
	return notification.Request{
		UserID:    transaction.UserID,
		Category:  notification.CategoryTransactions,
		MessageID: "payment." + topic + "." + string(transaction.Direction),
		Data: map[string]any{
			"Amount":       transaction.Amount,
			"Fee":          transaction.Fee,
			"Total":        transaction.GetTotal(),
			"Balance":      balance,
			"Counterparty": transaction.DescribeCounterparty(),
			"Description":  transaction.Description,
			"Reference":    transaction.Reference,
			"Time":         transaction.CreatedAt,
		},
		Subject:     notification.Subject{Type: notification.SubjectTransaction, ID: transaction.ID},
		ChangedTags: []string{event.TagWallet},
		SMS:         smsPolicy,
		IsRead:      transaction.Status == StatusSuccess && smsPolicy == notification.SMSNever,
	}
}

// DescribeCounterparty returns the counterparty's name, or else its account as people write it.
func (t Transaction) DescribeCounterparty() string {
	if t.CounterpartyName != "" {
		return t.CounterpartyName
	}
	if number, err := phone.Parse(t.Counterparty); err == nil {
		return phone.FormatNational(number)
	}
	return t.Counterparty
}
