package paymentrequest

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/database"
)

const maxExpiriesPerRun = 1000

// Decline closes a pending request to payerID. Repeating it returns the declined request.
func (s *Service) Decline(ctx context.Context, payerID, id uuid.UUID, reason string) (Request, error) {
	return s.closeRequest(ctx, StatusDeclined, reason, "id = ? AND payer_id = ?", id, payerID)
}

// Cancel closes a pending request from requesterID. Repeating it returns the cancelled request.
func (s *Service) Cancel(ctx context.Context, requesterID, id uuid.UUID) (Request, error) {
	return s.closeRequest(ctx, StatusCancelled, "", "id = ? AND requester_id = ?", id, requesterID)
}

// ExpireOverdue stores the expiry of pending requests and notifies their requesters.
// No rule depends on it: a request is expired from ExpiresAt on.
func (s *Service) ExpireOverdue(ctx context.Context) error {
	var ids []uuid.UUID
	err := s.deps.DB.WithContext(ctx).Model(&Request{}).Where("status = 'pending' AND expires_at <= ?", s.deps.Clock.Now()).
		Order("expires_at").Limit(maxExpiriesPerRun).Pluck("id", &ids).Error
	if err != nil {
		return err
	}
	return database.TransactEach(ctx, s.deps.DB, ids, s.storeExpiry)
}

func (s *Service) closeRequest(ctx context.Context, status Status, declineReason, condition string, args ...any) (Request, error) {
	var request Request
	err := database.Transact(ctx, s.deps.DB, func(tx *database.Tx) (err error) {
		if request, err = lockRequest(ctx, tx, condition, args...); err != nil || request.Status == status {
			return err
		}
		if err := request.checkPending(s.deps.Clock.Now()); err != nil {
			return err
		}
		request.Status, request.DeclineReason = status, declineReason
		if err := storeStatus(ctx, tx, request); err != nil {
			return err
		}
		return s.announceChange(ctx, tx, request)
	})
	return request, err
}

// storeExpiry expires an overdue request, unless another status was stored first.
func (s *Service) storeExpiry(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	request, err := lockRequest(ctx, tx, "id = ?", id)
	if err != nil || request.Status != StatusPending {
		return err
	}
	request.Status = StatusExpired
	if err := storeStatus(ctx, tx, request); err != nil {
		return err
	}
	return s.announceChange(ctx, tx, request)
}

func lockRequest(ctx context.Context, tx *database.Tx, condition string, args ...any) (Request, error) {
	return gorm.G[Request](tx.DB, database.RowLock).Where(condition, args...).Take(ctx)
}

func storeStatus(ctx context.Context, tx *database.Tx, request Request) error {
	_, err := gorm.G[Request](tx.DB).Where("id = ?", request.ID).Select("status", "decline_reason", "transaction_reference").Updates(ctx, request)
	return err
}
