package clip_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

func TestGiftOnReelPaysItsAuthor(t *testing.T) {
	t.Parallel()
	f := newReelFixture(t)
	sender := f.server.CreateMember(t, testserver.WithCoins(100))

	sender.SendGift(t, testserver.NewGiftInput(testserver.Gift30Coins, f.author, api.GiftContextTypeReel, f.reelID))

	require.EqualValues(t, 15, f.author.GetWallet(t).Diamonds)
}

func TestGiftReachesMembersWhoAreWatching(t *testing.T) {
	t.Parallel()
	f := newReelFixture(t)
	socket := f.commenter.OpenSocket(t)
	socket.Join(t, "reel:"+f.reelID.String(), nil)
	sender := f.server.CreateMember(t, testserver.WithCoins(100))

	send := sender.SendGift(t, testserver.NewGiftInput(testserver.Gift30Coins, f.author, api.GiftContextTypeReel, f.reelID))

	require.Equal(t, send.ID, testserver.Decode[api.GiftSend](t, socket.TakeEvent(t, "gift.sent").Payload).ID)
}

func TestGiftOnReelCannotGoToAnotherMember(t *testing.T) {
	t.Parallel()
	f := newReelFixture(t)
	sender := f.server.CreateMember(t, testserver.WithCoins(100))

	response := sender.RequestGift(t, testserver.NewGiftInput(testserver.Gift30Coins, f.commenter, api.GiftContextTypeReel, f.reelID))

	require.Equal(t, api.ErrorCodeInvalidGiftReceiver, response.ErrorCode)
}
