// Package news publishes the tribe's news and condolence notices.
package news

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/thread"
)

// Service handles /news.
type Service struct {
	*platform.Platform
	threads *thread.Service
}

// NewService registers the news channel, and makes news reportable.
func NewService(p *platform.Platform, threads *thread.Service) *Service {
	s := &Service{Platform: p, threads: threads}
	p.Hub.RegisterKind(thread.KindNews, realtime.Kind{Authorize: func(ctx context.Context, id uuid.UUID, _ json.RawMessage) error {
		_, err := s.loadItem(ctx, id)
		return err
	}})
	p.Reportables[api.ReportTargetTypeNews] = platform.Reportable{Load: s.loadReported, Remove: s.removeIfPresent}
	return s
}

func getChannel(id uuid.UUID) realtime.Channel {
	return realtime.Channel{Kind: thread.KindNews, ID: id}
}

func (s *Service) loadReported(ctx context.Context, id uuid.UUID) (platform.ReportedContent, error) {
	item, err := s.loadItem(ctx, id)
	return platform.ReportedContent{AuthorID: item.AuthorID, Text: item.Title + "\n" + item.Body}, err
}
