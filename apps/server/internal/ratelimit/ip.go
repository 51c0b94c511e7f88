package ratelimit

import (
	"context"
	"log/slog"
	"net/netip"
	"time"

	"kalitka/server/internal/apperror"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"
)

const (
	// requestsPerMinute is generous, because neighbours share addresses.
	requestsPerMinute = 120
	redisTimeout      = 500 * time.Millisecond
	// ipv6SubscriberBits is the prefix that one subscriber controls.
	ipv6SubscriberBits = 64
)

// IPLimiter limits the requests of one IP address.
type IPLimiter struct {
	client  *redis.Client
	limiter *redis_rate.Limiter
	logger  *slog.Logger
}

// NewIPLimiter returns a limiter that connects on first use.
func NewIPLimiter(options redis.Options, logger *slog.Logger) *IPLimiter {
	options.ContextTimeoutEnabled = true
	client := redis.NewClient(&options)
	return &IPLimiter{client: client, limiter: redis_rate.NewLimiter(client), logger: logger}
}

// RecordRequest counts a request, or returns a RateLimited error. It allows the request if Redis does not answer.
func (l *IPLimiter) RecordRequest(ctx context.Context, ipAddress string) error {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	result, err := l.limiter.Allow(ctx, "auth:"+getSubscriberKey(ipAddress), redis_rate.PerMinute(requestsPerMinute))
	if err != nil {
		l.logger.WarnContext(ctx, "IP rate limit skipped", "error", err)
		return nil
	}
	if result.Allowed == 0 {
		return &apperror.Error{Kind: apperror.RateLimited, Code: "too_many_requests", Params: apperror.Params{"Limit": requestsPerMinute}}
	}
	return nil
}

// Close releases the limiter's connections.
func (l *IPLimiter) Close() error {
	return l.client.Close()
}

func getSubscriberKey(ipAddress string) string {
	address, err := netip.ParseAddr(ipAddress)
	if err != nil || address.Unmap().Is4() {
		return ipAddress
	}
	return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
}
