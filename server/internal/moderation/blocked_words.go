package moderation

import (
	"context"

	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/arabic"
	"ezwa/server/internal/database"
	"ezwa/server/internal/page"
	"ezwa/server/internal/text"
)

// ListBlockedWords returns a page of the list.
func (s *Service) ListBlockedWords(ctx context.Context, request api.ListBlockedWordsRequestObject) (api.ListBlockedWordsResponseObject, error) {
	getKey := func(word api.BlockedWord) page.TimeKey { return page.TimeKey{Time: word.CreatedAt, ID: word.ID} }
	result, err := page.Load(request.Params.Cursor, page.NewestFirst, getKey, func(key page.TimeKey) ([]api.BlockedWord, error) {
		return database.QueryRows(ctx, s.DB, pgx.RowToStructByName[api.BlockedWord], `
			SELECT id, word, created_at FROM blocked_words WHERE (created_at, id) < ($1, $2)
			ORDER BY created_at DESC, id DESC LIMIT $3`, key.Time, key.ID, page.QueryLimit)
	})
	return api.ListBlockedWords200JSONResponse(result), err
}

// AddBlockedWord refuses the word in everything that members write from now on.
func (s *Service) AddBlockedWord(ctx context.Context, request api.AddBlockedWordRequestObject) (api.AddBlockedWordResponseObject, error) {
	typed := request.Body.Word
	var form text.Form
	form.CleanLine("word", &typed, 1, 60)
	if err := form.Err(); err != nil {
		return nil, err
	}
	normalized := arabic.Normalize(typed)
	if normalized == "" {
		return nil, apperror.Invalid("word", api.ErrorCodeTextRequired, "word %q has no letter or digit", typed)
	}
	var word api.BlockedWord
	err := s.DB.Transact(ctx, func(tx *database.Tx) (err error) {
		word, err = database.QueryOne(ctx, tx, pgx.RowToStructByName[api.BlockedWord], `
			INSERT INTO blocked_words (word, normalized, created_at) VALUES ($1, $2, $3)
			ON CONFLICT (normalized) DO UPDATE SET normalized = $2
			RETURNING id, word, created_at`, typed, normalized, s.Clock.Now())
		if err != nil {
			return err
		}
		return s.Audit.Record(ctx, tx, api.AuditActionWordBlocked, word.ID, word.Word)
	})
	return api.AddBlockedWord201JSONResponse(word), err
}

// DeleteBlockedWord allows the word again.
func (s *Service) DeleteBlockedWord(ctx context.Context, request api.DeleteBlockedWordRequestObject) (api.DeleteBlockedWordResponseObject, error) {
	return api.DeleteBlockedWord204Response{}, s.DB.Transact(ctx, func(tx *database.Tx) error {
		word, err := database.QueryOne(ctx, tx, pgx.RowTo[string], `DELETE FROM blocked_words WHERE id = $1 RETURNING word`, request.ID)
		if err != nil {
			return apperror.ReplaceNoRows(err, "blocked word %s does not exist", request.ID)
		}
		return s.Audit.Record(ctx, tx, api.AuditActionWordUnblocked, request.ID, word)
	})
}
