package auth

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/user"
)

const verificationLifetime = 15 * time.Minute

var errVerificationExpired = apperror.Refused("verification_expired", "verificationToken is unknown, expired, used, or for another number or purpose")

// Verification proves that the caller controls a phone number.
type Verification struct {
	Token      string
	HasAccount bool
}

type verificationRow struct {
	TokenHash []byte `gorm:"primaryKey"`
	Phone     string
	Purpose   Purpose
	ExpiresAt time.Time
}

func (verificationRow) TableName() string { return "verifications" }

func (s *Service) createVerification(ctx context.Context, tx *database.Tx, number string, purpose Purpose) (Verification, error) {
	hasAccount, err := hasOpenAccount(ctx, tx.DB, number)
	if err != nil {
		return Verification{}, err
	}
	token, tokenHash := createToken()
	row := verificationRow{TokenHash: tokenHash, Phone: number, Purpose: purpose, ExpiresAt: s.clock.Now().Add(verificationLifetime)}
	return Verification{Token: token, HasAccount: hasAccount}, gorm.G[verificationRow](tx.DB).Create(ctx, &row)
}

// getVerifiedPhone returns the phone number that token verifies, and leaves the token usable.
func (s *Service) getVerifiedPhone(ctx context.Context, token string, purpose Purpose) (string, error) {
	row, err := gorm.G[verificationRow](s.db).
		Where("token_hash = ? AND purpose = ? AND expires_at > ?", hashToken(token), purpose, s.clock.Now()).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return "", errVerificationExpired
	}
	return row.Phone, err
}

// consumeVerification deletes a token that getVerifiedPhone accepted. Of concurrent calls, one succeeds.
func consumeVerification(ctx context.Context, tx *database.Tx, token string) error {
	rowCount, err := gorm.G[verificationRow](tx.DB).Where("token_hash = ?", hashToken(token)).Delete(ctx)
	if err == nil && rowCount == 0 {
		return errVerificationExpired
	}
	return err
}

func hasOpenAccount(ctx context.Context, db *gorm.DB, number string) (bool, error) {
	_, err := user.GetByPhone(ctx, db, number)
	if apperror.GetCode(err) == "account_not_found" {
		return false, nil
	}
	return err == nil, err
}
