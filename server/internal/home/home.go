// Package home fills the Home screen in one request.
package home

import (
	"context"

	"ezwa/server/api"
	"ezwa/server/internal/clip"
	"ezwa/server/internal/forum"
	"ezwa/server/internal/news"
	"ezwa/server/internal/occasion"
)

const (
	topicCount    = 5
	newsCount     = 3
	occasionCount = 3
)

// Service handles /home.
type Service struct {
	Clips     *clip.Service
	Forum     *forum.Service
	News      *news.Service
	Occasions *occasion.Service
}

// GetHome returns the first items of each section.
func (s *Service) GetHome(ctx context.Context, _ api.GetHomeRequestObject) (api.GetHomeResponseObject, error) {
	var home api.Home
	var err error
	if home.News, err = s.News.ListLatest(ctx, newsCount); err != nil {
		return nil, err
	}
	if home.Occasions, err = s.Occasions.ListUpcoming(ctx, occasionCount); err != nil {
		return nil, err
	}
	if home.Stories, err = s.Clips.ListHomeStories(ctx); err != nil {
		return nil, err
	}
	if home.Reels, err = s.Clips.ListHomeReels(ctx); err != nil {
		return nil, err
	}

	if home.Topics, err = s.Forum.ListLatest(ctx, topicCount); err != nil {
		return nil, err
	}
	return api.GetHome200JSONResponse(home), nil
}
