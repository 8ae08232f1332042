package tree

import (
	"context"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/notification"
	"ezwa/server/internal/page"
	"ezwa/server/internal/text"
)

const maxReasonLength = 300

var (
	linkApprovedKind     = newDecisionKind("tree_link_approved", "تم ربطك بشجرة القبيلة", "You are now linked in the family tree")
	proposalApprovedKind = newDecisionKind("tree_proposal_approved", "اعتُمد اقتراحك للشجرة", "Your tree proposal was approved")
	requestRejectedKind  = newDecisionKind("tree_request_rejected", "لم يُعتمد طلبك في الشجرة", "Your tree request was declined")
)

func newDecisionKind(notificationType, arabicTitle, englishTitle string) notification.Kind {
	return notification.Kind{
		Type: notificationType, Category: api.NotificationCategoryRequests, TargetType: api.TargetTypeTreeNode,
		ArabicTitle: arabicTitle, EnglishTitle: englishTitle,
	}
}

// ListPendingTreeRequests returns the admins' queue.
func (s *Service) ListPendingTreeRequests(ctx context.Context, request api.ListPendingTreeRequestsRequestObject) (api.ListPendingTreeRequestsResponseObject, error) {
	result, err := page.Load(request.Params.Cursor, page.OldestFirst, getRequestKey, func(key page.TimeKey) ([]api.TreeRequest, error) {
		return database.QueryRows(ctx, s.DB, s.scanRequest,
			selectRequests+`WHERE r.status = 'pending' AND (r.created_at, r.id) > ($1, $2) ORDER BY r.created_at, r.id LIMIT $3`,
			key.Time, key.ID, page.QueryLimit)
	})
	return api.ListPendingTreeRequests200JSONResponse(result), err
}

// ApproveTreeRequest applies a request to the tree as it is now, and notifies its member.
func (s *Service) ApproveTreeRequest(ctx context.Context, request api.ApproveTreeRequestRequestObject) (api.ApproveTreeRequestResponseObject, error) {
	return api.ApproveTreeRequest204Response{}, s.editTree(ctx, func(tx *database.Tx) error {
		pending, err := s.decideRequest(ctx, tx, request.ID, api.TreeRequestStatusApproved, "")
		if err != nil {
			return err
		}
		nodeID, err := s.applyRequest(ctx, tx, pending)
		if err != nil {
			return err
		}
		kind := proposalApprovedKind
		if pending.Kind == api.TreeRequestKindLink {
			kind = linkApprovedKind
		}
		subject := getRequestSubject(pending)
		if err := s.Audit.Record(ctx, tx, api.AuditActionTreeRequestApproved, pending.ID, subject); err != nil {
			return err
		}
		return s.Notifier.Notify(ctx, tx, notification.Notification{Kind: kind, TargetID: nodeID, Body: subject}, pending.UserID)
	})
}

// RejectTreeRequest declines a request, and notifies its member with the reason.
func (s *Service) RejectTreeRequest(ctx context.Context, request api.RejectTreeRequestRequestObject) (api.RejectTreeRequestResponseObject, error) {
	var reason string
	if request.Body.Reason != nil {
		reason = *request.Body.Reason
	}
	var form text.Form
	form.CleanParagraphs("reason", &reason, 0, maxReasonLength)
	if err := form.Err(); err != nil {
		return nil, err
	}

	return api.RejectTreeRequest204Response{}, s.DB.Transact(ctx, func(tx *database.Tx) error {
		pending, err := s.decideRequest(ctx, tx, request.ID, api.TreeRequestStatusRejected, reason)
		if err != nil {
			return err
		}
		body := getRequestSubject(pending)
		if err := s.Audit.Record(ctx, tx, api.AuditActionTreeRequestRejected, pending.ID, body); err != nil {
			return err
		}
		if reason != "" {
			body += ": " + reason
		}
		return s.Notifier.Notify(ctx, tx, notification.Notification{Kind: requestRejectedKind, TargetID: pending.NodeID, Body: body}, pending.UserID)
	})
}

// decideRequest takes a pending request off the queue, and returns it as it was.
func (s *Service) decideRequest(
	ctx context.Context, tx *database.Tx, requestID uuid.UUID, status api.TreeRequestStatus, reason string,
) (api.TreeRequest, error) {
	request, err := database.QueryOne(ctx, tx, s.scanRequest, selectRequests+`WHERE r.id = $1 FOR UPDATE OF r`, requestID)
	if err != nil {
		return request, apperror.ReplaceNoRows(err, "tree request %s does not exist", requestID)
	}
	if request.Status != api.TreeRequestStatusPending {
		return request, apperror.Conflict(api.ErrorCodeTreeRequestNotPending, "tree request %s has status %q", requestID, request.Status)
	}
	if _, err := tx.Exec(ctx, `UPDATE tree_requests SET status = $2, rejection_reason = $3 WHERE id = $1`, requestID, status, reason); err != nil {
		return request, err
	}
	return request, s.AdminQueues.PublishChange(ctx, tx)
}

// applyRequest returns the node that the member was linked to, or that was added or corrected.
func (s *Service) applyRequest(ctx context.Context, tx *database.Tx, request api.TreeRequest) (uuid.UUID, error) {
	switch request.Kind {
	case api.TreeRequestKindLink:
		return request.NodeID, s.setLink(ctx, tx, request.UserID, &request.NodeID)
	case api.TreeRequestKindAddition:
		nodeID := uuid.New()
		return nodeID, insertNode(ctx, tx, nodeID, request.NodeID, request.Name)
	default:
		update := api.TreeNodeUpdate{Name: &request.Name}
		if path := request.NewParentPath; len(path) > 0 {
			update.ParentID = &path[len(path)-1].ID
		}
		_, err := updateNode(ctx, tx, request.NodeID, update)
		return request.NodeID, err
	}
}

// getRequestSubject returns the name of the node that a request concerns.
func getRequestSubject(request api.TreeRequest) string {
	if request.Kind == api.TreeRequestKindLink {
		return request.Path[len(request.Path)-1].Name
	}
	return request.Name
}
