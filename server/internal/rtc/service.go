// Package rtc connects members to LiveKit and decides who may be heard and seen there.
//
// A media room has the name of its realtime channel, and a participant's identity is their user id.
// LiveKit honours any unexpired token, so its port stays private and the app signals through the
// proxy in this package, which replaces each token with one for the member's current permissions.
package rtc

import (
	"context"
	"net/http"
	"net/http/httputil"
	"net/url"
	"strings"
	"sync/atomic"

	"github.com/google/uuid"

	"ezwa/server/internal/apperror"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/realtime"
)

// WebhookPath is where LiveKit must be configured to send its events.
const WebhookPath = "/rtc-webhooks"

// Config locates LiveKit. Without a URL, media is unavailable and everything else works.
type Config struct {
	URL       url.URL `env:"LIVEKIT_URL,notEmpty"`
	APIKey    string  `env:"LIVEKIT_API_KEY,notEmpty"`
	APISecret string  `env:"LIVEKIT_API_SECRET,notEmpty"`
}

func (c Config) isSet() bool { return c.URL.Host != "" }

// Kind describes the media rooms of one kind of channel.
type Kind struct {
	// GetPermissions returns the permissions of those userIDs who may be in the room, and none for
	// a room that has ended or does not exist. Sessions and bans are checked separately.
	GetPermissions func(ctx context.Context, roomID uuid.UUID, userIDs []uuid.UUID) (map[uuid.UUID]Permissions, error)
	// OnPresence, if set, hears who is connected: after a webhook about a member who may publish,
	// and on each reconciliation. It gets the whole state each time, so it must be idempotent.
	OnPresence func(ctx context.Context, roomID uuid.UUID, presence Presence) error
	// ListWatchedIDs, if set, names the rooms that need OnPresence even when nobody is connected.
	ListWatchedIDs func(ctx context.Context) ([]uuid.UUID, error)
}

// Presence is the state of one media room.
type Presence struct {
	// IsKnown is false while LiveKit is unavailable. Participants is then empty.
	IsKnown      bool
	Participants map[uuid.UUID]Participant
}

// Participant is a connected member.
type Participant struct {
	IsPublishingAudio bool
	IsPublishingVideo bool
}

// Service issues tokens, proxies signalling, and keeps LiveKit's permissions equal to the rules.
type Service struct {
	*platform.Platform
	config        Config
	client        *client
	proxy         *httputil.ReverseProxy
	kinds         map[string]Kind
	isUnavailable atomic.Bool
}

// NewService mounts the signalling and webhook routes, and schedules the reconciliation.
func NewService(p *platform.Platform, config Config) *Service {
	s := &Service{Platform: p, config: config, client: newClient(config), kinds: map[string]Kind{}}
	s.proxy = s.newProxy(&config.URL)

	for _, path := range []string{"/rtc", "/rtc/validate", "/rtc/v1", "/rtc/v1/validate"} {
		p.Router.MountRoute(http.MethodGet+" "+path, s.serveSignalling)
	}
	p.Router.MountRoute(http.MethodPost+" "+WebhookPath, s.serveWebhook)
	p.Deadlines.Schedule("reconcile media rooms", "@every 5s", s.Reconcile)
	p.OnSignOut.Add(s.syncUserOnCommit)
	p.OnBan.Add(s.syncUserOnCommit)
	p.OnAccountDeletion.Add(s.syncUserOnCommit)
	return s
}

// RegisterKind gives the channels "<name>:<id>" a media room each. Call it while the services are being built.
func (s *Service) RegisterKind(name string, kind Kind) {
	s.kinds[name] = kind
}

func (s *Service) parseRoomName(name string) (realtime.Channel, error) {
	kindName, rawID, _ := strings.Cut(name, ":")
	id, err := uuid.Parse(rawID)
	if _, isKnown := s.kinds[kindName]; !isKnown || err != nil {
		return realtime.Channel{}, apperror.BadRequest("channel %q has no media room", name)
	}
	return realtime.Channel{Kind: kindName, ID: id}, nil
}
