package realtime

import (
	"context"
	"slices"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
)

const maxSubscriptionCount = 64

type subscriptionState int

const (
	// stateRecovering buffers events while the missed ones or a snapshot are being sent.
	stateRecovering subscriptionState = iota
	stateLive
	stateEnded
)

// subscription sends one channel's events to one socket: each once, in order and without a gap.
type subscription struct {
	connection *connection
	channel    Channel

	mutex    sync.Mutex
	state    subscriptionState
	position position
	buffered []*delivery
}

func (c *connection) findSubscription(channel Channel) *subscription {
	for _, joined := range c.subscriptions {
		if joined.channel == channel {
			return joined
		}
	}
	return nil
}

func (c *connection) joinChannel(ctx context.Context, channel Channel, kind Kind, message clientMessage) error {
	joined := c.findSubscription(channel)
	if joined == nil {
		if len(c.subscriptions) >= maxSubscriptionCount {
			return apperror.TooManyRequests(api.ErrorCodeRateLimited, 0, "a socket may join at most %d channels", maxSubscriptionCount)
		}
		// It is listed before Authorize, so that a revocation made meanwhile finds it.
		joined = &subscription{connection: c, channel: channel}
		c.subscriptions = append(c.subscriptions, joined)
		c.hub.subscriptions.add(channel.String(), joined)
	}
	err := kind.Authorize(ctx, channel.ID, message.Payload)
	if err == nil {
		err = c.hub.recordArrival(ctx, c, channel)
	}
	if err == nil {
		err = joined.recoverFrom(ctx, parsePosition(message.LastEventID))
	}
	if err != nil {
		c.removeSubscription(joined, false)
	}
	return err
}

// removeSubscription runs as a task. hasLeft is false when the member did not ask to leave.
func (c *connection) removeSubscription(joined *subscription, hasLeft bool) {
	position := slices.Index(c.subscriptions, joined)
	if position < 0 {
		return
	}
	joined.end()
	c.subscriptions = slices.Delete(c.subscriptions, position, position+1)
	c.hub.subscriptions.remove(joined.channel.String(), joined)
	if c.hub.kinds[joined.channel.Kind].Presence == nil {
		return
	}
	c.hub.recordDepartureOrRetry(departure{
		channel: joined.channel, userID: c.userID, connectionID: c.id, hasLeft: hasLeft,
		lastSeenAt: c.hub.clock.Now().Add(-time.Since(time.Unix(0, c.lastFrameAt.Load()))),
	})
}

// recoverFrom sends every event after last or, if Redis no longer has them all, a snapshot.
func (s *subscription) recoverFrom(ctx context.Context, last position) error {
	s.pause()
	hub := s.connection.hub
	found, err := hub.broker.readHistory(ctx, s.channel.String(), last)
	if err != nil {
		hub.logger.WarnContext(ctx, "sending a snapshot without an event id", "error", err)
	}
	var snapshot any
	if takeSnapshot := hub.kinds[s.channel.Kind].Snapshot; !found.isComplete && takeSnapshot != nil {
		if snapshot, err = takeSnapshot(ctx, s.channel.ID); err != nil {
			return err
		}
	}

	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.state == stateEnded {
		return nil
	}
	if found.isComplete {
		s.position = last
	} else {
		s.position = found.position
		s.connection.sendMessage(serverMessage{
			Type: "snapshot", Channel: s.channel.String(), EventID: found.position.String(), Payload: snapshot,
		})
	}
	waiting := slices.Concat(found.missed, s.buffered)
	s.state, s.buffered = stateLive, nil
	for _, event := range waiting {
		s.deliverLocked(event)
	}
	return nil
}

func (s *subscription) deliver(event *delivery) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.deliverLocked(event)
}

func (s *subscription) deliverLocked(event *delivery) {
	if s.state == stateRecovering {
		s.buffered = append(s.buffered, event)
	}
	if s.state != stateLive {
		return
	}
	if !event.IsTransient {
		if event.position.epoch != s.position.epoch || event.position.sequence > s.position.sequence+1 {
			s.startRecovery()
			return
		}
		if event.position.sequence <= s.position.sequence {
			return
		}
		s.position = event.position
	}
	if s.connection.canReceive(event) {
		s.connection.sendFrame(event.frame)
	}
}

// startRecovery closes a gap in the sequence. The caller holds the mutex.
func (s *subscription) startRecovery() {
	s.state = stateRecovering
	last := s.position
	s.connection.runTask(func() {
		if err := s.connection.runAsViewer(func(ctx context.Context) error { return s.recoverFrom(ctx, last) }); err != nil {
			s.connection.close(websocket.CloseTryAgainLater)
		}
	})
}

func (s *subscription) pause() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.state == stateLive {
		s.state = stateRecovering
	}
}

func (s *subscription) end() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.state, s.buffered = stateEnded, nil
}

// revoke ends the subscription from the server's side.
func (s *subscription) revoke(code api.ErrorCode) {
	s.end()
	s.connection.runTask(func() {
		s.connection.removeSubscription(s, true)
		s.connection.sendMessage(serverMessage{
			Type: "channel.closed", Channel: s.channel.String(), Payload: map[string]api.ErrorCode{"code": code},
		})
	})
}
