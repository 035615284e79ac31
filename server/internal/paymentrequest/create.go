package paymentrequest

import (
	"cmp"
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/phone"
	"agaseke/server/internal/ratelimit"
	"agaseke/server/internal/transfer"
)

const (
	defaultLifetime = 72 * time.Hour
	minAmount       = 100
	maxOpenPerPair  = 3
)

var (
	// userRule limits the names that a user can learn from the responses.
	userRule = ratelimit.Rule{Name: "request", MaxCount: 100, Window: time.Hour}
	// pairRule limits the notifications that a requester can cause by cancelling and asking again.
	pairRule = ratelimit.Rule{Name: "request_pair", MaxCount: 20, Window: time.Hour}
)

// Draft is a request as its requester typed it.
type Draft struct {
	Key        uuid.UUID
	PayerPhone string
	Amount     int64
	Reason     string
	// Lifetime is 72 hours if 0.
	Lifetime time.Duration
}

// Create stores a request at most once per key, and notifies the payer. A repeated draft
// returns the original request. A refusal leaves the key unused.
func (s *Service) Create(ctx context.Context, requester Requester, draft Draft) (Request, error) {
	draft, err := parseDraft(draft)
	if err != nil {
		return Request{}, err
	}
	if original, err := s.findReplay(ctx, requester, draft); !errors.Is(err, gorm.ErrRecordNotFound) {
		return original, err
	}
	request, err := s.storeRequest(ctx, requester, draft)
	// A concurrent call with this key may have been stored since the first lookup.
	if err != nil {
		if original, err := s.findReplay(ctx, requester, draft); !errors.Is(err, gorm.ErrRecordNotFound) {
			return original, err
		}
	}
	return request, err
}

func parseDraft(draft Draft) (Draft, error) {
	var err error
	if draft.PayerPhone, err = phone.Parse(draft.PayerPhone); err != nil {
		return Draft{}, err
	}
	if draft.Reason, err = payment.ParseNote(draft.Reason); err != nil {
		return Draft{}, err
	}
	if draft.Reason == "" {
		return Draft{}, apperror.Invalid("request_reason_required", "reason is empty")
	}
	draft.Lifetime = cmp.Or(draft.Lifetime, defaultLifetime)
	return draft, payment.CheckAmount(draft.Amount, minAmount, payment.MaxAmount)
}

// findReplay returns the request that the draft's key stored, or gorm.ErrRecordNotFound.
func (s *Service) findReplay(ctx context.Context, requester Requester, draft Draft) (Request, error) {
	original, err := gorm.G[Request](s.deps.DB).Where("requester_id = ? AND idempotency_key = ?", requester.ID, draft.Key).Take(ctx)
	if err != nil {
		return Request{}, err
	}
	originalDraft := Draft{
		Key:        original.IdempotencyKey,
		PayerPhone: original.PayerPhone,
		Amount:     original.Amount,
		Reason:     original.Reason,
		Lifetime:   original.ExpiresAt.Sub(original.CreatedAt),
	}
	if originalDraft != draft {
		return Request{}, apperror.Conflict("idempotency_key_reused", "Idempotency-Key %s belongs to a different request", draft.Key)
	}
	return original, nil
}

func (s *Service) storeRequest(ctx context.Context, requester Requester, draft Draft) (Request, error) {
	if !requester.IsMerchant {
		if err := s.deps.Limiter.Consume(ctx, userRule, requester.ID.String()); err != nil {
			return Request{}, err
		}
	}
	payer, err := transfer.FindUser(ctx, s.deps.DB, draft.PayerPhone, requester.Account)
	if err != nil {
		return Request{}, err
	}
	if err := s.deps.Limiter.Consume(ctx, pairRule, requester.ID.String()+":"+payer.ID.String()); err != nil {
		return Request{}, err
	}
	now := s.deps.Clock.Now()
	request := Request{
		ID:             database.NewID(),
		Requester:      requester,
		IdempotencyKey: draft.Key,
		PayerID:        payer.ID,
		PayerPhone:     payer.Phone,
		PayerName:      payer.FullName,
		Amount:         draft.Amount,
		Reason:         draft.Reason,
		Status:         StatusPending,
		CreatedAt:      now,
		ExpiresAt:      now.Add(draft.Lifetime),
	}
	return request, database.Transact(ctx, s.deps.DB, func(tx *database.Tx) error {
		if err := s.checkPayer(ctx, tx, request); err != nil {
			return err
		}
		if err := gorm.G[Request](tx.DB).Create(ctx, &request); err != nil {
			return err
		}
		return s.announceChange(ctx, tx, request)
	})
}

// checkPayer locks the payer's wallet, so that concurrent requests are counted serially.
func (s *Service) checkPayer(ctx context.Context, tx *database.Tx, request Request) error {
	wallets, err := ledger.LockWallets(ctx, tx, request.PayerID)
	if err != nil {
		return err
	}
	// The account may have been erased since the lookup.
	if wallets[request.PayerID].Status == ledger.WalletClosed {
		return apperror.NotFound("recipient_has_no_wallet", "wallet %s is closed", request.PayerID)
	}
	openCount, err := s.selectPending(tx.DB, request.PayerID).Where("requester_id = ?", request.Requester.ID).Count(ctx, "*")
	if err == nil && openCount >= maxOpenPerPair {
		return apperror.Refused("request_limit_reached", "%d requests to this payer are pending", openCount).With("maxCount", maxOpenPerPair)
	}
	return err
}
