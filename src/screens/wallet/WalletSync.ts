import { useEffect } from 'react';

import { WALLET_QUERIES } from '../../components/gifts/queries';
import { usePendingGiftResend } from '../../components/gifts/useSendGift';
import { useChannelInvalidation } from '../../services/realtime/useChannel';
import { useCurrentUser, useSetCurrentUser } from '../../services/session/currentUser';
import { useNow } from '../../utils/useNow';
import { useUnfinishedPurchases } from './purchase/useUnfinishedPurchases';

/** Removes the member's own badge when it expires, which no event announces and which must hold offline. */
function usePlusExpiry(): void {
  const user = useCurrentUser();
  const setCurrentUser = useSetCurrentUser();
  const now = useNow();
  const hasExpired = user.isPlus && user.plusExpiresAt !== null && new Date(user.plusExpiresAt) <= now;
  useEffect(() => {
    if (hasExpired) {
      setCurrentUser({ ...user, isPlus: false });
    }
  }, [hasExpired, setCurrentUser, user]);
}

/** Keeps coins and Plus current for the whole session, and completes what a closed app or a lost answer interrupted. */
export function WalletSync(): null {
  useChannelInvalidation(`user:${useCurrentUser().id}`, { 'wallet.changed': WALLET_QUERIES });
  useUnfinishedPurchases();
  usePendingGiftResend();
  usePlusExpiry();
  return null;
}
