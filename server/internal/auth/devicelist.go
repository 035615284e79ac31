package auth

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/event"
	"agaseke/server/internal/input"
)

const maxListedDeviceCount = 100

var errDeviceNotFound = apperror.NotFound("not_found", "device does not exist or belongs to another user")

// ListDevices returns the caller's device, then the others, most recently seen first.
func (s *Service) ListDevices(ctx context.Context, principal Principal) ([]Device, error) {
	return gorm.G[Device](s.db).
		Raw("SELECT * FROM devices WHERE user_id = ? ORDER BY id <> ?, last_seen_at DESC, id LIMIT ?",
			principal.User.ID, principal.DeviceID, maxListedDeviceCount).
		Find(ctx)
}

// RenameDevice sets the name of one of the user's devices.
func (s *Service) RenameDevice(ctx context.Context, userID, deviceID uuid.UUID, typedName string) error {
	name, err := input.ParseText(typedName, "name", "device_name_invalid", maxNameLength)
	if err != nil {
		return err
	}
	return database.Transact(ctx, s.db, func(tx *database.Tx) error {
		rowCount, err := gorm.G[Device](tx.DB).Where("id = ? AND user_id = ?", deviceID, userID).Update(ctx, "name", name)
		if err == nil && rowCount == 0 {
			return errDeviceNotFound
		}
		s.events.PublishChange(tx, userID, event.TagProfile)
		return err
	})
}

// RemoveDevice revokes the session, token and biometric key of one of the user's devices.
func (s *Service) RemoveDevice(ctx context.Context, userID, deviceID uuid.UUID) error {
	return database.Transact(ctx, s.db, func(tx *database.Tx) error {
		if _, err := lockCredentials(ctx, tx, userID); err != nil {
			return err
		}
		if err := s.revokeSessions(ctx, tx, "device_id = ? AND user_id = ?", deviceID, userID); err != nil {
			return err
		}
		rowCount, err := gorm.G[Device](tx.DB).Where("id = ? AND user_id = ?", deviceID, userID).Delete(ctx)
		if err == nil && rowCount == 0 {
			return errDeviceNotFound
		}
		s.events.PublishChange(tx, userID, event.TagProfile)
		return err
	})
}

// RevokeAllSessions signs the user out everywhere, and blocks their sign-ins until tx ends.
func (s *Service) RevokeAllSessions(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	if _, err := lockCredentials(ctx, tx, userID); err != nil {
		return err
	}
	return s.revokeSessions(ctx, tx, "user_id = ?", userID)
}
