package auth

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
)

// ListUserDevices returns all of the user's trusted devices, oldest first.
func ListUserDevices(ctx context.Context, db *gorm.DB, userID uuid.UUID) ([]Device, error) {
	return gorm.G[Device](db).Where("user_id = ?", userID).Order("created_at, id").Find(ctx)
}

// VerifyDevice records that operations saw the customer hold the device, so a later
// PIN reset on it is capped for 24 hours and not until verification.
func VerifyDevice(ctx context.Context, tx *database.Tx, userID, deviceID uuid.UUID) error {
	rowCount, err := gorm.G[Device](tx.DB).Where("id = ? AND user_id = ?", deviceID, userID).Update(ctx, "is_provisional", false)
	if err == nil && rowCount == 0 {
		return apperror.NotFound("not_found", "device %s is not a trusted device of this account", deviceID)
	}
	return err
}
