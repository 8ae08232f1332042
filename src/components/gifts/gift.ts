import { i18n } from '../../i18n/i18n';
import type { Schemas } from '../../services/api/types';

export type Gift = Schemas['Gift'];
export type GiftSend = Schemas['GiftSend'];
export type GiftTier = Schemas['GiftTier'];

export const GIFT_TIERS: readonly GiftTier[] = ['basic', 'premium', 'vip'];

export function getGiftName(gift: Gift): string {
  return i18n.language === 'en' ? gift.englishName : gift.name;
}

/** Returns what the sender did, to follow their name: "أهدى فهد دلّة". */
export function describeGiftSend({ gift, receiver }: GiftSend): string {
  return i18n.t('playback.sentTo', { ns: 'gifts', receiver: receiver.displayName, gift: getGiftName(gift) });
}
