package auth

import (
	"context"
	"crypto/subtle"
	"time"

	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/clock"
	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/user"
)

const (
	maxNationalIDAttemptsPerDay = 5
	trustedResetCapDuration     = 24 * time.Hour
)

// PINResetRequest replaces a forgotten PIN. DeviceToken is empty on an untrusted device.
type PINResetRequest struct {
	VerificationToken string
	NationalID        string
	NewPIN            string
	DeviceToken       string
	Device            DeviceDescription
}

// ResetPIN replaces the PIN, revokes every session and biometric key, caps the wallet and trusts the device.
// It does not shorten a lock. A refusal leaves the verification token usable.
func (s *Service) ResetPIN(ctx context.Context, request PINResetRequest) (deviceToken string, err error) {
	number, err := s.getVerifiedPhone(ctx, request.VerificationToken, PurposeResetPIN)
	if err != nil {
		return "", err
	}
	account, err := user.GetByPhone(ctx, s.db, number)
	if err != nil {
		return "", err
	}
	if err := validateNewPIN(request.NewPIN); err != nil {
		return "", err
	}
	if err := s.verifyNationalID(ctx, account, request.NationalID); err != nil {
		return "", err
	}
	pinHash, err := s.hasher.hashSecret(ctx, account.ID, request.NewPIN)
	if err != nil {
		return "", err
	}

	err = database.Transact(ctx, s.db, func(tx *database.Tx) error {
		// The cap updates the wallet, whose lock precedes that of the credentials.
		if _, err := ledger.LockWallets(ctx, tx, account.ID); err != nil {
			return err
		}
		if err := consumeVerification(ctx, tx, request.VerificationToken); err != nil {
			return err
		}
		if err := replacePIN(ctx, tx, account.ID, pinHash); err != nil {
			return err
		}
		if err := s.revokeSessions(ctx, tx, "user_id = ?", account.ID); err != nil {
			return err
		}
		if err := revokeBiometricKeys(ctx, tx.DB, "user_id = ?", account.ID); err != nil {
			return err
		}
		if deviceToken, err = s.capWalletAndTrustDevice(ctx, tx, account, request); err != nil {
			return err
		}
		return s.addSecuritySMS(ctx, tx, account, "auth.pinReset")
	})
	return deviceToken, err
}

// capWalletAndTrustDevice gives the 24-hour cap only to a device with proven ownership:
// whoever reset the PIN from a provisional device may have stolen the phone number.
func (s *Service) capWalletAndTrustDevice(ctx context.Context, tx *database.Tx, account user.User, request PINResetRequest) (deviceToken string, err error) {
	trustedDevice, err := findDevice(ctx, tx.DB, account.Phone, request.DeviceToken)
	if err != nil {
		return "", err
	}
	if trustedDevice != nil && !trustedDevice.IsProvisional {
		return trustedDevice.Token, ledger.CapWalletUntil(ctx, tx, account.ID, s.clock.Now().Add(trustedResetCapDuration))
	}
	if err := ledger.CapWalletUntilVerification(ctx, tx, account.ID); err != nil {
		return "", err
	}
	if trustedDevice == nil {
		if trustedDevice, err = s.trustDevice(ctx, tx, account.ID, request.Device); err != nil {
			return "", err
		}
	}
	return trustedDevice.Token, nil
}

// verifyNationalID compares under the credentials lock, so parallel guesses cannot exceed the limit.
func (s *Service) verifyNationalID(ctx context.Context, account user.User, text string) error {
	nationalID, err := parseNationalID(text)
	if err != nil {
		return err
	}
	// A mismatch must commit its count, so it is not the transaction's error.
	var mismatch error
	err = database.Transact(ctx, s.db, func(tx *database.Tx) error {
		credentials, err := lockCredentials(ctx, tx, account.ID)
		if err != nil {
			return err
		}
		now := s.clock.Now()
		failedCount := credentials.countFailedNationalIDs(now)
		if failedCount >= maxNationalIDAttemptsPerDay {
			return refuseNationalID(failedCount, now)
		}
		if subtle.ConstantTimeCompare([]byte(nationalID), []byte(account.NationalID)) == 1 {
			return nil
		}
		mismatch = refuseNationalID(failedCount+1, now)
		_, err = gorm.G[credentialRow](tx.DB).Where("user_id = ?", account.ID).
			Updates(ctx, credentialRow{FailedNationalIDCount: failedCount + 1, NationalIDFailedAt: &now})
		return err
	})
	if err != nil {
		return err
	}
	return mismatch
}

// countFailedNationalIDs returns the wrong national IDs of the day that contains now.
func (c credentialRow) countFailedNationalIDs(now time.Time) int {
	if c.NationalIDFailedAt == nil || c.NationalIDFailedAt.Before(clock.GetDayStart(now)) {
		return 0
	}
	return c.FailedNationalIDCount
}

func refuseNationalID(failedCount int, now time.Time) error {
	if failedCount >= maxNationalIDAttemptsPerDay {
		return apperror.RateLimited("pin_reset_limit", "account has had %d wrong national IDs today", failedCount).
			WithRetryAfter(clock.GetDayStart(now).AddDate(0, 0, 1).Sub(now))
	}
	return apperror.Refused("national_id_mismatch", "nationalId does not match the account").
		With("attemptsLeft", maxNationalIDAttemptsPerDay-failedCount)
}
