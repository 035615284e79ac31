package auth

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
)

// DeviceRecord is a trusted device as operations see it.
type DeviceRecord struct {
	ID            uuid.UUID
	Name          string
	Platform      string
	IsProvisional bool
	CreatedAt     time.Time
	LastSeenAt    time.Time
}

// ListDeviceRecords returns the user's trusted devices, oldest first.
func ListDeviceRecords(ctx context.Context, db *gorm.DB, userID uuid.UUID) ([]DeviceRecord, error) {
	var records []DeviceRecord
	err := db.WithContext(ctx).Model(&Device{}).Where("user_id = ?", userID).Order("created_at, id").Find(&records).Error
	return records, err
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
