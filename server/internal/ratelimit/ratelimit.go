// Package ratelimit counts requests in Redis, atomically across server instances.
// Limits that guard a credential belong in PostgreSQL: these are lost with Redis.
package ratelimit

import (
	"context"
	"errors"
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
	key, remainingTime := l.getWindow(rule, subject)

	pipeline := l.redis.TxPipeline()
	count := pipeline.Incr(ctx, key)
	pipeline.Expire(ctx, key, rule.Window)
	if _, err := pipeline.Exec(ctx); err != nil {
		slog.WarnContext(ctx, "count request", "rule", rule.Name, "error", err)
		return nil
	}
	return rule.checkCount(count.Val(), remainingTime)
}

// Check returns what Consume would return, and counts nothing.
func (l *Limiter) Check(ctx context.Context, rule Rule, subject string) error {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	key, remainingTime := l.getWindow(rule, subject)

	count, err := l.redis.Get(ctx, key).Int64()
	if err != nil && !errors.Is(err, redis.Nil) {
		slog.WarnContext(ctx, "read request count", "rule", rule.Name, "error", err)
		return nil
	}
	return rule.checkCount(count+1, remainingTime)
}

// getWindow returns the Redis key of the current window, and the time until it ends.
func (l *Limiter) getWindow(rule Rule, subject string) (key string, remainingTime time.Duration) {
	now := l.clock.Now()
	windowEnd := now.Truncate(rule.Window).Add(rule.Window)
	return fmt.Sprintf("%s:rate:%s:%s:%d", l.namespace, rule.Name, subject, windowEnd.Unix()), windowEnd.Sub(now)
}

func (r Rule) checkCount(count int64, retryAfter time.Duration) error {
	if count <= r.MaxCount {
		return nil
	}
	return apperror.RateLimited("rate_limited", "%s allows %d requests per %s", r.Name, r.MaxCount, r.Window).WithRetryAfter(retryAfter)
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
