// Package testdb gives each test its own PostgreSQL database and Redis namespace.
package testdb

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"strings"
	"sync"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"agaseke/server"
	"agaseke/server/dev/localdb"
	"agaseke/server/internal/database"
)

const maxConnections = 6

var getTemplateName = sync.OnceValues(createTemplate)

// New returns a migrated, empty database that is dropped when the test ends.
func New(t testing.TB) *gorm.DB {
	t.Helper()
	db, err := database.Open(NewURL(t), maxConnections)
	require.NoError(t, err)
	t.Cleanup(func() { database.Close(db) })
	return db
}

// NewURL returns the address of a migrated, empty database that is dropped when the test ends.
func NewURL(t testing.TB) string {
	t.Helper()
	templateName, err := getTemplateName()
	require.NoError(t, err)
	name := createName()
	require.NoError(t, localdb.CreateDatabase(t.Context(), name, templateName))
	t.Cleanup(func() { require.NoError(t, localdb.DropDatabase(context.Background(), name)) })
	url, err := localdb.GetDatabaseURL(name)
	require.NoError(t, err)
	return url
}

// NewRedis returns a client and a namespace whose keys are deleted when the test ends.
func NewRedis(t testing.TB) (client *redis.Client, namespace string) {
	t.Helper()
	client, err := localdb.ConnectRedis(t.Context())
	require.NoError(t, err)
	namespace = createName()
	t.Cleanup(func() {
		require.NoError(t, localdb.DeleteRedisNamespace(context.Background(), client, namespace))
		require.NoError(t, client.Close())
	})
	return client, namespace
}

func createName() string {
	return "agaseke_test_" + strings.ToLower(rand.Text())
}

// createTemplate migrates one database per set of migrations, which tests then copy.
func createTemplate() (string, error) {
	ctx := context.Background()
	hash, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name := "agaseke_template_" + hash

	// Test packages run as parallel processes. The lock ends with the connection.
	connection, err := localdb.Connect(ctx)
	if err != nil {
		return "", err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return "", err
	}
	db, err := localdb.OpenMigrated(ctx, name, 2)
	if err != nil {
		return "", err
	}
	database.Close(db)
	return name, nil
}

func hashMigrations() (string, error) {
	paths, err := fs.Glob(server.Migrations, "migrations/*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, path := range paths {
		content, err := server.Migrations.ReadFile(path)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("%.8x", hash.Sum(nil)), nil
}
