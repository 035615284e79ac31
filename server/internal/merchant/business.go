// Package merchant manages the businesses that customers pay: merchants and cash-out agents.
package merchant

import (
	"context"
	"errors"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/input"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/provider"
)

const (
	maxNameLength = 100
	// ListPageSize is the most rows that List returns.
	ListPageSize = 100
)

var codePattern = regexp.MustCompile(`^[0-9]{6}$`)

// Kind is the role of a business, and the kind of its ledger account.
type Kind string

// The kinds. Each has its own set of codes.
const (
	KindMerchant Kind = "merchant"
	KindAgent    Kind = "agent"
)

// Business is a merchant or an agent.
type Business struct {
	ID   uuid.UUID
	Kind Kind
	// Code is six digits, and may start with 0.
	Code          string
	Name          string
	City          string
	IsActive      bool
	APIKeyHash    []byte
	PayoutAccount provider.Account `gorm:"embedded;embeddedPrefix:payout_"`
	CreatedAt     time.Time
}

// GetAccount returns the append-only ledger account that holds what the business is owed.
func (b Business) GetAccount() ledger.Account {
	return ledger.Account{Kind: ledger.AccountKind(b.Kind), OwnerID: b.ID}
}

// Registration describes a new business.
type Registration struct {
	Kind Kind
	Code string
	Name string
	City string
	// APIKey is a result of GenerateAPIKey.
	APIKey    string
	CreatedAt time.Time
}

// Create stores an active business.
func Create(ctx context.Context, db *gorm.DB, registration Registration) (Business, error) {
	name, err := input.ParseText(registration.Name, "name", "invalid_request", maxNameLength)
	if err != nil {
		return Business{}, err
	}
	business := Business{
		ID:         database.NewID(),
		Kind:       registration.Kind,
		Code:       input.RemoveSeparators(registration.Code),
		Name:       name,
		City:       strings.TrimSpace(registration.City),
		IsActive:   true,
		APIKeyHash: hashAPIKey(registration.APIKey),
		CreatedAt:  registration.CreatedAt,
	}
	if !codePattern.MatchString(business.Code) {
		return Business{}, apperror.Invalid("invalid_request", "code %q is not 6 digits", registration.Code)
	}
	err = gorm.G[Business](db).Create(ctx, &business)
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return Business{}, apperror.Conflict("invalid_request", "%s code %s is taken", business.Kind, business.Code)
	}
	return business, err
}

// Get returns the business with the given ID.
func Get(ctx context.Context, db *gorm.DB, id uuid.UUID) (Business, error) {
	return gorm.G[Business](db).Where("id = ?", id).Take(ctx)
}

// GetByCode returns the business, active or not, or else merchant_not_found or agent_not_found.
func GetByCode(ctx context.Context, db *gorm.DB, kind Kind, code string) (Business, error) {
	business, err := gorm.G[Business](db).Where("kind = ? AND code = ?", kind, input.RemoveSeparators(code)).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Business{}, apperror.NotFound(string(kind)+"_not_found", "no %s has this code", kind)
	}
	return business, err
}

// GetActiveByCode is GetByCode for customers, who cannot reach an inactive business.
func GetActiveByCode(ctx context.Context, db *gorm.DB, kind Kind, code string) (Business, error) {
	business, err := GetByCode(ctx, db, kind, code)
	if err == nil && !business.IsActive {
		return Business{}, apperror.NotFound(string(kind)+"_not_found", "no active %s has this code", kind)
	}
	return business, err
}

// List returns at most ListPageSize businesses whose code follows afterCode, in code order.
func List(ctx context.Context, db *gorm.DB, kind Kind, afterCode string) ([]Business, error) {
	return gorm.G[Business](db).Where("kind = ? AND code > ?", kind, afterCode).Order("code").Limit(ListPageSize).Find(ctx)
}

// HasActive reports whether any business of the kind is active.
func HasActive(ctx context.Context, db *gorm.DB, kind Kind) (bool, error) {
	var hasActive bool
	err := db.WithContext(ctx).Raw("SELECT EXISTS (SELECT FROM businesses WHERE kind = ? AND is_active)", kind).Scan(&hasActive).Error
	return hasActive, err
}

// SetActive sets whether customers can pay the business and its API key is accepted.
func SetActive(ctx context.Context, db *gorm.DB, id uuid.UUID, isActive bool) error {
	_, err := gorm.G[Business](db).Where("id = ?", id).Update(ctx, "is_active", isActive)
	return err
}
