package testserver

import (
	"context"
	"maps"
	"net/http"
	"net/http/httptest"
	"net/url"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/livekit/protocol/auth"
	"github.com/livekit/protocol/livekit"
	"github.com/stretchr/testify/require"
	"github.com/twitchtv/twirp"

	"ezwa/server/api"
	"ezwa/server/internal/app"
	"ezwa/server/internal/rtc"
)

// MediaServer stands in for LiveKit. It sends no webhooks, so a change reaches the app server with
// the next reconciliation: call Server.Features.RTC.Reconcile, or advance the clock by 5 s.
type MediaServer struct {
	// The embedded interface is nil: a method that the app server should not call panics.
	livekit.RoomService
	Config rtc.Config
	// IsDown makes every request fail.
	IsDown atomic.Bool

	mutex sync.Mutex
	rooms map[string]map[string]*livekit.ParticipantInfo
}

// StartWithMedia is Start with a fake media server.
func StartWithMedia(t *testing.T) (*Server, *MediaServer) {
	t.Helper()
	media := &MediaServer{rooms: map[string]map[string]*livekit.ParticipantInfo{}}
	listener := httptest.NewServer(media)
	t.Cleanup(listener.Close)
	media.Config = rtc.Config{
		URL: url.URL{Scheme: "http", Host: listener.Listener.Addr().String()}, APIKey: "test", APISecret: strings.Repeat("s", 32),
	}
	return Start(t, func(_ *app.Config, adapters *app.Adapters) { adapters.LiveKit = media.Config }), media
}

// CreateMediaToken returns the token with which the member signals for channel's media room.
func (m *Member) CreateMediaToken(t *testing.T, channel string) string {
	t.Helper()
	return Post[api.RtcToken](t, m, "/rtc-tokens", api.RtcTokenInput{Channel: channel}).Token
}

// ConnectMedia joins the fake media server through the signalling proxy.
func (m *Member) ConnectMedia(t *testing.T, channel string) {
	t.Helper()
	m.RequireSuccess(t, http.MethodGet, "/rtc?access_token="+m.CreateMediaToken(t, channel), nil)
}

// FindPermission returns what LiveKit would allow member, or nil if they are not connected.
func (f *MediaServer) FindPermission(channel string, member *Member) *livekit.ParticipantPermission {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return f.rooms[channel][member.ID.String()].GetPermission()
}

// SetTracks replaces the tracks that a connected member publishes.
func (f *MediaServer) SetTracks(t *testing.T, channel string, member *Member, types ...livekit.TrackType) {
	t.Helper()
	f.mutex.Lock()
	defer f.mutex.Unlock()
	participant := f.rooms[channel][member.ID.String()]
	require.NotNil(t, participant, "user %s is not connected to %s", member.ID, channel)
	participant.Tracks = nil
	for _, trackType := range types {
		participant.Tracks = append(participant.Tracks, &livekit.TrackInfo{Type: trackType})
	}
}

// Disconnect ends the member's media connection.
func (f *MediaServer) Disconnect(channel string, member *Member) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	delete(f.rooms[channel], member.ID.String())
}

func (f *MediaServer) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	var grants *auth.ClaimGrants
	verifier, err := auth.ParseAPIToken(strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer "))
	if err == nil {
		_, grants, err = verifier.Verify(f.Config.APISecret)
	}
	switch {
	case f.IsDown.Load():
		w.WriteHeader(http.StatusServiceUnavailable)
	case err != nil:
		w.WriteHeader(http.StatusUnauthorized)
	case r.URL.Path == "/rtc":
		if f.rooms[grants.Video.Room] == nil {
			f.rooms[grants.Video.Room] = map[string]*livekit.ParticipantInfo{}
		}
		f.rooms[grants.Video.Room][grants.Identity] = &livekit.ParticipantInfo{
			Identity: grants.Identity, Attributes: grants.Attributes, Permission: grants.Video.ToPermission(),
		}
	default:
		livekit.NewRoomServiceServer(f).ServeHTTP(w, r)
	}
}

// ListRooms implements livekit.RoomService. ServeHTTP holds the mutex for it and the methods below.
func (f *MediaServer) ListRooms(context.Context, *livekit.ListRoomsRequest) (*livekit.ListRoomsResponse, error) {
	var response livekit.ListRoomsResponse
	for name := range f.rooms {
		response.Rooms = append(response.Rooms, &livekit.Room{Name: name})
	}
	return &response, nil
}

// DeleteRoom implements livekit.RoomService.
func (f *MediaServer) DeleteRoom(_ context.Context, request *livekit.DeleteRoomRequest) (*livekit.DeleteRoomResponse, error) {
	delete(f.rooms, request.GetRoom())
	return &livekit.DeleteRoomResponse{}, nil
}

// ListParticipants implements livekit.RoomService.
func (f *MediaServer) ListParticipants(_ context.Context, request *livekit.ListParticipantsRequest) (*livekit.ListParticipantsResponse, error) {
	return &livekit.ListParticipantsResponse{Participants: slices.Collect(maps.Values(f.rooms[request.GetRoom()]))}, nil
}

// GetParticipant implements livekit.RoomService.
func (f *MediaServer) GetParticipant(_ context.Context, request *livekit.RoomParticipantIdentity) (*livekit.ParticipantInfo, error) {
	if participant := f.rooms[request.GetRoom()][request.GetIdentity()]; participant != nil {
		return participant, nil
	}
	return nil, twirp.NotFoundError("participant does not exist")
}

// UpdateParticipant implements livekit.RoomService.
func (f *MediaServer) UpdateParticipant(ctx context.Context, request *livekit.UpdateParticipantRequest) (*livekit.ParticipantInfo, error) {
	participant, err := f.GetParticipant(ctx, &livekit.RoomParticipantIdentity{Room: request.GetRoom(), Identity: request.GetIdentity()})
	if err == nil {
		participant.Permission = request.GetPermission()
	}
	return participant, err
}

// RemoveParticipant implements livekit.RoomService.
func (f *MediaServer) RemoveParticipant(ctx context.Context, request *livekit.RoomParticipantIdentity) (*livekit.RemoveParticipantResponse, error) {
	_, err := f.GetParticipant(ctx, request)
	delete(f.rooms[request.GetRoom()], request.GetIdentity())
	return &livekit.RemoveParticipantResponse{}, err
}
