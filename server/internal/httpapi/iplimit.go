package httpapi

import (
	"context"
	"time"

	"github.com/gofiber/fiber/v3"

	"agaseke/server/internal/ratelimit"
)

// ipRule has a high maximum, because carriers put many customers behind one address.
// The limits that guard a credential are per phone number, in package auth.
var ipRule = ratelimit.Rule{Name: "ip", MaxCount: 600, Window: time.Minute}

type clientIPKey struct{}

// limitByIP guards the operations that run bcrypt, send an SMS or call a provider for a caller without a session.
func (h *handlers) limitByIP(c fiber.Ctx) error {
	subject := ratelimit.GetAddressSubject(c.IP())
	if err := h.Limiter.Consume(c.Context(), ipRule, subject); err != nil {
		return err
	}
	c.SetContext(context.WithValue(c.Context(), clientIPKey{}, subject))
	return c.Next()
}

// getClientIP returns the caller's address, or its IPv6 network, in an operation that limitByIP guards.
func getClientIP(ctx context.Context) string {
	return ctx.Value(clientIPKey{}).(string)
}
