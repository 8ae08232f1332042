import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/overlays';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import type { StoreTransaction } from '../../../services/native/billing';
import { useIsConnected } from '../../../services/realtime/RealtimeProvider';
import { useCurrentUser } from '../../../services/session/currentUser';
import { logError } from '../../../utils/logError';
import { useRedeemTransaction } from './useRedeemTransaction';

/** Redeems the store's unfinished transactions at launch and on each reconnection, and later ones as they arrive. */
export function useUnfinishedPurchases(): void {
  const { t } = useTranslation(['wallet', 'gifts']);
  const { billing } = useAdapters();
  const user = useCurrentUser();
  const isConnected = useIsConnected();
  const redeemTransaction = useRedeemTransaction();

  const handleTransaction = useEffectEvent(async (transaction: StoreTransaction) => {
    try {
      const { coins, isPlus } = await redeemTransaction(transaction);
      if (coins > 0) {
        showToast(t('purchase.toppedUp.message', { coins: t('gifts:coins', { count: coins }) }));
      } else if (isPlus && !user.isPlus) {
        showToast(t('purchase.subscribed.title'));
      }
    } catch (error) {
      logError('redeemTransaction', error);
    }
  });

  useEffect(
    () =>
      isConnected
        ? billing.onUnfinishedTransaction((transaction) => handleTransaction(transaction))
        : undefined,
    [billing, isConnected],
  );
}
