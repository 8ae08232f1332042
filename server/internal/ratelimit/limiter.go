// Package ratelimit limits how often a member posts. The counters are in Redis and may be lost.
package ratelimit

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/clock"
)

const redisTimeout = 500 * time.Millisecond

// countScript counts one action in the window that the first action opened, by the injected clock.
// It returns the count and the milliseconds until the window ends.
var countScript = redis.NewScript(`
local now, window = tonumber(ARGV[1]), tonumber(ARGV[2])
local endsAt = tonumber(redis.call('HGET', KEYS[1], 'endsAt')) or 0
if endsAt <= now then
  endsAt = now + window
  redis.call('HSET', KEYS[1], 'endsAt', endsAt, 'count', 0)
  redis.call('PEXPIRE', KEYS[1], window)
end
return {redis.call('HINCRBY', KEYS[1], 'count', 1), endsAt - now}`)

// Rule allows MaxCount actions in each Window.
type Rule struct {
	Name     string
	MaxCount int64
	Window   time.Duration
}

// Limiter applies rules.
type Limiter struct {
	redis     *redis.Client
	keyPrefix string
	clock     clock.Clock
	logger    *slog.Logger
}

// NewLimiter returns a limiter whose Redis keys start with keyPrefix.
func NewLimiter(redisClient *redis.Client, keyPrefix string, clock clock.Clock, logger *slog.Logger) *Limiter {
	return &Limiter{redis: redisClient, keyPrefix: keyPrefix, clock: clock, logger: logger}
}

// Check counts one action by subject, usually a user id, and refuses it if rule is exceeded.
// While Redis is down every action is allowed.
func (l *Limiter) Check(ctx context.Context, rule Rule, subject fmt.Stringer) error {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	key := l.keyPrefix + "limit:" + rule.Name + ":" + subject.String()
	result, err := countScript.Run(ctx, l.redis, []string{key}, l.clock.Now().UnixMilli(), rule.Window.Milliseconds()).Int64Slice()
	if err != nil {
		l.logger.WarnContext(ctx, "rate limit not applied", "rule", rule.Name, "error", err)
		return nil
	}
	if count, remainingMilliseconds := result[0], result[1]; count > rule.MaxCount {
		return apperror.TooManyRequests(api.ErrorCodeRateLimited, time.Duration(remainingMilliseconds)*time.Millisecond,
			"%s is limited to %d in %s", rule.Name, rule.MaxCount, rule.Window)
	}
	return nil
}
