// Package auth proves who a caller is: one-time codes, PINs, biometric keys, trusted devices and sessions.
package auth

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"agaseke/server/internal/clock"
	"agaseke/server/internal/database"
	"agaseke/server/internal/event"
	"agaseke/server/internal/message"
	"agaseke/server/internal/sms"
	"agaseke/server/internal/user"
)

// Config holds the secrets and the bcrypt cost.
type Config struct {
	// JWTSecret signs session tokens. Changing it signs every user out.
	JWTSecret []byte
	// HashSecret keys the HMAC of PINs and one-time codes. Changing it invalidates every PIN.
	HashSecret []byte
	BcryptCost int
}

// Service implements sign-up, sign-in, Forgot PIN and the checks of later requests.
type Service struct {
	db         *gorm.DB
	clock      clock.Clock
	smsGateway sms.Gateway
	smsOutbox  *sms.Outbox
	events     *event.Bus
	hasher     *hasher
	jwtSecret  []byte
}

// NewService returns a service that sends one-time codes through smsGateway
// and security messages through smsOutbox.
func NewService(config Config, db *gorm.DB, clock clock.Clock, smsGateway sms.Gateway, smsOutbox *sms.Outbox, events *event.Bus) *Service {
	return &Service{
		db:         db,
		clock:      clock,
		smsGateway: smsGateway,
		smsOutbox:  smsOutbox,
		events:     events,
		hasher:     newHasher(config.HashSecret, config.BcryptCost),
		jwtSecret:  config.JWTSecret,
	}
}

// DeleteExpired deletes the codes, verifications and sessions that no rule reads any more.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.clock.Now()
	if _, err := gorm.G[oneTimeCode](s.db).Where("created_at <= ?", now.Add(-codeRequestWindow)).Delete(ctx); err != nil {
		return fmt.Errorf("delete expired one-time codes: %w", err)
	}
	if _, err := gorm.G[verificationRow](s.db).Where("expires_at <= ?", now).Delete(ctx); err != nil {
		return fmt.Errorf("delete expired verifications: %w", err)
	}
	if _, err := gorm.G[sessionRow](s.db).Where("expires_at <= ?", now).Delete(ctx); err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	return nil
}

func (s *Service) addSecuritySMS(ctx context.Context, tx *database.Tx, account user.User, messageID string) error {
	text := message.Localize(account.Language, messageID, map[string]any{"Time": s.clock.Now()})
	return s.smsOutbox.Add(ctx, tx, account.Phone, text)
}
