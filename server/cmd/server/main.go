// Command server runs one instance of the Agaseke API, with its worker and scheduled jobs.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"runtime"
	"syscall"
	"time"

	"agaseke/server/cmd/internal/release"
	"agaseke/server/internal/database"
	"agaseke/server/internal/job"
	"agaseke/server/internal/logging"
)

func main() {
	slog.SetDefault(logging.New(os.Stdout))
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
	// OpenApp bounded bcrypt to one call per core. With no thread to spare, a request would wait
	// for the Go scheduler to preempt one of them after each of its queries.
	runtime.GOMAXPROCS(runtime.GOMAXPROCS(0) + 1)
	if err := database.Migrate(ctx, application.DB); err != nil {
		return err
	}

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	defer listener.Close()
	stopMetrics, err := serveMetrics(ctx, settings.MetricsAddress, application.Metrics.NewHandler())
	if err != nil {
		return err
	}
	defer stopMetrics()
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

func serveMetrics(ctx context.Context, address string, handler http.Handler) (stop func(), err error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return nil, fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	server := &http.Server{Handler: handler, ReadHeaderTimeout: 10 * time.Second}
	go func() {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			slog.Error("serve metrics", "error", err)
		}
	}()
	return func() { server.Close() }, nil
}
