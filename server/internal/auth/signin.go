package auth

import (
	"context"

	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/phone"
	"agaseke/server/internal/user"
)

var errDeviceNotTrusted = apperror.Refused("device_not_trusted", "request has no deviceToken for this phone number and no verificationToken")

// SignInRequest needs a DeviceToken issued for Phone, or else a VerificationToken.
type SignInRequest struct {
	Phone             string
	Credential        Credential
	DeviceToken       string
	VerificationToken string
	Device            DeviceDescription
}

// SignIn starts a session, which replaces the device's earlier one. A new device becomes trusted.
// It must verify the number before any PIN is compared, so another person cannot lock the account.
func (s *Service) SignIn(ctx context.Context, request SignInRequest) (Session, error) {
	number, err := phone.Parse(request.Phone)
	if err != nil {
		return Session{}, err
	}
	trustedDevice, err := findDevice(ctx, s.db, number, request.DeviceToken)
	if err != nil {
		return Session{}, err
	}
	if trustedDevice == nil {
		if err := s.checkNewDevice(ctx, number, request.VerificationToken); err != nil {
			return Session{}, err
		}
	}
	account, err := user.GetByPhone(ctx, s.db, number)
	if err != nil {
		return Session{}, err
	}
	var pinHash string
	if request.Credential.BiometricKey == "" {
		if pinHash, err = s.verifyPIN(ctx, account.ID, request.Credential.PIN); err != nil {
			return Session{}, err
		}
	}

	var session Session
	err = database.Transact(ctx, s.db, func(tx *database.Tx) (err error) {
		if request.Credential.BiometricKey == "" {
			err = lockVerifiedPIN(ctx, tx, account.ID, pinHash)
		} else {
			err = s.lockAndVerifyBiometricKey(ctx, tx, account, request)
		}
		if err != nil {
			return err
		}
		if trustedDevice == nil {
			trustedDevice, err = s.addNewDevice(ctx, tx, account, request)
		} else {
			err = s.reuseDevice(ctx, tx, trustedDevice)
		}
		if err != nil {
			return err
		}
		session, err = s.createSession(ctx, tx, account, trustedDevice)
		return err
	})
	return session, err
}

// lockAndVerifyBiometricKey reads the device under the credentials lock, so a concurrent
// PIN change cannot leave a revoked key with a new session.
func (s *Service) lockAndVerifyBiometricKey(ctx context.Context, tx *database.Tx, account user.User, request SignInRequest) error {
	credentials, err := lockCredentials(ctx, tx, account.ID)
	if err != nil {
		return err
	}
	trustedDevice, err := findDevice(ctx, tx.DB, account.Phone, request.DeviceToken)
	if err != nil {
		return err
	}
	if trustedDevice == nil {
		return errBiometricKeyRejected
	}
	state := BiometricState{BiometricKeyHash: trustedDevice.BiometricKeyHash, LockedUntil: credentials.LockedUntil}
	return state.verifyKey(request.Credential.BiometricKey, s.clock.Now())
}

func (s *Service) checkNewDevice(ctx context.Context, number, verificationToken string) error {
	if verificationToken == "" {
		return errDeviceNotTrusted
	}
	verifiedNumber, err := s.getVerifiedPhone(ctx, verificationToken, PurposeSignIn)
	if err == nil && verifiedNumber != number {
		return errVerificationExpired
	}
	return err
}

func (s *Service) addNewDevice(ctx context.Context, tx *database.Tx, account user.User, request SignInRequest) (*Device, error) {
	if err := consumeVerification(ctx, tx, request.VerificationToken); err != nil {
		return nil, err
	}
	if err := s.addSecuritySMS(ctx, tx, account, "auth.newDevice"); err != nil {
		return nil, err
	}
	return s.trustDevice(ctx, tx, account.ID, request.Device)
}

func (s *Service) reuseDevice(ctx context.Context, tx *database.Tx, trustedDevice *Device) error {
	rowCount, err := gorm.G[Device](tx.DB).Where("id = ?", trustedDevice.ID).Update(ctx, "last_seen_at", s.clock.Now())
	if err != nil {
		return err
	}
	// The device was removed during the PIN comparison.
	if rowCount == 0 {
		return errDeviceNotTrusted
	}
	return s.revokeSessions(ctx, tx, "device_id = ?", trustedDevice.ID)
}
