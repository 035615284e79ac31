package payment

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/provider"
	"agaseke/server/internal/ratelimit"
	"agaseke/server/internal/user"
)

// Lookups and quotes reveal account holders' names, so they share one limit.
var lookupRule = ratelimit.Rule{Name: "lookup", MaxCount: 100, Window: 10 * time.Minute}

// LookupRecipient validates the target and resolves its holder's name.
func (s *Service) LookupRecipient(ctx context.Context, payer user.User, target Target) (Recipient, error) {
	definition, err := s.GetDefinition(target.Type)
	if err != nil {
		return Recipient{}, err
	}
	if err := s.deps.Limiter.Consume(ctx, lookupRule, payer.ID.String()); err != nil {
		return Recipient{}, err
	}
	return definition.FindRecipient(ctx, payer, target)
}

// ConvertLookupError turns the error of a provider lookup into a refusal.
func ConvertLookupError(ctx context.Context, err error, notFoundCode string) error {
	if errors.Is(err, provider.ErrNotFound) {
		return apperror.NotFound(notFoundCode, "provider has no such account")
	}
	slog.WarnContext(ctx, "look up account", "error", err)
	return apperror.Unavailable("provider_unavailable", "provider did not answer the lookup")
}
