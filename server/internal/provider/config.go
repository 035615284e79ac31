package provider

import (
	"errors"
	"fmt"
	"net"
	"net/url"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

// DefaultTimeout applies when Config.Timeout is zero.
const DefaultTimeout = 15 * time.Second

// Config is the address of one provider and Agaseke's credentials there.
type Config struct {
	// BaseURL is the prefix of the API's paths, such as https://host/v1.2/mm.
	BaseURL  string `env:"BASE_URL,notEmpty"`
	ClientID string `env:"CLIENT_ID,notEmpty"`
	APIKey   string `env:"API_KEY,notEmpty"`
	// AccountID is Agaseke's own account at the provider.
	AccountID string `env:"ACCOUNT_ID,notEmpty"`
	// Timeout limits one HTTP request, including its response body.
	Timeout time.Duration `env:"TIMEOUT"`
}

// LoadConfigs reads every provider's Config from variables such as
// PROVIDER_NETWORK_A_BASE_URL. Its error names each missing or invalid one.
func LoadConfigs() (map[Name]Config, error) {
	configs := make(map[Name]Config, len(Names))
	var errs []error
	for _, name := range Names {
		prefix := "PROVIDER_" + strings.ToUpper(string(name)) + "_"
		config, err := env.ParseAsWithOptions[Config](env.Options{Prefix: prefix})
		if err == nil && !isSecureURL(config.BaseURL) {
			err = fmt.Errorf("%sBASE_URL must use https, or http with a loopback address", prefix)
		}
		configs[name] = config
		errs = append(errs, err)
	}
	return configs, errors.Join(errs...)
}

func isSecureURL(text string) bool {
	parsed, err := url.Parse(text)
	if err != nil || parsed.Host == "" {
		return false
	}
	isLoopback := parsed.Hostname() == "localhost" || net.ParseIP(parsed.Hostname()).IsLoopback()
	return parsed.Scheme == "https" || (parsed.Scheme == "http" && isLoopback)
}
