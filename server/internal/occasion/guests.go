package occasion

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/notification"
	"ezwa/server/internal/session"
)

// reminderHour is the local hour, on the day before an occasion, at which its guests are reminded.
const reminderHour = 16

var reminderKind = notification.Kind{
	Type: "occasion_reminder", Category: api.NotificationCategoryReminders, TargetType: api.TargetTypeOccasion,
	ArabicTitle: "تذكير: عندك مناسبة غدًا", EnglishTitle: "Reminder: you have an occasion tomorrow",
}

func requireApproved(occasion api.Occasion) error {
	if occasion.Status != api.OccasionStatusApproved {
		return apperror.Conflict(api.ErrorCodeOccasionNotApproved, "occasion %s has status %q", occasion.ID, occasion.Status)
	}
	return nil
}

// SetAttendance records whether the viewer is going.
func (s *Service) SetAttendance(ctx context.Context, request api.SetAttendanceRequestObject) (api.SetAttendanceResponseObject, error) {
	occasion, err := s.changeOccasion(ctx, request.ID, func(tx *database.Tx, occasion api.Occasion) error {
		if err := requireApproved(occasion); err != nil {
			return err
		}
		if occasion.Date.Before(s.GetToday()) {
			return apperror.Conflict(api.ErrorCodeOccasionEnded, "occasion %s was on %s", occasion.ID, occasion.Date)
		}
		_, err := tx.Exec(ctx, `
			INSERT INTO attendances (occasion_id, user_id, attendance) VALUES ($1, $2, $3)
			ON CONFLICT (occasion_id, user_id) DO UPDATE SET attendance = $3`,
			occasion.ID, session.GetUserID(ctx), request.Body.Attendance)
		return err
	})
	return api.SetAttendance200JSONResponse(occasion), err
}

// ListCongratulations returns a page of an occasion's messages.
func (s *Service) ListCongratulations(ctx context.Context, request api.ListCongratulationsRequestObject) (api.ListCongratulationsResponseObject, error) {
	if _, err := s.loadOccasion(ctx, request.ID); err != nil {
		return nil, err
	}
	result, err := s.threads.ListMessages(ctx, getChannel(request.ID), request.Params.Cursor)
	return api.ListCongratulations200JSONResponse(result), err
}

// CreateCongratulation adds a message to an approved occasion.
func (s *Service) CreateCongratulation(ctx context.Context, request api.CreateCongratulationRequestObject) (api.CreateCongratulationResponseObject, error) {
	message, err := s.threads.CreateMessage(ctx, getChannel(request.ID), *request.Body, request.Params.IdempotencyKey, func(tx *database.Tx) error {
		occasion, err := s.lockOccasion(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		return requireApproved(occasion)
	})
	return api.CreateCongratulation201JSONResponse(message), err
}

// getReminderTime returns nil if the time has passed.
func (s *Service) getReminderTime(date time.Time) *time.Time {
	remindAt := time.Date(date.Year(), date.Month(), date.Day()-1, reminderHour, 0, 0, 0, s.TimeZone)
	if remindAt.Before(s.Clock.Now()) {
		return nil
	}
	return &remindAt
}

func (s *Service) remindAttendees(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	var title string
	var date time.Time
	var goingIDs []uuid.UUID
	err := tx.QueryRow(ctx, `
		UPDATE occasions SET remind_at = NULL WHERE id = $1
		RETURNING title, date, ARRAY(SELECT user_id FROM attendances WHERE occasion_id = $1 AND attendance = 'going')`,
		id).Scan(&title, &date, &goingIDs)
	// After an outage the date may have come, and "tomorrow" would be wrong.
	if err != nil || !date.After(s.GetToday()) {
		return err
	}
	return s.Notifier.Notify(ctx, tx, notification.Notification{Kind: reminderKind, TargetID: id, Body: title}, goingIDs...)
}
