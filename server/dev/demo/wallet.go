package demo

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/dev/fake"
)

var demoPurchases = []struct {
	buyerIndex int
	productID  string
}{{0, "coins_2600"}, {1, "coins_15000"}, {1, "plus_yearly"}, {2, "plus_monthly"}}

var demoGiftIDs = []string{"finjan", "dallah", "rose", "mabkhara", "dates"}

// loadWallets has some members buy coins and Plus, and the first member send a gift on each reel.
func loadWallets(ctx context.Context, tribe *Tribe) error {
	for _, purchase := range demoPurchases {
		buyer := tribe.Members[purchase.buyerIndex]
		receipt := fake.StoreReceipt{TransactionID: uuid.NewString(), ProductID: purchase.productID, AppAccountToken: buyer.User.ID}
		if _, err := client.Call[any](ctx, buyer.Client, http.MethodPost, "/billing/purchases", receipt.ToRequest()); err != nil {
			return err
		}
	}
	sender := tribe.Members[0]
	reels, err := client.Call[api.ClipPage](ctx, sender.Client, http.MethodGet, "/reels", nil)
	if err != nil {
		return err
	}
	for index, reel := range reels.Items {
		_, err := client.Call[any](ctx, sender.Client, http.MethodPost, "/gift-sends", api.GiftSendInput{
			RequestID: uuid.NewString(), GiftID: demoGiftIDs[index%len(demoGiftIDs)], ReceiverID: reel.AuthorID,
			ContextType: api.GiftContextTypeReel, ContextID: reel.ID,
		})
		if err != nil {
			return err
		}
	}
	return nil
}
