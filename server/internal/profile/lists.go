package profile

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/database"
	"ezwa/server/internal/member"
	"ezwa/server/internal/page"
	"ezwa/server/internal/session"
)

// ListedMemberColumns selects an api.ListedMember from the users row u for the viewer $1.
var ListedMemberColumns = member.Select("u") + `, u.lineage,
	EXISTS (SELECT FROM follows WHERE follower_id = $1 AND followee_id = u.id)`

// ScanListedMember scans ListedMemberColumns, and any further columns into extraTargets.
func ScanListedMember(members *member.Presenter, result pgx.CollectableRow, extraTargets ...any) (api.ListedMember, error) {
	var listed api.ListedMember
	var row member.Row
	err := result.Scan(append([]any{&row, &listed.Lineage, &listed.IsFollowing}, extraTargets...)...)
	listed.Member = members.Present(row)
	return listed, err
}

// ListFollowers returns the members who follow a member.
func (s *Service) ListFollowers(ctx context.Context, request api.ListFollowersRequestObject) (api.ListFollowersResponseObject, error) {
	result, err := s.listFollows(ctx, request.ID, request.Params.Cursor, "followee_id", "follower_id")
	return api.ListFollowers200JSONResponse(result), err
}

// ListFollowing returns the members whom a member follows.
func (s *Service) ListFollowing(ctx context.Context, request api.ListFollowingRequestObject) (api.ListFollowingResponseObject, error) {
	result, err := s.listFollows(ctx, request.ID, request.Params.Cursor, "follower_id", "followee_id")
	return api.ListFollowing200JSONResponse(result), err
}

type followRow struct {
	listed     api.ListedMember
	followedAt time.Time
}

// listFollows lists the members in listedColumn of the follows whose ownerColumn is userID.
func (s *Service) listFollows(ctx context.Context, userID uuid.UUID, cursor *string, ownerColumn, listedColumn string) (api.ListedMemberPage, error) {
	if err := requireVisibleMember(ctx, s.DB, userID); err != nil {
		return api.ListedMemberPage{}, err
	}
	scanRow := func(result pgx.CollectableRow) (row followRow, err error) {
		row.listed, err = ScanListedMember(s.Members, result, &row.followedAt)
		return row, err
	}
	getKey := func(row followRow) page.TimeKey { return page.TimeKey{Time: row.followedAt, ID: row.listed.Member.ID} }

	result, err := page.Load(cursor, page.NewestFirst, getKey, func(key page.TimeKey) ([]followRow, error) {
		return database.QueryRows(ctx, s.DB, scanRow, `
			SELECT `+ListedMemberColumns+`, f.created_at
			FROM follows f JOIN users u ON u.id = f.`+listedColumn+`
			WHERE f.`+ownerColumn+` = $2 AND (f.created_at, f.`+listedColumn+`) < ($3, $4) AND `+member.IsVisible("u", "$1")+`
			ORDER BY f.created_at DESC, f.`+listedColumn+` DESC LIMIT $5`,
			session.GetUserID(ctx), userID, key.Time, key.ID, page.QueryLimit)
	})
	items := make([]api.ListedMember, len(result.Items))
	for index, row := range result.Items {
		items[index] = row.listed
	}
	return api.ListedMemberPage{Items: items, NextCursor: result.NextCursor}, err
}
