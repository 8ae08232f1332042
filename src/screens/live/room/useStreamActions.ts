import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../../components/form/showErrors';
import { askConfirmation } from '../../../components/ui/overlays';
import { useShareLink } from '../../../navigation/links';
import type { Schemas } from '../../../services/api/types';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { useRealtime } from '../../../services/realtime/RealtimeProvider';
import { useEndStream } from '../queries';
import type { LiveSession } from './useLiveSession';

/** Returns a function that asks, then ends the stream. It shows a failure and calls `onFailure`. */
export function useConfirmedEnd({ streamId, store }: LiveSession): (onFailure?: () => void) => Promise<void> {
  const { t } = useTranslation('live');
  const endStream = useEndStream(streamId);
  return async (onFailure) => {
    const isConfirmed = await askConfirmation({
      icon: 'video-off-outline',
      title: t('host.endTitle'),
      message: t('host.endMessage'),
      confirmLabel: t('host.end'),
      isDestructive: true,
    });
    if (isConfirmed) {
      endStream.mutate(undefined, {
        onSuccess: () => store.setState({ hasEnded: true }),
        onError: (error) => {
          showErrorToast(error);
          onFailure?.();
        },
      });
    }
  };
}

/** Returns a function that asks, then kicks a viewer. */
export function useConfirmedKick({ channel }: LiveSession): (viewer: Schemas['Member']) => Promise<void> {
  const { t } = useTranslation('live');
  const realtime = useRealtime();
  return async (viewer) => {
    const isConfirmed = await askConfirmation({
      icon: 'account-remove-outline',
      title: t('host.kickTitle', { name: viewer.displayName }),
      message: t('host.kickMessage'),
      confirmLabel: t('host.kick'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await realtime.sendCommand(channel, 'live.kick', { userId: viewer.id }).catch(showErrorToast);
    }
  };
}

export function useShareStream({ id, title, host }: Schemas['LiveStream']): () => void {
  const { t } = useTranslation('live');
  const { share } = useAdapters();
  const getShareLink = useShareLink();
  return () => {
    const text = t('room.shareText', { name: host.displayName, title, link: getShareLink(`live/${id}`) });
    share.shareText(text).catch(showErrorToast);
  };
}
