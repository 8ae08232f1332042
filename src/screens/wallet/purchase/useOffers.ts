import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../../services/api/ApiProvider';
import { NOT_PERSISTED } from '../../../services/api/queryCache';
import type { Schemas } from '../../../services/api/types';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import type { StoreProduct } from '../../../services/native/billing';

export type PackOffer = Schemas['BillingCoinPack'] & StoreProduct;
export type PlanOffer = Schemas['BillingPlusPlan'] & StoreProduct;

/** Both lists are empty when the store is unavailable. */
export interface Offers {
  packs: PackOffer[];
  plans: PlanOffer[];
}

function addPrices<Product extends { productId: string }>(
  products: readonly Product[],
  storeProducts: readonly StoreProduct[],
): (Product & StoreProduct)[] {
  return products.flatMap((product) => {
    const storeProduct = storeProducts.find(({ productId }) => productId === product.productId);
    return storeProduct ? [{ ...product, ...storeProduct }] : [];
  });
}

/** The server's products that the store sells, with the store's prices. */
export function useOffers(): UseQueryResult<Offers> {
  const api = useApi();
  const { billing } = useAdapters();
  return useQuery({
    queryKey: ['billing', 'offers'],
    meta: NOT_PERSISTED,
    queryFn: async () => {
      const { packs, plans } = await api.request('get', '/billing/products');
      const listing = await billing.getProducts([...packs, ...plans].map(({ productId }) => productId));
      const storeProducts = listing.status === 'available' ? listing.products : [];
      return { packs: addPrices(packs, storeProducts), plans: addPrices(plans, storeProducts) };
    },
  });
}
