// Package database opens PostgreSQL, migrates it and runs transactions.
package database

import (
	"context"
	"fmt"
	"io/fs"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"agaseke/server"
)

// Open connects to the database at url with a pool of maxConnections.
func Open(url string, maxConnections int) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	return OpenConfig(*config, maxConnections)
}

// OpenConfig is Open for a parsed address.
func OpenConfig(config pgx.ConnConfig, maxConnections int) (*gorm.DB, error) {
	pool := stdlib.OpenDB(config, stdlib.OptionAfterConnect(registerUUIDCodec))
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		TranslateError:         true,
		// Callers log errors. GORM's log would hold the values of failed statements.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL (check DATABASE_URL): %w", err)
	}
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(5 * time.Minute)
	return db, nil
}

// Close closes the pool that Open created.
func Close(db *gorm.DB) {
	pool, err := db.DB()
	if err == nil {
		err = pool.Close()
	}
	if err != nil {
		slog.Error("close database", "error", err)
	}
}

// Migrate applies the pending migrations.
func Migrate(ctx context.Context, db *gorm.DB) error {
	migrator, err := NewMigrator(db)
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	if _, err := migrator.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// NewMigrator returns the runner of the embedded migrations. An advisory lock lets instances start together.
func NewMigrator(db *gorm.DB) (*goose.Provider, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	migrations, err := fs.Sub(server.Migrations, "migrations")
	if err != nil {
		return nil, err
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return nil, err
	}
	return goose.NewProvider(goose.DialectPostgres, pool, migrations, goose.WithSessionLocker(locker))
}

// NewID returns a time-ordered UUID, which keeps index inserts on the last page.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// NewArray returns elements as one array parameter, for "= ANY (?)". GORM expands a slice to one
// parameter per element, and PostgreSQL would prepare a statement for each length.
func NewArray[Element any](elements []Element) pgtype.Array[Element] {
	return pgtype.Array[Element]{Elements: elements, Dims: []pgtype.ArrayDimension{{Length: int32(len(elements)), LowerBound: 1}}, Valid: true}
}
