// Package rooms implements voice rooms: seats, requests, hosts, modes and their deadlines.
package rooms

import (
	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/chat"
	"ezwa/server/internal/deadline"
	"ezwa/server/internal/gift"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/rtc"
)

const channelKind = "room"

// Service serves the rooms' routes and commands.
type Service struct {
	*platform.Platform
	media *rtc.Service
	chat  *chat.Service
}

// NewService registers the room channel with its commands, chat, gifts, media room and deadlines.
func NewService(p *platform.Platform, media *rtc.Service, chatService *chat.Service, gifts *gift.Service) *Service {
	s := &Service{Platform: p, media: media, chat: chatService}
	p.Hub.RegisterKind(channelKind, realtime.Kind{
		Authorize: s.authorizeJoin,
		Snapshot:  s.takeSnapshot,
		Presence:  &realtime.PresenceHooks{OnArrive: s.handleArrival, OnDepart: s.handleDeparture},
	})
	chatService.RegisterKind(channelKind, chat.Kind{})
	media.RegisterKind(channelKind, rtc.Kind{
		GetPermissions: s.getMediaPermissions,
		OnPresence:     s.handleMediaPresence,
		ListWatchedIDs: s.listRoomsWithSpeakers,
	})
	gifts.RegisterContext(api.GiftContextTypeRoom, gift.Context{ChannelKind: channelKind, Authorize: s.authorizeGift})
	s.registerSeatCommands()
	s.registerRoomCommands()

	p.Deadlines.Register(deadline.Deadline{Table: "voice_rooms", Column: "next_deadline", Handle: s.handleDeadline})
	p.Deadlines.Schedule("update listener counts", "@every 2s", s.updateListenerCounts)
	p.Reportables[api.ReportTargetTypeRoom] = platform.Reportable{Load: s.loadReportedRoom, Remove: s.closeRoom}
	p.OnBlock.Add(s.handleBlock)
	p.OnBan.Add(s.removeFromAllRooms)
	p.OnAccountDeletion.Add(s.eraseMember)
	return s
}

func getChannel(roomID uuid.UUID) realtime.Channel {
	return realtime.Channel{Kind: channelKind, ID: roomID}
}
