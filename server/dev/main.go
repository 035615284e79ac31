// Command dev runs the server for development: its own database, fake providers,
// a fake SMS gateway, seed accounts, and control routes on loopback.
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
	"path/filepath"
	"sync/atomic"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/dev/fakesms"
	"agaseke/server/dev/fixture"
	"agaseke/server/dev/localdb"
	"agaseke/server/internal/database"
	"agaseke/server/internal/job"
)

const (
	maxConnections = 10
	// collectionDelay is the time that the fake payer takes to approve a mobile money prompt.
	collectionDelay = 2 * time.Second
)

type settings struct {
	APIHost     string `env:"DEV_API_HOST" envDefault:"127.0.0.1"`
	APIPort     string `env:"API_PORT" envDefault:"8080"`
	ControlPort string `env:"CONTROL_PORT" envDefault:"8090"`
	// DatabaseName is also the Redis namespace.
	DatabaseName        string `env:"DEV_DATABASE_NAME" envDefault:"agaseke_dev"`
	IsDatabaseTemporary bool   `env:"DEV_DATABASE_TEMPORARY"`
}

// getAttachmentDirectory returns a directory that git ignores, or "" for a temporary one.
func (s settings) getAttachmentDirectory() string {
	if s.IsDatabaseTemporary {
		return ""
	}
	return filepath.Join(".attachments", s.DatabaseName)
}

func main() {
	if err := runUntilSignal(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runUntilSignal() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	config, err := env.ParseAs[settings]()
	if err != nil {
		return err
	}
	controlListener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort("127.0.0.1", config.ControlPort))
	if err != nil {
		return fmt.Errorf("listen on CONTROL_PORT: %w", err)
	}
	defer controlListener.Close()
	return run(ctx, config, controlListener)
}

// run accepts no control request before the seed is complete.
func run(ctx context.Context, config settings, controlListener net.Listener) (err error) {
	redisClient, err := localdb.ConnectRedis(ctx)
	if err != nil {
		return err
	}
	defer redisClient.Close()
	db, err := localdb.OpenMigrated(ctx, config.DatabaseName, maxConnections)
	if config.IsDatabaseTemporary {
		defer func() {
			ctx := context.WithoutCancel(ctx)
			err = errors.Join(err, localdb.DropDatabase(ctx, config.DatabaseName),
				localdb.DeleteRedisNamespace(ctx, redisClient, config.DatabaseName))
		}()
	}
	if err != nil {
		return err
	}
	defer database.Close(db)

	var isSeeded atomic.Bool
	stack, err := fixture.Start(fixture.Options{
		DB:                  db,
		Redis:               redisClient,
		RedisNamespace:      config.DatabaseName,
		AttachmentDirectory: config.getAttachmentDirectory(),
		Address:             net.JoinHostPort(config.APIHost, config.APIPort),
		BcryptCost:          bcrypt.DefaultCost,
		Provider:            fakeprovider.Options{CollectionDelay: collectionDelay},
		SMS: fakesms.Options{OnMessage: func(message fakesms.Message) {
			if isSeeded.Load() {
				slog.Info("SMS", "to", message.To, "text", message.Text)
			}
		}},
	})
	if err != nil {
		return fmt.Errorf("start the API (check API_PORT and DEV_API_HOST): %w", err)
	}
	defer func() { err = errors.Join(err, stack.Close()) }()

	if err := seedBusinesses(ctx, stack); err != nil {
		return err
	}
	// An interrupted seed would leave an account with part of its history.
	if err := seedLoans(context.WithoutCancel(ctx), stack); err != nil {
		return err
	}
	if err := seedAccounts(context.WithoutCancel(ctx), stack); err != nil {
		return err
	}
	if err := seedRequests(ctx, stack); err != nil {
		return err
	}
	isSeeded.Store(true)
	if err := restoreClock(context.WithoutCancel(ctx), stack); err != nil {
		return err
	}
	return serve(ctx, stack, controlListener)
}

// serve runs the scheduled jobs and the control routes until ctx ends.
func serve(ctx context.Context, stack *fixture.Stack, controlListener net.Listener) error {
	stopScheduler, err := job.StartScheduler(stack.ListJobs())
	if err != nil {
		return err
	}
	defer stopScheduler()

	controlServer := &http.Server{Handler: newControlHandler(stack), ReadHeaderTimeout: 10 * time.Second}
	context.AfterFunc(ctx, func() { controlServer.Close() })
	slog.Info("dev server is ready", "api", stack.URL, "control", "http://"+controlListener.Addr().String()+"/dev")
	if err := controlServer.Serve(controlListener); !errors.Is(err, http.ErrServerClosed) {
		return err
	}
	return nil
}
