package occasion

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

// selectOccasions takes the viewer's id as $1.
var selectOccasions = `
	SELECT o.id, o.type, o.title, o.date, o.city, o.hosts, o.time, o.after_prayer, o.venue, o.note, o.status,
		o.rejection_reason, o.created_at, o.going_count, o.message_count, ` + member.Select("u") + `,
		coalesce((SELECT attendance FROM attendances WHERE occasion_id = o.id AND user_id = $1), 'undecided')
	FROM occasions o JOIN users u ON u.id = o.created_by `

var isPublished = `o.status = 'approved' AND ` + member.IsVisible("u", "$1")

func (s *Service) scanOccasion(row pgx.CollectableRow) (api.Occasion, error) {
	var o api.Occasion
	var submitter member.Row
	err := row.Scan(&o.ID, &o.Type, &o.Title, &o.Date.Time, &o.City, &o.Hosts, &o.Time, &o.AfterPrayer, &o.Venue, &o.Note,
		&o.Status, &o.RejectionReason, &o.CreatedAt, &o.GoingCount, &o.MessageCount, &submitter, &o.Attendance)
	o.CreatedBy, o.Submitter = submitter.ID, s.Members.Present(submitter)
	return o, err
}

// queryOccasion returns an occasion that the viewer may see. lockClause ends the query.
func (s *Service) queryOccasion(ctx context.Context, q database.Querier, id uuid.UUID, lockClause string) (api.Occasion, error) {
	viewer := session.GetViewer(ctx)
	occasion, err := database.QueryOne(ctx, q, s.scanOccasion,
		selectOccasions+`WHERE o.id = $2 AND ($3 OR o.created_by = $1 OR `+isPublished+`) `+lockClause,
		viewer.UserID, id, viewer.IsAdmin())
	return occasion, apperror.ReplaceNoRows(err, "occasion %s does not exist", id)
}

func (s *Service) loadOccasion(ctx context.Context, id uuid.UUID) (api.Occasion, error) {
	return s.queryOccasion(ctx, s.DB, id, "")
}

func (s *Service) lockOccasion(ctx context.Context, tx *database.Tx, id uuid.UUID) (api.Occasion, error) {
	return s.queryOccasion(ctx, tx, id, "FOR NO KEY UPDATE OF o")
}

// changeOccasion calls change with the locked occasion, and returns the occasion as committed.
func (s *Service) changeOccasion(ctx context.Context, id uuid.UUID, change func(tx *database.Tx, occasion api.Occasion) error) (api.Occasion, error) {
	err := s.DB.Transact(ctx, func(tx *database.Tx) error {
		occasion, err := s.lockOccasion(ctx, tx, id)
		if err != nil {
			return err
		}
		return change(tx, occasion)
	})
	if err != nil {
		return api.Occasion{}, err
	}
	return s.loadOccasion(ctx, id)
}

// queryUpcoming leaves the type out of the SQL when it is nil, so that each form keeps its own plan.
func (s *Service) queryUpcoming(ctx context.Context, occasionType *api.OccasionType, key page.TimeKey, limit int) ([]api.Occasion, error) {
	if today := s.GetToday(); key.Time.Before(today) {
		key = page.TimeKey{Time: today}
	}
	condition, args := isPublished+` AND (o.date, o.id) > ($2, $3)`, []any{session.GetUserID(ctx), key.Time, key.ID, limit}
	if occasionType != nil {
		condition, args = condition+` AND o.type = $5`, append(args, occasionType)
	}
	return database.QueryRows(ctx, s.DB, s.scanOccasion, selectOccasions+`WHERE `+condition+` ORDER BY o.date, o.id LIMIT $4`, args...)
}

// ListUpcoming returns the nearest occasions, for Home.
func (s *Service) ListUpcoming(ctx context.Context, limit int) ([]api.Occasion, error) {
	return s.queryUpcoming(ctx, nil, page.OldestFirst, limit)
}

// ListOccasions returns a page of approved occasions from today on.
func (s *Service) ListOccasions(ctx context.Context, request api.ListOccasionsRequestObject) (api.ListOccasionsResponseObject, error) {
	getKey := func(occasion api.Occasion) page.TimeKey {
		return page.TimeKey{Time: occasion.Date.Time, ID: occasion.ID}
	}
	result, err := page.Load(request.Params.Cursor, page.OldestFirst, getKey, func(key page.TimeKey) ([]api.Occasion, error) {
		return s.queryUpcoming(ctx, request.Params.Type, key, page.QueryLimit)
	})
	return api.ListOccasions200JSONResponse(result), err
}

func getCreationKey(occasion api.Occasion) page.TimeKey {
	return page.TimeKey{Time: occasion.CreatedAt, ID: occasion.ID}
}

// ListMyOccasions returns a page of the viewer's submissions.
func (s *Service) ListMyOccasions(ctx context.Context, request api.ListMyOccasionsRequestObject) (api.ListMyOccasionsResponseObject, error) {
	result, err := page.Load(request.Params.Cursor, page.NewestFirst, getCreationKey, func(key page.TimeKey) ([]api.Occasion, error) {
		return database.QueryRows(ctx, s.DB, s.scanOccasion, selectOccasions+`
			WHERE o.created_by = $1 AND (o.created_at, o.id) < ($2, $3) ORDER BY o.created_at DESC, o.id DESC LIMIT $4`,
			session.GetUserID(ctx), key.Time, key.ID, page.QueryLimit)
	})
	return api.ListMyOccasions200JSONResponse(result), err
}

// GetOccasion returns one occasion.
func (s *Service) GetOccasion(ctx context.Context, request api.GetOccasionRequestObject) (api.GetOccasionResponseObject, error) {
	occasion, err := s.loadOccasion(ctx, request.ID)
	return api.GetOccasion200JSONResponse(occasion), err
}
