// Package forum is the Square: topics with their replies, upvotes, polls and games, and the
// reputation that they earn.
//
// Every change first locks the row of its topic. That one lock orders the topic's replies, and
// keeps its counters and reputation events consistent with a concurrent deletion.
package forum

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/session"
)

const channelKind = "topic"

// Service handles /topics, /replies and the member's reputation history.
type Service struct {
	*platform.Platform
}

// NewService registers the feature's channel, schedule and hooks.
func NewService(p *platform.Platform) *Service {
	s := &Service{Platform: p}
	p.Hub.RegisterKind(channelKind, realtime.Kind{Authorize: func(ctx context.Context, id uuid.UUID, _ json.RawMessage) error {
		_, err := s.loadTopic(ctx, s.DB, id)
		return err
	}})
	p.Deadlines.Schedule("delete old topic score changes", "@daily", s.deleteOldScoreChanges)
	p.Reportables[api.ReportTargetTypeTopic] = platform.Reportable{Load: s.loadReportedTopic, Remove: s.removeTopic}
	p.Reportables[api.ReportTargetTypeReply] = platform.Reportable{Load: s.loadReportedReply, Remove: s.removeReply}
	p.OnAccountDeletion.Add(s.eraseMember)
	return s
}

func getChannel(topicID uuid.UUID) realtime.Channel {
	return realtime.Channel{Kind: channelKind, ID: topicID}
}

// publishTopicChange tells the open threads, and any other channels.
func (s *Service) publishTopicChange(ctx context.Context, tx *database.Tx, id uuid.UUID, otherChannels ...realtime.Channel) error {
	return s.Hub.PublishOnCommit(ctx, tx, realtime.NewChangeEvents("topic.changed", id, append(otherChannels, getChannel(id))...)...)
}

func (s *Service) publishReplyChange(ctx context.Context, tx *database.Tx, topicID, replyID, authorID uuid.UUID) error {
	return s.Hub.PublishOnCommit(ctx, tx, realtime.Event{
		Channel: getChannel(topicID), Type: "reply.changed", Payload: api.ResourceReference{ID: replyID}, AuthorID: authorID,
	})
}

func requireAuthor(ctx context.Context, authorID uuid.UUID) error {
	if authorID != session.GetUserID(ctx) {
		return apperror.Forbidden(api.ErrorCodeForbidden, "the content belongs to member %s", authorID)
	}
	return nil
}

func requireKind(topic api.Topic, kind api.TopicKind) error {
	if topic.Kind != kind {
		return apperror.Invalid("id", api.ErrorCodeTopicKindMismatch, "topic %s has kind %q; expected %q", topic.ID, topic.Kind, kind)
	}
	return nil
}

func requireUnlocked(topic api.Topic) error {
	if topic.IsLocked {
		return apperror.Conflict(api.ErrorCodeTopicLocked, "topic %s is locked", topic.ID)
	}
	return nil
}
