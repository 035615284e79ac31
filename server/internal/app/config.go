package app

import (
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"agaseke/server/internal/auth"
	"agaseke/server/internal/clock"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/mail"
	"agaseke/server/internal/provider"
	"agaseke/server/internal/sms"
)

// Config holds the settings that do not name an external service.
type Config struct {
	// PublicURL is the address at which providers reach this server, without /v1.
	PublicURL string
	// RedisNamespace names the task queues and starts every Redis key and channel.
	RedisNamespace string
	// AttachmentDirectory holds the files of support tickets.
	AttachmentDirectory string
	Auth                auth.Config
	HTTP                httpapi.Config
}

// Dependencies are the external services. The entry point opens and closes them.
type Dependencies struct {
	DB          *gorm.DB
	Redis       *redis.Client
	Clock       clock.Clock
	Providers   *provider.Client
	SMSGateway  sms.Gateway
	MailGateway mail.Gateway
}
