package tree

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/session"
	"ezwa/server/internal/text"
	"ezwa/server/internal/wordfilter"
)

const (
	maxNoteLength           = 300
	maxPendingProposalCount = 10
)

// CreateTreeProposal asks the admins to add a node, or to rename or move one.
func (s *Service) CreateTreeProposal(ctx context.Context, request api.CreateTreeProposalRequestObject) (api.CreateTreeProposalResponseObject, error) {
	input, userID := request.Body, session.GetUserID(ctx)
	var form text.Form
	if err := cleanName(&form, &input.Name); err != nil {
		return nil, err
	}
	form.CleanParagraphs("note", input.Note, 0, maxNoteLength)
	if err := wordfilter.Validate(ctx, s.DB, &form); err != nil {
		return nil, err
	}

	created, err := s.createRequest(ctx, request.Params.IdempotencyKey, request, func(tx *database.Tx, id uuid.UUID) error {
		if err := requireProposalCapacity(ctx, tx, userID); err != nil {
			return err
		}
		newParentID, err := validateProposal(ctx, tx, *input)
		if err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `
			INSERT INTO tree_requests (id, user_id, kind, node_id, name, new_parent_id, note, created_at)
			VALUES ($1, $2, $3, $4, $5, $6, coalesce($7, ''), $8)`,
			id, userID, input.Kind, input.NodeID, input.Name, newParentID, input.Note, s.Clock.Now())
		return err
	})
	return api.CreateTreeProposal201JSONResponse(created), err
}

func requireProposalCapacity(ctx context.Context, q database.Querier, userID uuid.UUID) error {
	pendingCount, err := database.QueryOne(ctx, q, pgx.RowTo[int],
		`SELECT count(*) FROM tree_requests WHERE user_id = $1 AND kind <> 'link' AND status = 'pending'`, userID)
	if err == nil && pendingCount >= maxPendingProposalCount {
		return apperror.Conflict(api.ErrorCodeTreeTooManyProposals, "user %s has %d pending proposals", userID, pendingCount)
	}
	return err
}

// validateProposal applies the rules of an admin's edit, so that the member learns of a problem at
// once. It returns the new parent if the proposal moves a node.
func validateProposal(ctx context.Context, q database.Querier, input api.TreeProposalInput) (newParentID *uuid.UUID, err error) {
	if input.Kind == api.TreeProposalKindAddition {
		_, err := validateAddition(ctx, q, input.NodeID, input.Name)
		return nil, err
	}

	node, err := getNode(ctx, q, input.NodeID)
	if err != nil {
		return nil, err
	}
	corrected, err := validateUpdate(ctx, q, node, api.TreeNodeUpdate{Name: &input.Name, ParentID: input.ParentID})
	switch {
	case err != nil:
		return nil, err
	case isMoved(node, corrected):
		return corrected.ParentID, nil
	case corrected.Name == node.Name:
		return nil, apperror.Invalid("name", api.ErrorCodeTreeProposalUnchanged, "the correction changes nothing in node %s", node.ID)
	default:
		return nil, nil
	}
}
