// Package user stores account holders' identity records.
package user

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
)

// Language is the language of a user's SMS and notifications.
type Language string

// The supported languages.
const (
	English     Language = "en"
	French      Language = "fr"
	Kinyarwanda Language = "rw"
)

// User is an account holder.
type User struct {
	ID         uuid.UUID
	Phone      string
	FullName   string
	NationalID string
	Language   Language
	IsPartner  bool
	CreatedAt  time.Time
	ClosedAt   *time.Time
	// DeletionDueAt is set while a deletion request can be cancelled.
	DeletionDueAt *time.Time
}

// Get returns the user with the given ID.
func Get(ctx context.Context, db *gorm.DB, id uuid.UUID) (User, error) {
	return gorm.G[User](db).Where("id = ?", id).Take(ctx)
}

// GetByPhone returns the open account of phone, a result of phone.Parse, or account_not_found.
func GetByPhone(ctx context.Context, db *gorm.DB, phone string) (User, error) {
	account, err := gorm.G[User](db).Where("phone = ? AND closed_at IS NULL", phone).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, apperror.NotFound("account_not_found", "phone number has no account")
	}
	return account, err
}

// SetLanguage stores the user's language.
func SetLanguage(ctx context.Context, db *gorm.DB, id uuid.UUID, language Language) error {
	_, err := gorm.G[User](db).Where("id = ?", id).Update(ctx, "language", language)
	return err
}
