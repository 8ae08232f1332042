package news

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/imagestore"
	"ezwa/server/internal/member"
	"ezwa/server/internal/page"
)

// Blocks do not apply to news: a death notice must reach everyone.
var selectItems = `
	SELECT n.id, n.type, n.title, n.body, n.condolence, n.published_at, n.edited_at, n.message_count, ` + member.Select("u") + `,
		ARRAY(SELECT ROW(i.id, i.width, i.height) FROM images i WHERE i.id = ANY (n.image_ids) ORDER BY array_position(n.image_ids, i.id))
	FROM news_items n JOIN users u ON u.id = n.author_id `

func (s *Service) scanItem(row pgx.CollectableRow) (api.NewsItem, error) {
	item := api.NewsItem{Images: []api.Image{}, ImageUrls: []string{}}
	var author member.Row
	var images []imagestore.Row
	err := row.Scan(&item.ID, &item.Type, &item.Title, &item.Body, &item.Condolence, &item.PublishedAt, &item.EditedAt,
		&item.MessageCount, &author, &images)
	item.AuthorID, item.Author = author.ID, s.Members.Present(author)
	for _, stored := range images {
		image := s.Images.Present(stored)
		item.Images, item.ImageUrls = append(item.Images, image), append(item.ImageUrls, image.URL)
	}
	return item, err
}

func (s *Service) loadItem(ctx context.Context, id uuid.UUID) (api.NewsItem, error) {
	item, err := database.QueryOne(ctx, s.DB, s.scanItem, selectItems+`WHERE n.id = $1`, id)
	return item, apperror.ReplaceNoRows(err, "news item %s does not exist", id)
}

// queryItems leaves the type out of the SQL when it is nil, so that each form keeps its own plan.
func (s *Service) queryItems(ctx context.Context, newsType *api.NewsType, key page.TimeKey, limit int) ([]api.NewsItem, error) {
	condition, args := `(n.published_at, n.id) < ($1, $2)`, []any{key.Time, key.ID, limit}
	if newsType != nil {
		condition, args = condition+` AND n.type = $4`, append(args, newsType)
	}
	return database.QueryRows(ctx, s.DB, s.scanItem,
		selectItems+`WHERE `+condition+` ORDER BY n.published_at DESC, n.id DESC LIMIT $3`, args...)
}

// ListLatest returns the newest items, for Home.
func (s *Service) ListLatest(ctx context.Context, limit int) ([]api.NewsItem, error) {
	return s.queryItems(ctx, nil, page.NewestFirst, limit)
}

// ListNews returns a page of items, newest first.
func (s *Service) ListNews(ctx context.Context, request api.ListNewsRequestObject) (api.ListNewsResponseObject, error) {
	getKey := func(item api.NewsItem) page.TimeKey { return page.TimeKey{Time: item.PublishedAt, ID: item.ID} }
	result, err := page.Load(request.Params.Cursor, page.NewestFirst, getKey, func(key page.TimeKey) ([]api.NewsItem, error) {
		return s.queryItems(ctx, request.Params.Type, key, page.QueryLimit)
	})
	return api.ListNews200JSONResponse(result), err
}

// GetNews returns one item.
func (s *Service) GetNews(ctx context.Context, request api.GetNewsRequestObject) (api.GetNewsResponseObject, error) {
	item, err := s.loadItem(ctx, request.ID)
	return api.GetNews200JSONResponse(item), err
}
