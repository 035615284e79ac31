package ratelimit_test

import (
	"context"
	"net"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/clock"
	"agaseke/server/internal/ratelimit"
)

var rule = ratelimit.Rule{Name: "test", MaxCount: 1, Window: time.Hour}

func TestUnresponsiveRedisDoesNotUseUpTheRequestDeadline(t *testing.T) {
	// The listener completes connections and never answers.
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	client := redis.NewClient(&redis.Options{Addr: listener.Addr().String(), ContextTimeoutEnabled: true, ReadTimeout: time.Minute})
	defer client.Close()
	ctx, cancel := context.WithTimeout(t.Context(), 20*time.Second)
	defer cancel()

	require.NoError(t, ratelimit.New(client, "test", clock.System{}).Consume(ctx, rule, "subject"))

	deadline, _ := ctx.Deadline()
	assert.Positive(t, time.Until(deadline))
}

func TestAddressesOfOneIPv6NetworkShareASubject(t *testing.T) {
	for address, expected := range map[string]string{
		"2001:db8:1:2::1":      "2001:db8:1:2::/64",
		"2001:db8:1:2:a:b:c:d": "2001:db8:1:2::/64",
		"2001:db8:1:3::1":      "2001:db8:1:3::/64",
		"192.0.2.7":            "192.0.2.7",
		"::ffff:192.0.2.8":     "192.0.2.8",
	} {
		assert.Equal(t, expected, ratelimit.GetAddressSubject(address))
	}
}
