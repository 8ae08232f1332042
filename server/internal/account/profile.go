package account

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/database"
	"ezwa/server/internal/member"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/session"
	"ezwa/server/internal/text"
	"ezwa/server/internal/wordfilter"
)

var userColumns = member.Select("users") + `, phone, role, status, branch_node_id, show_in_tree, lineage,
	is_banned, terms_accepted_at IS NOT NULL, language, created_at`

func (s *Service) scanUser(row pgx.CollectableRow) (api.User, error) {
	var user api.User
	var summary member.Row
	err := row.Scan(&summary, &user.Phone, &user.Role, &user.Status, &user.BranchNodeID, &user.ShowInTree, &user.Lineage,
		&user.Banned, &user.HasAcceptedTerms, &user.Language, &user.CreatedAt)
	public := s.Members.Present(summary)
	user.ID, user.DisplayName, user.AvatarURL = public.ID, public.DisplayName, public.AvatarURL
	user.IsPlus, user.PlusExpiresAt, user.Reputation = public.IsPlus, summary.PlusExpiresAt, public.Reputation
	return user, err
}

// LoadUser returns a member's own view of their account.
func (s *Service) LoadUser(ctx context.Context, q database.Querier, userID uuid.UUID) (api.User, error) {
	return database.QueryOne(ctx, q, s.scanUser, `SELECT `+userColumns+` FROM users WHERE id = $1`, userID)
}

// NewChangedEvent tells a member's app to fetch their account again.
func NewChangedEvent(userID uuid.UUID) realtime.Event {
	return realtime.Event{Channel: realtime.GetUserChannel(userID), Type: "me.changed", Payload: api.ResourceReference{ID: userID}}
}

// GetMe returns the viewer's account.
func (s *Service) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	user, err := s.LoadUser(ctx, s.DB, session.GetUserID(ctx))
	return api.GetMe200JSONResponse(user), err
}

// UpdateMe changes the fields that the request holds.
func (s *Service) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	viewer, input := session.GetViewer(ctx), request.Body
	if err := refuseBanned(viewer); err != nil {
		return nil, err
	}
	var form text.Form
	form.CleanLine("displayName", input.DisplayName, 2, 30)
	form.CleanLine("lineage", input.Lineage, 0, 120)
	if err := wordfilter.Validate(ctx, s.DB, &form); err != nil {
		return nil, err
	}
	var user api.User
	err := s.DB.Transact(ctx, func(tx *database.Tx) (err error) {
		user, err = database.QueryOne(ctx, tx, s.scanUser, `
			UPDATE users SET
				display_name = coalesce($2, display_name), lineage = coalesce($3, lineage),
				show_in_tree = coalesce($4, show_in_tree), language = coalesce($5, language),
				app_version = coalesce($6, app_version),
				terms_accepted_at = coalesce(terms_accepted_at, CASE WHEN $7 THEN $8::timestamptz END)
			WHERE id = $1 AND deleted_at IS NULL RETURNING `+userColumns,
			viewer.UserID, input.DisplayName, input.Lineage, input.ShowInTree, input.Language, input.AppVersion,
			input.AcceptTerms, s.Clock.Now())
		if err != nil || user.Status != api.UserStatusPending {
			return err
		}
		return s.AdminQueues.PublishChange(ctx, tx)
	})
	return api.UpdateMe200JSONResponse(user), err
}

// refuseBanned guards the routes that are open to a member of any status but change their profile.
func refuseBanned(viewer session.Viewer) error {
	if viewer.Status == api.UserStatusBanned {
		return viewer.RequireActive()
	}
	return nil
}
