import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showToast } from '../ui/overlays';
import { i18n } from '../../i18n/i18n';
import { useApi } from '../../services/api/ApiProvider';
import { getErrorMessage } from '../../services/api/errorMessage';
import { useApiMutation, type Mutation } from '../../services/api/mutations';
import { invalidateQueries } from '../../services/api/queryKeys';
import { useIsConnected, useRealtime } from '../../services/realtime/RealtimeProvider';
import { useAccountStorage } from '../../services/session/accountStorage';
import { logError } from '../../utils/logError';
import { getGiftName, type GiftSend } from './gift';
import {
  isOutcomeUncertain,
  loadPendingGifts,
  storeGiftOrder,
  submitPendingGift,
  type GiftOrder,
  type GiftRequest,
} from './pendingGifts';
import { WALLET_QUERIES } from './queries';

export function getGiftErrorMessage(error: unknown): string {
  return isOutcomeUncertain(error) ? i18n.t('unconfirmed', { ns: 'gifts' }) : getErrorMessage(error, 'gifts');
}

interface SendGiftOptions {
  /** A joined channel on which to send. Without one, the gift goes over HTTP. */
  channel?: string;
  onSuccess: (send: GiftSend, order: GiftOrder) => void;
  onError: (error: Error) => void;
}

export function useSendGift({ channel, onSuccess, onError }: SendGiftOptions): Mutation<GiftSend, GiftOrder> {
  const api = useApi();
  const realtime = useRealtime();
  const storage = useAccountStorage();
  const queryClient = useQueryClient();

  const sendRequest = (request: GiftRequest): Promise<GiftSend> =>
    channel
      ? (realtime.sendCommand(channel, 'gift.send', request) as Promise<GiftSend>)
      : api.request('post', '/gift-sends', { body: request });

  return useApiMutation({
    mutationFn: async (order: GiftOrder) =>
      submitPendingGift(storage, await storeGiftOrder(storage, order), sendRequest),
    invalidates: WALLET_QUERIES,
    onSuccess,
    onError: (error) => {
      // A refusal often means that the balance, the price or Plus on the screen is out of date.
      invalidateQueries(queryClient, ['/wallet', '/gifts', '/me']);
      onError(error);
    },
  });
}

/** Resends, on each connection, the gifts whose answers were lost. The server charges a request id once. */
export function usePendingGiftResend(): void {
  const api = useApi();
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  const isConnected = useIsConnected();

  useEffect(() => {
    const resendGifts = async (): Promise<void> => {
      for (const pending of await loadPendingGifts(storage)) {
        await submitPendingGift(storage, pending, (body) =>
          api.request('post', '/gift-sends', { body }),
        ).then(
          ({ gift }) => showToast(i18n.t('confirmed', { ns: 'gifts', gift: getGiftName(gift) })),
          (error: unknown) => showToast(getGiftErrorMessage(error), 'error'),
        );
        await invalidateQueries(queryClient, WALLET_QUERIES);
      }
    };
    if (isConnected) {
      resendGifts().catch((error: unknown) => logError('resendGifts', error));
    }
  }, [api, isConnected, queryClient, storage]);
}
