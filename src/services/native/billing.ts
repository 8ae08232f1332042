import type { Unsubscribe } from './subscription';

export interface StoreProduct {
  productId: string;
  /** Formatted by the store, in the currency of the user's storefront. */
  localizedPrice: string;
  /** The same price as a number, for comparing plans. */
  price: number;
}

export interface StoreTransaction {
  store: 'apple' | 'google';
  transactionId: string;
  productId: string;
  /** What the server verifies: Apple's signed transaction, or a Play purchase token. */
  receipt: string;
}

export interface StoreUnavailable {
  status: 'unavailable';
}

export type ProductsResult = { status: 'available'; products: StoreProduct[] } | StoreUnavailable;

export type PurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  | { status: 'cancelled' | 'pending' | 'refused' }
  | StoreUnavailable;

export type RestoreResult =
  { status: 'restored'; transactions: StoreTransaction[] } | { status: 'cancelled' } | StoreUnavailable;

export interface Billing {
  getProducts(productIds: readonly string[]): Promise<ProductsResult>;
  /** `userId` becomes the transaction's `appAccountToken`. */
  purchase(productId: string, userId: string): Promise<PurchaseResult>;
  /** Returns the active subscriptions of the store account. */
  restore(): Promise<RestoreResult>;
  /** Call only after the server has credited the transaction. */
  finishTransaction(transactionId: string): Promise<void>;
  /**
   * Reports each transaction that is unfinished now, then those that arrive
   * outside `purchase`: renewals and approved pending purchases. The same
   * transaction can be reported more than once.
   */
  onUnfinishedTransaction(listener: (transaction: StoreTransaction) => void): Unsubscribe;
}
