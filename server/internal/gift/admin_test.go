package gift_test

import (
	"bytes"
	"image/png"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/testserver"
)

func uploadAsset(t *testing.T, admin *testserver.Member, path, builtInName string) api.GiftAsset {
	t.Helper()
	content, err := os.ReadFile("assets/" + builtInName)
	require.NoError(t, err)
	return testserver.Post[api.GiftAsset](t, admin, path, client.Upload{FileName: builtInName, Content: content})
}

func newGiftInput(t *testing.T, admin *testserver.Member) api.GiftInput {
	t.Helper()
	return api.GiftInput{
		Name: "ناقة", EnglishName: "Camel", Tier: api.GiftTierPremium, PriceCoins: 700,
		AnimationKey: uploadAsset(t, admin, "/admin/gift-animations", "rose.json").Key,
		IconKey:      uploadAsset(t, admin, "/admin/gift-icons", "rose.png").Key,
	}
}

func updateGift(t *testing.T, admin *testserver.Member, giftID string, update api.GiftUpdate) api.Gift {
	t.Helper()
	return testserver.Call[api.Gift](t, admin, http.MethodPatch, "/admin/gifts/"+giftID, update)
}

func TestInitialCatalogueHasFourGiftsInEachTier(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateMember(t)

	pricesByTier := map[api.GiftTier][]int{}
	for _, gift := range testserver.Get[api.GiftPage](t, member, "/gifts").Items {
		pricesByTier[gift.Tier] = append(pricesByTier[gift.Tier], gift.PriceCoins)
	}

	require.Equal(t, map[api.GiftTier][]int{
		api.GiftTierBasic:   {10, 30, 50, 80},
		api.GiftTierPremium: {150, 300, 500, 900},
		api.GiftTierVip:     {2000, 3500, 6000, 9999},
	}, pricesByTier)
}

func TestEachBuiltInGiftServesItsOwnValidAnimationAndIcon(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)

	for _, gift := range testserver.Get[api.GiftPage](t, admin, "/gifts").Items {
		animation := server.Guest.Request(t, http.MethodGet, gift.AnimationURL, nil).Body
		require.Equal(t, gift.ID, testserver.Decode[testserver.Object](t, animation)["nm"])
		admin.RequireSuccess(t, http.MethodPost, "/admin/gift-animations", client.Upload{FileName: "gift.json", Content: animation})
		require.Equal(t, "image/png", server.Guest.Request(t, http.MethodGet, gift.IconURL, nil).Header.Get("Content-Type"))
	}
}

func TestAddedGiftCanBeSent(t *testing.T) {
	t.Parallel()
	server, sender, receiver := startWithMembers(t, testserver.WithCoins(700))
	admin := server.CreateAdmin(t)
	added := testserver.Post[api.Gift](t, admin, "/admin/gifts", newGiftInput(t, admin))

	send := sender.SendGift(t, testserver.NewReelGiftInput(added.ID, receiver))

	require.Equal(t, 700, send.Coins)
}

func TestOnlyUploadsThatAGiftUsesAreKept(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	input := newGiftInput(t, admin)
	added := testserver.Post[api.Gift](t, admin, "/admin/gifts", input)
	replacement := uploadAsset(t, admin, "/admin/gift-animations", "fort.json")
	updateGift(t, admin, added.ID, api.GiftUpdate{AnimationKey: &replacement.Key})
	unused := uploadAsset(t, admin, "/admin/gift-icons", "fort.png")

	server.Advance(t, 25*time.Hour)

	for key, isExpected := range map[string]bool{input.IconKey: true, replacement.Key: true, input.AnimationKey: false, unused.Key: false} {
		isStored, err := server.Platform.Files.Exists(t.Context(), key)
		require.NoError(t, err)
		require.Equal(t, isExpected, isStored, key)
	}
}

