// Package home fills the Home screen in one request.
package home

import (
	"context"

	"ezwa/server/api"
	"ezwa/server/internal/news"
	"ezwa/server/internal/occasion"
)

const (
	newsCount     = 3
	occasionCount = 3
)

// Service handles /home.
type Service struct {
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
	home.Stories = []map[string]any{}
	home.Reels = []map[string]any{}

	home.Topics = []map[string]any{}
	return api.GetHome200JSONResponse(home), nil
}
