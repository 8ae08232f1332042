package occasion

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/idempotency"
	"ezwa/server/internal/notification"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/session"
	"ezwa/server/internal/text"
	"ezwa/server/internal/wordfilter"
)

var submissionLimit = ratelimit.Rule{Name: "occasions", MaxCount: 60, Window: time.Hour}

// cleanInput also turns absent optional text into empty text.
func (s *Service) cleanInput(ctx context.Context, input *api.OccasionInput) error {
	input.Time, input.Venue, input.Note = cmp.Or(input.Time, new("")), cmp.Or(input.Venue, new("")), cmp.Or(input.Note, new(""))
	var form text.Form
	form.CleanLine("title", &input.Title, 1, 120)
	form.CleanLine("city", &input.City, 1, 60)
	form.CleanLine("hosts", &input.Hosts, 1, 200)
	form.CleanLine("venue", input.Venue, 0, 120)
	form.CleanParagraphs("note", input.Note, 0, 500)
	return wordfilter.Validate(ctx, s.DB, &form)
}

func (s *Service) requireFutureDate(date time.Time) error {
	if date.Before(s.GetToday()) {
		return apperror.Invalid("date", api.ErrorCodeDateInPast, "Date must be today or later")
	}
	return nil
}

func requireSubmitterOrAdmin(viewer session.Viewer, occasion api.Occasion) error {
	if occasion.CreatedBy != viewer.UserID && !viewer.IsAdmin() {
		return apperror.Forbidden(api.ErrorCodeForbidden, "occasion %s belongs to another member", occasion.ID)
	}
	return nil
}

// CreateOccasion puts an occasion in the admins' queue.
func (s *Service) CreateOccasion(ctx context.Context, request api.CreateOccasionRequestObject) (api.CreateOccasionResponseObject, error) {
	userID, input := session.GetUserID(ctx), request.Body
	if err := s.cleanInput(ctx, input); err != nil {
		return nil, err
	}
	if err := s.Limiter.Check(ctx, submissionLimit, userID); err != nil {
		return nil, err
	}
	id, err := idempotency.Create(ctx, s.DB, request.Params.IdempotencyKey, request, func(tx *database.Tx, id uuid.UUID) error {
		if err := s.requireFutureDate(input.Date.Time); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `
			INSERT INTO occasions (id, type, title, date, city, hosts, time, after_prayer, venue, note, created_by, created_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)`,
			id, input.Type, input.Title, input.Date.Time, input.City, input.Hosts, input.Time, input.AfterPrayer,
			input.Venue, input.Note, userID, s.Clock.Now())
		if err != nil {
			return err
		}
		return s.publishChange(ctx, tx, api.Occasion{ID: id, CreatedBy: userID, Status: api.OccasionStatusPending})
	})
	if err != nil {
		return nil, err
	}
	occasion, err := s.loadOccasion(ctx, id)
	return api.CreateOccasion201JSONResponse(occasion), err
}

// UpdateOccasion corrects an occasion. A rejected one returns to the queue.
func (s *Service) UpdateOccasion(ctx context.Context, request api.UpdateOccasionRequestObject) (api.UpdateOccasionResponseObject, error) {
	viewer, input := session.GetViewer(ctx), request.Body
	if err := s.cleanInput(ctx, input); err != nil {
		return nil, err
	}
	occasion, err := s.changeOccasion(ctx, request.ID, func(tx *database.Tx, occasion api.Occasion) error {
		if err := s.checkCorrection(viewer, occasion, input.Date.Time); err != nil {
			return err
		}
		if err := s.applyCorrection(ctx, tx, occasion.ID, input); err != nil {
			return err
		}
		if viewer.IsAdmin() {
			if err := s.Audit.Record(ctx, tx, api.AuditActionOccasionEdited, occasion.ID, input.Title); err != nil {
				return err
			}
		}
		return s.publishChange(ctx, tx, occasion)
	})
	return api.UpdateOccasion200JSONResponse(occasion), err
}

func (s *Service) checkCorrection(viewer session.Viewer, occasion api.Occasion, date time.Time) error {
	if err := requireSubmitterOrAdmin(viewer, occasion); err != nil {
		return err
	}
	isApproved := occasion.Status == api.OccasionStatusApproved
	if isApproved && !viewer.IsAdmin() {
		return apperror.Conflict(api.ErrorCodeOccasionAlreadyApproved, "occasion %s is approved, so only an admin may correct it", occasion.ID)
	}
	if isApproved && date.Equal(occasion.Date.Time) {
		return nil
	}
	return s.requireFutureDate(date)
}

func (s *Service) applyCorrection(ctx context.Context, tx *database.Tx, id uuid.UUID, input *api.OccasionInput) error {
	_, err := tx.Exec(ctx, `
		UPDATE occasions SET
			type = $2, title = $3, date = $4, city = $5, hosts = $6, time = $7, after_prayer = $8, venue = $9, note = $10,
			rejection_reason = '', status = CASE status WHEN 'rejected' THEN 'pending' ELSE status END,
			remind_at = CASE status WHEN 'approved' THEN $11::timestamptz END
		WHERE id = $1`,
		id, input.Type, input.Title, input.Date.Time, input.City, input.Hosts, input.Time, input.AfterPrayer,
		input.Venue, input.Note, s.getReminderTime(input.Date.Time))
	if err != nil {
		return err
	}
	return notification.CorrectBody(ctx, tx, publishedKind, id, input.Title)
}

// DeleteOccasion withdraws an occasion.
func (s *Service) DeleteOccasion(ctx context.Context, request api.DeleteOccasionRequestObject) (api.DeleteOccasionResponseObject, error) {
	viewer := session.GetViewer(ctx)
	return api.DeleteOccasion204Response{}, s.DB.Transact(ctx, func(tx *database.Tx) error {
		occasion, err := s.lockOccasion(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		if err := requireSubmitterOrAdmin(viewer, occasion); err != nil {
			return err
		}
		if err := s.removeOccasion(ctx, tx, occasion.ID); err != nil || !viewer.IsAdmin() {
			return err
		}
		return s.Audit.Record(ctx, tx, api.AuditActionOccasionDeleted, occasion.ID, occasion.Title)
	})
}

func (s *Service) removeOccasion(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	removed, err := database.QueryRows(ctx, tx, pgx.RowToStructByNameLax[api.Occasion],
		`DELETE FROM occasions WHERE id = $1 RETURNING id, created_by, status`, id)
	if err != nil || len(removed) == 0 {
		return err
	}
	if err := notification.Withdraw(ctx, tx, id); err != nil {
		return err
	}
	return s.publishChange(ctx, tx, removed[0])
}
