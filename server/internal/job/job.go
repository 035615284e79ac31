// Package job runs scheduled jobs.
// Every server instance runs all of them, so each job is idempotent.
package job

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/robfig/cron/v3"

	"agaseke/server/internal/clock"
)

// Job is work that runs on a schedule.
type Job struct {
	Name string
	// Schedule is a robfig/cron expression in Kigali time.
	Schedule string
	// Run finds what is due by the injected clock, so an extra or a missed run is harmless.
	Run func(ctx context.Context) error
}

// StartScheduler runs the jobs on their schedules until stop, which cancels and awaits them.
func StartScheduler(jobs []Job) (stop func(), err error) {
	ctx, cancel := context.WithCancel(context.Background())
	scheduler := cron.New(
		cron.WithLocation(clock.Kigali),
		cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger), cron.Recover(cron.DefaultLogger)),
	)
	for _, job := range jobs {
		_, err := scheduler.AddFunc(job.Schedule, func() {
			if err := job.Run(ctx); err != nil && ctx.Err() == nil {
				slog.ErrorContext(ctx, "run job", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			cancel()
			return nil, fmt.Errorf("schedule %q of job %s: %w", job.Schedule, job.Name, err)
		}
	}
	scheduler.Start()
	return func() {
		cancel()
		<-scheduler.Stop().Done()
	}, nil
}

// RunAll runs each job once, whatever its schedule.
func RunAll(ctx context.Context, jobs []Job) error {
	var errs []error
	for _, job := range jobs {
		if err := job.Run(ctx); err != nil {
			errs = append(errs, fmt.Errorf("run job %s: %w", job.Name, err))
		}
	}
	return errors.Join(errs...)
}
