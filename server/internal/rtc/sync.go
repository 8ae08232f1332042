package rtc

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/livekit/protocol/livekit"

	"ezwa/server/internal/database"
	"ezwa/server/internal/realtime"
)

// maxSyncPassCount bounds the correction of permissions that keep changing. Reconciliation finishes it.
const maxSyncPassCount = 4

// SyncOnCommit applies the permissions that userIDs have once tx has committed, and removes those
// who may no longer join. A failure does not fail tx: reconciliation repeats the work.
func (s *Service) SyncOnCommit(tx *database.Tx, channel realtime.Channel, userIDs ...uuid.UUID) {
	tx.AfterCommit(func(ctx context.Context) {
		for _, userID := range userIDs {
			if err := s.syncParticipant(ctx, channel, userID.String()); err != nil {
				s.logSyncError(ctx, channel, err)
				return
			}
		}
	})
}

// CloseOnCommit disconnects everyone from channel's media room once tx has committed.
func (s *Service) CloseOnCommit(tx *database.Tx, channel realtime.Channel) {
	tx.AfterCommit(func(ctx context.Context) {
		s.logSyncError(ctx, channel, s.client.deleteRoom(ctx, channel.String()))
	})
}

func (s *Service) logSyncError(ctx context.Context, channel realtime.Channel, err error) {
	if err := s.ignoreOutage(ctx, err); err != nil {
		s.Logger.ErrorContext(ctx, "media room not updated", "channel", channel.String(), "error", err)
	}
}

// ignoreOutage logs the start of an outage once, and returns any other error.
func (s *Service) ignoreOutage(ctx context.Context, err error) error {
	if !errors.Is(err, ErrUnavailable) {
		return err
	}
	if s.config.isSet() && !s.isUnavailable.Swap(true) {
		s.Logger.WarnContext(ctx, "audio and video wait for LiveKit", "error", err)
	}
	return nil
}

// syncUserOnCommit ends the media of a member whose session has ended.
func (s *Service) syncUserOnCommit(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	channels, err := database.QueryRows(ctx, tx, pgx.RowToStructByPos[realtime.Channel],
		`SELECT DISTINCT channel_kind, channel_id FROM channel_presence WHERE user_id = $1`, userID)
	for _, channel := range channels {
		if _, hasMedia := s.kinds[channel.Kind]; hasMedia {
			s.SyncOnCommit(tx, channel, userID)
		}
	}
	return err
}

func (s *Service) syncParticipant(ctx context.Context, channel realtime.Channel, identity string) error {
	participant, err := s.client.getParticipant(ctx, channel.String(), identity)
	if err != nil || participant == nil {
		return err
	}
	// LiveKit's copy of the permissions can lag behind an update, so this one is written regardless.
	holder := parsePrincipal(identity, participant.GetAttributes())
	return s.correctPermissions(ctx, channel, []connectedMember{{identity: identity, holder: holder}})
}

// syncRoom corrects every participant's permissions, and reports their presence to the room's kind.
func (s *Service) syncRoom(ctx context.Context, channel realtime.Channel) error {
	participants, err := s.client.listParticipants(ctx, channel.String())
	if err != nil {
		return err
	}
	members := make([]connectedMember, len(participants))
	presence := Presence{IsKnown: true, Participants: map[uuid.UUID]Participant{}}
	for index, participant := range participants {
		holder := parsePrincipal(participant.GetIdentity(), participant.GetAttributes())
		members[index] = connectedMember{
			identity: participant.GetIdentity(), holder: holder, permissions: new(getCurrentPermissions(participant)),
		}
		if participant.GetState() != livekit.ParticipantInfo_DISCONNECTED {
			presence.Participants[holder.userID] = describeParticipant(participant)
		}
	}
	return errors.Join(s.correctPermissions(ctx, channel, members), s.reportPresence(ctx, channel, presence))
}

type connectedMember struct {
	identity string
	holder   principal
	// permissions is what LiveKit allows at present, or nil if that is unknown.
	permissions *Permissions
}

// correctPermissions reads the rules again after each write. A concurrent call that started with
// older rules may write last, and it then finds and repairs its own stale write.
func (s *Service) correctPermissions(ctx context.Context, channel realtime.Channel, members []connectedMember) error {
	for passCount := 0; len(members) > 0 && passCount < maxSyncPassCount; passCount++ {
		principals := make([]principal, len(members))
		for index, member := range members {
			principals[index] = member.holder
		}
		permissions, err := s.computePermissions(ctx, channel, principals)
		if err != nil {
			return err
		}
		var updatedMembers []connectedMember
		for _, member := range members {
			switch expected := permissions[member.holder]; {
			case !expected.CanJoin:
				err = s.client.removeParticipant(ctx, channel.String(), member.identity)
			case member.permissions == nil || *member.permissions != expected:
				err = s.client.updatePermissions(ctx, channel.String(), member.identity, expected)
				member.permissions = &expected
				updatedMembers = append(updatedMembers, member)
			}
			if err != nil {
				return err
			}
		}
		members = updatedMembers
	}
	return nil
}

func describeParticipant(participant *livekit.ParticipantInfo) Participant {
	var described Participant
	for _, track := range participant.GetTracks() {
		switch {
		case track.GetMuted():
		case track.GetType() == livekit.TrackType_AUDIO:
			described.IsPublishingAudio = true
		case track.GetType() == livekit.TrackType_VIDEO:
			described.IsPublishingVideo = true
		}
	}
	return described
}

func (s *Service) reportPresence(ctx context.Context, channel realtime.Channel, presence Presence) error {
	onPresence := s.kinds[channel.Kind].OnPresence
	if onPresence == nil {
		return nil
	}
	if err := onPresence(ctx, channel.ID, presence); err != nil {
		return fmt.Errorf("report the presence in %s: %w", channel, err)
	}
	return nil
}
