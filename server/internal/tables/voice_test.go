package tables_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

func TestSeatedMemberMayTalk(t *testing.T) {
	t.Parallel()
	server, media := testserver.StartWithMedia(t)
	_, players := createLobby(t, server, 2)

	players[1].ConnectMedia(t, players[1].channel)

	require.True(t, media.FindPermission(players[1].channel, players[1].Member).GetCanPublish())
}

func TestMemberWithoutASeatCannotListen(t *testing.T) {
	t.Parallel()
	server, _ := testserver.StartWithMedia(t)
	_, players := createLobby(t, server, 1)

	response := server.CreateMember(t).Request(t, http.MethodPost, "/rtc-tokens", api.RtcTokenInput{Channel: players[0].channel})

	require.Equal(t, http.StatusForbidden, response.Status)
}

func TestRemovedGuestLosesTheVoice(t *testing.T) {
	t.Parallel()
	server, media := testserver.StartWithMedia(t)
	_, players := createLobby(t, server, 2)
	players[1].ConnectMedia(t, players[1].channel)

	players[0].requireCommand(t, "table.clearSeat", object{"seat": 1})

	require.Nil(t, media.FindPermission(players[1].channel, players[1].Member))
}
