import { v4 as createUuid } from 'uuid';

import { ApiError, NETWORK_UNAVAILABLE, TIMEOUT } from '../../services/api/ApiError';
import type { Schemas } from '../../services/api/types';
import type { KeyValueStorage } from '../../services/native/storage';
import type { GiftSend } from './gift';

export type GiftRequest = Schemas['GiftSendInput'];
export type GiftOrder = Required<Omit<GiftRequest, 'requestId'>>;

/** A request whose outcome the app has not learned yet. */
export interface PendingGift {
  request: GiftRequest;
  storedAtMs: number;
  /** True once an attempt has ended without an answer. */
  hasFailed: boolean;
}

const KEY_PREFIX = 'pendingGift.';
/** After this long the member no longer expects the gift, so it must not be charged. */
export const PENDING_GIFT_LIFETIME_MS = 10 * 60 * 1000;

const UNCERTAIN_CODES: readonly string[] = [
  NETWORK_UNAVAILABLE,
  TIMEOUT,
  'unknown',
  'internal_error',
  'service_unavailable',
];

/** Reports whether the gift may have been charged although its request failed. */
export function isOutcomeUncertain(error: unknown): boolean {
  return error instanceof ApiError && UNCERTAIN_CODES.includes(error.code);
}

function savePendingGift(storage: KeyValueStorage, pending: PendingGift): Promise<void> {
  return storage.setItem(KEY_PREFIX + pending.request.requestId, JSON.stringify(pending));
}

/** Returns the stored requests, and deletes those that have expired. */
export async function loadPendingGifts(storage: KeyValueStorage): Promise<PendingGift[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const pendingGifts: PendingGift[] = [];
  for (const key of keys) {
    const pending: PendingGift | null = JSON.parse((await storage.getItem(key)) ?? 'null');
    if (pending && Date.now() - pending.storedAtMs < PENDING_GIFT_LIFETIME_MS) {
      pendingGifts.push(pending);
    } else {
      await storage.removeItem(key);
    }
  }
  return pendingGifts;
}

function matchesOrder(request: GiftRequest, order: GiftOrder): boolean {
  return Object.entries(order).every(([field, value]) => request[field as keyof GiftOrder] === value);
}

/** Stores `order` under a request id. Trying a failed order again reuses its id, so it is charged once. */
export async function storeGiftOrder(storage: KeyValueStorage, order: GiftOrder): Promise<PendingGift> {
  const failed = (await loadPendingGifts(storage)).find(
    ({ request, hasFailed }) => hasFailed && matchesOrder(request, order),
  );
  const request = failed?.request ?? { ...order, requestId: createUuid() };
  const pending = { request, storedAtMs: Date.now(), hasFailed: false };
  await savePendingGift(storage, pending);
  return pending;
}

/** Sends a stored request, and forgets it once the server has accepted or refused it. */
export async function submitPendingGift(
  storage: KeyValueStorage,
  pending: PendingGift,
  sendRequest: (request: GiftRequest) => Promise<GiftSend>,
): Promise<GiftSend> {
  const key = KEY_PREFIX + pending.request.requestId;
  try {
    const send = await sendRequest(pending.request);
    await storage.removeItem(key);
    return send;
  } catch (error) {
    await (isOutcomeUncertain(error)
      ? savePendingGift(storage, { ...pending, hasFailed: true })
      : storage.removeItem(key));
    throw error;
  }
}
