package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
)

const (
	maxPINAttempts  = 5
	pinLockDuration = 30 * time.Minute

	// pinLeaseDuration exceeds hashQueueTimeout, so only the lease of a crashed instance expires.
	pinLeaseDuration     = hashQueueTimeout + 5*time.Second
	pinLeasePollInterval = 20 * time.Millisecond
)

// errNoPINLease means that a comparison must be tried again: every remaining attempt was leased,
// or its lease was voided by expiry or by a new PIN.
var errNoPINLease = errors.New("no PIN lease")

// Credential is what a user presents to sign in, unlock the app or confirm a payment.
// A BiometricKey replaces the PIN.
type Credential struct {
	PIN          string
	BiometricKey string
}

// credentialRow omits the lease columns, which only the statements of this file read.
type credentialRow struct {
	UserID                uuid.UUID `gorm:"primaryKey"`
	PINHash               string    `gorm:"column:pin_hash"`
	FailedPINCount        int       `gorm:"column:failed_pin_count"`
	LockedUntil           *time.Time
	FailedNationalIDCount int
	NationalIDFailedAt    *time.Time
}

func (credentialRow) TableName() string { return "credentials" }

// pinLease reserves one of a user's remaining attempts while bcrypt runs. Wrong PINs plus
// leases never exceed maxPINAttempts, which bounds parallel guesses on all instances
// without holding a row lock or a connection.
type pinLease struct {
	ID      uuid.UUID
	UserID  uuid.UUID
	PINHash string
}

// VerifyCredential returns nil if credential is the caller's. A biometric key needs no query.
// A PIN runs bcrypt, so never call it inside a database transaction.
func (s *Service) VerifyCredential(ctx context.Context, principal Principal, credential Credential) error {
	if credential.BiometricKey != "" {
		return principal.Biometrics.verifyKey(credential.BiometricKey, s.clock.Now())
	}
	_, err := s.verifyPIN(ctx, principal.User.ID, credential.PIN)
	return err
}

// verifyPIN returns the hash that pin matched.
func (s *Service) verifyPIN(ctx context.Context, userID uuid.UUID, pin string) (pinHash string, err error) {
	if err := validatePINFormat(pin); err != nil {
		return "", err
	}
	for {
		lease, err := s.acquirePINLease(ctx, userID)
		if err == nil {
			err = s.comparePIN(ctx, lease, pin)
		}
		if !errors.Is(err, errNoPINLease) {
			return lease.PINHash, err
		}
		select {
		case <-time.After(pinLeasePollInterval):
		case <-ctx.Done():
			return "", fmt.Errorf("wait for a PIN lease: %w", ctx.Err())
		}
	}
}

func (s *Service) acquirePINLease(ctx context.Context, userID uuid.UUID) (pinLease, error) {
	now := s.clock.Now()
	lease := pinLease{ID: database.NewID(), UserID: userID}
	result := s.db.WithContext(ctx).Raw(`
		UPDATE credentials
		SET pin_lease_ids = array_append(CASE WHEN pin_leases_expire_at > @now THEN pin_lease_ids END, @leaseID),
			pin_leases_expire_at = @expiresAt
		WHERE user_id = @userID
			AND (locked_until IS NULL OR locked_until <= @now)
			AND (pin_leases_expire_at <= @now OR failed_pin_count + cardinality(pin_lease_ids) < @maxAttempts)
		RETURNING pin_hash`,
		map[string]any{"userID": userID, "leaseID": lease.ID, "now": now, "expiresAt": now.Add(pinLeaseDuration), "maxAttempts": maxPINAttempts},
	).Scan(&lease.PINHash)
	if result.Error != nil || result.RowsAffected == 1 {
		return lease, result.Error
	}

	row, err := gorm.G[credentialRow](s.db).Where("user_id = ?", userID).Take(ctx)
	if err != nil {
		return lease, fmt.Errorf("read credentials of user %s: %w", userID, err)
	}
	if row.LockedUntil != nil && row.LockedUntil.After(now) {
		return lease, refuseLockedAccount(row.LockedUntil.Sub(s.clock.Now()))
	}
	return lease, errNoPINLease
}

