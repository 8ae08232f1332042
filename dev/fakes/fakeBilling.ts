import { v4 as createUuid } from 'uuid';

import type { Billing, PurchaseResult, StoreTransaction } from '../../src/services/native/billing';
import type { KeyValueStorage } from '../../src/services/native/storage';
import { createEmitter } from '../../src/services/native/subscription';
import { createFakeStorage } from './fakeStorage';

const PURCHASES_KEY = 'purchases';
const PRICES: Record<string, number> = {
  coins_100: 4.99,
  coins_550: 24.99,
  coins_1200: 49.99,
  coins_2600: 99.99,
  coins_7000: 249.99,
  coins_15000: 499.99,
  plus_monthly: 19.99,
  plus_yearly: 149.99,
};

export type BillingOutcome = PurchaseResult['status'];

interface StoredPurchase {
  transaction: StoreTransaction;
  state: 'pending' | 'unfinished' | 'finished';
}

export interface FakeBillingOptions {
  outcome?: BillingOutcome;
  /** Holds the store account's purchases, which outlive a restart and a sign-out. */
  storage?: KeyValueStorage;
}

export interface FakeBilling extends Billing {
  /** The result of the next purchase. `unavailable` also affects listing and restoring. */
  outcome: BillingOutcome;
  /** Completes each pending purchase, as a parent's approval does. */
  approvePendingPurchases(): Promise<void>;
}

function createTransaction(productId: string, userId: string): StoreTransaction {
  const transactionId = createUuid();
  const receipt = JSON.stringify({ transactionId, productId, appAccountToken: userId });
  return { store: 'apple', transactionId, productId, receipt };
}

function isSubscription({ transaction }: StoredPurchase): boolean {
  return transaction.productId.includes('plus');
}

export function createFakeBilling({
  outcome = 'purchased',
  storage = createFakeStorage(),
}: FakeBillingOptions = {}): FakeBilling {
  const updates = createEmitter<StoreTransaction>();

  async function loadPurchases(): Promise<StoredPurchase[]> {
    return JSON.parse((await storage.getItem(PURCHASES_KEY)) ?? '[]');
  }

  async function savePurchase(purchase: StoredPurchase): Promise<void> {
    const otherPurchases = (await loadPurchases()).filter(
      ({ transaction }) => transaction.transactionId !== purchase.transaction.transactionId,
    );
    await storage.setItem(PURCHASES_KEY, JSON.stringify([...otherPurchases, purchase]));
  }

  const billing: FakeBilling = {
    outcome,
    getProducts: async (productIds) =>
      billing.outcome === 'unavailable'
        ? { status: 'unavailable' }
        : {
            status: 'available',
            products: Object.entries(PRICES)
              .filter(([productId]) => productIds.includes(productId))
              .map(([productId, price]) => ({ productId, price, localizedPrice: `${price} ر.س` })),
          },
    purchase: async (productId, userId) => {
      const status = billing.outcome;
      const transaction = createTransaction(productId, userId);
      if (status === 'purchased') {
        await savePurchase({ transaction, state: 'unfinished' });
        return { status, transaction };
      }
      if (status === 'pending') {
        await savePurchase({ transaction, state: 'pending' });
      }
      return { status };
    },
    restore: async () => {
      if (billing.outcome === 'unavailable') {
        return { status: 'unavailable' };
      }
      const transactions = (await loadPurchases())
        .filter((purchase) => purchase.state !== 'pending' && isSubscription(purchase))
        .map((purchase) => purchase.transaction);
      return { status: 'restored', transactions };
    },
    finishTransaction: async (transactionId) => {
      for (const { transaction } of await loadPurchases()) {
        if (transaction.transactionId === transactionId) {
          await savePurchase({ transaction, state: 'finished' });
        }
      }
    },
    onUnfinishedTransaction: (listener) => {
      loadPurchases()
        .then((purchases) =>
          purchases
            .filter(({ state }) => state === 'unfinished')
            .forEach(({ transaction }) => listener(transaction)),
        )
        .catch(console.error);
      return updates.subscribe(listener);
    },
    approvePendingPurchases: async () => {
      for (const { transaction, state } of await loadPurchases()) {
        if (state === 'pending') {
          await savePurchase({ transaction, state: 'unfinished' });
          updates.emit(transaction);
        }
      }
    },
  };
  return billing;
}
