// Package live implements live video streams: one host, viewers, chat, likes and top supporters.
package live

import (
	"time"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/chat"
	"ezwa/server/internal/deadline"
	"ezwa/server/internal/gift"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/rtc"
)

const (
	channelKind = "live"
	// mediaTimeout is how long a stream lasts without the host's audio or video.
	mediaTimeout = 60 * time.Second
)

// Service serves the streams' routes and commands.
type Service struct {
	*platform.Platform
	media *rtc.Service
	chat  *chat.Service
}

// NewService registers the live channel with its commands, chat, gifts, media room and deadline.
func NewService(p *platform.Platform, media *rtc.Service, chatService *chat.Service, gifts *gift.Service) *Service {
	s := &Service{Platform: p, media: media, chat: chatService}
	p.Hub.RegisterKind(channelKind, realtime.Kind{
		Authorize: s.authorizeJoin,
		Snapshot:  s.takeSnapshot,
		Presence:  &realtime.PresenceHooks{OnArrive: s.recordViewer},
	})
	chatService.RegisterKind(channelKind, chat.Kind{Authorize: s.authorizeChat})
	media.RegisterKind(channelKind, rtc.Kind{
		GetPermissions: s.getMediaPermissions,
		OnPresence:     s.recordHostMedia,
		ListWatchedIDs: s.listLiveIDs,
	})
	gifts.RegisterContext(api.GiftContextTypeLive, gift.Context{
		ChannelKind: channelKind, Authorize: s.authorizeGift, QueueStatements: queueSupport, AfterCommit: s.announceRanking,
	})
	realtime.HandleCommand(p.Hub, "live.like", []string{channelKind}, s.sendLikes)
	handleHostCommand(s, "live.muteChat", s.muteChat)
	handleHostCommand(s, "live.kick", s.kickViewer)

	p.Deadlines.Register(deadline.Deadline{Table: "live_streams", Column: "media_deadline", Handle: s.endAfterMediaTimeout})
	p.Deadlines.Schedule("update viewer counts", "@every 1s", s.publishViewerCounts)
	p.Deadlines.Schedule("publish pending rankings", "@every 1s", s.publishPendingRankings)
	p.Reportables[api.ReportTargetTypeLive] = platform.Reportable{Load: s.loadReportedStream, Remove: s.takeDownStream}
	p.OnBlock.Add(s.handleBlock)
	p.OnBan.Add(s.endBannedHostStream)
	p.OnAccountDeletion.Add(s.eraseMember)
	return s
}

func getChannel(streamID uuid.UUID) realtime.Channel {
	return realtime.Channel{Kind: channelKind, ID: streamID}
}