// comparePIN reveals the result only after storing it, so an interrupted attempt discloses nothing.
func (s *Service) comparePIN(ctx context.Context, lease pinLease, pin string) error {
	isMatch, err := s.hasher.compareSecret(ctx, lease.UserID, pin, lease.PINHash)

	// The lease is released even if the request was cancelled.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), pinLeaseDuration)
	defer cancel()
	switch {
	case err != nil:
		return errors.Join(err, s.cancelPINLease(ctx, lease))
	case isMatch:
		return s.recordCorrectPIN(ctx, lease)
	default:
		return s.recordWrongPIN(ctx, lease)
	}
}

func (s *Service) cancelPINLease(ctx context.Context, lease pinLease) error {
	return s.db.WithContext(ctx).
		Exec("UPDATE credentials SET pin_lease_ids = array_remove(pin_lease_ids, ?) WHERE user_id = ?", lease.ID, lease.UserID).Error
}

func (s *Service) recordCorrectPIN(ctx context.Context, lease pinLease) error {
	result := s.db.WithContext(ctx).Exec(`
		UPDATE credentials
		SET pin_lease_ids = array_remove(pin_lease_ids, @leaseID), failed_pin_count = 0, locked_until = NULL
		WHERE user_id = @userID AND @leaseID = ANY (pin_lease_ids)`,
		map[string]any{"userID": lease.UserID, "leaseID": lease.ID})
	if result.Error == nil && result.RowsAffected == 0 {
		return errNoPINLease
	}
	return result.Error
}

// recordWrongPIN returns the refusal. The last attempt starts the lock and returns the count to 0.
func (s *Service) recordWrongPIN(ctx context.Context, lease pinLease) error {
	var failedCount int
	result := s.db.WithContext(ctx).Raw(`
		UPDATE credentials
		SET pin_lease_ids = array_remove(pin_lease_ids, @leaseID),
			failed_pin_count = (failed_pin_count + 1) % @maxAttempts,
			locked_until = CASE WHEN failed_pin_count + 1 = @maxAttempts THEN @lockedUntil ELSE locked_until END
		WHERE user_id = @userID AND @leaseID = ANY (pin_lease_ids)
		RETURNING failed_pin_count`,
		map[string]any{"userID": lease.UserID, "leaseID": lease.ID, "maxAttempts": maxPINAttempts, "lockedUntil": s.clock.Now().Add(pinLockDuration)},
	).Scan(&failedCount)
	switch {
	case result.Error != nil:
		return result.Error
	case result.RowsAffected == 0:
		return errNoPINLease
	case failedCount == 0:
		return refuseLockedAccount(pinLockDuration)
	default:
		return refuseWrongPIN(failedCount)
	}
}

// replacePIN voids the comparisons in progress against the old PIN, and keeps a lock.
func replacePIN(ctx context.Context, tx *database.Tx, userID uuid.UUID, pinHash string) error {
	return tx.WithContext(ctx).
		Exec("UPDATE credentials SET pin_hash = ?, failed_pin_count = 0, pin_lease_ids = '{}' WHERE user_id = ?", pinHash, userID).Error
}

// lockCredentials serializes a user's sign-ins and PIN changes until tx ends.
func lockCredentials(ctx context.Context, tx *database.Tx, userID uuid.UUID) (credentialRow, error) {
	return gorm.G[credentialRow](tx.DB, database.RowLock).Where("user_id = ?", userID).Take(ctx)
}

// lockVerifiedPIN is lockCredentials, and refuses a PIN that was replaced after it matched pinHash.
func lockVerifiedPIN(ctx context.Context, tx *database.Tx, userID uuid.UUID, pinHash string) error {
	credentials, err := lockCredentials(ctx, tx, userID)
	if err == nil && credentials.PINHash != pinHash {
		return refuseWrongPIN(credentials.FailedPINCount)
	}
	return err
}

func refuseWrongPIN(failedCount int) error {
	return apperror.Refused("pin_incorrect", "PIN does not match").With("attemptsLeft", maxPINAttempts-failedCount)
}

func refuseLockedAccount(remaining time.Duration) error {
	return apperror.Refused("account_locked", "account is locked after %d wrong PINs", maxPINAttempts).WithRetryAfter(remaining)
}
