package rtc

import (
	"net/http"

	"github.com/livekit/protocol/auth"
	"github.com/livekit/protocol/webhook"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
)

const maxWebhookBytes = 256 << 10

// serveWebhook treats an event only as a hint to read LiveKit's state again, so a repeated or
// reordered event is harmless.
func (s *Service) serveWebhook(w http.ResponseWriter, r *http.Request) error {
	r.Body = http.MaxBytesReader(w, r.Body, maxWebhookBytes)
	event, err := webhook.ReceiveWebhookEvent(r, auth.NewSimpleKeyProvider(s.config.APIKey, s.config.APISecret))
	if err != nil {
		return apperror.Unauthorized(api.ErrorCodeUnauthenticated, "the webhook's signature is missing or invalid")
	}
	participant := event.GetParticipant()
	if participant == nil {
		return nil
	}
	channel, err := s.parseRoomName(event.GetRoom().GetName())
	if err != nil {
		return err
	}

	switch {
	case event.GetTrack() != nil || participant.GetPermission().GetCanPublish():
		err = s.syncRoom(r.Context(), channel)
	case event.GetEvent() == webhook.EventParticipantJoined:
		// The member's permissions may have changed since the proxy read them.
		err = s.syncParticipant(r.Context(), channel, participant.GetIdentity())
	}
	return s.ignoreOutage(r.Context(), err)
}
