package occasion

import (
	"context"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/notification"
	"ezwa/server/internal/page"
	"ezwa/server/internal/session"
	"ezwa/server/internal/text"
)

var (
	approvedKind = notification.Kind{
		Type: "occasion_approved", Category: api.NotificationCategoryRequests, TargetType: api.TargetTypeOccasion,
		ArabicTitle: "اعتُمدت مناسبتك", EnglishTitle: "Your occasion was approved",
	}
	rejectedKind = notification.Kind{
		Type: "occasion_rejected", Category: api.NotificationCategoryRequests, TargetType: api.TargetTypeOccasion,
		ArabicTitle: "لم تُعتمد مناسبتك", EnglishTitle: "Your occasion was not approved",
	}
	publishedKind = notification.Kind{
		Type: "occasion_published", Category: api.NotificationCategoryOccasions, TargetType: api.TargetTypeOccasion,
		ArabicTitle: "مناسبة جديدة", EnglishTitle: "New occasion",
	}
)

// ListPendingOccasions returns a page of the admins' queue.
func (s *Service) ListPendingOccasions(ctx context.Context, request api.ListPendingOccasionsRequestObject) (api.ListPendingOccasionsResponseObject, error) {
	result, err := page.Load(request.Params.Cursor, page.OldestFirst, getCreationKey, func(key page.TimeKey) ([]api.Occasion, error) {
		return database.QueryRows(ctx, s.DB, s.scanOccasion, selectOccasions+`
			WHERE o.status = 'pending' AND (o.created_at, o.id) > ($2, $3) ORDER BY o.created_at, o.id LIMIT $4`,
			session.GetUserID(ctx), key.Time, key.ID, page.QueryLimit)
	})
	return api.ListPendingOccasions200JSONResponse(result), err
}

// ApproveOccasion publishes a pending occasion, and notifies its submitter and the tribe.
func (s *Service) ApproveOccasion(ctx context.Context, request api.ApproveOccasionRequestObject) (api.ApproveOccasionResponseObject, error) {
	occasion, err := s.changeOccasion(ctx, request.ID, func(tx *database.Tx, occasion api.Occasion) error {
		if err := requirePending(occasion); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `UPDATE occasions SET status = 'approved', remind_at = $2 WHERE id = $1`,
			occasion.ID, s.getReminderTime(occasion.Date.Time))
		if err != nil {
			return err
		}
		announcement := notification.Notification{Kind: publishedKind, TargetID: occasion.ID, ActorID: &occasion.CreatedBy, Body: occasion.Title}
		if err := s.Notifier.NotifyEveryone(ctx, tx, announcement); err != nil {
			return err
		}
		occasion.Status = api.OccasionStatusApproved
		return s.recordDecision(ctx, tx, occasion, api.AuditActionOccasionApproved, approvedKind, occasion.Title)
	})
	return api.ApproveOccasion200JSONResponse(occasion), err
}

// RejectOccasion returns a pending occasion to its submitter with a reason.
func (s *Service) RejectOccasion(ctx context.Context, request api.RejectOccasionRequestObject) (api.RejectOccasionResponseObject, error) {
	reason := request.Body.Reason
	var form text.Form
	form.CleanParagraphs("reason", &reason, 1, 300)
	if err := form.Err(); err != nil {
		return nil, err
	}
	occasion, err := s.changeOccasion(ctx, request.ID, func(tx *database.Tx, occasion api.Occasion) error {
		if err := requirePending(occasion); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `UPDATE occasions SET status = 'rejected', rejection_reason = $2 WHERE id = $1`, occasion.ID, reason); err != nil {
			return err
		}
		return s.recordDecision(ctx, tx, occasion, api.AuditActionOccasionRejected, rejectedKind, reason)
	})
	return api.RejectOccasion200JSONResponse(occasion), err
}

func requirePending(occasion api.Occasion) error {
	if occasion.Status != api.OccasionStatusPending {
		return apperror.Conflict(api.ErrorCodeOccasionNotPending, "occasion %s has status %q", occasion.ID, occasion.Status)
	}
	return nil
}

func (s *Service) recordDecision(
	ctx context.Context, tx *database.Tx, occasion api.Occasion, action api.AuditAction, kind notification.Kind, body string,
) error {
	if err := s.Audit.Record(ctx, tx, action, occasion.ID, occasion.Title); err != nil {
		return err
	}
	if err := s.Notifier.Notify(ctx, tx, notification.Notification{Kind: kind, TargetID: occasion.ID, Body: body}, occasion.CreatedBy); err != nil {
		return err
	}
	return s.publishChange(ctx, tx, occasion)
}
