package app

import (
	"context"
	"net"
	"time"

	"github.com/gofiber/fiber/v3"

	"agaseke/server/internal/httpapi"
)

const shutdownTimeout = 25 * time.Second

// Serve serves the API on listener. When ctx ends, it finishes the requests in progress and returns.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	router, err := httpapi.New(a.config.HTTP, a.Services)
	if err != nil {
		return err
	}
	served := make(chan error, 1)
	go func() { served <- router.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	select {
	case err := <-served:
		return err
	case <-ctx.Done():
		return router.ShutdownWithTimeout(shutdownTimeout)
	}
}
