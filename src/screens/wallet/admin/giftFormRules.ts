import { z } from 'zod';

import type { Gift } from '../../../components/gifts/gift';
import { i18n } from '../../../i18n/i18n';
import { normalizeDigits } from '../../../utils/numbers';
import { createTextSchema } from '../../../utils/text';

export const MAX_NAME_LENGTH = 20;
const MAX_PRICE_COINS = 1_000_000;

function isValidPrice(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_PRICE_COINS;
}

/** `key` is set by an upload, and `url` alone means that the gift keeps its file. */
const assetSchema = z
  .object({ key: z.string().optional(), url: z.string() })
  .refine(({ url }) => url !== '', { error: () => i18n.t('admin.form.fileRequired', { ns: 'wallet' }) });

export const giftFormSchema = z.object({
  name: createTextSchema({ maxLength: MAX_NAME_LENGTH }),
  englishName: createTextSchema({ maxLength: MAX_NAME_LENGTH }),
  tier: z.enum(['basic', 'premium', 'vip']),
  price: z
    .string()
    .overwrite((text) => normalizeDigits(text).trim())
    .refine(isValidPrice, {
      error: () => i18n.t('admin.form.invalidPrice', { ns: 'wallet', maximum: MAX_PRICE_COINS }),
    }),
  animation: assetSchema,
  icon: assetSchema,
});

export type GiftFormValues = z.infer<typeof giftFormSchema>;

export function getInitialValues(gift: Gift | undefined): GiftFormValues {
  return {
    name: gift?.name ?? '',
    englishName: gift?.englishName ?? '',
    tier: gift?.tier ?? 'basic',
    price: gift ? String(gift.priceCoins) : '',
    animation: { url: gift?.animationUrl ?? '' },
    icon: { url: gift?.iconUrl ?? '' },
  };
}
