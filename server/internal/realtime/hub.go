package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"

	"ezwa/server/internal/apperror"
	"ezwa/server/internal/clock"
	"ezwa/server/internal/database"
	"ezwa/server/internal/session"
)

const maintenanceInterval = time.Second

// Kind describes the channels of one kind of resource. Authorize and Snapshot find the member with
// session.GetViewer.
type Kind struct {
	// Authorize refuses a member who may not join. payload is that of the join command.
	Authorize func(ctx context.Context, id uuid.UUID, payload json.RawMessage) error
	// Snapshot returns the member's whole view of the resource. Without it the client refetches.
	Snapshot func(ctx context.Context, id uuid.UUID) (any, error)
	// Presence, if set, keeps a channel_presence row for each subscribed socket.
	Presence *PresenceHooks
}

// Dependencies is what a hub needs.
type Dependencies struct {
	DB             *database.DB
	Redis          *redis.Client
	RedisKeyPrefix string
	Sessions       *session.Store
	Clock          clock.Clock
	Logger         *slog.Logger
	// ValidateCommand checks a command's payload against the contract.
	ValidateCommand func(commandType string, payload json.RawMessage) error
}

// Hub holds this process's sockets.
type Hub struct {
	db              *database.DB
	broker          broker
	sessions        *session.Store
	clock           clock.Clock
	logger          *slog.Logger
	validateCommand func(commandType string, payload json.RawMessage) error
	processID       uuid.UUID

	kinds    map[string]Kind
	commands map[string]commandHandler

	connections      index[uuid.UUID, *connection]
	subscriptions    index[string, *subscription]
	publishedIDs     backlog[uuid.UUID]
	failedDepartures backlog[departure]
	openSockets      sync.WaitGroup
	isStopping       atomic.Bool
}

// NewHub returns a hub that has the feed and user channels.
func NewHub(dependencies Dependencies) *Hub {
	hub := &Hub{
		db: dependencies.DB, sessions: dependencies.Sessions, clock: dependencies.Clock, logger: dependencies.Logger,
		broker:          broker{redis: dependencies.Redis, keyPrefix: dependencies.RedisKeyPrefix},
		validateCommand: dependencies.ValidateCommand,
		processID:       uuid.New(),
		kinds:           map[string]Kind{},
		commands:        map[string]commandHandler{},
	}
	hub.RegisterKind(Feed.Kind, Kind{Authorize: func(context.Context, uuid.UUID, json.RawMessage) error { return nil }})
	hub.RegisterKind("user", Kind{Authorize: func(ctx context.Context, userID uuid.UUID, _ json.RawMessage) error {
		if userID != session.GetUserID(ctx) {
			return apperror.NotFound("channel user:%s belongs to another member", userID)
		}
		return nil
	}})
	return hub
}

// RegisterKind enables "<name>.join" and "<name>.leave". Call it before Start.
func (h *Hub) RegisterKind(name string, kind Kind) {
	h.kinds[name] = kind
}

// Start subscribes to Redis and announces this process. The returned function serves until its
// context ends, and then closes every socket.
func (h *Hub) Start(ctx context.Context) (run func(ctx context.Context), err error) {
	if _, err := h.recordHeartbeat(ctx); err != nil {
		return nil, err
	}
	topic := h.broker.redis.Subscribe(ctx, h.broker.getTopic())
	if _, err := topic.ReceiveTimeout(ctx, brokerTimeout); err != nil {
		h.logger.WarnContext(ctx, "live updates wait for Redis", "error", err)
	}
	return func(ctx context.Context) {
		var loops sync.WaitGroup
		loops.Go(func() { h.receiveMessages(ctx, topic) })
		loops.Go(func() { h.pingConnections(ctx) })
		loops.Go(func() { h.runMaintenance(ctx) })
		loops.Wait()
		h.isStopping.Store(true)
		h.closeConnections()
		h.openSockets.Wait()
	}, nil
}

func (h *Hub) receiveMessages(ctx context.Context, topic *redis.PubSub) {
	stop := context.AfterFunc(ctx, func() {
		if err := topic.Close(); err != nil {
			h.logger.Warn("Redis subscription not closed", "error", err)
		}
	})
	defer stop()
	for received := range topic.ChannelWithSubscriptions(redis.WithChannelSize(4096)) {
		message, isMessage := received.(*redis.Message)
		if !isMessage {
			// The subscription was restored, so events and revocations may have been missed.
			// Reconnecting makes each client authenticate again and recover its channels.
			h.closeConnections()
			continue
		}
		eventID, encoded, _ := strings.Cut(message.Payload, " ")
		if err := h.dispatchMessage(eventID, encoded); err != nil {
			h.logger.ErrorContext(ctx, "event not dispatched", "error", err)
		}
	}
}

func (h *Hub) dispatchMessage(eventID, encoded string) error {
	received, err := decodeDelivery(eventID, encoded)
	if err != nil {
		return err
	}
	if received.Control != nil {
		h.applyControl(received.Channel, *received.Control)
		return nil
	}
	for _, subscriber := range h.subscriptions.list(received.Channel) {
		subscriber.deliver(received)
	}
	return nil
}

func (h *Hub) closeConnections() {
	for _, socket := range h.connections.listAll() {
		socket.close(websocket.CloseServiceRestart)
	}
}

func (h *Hub) runMaintenance(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(maintenanceInterval):
		}
		if err := errors.Join(h.maintainPresence(ctx), h.publishPendingEvents(ctx)); err != nil && ctx.Err() == nil {
			h.logger.WarnContext(ctx, "realtime maintenance failed", "error", err)
		}
	}
}

// CountConnections returns the number of this process's open sockets.
func (h *Hub) CountConnections() int {
	return len(h.connections.listAll())
}
