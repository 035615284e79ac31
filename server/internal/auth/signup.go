package auth

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/phone"
	"agaseke/server/internal/user"
)

// Registration describes a new account, as the user typed it.
type Registration struct {
	Phone      string
	FullName   string
	NationalID string
	PIN        string
	Language   user.Language
	Device     DeviceDescription
}

// SignUp registers the number that verificationToken verifies; registration.Phone is ignored.
// A refusal leaves the token usable.
func (s *Service) SignUp(ctx context.Context, verificationToken string, registration Registration) (Session, error) {
	number, err := s.getVerifiedPhone(ctx, verificationToken, PurposeSignIn)
	if err != nil {
		return Session{}, err
	}
	registration.Phone = number
	return s.createAccount(ctx, registration, func(tx *database.Tx) error {
		return consumeVerification(ctx, tx, verificationToken)
	})
}

// Register creates the user, the wallet and a session on a trusted device.
// It does not verify the phone number: API callers go through SignUp.
func (s *Service) Register(ctx context.Context, registration Registration) (Session, error) {
	return s.createAccount(ctx, registration, func(*database.Tx) error { return nil })
}

// createAccount runs authorize first in the transaction that stores the account.
func (s *Service) createAccount(ctx context.Context, registration Registration, authorize func(tx *database.Tx) error) (Session, error) {
	account, err := s.parseRegistration(registration)
	if err != nil {
		return Session{}, err
	}
	pinHash, err := s.hasher.hashSecret(ctx, account.ID, registration.PIN)
	if err != nil {
		return Session{}, err
	}
	var session Session
	err = database.Transact(ctx, s.db, func(tx *database.Tx) error {
		if err := authorize(tx); err != nil {
			return err
		}
		if err := insertUser(ctx, tx, account); err != nil {
			return err
		}
		if err := gorm.G[credentialRow](tx.DB).Create(ctx, &credentialRow{UserID: account.ID, PINHash: pinHash}); err != nil {
			return err
		}
		if err := ledger.CreateWallet(ctx, tx, account.ID); err != nil {
			return err
		}
		firstDevice, err := s.trustDevice(ctx, tx, account.ID, registration.Device)
		if err != nil {
			return err
		}
		session, err = s.createSession(ctx, tx, account, firstDevice)
		return err
	})
	return session, err
}

func (s *Service) parseRegistration(registration Registration) (account user.User, err error) {
	account = user.User{ID: database.NewID(), Language: registration.Language, CreatedAt: s.clock.Now()}
	if account.Phone, err = phone.Parse(registration.Phone); err != nil {
		return user.User{}, err
	}
	if account.FullName, err = parseFullName(registration.FullName); err != nil {
		return user.User{}, err
	}
	if account.NationalID, err = parseNationalID(registration.NationalID); err != nil {
		return user.User{}, err
	}
	return account, validateNewPIN(registration.PIN)
}

func insertUser(ctx context.Context, tx *database.Tx, account user.User) error {
	result := tx.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&account)
	if result.Error != nil {
		return fmt.Errorf("store user: %w", result.Error)
	}
	if result.RowsAffected == 1 {
		return nil
	}
	isPhoneTaken, err := hasOpenAccount(ctx, tx.DB, account.Phone)
	if err != nil {
		return err
	}
	if isPhoneTaken {
		return apperror.Conflict("phone_taken", "phone number already has an account")
	}
	return apperror.Conflict("national_id_taken", "nationalId already has an account")
}
