package tree

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/idempotency"
	"ezwa/server/internal/member"
	"ezwa/server/internal/page"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/session"
)

var (
	requestLimit = ratelimit.Rule{Name: "tree request", MaxCount: 30, Window: time.Hour}

	selectRequests = `
		SELECT r.id, r.kind, r.status, r.node_id, ` + member.Select("u") + `, u.lineage, get_tree_path(r.node_id),
			r.name, get_tree_path(r.new_parent_id), r.note, r.rejection_reason, r.created_at
		FROM tree_requests r JOIN users u ON u.id = r.user_id `
)

func (s *Service) scanRequest(result pgx.CollectableRow) (request api.TreeRequest, err error) {
	var row member.Row
	err = result.Scan(&request.ID, &request.Kind, &request.Status, &request.NodeID, &row, &request.Lineage, &request.Path,
		&request.Name, &request.NewParentPath, &request.Note, &request.RejectionReason, &request.CreatedAt)
	request.UserID, request.Member = row.ID, s.Members.Present(row)
	return request, err
}

func getRequestKey(request api.TreeRequest) page.TimeKey {
	return page.TimeKey{Time: request.CreatedAt, ID: request.ID}
}

// createRequest runs insert once for each idempotency key, and returns the request that it inserted.
func (s *Service) createRequest(
	ctx context.Context, idempotencyKey *string, input any, insert func(tx *database.Tx, id uuid.UUID) error,
) (api.TreeRequest, error) {
	userID := session.GetUserID(ctx)
	if err := s.Limiter.Check(ctx, requestLimit, userID); err != nil {
		return api.TreeRequest{}, err
	}
	requestID, err := idempotency.Create(ctx, s.DB, idempotencyKey, input, func(tx *database.Tx, id uuid.UUID) error {
		// The lock keeps the node from being deleted, and serialises one member's requests.
		if err := lockTree(ctx, tx); err != nil {
			return err
		}
		if err := insert(tx, id); err != nil {
			return err
		}
		return s.AdminQueues.PublishChange(ctx, tx)
	})
	if err != nil {
		return api.TreeRequest{}, err
	}
	request, err := database.QueryOne(ctx, s.DB, s.scanRequest, selectRequests+`WHERE r.id = $1`, requestID)
	return request, apperror.ReplaceNoRows(err, "tree request %s was withdrawn", requestID)
}

// CreateTreeLinkRequest asks the admins to link the viewer to a node.
func (s *Service) CreateTreeLinkRequest(ctx context.Context, request api.CreateTreeLinkRequestRequestObject) (api.CreateTreeLinkRequestResponseObject, error) {
	userID, nodeID := session.GetUserID(ctx), request.Body.NodeID
	created, err := s.createRequest(ctx, request.Params.IdempotencyKey, request, func(tx *database.Tx, id uuid.UUID) error {
		if err := validateLink(ctx, tx, userID, nodeID); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `DELETE FROM tree_requests WHERE user_id = $1 AND kind = 'link' AND status = 'pending'`, userID); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `INSERT INTO tree_requests (id, user_id, kind, node_id, created_at) VALUES ($1, $2, 'link', $3, $4)`,
			id, userID, nodeID, s.Clock.Now())
		return err
	})
	return api.CreateTreeLinkRequest201JSONResponse(created), err
}

func validateLink(ctx context.Context, q database.Querier, userID, nodeID uuid.UUID) error {
	node, err := getNode(ctx, q, nodeID)
	if err != nil {
		return err
	}
	if node.Level == api.TreeLevelTribe {
		return apperror.Invalid("nodeId", api.ErrorCodeTreeWrongLevel, "node %s is the root; link to a branch, sub-clan or family", nodeID)
	}
	isLinked, err := database.QueryOne(ctx, q, pgx.RowTo[bool],
		`SELECT EXISTS (SELECT FROM users WHERE id = $1 AND branch_node_id = $2)`, userID, nodeID)
	if err == nil && isLinked {
		return apperror.Conflict(api.ErrorCodeTreeAlreadyLinked, "user %s is already linked to node %s", userID, nodeID)
	}
	return err
}

// WithdrawTreeRequest deletes the viewer's pending request.
func (s *Service) WithdrawTreeRequest(ctx context.Context, request api.WithdrawTreeRequestRequestObject) (api.WithdrawTreeRequestResponseObject, error) {
	return api.WithdrawTreeRequest204Response{}, s.DB.Transact(ctx, func(tx *database.Tx) error {
		deleted, err := tx.Exec(ctx, `DELETE FROM tree_requests WHERE id = $1 AND user_id = $2 AND status = 'pending'`,
			request.ID, session.GetUserID(ctx))
		if err != nil {
			return err
		}
		if deleted.RowsAffected() == 0 {
			return apperror.NotFound("the viewer has no pending tree request %s", request.ID)
		}
		return s.AdminQueues.PublishChange(ctx, tx)
	})
}

// ListMyTreeRequests returns the viewer's requests.
func (s *Service) ListMyTreeRequests(ctx context.Context, request api.ListMyTreeRequestsRequestObject) (api.ListMyTreeRequestsResponseObject, error) {
	result, err := page.Load(request.Params.Cursor, page.NewestFirst, getRequestKey, func(key page.TimeKey) ([]api.TreeRequest, error) {
		return database.QueryRows(ctx, s.DB, s.scanRequest,
			selectRequests+`WHERE r.user_id = $1 AND (r.created_at, r.id) < ($2, $3) ORDER BY r.created_at DESC, r.id DESC LIMIT $4`,
			session.GetUserID(ctx), key.Time, key.ID, page.QueryLimit)
	})
	return api.ListMyTreeRequests200JSONResponse(result), err
}

// DeleteTreeLink unlinks the viewer from the tree, which needs no approval.
func (s *Service) DeleteTreeLink(ctx context.Context, _ api.DeleteTreeLinkRequestObject) (api.DeleteTreeLinkResponseObject, error) {
	return api.DeleteTreeLink204Response{}, s.editTree(ctx, func(tx *database.Tx) error {
		return s.setLink(ctx, tx, session.GetUserID(ctx), nil)
	})
}

func (s *Service) setLink(ctx context.Context, tx *database.Tx, userID uuid.UUID, nodeID *uuid.UUID) error {
	if _, err := tx.Exec(ctx, `UPDATE users SET branch_node_id = $2 WHERE id = $1`, userID, nodeID); err != nil {
		return err
	}
	return s.Hub.PublishOnCommit(ctx, tx, realtime.Event{
		Channel: realtime.GetUserChannel(userID), Type: "me.changed", Payload: api.ResourceReference{ID: userID},
	})
}
