import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createGiftSend, GIFT_CONTEXT_ID } from '../../../dev/testing/gifts';
import { ApiError, TIMEOUT } from '../../services/api/ApiError';
import type { KeyValueStorage } from '../../services/native/storage';
import {
  loadPendingGifts,
  PENDING_GIFT_LIFETIME_MS,
  storeGiftOrder,
  submitPendingGift,
  type GiftOrder,
} from './pendingGifts';

const ORDER: GiftOrder = {
  giftId: 'dates',
  receiverId: 'receiver',
  contextType: 'room',
  contextId: GIFT_CONTEXT_ID,
  quantity: 1,
  expectedCoins: 30,
};

/** Returns the request id of an order whose attempt failed with `code`. */
async function failOrder(storage: KeyValueStorage, code: string): Promise<string> {
  const pending = await storeGiftOrder(storage, ORDER);
  const error = new ApiError({ code, detail: code });
  await expect(submitPendingGift(storage, pending, () => Promise.reject(error))).rejects.toBe(error);
  return pending.request.requestId;
}

afterEach(() => jest.useRealTimers());

test('forgets a gift once it is accepted', async () => {
  const storage = createFakeStorage();

  await submitPendingGift(storage, await storeGiftOrder(storage, ORDER), async () => createGiftSend());

  expect(await loadPendingGifts(storage)).toEqual([]);
});

test('forgets a gift once it is refused', async () => {
  const storage = createFakeStorage();

  await failOrder(storage, 'insufficient_coins');

  expect(await loadPendingGifts(storage)).toEqual([]);
});

test('reuses the request id when an unanswered order is tried again', async () => {
  const storage = createFakeStorage();
  const requestId = await failOrder(storage, TIMEOUT);

  expect((await storeGiftOrder(storage, ORDER)).request.requestId).toBe(requestId);
});

test('gives a different order its own request id', async () => {
  const storage = createFakeStorage();
  const requestId = await failOrder(storage, TIMEOUT);

  expect((await storeGiftOrder(storage, { ...ORDER, quantity: 2 })).request.requestId).not.toBe(requestId);
});

test('gives a repeat its own request id while the first is in flight', async () => {
  const storage = createFakeStorage();
  const first = await storeGiftOrder(storage, ORDER);

  expect((await storeGiftOrder(storage, ORDER)).request.requestId).not.toBe(first.request.requestId);
});

test('drops an unanswered gift that has expired', async () => {
  const storage = createFakeStorage();
  await failOrder(storage, TIMEOUT);

  jest.useFakeTimers({ now: Date.now() + PENDING_GIFT_LIFETIME_MS });

  expect(await loadPendingGifts(storage)).toEqual([]);
});
