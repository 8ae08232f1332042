package moderation

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/member"
	"ezwa/server/internal/page"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/session"
)

// BlockUser hides the two members' content from each other.
func (s *Service) BlockUser(ctx context.Context, request api.BlockUserRequestObject) (api.BlockUserResponseObject, error) {
	block := platform.Block{BlockerID: session.GetUserID(ctx), BlockedID: request.ID}
	if err := refuseSelf(ctx, block.BlockedID); err != nil {
		return nil, err
	}
	return api.BlockUser204Response{}, s.DB.Transact(ctx, func(tx *database.Tx) error {
		if _, err := s.Members.Get(ctx, tx, block.BlockedID); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
			block.BlockerID, block.BlockedID, s.Clock.Now())
		if err != nil {
			return err
		}
		if err := s.Hub.SetHidden(ctx, tx, block.BlockerID, block.BlockedID, true); err != nil {
			return err
		}
		return s.OnBlock.Run(ctx, tx, block)
	})
}

// UnblockUser lifts the viewer's block. A block in the other direction stays.
func (s *Service) UnblockUser(ctx context.Context, request api.UnblockUserRequestObject) (api.UnblockUserResponseObject, error) {
	userID := session.GetUserID(ctx)
	return api.UnblockUser204Response{}, s.DB.Transact(ctx, func(tx *database.Tx) error {
		isStillHidden, err := database.QueryOne(ctx, tx, pgx.RowTo[bool], `
			WITH lifted AS (DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2)
			SELECT EXISTS (SELECT FROM blocks WHERE blocker_id = $2 AND blocked_id = $1)`, userID, request.ID)
		if err != nil || isStillHidden {
			return err
		}
		return s.Hub.SetHidden(ctx, tx, userID, request.ID, false)
	})
}

// ListBlockedMembers returns a page of the members whom the viewer has blocked.
func (s *Service) ListBlockedMembers(ctx context.Context, request api.ListBlockedMembersRequestObject) (api.ListBlockedMembersResponseObject, error) {
	scan := func(row pgx.CollectableRow) (blocked api.BlockedMember, err error) {
		var summary member.Row
		err = row.Scan(&summary, &blocked.BlockedAt)
		blocked.Member = s.Members.Present(summary)
		return blocked, err
	}
	getKey := func(blocked api.BlockedMember) page.TimeKey {
		return page.TimeKey{Time: blocked.BlockedAt, ID: blocked.Member.ID}
	}
	result, err := page.Load(request.Params.Cursor, page.NewestFirst, getKey, func(key page.TimeKey) ([]api.BlockedMember, error) {
		return database.QueryRows(ctx, s.DB, scan, `
			SELECT `+member.Select("u")+`, b.created_at FROM blocks b JOIN users u ON u.id = b.blocked_id
			WHERE b.blocker_id = $1 AND (b.created_at, b.blocked_id) < ($2, $3)
			ORDER BY b.created_at DESC, b.blocked_id DESC LIMIT $4`, session.GetUserID(ctx), key.Time, key.ID, page.QueryLimit)
	})
	return api.ListBlockedMembers200JSONResponse(result), err
}

func refuseSelf(ctx context.Context, userID uuid.UUID) error {
	if userID == session.GetUserID(ctx) {
		return apperror.Invalid("id", api.ErrorCodeCannotTargetSelf, "user %s is the viewer", userID)
	}
	return nil
}
