import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/services/api/types';
import type { Member } from './DevServer';

export function getGiftButton(page: Page): Locator {
  return page.getByRole('button', { name: /^(أرسل هدية|Send a gift)$/ }).first();
}

/** Sends a gift from the open tray, to the receiver that it has selected. */
export async function pressSendGift(page: Page, giftName: string): Promise<void> {
  await page.getByRole('radio', { name: giftName }).click();
  await page.getByRole('button', { name: new RegExp(`^(أرسل|Send) ${giftName} · `) }).click();
}

/** Opens the tray and sends a basic gift. */
export async function sendGiftFromTray(page: Page, giftName: string): Promise<void> {
  await getGiftButton(page).click();
  await pressSendGift(page, giftName);
}

/** Sends a gift in a room without the app. */
export function sendRoomGift(
  sender: Member,
  receiver: Member,
  roomId: string,
  giftId: string,
  quantity = 1,
): Promise<Schemas['GiftSend']> {
  return sender.api.request('post', '/gift-sends', {
    body: {
      requestId: randomUUID(),
      giftId,
      receiverId: receiver.id,
      contextType: 'room',
      contextId: roomId,
      quantity,
    },
  });
}

/** Buys from the dev server's fake store without the app, and returns a function that refunds the purchase. */
export async function buyProduct(member: Member, productId: string): Promise<() => Promise<void>> {
  const purchase = { transactionId: randomUUID(), productId, appAccountToken: member.id };
  await member.api.request('post', '/billing/purchases', {
    body: { store: 'apple', productId, receipt: JSON.stringify(purchase) },
  });
  const signedPayload = JSON.stringify({ ...purchase, isRefunded: true });
  return () => member.api.request('post', '/billing/apple-notifications', { body: { signedPayload } });
}

export async function getCoinBalance(member: Member): Promise<number> {
  return (await member.api.request('get', '/wallet')).coins;
}
