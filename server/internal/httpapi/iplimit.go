package httpapi

import (
	"time"

	"github.com/gofiber/fiber/v3"

	"agaseke/server/internal/ratelimit"
)

// ipRule is generous, because carriers put many customers behind one address.
// The limits that guard a credential are per phone number, in package auth.
var ipRule = ratelimit.Rule{Name: "ip", MaxCount: 600, Window: time.Minute}

// limitByIP guards the operations that run bcrypt or send an SMS for a caller without a session.
func (h *handlers) limitByIP(c fiber.Ctx) error {
	if err := h.Limiter.Consume(c.Context(), ipRule, c.IP()); err != nil {
		return err
	}
	return c.Next()
}
