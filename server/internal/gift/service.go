// Package gift holds the gift catalogue and sends gifts in the contexts that other features register.
package gift

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/realtime"
)

// The refusals that a Context's Authorize returns, besides those of its own join rules.
var (
	ErrContextEnded    error = apperror.Conflict(api.ErrorCodeGiftContextEnded, "the context of the gift has ended")
	ErrInvalidReceiver error = apperror.New(http.StatusUnprocessableEntity, api.ErrorCodeInvalidGiftReceiver,
		"receiverId cannot receive gifts in this context")
)

// Target is where and between whom a gift is about to be sent.
type Target struct {
	ContextID  uuid.UUID
	SenderID   uuid.UUID
	ReceiverID uuid.UUID
}

// Context is a kind of resource in which members send gifts.
type Context struct {
	// ChannelKind names the channel, <kind>:<context id>, that accepts gift.send and gets gift.sent.
	// It is empty for a context without a channel.
	ChannelKind string
	// Authorize refuses a sender who may not join, a receiver whom the context does not allow, and
	// a context that has ended.
	Authorize func(ctx context.Context, target Target) error
	// QueueStatements, if set, adds statements to the gift's transaction. A row that every sender
	// updates would make gifts wait for each other's commits.
	QueueStatements func(batch *pgx.Batch, send api.GiftSend)
	// AfterCommit, if set, runs once for each new gift.
	AfterCommit func(ctx context.Context, send api.GiftSend)
}

// Service implements the gift routes.
type Service struct {
	*platform.Platform
	contexts     map[api.GiftContextType]Context
	channelKinds []string
}

// NewService returns a service that has no contexts yet.
func NewService(p *platform.Platform) *Service {
	p.Router.MountRoute("GET /"+builtInKeyPrefix+"{name}", serveBuiltInAsset)
	return &Service{Platform: p, contexts: map[api.GiftContextType]Context{}}
}

// RegisterContext allows gifts in contextType. Call it while the services are being built.
func (s *Service) RegisterContext(contextType api.GiftContextType, giftContext Context) {
	s.contexts[contextType] = giftContext
	s.channelKinds = append(s.channelKinds, giftContext.ChannelKind)
	realtime.HandleCommand(s.Hub, "gift.send", s.channelKinds,
		func(ctx context.Context, _ realtime.Channel, input api.GiftSendInput) (any, error) {
			return s.sendOnce(ctx, input)
		})
}
