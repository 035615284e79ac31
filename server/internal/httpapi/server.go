package httpapi

import (
	"fmt"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/recover"
	"gorm.io/gorm"

	"agaseke/server/internal/auth"
	"agaseke/server/internal/cashout"
	"agaseke/server/internal/clock"
	"agaseke/server/internal/deletion"
	"agaseke/server/internal/event"
	"agaseke/server/internal/guest"
	"agaseke/server/internal/loan"
	"agaseke/server/internal/merchant"
	"agaseke/server/internal/metrics"
	"agaseke/server/internal/notification"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/partner"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/paymentrequest"
	"agaseke/server/internal/ratelimit"
	"agaseke/server/internal/support"
)

const (
	maxJSONBodyBytes = 64 * 1024
	readTimeout      = 30 * time.Second
	writeTimeout     = 30 * time.Second
	idleTimeout      = 2 * time.Minute
	requestTimeout   = 20 * time.Second
)

// Config holds the HTTP layer's settings.
type Config struct {
	// TrustedProxies are the addresses or CIDR ranges whose X-Forwarded-For header is trusted.
	TrustedProxies     []string `env:"TRUSTED_PROXIES"`
	SupportPhone       string   `env:"SUPPORT_PHONE,notEmpty"`
	SupportEmail       string   `env:"SUPPORT_EMAIL,notEmpty"`
	IsAccessLogEnabled bool     `env:"ACCESS_LOG" envDefault:"true"`
}

// Services are the domain services that handlers, jobs and commands call.
type Services struct {
	DB              *gorm.DB
	Clock           clock.Clock
	Auth            *auth.Service
	Deletions       *deletion.Service
	Events          *event.Bus
	Guests          *guest.Service
	Limiter         *ratelimit.Limiter
	Metrics         *metrics.Registry
	Notifications   *notification.Service
	Operations      *operation.Service
	Payments        *payment.Service
	PaymentRequests *paymentrequest.Service
	Loans           *loan.Service
	Partners        *partner.Service
	Merchants       *merchant.Service
	CashOuts        *cashout.Service
	Support         *support.Service
}

// handlers implements the generated StrictServerInterface, one file per resource.
type handlers struct {
	Services
	config Config
}

// New returns the Fiber application that serves openapi.yaml.
func New(config Config, services Services) (*fiber.App, error) {
	router := fiber.New(fiber.Config{
		Immutable:          true,
		CaseSensitive:      true,
		StrictRouting:      true,
		BodyLimit:          maxJSONBodyBytes,
		ReadTimeout:        readTimeout,
		WriteTimeout:       writeTimeout,
		IdleTimeout:        idleTimeout,
		TrustProxy:         true,
		TrustProxyConfig:   fiber.TrustProxyConfig{Proxies: config.TrustedProxies},
		ProxyHeader:        fiber.HeaderXForwardedFor,
		EnableIPValidation: true,
		ErrorHandler:       sendError,
	})
	h := &handlers{Services: services, config: config}
	router.Server().HeaderReceived = h.getRequestLimits
	router.Use(h.observeRequest, recover.New(recover.Config{EnableStackTrace: true}), setDeadline)
	if err := h.registerGuards(router); err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	RegisterHandlers(router, NewStrictHandler(h, nil))
	return router, nil
}
