// Package tree serves the family tree: browsing, members' requests, admins' edits, import and export.
package tree

import (
	"context"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/adminqueue"
	"ezwa/server/internal/database"
	"ezwa/server/internal/platform"
)

// levels lists the levels from the root down.
var levels = []api.TreeLevel{api.TreeLevelTribe, api.TreeLevelBranch, api.TreeLevelSubclan, api.TreeLevelFamily}

// Service implements the tree routes.
type Service struct {
	*platform.Platform
}

// NewService registers the admin queue and the hooks that remove a member's requests.
func NewService(p *platform.Platform) *Service {
	service := &Service{Platform: p}
	p.AdminQueues.Register(adminqueue.Queue{
		Name: "tree", Label: "طلبات الشجرة", CountQuery: `SELECT count(*) FROM tree_requests WHERE status = 'pending'`,
	})
	p.OnBan.Add(service.deletePendingRequests)
	p.OnAccountDeletion.Add(service.deleteAllRequests)
	return service
}

func (s *Service) deletePendingRequests(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	deleted, err := tx.Exec(ctx, `DELETE FROM tree_requests WHERE user_id = $1 AND status = 'pending'`, userID)
	if err != nil || deleted.RowsAffected() == 0 {
		return err
	}
	return s.AdminQueues.PublishChange(ctx, tx)
}

func (s *Service) deleteAllRequests(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	if err := s.deletePendingRequests(ctx, tx, userID); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `DELETE FROM tree_requests WHERE user_id = $1`, userID)
	return err
}

// editTree runs edit in a transaction that holds the lock on the tree's shape and counts.
func (s *Service) editTree(ctx context.Context, edit func(tx *database.Tx) error) error {
	return s.DB.Transact(ctx, func(tx *database.Tx) error {
		if err := lockTree(ctx, tx); err != nil {
			return err
		}
		return edit(tx)
	})
}

func lockTree(ctx context.Context, tx *database.Tx) error {
	_, err := tx.Exec(ctx, `SELECT lock_tree()`)
	return err
}