func TestUploadedIconKeepsTransparency(t *testing.T) {
	t.Parallel()
	admin := testserver.Start(t).CreateAdmin(t)

	asset := uploadAsset(t, admin, "/admin/gift-icons", "rose.png")

	icon, err := png.Decode(bytes.NewReader(admin.Request(t, http.MethodGet, asset.URL, nil).Body))
	require.NoError(t, err)
	_, _, _, cornerAlpha := icon.At(0, 0).RGBA()
	require.Zero(t, cornerAlpha)
}

func TestUploadRejectsUnplayableAnimation(t *testing.T) {
	t.Parallel()
	admin := testserver.Start(t).CreateAdmin(t)
	const header = `{"fr":30,"ip":0,"w":240,"h":240,"layers":[{}],`

	for name, content := range map[string]string{
		"not JSON":   "GIF89a",
		"no layers":  `{"fr":30,"op":60,"w":240,"h":240}`,
		"too long":   header + `"op":300}`,
		"with image": header + `"op":60,"assets":[{"p":"picture.png"}]}`,
		"with font":  header + `"op":60,"fonts":{"list":[{}]}}`,
		"too large":  header + `"op":60,"nm":"` + strings.Repeat("a", 1<<20) + `"}`,
	} {
		response := admin.Request(t, http.MethodPost, "/admin/gift-animations", client.Upload{FileName: "gift.json", Content: []byte(content)})
		require.Equal(t, api.ErrorCodeInvalidAnimation, response.ErrorCode, name)
	}
}

func TestCreateGiftRejectsFileThatWasNeverUploaded(t *testing.T) {
	t.Parallel()
	admin := testserver.Start(t).CreateAdmin(t)
	input := newGiftInput(t, admin)
	input.IconKey = "gifts/" + uuid.NewString() + ".png"

	require.Equal(t, api.ErrorCodeUnknownGiftAsset, admin.Request(t, http.MethodPost, "/admin/gifts", input).ErrorCode)
}

func TestHistoryKeepsPricePaid(t *testing.T) {
	t.Parallel()
	server, sender, receiver := startWithMembers(t, testserver.WithCoins(100))
	sender.SendGift(t, testserver.NewReelGiftInput(testserver.Gift30Coins, receiver))

	updateGift(t, server.CreateAdmin(t), testserver.Gift30Coins, api.GiftUpdate{PriceCoins: new(45)})
	sender.SendGift(t, testserver.NewReelGiftInput(testserver.Gift30Coins, receiver))

	history := sender.ListTransactions(t)
	require.Equal(t, []int{45, 30}, []int{history[0].GiftSend.Coins, history[1].GiftSend.Coins})
}

func TestRetiredGiftIsHiddenAndRefused(t *testing.T) {
	t.Parallel()
	server, sender, receiver := startWithMembers(t, testserver.WithCoins(100))
	admin := server.CreateAdmin(t)

	retired := updateGift(t, admin, testserver.Gift30Coins, api.GiftUpdate{IsRetired: new(true)})

	require.Contains(t, testserver.Get[api.GiftPage](t, admin, "/admin/gifts").Items, retired)
	require.Len(t, testserver.Get[api.GiftPage](t, sender, "/gifts").Items, 11)
	require.Equal(t, api.ErrorCodeGiftUnavailable, sender.RequestGift(t, testserver.NewReelGiftInput(retired.ID, receiver)).ErrorCode)
}

func TestCatalogueChangeIsAudited(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	updateGift(t, server.CreateAdmin(t), testserver.Gift30Coins, api.GiftUpdate{IsRetired: new(true)})

	require.Equal(t, "gift_retired تمر", testserver.QueryValue[string](t, server, `SELECT action || ' ' || subject FROM audit_entries`))
}

func TestMemberCannotChangeCatalogue(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateMember(t)

	response := member.Request(t, http.MethodPatch, "/admin/gifts/dates", api.GiftUpdate{PriceCoins: new(1)})

	require.Equal(t, api.ErrorCodeForbidden, response.ErrorCode)
}
