package payment

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/provider"
	"agaseke/server/internal/ratelimit"
	"agaseke/server/internal/user"
)

// Lookups, quotes and refused payments reveal other people's accounts, so they share one limit.
var lookupRule = ratelimit.Rule{Name: "lookup", MaxCount: 100, Window: 10 * time.Minute}

// refusalRule bounds the provider lookups of refused payments. lookupRule cannot: a valid payment
// is accepted above it, and only the lookup shows whether a payment is valid.
var refusalRule = ratelimit.Rule{Name: "refused_payment", MaxCount: 100, Window: 10 * time.Minute}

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

// limitRefusal counts a payment's refusal as a lookup, and replaces it above the limit: its code
// says whether an account exists, or what a taxpayer owes. An accepted payment is not counted.
func (s *Service) limitRefusal(ctx context.Context, payerID uuid.UUID, err error) error {
	if apperror.GetCode(err) == "" {
		return err
	}
	// checkRefusalLimit applies refusalRule; here it is only counted.
	_ = s.deps.Limiter.Consume(ctx, refusalRule, payerID.String())
	return cmp.Or(s.deps.Limiter.Consume(ctx, lookupRule, payerID.String()), err)
}

// checkRefusalLimit refuses a payment that would call a provider's lookup above refusalRule.
func (s *Service) checkRefusalLimit(ctx context.Context, payerID uuid.UUID, target Target) error {
	if !target.hasProviderLookup() {
		return nil
	}
	return s.deps.Limiter.Check(ctx, refusalRule, payerID.String())
}

// hasProviderLookup reports whether the target's FindRecipient calls a provider.
func (t Target) hasProviderLookup() bool {
	isExternalTransfer := t.Destination != "" && t.Destination != DestinationUser
	return t.Type == TypeElectricity || t.Type == TypeTax || isExternalTransfer
}

// ConvertLookupError turns the error of a provider lookup into a refusal.
func ConvertLookupError(ctx context.Context, err error, notFoundCode string) error {
	if errors.Is(err, provider.ErrNotFound) {
		return apperror.NotFound(notFoundCode, "provider has no such account")
	}
	slog.WarnContext(ctx, "look up account", "error", err)
	return apperror.Unavailable("provider_unavailable", "provider did not answer the lookup")
}
