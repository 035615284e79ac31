package httpapi

import (
	"context"

	"agaseke/server/internal/recipient"
)

func (h *handlers) ListSavedRecipients(ctx context.Context, _ ListSavedRecipientsRequestObject) (ListSavedRecipientsResponseObject, error) {
	recipients, err := recipient.List(ctx, h.DB, getPrincipal(ctx).User.ID)
	if err != nil {
		return nil, err
	}
	return ListSavedRecipients200JSONResponse{SavedRecipients: convertAll(recipients, h.convertSavedRecipient)}, nil
}

func (h *handlers) SaveRecipient(ctx context.Context, request SaveRecipientRequestObject) (SaveRecipientResponseObject, error) {
	transaction, err := h.Payments.GetTransaction(ctx, getPrincipal(ctx).User.ID, request.Body.TransactionID)
	if err != nil {
		return nil, err
	}
	return SaveRecipient204Response{}, recipient.Save(ctx, h.DB, transaction, request.Body.Nickname, h.Clock.Now())
}

func (h *handlers) RenameSavedRecipient(ctx context.Context, request RenameSavedRecipientRequestObject) (RenameSavedRecipientResponseObject, error) {
	return RenameSavedRecipient204Response{}, recipient.Rename(ctx, h.DB, getPrincipal(ctx).User.ID, request.ID, request.Body.Nickname)
}

func (h *handlers) RemoveSavedRecipient(ctx context.Context, request RemoveSavedRecipientRequestObject) (RemoveSavedRecipientResponseObject, error) {
	return RemoveSavedRecipient204Response{}, recipient.Remove(ctx, h.DB, getPrincipal(ctx).User.ID, request.ID)
}

func (h *handlers) convertSavedRecipient(saved recipient.SavedRecipient) SavedRecipient {
	return SavedRecipient{
		ID:              saved.ID,
		Kind:            SavedRecipientKind(saved.Kind),
		Account:         saved.Account,
		Nickname:        saved.Nickname,
		Name:            saved.Name,
		Network:         NetworkCode(saved.Network),
		Destination:     TransferDestination(saved.Destination),
		InstitutionCode: saved.InstitutionCode,
		InstitutionName: saved.InstitutionName,
		LastPurchase:    h.convertOptionalTransaction(saved.LastPurchase),
	}
}
