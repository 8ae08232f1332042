// Package search finds members, tree nodes and content by their words, in any common Arabic spelling.
package search

import (
	"context"
	"slices"
	"time"
	"unicode/utf8"

	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/runtime/types"
	"golang.org/x/sync/errgroup"

	"ezwa/server/api"
	"ezwa/server/internal/arabic"
	"ezwa/server/internal/database"
	"ezwa/server/internal/member"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/session"
	"ezwa/server/internal/text"
)

const (
	minQueryLength  = 2
	limitPerType    = 10
	limitForOneType = 50
)

// Service implements the search route.
type Service struct {
	*platform.Platform
}

// NewService returns the search service.
func NewService(p *platform.Platform) *Service {
	return &Service{Platform: p}
}

type criteria struct {
	query         string
	limit         int
	isApproximate bool
}

// Search returns the matches of each source or, if there are none, similarly spelled ones.
func (s *Service) Search(ctx context.Context, request api.SearchRequestObject) (api.SearchResponseObject, error) {
	search := criteria{query: text.CleanLine(request.Params.Q), limit: limitPerType}
	if utf8.RuneCountInString(arabic.Normalize(search.query)) < minQueryLength {
		return api.Search200JSONResponse{Items: []api.SearchResult{}}, nil
	}
	selected := sources
	if targetType := request.Params.Type; targetType != nil {
		selected = slices.DeleteFunc(slices.Clone(sources), func(source source) bool { return source.targetType != *targetType })
		search.limit = limitForOneType
	}

	items, err := s.searchSources(ctx, selected, search)
	if err == nil && len(items) == 0 {
		search.isApproximate = true
		items, err = s.searchSources(ctx, selected, search)
	}
	return api.Search200JSONResponse{Items: items, IsApproximate: search.isApproximate && len(items) > 0}, err
}

// searchSources queries the sources concurrently, and keeps their order.
func (s *Service) searchSources(ctx context.Context, selected []source, search criteria) ([]api.SearchResult, error) {
	matches := make([][]api.SearchResult, len(selected))
	group, ctx := errgroup.WithContext(ctx)
	for index, source := range selected {
		group.Go(func() (err error) {
			matches[index], err = s.searchSource(ctx, source, search)
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return append([]api.SearchResult{}, slices.Concat(matches...)...), nil
}

// searchSource reads the name index first. For a common name it fills the limit at once, whereas the
// word index would collect every match.
func (s *Service) searchSource(ctx context.Context, source source, search criteria) ([]api.SearchResult, error) {
	viewerID := session.GetUserID(ctx)
	scan := func(row pgx.CollectableRow) (api.SearchResult, error) { return s.scanResult(row, source.targetType) }

	var matches []api.SearchResult
	if source.nameKey != "" && !search.isApproximate {
		var err error
		matches, err = database.QueryRows(ctx, s.DB, scan, source.buildNameQuery(), viewerID, search.query, search.limit)
		if err != nil || len(matches) == search.limit {
			return matches, err
		}
	}

	wordMatches, err := database.QueryRows(ctx, s.DB, scan, source.buildWordQuery(), viewerID, search.query, search.limit, search.isApproximate)
	for _, candidate := range wordMatches {
		isListed := slices.ContainsFunc(matches, func(match api.SearchResult) bool { return match.TargetID == candidate.TargetID })
		if !isListed && len(matches) < search.limit {
			matches = append(matches, candidate)
		}
	}
	return matches, err
}

func (s *Service) scanResult(row pgx.CollectableRow, targetType api.TargetType) (api.SearchResult, error) {
	result := api.SearchResult{TargetType: targetType}
	var date *time.Time
	var memberRow *member.Row
	err := row.Scan(&result.TargetID, &result.Title, &result.Subtitle, &result.Kind, &date, &memberRow)
	if date != nil {
		result.Date = &types.Date{Time: *date}
	}
	if memberRow != nil {
		result.Member = new(s.Members.Present(*memberRow))
	}
	return result, err
}
