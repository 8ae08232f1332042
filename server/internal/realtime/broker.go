package realtime

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	historyLength = 256
	historyTTL    = 30 * time.Minute
	brokerTimeout = time.Second
)

// publishScript numbers an event, appends it to the channel's history and announces it, atomically.
// KEYS: channel state, channel history, deduplication marker.
// ARGV: topic, envelope, new epoch, history length, TTL seconds, is replayable, is deduplicated.
var publishScript = redis.NewScript(`
if ARGV[7] == '1' and not redis.call('SET', KEYS[3], '', 'NX', 'EX', 60) then return 0 end
local eventID = ''
if ARGV[6] == '1' then
  if redis.call('HSETNX', KEYS[1], 'epoch', ARGV[3]) == 1 then redis.call('DEL', KEYS[2]) end
  local sequence = redis.call('HINCRBY', KEYS[1], 'sequence', 1)
  redis.call('XADD', KEYS[2], 'MAXLEN', '~', ARGV[4], sequence .. '-0', 'envelope', ARGV[2])
  redis.call('EXPIRE', KEYS[1], ARGV[5])
  redis.call('EXPIRE', KEYS[2], ARGV[5])
  eventID = redis.call('HGET', KEYS[1], 'epoch') .. '-' .. sequence
end
return redis.call('PUBLISH', ARGV[1], eventID .. ' ' .. ARGV[2])`)

// historyScript returns the channel's epoch, its sequence, and the envelopes after a given position.
// KEYS: channel state, channel history. ARGV: new epoch, TTL seconds, client's epoch, client's sequence.
var historyScript = redis.NewScript(`
if redis.call('HSETNX', KEYS[1], 'epoch', ARGV[1]) == 1 then redis.call('DEL', KEYS[2]) end
redis.call('EXPIRE', KEYS[1], ARGV[2])
local result = {redis.call('HGET', KEYS[1], 'epoch'), redis.call('HGET', KEYS[1], 'sequence') or '0'}
if result[1] == ARGV[3] then
  for _, entry in ipairs(redis.call('XRANGE', KEYS[2], '(' .. ARGV[4] .. '-0', '+')) do
    table.insert(result, entry[2][2])
  end
end
return result`)

// broker is the Redis side of the hub. Every process subscribes to the one topic.
type broker struct {
	redis     *redis.Client
	keyPrefix string
}

// publication is an encoded envelope. Redis drops a second publication with the same non-nil id.
type publication struct {
	id           uuid.UUID
	channel      string
	isReplayable bool
	encoded      []byte
}

// history is a channel's current position and, if isComplete, every event that a client missed.
type history struct {
	position   position
	missed     []*delivery
	isComplete bool
}

func (b broker) getTopic() string {
	return b.keyPrefix + "events"
}

func (b broker) getChannelKeys(channel string) []string {
	return []string{b.keyPrefix + "channel:" + channel, b.keyPrefix + "history:" + channel}
}

func newEpoch() string {
	return rand.Text()[:8]
}

func (b broker) publish(ctx context.Context, publications []publication) error {
	ctx, cancel := context.WithTimeout(ctx, brokerTimeout)
	defer cancel()
	send := func(pipeline redis.Pipeliner) error {
		for _, item := range publications {
			keys := append(b.getChannelKeys(item.channel), b.keyPrefix+"published:"+item.id.String())
			publishScript.EvalSha(ctx, pipeline, keys, b.getTopic(), item.encoded, newEpoch(),
				historyLength, historyTTL.Seconds(), item.isReplayable, item.id != uuid.Nil)
		}
		return nil
	}
	_, err := b.redis.Pipelined(ctx, send)
	// A pipeline cannot load a missing script by itself, and Redis forgets scripts when it restarts.
	if errors.Is(err, redis.ErrNoScript) || redis.HasErrorPrefix(err, "NOSCRIPT") {
		if err = publishScript.Load(ctx, b.redis).Err(); err == nil {
			_, err = b.redis.Pipelined(ctx, send)
		}
	}
	return err
}

func (b broker) readHistory(ctx context.Context, channel string, after position) (history, error) {
	ctx, cancel := context.WithTimeout(ctx, brokerTimeout)
	defer cancel()
	result, err := historyScript.Run(ctx, b.redis, b.getChannelKeys(channel),
		newEpoch(), historyTTL.Seconds(), after.epoch, after.sequence).StringSlice()
	if err != nil {
		return history{}, fmt.Errorf("read the history of %s: %w", channel, err)
	}
	current, encodedEvents := parsePosition(result[0]+"-"+result[1]), result[2:]
	if current.epoch != after.epoch || after.sequence+int64(len(encodedEvents)) != current.sequence {
		return history{position: current}, nil
	}
	found := history{position: current, isComplete: true}
	for _, encoded := range encodedEvents {
		after.sequence++
		missed, err := decodeDelivery(after.String(), encoded)
		if err != nil {
			return history{}, err
		}
		found.missed = append(found.missed, missed)
	}
	return found, nil
}
