// Package member selects and presents the public summary of a member, and holds the one SQL
// predicate that applies blocks and bans.
package member

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/clock"
	"ezwa/server/internal/database"
	"ezwa/server/internal/storage"
)

// Row is the scan target of a Select expression. Scan into *Row after an outer join.
type Row struct {
	ID            uuid.UUID
	DisplayName   string
	AvatarKey     *string
	PlusExpiresAt *time.Time
	Reputation    int
}

// Select returns the SQL expression that selects the users row named alias as one Row value.
func Select(alias string) string {
	return fmt.Sprintf(`CASE WHEN %[1]s.id IS NOT NULL THEN
		ROW(%[1]s.id, %[1]s.display_name, %[1]s.avatar_key, %[1]s.plus_expires_at, %[1]s.reputation) END`, alias)
}

// IsVisible returns the SQL predicate that holds when the users row named alias is active and no
// block stands between it and viewerID, which is an SQL expression such as "$1".
func IsVisible(alias, viewerID string) string {
	return fmt.Sprintf(`(%[1]s.status = 'active'
		AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = %[2]s AND blocked_id = %[1]s.id)
		AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = %[1]s.id AND blocked_id = %[2]s))`, alias, viewerID)
}

// CanSee reports whether userID is visible to viewerID.
func CanSee(ctx context.Context, q database.Querier, viewerID, userID uuid.UUID) (bool, error) {
	return database.QueryOne(ctx, q, pgx.RowTo[bool],
		`SELECT EXISTS (SELECT FROM users u WHERE u.id = $2 AND `+IsVisible("u", "$1")+`)`, viewerID, userID)
}

// Presenter turns rows into API members.
type Presenter struct {
	clock clock.Clock
	files *storage.Store
}

// NewPresenter returns a presenter that signs avatar URLs with files.
func NewPresenter(clock clock.Clock, files *storage.Store) *Presenter {
	return &Presenter{clock: clock, files: files}
}

// Present returns what any member may see of row.
func (p *Presenter) Present(row Row) api.Member {
	return api.Member{
		ID:          row.ID,
		DisplayName: row.DisplayName,
		AvatarURL:   p.files.SignOptionalURL(row.AvatarKey),
		IsPlus:      row.PlusExpiresAt != nil && row.PlusExpiresAt.After(p.clock.Now()),
		Reputation:  row.Reputation,
	}
}

// Scan presents a result row whose only column is a Select expression.
func (p *Presenter) Scan(result pgx.CollectableRow) (api.Member, error) {
	var row Row
	err := result.Scan(&row)
	return p.Present(row), err
}

// Get returns one member, whatever their status and blocks.
func (p *Presenter) Get(ctx context.Context, q database.Querier, userID uuid.UUID) (api.Member, error) {
	found, err := database.QueryOne(ctx, q, p.Scan, `SELECT `+Select("u")+` FROM users u WHERE u.id = $1`, userID)
	return found, apperror.ReplaceNoRows(err, "user %s does not exist", userID)
}
