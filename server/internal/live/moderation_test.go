package live_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

func TestMutedChatAcceptsOnlyTheHost(t *testing.T) {
	t.Parallel()
	stream := startStream(t, testserver.Start(t))
	viewer := stream.addViewer(t)

	stream.host.RequireCommand(t, "live.muteChat", stream.RtcRoomID, object{"isChatMuted": true})

	require.True(t, testserver.Decode[api.LiveState](t, viewer.TakeEvent(t, "live.updated").Payload).IsChatMuted)
	require.Equal(t, api.ErrorCodeLiveChatMuted, viewer.SendCommand(t, "chat.send", stream.RtcRoomID, object{"text": "هلا"}).Code)
	require.Empty(t, stream.host.SendCommand(t, "chat.send", stream.RtcRoomID, object{"text": "هلا"}).Code)
}

func TestViewerCannotUseTheHostControls(t *testing.T) {
	t.Parallel()
	stream := startStream(t, testserver.Start(t))
	viewer, other := stream.addViewer(t), stream.addViewer(t)

	require.Equal(t, api.ErrorCodeForbidden, viewer.SendCommand(t, "live.muteChat", stream.RtcRoomID, object{"isChatMuted": true}).Code)
	require.Equal(t, api.ErrorCodeForbidden, viewer.SendCommand(t, "live.kick", stream.RtcRoomID, object{"userId": other.ID}).Code)
	require.Equal(t, api.ErrorCodeForbidden, viewer.Request(t, http.MethodPost, stream.path+"/end", nil).ErrorCode)
}

func TestKickedViewerCannotReturn(t *testing.T) {
	t.Parallel()
	stream, media := startPublishing(t)
	viewer := stream.addViewer(t)
	token := viewer.CreateMediaToken(t, stream.RtcRoomID)
	viewer.ConnectMedia(t, stream.RtcRoomID)

	stream.host.RequireCommand(t, "live.kick", stream.RtcRoomID, object{"userId": viewer.ID})

	require.Equal(t, api.ErrorCodeLiveKicked, viewer.takeCloseCode(t))
	require.Nil(t, media.FindPermission(stream.RtcRoomID, viewer.Member))
	require.Equal(t, api.ErrorCodeLiveKicked, stream.tryJoin(t, viewer.Member))
	require.Equal(t, http.StatusForbidden, viewer.Request(t, http.MethodGet, "/rtc?access_token="+token, nil).Status)
	require.Equal(t, api.ErrorCodeLiveKicked, viewer.RequestGift(t, stream.newGift(testserver.Gift10Coins)).ErrorCode)
}

func TestKickAppliesToOneStream(t *testing.T) {
	t.Parallel()
	stream := startStream(t, testserver.Start(t))
	viewer := stream.addViewer(t)
	stream.host.RequireCommand(t, "live.kick", stream.RtcRoomID, object{"userId": viewer.ID})

	next := createStream(t, stream.host.Member)

	require.Empty(t, viewer.SendCommand(t, "live.join", next.RtcRoomID, nil).Code)
}

func TestAdminCannotBeKicked(t *testing.T) {
	t.Parallel()
	stream := startStream(t, testserver.Start(t))
	admin := stream.join(t, stream.server.CreateAdmin(t))

	answer := stream.host.SendCommand(t, "live.kick", stream.RtcRoomID, object{"userId": admin.ID})

	require.Equal(t, api.ErrorCodeLiveAdminNotKickable, answer.Code)
	require.Empty(t, stream.tryJoin(t, admin.Member))
}

func TestAdminEndsAStreamWithOneAuditEntry(t *testing.T) {
	t.Parallel()
	stream := startStream(t, testserver.Start(t))
	admin := stream.server.CreateAdmin(t)

	stream.end(t, admin)
	stream.end(t, admin)

	require.Equal(t, new(api.LiveEndReasonModeration), stream.reload(t).EndReason)
	require.Equal(t, 1, testserver.QueryValue[int](t, stream.server, `SELECT count(*) FROM audit_entries WHERE subject_id = $1`, stream.ID))
}

func TestBlockRemovesTheViewer(t *testing.T) {
	t.Parallel()
	stream := startStream(t, testserver.Start(t))
	viewer := stream.addViewer(t)

	stream.host.Block(t, viewer.Member)

	require.Equal(t, api.ErrorCodeLiveBlocked, viewer.takeCloseCode(t))
	require.Empty(t, listStreams(t, viewer.Member))
}

func TestBanEndsTheHostsStream(t *testing.T) {
	t.Parallel()
	stream := startStream(t, testserver.Start(t))
	viewer := stream.addViewer(t)

	stream.server.CreateAdmin(t).Ban(t, stream.host.Member)

	require.Equal(t, api.ErrorCodeLiveEnded, viewer.takeCloseCode(t))
}

func TestAccountDeletionErasesTheHostsStreams(t *testing.T) {
	t.Parallel()
	stream := startStream(t, testserver.Start(t))
	viewer := stream.addViewer(t)
	viewer.SendGift(t, stream.newGift(testserver.Gift10Coins))

	stream.host.RequireSuccess(t, http.MethodDelete, "/me", nil)

	require.Equal(t, http.StatusNotFound, viewer.Request(t, http.MethodGet, stream.path, nil).Status)
}
