package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"math/big"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/input"
	"agaseke/server/internal/message"
	"agaseke/server/internal/phone"
	"agaseke/server/internal/user"
)

const (
	// CodeLifetime is how long a one-time code is valid.
	CodeLifetime = 5 * time.Minute
	// CodeResendDelay is the minimum age of an unused code before another replaces it.
	CodeResendDelay = time.Minute

	codeLength        = 6
	maxCodeAttempts   = 5
	maxCodesPerWindow = 5
	codeRequestWindow = time.Hour
)

// Purpose is the one action that a code and its verification token authorize.
type Purpose string

// PurposeSignIn also covers sign-up.
const (
	PurposeSignIn   Purpose = "sign_in"
	PurposeResetPIN Purpose = "reset_pin"
)

var (
	errCodeExpired           = apperror.Refused("code_expired", "phone number has no valid code for this purpose")
	errCodeAttemptsExhausted = apperror.Refused("code_attempts_exhausted", "code has had its %d attempts", maxCodeAttempts)
)

// oneTimeCode is valid only while it is the latest of its phone number and purpose.
type oneTimeCode struct {
	ID           uuid.UUID
	Phone        string
	Purpose      Purpose
	CodeHash     string
	AttemptCount int
	IsUsed       bool
	CreatedAt    time.Time
}

// RequestCode sends a new code by SMS, whether or not the number has an account.
func (s *Service) RequestCode(ctx context.Context, phoneText string, purpose Purpose, language user.Language) error {
	number, err := phone.Parse(phoneText)
	if err != nil {
		return err
	}
	// storeCode checks again under a lock. This check keeps a refused request from running bcrypt.
	if err := s.checkCodeLimits(ctx, s.db, number, purpose); err != nil {
		return err
	}
	digits, err := generateCodeDigits()
	if err != nil {
		return err
	}
	code := oneTimeCode{ID: database.NewID(), Phone: number, Purpose: purpose}
	if code.CodeHash, err = s.hasher.hashSecret(ctx, code.ID, digits); err != nil {
		return err
	}
	if err := s.storeCode(ctx, code); err != nil {
		return err
	}

	text := message.Localize(language, "auth.code."+string(purpose), map[string]any{"Code": digits, "Minutes": int(CodeLifetime.Minutes())})
	if err := s.smsGateway.Send(ctx, number, text); err != nil {
		slog.ErrorContext(ctx, "send one-time code", "error", err)
		return s.discardUnsentCode(context.WithoutCancel(ctx), code.ID)
	}
	return nil
}

// VerifyCode exchanges a correct code for a verification token.
func (s *Service) VerifyCode(ctx context.Context, phoneText string, purpose Purpose, codeText string) (Verification, error) {
	number, err := phone.Parse(phoneText)
	if err != nil {
		return Verification{}, err
	}
	code, err := s.getValidCode(ctx, number, purpose)
	if err != nil {
		return Verification{}, err
	}
	if err := s.compareCode(ctx, code, codeText); err != nil {
		return Verification{}, err
	}
	var verification Verification
	err = database.Transact(ctx, s.db, func(tx *database.Tx) error {
		rowCount, err := gorm.G[oneTimeCode](tx.DB).Where("id = ? AND NOT is_used", code.ID).Update(ctx, "is_used", true)
		if err != nil {
			return err
		}
		if rowCount == 0 {
			return errCodeExpired
		}
		verification, err = s.createVerification(ctx, tx, number, purpose)
		return err
	})
	return verification, err
}

func generateCodeDigits() (string, error) {
	value, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", err
	}
	return fmt.Sprintf("%0*d", codeLength, value), nil
}

func (s *Service) storeCode(ctx context.Context, code oneTimeCode) error {
	return database.Transact(ctx, s.db, func(tx *database.Tx) error {
		// A number without an account has no row to lock.
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "one_time_codes:"+code.Phone).Error; err != nil {
			return err
		}
		if err := s.checkCodeLimits(ctx, tx.DB, code.Phone, code.Purpose); err != nil {
			return err
		}
		code.CreatedAt = s.clock.Now()
		return gorm.G[oneTimeCode](tx.DB).Create(ctx, &code)
	})
}

func (s *Service) checkCodeLimits(ctx context.Context, db *gorm.DB, number string, purpose Purpose) error {
	now := s.clock.Now()
	codes, err := gorm.G[oneTimeCode](db).Where("phone = ? AND created_at > ?", number, now.Add(-codeRequestWindow)).
		Order("created_at").Find(ctx)
	if err != nil {
		return err
	}
	if len(codes) >= maxCodesPerWindow {
		return apperror.RateLimited("code_request_limit", "phone number has had %d codes within %s", len(codes), codeRequestWindow).
			WithRetryAfter(codes[0].CreatedAt.Add(codeRequestWindow).Sub(now))
	}
	for _, code := range codes {
		if delay := code.CreatedAt.Add(CodeResendDelay).Sub(now); delay > 0 && code.Purpose == purpose && !code.IsUsed {
			return apperror.RateLimited("code_resend_too_soon", "previous code is less than %s old", CodeResendDelay).WithRetryAfter(delay)
		}
	}
	return nil
}

// discardUnsentCode returns sms_unavailable, and lets the user retry at once.
// A code that already had an attempt stays, so that it counts toward the request limit.
func (s *Service) discardUnsentCode(ctx context.Context, id uuid.UUID) error {
	if _, err := gorm.G[oneTimeCode](s.db).Where("id = ? AND attempt_count = 0", id).Delete(ctx); err != nil {
		return fmt.Errorf("delete unsent code: %w", err)
	}
	return apperror.Unavailable("sms_unavailable", "SMS gateway did not accept the code")
}

func (s *Service) getValidCode(ctx context.Context, number string, purpose Purpose) (oneTimeCode, error) {
	code, err := gorm.G[oneTimeCode](s.db).
		Where("phone = ? AND purpose = ? AND created_at > ?", number, purpose, s.clock.Now().Add(-CodeLifetime)).
		Order("created_at DESC").Take(ctx)
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound) || code.IsUsed:
		return code, errCodeExpired
	case code.AttemptCount >= maxCodeAttempts:
		return code, errCodeAttemptsExhausted
	default:
		return code, err
	}
}

// compareCode counts the attempt before the comparison, so parallel guesses cannot exceed the limit.
// Text that is not six digits cannot match, and is not counted.
func (s *Service) compareCode(ctx context.Context, code oneTimeCode, codeText string) error {
	digits, ok := input.ParseDigits(codeText)
	if !ok || len(digits) != codeLength {
		return refuseCode(code.AttemptCount)
	}
	var attemptCount int
	attempt := s.db.WithContext(ctx).Raw(`
		UPDATE one_time_codes SET attempt_count = attempt_count + 1
		WHERE id = ? AND attempt_count < ?
		RETURNING attempt_count`, code.ID, maxCodeAttempts).Scan(&attemptCount)
	if attempt.Error != nil {
		return attempt.Error
	}
	if attempt.RowsAffected == 0 {
		return errCodeAttemptsExhausted
	}
	isMatch, err := s.hasher.compareSecret(ctx, code.ID, digits, code.CodeHash)
	if err != nil || isMatch {
		return err
	}
	return refuseCode(attemptCount)
}

func refuseCode(attemptCount int) error {
	if attemptCount >= maxCodeAttempts {
		return errCodeAttemptsExhausted
	}
	return apperror.Refused("code_incorrect", "code does not match").With("attemptsLeft", maxCodeAttempts-attemptCount)
}
