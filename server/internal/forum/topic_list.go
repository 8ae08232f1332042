package forum

import (
	"context"

	"ezwa/server/api"
	"ezwa/server/internal/page"
)

// newestKey sorts pinned topics first.
type newestKey struct {
	IsPinned bool `json:"p"`
	page.TimeKey
}

func getCreationKey(topic api.Topic) page.TimeKey {
	return page.TimeKey{Time: topic.CreatedAt, ID: topic.ID}
}

// ListTopics returns a page of topics in the requested order.
func (s *Service) ListTopics(ctx context.Context, request api.ListTopicsRequestObject) (api.ListTopicsResponseObject, error) {
	listPage := s.listNewestTopics
	if sort := request.Params.Sort; sort != nil && *sort == api.TopicSortTop {
		listPage = s.listTopTopics
	}
	result, err := listPage(ctx, request.Params.Kind, request.Params.Cursor)
	return api.ListTopics200JSONResponse(result), err
}

// listNewestTopics leaves the kind out of the SQL when it is nil, so that each form keeps its own plan.
func (s *Service) listNewestTopics(ctx context.Context, kind *api.TopicKind, cursor *string) (page.Result[api.Topic], error) {
	getKey := func(topic api.Topic) newestKey {
		return newestKey{IsPinned: topic.IsPinned, TimeKey: getCreationKey(topic)}
	}
	return page.Load(cursor, newestKey{IsPinned: true, TimeKey: page.NewestFirst}, getKey, func(key newestKey) ([]api.Topic, error) {
		condition, args := isAuthorVisible, []any{key.IsPinned, key.Time, key.ID, page.QueryLimit}
		if kind != nil {
			condition, args = condition+` AND t.kind = $6`, append(args, kind)
		}
		return s.queryTopics(ctx, s.DB, `
			WHERE (t.is_pinned, t.created_at, t.id) < ($2, $3, $4) AND `+condition+`
			ORDER BY t.is_pinned DESC, t.created_at DESC, t.id DESC LIMIT $5`, args...)
	})
}

// ListLatest returns the newest topics, for Home.
func (s *Service) ListLatest(ctx context.Context, limit int) ([]api.Topic, error) {
	return s.queryTopics(ctx, s.DB, `WHERE `+isAuthorVisible+` ORDER BY t.created_at DESC, t.id DESC LIMIT $2`, limit)
}

// ListMemberTopics returns a page of one member's topics.
func (s *Service) ListMemberTopics(ctx context.Context, request api.ListMemberTopicsRequestObject) (api.ListMemberTopicsResponseObject, error) {
	result, err := page.Load(request.Params.Cursor, page.NewestFirst, getCreationKey, func(key page.TimeKey) ([]api.Topic, error) {
		return s.queryTopics(ctx, s.DB, `
			WHERE t.author_id = $2 AND (t.created_at, t.id) < ($3, $4) AND `+isAuthorVisible+`
			ORDER BY t.created_at DESC, t.id DESC LIMIT $5`, request.ID, key.Time, key.ID, page.QueryLimit)
	})
	return api.ListMemberTopics200JSONResponse(result), err
}
