// Package recipient stores the phones, meters and accounts that a user has saved under a nickname.
package recipient

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/input"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/phone"
)

const (
	maxSavedCount     = 100
	maxNicknameLength = 40
)

// Kind says which forms offer a saved recipient.
type Kind string

// The kinds. An account is at a bank or a partner e-wallet.
const (
	KindPhone   Kind = "phone"
	KindMeter   Kind = "meter"
	KindAccount Kind = "account"
)

// SavedRecipient is the counterparty of an earlier transaction, with the user's name for it.
type SavedRecipient struct {
	ID              uuid.UUID
	UserID          uuid.UUID
	Kind            Kind
	Account         string
	InstitutionCode string
	InstitutionName string
	Destination     payment.Destination
	Network         phone.Network
	Name            string
	Nickname        string
	CreatedAt       time.Time
	// LastPurchase is a meter's newest purchase with a token. Only List sets it.
	LastPurchase *payment.Transaction `gorm:"-"`
}

// Save saves the transaction's counterparty for the transaction's user. If that account is
// already saved, it replaces the nickname.
func Save(ctx context.Context, db *gorm.DB, transaction payment.Transaction, nicknameText string, now time.Time) error {
	saved, err := buildSavedRecipient(transaction)
	if err != nil {
		return err
	}
	if saved.Nickname, err = parseNickname(nicknameText); err != nil {
		return err
	}
	saved.CreatedAt = now
	upsert := clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}, {Name: "account"}, {Name: "institution_code"}},
		DoUpdates: clause.AssignmentColumns([]string{"nickname"}),
	}
	return database.Transact(ctx, db, func(tx *database.Tx) error {
		// The wallet lock keeps concurrent saves within maxSavedCount.
		if _, err := ledger.LockWallets(ctx, tx, saved.UserID); err != nil {
			return err
		}
		if err := gorm.G[SavedRecipient](tx.DB, upsert).Create(ctx, &saved); err != nil {
			return err
		}
		savedCount, err := gorm.G[SavedRecipient](tx.DB).Where("user_id = ?", saved.UserID).Count(ctx, "*")
		if savedCount > maxSavedCount {
			return apperror.Refused("saved_recipient_limit", "user has %d saved recipients", maxSavedCount).With("maxCount", maxSavedCount)
		}
		return err
	})
}

// Rename changes the nickname of one of the user's saved recipients.
func Rename(ctx context.Context, db *gorm.DB, userID, id uuid.UUID, nicknameText string) error {
	nickname, err := parseNickname(nicknameText)
	if err != nil {
		return err
	}
	return requireRow(gorm.G[SavedRecipient](db).Where("id = ? AND user_id = ?", id, userID).Update(ctx, "nickname", nickname))
}

// Remove deletes one of the user's saved recipients.
func Remove(ctx context.Context, db *gorm.DB, userID, id uuid.UUID) error {
	return requireRow(gorm.G[SavedRecipient](db).Where("id = ? AND user_id = ?", id, userID).Delete(ctx))
}

func requireRow(rowCount int, err error) error {
	if err == nil && rowCount == 0 {
		return gorm.ErrRecordNotFound
	}
	return err
}

func buildSavedRecipient(transaction payment.Transaction) (SavedRecipient, error) {
	saved := SavedRecipient{
		ID:          database.NewID(),
		UserID:      transaction.UserID,
		Account:     transaction.Counterparty,
		Destination: transaction.Destination,
		Network:     transaction.Network,
		Name:        transaction.CounterpartyName,
	}
	switch {
	case transaction.Type == payment.TypeElectricity:
		saved.Kind = KindMeter
	case transaction.InstitutionCode != "":
		saved.Kind = KindAccount
		saved.InstitutionCode = transaction.InstitutionCode
		saved.InstitutionName = transaction.Description
	case strings.HasPrefix(transaction.Counterparty, "+"):
		saved.Kind = KindPhone
	default:
		return saved, apperror.Invalid("invalid_request", "counterparty of this %s is not a phone, a meter or an account", transaction.Type)
	}
	return saved, nil
}

func parseNickname(text string) (string, error) {
	return input.ParseText(text, "nickname", "nickname_invalid", maxNicknameLength)
}
