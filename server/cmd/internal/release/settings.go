package release

import (
	"errors"
	"fmt"
	"path/filepath"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"

	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/mail"
	"agaseke/server/internal/provider"
	"agaseke/server/internal/sms"
)

const (
	bcryptCost = 10
	// A migration holds its lock on one connection and runs on another.
	minConnectionCount        = 2
	minSecretLength           = 32
	minDistinctCharacterCount = 10
)

// DatabaseSettings are all that a command needs to read the database.
type DatabaseSettings struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Settings are the environment variables that .env.example describes.
type Settings struct {
	Database       DatabaseSettings
	RedisURL       string `env:"REDIS_URL,notEmpty"`
	RedisNamespace string `env:"REDIS_NAMESPACE" envDefault:"agaseke"`
	ListenAddress  string `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress string `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9090"`
	PublicURL      string `env:"PUBLIC_URL,notEmpty"`
	JWTSecret      string `env:"JWT_SECRET,notEmpty"`
	HashSecret     string `env:"HASH_SECRET,notEmpty"`
	HTTP           httpapi.Config
	Kannel         sms.KannelConfig
	SMTP           mail.SMTPConfig

	AttachmentDirectory string `env:"ATTACHMENT_DIRECTORY,notEmpty"`

	providers map[provider.Name]provider.Config
}

// LoadSettings reads the environment. Its error names every missing setting, or else every invalid one.
func LoadSettings() (Settings, error) {
	settings, parseErr := env.ParseAs[Settings]()
	providers, providerErr := provider.LoadConfigs()
	if err := errors.Join(parseErr, providerErr); err != nil {
		return Settings{}, err
	}
	settings.providers = providers
	settings.PublicURL = strings.TrimSuffix(settings.PublicURL, "/")
	return settings, settings.validate()
}

func (s Settings) validate() error {
	errs := []error{checkSecret("JWT_SECRET", s.JWTSecret), checkSecret("HASH_SECRET", s.HashSecret), s.Kannel.Validate(), s.SMTP.Validate()}
	if !filepath.IsAbs(s.AttachmentDirectory) {
		errs = append(errs, errors.New("ATTACHMENT_DIRECTORY must be an absolute path"))
	}
	if s.JWTSecret == s.HashSecret {
		errs = append(errs, errors.New("JWT_SECRET and HASH_SECRET must differ"))
	}
	if !strings.HasPrefix(s.PublicURL, "https://") && !strings.HasPrefix(s.PublicURL, "http://") {
		errs = append(errs, errors.New("PUBLIC_URL must start with https:// or http://"))
	}
	return errors.Join(errs...)
}

func checkSecret(name, secret string) error {
	distinctCount := len(slices.Compact(slices.Sorted(slices.Values([]byte(secret)))))
	if len(secret) < minSecretLength || distinctCount < minDistinctCharacterCount {
		return fmt.Errorf("%s is weak: it needs %d characters, %d of them distinct; generate it with `openssl rand -base64 32`",
			name, minSecretLength, minDistinctCharacterCount)
	}
	return nil
}
