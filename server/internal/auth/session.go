package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/user"
)

const (
	sessionLifetime = 30 * 24 * time.Hour
	// lastSeenInterval is the shortest time between two writes of a device's last_seen_at.
	lastSeenInterval = 15 * time.Minute
)

var errSessionExpired = apperror.Unauthenticated("session_expired", "session token is missing, invalid, expired or revoked")

// Session is the result of signing in.
type Session struct {
	SessionToken string
	DeviceToken  string
	User         user.User
}

// Principal is the caller of an authenticated request.
type Principal struct {
	User      user.User `gorm:"embedded"`
	SessionID uuid.UUID
	DeviceID  uuid.UUID
	// ExpiresAt is the end of the session.
	ExpiresAt time.Time
	// LastSeenAt is the device's stored value, from before this request.
	LastSeenAt time.Time
	Biometrics BiometricState `gorm:"embedded"`
}

type sessionRow struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	DeviceID  uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}

func (sessionRow) TableName() string { return "sessions" }

// Authenticate returns the holder of sessionToken, or session_expired.
func (s *Service) Authenticate(ctx context.Context, sessionToken string) (Principal, error) {
	sessionID, err := s.parseSessionToken(sessionToken)
	if err != nil {
		return Principal{}, errSessionExpired
	}
	now := s.clock.Now()
	var principal Principal
	result := s.db.WithContext(ctx).Raw(`
		SELECT users.*, sessions.id AS session_id, device_id, expires_at, last_seen_at, biometric_key_hash, locked_until
		FROM sessions
		JOIN users ON users.id = sessions.user_id
		JOIN devices ON devices.id = sessions.device_id
		JOIN credentials ON credentials.user_id = sessions.user_id
		WHERE sessions.id = ? AND expires_at > ? AND closed_at IS NULL`, sessionID, now).Find(&principal)
	if result.Error != nil {
		return Principal{}, fmt.Errorf("read session %s: %w", sessionID, result.Error)
	}
	if result.RowsAffected == 0 {
		return Principal{}, errSessionExpired
	}
	if now.Sub(principal.LastSeenAt) >= lastSeenInterval {
		if _, err := gorm.G[Device](s.db).Where("id = ?", principal.DeviceID).Update(ctx, "last_seen_at", now); err != nil {
			return Principal{}, fmt.Errorf("update last_seen_at of device %s: %w", principal.DeviceID, err)
		}
	}
	return principal, nil
}

// SignOut revokes the caller's session. The device stays trusted.
func (s *Service) SignOut(ctx context.Context, principal Principal) error {
	return database.Transact(ctx, s.db, func(tx *database.Tx) error {
		return s.revokeSessions(ctx, tx, "id = ?", principal.SessionID)
	})
}

func (s *Service) parseSessionToken(sessionToken string) (sessionID uuid.UUID, err error) {
	var claims jwt.RegisteredClaims
	_, err = jwt.ParseWithClaims(sessionToken, &claims, func(*jwt.Token) (any, error) { return s.jwtSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.clock.Now))
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}

// createSession starts a session on a device that has none.
func (s *Service) createSession(ctx context.Context, tx *database.Tx, account user.User, trustedDevice *Device) (Session, error) {
	now := s.clock.Now()
	row := sessionRow{ID: database.NewID(), UserID: account.ID, DeviceID: trustedDevice.ID, CreatedAt: now, ExpiresAt: now.Add(sessionLifetime)}
	if err := gorm.G[sessionRow](tx.DB).Create(ctx, &row); err != nil {
		return Session{}, fmt.Errorf("store session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: row.ID.String(), ExpiresAt: jwt.NewNumericDate(row.ExpiresAt)}
	sessionToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.jwtSecret)
	return Session{SessionToken: sessionToken, DeviceToken: trustedDevice.Token, User: account}, err
}

// revokeSessions deletes the sessions that match the SQL condition, and closes their sockets.
func (s *Service) revokeSessions(ctx context.Context, tx *database.Tx, condition string, args ...any) error {
	var rows []sessionRow
	if err := tx.WithContext(ctx).Clauses(clause.Returning{}).Where(condition, args...).Delete(&rows).Error; err != nil {
		return fmt.Errorf("revoke sessions: %w", err)
	}
	for _, row := range rows {
		s.events.DisconnectSession(tx, row.UserID, row.ID)
	}
	return nil
}
