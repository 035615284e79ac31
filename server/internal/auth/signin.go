package auth

import (
	"context"

	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/phone"
	"agaseke/server/internal/user"
)

// SignInRequest needs a DeviceToken issued for Phone, or else a VerificationToken.
type SignInRequest struct {
	Phone             string
	Credential        Credential
	DeviceToken       string
	VerificationToken string
	Device            DeviceDescription
}

// SignIn starts a session, which replaces the device's earlier one. A new device becomes trusted.
// It must verify the number before any PIN is compared, so a stranger cannot lock the account.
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
	pinHash, err := s.verifyPIN(ctx, account.ID, request.Credential.PIN)
	if err != nil {
		return Session{}, err
	}

	var session Session
	err = database.Transact(ctx, s.db, func(tx *database.Tx) error {
		credentials, err := lockCredentials(ctx, tx, account.ID)
		if err != nil {
			return err
		}
		// The PIN was replaced after the comparison.
		if credentials.PINHash != pinHash {
			return refuseWrongPIN(credentials.FailedPINCount)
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

func (s *Service) checkNewDevice(ctx context.Context, number, verificationToken string) error {
	if verificationToken == "" {
		return apperror.Refused("device_not_trusted", "request has no deviceToken for this phone number and no verificationToken")
	}
	verifiedNumber, err := s.getVerifiedPhone(ctx, verificationToken, PurposeSignIn)
	if err == nil && verifiedNumber != number {
		return errVerificationExpired
	}
	return err
}

func (s *Service) addNewDevice(ctx context.Context, tx *database.Tx, account user.User, request SignInRequest) (*device, error) {
	if err := consumeVerification(ctx, tx, request.VerificationToken); err != nil {
		return nil, err
	}
	if err := s.addSecuritySMS(ctx, tx, account, "auth.newDevice"); err != nil {
		return nil, err
	}
	return s.trustDevice(ctx, tx, account.ID, request.Device)
}

func (s *Service) reuseDevice(ctx context.Context, tx *database.Tx, trustedDevice *device) error {
	if _, err := gorm.G[device](tx.DB).Where("id = ?", trustedDevice.ID).Update(ctx, "last_seen_at", s.clock.Now()); err != nil {
		return err
	}
	return s.revokeSessions(ctx, tx, "device_id = ?", trustedDevice.ID)
}
