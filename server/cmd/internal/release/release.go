// Package release builds the application of the release commands: settings from the
// environment, and real clients.
package release

import (
	"errors"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"agaseke/server/internal/app"
	"agaseke/server/internal/auth"
	"agaseke/server/internal/clock"
	"agaseke/server/internal/database"
	"agaseke/server/internal/mail"
	"agaseke/server/internal/provider"
	"agaseke/server/internal/sms"
)

// OpenDatabase connects to PostgreSQL. The caller passes the result to database.Close.
func OpenDatabase(settings DatabaseSettings) (*gorm.DB, error) {
	if settings.MaxConnections < minConnectionCount {
		return nil, errors.New("DATABASE_MAX_CONNECTIONS must be at least 2")
	}
	return database.Open(settings.URL, settings.MaxConnections)
}

// OpenApp connects to PostgreSQL and builds the application. Redis may be unreachable:
// that delays tasks and events, and must not keep an instance from starting.
func OpenApp(settings Settings) (application *app.App, closeApplication func(), err error) {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		// err can quote the URL, which holds a password.
		return nil, nil, errors.New("REDIS_URL must be a redis, rediss or unix URL")
	}
	redisOptions.ContextTimeoutEnabled = true
	db, err := OpenDatabase(settings.Database)
	if err != nil {
		return nil, nil, err
	}
	redisClient := redis.NewClient(redisOptions)

	application = app.New(app.Config{
		PublicURL:           settings.PublicURL,
		RedisNamespace:      settings.RedisNamespace,
		AttachmentDirectory: settings.AttachmentDirectory,
		Auth:                auth.Config{JWTSecret: []byte(settings.JWTSecret), HashSecret: []byte(settings.HashSecret), BcryptCost: bcryptCost},
		HTTP:                settings.HTTP,
	}, app.Dependencies{
		DB:          db,
		Redis:       redisClient,
		Clock:       clock.System{},
		Providers:   provider.NewClient(settings.providers),
		SMSGateway:  sms.NewKannelClient(settings.Kannel),
		MailGateway: mail.NewSMTPClient(settings.SMTP),
	})
	return application, func() {
		application.Close()
		redisClient.Close()
		database.Close(db)
	}, nil
}
