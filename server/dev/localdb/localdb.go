// Package localdb finds the PostgreSQL and Redis servers that development and tests use,
// and creates their databases.
package localdb

import (
	"cmp"
	"context"
	"fmt"
	"net/url"
	"os"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"agaseke/server/internal/database"
)

// asynqQueuesKey is the set in which asynq lists its queues.
const asynqQueuesKey = "asynq:queues"

// GetDatabaseURL returns the address of the database called name on the server of DATABASE_URL,
// which defaults to PostgreSQL's Unix socket and the current user.
func GetDatabaseURL(name string) (string, error) {
	address, err := url.Parse(getServerURL())
	if err != nil {
		return "", fmt.Errorf("DATABASE_URL is not a URL: %w", err)
	}
	address.Path = "/" + name
	return address.String(), nil
}

// GetRedisURL returns REDIS_URL, which defaults to the local server.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
}

// Connect opens a connection for creating and dropping databases.
func Connect(ctx context.Context) (*pgx.Conn, error) {
	connection, err := pgx.Connect(ctx, getServerURL())
	if err != nil {
		return nil, fmt.Errorf("PostgreSQL is unreachable; start it or set DATABASE_URL: %w", err)
	}
	return connection, nil
}

// CreateDatabase creates the database called name, as a copy of template, unless it exists.
func CreateDatabase(ctx context.Context, name, template string) error {
	connection, err := Connect(ctx)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return err
	}
	_, err = connection.Exec(ctx, "CREATE DATABASE "+quoteName(name)+" TEMPLATE "+quoteName(template))
	return err
}

// OpenMigrated opens the database called name, after creating and migrating it as needed.
func OpenMigrated(ctx context.Context, name string, maxConnections int) (*gorm.DB, error) {
	if err := CreateDatabase(ctx, name, "template0"); err != nil {
		return nil, err
	}
	address, err := GetDatabaseURL(name)
	if err != nil {
		return nil, err
	}
	db, err := database.Open(address, maxConnections)
	if err != nil {
		return nil, err
	}
	return db, database.Migrate(ctx, db)
}

// DropDatabase drops the database called name and ends its connections.
func DropDatabase(ctx context.Context, name string) error {
	connection, err := Connect(ctx)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	// WITH (FORCE) fails for a role that may not signal an autovacuum worker. A plain DROP stops that worker itself.
	_, err = connection.Exec(ctx, "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user", name)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, "DROP DATABASE IF EXISTS "+quoteName(name))
	return err
}

// ConnectRedis connects to the server of GetRedisURL.
func ConnectRedis(ctx context.Context) (*redis.Client, error) {
	options, err := redis.ParseURL(GetRedisURL())
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	client := redis.NewClient(options)
	if err := client.Ping(ctx).Err(); err != nil {
		return nil, fmt.Errorf("the Redis server is unreachable; start it or set REDIS_URL: %w", err)
	}
	return client, nil
}

// DeleteRedisNamespace deletes the keys whose names contain namespace.
func DeleteRedisNamespace(ctx context.Context, client *redis.Client, namespace string) error {
	keys := client.Scan(ctx, 0, "*"+namespace+"*", 1000).Iterator()
	for key := range keys.Vals(ctx) {
		if err := client.Del(ctx, key).Err(); err != nil {
			return err
		}
	}
	if err := keys.Err(); err != nil {
		return err
	}
	queueNames, err := ListTaskQueues(ctx, client, namespace)
	if err != nil || len(queueNames) == 0 {
		return err
	}
	return client.SRem(ctx, asynqQueuesKey, queueNames).Err()
}

// ListTaskQueues returns the asynq queues of namespace that have had a task.
func ListTaskQueues(ctx context.Context, client *redis.Client, namespace string) ([]string, error) {
	names, err := client.SMembers(ctx, asynqQueuesKey).Result()
	return slices.DeleteFunc(names, func(name string) bool { return name != namespace && !strings.HasPrefix(name, namespace+":") }), err
}

func getServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres")
}

func quoteName(name string) string {
	return pgx.Identifier{name}.Sanitize()
}
