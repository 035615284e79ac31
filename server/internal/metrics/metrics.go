// Package metrics holds one server instance's Prometheus metrics.
package metrics

import (
	"context"
	"log/slog"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"gorm.io/gorm"

	"agaseke/server/internal/clock"
)

const queryTimeout = 2 * time.Second

// backlogGauges are read from PostgreSQL at each scrape, so every instance reports the same values.
var backlogGauges = []struct{ name, help, query string }{
	{
		"agaseke_pending_provider_operations", "Provider operations without a final result.",
		"SELECT count(*) FROM provider_operations WHERE status = 'pending' AND created_at <= @now",
	},
	{
		"agaseke_oldest_pending_provider_operation_seconds", "Age of the oldest pending provider operation.",
		"SELECT coalesce(extract(epoch FROM @now - min(created_at)), 0) FROM provider_operations WHERE status = 'pending'",
	},
	{
		"agaseke_flagged_provider_operations", "Provider operations with a mismatched or contradictory result.",
		"SELECT count(*) FROM provider_operations WHERE flag <> '' AND created_at <= @now",
	},
	{
		"agaseke_due_sms", "SMS in the outbox that are due an attempt, or have been retried.",
		"SELECT count(*) FROM sms_outbox WHERE next_attempt_at <= @now OR attempt_count > 1",
	},
}

// Registry records and serves the metrics.
type Registry struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
}

// New returns a registry of the process, the connection pool, HTTP requests and pending work.
func New(db *gorm.DB, clock clock.Clock) *Registry {
	r := &Registry{
		registry: prometheus.NewRegistry(),
		requestDurations: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Name: "agaseke_http_request_duration_seconds",
			Help: "Duration of API requests.",
		}, []string{"operation", "status"}),
	}
	r.registry.MustRegister(r.requestDurations, collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	if pool, err := db.DB(); err == nil {
		r.registry.MustRegister(collectors.NewDBStatsCollector(pool, "agaseke"))
	}
	for _, gauge := range backlogGauges {
		r.registry.MustRegister(prometheus.NewGaugeFunc(prometheus.GaugeOpts{Name: gauge.name, Help: gauge.help}, func() float64 {
			return queryGauge(db, gauge.query, clock.Now())
		}))
	}
	return r
}

// ObserveRequest records one API request.
func (r *Registry) ObserveRequest(operationID string, status int, duration time.Duration) {
	r.requestDurations.WithLabelValues(operationID, strconv.Itoa(status)).Observe(duration.Seconds())
}

// NewHandler returns the handler of GET /metrics. It has no authentication: serve it on a private address.
func (r *Registry) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(r.registry, promhttp.HandlerOpts{}))
	return mux
}

// queryGauge returns NaN if PostgreSQL does not answer, so that an outage does not read as no backlog.
func queryGauge(db *gorm.DB, query string, now time.Time) float64 {
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	var value float64
	if err := db.WithContext(ctx).Raw(query, map[string]any{"now": now}).Scan(&value).Error; err != nil {
		slog.Warn("read gauge", "error", err)
		return math.NaN()
	}
	return value
}
