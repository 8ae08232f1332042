import { createBilling } from './billing';
import type { Spec as StoreKit } from './specs/NativeStoreKit';

const STOREKIT_TRANSACTION = { transactionId: '7', productId: 'coins_100', signedTransaction: 'a.b.c' };
const EXPECTED_TRANSACTION = {
  store: 'apple',
  transactionId: '7',
  productId: 'coins_100',
  receipt: 'a.b.c',
};

function createStoreKit(overrides: Partial<StoreKit>): StoreKit {
  return {
    getProducts: jest.fn(),
    purchase: jest.fn(),
    restore: jest.fn(),
    finishTransaction: jest.fn(),
    observeTransactions: jest.fn(),
    onTransaction: jest.fn(),
    ...overrides,
  };
}

test('returns the signed transaction of a purchase as its receipt', async () => {
  const billing = createBilling(createStoreKit({ purchase: async () => STOREKIT_TRANSACTION }));

  expect(await billing.purchase('coins_100', 'user')).toEqual({
    status: 'purchased',
    transaction: EXPECTED_TRANSACTION,
  });
});

test.each(['cancelled', 'pending', 'refused', 'unavailable'])(
  'reports a %s purchase as its status',
  async (code) => {
    const billing = createBilling(createStoreKit({ purchase: jest.fn().mockRejectedValue({ code }) }));

    expect(await billing.purchase('coins_100', 'user')).toEqual({ status: code });
  },
);

test('rethrows an error without a known code', async () => {
  const error = new Error('unexpected');
  const billing = createBilling(createStoreKit({ purchase: jest.fn().mockRejectedValue(error) }));

  await expect(billing.purchase('coins_100', 'user')).rejects.toBe(error);
});

test('reports a transaction that StoreKit emits as soon as observation starts', () => {
  const onTransaction = jest.fn();
  const observeTransactions = () => onTransaction.mock.lastCall?.[0](STOREKIT_TRANSACTION);
  const listener = jest.fn();

  createBilling(createStoreKit({ onTransaction, observeTransactions })).onUnfinishedTransaction(listener);

  expect(listener).toHaveBeenCalledWith(EXPECTED_TRANSACTION);
});

test('reports the store as unavailable without StoreKit', async () => {
  expect(await createBilling(null).purchase('coins_100', 'user')).toEqual({ status: 'unavailable' });
});
