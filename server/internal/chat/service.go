// Package chat carries the text chat of voice rooms and live streams. Messages live in Redis for a
// few hours; a report keeps its own copy of the text.
package chat

import (
	"context"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/session"
	"ezwa/server/internal/text"
	"ezwa/server/internal/wordfilter"
)

const maxMessageLength = 200

var sendLimit = ratelimit.Rule{Name: "chat", MaxCount: 8, Window: 10 * time.Second}

// Kind describes the chat of one kind of channel.
type Kind struct {
	// Authorize, if set, refuses a member who has joined the channel but may not write in it.
	Authorize func(ctx context.Context, channelID, userID uuid.UUID) error
}

// Service handles chat.send for every registered kind of channel.
type Service struct {
	*platform.Platform
	kinds map[string]Kind
}

// NewService makes chat messages reportable.
func NewService(p *platform.Platform) *Service {
	s := &Service{Platform: p, kinds: map[string]Kind{}}
	p.Reportables[api.ReportTargetTypeChatMessage] = platform.Reportable{Load: s.loadReportedMessage, Remove: s.removeMessage}
	return s
}

// RegisterKind enables chat.send on the channels "<name>:<id>". Call it while the services are being built.
func (s *Service) RegisterKind(name string, kind Kind) {
	s.kinds[name] = kind
	realtime.HandleCommand(s.Hub, "chat.send", slices.Collect(maps.Keys(s.kinds)), s.sendMessage)
}

func (s *Service) sendMessage(ctx context.Context, channel realtime.Channel, input api.ChatMessageInput) (any, error) {
	authorID := session.GetUserID(ctx)
	if err := s.Limiter.Check(ctx, sendLimit, authorID); err != nil {
		return nil, err
	}
	if authorize := s.kinds[channel.Kind].Authorize; authorize != nil {
		if err := authorize(ctx, channel.ID, authorID); err != nil {
			return nil, err
		}
	}
	var form text.Form
	form.CleanLine("text", &input.Text, 1, maxMessageLength)
	if err := wordfilter.Validate(ctx, s.DB, &form); err != nil {
		return nil, err
	}
	author, err := s.Members.Get(ctx, s.DB, authorID)
	if err != nil {
		return nil, err
	}

	message := storedMessage{ID: uuid.New(), Channel: channel, AuthorID: authorID, Text: input.Text, CreatedAt: s.Clock.Now()}
	if err := s.storeMessage(ctx, message); err != nil {
		return nil, err
	}
	event := realtime.Event{Channel: channel, Type: "chat.message", Payload: message.present(author), AuthorID: authorID}
	return api.ResourceReference{ID: message.ID}, s.Hub.Publish(ctx, event)
}
