package clip

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/member"
	"ezwa/server/internal/page"
	"ezwa/server/internal/session"
)

// selectStoryAuthors yields each author's sort key. The viewer's own is later than any real time.
var selectStoryAuthors = `
	SELECT sort_time, author_id FROM (
		SELECT c.author_id, CASE WHEN c.author_id = $1 THEN '9000-01-01' ELSE max(c.created_at) END AS sort_time
		FROM (SELECT followee_id AS id FROM follows WHERE follower_id = $1 UNION ALL SELECT $1) audience
		JOIN clips c ON c.author_id = audience.id AND c.kind = 'story'
		JOIN users u ON u.id = c.author_id
		WHERE ` + isPublished + `
		GROUP BY c.author_id) authors
	WHERE (sort_time, author_id) < ($3, $4)
	ORDER BY sort_time DESC, author_id DESC LIMIT $5`

// ListStories returns a page of story authors with their stories.
func (s *Service) ListStories(ctx context.Context, request api.ListStoriesRequestObject) (api.ListStoriesResponseObject, error) {
	result, err := s.loadStoryGroups(ctx, request.Params.Cursor)
	return api.ListStories200JSONResponse(result), err
}

// ListHomeStories returns the first page of ListStories.
func (s *Service) ListHomeStories(ctx context.Context) ([]api.StoryGroup, error) {
	result, err := s.loadStoryGroups(ctx, nil)
	return result.Items, err
}

func (s *Service) loadStoryGroups(ctx context.Context, cursor *string) (page.Result[api.StoryGroup], error) {
	getKey := func(author page.TimeKey) page.TimeKey { return author }
	authors, err := page.Load(cursor, page.NewestFirst, getKey, func(key page.TimeKey) ([]page.TimeKey, error) {
		return database.QueryRows(ctx, s.DB, pgx.RowToStructByPos[page.TimeKey], selectStoryAuthors,
			session.GetUserID(ctx), s.Clock.Now(), key.Time, key.ID, page.QueryLimit)
	})
	if err != nil {
		return page.Result[api.StoryGroup]{}, err
	}
	authorIDs := make([]uuid.UUID, len(authors.Items))
	for index, author := range authors.Items {
		authorIDs[index] = author.ID
	}
	stories, err := s.queryClips(ctx, s.DB,
		`AND c.kind = 'story' AND c.author_id = ANY($3) ORDER BY array_position($3, c.author_id), c.created_at, c.id`, authorIDs)
	return page.Result[api.StoryGroup]{Items: groupByAuthor(stories), NextCursor: authors.NextCursor}, err
}

// groupByAuthor expects each author's stories to be consecutive and oldest first.
func groupByAuthor(stories []api.Clip) []api.StoryGroup {
	groups := []api.StoryGroup{}
	for index, story := range stories {
		if index == 0 || stories[index-1].AuthorID != story.AuthorID {
			groups = append(groups, api.StoryGroup{Author: story.Author})
		}
		group := &groups[len(groups)-1]
		group.ID, group.Stories = story.ID, append(group.Stories, story)
	}
	return groups
}

// ListStoryViewers shows the author who has watched a story.
func (s *Service) ListStoryViewers(ctx context.Context, request api.ListStoryViewersRequestObject) (api.ListStoryViewersResponseObject, error) {
	story, err := s.getVisibleClipOfKind(ctx, s.DB, api.ClipKindStory, request.ID)
	if err != nil {
		return nil, err
	}
	if story.AuthorID != session.GetUserID(ctx) {
		return nil, apperror.Forbidden(api.ErrorCodeForbidden, "only the author of story %s sees its viewers", story.ID)
	}
	getKey := func(viewer api.StoryViewer) page.TimeKey { return page.TimeKey{Time: viewer.ViewedAt, ID: viewer.ID} }
	result, err := page.Load(request.Params.Cursor, page.NewestFirst, getKey, func(key page.TimeKey) ([]api.StoryViewer, error) {
		return database.QueryRows(ctx, s.DB, s.scanStoryViewer, `
			SELECT `+member.Select("u")+`, v.created_at FROM clip_views v JOIN users u ON u.id = v.user_id
			WHERE v.clip_id = $2 AND v.user_id <> $1 AND (v.created_at, v.user_id) < ($3, $4) AND `+member.IsVisible("u", "$1")+`
			ORDER BY v.created_at DESC, v.user_id DESC LIMIT $5`,
			story.AuthorID, story.ID, key.Time, key.ID, page.QueryLimit)
	})
	return api.ListStoryViewers200JSONResponse(result), err
}

func (s *Service) scanStoryViewer(row pgx.CollectableRow) (api.StoryViewer, error) {
	var viewer api.StoryViewer
	var user member.Row
	err := row.Scan(&user, &viewer.ViewedAt)
	viewer.ID, viewer.Member = user.ID, s.Members.Present(user)
	return viewer, err
}
