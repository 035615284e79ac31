//go:build faults

package faults

import (
	"cmp"
	"crypto/rand"
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"path/filepath"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"agaseke/server/internal/database"
	"agaseke/server/internal/testdb"
)

const (
	instanceCount = 2
	// maxStartAttempts covers a start whose database connection a fault drops.
	maxStartAttempts = 10
)

// deployment is a database, a Redis server and a load balancer for instances of the release binary.
// Every address is a free loopback port or a socket in a temporary directory.
type deployment struct {
	// url is the load balancer's address.
	url                 string
	fakesURL            string
	databaseURL         string
	db                  *gorm.DB
	proxy               *databaseProxy
	redis               *redis.Client
	settings            []string
	logDirectory        string
	attachmentDirectory string
	instances           [instanceCount]atomic.Pointer[instance]
	requestCount        atomic.Int64
	// personalData holds the values that no log may contain.
	personalData sync.Map
}

type instance struct {
	*process
	address string
}

// newDeployment starts everything but the instances. When the test ends, it checks their logs.
func newDeployment(t *testing.T, fakesURL string, fakeSettings []string) *deployment {
	d := &deployment{fakesURL: fakesURL, databaseURL: testdb.NewURL(t), logDirectory: t.TempDir(), attachmentDirectory: t.TempDir()}
	t.Cleanup(func() { d.checkLogs(t) })
	var err error
	d.db, err = database.Open(d.databaseURL, 4)
	require.NoError(t, err)
	t.Cleanup(func() { database.Close(d.db) })
	d.proxy = startDatabaseProxy(t, d.databaseURL)
	d.redis = startRedis(t)
	balancer := httptest.NewServer(d.newLoadBalancer())
	t.Cleanup(balancer.Close)
	d.url = balancer.URL

	d.settings = slices.Concat(fakeSettings, []string{
		"DATABASE_URL=" + d.proxy.url,
		"REDIS_URL=unix://" + d.redis.Options().Addr,
		"LISTEN_ADDRESS=127.0.0.1:0",
		"METRICS_ADDRESS=127.0.0.1:0",
		"PUBLIC_URL=" + d.url,
		"JWT_SECRET=" + rand.Text() + rand.Text(),
		"HASH_SECRET=" + rand.Text() + rand.Text(),
		"SUPPORT_PHONE=+250780000100",
		"SUPPORT_EMAIL=support@agaseke.example",
		"ATTACHMENT_DIRECTORY=" + d.attachmentDirectory,
		"ADMIN_OPERATOR=test",
	})
	return d
}

// startRedis starts a server of the test's own, so that flushing it affects nothing else.
func startRedis(t *testing.T) *redis.Client {
	socketPath := filepath.Join(binaryDirectory, rand.Text()[:8]+".sock")
	server, err := startProcess(t, t.TempDir(), nil, "redis-server", "--port", "0", "--unixsocket", socketPath, "--save", "")
	require.NoError(t, err)
	_, err = server.waitForOutput(t, `(?i)ready to accept connections`)
	require.NoError(t, err)
	client := redis.NewClient(&redis.Options{Network: "unix", Addr: socketPath})
	t.Cleanup(func() { client.Close() })
	return client
}

// newLoadBalancer alternates between the running instances, and answers 502 if one does not answer.
func (d *deployment) newLoadBalancer() http.Handler {
	return &httputil.ReverseProxy{
		Transport: &http.Transport{MaxIdleConnsPerHost: 64},
		Rewrite: func(request *httputil.ProxyRequest) {
			index := d.requestCount.Add(1) % instanceCount
			if target := cmp.Or(d.instances[index].Load(), d.instances[(index+1)%instanceCount].Load()); target != nil {
				request.SetURL(&url.URL{Scheme: "http", Host: target.address})
			}
		},
		ErrorHandler: func(writer http.ResponseWriter, _ *http.Request, _ error) { writer.WriteHeader(http.StatusBadGateway) },
	}
}

// startInstance adds an instance to the load balancer once it listens. As a process
// supervisor would, it repeats a start that fails.
func (d *deployment) startInstance(t *testing.T, index int) error {
	for attempt := 1; ; attempt++ {
		server, err := startProcess(t, d.logDirectory, d.settings, filepath.Join(binaryDirectory, "server"))
		if err != nil {
			return err
		}
		match, err := server.waitForOutput(t, `"msg":"listening","address":"([^"]+)"`)
		if err == nil {
			d.instances[index].Store(&instance{process: server, address: match[1]})
			return nil
		}
		if attempt == maxStartAttempts || !server.hasExited() {
			return err
		}
	}
}

// runAdmin returns the output of an admin command that must succeed.
func (d *deployment) runAdmin(t *testing.T, args ...string) string {
	t.Helper()
	return runCommand(t, d.settings, filepath.Join(binaryDirectory, "admin"), args...)
}

// accelerateRetries makes every stored retry and lease fall due timeScale times sooner, until
// the test ends. The release binary's clock cannot be moved, and its first poll is after 120
// seconds. A row that lost its schedule stays without one.
func (d *deployment) accelerateRetries(t *testing.T) {
	statements := []string{
		`UPDATE provider_operations SET next_check_at = next_check_at - @skipped, leased_until = leased_until - @skipped WHERE next_check_at IS NOT NULL`,
		`UPDATE guest_purchases SET next_refund_at = next_refund_at - @skipped WHERE next_refund_at IS NOT NULL`,
		`UPDATE sms_outbox SET next_attempt_at = next_attempt_at - @skipped`,
	}
	values := map[string]any{"skipped": gorm.Expr("make_interval(secs => ?)", *timeScale-1)}
	var group sync.WaitGroup
	t.Cleanup(group.Wait)
	group.Go(func() {
		for range time.Tick(time.Second) {
			if t.Context().Err() != nil {
				return
			}
			for _, statement := range statements {
				assert.NoError(t, d.db.Exec(statement, values).Error)
			}
		}
	})
}
