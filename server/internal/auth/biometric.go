package auth

import (
	"context"
	"crypto/rand"
	"crypto/subtle"
	"encoding/hex"
	"time"

	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/event"
)

const biometricKeyBytes = 32

var errBiometricKeyRejected = apperror.Refused("biometric_key_rejected", "biometricKey is not the current key of this device")

// BiometricState is what decides whether a device's biometric key is accepted.
type BiometricState struct {
	BiometricKeyHash []byte
	// LockedUntil stays set after the lock ends, until the next correct PIN.
	LockedUntil *time.Time
}

// verifyKey counts no failed attempt, because a 256-bit key cannot be guessed.
func (b BiometricState) verifyKey(key string, now time.Time) error {
	switch {
	case subtle.ConstantTimeCompare(hashToken(key), b.BiometricKeyHash) != 1:
		return errBiometricKeyRejected
	case b.LockedUntil == nil:
		return nil
	case b.LockedUntil.After(now):
		return refuseLockedAccount(b.LockedUntil.Sub(now))
	default:
		return apperror.Refused("pin_required", "the first credential after a lock must be the PIN")
	}
}

// CreateBiometricKey returns a new key for the caller's device, which replaces its earlier key.
func (s *Service) CreateBiometricKey(ctx context.Context, principal Principal, pin string) (string, error) {
	pinHash, err := s.verifyPIN(ctx, principal.User.ID, pin)
	if err != nil {
		return "", err
	}
	keyBytes := make([]byte, biometricKeyBytes)
	rand.Read(keyBytes)
	key := hex.EncodeToString(keyBytes)
	return key, database.Transact(ctx, s.db, func(tx *database.Tx) error {
		if err := lockVerifiedPIN(ctx, tx, principal.User.ID, pinHash); err != nil {
			return err
		}
		s.events.PublishChange(tx, principal.User.ID, event.TagProfile)
		_, err := gorm.G[Device](tx.DB).Where("id = ?", principal.DeviceID).Update(ctx, "biometric_key_hash", hashToken(key))
		return err
	})
}

// DeleteBiometricKey revokes the key of the caller's device, if it has one.
func (s *Service) DeleteBiometricKey(ctx context.Context, principal Principal) error {
	return revokeBiometricKeys(ctx, s.db, "id = ?", principal.DeviceID)
}

// revokeBiometricKeys revokes the keys of the devices that match the SQL condition.
func revokeBiometricKeys(ctx context.Context, db *gorm.DB, condition string, args ...any) error {
	_, err := gorm.G[Device](db).Where(condition, args...).Update(ctx, "biometric_key_hash", nil)
	return err
}
