package httpapi

import (
	"context"

	"agaseke/server/internal/auth"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/phone"
)

func (h *handlers) LookupRecipient(ctx context.Context, request LookupRecipientRequestObject) (LookupRecipientResponseObject, error) {
	recipient, err := h.Payments.LookupRecipient(ctx, getPrincipal(ctx).User, parseTarget(*request.Body))
	if err != nil {
		return nil, err
	}
	return LookupRecipient200JSONResponse(convertRecipient(recipient)), nil
}

func (h *handlers) CreateQuote(ctx context.Context, request CreateQuoteRequestObject) (CreateQuoteResponseObject, error) {
	quote, err := h.Payments.CreateQuote(ctx, getPrincipal(ctx).User, parseDetails(*request.Body))
	if err != nil {
		return nil, err
	}
	response := CreateQuote200JSONResponse{
		Recipient:           convertRecipient(quote.Recipient),
		Direction:           Direction(quote.Definition.Direction),
		Amount:              quote.Amount,
		Fee:                 quote.Fee,
		Total:               quote.GetTotal(),
		Balance:             quote.Balance,
		BalanceAfter:        quote.BalanceAfter,
		IsFirstPayment:      quote.IsFirstPayment,
		IsPossibleDuplicate: quote.IsPossibleDuplicate,
	}
	if quote.Refusal != nil {
		response.Refusal = convertError(quote.Refusal)
	}
	return response, nil
}

func (h *handlers) CreatePayment(ctx context.Context, request CreatePaymentRequestObject) (CreatePaymentResponseObject, error) {
	transaction, err := h.Payments.CreatePayment(ctx, getPrincipal(ctx), payment.Submission{
		Key:           request.Params.IdempotencyKey,
		Credential:    parseCredential(request.Body.Credential),
		Details:       parseDetails(request.Body.Details),
		ExpectedTotal: request.Body.ExpectedTotal,
	})
	if err != nil {
		return nil, err
	}
	return CreatePayment201JSONResponse(h.convertTransaction(*transaction)), nil
}

func (h *handlers) GetPaymentOrVoidKey(ctx context.Context, request GetPaymentOrVoidKeyRequestObject) (GetPaymentOrVoidKeyResponseObject, error) {
	transaction, err := h.Payments.GetPaymentOrVoidKey(ctx, getPrincipal(ctx).User.ID, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return GetPaymentOrVoidKey200JSONResponse{Transaction: h.convertOptionalTransaction(transaction)}, nil
}

func (h *handlers) ReceiveProviderCallback(ctx context.Context, request ReceiveProviderCallbackRequestObject) (ReceiveProviderCallbackResponseObject, error) {
	return ReceiveProviderCallback204Response{}, h.Operations.HandleCallback(ctx, request.ID)
}

func parseCredential(credential Credential) auth.Credential {
	return auth.Credential{PIN: credential.Pin, BiometricKey: credential.BiometricKey}
}

func parseTarget(target PaymentTarget) payment.Target {
	return payment.Target{
		Type:            payment.Type(target.Type),
		Account:         target.Account,
		Network:         phone.Network(target.Network),
		Destination:     payment.Destination(target.Destination),
		InstitutionCode: target.InstitutionCode,
		ProductCode:     target.ProductCode,
	}
}

func parseDetails(details PaymentDetails) payment.Details {
	return payment.Details{
		Target:   parseTarget(details.Target),
		Amount:   details.Amount,
		Note:     details.Note,
		SMSPhone: details.SmsPhone,
	}
}

func convertRecipient(recipient payment.Recipient) Recipient {
	return Recipient{
		Account:      recipient.Account,
		Name:         recipient.Name,
		Network:      NetworkCode(recipient.Network),
		Destination:  TransferDestination(recipient.Destination),
		Description:  recipient.Description,
		ValidityDays: recipient.ValidityDays,
		MinAmount:    recipient.MinAmount,
		MaxAmount:    recipient.MaxAmount,
	}
}
