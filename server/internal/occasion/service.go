// Package occasion lists weddings, engagements, condolences, parties and gatherings, which members
// submit and admins approve.
package occasion

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/adminqueue"
	"ezwa/server/internal/database"
	"ezwa/server/internal/deadline"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/thread"
)

// Service handles /occasions and the admins' queue of them.
type Service struct {
	*platform.Platform
	threads *thread.Service
}

// NewService registers the feature's channel, queue, deadline and hooks.
func NewService(p *platform.Platform, threads *thread.Service) *Service {
	s := &Service{Platform: p, threads: threads}
	p.Hub.RegisterKind(thread.KindOccasion, realtime.Kind{Authorize: func(ctx context.Context, id uuid.UUID, _ json.RawMessage) error {
		_, err := s.loadOccasion(ctx, id)
		return err
	}})
	p.AdminQueues.Register(adminqueue.Queue{
		Name: "occasions", Label: "مناسبات تنتظر الاعتماد", CountQuery: `SELECT count(*) FROM occasions WHERE status = 'pending'`,
	})
	p.Deadlines.Register(deadline.Deadline{Table: "occasions", Column: "remind_at", Handle: s.remindAttendees})
	p.Reportables[api.ReportTargetTypeOccasion] = platform.Reportable{Load: s.loadReported, Remove: s.removeOccasion}
	p.OnAccountDeletion.Add(s.eraseMember)
	return s
}

func getChannel(id uuid.UUID) realtime.Channel {
	return realtime.Channel{Kind: thread.KindOccasion, ID: id}
}

// publishChange tells those who can see the occasion: everyone once it is approved, and before
// that its submitter and the admins.
func (s *Service) publishChange(ctx context.Context, tx *database.Tx, occasion api.Occasion) error {
	channels := []realtime.Channel{getChannel(occasion.ID), realtime.GetUserChannel(occasion.CreatedBy)}
	if occasion.Status == api.OccasionStatusApproved {
		channels = append(channels, realtime.Feed)
	}
	if err := s.Hub.PublishOnCommit(ctx, tx, realtime.NewChangeEvents("occasion.changed", occasion.ID, channels...)...); err != nil {
		return err
	}
	return s.AdminQueues.PublishChange(ctx, tx)
}

func (s *Service) loadReported(ctx context.Context, id uuid.UUID) (platform.ReportedContent, error) {
	occasion, err := s.loadOccasion(ctx, id)
	return platform.ReportedContent{AuthorID: occasion.CreatedBy, Text: occasion.Title + "\n" + occasion.Hosts + "\n" + occasion.Note}, err
}

func (s *Service) eraseMember(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	submittedIDs, err := database.QueryRows(ctx, tx, pgx.RowTo[uuid.UUID], `SELECT id FROM occasions WHERE created_by = $1`, userID)
	if err != nil {
		return err
	}
	for _, id := range submittedIDs {
		if err := s.removeOccasion(ctx, tx, id); err != nil {
			return err
		}
	}
	_, err = tx.Exec(ctx, `DELETE FROM attendances WHERE user_id = $1`, userID)
	return err
}
