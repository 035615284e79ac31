package httpapi

import (
	"context"

	"agaseke/server/internal/deletion"
)

func (h *handlers) GetDeletionStatus(ctx context.Context, _ GetDeletionStatusRequestObject) (GetDeletionStatusResponseObject, error) {
	caller := getPrincipal(ctx).User
	status, err := h.Deletions.GetStatus(ctx, caller.ID)
	if err != nil {
		return nil, err
	}
	return GetDeletionStatus200JSONResponse{
		Blockers:                 convertAll(status.Blockers, func(blocker deletion.Blocker) DeletionBlocker { return DeletionBlocker(blocker) }),
		Balance:                  status.Balance,
		IsClosingTransferAllowed: status.IsClosingTransferAllowed,
		DueAt:                    convertOptionalTime(caller.DeletionDueAt),
	}, nil
}

func (h *handlers) RequestDeletion(ctx context.Context, request RequestDeletionRequestObject) (RequestDeletionResponseObject, error) {
	return RequestDeletion204Response{}, h.Deletions.Request(ctx, getPrincipal(ctx), request.Body.Pin)
}

func (h *handlers) CancelDeletion(ctx context.Context, _ CancelDeletionRequestObject) (CancelDeletionResponseObject, error) {
	return CancelDeletion204Response{}, h.Deletions.Cancel(ctx, getPrincipal(ctx).User.ID)
}
