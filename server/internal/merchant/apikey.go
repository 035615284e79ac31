package merchant

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/ratelimit"
)

var apiKeyRule = ratelimit.Rule{Name: "api_key", MaxCount: 600, Window: time.Minute}

// GenerateAPIKey returns a key of 130 random bits, with a prefix that names its kind.
func GenerateAPIKey(kind Kind) string {
	return "agaseke_" + string(kind) + "_" + rand.Text()
}

// SetAPIKey replaces the business's key. The previous key stops working at once.
func SetAPIKey(ctx context.Context, db *gorm.DB, id uuid.UUID, apiKey string) error {
	_, err := gorm.G[Business](db).Where("id = ?", id).Update(ctx, "api_key_hash", hashAPIKey(apiKey))
	return err
}

// Authenticate returns the active business of the kind that holds apiKey, and counts the request.
func (s *Service) Authenticate(ctx context.Context, kind Kind, apiKey string) (Business, error) {
	business, err := gorm.G[Business](s.deps.DB).Where("api_key_hash = ? AND kind = ? AND is_active", hashAPIKey(apiKey), kind).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Business{}, apperror.Unauthenticated("api_key_invalid", "API key belongs to no active %s", kind)
	}
	if err != nil {
		return Business{}, err
	}
	return business, s.deps.Limiter.Consume(ctx, apiKeyRule, business.ID.String())
}

// hashAPIKey needs no salt or work factor, because a key is random.
func hashAPIKey(apiKey string) []byte {
	hash := sha256.Sum256([]byte(apiKey))
	return hash[:]
}
