package rtc_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/livekit/protocol/livekit"
	"github.com/stretchr/testify/require"
	"google.golang.org/protobuf/proto"

	"ezwa/server/api"
	launcher "ezwa/server/dev/livekit"
	"ezwa/server/internal/app"
	"ezwa/server/internal/testserver"
)

// startWithLiveKit runs the real media server. Its webhooks are discarded.
func startWithLiveKit(t *testing.T) *testserver.Server {
	t.Helper()
	webhookSink := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) {}))
	t.Cleanup(webhookSink.Close)
	liveKit, err := launcher.NewServer(launcher.Options{WebhookURL: webhookSink.URL})
	require.NoError(t, err)
	require.NoError(t, liveKit.Start(t.Context()))
	t.Cleanup(func() { require.NoError(t, liveKit.Stop()) })
	return testserver.Start(t, func(_ *app.Config, adapters *app.Adapters) { adapters.LiveKit = liveKit.GetClientConfig() })
}

func openSignalling(t *testing.T, server *testserver.Server, token string) *websocket.Conn {
	t.Helper()
	address := "ws" + strings.TrimPrefix(server.URL, "http") + "/rtc?protocol=15&access_token=" + token
	socket, response, err := websocket.DefaultDialer.DialContext(t.Context(), address, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(testserver.WaitTimeout)))
	t.Cleanup(func() { require.NoError(t, socket.Close()) })
	return socket
}

func readSignal(t *testing.T, socket *websocket.Conn, matches func(*livekit.SignalResponse) bool) *livekit.SignalResponse {
	t.Helper()
	for {
		_, data, err := socket.ReadMessage()
		require.NoError(t, err)
		var signal livekit.SignalResponse
		require.NoError(t, proto.Unmarshal(data, &signal))
		if matches(&signal) {
			return &signal
		}
	}
}

// readRefreshedToken returns the token that LiveKit itself issues to a connected participant.
func readRefreshedToken(t *testing.T, socket *websocket.Conn) string {
	t.Helper()
	return readSignal(t, socket, func(signal *livekit.SignalResponse) bool { return signal.GetRefreshToken() != "" }).GetRefreshToken()
}

func readJoinPermission(t *testing.T, socket *websocket.Conn) *livekit.ParticipantPermission {
	t.Helper()
	signal := readSignal(t, socket, func(signal *livekit.SignalResponse) bool { return signal.GetJoin() != nil })
	return signal.GetJoin().GetParticipant().GetPermission()
}

func TestMutedSpeakerCannotPublishWithLiveKitsEarlierToken(t *testing.T) {
	t.Parallel()
	server := startWithLiveKit(t)
	room := openRoom(t, server)
	firstConnection := openSignalling(t, server, room.speaker.CreateMediaToken(t, room.channel))
	require.True(t, readJoinPermission(t, firstConnection).GetCanPublish())
	earlierToken := readRefreshedToken(t, firstConnection)

	room.muteSpeaker(t)

	require.False(t, readJoinPermission(t, openSignalling(t, server, earlierToken)).GetCanPublish())
}

func TestKickedMemberIsDisconnectedFromLiveKitAndRefused(t *testing.T) {
	t.Parallel()
	server := startWithLiveKit(t)
	room := openRoom(t, server)
	connection := openSignalling(t, server, room.speaker.CreateMediaToken(t, room.channel))
	earlierToken := readRefreshedToken(t, connection)

	room.owner.RequireCommand(t, "room.kick", room.channel, api.RoomMemberInput{UserID: room.speaker.ID})

	departure := readSignal(t, connection, func(signal *livekit.SignalResponse) bool { return signal.GetLeave() != nil })
	require.Equal(t, livekit.DisconnectReason_PARTICIPANT_REMOVED, departure.GetLeave().GetReason())
	require.Equal(t, http.StatusForbidden, requestSignalling(t, server, "access_token="+earlierToken))
}

func TestBannedMemberIsRefusedWithLiveKitsEarlierToken(t *testing.T) {
	t.Parallel()
	server := startWithLiveKit(t)
	room := openRoom(t, server)
	earlierToken := readRefreshedToken(t, openSignalling(t, server, room.speaker.CreateMediaToken(t, room.channel)))

	server.CreateAdmin(t).Ban(t, room.speaker)

	require.Equal(t, http.StatusForbidden, requestSignalling(t, server, "access_token="+earlierToken))
}
