package main

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"agaseke/server/dev/fixture"
	"agaseke/server/internal/apperror"
	"agaseke/server/internal/clock"
)

const (
	maxAdvanceSeconds        = 10 * 366 * 24 * 60 * 60
	createClockAdvancesTable = "CREATE TABLE IF NOT EXISTS dev_clock_advances (seconds bigint NOT NULL)"
)

type clockAdvance struct {
	Seconds int64 `json:"seconds"`
}

func (c *controls) addClockRoutes() {
	c.Handle("GET /dev/clock", handleQuery(c.getClock))
	c.Handle("POST /dev/clock", handleCommand(c.advanceClock))
}

func (c *controls) getClock(*http.Request) (any, error) {
	return map[string]time.Time{"now": c.stack.Clock.Now()}, nil
}

func (c *controls) advanceClock(ctx context.Context, advance clockAdvance) (any, error) {
	if advance.Seconds < 0 || advance.Seconds > maxAdvanceSeconds {
		return nil, apperror.Invalid("invalid_request", "seconds %d is outside 0 to %d", advance.Seconds, maxAdvanceSeconds)
	}
	err := c.stack.DB.WithContext(ctx).Exec("INSERT INTO dev_clock_advances (seconds) VALUES (?)", advance.Seconds).Error
	if err != nil {
		return nil, err
	}
	if err := c.stack.AdvanceClock(ctx, time.Duration(advance.Seconds)*time.Second); err != nil {
		return nil, err
	}
	return c.getClock(nil)
}

// restoreClock repeats the advances of earlier runs, so that no stored time is in the future.
func restoreClock(ctx context.Context, stack *fixture.Stack) error {
	db := stack.DB.WithContext(ctx)
	var offsetSeconds int64
	err := errors.Join(
		db.Exec(createClockAdvancesTable).Error,
		db.Raw("SELECT COALESCE(SUM(seconds), 0) FROM dev_clock_advances").Scan(&offsetSeconds).Error,
	)
	if err != nil {
		return fmt.Errorf("read the clock offset: %w", err)
	}
	stack.Clock.Set(clock.System{}.Now().Add(time.Duration(offsetSeconds) * time.Second))
	return nil
}
