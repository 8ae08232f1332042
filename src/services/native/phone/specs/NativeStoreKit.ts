import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type StoreKitProduct = {
  productId: string;
  localizedPrice: string;
  price: number;
};

export type StoreKitTransaction = {
  transactionId: string;
  productId: string;
  signedTransaction: string;
};

/** A method that does not succeed rejects with the code `cancelled`, `pending`, `refused` or `unavailable`. */
export interface Spec extends TurboModule {
  getProducts(productIds: ReadonlyArray<string>): Promise<StoreKitProduct[]>;
  purchase(productId: string, appAccountToken: string): Promise<StoreKitTransaction>;
  restore(): Promise<StoreKitTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Emits each unfinished transaction through `onTransaction`, then each update. */
  observeTransactions(): void;
  readonly onTransaction: CodegenTypes.EventEmitter<StoreKitTransaction>;
}

export default TurboModuleRegistry.get<Spec>('EzwaStoreKit');
