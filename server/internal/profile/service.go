// Package profile serves members' profiles and follows.
package profile

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/member"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/session"
)

// branchPathLength is the length of a path from the root to a branch.
const branchPathLength = 2

// Service implements the profile and follow routes.
type Service struct {
	*platform.Platform
}

// NewService registers the hooks that remove follows.
func NewService(p *platform.Platform) *Service {
	p.OnBlock.Add(deleteFollowsAcrossBlock)
	p.OnAccountDeletion.Add(deleteFollowsOfMember)
	return &Service{Platform: p}
}

// GetProfile returns what the viewer may see of a member.
func (s *Service) GetProfile(ctx context.Context, request api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	viewer := session.GetViewer(ctx)
	profile, viewerPathIDs, err := s.loadProfile(ctx, viewer, request.ID)
	if err != nil {
		return nil, err
	}

	switch {
	case request.ID == viewer.UserID:
		// Members see all of their own profile.
	case profile.IsBlocked:
		profile = api.Profile{Member: profile.Member, TreePath: api.TreePath{}, IsBlocked: true}
	case profile.ShowInTree:
		profile.CommonNode = findCommonNode(profile.TreePath, viewerPathIDs)
	default:
		profile.TreePath = profile.TreePath[:min(len(profile.TreePath), branchPathLength)]
	}
	return api.GetProfile200JSONResponse(profile), nil
}

// loadProfile also returns the profile of a member whom the viewer blocked, so that they can unblock.
func (s *Service) loadProfile(ctx context.Context, viewer session.Viewer, userID uuid.UUID) (profile api.Profile, viewerPathIDs []uuid.UUID, err error) {
	var row member.Row
	err = s.DB.QueryRow(ctx, `
		SELECT `+member.Select("u")+`, u.lineage, u.show_in_tree, get_tree_path(u.branch_node_id),
			(SELECT count(*) FROM follows WHERE followee_id = u.id),
			(SELECT count(*) FROM follows WHERE follower_id = u.id),
			EXISTS (SELECT FROM follows WHERE follower_id = $1 AND followee_id = u.id),
			EXISTS (SELECT FROM follows WHERE follower_id = u.id AND followee_id = $1),
			own_block.blocked_id IS NOT NULL,
			(SELECT get_tree_path_ids(branch_node_id) FROM users WHERE id = $1)
		FROM users u
		LEFT JOIN blocks own_block ON own_block.blocker_id = $1 AND own_block.blocked_id = u.id
		WHERE u.id = $2 AND (`+member.IsVisible("u", "$1")+`
			OR (u.status = 'active' AND own_block.blocked_id IS NOT NULL)
			OR (u.status IN ('pending', 'banned') AND $3))`,
		viewer.UserID, userID, viewer.IsAdmin(),
	).Scan(&row, &profile.Lineage, &profile.ShowInTree, &profile.TreePath, &profile.FollowerCount, &profile.FollowingCount,
		&profile.IsFollowing, &profile.IsFollower, &profile.IsBlocked, &viewerPathIDs)
	profile.Member = s.Members.Present(row)
	return profile, viewerPathIDs, apperror.ReplaceNoRows(err, "user %s does not exist", userID)
}

// findCommonNode returns the deepest node of path that is also in otherPathIDs, or nil.
func findCommonNode(path api.TreePath, otherPathIDs []uuid.UUID) *api.TreePathNode {
	for _, node := range slices.Backward(path) {
		if slices.Contains(otherPathIDs, node.ID) {
			return &node
		}
	}
	return nil
}
