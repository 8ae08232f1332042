import { useQueryClient } from '@tanstack/react-query';

import { WALLET_QUERIES } from '../../../components/gifts/queries';
import { hasErrorCode } from '../../../services/api/ApiError';
import { useApi } from '../../../services/api/ApiProvider';
import { invalidateQueries } from '../../../services/api/queryKeys';
import type { Schemas } from '../../../services/api/types';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import type { StoreTransaction } from '../../../services/native/billing';
import { logError } from '../../../utils/logError';

export type Purchase = Schemas['BillingPurchase'];

/**
 * Returns a function that has the server deliver a transaction, and only then finishes it. The store
 * keeps reporting an unfinished transaction, so a failure at any step loses nothing.
 */
export function useRedeemTransaction(): (transaction: StoreTransaction) => Promise<Purchase> {
  const api = useApi();
  const { billing } = useAdapters();
  const queryClient = useQueryClient();

  return async ({ store, transactionId, productId, receipt }) => {
    const finishTransaction = (): Promise<void> =>
      billing
        .finishTransaction(transactionId)
        .catch((error: unknown) => logError('finishTransaction', error));
    try {
      const purchase = await api.request('post', '/billing/purchases', {
        body: { store, productId, receipt },
      });
      invalidateQueries(queryClient, [...WALLET_QUERIES, '/me']);
      await finishTransaction();
      return purchase;
    } catch (error) {
      // The server has delivered it to its owner.
      if (hasErrorCode(error, 'purchase_owner_mismatch')) {
        await finishTransaction();
      }
      throw error;
    }
  };
}
