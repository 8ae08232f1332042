import type { Billing, StoreTransaction } from '../billing';
import { hasErrorCode } from './hasErrorCode';
import type { Spec as StoreKit, StoreKitTransaction } from './specs/NativeStoreKit';

/** Google Play sells only through its billing library, which the app does not include. */
const unavailableBilling: Billing = {
  getProducts: async () => ({ status: 'unavailable' }),
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
  finishTransaction: async (transactionId) => {
    throw new Error(`no store is available to finish transaction ${transactionId}`);
  },
  onUnfinishedTransaction: () => () => undefined,
};

function toStoreTransaction({
  transactionId,
  productId,
  signedTransaction,
}: StoreKitTransaction): StoreTransaction {
  return { store: 'apple', transactionId, productId, receipt: signedTransaction };
}

/** Returns the result whose status is the error's code, and rethrows any other error. */
function toFailure<Status extends string>(error: unknown, statuses: Status[]): { status: Status } {
  const status = statuses.find((candidate) => hasErrorCode(error, candidate));
  if (status === undefined) {
    throw error;
  }
  return { status };
}

/** `storeKit` is absent on Android. */
export function createBilling(storeKit: StoreKit | null | undefined): Billing {
  if (!storeKit) {
    return unavailableBilling;
  }
  return {
    getProducts: async (productIds) => {
      try {
        return { status: 'available', products: await storeKit.getProducts(productIds) };
      } catch (error) {
        return toFailure(error, ['unavailable']);
      }
    },
    purchase: async (productId, userId) => {
      try {
        const transaction = await storeKit.purchase(productId, userId);
        return { status: 'purchased', transaction: toStoreTransaction(transaction) };
      } catch (error) {
        return toFailure(error, ['cancelled', 'pending', 'refused', 'unavailable']);
      }
    },
    restore: async () => {
      try {
        const transactions = await storeKit.restore();
        return { status: 'restored', transactions: transactions.map(toStoreTransaction) };
      } catch (error) {
        return toFailure(error, ['cancelled', 'unavailable']);
      }
    },
    finishTransaction: (transactionId) => storeKit.finishTransaction(transactionId),
    onUnfinishedTransaction: (listener) => {
      const subscription = storeKit.onTransaction((transaction) => listener(toStoreTransaction(transaction)));
      storeKit.observeTransactions();
      return () => subscription.remove();
    },
  };
}
