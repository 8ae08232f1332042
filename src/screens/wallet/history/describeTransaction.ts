import { getGiftName } from '../../../components/gifts/gift';
import { i18n } from '../../../i18n/i18n';
import { formatTimeOfDay } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import type { Transaction } from '../queries';

export interface TransactionText {
  /** For a gift, the other member's name follows it. */
  title: string;
  details: string;
}

/** `own` addresses the ledger's member, and `other` describes them to an admin. */
export type Perspective = 'own' | 'other';

export function describeTransaction(
  { kind, giftSend, store, debtChange, createdAt }: Transaction,
  perspective: Perspective,
): TransactionText {
  const t = i18n.getFixedT(null, ['wallet', 'gifts']);
  const formatCoins = (count: number): string => t('gifts:coins', { count });
  const time = formatTimeOfDay(createdAt);
  if (!giftSend) {
    const debt =
      debtChange !== 0 &&
      t(debtChange > 0 ? 'history.debtAdded' : 'history.debtSettled', {
        coins: formatCoins(Math.abs(debtChange)),
      });
    return {
      title: t(kind === 'refund' ? 'history.refund' : 'history.topUp'),
      details: joinDetails([time, store && t(`history.stores.${store}`), debt]),
    };
  }
  const { gift, quantity, coins, contextType } = giftSend;
  const isReceived = kind === 'gift_in';
  return {
    title: t(`history.${perspective}.${isReceived ? 'received' : 'sent'}`, { gift: getGiftName(gift) }),
    details: joinDetails([
      time,
      t(`history.contexts.${contextType}`),
      quantity > 1 && t('history.quantity', { quantity }),
      isReceived && formatCoins(coins),
    ]),
  };
}
