package payment

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/auth"
	"agaseke/server/internal/database"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/ratelimit"
)

// PromptRule limits the mobile money prompts that other people can send to one phone number.
var PromptRule = ratelimit.Rule{Name: "prompt", MaxCount: 5, Window: 10 * time.Minute}

// Submission is a confirmed payment. Its JSON form is the request that the key is bound to.
type Submission struct {
	Key           uuid.UUID       `json:"-"`
	Credential    auth.Credential `json:"-"`
	Details       Details         `json:"details"`
	ExpectedTotal int64           `json:"expectedTotal"`
}

// CreatePayment posts the submission at most once per key. A repeated submission returns
// the original transaction. A refusal moves no money and leaves the key unused.
func (s *Service) CreatePayment(ctx context.Context, payer auth.Principal, submission Submission) (*Transaction, error) {
	return s.postOnce(ctx, payer.User.ID, submission.Key, submission, func(key paymentKey) (*Transaction, error) {
		transaction, err := s.authorizeAndPost(ctx, payer, submission, key)
		return transaction, s.limitRefusal(ctx, payer.User.ID, err)
	})
}

// postOnce calls post unless the key already has a transaction. post must insert the key.
func (s *Service) postOnce(ctx context.Context, userID, keyValue uuid.UUID, request any, post func(paymentKey) (*Transaction, error)) (*Transaction, error) {
	requestHash, err := hashRequest(request)
	if err != nil {
		return nil, err
	}
	key := paymentKey{UserID: userID, Key: keyValue, RequestHash: requestHash}
	if original, err := s.findReplay(ctx, key); original != nil || err != nil {
		return original, err
	}

	transaction, err := post(key)

	// A concurrent request with this key may have posted since the first lookup, and may
	// itself be the cause of the refusal. Its result is the answer.
	if errors.Is(err, errKeyTaken) || apperror.GetCode(err) != "" {
		if original, err := s.findReplay(ctx, key); original != nil || err != nil {
			return original, err
		}
	}
	return transaction, err
}

func (s *Service) authorizeAndPost(ctx context.Context, payer auth.Principal, submission Submission, key paymentKey) (*Transaction, error) {
	if err := s.checkRefusalLimit(ctx, payer.User.ID, submission.Details.Target); err != nil {
		return nil, err
	}
	order, err := s.PrepareOrder(ctx, payer.User, submission.Details)
	if err != nil {
		return nil, err
	}
	if err := order.CheckTotal(submission.ExpectedTotal); err != nil {
		return nil, err
	}
	if err := s.deps.Auth.VerifyCredential(ctx, payer, submission.Credential); err != nil {
		return nil, err
	}
	if order.Definition.OperationKind == operation.KindCollection && order.Recipient.Account != payer.User.Phone {
		if err := s.deps.Limiter.Consume(ctx, PromptRule, order.Recipient.Account); err != nil {
			return nil, err
		}
	}

	transaction := s.buildTransaction(order)
	err = database.Transact(ctx, s.deps.DB, func(tx *database.Tx) error {
		if err := insertKey(ctx, tx.DB, key.bindTransaction(*transaction)); err != nil {
			return err
		}
		return s.post(ctx, tx, order, transaction)
	})
	if err != nil {
		return nil, err
	}
	return transaction, nil
}
