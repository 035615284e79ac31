package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"runtime"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"

	"agaseke/server/internal/apperror"
)

const hashQueueTimeout = 10 * time.Second

// hasher hashes short secrets with bcrypt over a keyed HMAC, so that a copy of the database
// is not enough to try all 100,000 PINs. The HMAC covers the ID of the secret's row,
// so a hash copied to another row does not match.
type hasher struct {
	key  []byte
	cost int
	// slots bounds the running bcrypt calls; the rest wait without using the CPU.
	slots *semaphore.Weighted
}

func newHasher(key []byte, cost int) *hasher {
	return &hasher{key: key, cost: cost, slots: semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0)))}
}

func (h *hasher) hashSecret(ctx context.Context, rowID uuid.UUID, secret string) (string, error) {
	if err := h.acquireSlot(ctx); err != nil {
		return "", err
	}
	defer h.slots.Release(1)
	hash, err := bcrypt.GenerateFromPassword(h.calculateHMAC(rowID, secret), h.cost)
	return string(hash), err
}

func (h *hasher) compareSecret(ctx context.Context, rowID uuid.UUID, secret, hash string) (isMatch bool, err error) {
	if err := h.acquireSlot(ctx); err != nil {
		return false, err
	}
	defer h.slots.Release(1)
	err = bcrypt.CompareHashAndPassword([]byte(hash), h.calculateHMAC(rowID, secret))
	if errors.Is(err, bcrypt.ErrMismatchedHashAndPassword) {
		return false, nil
	}
	return err == nil, err
}

func (h *hasher) acquireSlot(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, hashQueueTimeout)
	defer cancel()
	if err := h.slots.Acquire(ctx, 1); err != nil {
		return apperror.RateLimited("rate_limited", "wait for a bcrypt slot: %v", err).WithRetryAfter(hashQueueTimeout)
	}
	return nil
}

func (h *hasher) calculateHMAC(rowID uuid.UUID, secret string) []byte {
	mac := hmac.New(sha256.New, h.key)
	mac.Write(rowID[:])
	mac.Write([]byte(secret))
	return hex.AppendEncode(nil, mac.Sum(nil))
}

// createToken returns a token of at least 128 random bits, and the hash to store in its place.
func createToken() (token string, tokenHash []byte) {
	token = rand.Text()
	return token, hashToken(token)
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
