package rooms_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

func (r *testRoom) newGift(receiver *attendee) api.GiftSendInput {
	return testserver.NewGiftInput(testserver.Gift30Coins, receiver.Member, api.GiftContextTypeRoom, r.ID)
}

func TestGiftsToASpeakerAreAnnouncedAndSummed(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	speaker := room.addSpeaker(t, 1)
	sender := room.join(t, room.server.CreateMember(t, testserver.WithCoins(100)))

	sender.run(t, "gift.send", room.newGift(speaker))
	sender.SendGift(t, room.newGift(speaker))

	room.owner.TakeEvent(t, "gift.sent")
	require.Equal(t, map[string]int{speaker.ID.String(): 60}, room.owner.getSnapshot(t).GiftCoinsByUser)
}

func TestListenerCannotReceiveAGift(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	sender := room.server.CreateMember(t, testserver.WithCoins(100))

	response := sender.RequestGift(t, room.newGift(room.addListener(t)))

	require.Equal(t, api.ErrorCodeInvalidGiftReceiver, response.ErrorCode)
}

func TestStrangerCannotSendAGiftIntoAPrivateRoom(t *testing.T) {
	t.Parallel()
	room := openPrivateRoom(t)
	sender := room.server.CreateMember(t, testserver.WithCoins(100))

	require.Equal(t, api.ErrorCodeRoomInviteRequired, sender.RequestGift(t, room.newGift(room.owner)).ErrorCode)
}

func TestGiftInAClosedRoomIsRefused(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	sender := room.server.CreateMember(t, testserver.WithCoins(100))
	room.owner.run(t, "room.close", nil)

	require.Equal(t, api.ErrorCodeGiftContextEnded, sender.RequestGift(t, room.newGift(room.owner)).ErrorCode)
}
