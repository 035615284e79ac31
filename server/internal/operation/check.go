package operation

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"agaseke/server/internal/provider"
)

// checkTimeout limits all provider calls of one check, and is below leaseDuration.
const checkTimeout = 60 * time.Second

// checkProvider submits the operation or requests its status, and records the
// provider's identifiers in operation.
func (s *Service) checkProvider(ctx context.Context, operation *Operation) (provider.Status, error) {
	ctx, cancel := context.WithTimeout(ctx, checkTimeout)
	defer cancel()

	if operation.ClaimCount == 1 {
		return s.submitOperation(ctx, operation)
	}
	status, err := s.requestStatus(ctx, operation)
	if !errors.Is(err, provider.ErrNotFound) || operation.IsAccepted {
		return status, err
	}

	// Record the attempt before sending it. A settlement cancels it.
	update := s.db.WithContext(ctx).Exec(`
		UPDATE provider_operations SET attempt_count = attempt_count + 1
		WHERE id = ? AND status = 'pending' AND claim_count = ?`, operation.ID, operation.ClaimCount)
	if update.Error != nil {
		return provider.Status{}, fmt.Errorf("record attempt: %w", update.Error)
	}
	if update.RowsAffected == 0 {
		return provider.Status{}, provider.ErrNotFound
	}
	operation.AttemptCount++
	return s.submitOperation(ctx, operation)
}

func (s *Service) submitOperation(ctx context.Context, operation *Operation) (provider.Status, error) {
	status, err := s.client.Submit(ctx, provider.Submission{
		CorrelationID: operation.ID.String(),
		Reference:     operation.Reference,
		Kind:          operation.Kind,
		Account:       operation.GetAccount(),
		Amount:        operation.Amount,
		Product:       operation.Product,
		ProductCode:   operation.ProductCode,
		CallbackURL:   s.callbackBaseURL + callbackPath + operation.ID.String(),
	})
	operation.recordStatus(status)
	if errors.Is(err, provider.ErrDuplicate) {
		operation.IsAccepted = true
	}
	return status, err
}

// requestStatus returns provider.ErrNotFound if the provider has no record of the operation.
func (s *Service) requestStatus(ctx context.Context, operation *Operation) (provider.Status, error) {
	if !operation.canPoll() && operation.ProviderReference == "" {
		identifiers, err := s.client.RecoverResponse(ctx, operation.Provider, operation.ID.String())
		if err != nil {
			return provider.Status{}, err
		}
		operation.recordStatus(provider.Status{Identifiers: identifiers})
	}

	switch {
	case operation.canPoll():
		operation.PollCount++
		status, err := s.client.GetRequestState(ctx, operation.Provider, operation.ServerCorrelationID)
		operation.recordStatus(status)
		if errors.Is(err, provider.ErrDuplicate) {
			// This request state is a repeated attempt's. /responses links to the original.
			operation.ServerCorrelationID, operation.ProviderReference = "", ""
		}
		return status, err
	case operation.ProviderReference != "":
		return s.client.GetTransaction(ctx, operation.Provider, operation.ProviderReference)
	default:
		// The poll limit is reached, and no transaction exists yet.
		return provider.Status{State: provider.StatePending}, nil
	}
}

func (operation *Operation) canPoll() bool {
	return operation.ServerCorrelationID != "" && (operation.PollLimit == 0 || operation.PollCount < operation.PollLimit)
}

func (operation *Operation) recordStatus(status provider.Status) {
	operation.ServerCorrelationID = cmp.Or(status.ServerCorrelationID, operation.ServerCorrelationID)
	operation.ProviderReference = cmp.Or(status.TransactionReference, operation.ProviderReference)
	operation.PollLimit = cmp.Or(status.PollLimit, operation.PollLimit)
	operation.IsAccepted = operation.IsAccepted || status.Identifiers != provider.Identifiers{}
}
