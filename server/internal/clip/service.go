// Package clip implements reels and stories: their processing, lists, likes, comments and expiry.
package clip

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/deadline"
	"ezwa/server/internal/gift"
	"ezwa/server/internal/jobs"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/sound"
	"ezwa/server/internal/transcode"
)

const (
	// ProcessTimeout limits each run of ffmpeg or ffprobe.
	ProcessTimeout = 4 * time.Minute

	transcodeJobName = "transcode"
	// transcodeConcurrency is low because one ffmpeg process already uses every core.
	transcodeConcurrency = 2
	reelChannelKind      = "reel"
)

// Service serves reels and stories.
type Service struct {
	*platform.Platform
	transcoder *transcode.Transcoder
	sounds     *sound.Service
}

// NewService registers the transcoding job, the expiry deadline, the reel channel, reports and gifts.
func NewService(p *platform.Platform, transcoder *transcode.Transcoder, sounds *sound.Service, gifts *gift.Service) *Service {
	s := &Service{Platform: p, transcoder: transcoder, sounds: sounds}
	p.Jobs.Register(jobs.Job{
		Name:         transcodeJobName,
		PendingQuery: `SELECT id FROM clips WHERE status = 'processing' ORDER BY created_at`,
		Run:          s.processClip,
		Timeout:      2 * ProcessTimeout,
		Concurrency:  transcodeConcurrency,
	})
	p.Deadlines.Register(deadline.Deadline{Table: "clips", Column: "expires_at", Handle: s.removeClip})
	p.Hub.RegisterKind(reelChannelKind, realtime.Kind{Authorize: s.authorizeReelChannel})
	p.Reportables[api.ReportTargetTypeReel] = s.newReportableClip(api.ClipKindReel)
	p.Reportables[api.ReportTargetTypeStory] = s.newReportableClip(api.ClipKindStory)
	p.Reportables[api.ReportTargetTypeReelComment] = platform.Reportable{Load: s.loadReportedComment, Remove: s.removeComment}
	gifts.RegisterContext(api.GiftContextTypeReel, gift.Context{ChannelKind: reelChannelKind, Authorize: s.authorizeGift})
	p.OnAccountDeletion.Add(s.deleteMemberContent)
	return s
}

func getReelChannel(reelID uuid.UUID) realtime.Channel {
	return realtime.Channel{Kind: reelChannelKind, ID: reelID}
}

func (s *Service) authorizeReelChannel(ctx context.Context, reelID uuid.UUID, _ json.RawMessage) error {
	_, err := s.getVisibleClipOfKind(ctx, s.DB, api.ClipKindReel, reelID)
	return err
}

// newChangedEvent tells every app to refetch its lists: reel.changed or story.changed.
func newChangedEvent(kind api.ClipKind, clipID uuid.UUID) realtime.Event {
	return realtime.Event{Channel: realtime.Feed, Type: string(kind) + ".changed", Payload: api.ResourceReference{ID: clipID}}
}

func getVideoKey(clipID uuid.UUID) string {
	return "clips/" + clipID.String() + ".mp4"
}

func getThumbnailKey(clipID uuid.UUID) string {
	return "clips/" + clipID.String() + ".jpg"
}

// signURL returns a URL that stops working when its clip expires.
func (s *Service) signURL(key string, expiresAt *time.Time) string {
	if expiresAt == nil {
		return s.Files.SignURL(key)
	}
	return s.Files.SignURLUntil(key, *expiresAt)
}
