import { useState } from 'react';

import { hasErrorCode, isClientError } from '../../../services/api/ApiError';
import { useApiMutation } from '../../../services/api/mutations';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import type { StoreTransaction } from '../../../services/native/billing';
import { useCurrentUser } from '../../../services/session/currentUser';
import { logError } from '../../../utils/logError';
import { useRedeemTransaction, type Purchase } from './useRedeemTransaction';

export type PurchaseOutcome =
  | { status: 'toppedUp' | 'subscribed'; purchase: Purchase }
  | { status: 'cancelled' | 'pending' | 'refused' | 'unavailable' | 'nothingToRestore' }
  /** The store has charged the member, but the server has not answered. */
  | { status: 'unconfirmed'; transaction: StoreTransaction }
  | { status: 'rejected'; error: unknown };

export type PurchaseAction =
  | { type: 'buy'; productId: string }
  | { type: 'restore' }
  | { type: 'redeem'; transaction: StoreTransaction };

export interface PurchaseFlow {
  startAction: (action: PurchaseAction) => void;
  runningAction: PurchaseAction | undefined;
  /** The latest outcome. It outlasts `isOutcomeVisible`, so that its sheet keeps its content while closing. */
  outcome: PurchaseOutcome | null;
  isOutcomeVisible: boolean;
  dismissOutcome: () => void;
}

export function usePurchaseFlow(): PurchaseFlow {
  const { billing, haptics } = useAdapters();
  const user = useCurrentUser();
  const redeemTransaction = useRedeemTransaction();
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const [isOutcomeVisible, setIsOutcomeVisible] = useState(false);

  const redeemWithOutcome = async (transaction: StoreTransaction): Promise<PurchaseOutcome> => {
    try {
      const purchase = await redeemTransaction(transaction);
      if (purchase.coins === 0 && !purchase.isPlus) {
        return { status: 'nothingToRestore' };
      }
      haptics.playEffect('success');
      return { status: purchase.coins > 0 ? 'toppedUp' : 'subscribed', purchase };
    } catch (error) {
      if (hasErrorCode(error, 'purchase_pending')) {
        return { status: 'pending' };
      }
      return isClientError(error) ? { status: 'rejected', error } : { status: 'unconfirmed', transaction };
    }
  };

  const restorePurchases = async (): Promise<PurchaseOutcome> => {
    const result = await billing.restore();
    if (result.status !== 'restored') {
      return result;
    }
    const outcomes = await Promise.all(result.transactions.map(redeemWithOutcome));
    return (
      outcomes.find(({ status }) => status === 'subscribed') ?? outcomes[0] ?? { status: 'nothingToRestore' }
    );
  };

  const buyProduct = async (productId: string): Promise<PurchaseOutcome> => {
    const result = await billing.purchase(productId, user.id);
    return result.status === 'purchased' ? redeemWithOutcome(result.transaction) : result;
  };

  const showOutcome = (nextOutcome: PurchaseOutcome): void => {
    setOutcome(nextOutcome);
    setIsOutcomeVisible(true);
  };

  const mutation = useApiMutation({
    mutationFn: (action: PurchaseAction) => {
      switch (action.type) {
        case 'buy':
          return buyProduct(action.productId);
        case 'restore':
          return restorePurchases();
        case 'redeem':
          return redeemWithOutcome(action.transaction);
      }
    },
    onSuccess: showOutcome,
    onError: (error, { type }) => {
      logError(`billing action ${type}`, error);
      showOutcome({ status: 'unavailable' });
    },
  });

  return {
    startAction: mutation.mutate,
    runningAction: mutation.isPending ? mutation.variables : undefined,
    outcome,
    isOutcomeVisible,
    dismissOutcome: () => setIsOutcomeVisible(false),
  };
}
