import { v4 as createUuid } from 'uuid';

import type { Gift, GiftSend } from '../../src/components/gifts/gift';
import type { Schemas } from '../../src/services/api/types';
import { createMember, createUser } from './accounts';
import { createPage, type Routes } from './fakeServer';

export const GIFT_CONTEXT_ID = '00000000-0000-4000-8000-0000000000c1';

function createGift(id: string, name: string, tier: Gift['tier'], priceCoins: number): Gift {
  const path = `/gift-assets/${id}`;
  return {
    id,
    name,
    englishName: id,
    tier,
    priceCoins,
    animationUrl: `${path}.json`,
    iconUrl: `${path}.png`,
    isRetired: false,
  };
}

export const BASIC_GIFT = createGift('dates', 'تمر', 'basic', 30);
export const PREMIUM_GIFT = createGift('dallah', 'دلّة', 'premium', 150);
export const VIP_GIFT = createGift('falcon', 'صقر حر', 'vip', 9999);

export function createGiftSend(gift: Gift = BASIC_GIFT, overrides: Partial<GiftSend> = {}): GiftSend {
  const sender = createMember({ id: '00000000-0000-4000-8000-000000000003', displayName: 'تركي بن سعود' });
  const receiver = createMember();
  return {
    id: createUuid(),
    gift,
    giftId: gift.id,
    sender,
    senderId: sender.id,
    receiver,
    receiverId: receiver.id,
    contextType: 'room',
    contextId: GIFT_CONTEXT_ID,
    quantity: 1,
    coins: gift.priceCoins,
    createdAt: '2027-01-11T18:00:00Z',
    ...overrides,
  };
}

export function createWallet(overrides: Partial<Schemas['Wallet']> = {}): Schemas['Wallet'] {
  return { userId: createUser().id, coins: 100, diamonds: 0, debt: 0, ...overrides };
}

/** What the gift tray, the wallet and Plus load. */
export const WALLET_ROUTES: Routes = {
  'GET /gifts': createPage([BASIC_GIFT, PREMIUM_GIFT, VIP_GIFT]),
  'GET /wallet': createWallet(),
  'GET /wallet/transactions': createPage([]),
  'GET /billing/products': {
    packs: [{ productId: 'coins_550', coins: 550 }],
    plans: [
      { productId: 'plus_yearly', period: 'year' },
      { productId: 'plus_monthly', period: 'month' },
    ],
  },
};
