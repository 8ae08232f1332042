import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { GiftOverlay } from '../../../components/gifts/GiftOverlay';
import { GiftTray } from '../../../components/gifts/GiftTray';
import { useGiftQueue } from '../../../components/gifts/useGiftQueue';
import { applyCacheUpdates } from '../../../services/api/cacheUpdates';
import { getQueryKey, invalidateQueries } from '../../../services/api/queryKeys';
import { useChannel } from '../../../services/realtime/useChannel';
import { createClipUpdates, useRecordView } from '../queries';
import type { Clip } from '../types';

interface ReelActivityProps {
  reel: Clip;
  isGiftTrayVisible: boolean;
  onCloseGiftTray: () => void;
}

/** Mounted for the visible reel only: records its view, and shows likes, comments and gifts as they arrive. */
export function ReelActivity({ reel, isGiftTrayVisible, onCloseGiftTray }: ReelActivityProps): ReactElement {
  const queryClient = useQueryClient();
  const giftQueue = useGiftQueue();
  useRecordView(reel);
  const { status } = useChannel(`reel:${reel.id}`, {
    'reel.likes.changed': ({ likeCount }) =>
      applyCacheUpdates(queryClient, createClipUpdates(reel.id, { likeCount })),
    'reel.comments.changed': ({ commentCount }) => {
      applyCacheUpdates(queryClient, createClipUpdates(reel.id, { commentCount }));
      invalidateQueries(queryClient, [getQueryKey('/reels/{id}/comments', { id: reel.id })]);
    },
    'gift.sent': giftQueue.enqueue,
  });

  // The channel closes when its reel is removed or hidden from this member.
  useEffect(() => {
    if (status === 'closed') {
      invalidateQueries(queryClient, ['/reels', '/clips/{id}']);
    }
  }, [status, queryClient]);

  return (
    <>
      <GiftOverlay queue={giftQueue} />
      <GiftTray
        isVisible={isGiftTrayVisible}
        onClose={onCloseGiftTray}
        contextType="reel"
        contextId={reel.id}
        receivers={[reel.author]}
        onSent={giftQueue.enqueue}
      />
    </>
  );
}
