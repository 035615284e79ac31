// Command server runs one instance of the Agaseke API, with its worker and scheduled jobs.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"agaseke/server/cmd/internal/release"
	"agaseke/server/internal/database"
	"agaseke/server/internal/job"
)

func main() {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stdout, nil)))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

// run serves until ctx ends, then finishes the requests, jobs and tasks in progress.
func run(ctx context.Context) error {
	settings, err := release.LoadSettings()
	if err != nil {
		return err
	}
	application, closeApplication, err := release.OpenApp(settings)
	if err != nil {
		return err
	}
	defer closeApplication()
	if err := database.Migrate(ctx, application.DB); err != nil {
		return err
	}

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	defer listener.Close()
	stopWorker, err := application.StartWorker()
	if err != nil {
		return err
	}
	defer stopWorker()
	stopScheduler, err := job.StartScheduler(application.ListJobs())
	if err != nil {
		return err
	}
	defer stopScheduler()

	slog.Info("listening", "address", listener.Addr().String())
	return application.Serve(ctx, listener)
}
