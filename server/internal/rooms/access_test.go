package rooms_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

func redeemCode(t *testing.T, member *testserver.Member, inviteCode string) api.ErrorCode {
	t.Helper()
	return member.Request(t, http.MethodPost, "/room-admissions", object{"inviteCode": inviteCode}).ErrorCode
}

func openPrivateRoom(t *testing.T) *testRoom {
	t.Helper()
	return openRoom(t, testserver.Start(t), object{"visibility": "private"})
}

func TestPrivateRoomIsHiddenWithoutItsInviteCode(t *testing.T) {
	t.Parallel()
	room := openPrivateRoom(t)
	stranger := room.server.CreateMember(t)

	require.Empty(t, listRoomIDs(t, stranger, ""))
	require.Empty(t, listRoomIDs(t, stranger, "?mine=true"))
	require.Equal(t, http.StatusNotFound, stranger.Request(t, http.MethodGet, room.getPath(), nil).Status)
	require.Equal(t, http.StatusForbidden, stranger.Request(t, http.MethodGet, room.getPath()+"/listeners", nil).Status)
	require.Equal(t, api.ErrorCodeRoomInviteRequired, room.tryJoin(t, stranger))
}

func TestInviteCodeAdmitsToAPrivateRoom(t *testing.T) {
	t.Parallel()
	room := openPrivateRoom(t)
	guest := room.server.CreateMember(t)

	require.Empty(t, redeemCode(t, guest, strings.ToLower(*room.InviteCode)))

	require.Empty(t, room.tryJoin(t, guest))
	require.Equal(t, []uuid.UUID{room.ID}, listRoomIDs(t, guest, "?mine=true"))
}

func TestGuestOfAPrivateRoomDoesNotGetItsCode(t *testing.T) {
	t.Parallel()
	room := openPrivateRoom(t)
	guest := room.server.CreateMember(t)
	redeemCode(t, guest, *room.InviteCode)

	require.Nil(t, testserver.Get[api.Room](t, guest, room.getPath()).InviteCode)
}

func TestResetReplacesTheInviteCode(t *testing.T) {
	t.Parallel()
	room := openPrivateRoom(t)
	guest := room.server.CreateMember(t)

	updated := testserver.Post[api.Room](t, room.owner.Member, room.getPath()+"/invite-code", nil)

	require.Equal(t, api.ErrorCodeRoomInviteInvalid, redeemCode(t, guest, *room.InviteCode))
	require.Empty(t, redeemCode(t, guest, *updated.InviteCode))
}

func TestResetKeepsOnlyThePresentGuestsAdmitted(t *testing.T) {
	t.Parallel()
	room := openPrivateRoom(t)
	present, absent := room.server.CreateMember(t), room.server.CreateMember(t)
	redeemCode(t, present, *room.InviteCode)
	redeemCode(t, absent, *room.InviteCode)
	room.join(t, present)

	room.owner.RequireSuccess(t, http.MethodPost, room.getPath()+"/invite-code", nil)

	require.Empty(t, room.tryJoin(t, present))
	require.Equal(t, api.ErrorCodeRoomInviteRequired, room.tryJoin(t, absent))
}

func TestOnlyTheOwnerResetsTheInviteCode(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)

	response := room.addModerator(t).Request(t, http.MethodPost, room.getPath()+"/invite-code", nil)

	require.Equal(t, api.ErrorCodeForbidden, response.ErrorCode)
}

func TestKickedMemberLosesTheSeatAndCannotReturn(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	speaker := room.addSpeaker(t, 1)

	room.owner.run(t, "room.kick", createTarget(speaker))

	speaker.requireRemoval(t, api.ErrorCodeRoomKicked)
	require.Nil(t, room.getSeat(t, 1).UserID)
	require.Equal(t, api.ErrorCodeRoomKicked, room.tryJoin(t, speaker.Member))
	require.Equal(t, api.ErrorCodeRoomKicked, redeemCode(t, speaker.Member, *room.InviteCode))
}

func TestBlockedMemberCannotSeeOrJoinTheBlockersRoom(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	blocked := room.server.CreateMember(t)

	room.owner.Block(t, blocked)

	require.Empty(t, listRoomIDs(t, blocked, ""))
	require.Equal(t, api.ErrorCodeRoomBlocked, room.tryJoin(t, blocked))
}

func TestBlockRemovesASpeakerWhoIsInTheRoom(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	speaker := room.addSpeaker(t, 1)

	room.owner.Block(t, speaker.Member)

	speaker.requireRemoval(t, api.ErrorCodeRoomBlocked)
	require.Nil(t, room.getSeat(t, 1).UserID)
}

func TestBanFreesTheSeatAtOnce(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	speaker := room.addSpeaker(t, 1)

	room.server.CreateAdmin(t).Ban(t, speaker.Member)

	require.Nil(t, room.getSeat(t, 1).UserID)
}

func TestBanClosesTheOwnersRoom(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	listener := room.addListener(t)

	room.server.CreateAdmin(t).Ban(t, room.owner.Member)

	listener.requireRemoval(t, api.ErrorCodeRoomClosed)
}

func TestAccountDeletionErasesTheOwnersRoom(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	speaker := room.addSpeaker(t, 1)

	room.owner.RequireSuccess(t, http.MethodDelete, "/me", nil)

	speaker.requireRemoval(t, api.ErrorCodeRoomClosed)
	require.Zero(t, testserver.QueryValue[int](t, room.server, `SELECT count(*) FROM voice_rooms`))
}

func TestUpheldReportClosesTheRoom(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	report := testserver.Post[api.ResourceReference](t, room.server.CreateMember(t), "/reports",
		object{"targetType": "room", "targetId": room.ID, "reason": "spam"})

	room.server.CreateAdmin(t).RequireSuccess(t, http.MethodPost, "/admin/reports/"+report.ID.String()+"/uphold", nil)

	require.Equal(t, api.RoomStatusClosed, room.getStatus(t))
}
