package auth

import (
	"context"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/event"
)

// ChangePIN replaces the PIN, and revokes the sessions and biometric keys of the other devices.
func (s *Service) ChangePIN(ctx context.Context, principal Principal, currentPIN, newPIN string) error {
	userID := principal.User.ID
	if err := validateNewPIN(newPIN); err != nil {
		return err
	}
	currentHash, err := s.verifyPIN(ctx, userID, currentPIN)
	if err != nil {
		return err
	}
	if newPIN == currentPIN {
		return apperror.Invalid("pin_unchanged", "newPin equals currentPin")
	}
	newHash, err := s.hasher.hashSecret(ctx, userID, newPIN)
	if err != nil {
		return err
	}
	return database.Transact(ctx, s.db, func(tx *database.Tx) error {
		if err := lockVerifiedPIN(ctx, tx, userID, currentHash); err != nil {
			return err
		}
		if err := replacePIN(ctx, tx, userID, newHash); err != nil {
			return err
		}
		if err := s.revokeSessions(ctx, tx, "user_id = ? AND device_id <> ?", userID, principal.DeviceID); err != nil {
			return err
		}
		if err := revokeBiometricKeys(ctx, tx.DB, "user_id = ? AND id <> ?", userID, principal.DeviceID); err != nil {
			return err
		}
		s.events.PublishChange(tx, userID, event.TagProfile)
		return s.addSecuritySMS(ctx, tx, principal.User, "auth.pinChanged")
	})
}
