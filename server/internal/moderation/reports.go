package moderation

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/account"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/member"
	"ezwa/server/internal/page"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/reputation"
	"ezwa/server/internal/session"
	"ezwa/server/internal/text"
)

const upheldReportPoints = -5

var reportLimit = ratelimit.Rule{Name: "reports", MaxCount: 30, Window: time.Hour}

// CreateReport copies the content into the admins' queue. One open report a member and target
// makes a retry harmless.
func (s *Service) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	userID, input := session.GetUserID(ctx), request.Body
	note := cmp.Or(input.Note, new(""))
	var form text.Form
	form.CleanParagraphs("note", note, 0, 500)
	if err := form.Err(); err != nil {
		return nil, err
	}
	if err := s.Limiter.Check(ctx, reportLimit, userID); err != nil {
		return nil, err
	}
	content, err := s.Reportables[input.TargetType].Load(ctx, input.TargetID)
	if err != nil {
		return nil, err
	}
	if err := refuseSelf(ctx, content.AuthorID); err != nil {
		return nil, err
	}
	var report api.CreateReport201JSONResponse
	err = s.DB.Transact(ctx, func(tx *database.Tx) error {
		err := tx.QueryRow(ctx, `
			INSERT INTO reports (id, reporter_id, author_id, target_type, target_id, reason, note, content_text, content_image_key, created_at)
			VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, $6, $7, $8, $9)
			ON CONFLICT (target_id, reporter_id) WHERE status = 'open' DO UPDATE SET reason = $5, note = $6
			RETURNING id`,
			userID, content.AuthorID, input.TargetType, input.TargetID, input.Reason, note,
			text.Clean(content.Text), content.ImageKey, s.Clock.Now()).Scan(&report.ID)
		if err != nil {
			return err
		}
		return s.AdminQueues.PublishChange(ctx, tx)
	})
	return report, err
}

func (s *Service) scanReport(row pgx.CollectableRow) (api.Report, error) {
	var report api.Report
	var reporter, author member.Row
	var imageKey *string
	err := row.Scan(&report.ID, &report.TargetType, &report.TargetID, &report.Reason, &report.Note, &report.ContentText,
		&imageKey, &report.CreatedAt, &reporter, &author)
	report.Reporter, report.Author = s.Members.Present(reporter), s.Members.Present(author)
	report.ContentImageURL = s.Files.SignOptionalURL(imageKey)
	return report, err
}

// ListOpenReports returns a page of the report queue.
func (s *Service) ListOpenReports(ctx context.Context, request api.ListOpenReportsRequestObject) (api.ListOpenReportsResponseObject, error) {
	getKey := func(report api.Report) page.TimeKey { return page.TimeKey{Time: report.CreatedAt, ID: report.ID} }
	result, err := page.Load(request.Params.Cursor, page.OldestFirst, getKey, func(key page.TimeKey) ([]api.Report, error) {
		return database.QueryRows(ctx, s.DB, s.scanReport, `
			SELECT r.id, r.target_type, r.target_id, r.reason, r.note, r.content_text, r.content_image_key, r.created_at,
				`+member.Select("reporter")+`, `+member.Select("author")+`
			FROM reports r JOIN users reporter ON reporter.id = r.reporter_id JOIN users author ON author.id = r.author_id
			WHERE r.status = 'open' AND (r.created_at, r.id) > ($1, $2) ORDER BY r.created_at, r.id LIMIT $3`,
			key.Time, key.ID, page.QueryLimit)
	})
	return api.ListOpenReports200JSONResponse(result), err
}

type openReport struct {
	TargetType api.ReportTargetType
	TargetID   uuid.UUID
	AuthorID   uuid.UUID
	AuthorName string
}

// decideReport calls decide with an open report. Decisions are taken one at a time, so that two
// admins who uphold two reports on one target deduct points once.
func (s *Service) decideReport(ctx context.Context, id uuid.UUID, action api.AuditAction, decide func(*database.Tx, openReport) error) error {
	return s.DB.Transact(ctx, func(tx *database.Tx) error {
		if err := tx.Lock(ctx, "report decisions"); err != nil {
			return err
		}
		var report openReport
		var status string
		err := tx.QueryRow(ctx, `
			SELECT r.target_type, r.target_id, u.id, u.display_name, r.status
			FROM reports r JOIN users u ON u.id = r.author_id WHERE r.id = $1`,
			id).Scan(&report.TargetType, &report.TargetID, &report.AuthorID, &report.AuthorName, &status)
		if err != nil {
			return apperror.ReplaceNoRows(err, "report %s does not exist", id)
		}
		if status != "open" {
			return apperror.Conflict(api.ErrorCodeReportNotOpen, "report %s has status %q", id, status)
		}
		if err := decide(tx, report); err != nil {
			return err
		}
		if err := s.Audit.Record(ctx, tx, action, report.AuthorID, report.AuthorName); err != nil {
			return err
		}
		return s.AdminQueues.PublishChange(ctx, tx)
	})
}

// UpholdReport removes the content and resolves every open report on it.
func (s *Service) UpholdReport(ctx context.Context, request api.UpholdReportRequestObject) (api.UpholdReportResponseObject, error) {
	return api.UpholdReport204Response{}, s.decideReport(ctx, request.ID, api.AuditActionReportUpheld, func(tx *database.Tx, report openReport) error {
		if _, err := tx.Exec(ctx, `UPDATE reports SET status = 'upheld' WHERE target_id = $1 AND status = 'open'`, report.TargetID); err != nil {
			return err
		}
		if err := s.Reportables[report.TargetType].Remove(ctx, tx, report.TargetID); err != nil {
			return err
		}
		return reputation.Record(ctx, tx, reputation.Event{
			UserID: report.AuthorID, Reason: "report_upheld", Points: upheldReportPoints, SourceID: request.ID, CreatedAt: s.Clock.Now(),
		})
	})
}

// DismissReport closes one report and leaves the content.
func (s *Service) DismissReport(ctx context.Context, request api.DismissReportRequestObject) (api.DismissReportResponseObject, error) {
	return api.DismissReport204Response{}, s.decideReport(ctx, request.ID, api.AuditActionReportDismissed, func(tx *database.Tx, _ openReport) error {
		_, err := tx.Exec(ctx, `UPDATE reports SET status = 'dismissed' WHERE id = $1`, request.ID)
		return err
	})
}

func (s *Service) loadReportedProfile(ctx context.Context, userID uuid.UUID) (platform.ReportedContent, error) {
	content, err := database.QueryOne(ctx, s.DB, pgx.RowToStructByPos[platform.ReportedContent],
		`SELECT id, display_name || E'\n' || lineage, avatar_key FROM users WHERE id = $1 AND status = 'active'`, userID)
	return content, apperror.ReplaceNoRows(err, "user %s does not exist", userID)
}

// clearProfile removes a reported member's picture and lineage. Banning them is a separate decision.
func (s *Service) clearProfile(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	if err := account.ReplaceAvatar(ctx, tx, userID, nil); err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, `UPDATE users SET lineage = '' WHERE id = $1`, userID); err != nil {
		return err
	}
	return s.Hub.PublishOnCommit(ctx, tx, account.NewChangedEvent(userID))
}
