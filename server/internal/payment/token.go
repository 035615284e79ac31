package payment

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/input"
	"agaseke/server/internal/message"
	"agaseke/server/internal/user"
)

const (
	maxTokenResendCount = 3
	tokenResendWindow   = 24 * time.Hour
)

// CountResendsLeft returns how many more times the token's SMS can be sent at now.
func (t Transaction) CountResendsLeft(now time.Time) int {
	if len(t.Tokens) == 0 || t.Status != StatusSuccess || now.Sub(*t.SettledAt) > tokenResendWindow {
		return 0
	}
	return maxTokenResendCount - t.TokenResendCount
}

// ResendToken sends the token SMS of one of the payer's electricity purchases again.
func (s *Service) ResendToken(ctx context.Context, payer user.User, id uuid.UUID) (Transaction, error) {
	if _, err := s.GetTransaction(ctx, payer.ID, id); err != nil {
		return Transaction{}, err
	}
	return s.ResendTokenByID(ctx, payer.Language, id)
}

// ResendTokenByID is ResendToken for a caller that has checked who owns the transaction id.
func (s *Service) ResendTokenByID(ctx context.Context, language user.Language, id uuid.UUID) (Transaction, error) {
	var transaction Transaction
	err := database.Transact(ctx, s.deps.DB, func(tx *database.Tx) (err error) {
		transaction, err = gorm.G[Transaction](tx.DB, database.RowLock).Where("id = ?", id).Take(ctx)
		if err != nil {
			return err
		}
		if transaction.CountResendsLeft(s.deps.Clock.Now()) == 0 {
			return apperror.Refused("token_resend_unavailable", "a token is resent at most %d times within %s", maxTokenResendCount, tokenResendWindow)
		}
		transaction.TokenResendCount++
		if _, err := gorm.G[Transaction](tx.DB).Where("id = ?", id).Update(ctx, "token_resend_count", transaction.TokenResendCount); err != nil {
			return err
		}
		return s.SendTokenSMS(ctx, tx, language, transaction)
	})
	return transaction, err
}

// SendTokenSMS omits the balance, because the number may be someone else's.
func (s *Service) SendTokenSMS(ctx context.Context, tx *database.Tx, language user.Language, transaction Transaction) error {
	text := message.Localize(language, "payment.token", map[string]any{
		"Tokens":     formatTokens(transaction.Tokens),
		"TokenCount": len(transaction.Tokens),
		"Units":      transaction.Units,
		"Meter":      transaction.Counterparty,
		"Amount":     transaction.Amount,
		"Reference":  transaction.Reference,
	})
	return s.deps.SMSOutbox.Add(ctx, tx, transaction.SMSPhone, text)
}

// formatTokens returns one token a line, numbered if there are several.
func formatTokens(tokens []string) string {
	lines := make([]string, len(tokens))
	for index, token := range tokens {
		lines[index] = input.GroupDigits(token)
		if len(tokens) > 1 {
			lines[index] = fmt.Sprintf("%d) %s", index+1, lines[index])
		}
	}
	return strings.Join(lines, "\n")
}
