// Package moderation keeps the community safe: blocks, reports, bans, admission, blocked words and
// the audit log.
package moderation

import (
	"context"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/adminqueue"
	"ezwa/server/internal/database"
	"ezwa/server/internal/platform"
)

// Service handles the moderation routes.
type Service struct {
	*platform.Platform
	mailer Mailer
}

// NewService registers the feature's queues and hooks. mailer is nil when SMTP is not configured.
func NewService(p *platform.Platform, mailer Mailer) *Service {
	s := &Service{Platform: p, mailer: mailer}
	p.AdminQueues.Register(adminqueue.Queue{
		Name: "reports", Label: "بلاغات مفتوحة", CountQuery: `SELECT count(*) FROM reports WHERE status = 'open'`,
	})
	p.AdminQueues.Register(adminqueue.Queue{
		Name: "members", Label: "طلبات انضمام", CountQuery: `SELECT count(*) FROM users WHERE status = 'pending'`,
	})
	p.Reportables[api.ReportTargetTypeUser] = platform.Reportable{Load: s.loadReportedProfile, Remove: s.clearProfile}
	p.OnAccountDeletion.Add(eraseMember)
	if mailer != nil {
		p.Deadlines.Schedule("mail waiting queues", "CRON_TZ="+p.Config.TimeZone+" 0 8 * * *", s.mailWaitingQueues)
	}
	return s
}

// GetQueueCounts returns the length of every admin queue.
func (s *Service) GetQueueCounts(ctx context.Context, _ api.GetQueueCountsRequestObject) (api.GetQueueCountsResponseObject, error) {
	counts, err := s.AdminQueues.CountAll(ctx, s.DB)
	response := api.GetQueueCounts200JSONResponse{}
	for _, count := range counts {
		response[count.Name] = count.WaitingCount
	}
	return response, err
}

func eraseMember(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	return database.ExecAll(ctx, tx, []string{
		`DELETE FROM blocks WHERE blocker_id = $1 OR blocked_id = $1`,
		`DELETE FROM reports WHERE reporter_id = $1 OR author_id = $1`,
		`UPDATE audit_entries SET subject = '' WHERE subject_id = $1`,
	}, userID)
}
