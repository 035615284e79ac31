// Package ratelimit counts requests in Redis, atomically across server instances.
// Limits that guard a credential belong in PostgreSQL: these are lost with Redis.
package ratelimit

import (
	"context"
	"fmt"
	"log/slog"
	"net/netip"
	"time"

	"github.com/redis/go-redis/v9"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/clock"
)

// redisTimeout leaves a request most of its own deadline when Redis does not answer.
const redisTimeout = 2 * time.Second

const subscriberPrefixBits = 64

// Rule allows MaxCount requests per subject in each fixed Window.
type Rule struct {
	Name     string
	MaxCount int64
	Window   time.Duration
}

// Limiter applies rules.
type Limiter struct {
	redis     *redis.Client
	namespace string
	clock     clock.Clock
}

// New returns a limiter whose keys start with namespace.
func New(redisClient *redis.Client, namespace string, clock clock.Clock) *Limiter {
	return &Limiter{redis: redisClient, namespace: namespace, clock: clock}
}

// Consume counts one request by subject, and returns rate_limited above the rule's maximum.
// While Redis is unreachable it allows the request, so that payments continue.
func (l *Limiter) Consume(ctx context.Context, rule Rule, subject string) error {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	now := l.clock.Now()
	windowEnd := now.Truncate(rule.Window).Add(rule.Window)
	key := fmt.Sprintf("%s:rate:%s:%s:%d", l.namespace, rule.Name, subject, windowEnd.Unix())

	pipeline := l.redis.TxPipeline()
	count := pipeline.Incr(ctx, key)
	pipeline.Expire(ctx, key, rule.Window)
	if _, err := pipeline.Exec(ctx); err != nil {
		slog.WarnContext(ctx, "count request", "rule", rule.Name, "error", err)
		return nil
	}
	if count.Val() > rule.MaxCount {
		return apperror.RateLimited("rate_limited", "%s allows %d requests per %s", rule.Name, rule.MaxCount, rule.Window).
			WithRetryAfter(windowEnd.Sub(now))
	}
	return nil
}

// GetAddressSubject returns the subject under which a client's IP address is counted. For IPv6
// it is the /64 network, because one subscriber can use every address in it.
func GetAddressSubject(text string) string {
	address, err := netip.ParseAddr(text)
	if err != nil {
		return text
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, subscriberPrefixBits).Masked().String()
}
