package rtc

import (
	"slices"

	"github.com/livekit/protocol/livekit"
)

// Permissions is what a member may do in a media room. The zero value refuses the member.
type Permissions struct {
	CanJoin         bool
	CanPublishAudio bool
	CanPublishVideo bool
}

// toLiveKit sets every field, because UpdateParticipant replaces all of a participant's permissions.
func (p Permissions) toLiveKit() *livekit.ParticipantPermission {
	var sources []livekit.TrackSource
	if p.CanPublishVideo {
		sources = append(sources, livekit.TrackSource_CAMERA)
	}
	if p.CanPublishAudio {
		sources = append(sources, livekit.TrackSource_MICROPHONE)
	}
	return &livekit.ParticipantPermission{CanSubscribe: true, CanPublish: len(sources) > 0, CanPublishSources: sources}
}

// getCurrentPermissions returns what LiveKit allows a connected participant at present.
func getCurrentPermissions(participant *livekit.ParticipantInfo) Permissions {
	permission := participant.GetPermission()
	canPublish := func(source livekit.TrackSource) bool {
		sources := permission.GetCanPublishSources()
		// To LiveKit an empty list means every source.
		return permission.GetCanPublish() && (len(sources) == 0 || slices.Contains(sources, source))
	}
	return Permissions{
		CanJoin:         true,
		CanPublishAudio: canPublish(livekit.TrackSource_MICROPHONE),
		CanPublishVideo: canPublish(livekit.TrackSource_CAMERA),
	}
}
