package httpapi

import (
	"context"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"

	"agaseke/server/internal/auth"
	"agaseke/server/internal/merchant"
)

type principalKey struct{}

// getAuthenticator returns the middleware for an operation's security requirement.
func (h *handlers) getAuthenticator(security openapi3.SecurityRequirements) (fiber.Handler, error) {
	if len(security) == 0 {
		return func(c fiber.Ctx) error { return c.Next() }, nil
	}
	authenticators := map[string]fiber.Handler{
		"sessionToken": h.authenticateSession,
		"merchantKey":  h.createBusinessAuthenticator(merchant.KindMerchant),
		"agentKey":     h.createBusinessAuthenticator(merchant.KindAgent),
	}
	for scheme := range security[0] {
		if authenticate, ok := authenticators[scheme]; ok {
			return authenticate, nil
		}
	}
	return nil, fmt.Errorf("security requirement %v has no authenticator", security[0])
}

func (h *handlers) authenticateSession(c fiber.Ctx) error {
	principal, err := h.Auth.Authenticate(c.Context(), getBearerToken(c))
	if err != nil {
		return err
	}
	c.SetContext(context.WithValue(c.Context(), principalKey{}, principal))
	return c.Next()
}

// getBearerToken reads the Authorization header, or the "bearer.<token>" subprotocol
// of a WebSocket client that cannot set headers.
func getBearerToken(c fiber.Ctx) string {
	if token, ok := strings.CutPrefix(c.Get(fiber.HeaderAuthorization), "Bearer "); ok {
		return token
	}
	for protocol := range strings.SplitSeq(c.Get(fiber.HeaderSecWebSocketProtocol), ",") {
		if token, ok := strings.CutPrefix(strings.TrimSpace(protocol), "bearer."); ok {
			return token
		}
	}
	return ""
}

// getPrincipal returns the caller of an operation that requires a session token.
func getPrincipal(ctx context.Context) auth.Principal {
	return ctx.Value(principalKey{}).(auth.Principal)
}
