package httpapi

import (
	"crypto/rand"
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v3"

	"agaseke/server/internal/logging"
)

type operationIDKey struct{}

// observeRequest gives the request an ID, and records its outcome in the metrics and the log.
// It names the operation and not the URL, whose query can hold personal data.
func (h *handlers) observeRequest(c fiber.Ctx) error {
	startedAt := time.Now()
	requestID := rand.Text()
	ctx := logging.WithRequestID(c.Context(), requestID)
	c.SetContext(ctx)
	c.Set(fiber.HeaderXRequestID, requestID)

	err := c.Next()
	if err != nil {
		err = sendError(c, err)
	}

	operationID := fiber.Locals[string](c, operationIDKey{})
	status, duration := c.Response().StatusCode(), time.Since(startedAt)
	h.Metrics.ObserveRequest(operationID, status, duration)
	if h.config.IsAccessLogEnabled {
		slog.InfoContext(ctx, "request", "operation", operationID, "status", status, "durationMs", duration.Milliseconds())
	}
	return err
}

func createOperationLabeler(operationID string) fiber.Handler {
	return func(c fiber.Ctx) error {
		c.Locals(operationIDKey{}, operationID)
		return c.Next()
	}
}
