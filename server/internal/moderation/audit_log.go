package moderation

import (
	"context"

	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/database"
	"ezwa/server/internal/member"
	"ezwa/server/internal/page"
)

func (s *Service) scanAuditEntry(row pgx.CollectableRow) (api.AuditEntry, error) {
	var entry api.AuditEntry
	var admin member.Row
	err := row.Scan(&entry.ID, &entry.Action, &entry.Subject, &entry.CreatedAt, &admin)
	entry.Admin = s.Members.Present(admin)
	return entry, err
}

// ListAuditEntries returns a page of the admins' actions.
func (s *Service) ListAuditEntries(ctx context.Context, request api.ListAuditEntriesRequestObject) (api.ListAuditEntriesResponseObject, error) {
	getKey := func(entry api.AuditEntry) page.TimeKey { return page.TimeKey{Time: entry.CreatedAt, ID: entry.ID} }
	result, err := page.Load(request.Params.Cursor, page.NewestFirst, getKey, func(key page.TimeKey) ([]api.AuditEntry, error) {
		return database.QueryRows(ctx, s.DB, s.scanAuditEntry, `
			SELECT e.id, e.action, e.subject, e.created_at, `+member.Select("u")+`
			FROM audit_entries e JOIN users u ON u.id = e.admin_id
			WHERE (e.created_at, e.id) < ($1, $2) ORDER BY e.created_at DESC, e.id DESC LIMIT $3`, key.Time, key.ID, page.QueryLimit)
	})
	return api.ListAuditEntries200JSONResponse(result), err
}
