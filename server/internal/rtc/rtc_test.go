package rtc_test

import (
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/livekit/protocol/auth"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/rtc"
	"ezwa/server/internal/testserver"
)

func TestMain(m *testing.M) { testserver.Main(m) }

// testRoom is a voice room with its owner and one seated speaker.
type testRoom struct {
	channel string
	owner   *testserver.Socket
	speaker *testserver.Member
}

func openRoom(t *testing.T, server *testserver.Server) testRoom {
	t.Helper()
	owner := server.CreateMember(t)
	created := testserver.Post[api.Room](t, owner, "/rooms", testserver.Object{"name": "مجلس", "visibility": "public", "seatCount": 4})
	room := testRoom{channel: "room:" + created.ID.String(), owner: owner.OpenSocket(t), speaker: server.CreateMember(t)}
	room.owner.Join(t, room.channel, nil)
	speakerSocket := room.speaker.OpenSocket(t)
	speakerSocket.Join(t, room.channel, nil)
	speakerSocket.RequireCommand(t, "seat.request", room.channel, nil)
	room.owner.RequireCommand(t, "seat.accept", room.channel, api.RoomMemberInput{UserID: room.speaker.ID})
	return room
}

func (r testRoom) muteSpeaker(t *testing.T) {
	t.Helper()
	r.owner.RequireCommand(t, "seat.mute", r.channel, api.SeatMuteInput{UserID: r.speaker.ID, Muted: true})
}

func requestSignalling(t *testing.T, server *testserver.Server, query string) int {
	t.Helper()
	return server.Guest.Request(t, http.MethodGet, "/rtc?"+query, nil).Status
}

// sendJoinWebhook reports that the speaker has joined, signed with secret.
func sendJoinWebhook(t *testing.T, server *testserver.Server, room testRoom, apiKey, secret string) int {
	t.Helper()
	body := fmt.Appendf(nil, `{"event": "participant_joined", "room": {"name": %q}, "participant": {"identity": %q}}`, room.channel, room.speaker.ID)
	digest := sha256.Sum256(body)
	token, err := auth.NewAccessToken(apiKey, secret).SetSha256(base64.StdEncoding.EncodeToString(digest[:])).ToJWT()
	require.NoError(t, err)
	return server.Guest.WithHeader("Authorization", token).Request(t, http.MethodPost, rtc.WebhookPath, body).Status
}

func TestTokenIsRefusedForAnUnknownRoomOrKind(t *testing.T) {
	t.Parallel()
	server, _ := testserver.StartWithMedia(t)
	member := server.CreateMember(t)

	for channel, expectedStatus := range map[string]int{
		"room:" + uuid.NewString(): http.StatusForbidden,
		"news:" + uuid.NewString(): http.StatusBadRequest,
		"room":                     http.StatusBadRequest,
	} {
		response := member.Request(t, http.MethodPost, "/rtc-tokens", api.RtcTokenInput{Channel: channel})

		require.Equal(t, expectedStatus, response.Status, channel)
	}
}

func TestSignallingIsUnavailableWithoutAMediaServer(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	room := openRoom(t, server)

	status := requestSignalling(t, server, "access_token="+room.speaker.CreateMediaToken(t, room.channel))

	require.Equal(t, http.StatusServiceUnavailable, status)
}

func TestProxyRefusesAMissingOrAlteredToken(t *testing.T) {
	t.Parallel()
	server, _ := testserver.StartWithMedia(t)
	room := openRoom(t, server)

	require.Equal(t, http.StatusUnauthorized, requestSignalling(t, server, ""))
	require.Equal(t, http.StatusUnauthorized, requestSignalling(t, server, "access_token="+room.speaker.CreateMediaToken(t, room.channel)+"A"))
}

func TestProxyRefusesASecondPublishingIdentity(t *testing.T) {
	t.Parallel()
	server, _ := testserver.StartWithMedia(t)
	room := openRoom(t, server)

	status := requestSignalling(t, server, "publish=second&access_token="+room.speaker.CreateMediaToken(t, room.channel))

	require.Equal(t, http.StatusBadRequest, status)
}

func TestSignOutEndsTheMediaAndItsToken(t *testing.T) {
	t.Parallel()
	server, media := testserver.StartWithMedia(t)
	room := openRoom(t, server)
	token := room.speaker.CreateMediaToken(t, room.channel)
	room.speaker.ConnectMedia(t, room.channel)

	room.speaker.RequireSuccess(t, http.MethodPost, "/auth/sign-out", nil)

	require.Nil(t, media.FindPermission(room.channel, room.speaker))
	require.Equal(t, http.StatusForbidden, requestSignalling(t, server, "access_token="+token))
}

func TestJoinWebhookAppliesAChangeThatWasMissed(t *testing.T) {
	t.Parallel()
	server, media := testserver.StartWithMedia(t)
	room := openRoom(t, server)
	room.speaker.ConnectMedia(t, room.channel)
	server.Exec(t, `UPDATE room_seats SET muted = true`)

	require.Equal(t, http.StatusOK, sendJoinWebhook(t, server, room, media.Config.APIKey, media.Config.APISecret))

	require.False(t, media.FindPermission(room.channel, room.speaker).GetCanPublish())
}

func TestWebhookWithAnotherSecretIsRefused(t *testing.T) {
	t.Parallel()
	server, media := testserver.StartWithMedia(t)

	status := sendJoinWebhook(t, server, openRoom(t, server), media.Config.APIKey, "another secret")

	require.Equal(t, http.StatusUnauthorized, status)
}
