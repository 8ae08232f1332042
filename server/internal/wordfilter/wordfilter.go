// Package wordfilter refuses text that holds a word on the admins' blocked list.
package wordfilter

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/arabic"
	"ezwa/server/internal/database"
	"ezwa/server/internal/text"
)

// Validate returns the form's length error or, failing that, an error for its first field with a
// blocked word. Only whole words match, in any spelling, with or without the article.
func Validate(ctx context.Context, q database.Querier, form *text.Form) error {
	if err := form.Err(); err != nil {
		return err
	}
	normalized := make([]string, len(form.Fields))
	for index, field := range form.Fields {
		normalized[index] = " " + arabic.Normalize(field.Value) + " "
	}
	fieldIndex, err := database.QueryOne(ctx, q, pgx.RowTo[int], `
		SELECT field.position - 1
		FROM unnest($1::text[]) WITH ORDINALITY AS field (value, position), blocked_words w
		WHERE strpos(field.value, ' ' || w.normalized || ' ') > 0 OR strpos(field.value, ' ال' || w.normalized || ' ') > 0
		ORDER BY 1 LIMIT 1`, normalized)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	name := form.Fields[fieldIndex].Name
	return apperror.Invalid(name, api.ErrorCodeBlockedWord, "%s contains a blocked word", name)
}
