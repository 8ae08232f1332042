package rooms

import (
	"context"
	"time"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/session"
	"ezwa/server/internal/text"
	"ezwa/server/internal/wordfilter"
)

var (
	reactionLimit = ratelimit.Rule{Name: "room-reaction", MaxCount: 20, Window: 10 * time.Second}
	soundLimit    = ratelimit.Rule{Name: "room-sound", MaxCount: 6, Window: 10 * time.Second}
)

func (s *Service) registerRoomCommands() {
	realtime.HandleCommand(s.Hub, "room.react", []string{channelKind}, s.sendReaction)
	handleCommand(s, "room.playSound", s.playSound)
	handleCommand(s, "room.update", s.updateSettings)
	handleCommand(s, "room.close", s.closeByCommand)
	handleCommand(s, "room.setModerator", s.setModerator)
	handleCommand(s, "room.kick", func(ctx context.Context, c command, input api.RoomMemberInput) error {
		return s.kickMember(ctx, c.tx, c.roomID, c.actorID, input.UserID)
	})
	handleRule(s, "turn.start", func(r *room, c command, input api.RoomTurnInput) error {
		return r.startDiscussionTurn(c.actorID, input, c.now)
	})
	handleRule(s, "turn.end", func(r *room, c command, _ struct{}) error { return r.endTurn(c.actorID, c.now) })
	handleRule(s, "contest.start", func(r *room, c command, input api.ContestInput) error {
		return r.startContest(c.actorID, input, c.now)
	})
	handleRule(s, "contest.clear", func(r *room, c command, _ struct{}) error { return r.clearContest(c.actorID) })
	handleCommand(s, "contest.vote", s.castVote)
}

func (s *Service) sendReaction(ctx context.Context, channel realtime.Channel, input api.RoomReactionInput) (any, error) {
	userID := session.GetUserID(ctx)
	if err := s.Limiter.Check(ctx, reactionLimit, userID); err != nil {
		return nil, err
	}
	return nil, s.Hub.Publish(ctx, realtime.Event{
		Channel: channel, Type: "room.reaction", AuthorID: userID, IsTransient: true,
		Payload: api.RoomReactionEvent{UserID: userID, Reaction: input.Reaction},
	})
}

func (s *Service) playSound(ctx context.Context, c command, input api.RoomSoundInput) error {
	r, err := loadRoom(ctx, c.tx, c.roomID)
	if err != nil {
		return err
	}
	if err := r.requireHost(c.actorID); err != nil {
		return err
	}
	if err := s.Limiter.Check(ctx, soundLimit, c.roomID); err != nil {
		return err
	}
	return s.Hub.Publish(ctx, realtime.Event{Channel: getChannel(c.roomID), Type: "room.sound", Payload: input, IsTransient: true})
}

func (s *Service) updateSettings(ctx context.Context, c command, settings api.RoomUpdate) error {
	var form text.Form
	form.CleanParagraphs("subject", settings.Subject, 0, maxSubjectLength)
	if err := wordfilter.Validate(ctx, c.tx, &form); err != nil {
		return err
	}
	return s.updateRoom(ctx, c.tx, c.roomID, func(r *room) error { return r.applySettings(c.actorID, settings) })
}

// closeByCommand lets an admin close any room that they can enter, and records it.
func (s *Service) closeByCommand(ctx context.Context, c command, _ struct{}) error {
	return s.updateRoom(ctx, c.tx, c.roomID, func(r *room) error {
		err := r.requireOwner(c.actorID)
		if err != nil && session.GetViewer(ctx).IsAdmin() {
			err = s.Audit.Record(ctx, c.tx, api.AuditActionRoomClosed, r.ID, r.Name)
		}
		r.close()
		return err
	})
}

func (s *Service) setModerator(ctx context.Context, c command, input api.RoomModeratorInput) error {
	if input.IsModerator {
		if err := requirePresence(ctx, c.tx, c.roomID, input.UserID); err != nil {
			return err
		}
	}
	return s.updateRoom(ctx, c.tx, c.roomID, func(r *room) error {
		return r.setModerator(c.actorID, input.UserID, input.IsModerator)
	})
}

func (s *Service) castVote(ctx context.Context, c command, input api.RoomMemberInput) error {
	return s.updateRoom(ctx, c.tx, c.roomID, func(r *room) error {
		if err := r.countVote(c.actorID, input.UserID); err != nil {
			return err
		}
		_, err := c.tx.Exec(ctx, `INSERT INTO contest_votes (contest_id, voter_id, contestant_id) VALUES ($1, $2, $3)`,
			r.Contest.ID, c.actorID, input.UserID)
		if database.IsUniqueViolation(err) {
			return apperror.Conflict(api.ErrorCodeContestAlreadyVoted, "user %s has voted in contest %s", c.actorID, r.Contest.ID)
		}
		return err
	})
}
