package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/database"
	"agaseke/server/internal/input"
	"agaseke/server/internal/ledger"
)

// DeviceDescription is what a device says about itself. It is for display and proves nothing.
type DeviceDescription struct {
	Name     string
	Platform string
}

// Device is a trusted device of one user.
type Device struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	TokenHash []byte
	Name      string
	Platform  string
	// IsProvisional marks a device added while the wallet was capped until verification.
	IsProvisional bool
	// BiometricKeyHash is nil while biometrics are off.
	BiometricKeyHash []byte
	CreatedAt        time.Time
	LastSeenAt       time.Time
	// Token is known only in the request that issued or presented it.
	Token string `gorm:"-"`
}

// findDevice returns the device that holds token for the open account of number, or nil.
func findDevice(ctx context.Context, db *gorm.DB, number, token string) (*Device, error) {
	trustedDevice, err := gorm.G[Device](db).
		Where("token_hash = ? AND user_id = (SELECT id FROM users WHERE phone = ? AND closed_at IS NULL)", hashToken(token), number).
		Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	trustedDevice.Token = token
	return &trustedDevice, nil
}

func (s *Service) trustDevice(ctx context.Context, tx *database.Tx, userID uuid.UUID, description DeviceDescription) (*Device, error) {
	wallet, err := ledger.GetWallet(ctx, tx.DB, userID)
	if err != nil {
		return nil, err
	}
	now := s.clock.Now()
	newDevice := &Device{
		ID:            database.NewID(),
		UserID:        userID,
		Name:          fmt.Sprintf("%.*s", maxNameLength, input.NormalizeText(description.Name)),
		Platform:      input.NormalizeText(description.Platform),
		IsProvisional: wallet.IsCappedUntilVerification,
		CreatedAt:     now,
		LastSeenAt:    now,
	}
	newDevice.Token, newDevice.TokenHash = createToken()
	return newDevice, gorm.G[Device](tx.DB).Create(ctx, newDevice)
}
