package httpapi

import (
	"context"
	"time"
)

const readinessTimeout = 2 * time.Second

func (h *handlers) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth204Response{}, nil
}

// GetReadiness ignores Redis: without it, payments still post and their work is only delayed.
func (h *handlers) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	return GetReadiness204Response{}, h.DB.WithContext(ctx).Exec("SELECT 1").Error
}
