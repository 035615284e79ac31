package httpapi

import (
	"context"

	"agaseke/server/internal/page"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/statement"
	"agaseke/server/internal/user"
)

func (h *handlers) ListTransactions(ctx context.Context, request ListTransactionsRequestObject) (ListTransactionsResponseObject, error) {
	params := request.Params
	period, err := statement.NewPeriod(params.From.Time, params.To.Time)
	if err != nil {
		return nil, err
	}
	filter := statement.Filter{Type: payment.Type(params.Type), Status: payment.Status(params.Status), Period: period, Search: params.Search}
	result, err := statement.ListTransactions(ctx, h.DB, getPrincipal(ctx).User.ID, filter, page.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return ListTransactions200JSONResponse{Items: convertAll(result.Items, h.convertTransaction), NextCursor: result.NextCursor}, nil
}

func (h *handlers) GetTransaction(ctx context.Context, request GetTransactionRequestObject) (GetTransactionResponseObject, error) {
	transaction, err := h.Payments.GetTransaction(ctx, getPrincipal(ctx).User.ID, request.ID)
	if err != nil {
		return nil, err
	}
	return GetTransaction200JSONResponse(h.convertTransaction(transaction)), nil
}

func (h *handlers) ResendToken(ctx context.Context, request ResendTokenRequestObject) (ResendTokenResponseObject, error) {
	transaction, err := h.Payments.ResendToken(ctx, getPrincipal(ctx).User, request.ID)
	if err != nil {
		return nil, err
	}
	return ResendToken200JSONResponse(h.convertTransaction(transaction)), nil
}

func (h *handlers) convertTransaction(transaction payment.Transaction) Transaction {
	now := h.Clock.Now()
	converted := Transaction{
		ID:               transaction.ID,
		Reference:        transaction.Reference,
		Type:             TransactionType(transaction.Type),
		Direction:        Direction(transaction.Direction),
		Status:           TransactionStatus(transaction.Status),
		Counterparty:     transaction.Counterparty,
		CounterpartyName: transaction.CounterpartyName,
		Nickname:         transaction.Nickname,
		SmsPhone:         transaction.SMSPhone,
		Network:          NetworkCode(transaction.Network),
		Destination:      TransferDestination(transaction.Destination),
		InstitutionCode:  transaction.InstitutionCode,
		ProductCode:      transaction.ProductCode,
		Description:      transaction.Description,
		ValidityDays:     transaction.ValidityDays,
		Note:             transaction.Note,
		Amount:           transaction.Amount,
		Fee:              transaction.Fee,
		FailureReason:    FailureReason(transaction.FailureReason),
		IsDelayed:        transaction.IsDelayed(now),
		CreatedAt:        transaction.CreatedAt.UTC(),
		SettledAt:        convertOptionalTime(transaction.SettledAt),
	}
	if name := transaction.LoanProductName; name != nil {
		converted.LoanProductName = LoanProductName{En: name[user.English], Fr: name[user.French], Rw: name[user.Kinyarwanda]}
	}
	if len(transaction.Tokens) > 0 {
		converted.Electricity = ElectricityDelivery{
			Tokens:      transaction.Tokens,
			Units:       transaction.Units,
			SmsPhone:    transaction.SMSPhone,
			ResendsLeft: transaction.CountResendsLeft(now),
		}
	}
	return converted
}

// convertOptionalTransaction returns the zero value, which responses omit, for nil.
func (h *handlers) convertOptionalTransaction(transaction *payment.Transaction) Transaction {
	if transaction == nil {
		return Transaction{}
	}
	return h.convertTransaction(*transaction)
}
