import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { createChat, type Chat } from '../../../components/chat/chatStore';
import { createGiftEntry } from '../../../components/gifts/createGiftEntry';
import { getGiftName } from '../../../components/gifts/gift';
import { useGiftQueue, type GiftQueue } from '../../../components/gifts/useGiftQueue';
import type { ApiError } from '../../../services/api/ApiError';
import type { Schemas } from '../../../services/api/types';
import { useChannel } from '../../../services/realtime/useChannel';
import { useCurrentUser } from '../../../services/session/currentUser';
import {
  addLikes,
  applyRanking,
  applySnapshot,
  applyStatus,
  createLiveStore,
  type LiveStore,
} from './liveStore';

export interface LiveSession {
  streamId: string;
  channel: string;
  isHost: boolean;
  /** Writes are disabled while this is false. */
  isJoined: boolean;
  /** Why the server refused or ended the subscription. */
  refusal: ApiError | null;
  store: LiveStore;
  chat: Chat;
  gifts: GiftQueue;
}

/** Joins the stream's channel. Its events go to stores, so that each renders only the part that shows it. */
export function useLiveSession(streamId: string): LiveSession {
  const { t } = useTranslation('live');
  const ownId = useCurrentUser().id;
  const [store] = useState(createLiveStore);
  const [chat] = useState(createChat);
  const gifts = useGiftQueue();
  const isHost = useStore(store, (state) => state.stream?.hostId === ownId);
  const channel = `live:${streamId}`;

  const { status, error } = useChannel<Schemas['LiveSnapshot']>(channel, {
    ...chat.handlers,
    snapshot: (snapshot) => {
      applySnapshot(store, snapshot);
      chat.setHistory(snapshot.messages);
      if (snapshot.messages.length === 0) {
        chat.addNotice('hand-wave-outline', t('room.welcome'));
      }
    },
    'live.updated': (state) => applyStatus(store, state),
    'supporters.top10': (ranking) => applyRanking(store, ranking),
    'live.audience': ({ viewerCount }) => store.setState({ viewerCount }),
    // The member's own likes float when they tap.
    'live.liked': ({ userId, count }) => userId !== ownId && addLikes(store, count),
    'live.viewerJoined': ({ id, displayName }) =>
      id !== ownId && chat.addNotice('login', t('room.joined', { name: displayName })),
    'gift.sent': (send) => {
      gifts.enqueue(send);
      chat.addEntry(createGiftEntry(send, t('room.sentGift', { gift: getGiftName(send.gift) })));
    },
  });

  return { streamId, channel, isHost, isJoined: status === 'joined', refusal: error, store, chat, gifts };
}
