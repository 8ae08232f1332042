package billing

import (
	"context"

	"ezwa/server/api"
)

// products must exist under the same ids in App Store Connect and the Play Console.
var products = api.BillingProducts{
	Packs: []api.BillingCoinPack{
		{ProductID: "coins_100", Coins: 100},
		{ProductID: "coins_550", Coins: 550},
		{ProductID: "coins_1200", Coins: 1200},
		{ProductID: "coins_2600", Coins: 2600},
		{ProductID: "coins_7000", Coins: 7000},
		{ProductID: "coins_15000", Coins: 15000},
	},
	Plans: []api.BillingPlusPlan{
		{ProductID: "plus_yearly", Period: api.BillingPeriodYear},
		{ProductID: "plus_monthly", Period: api.BillingPeriodMonth},
	},
}

type product struct {
	coins          int
	isSubscription bool
}

func findProduct(productID string) (product, bool) {
	for _, pack := range products.Packs {
		if pack.ProductID == productID {
			return product{coins: pack.Coins}, true
		}
	}
	for _, plan := range products.Plans {
		if plan.ProductID == productID {
			return product{isSubscription: true}, true
		}
	}
	return product{}, false
}

// ListBillingProducts returns the coin packs and the Plus plans.
func (s *Service) ListBillingProducts(context.Context, api.ListBillingProductsRequestObject) (api.ListBillingProductsResponseObject, error) {
	return api.ListBillingProducts200JSONResponse(products), nil
}
