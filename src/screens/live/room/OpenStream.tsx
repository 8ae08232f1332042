import { StackActions, useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { ChatList } from '../../../components/chat/ChatList';
import { GiftOverlay } from '../../../components/gifts/GiftOverlay';
import { GiftTray } from '../../../components/gifts/GiftTray';
import { Screen } from '../../../components/ui/Screen';
import type { Schemas } from '../../../services/api/types';
import { useKeepAwake } from '../../../services/native/useKeepAwake';
import { useMediaState } from '../../../services/media/useMediaSession';
import { spacing } from '../../../theme/tokens';
import { SupportersSheet } from '../supporters/SupportersSheet';
import { AuthorMenu, type AuthorSelection } from './AuthorMenu';
import { LikeButton } from './LikeButton';
import { HostBar, ViewerBar } from './StreamBars';
import { StreamHeader } from './StreamHeader';
import { StreamNotice } from './StreamNotice';
import type { LiveSession } from './useLiveSession';
import { useConfirmedEnd } from './useStreamActions';
import { useStreamMedia } from './useStreamMedia';
import { ViewersSheet } from './ViewersSheet';

type SheetName = 'supporters' | 'viewers' | 'gifts';

const CHAT_HEIGHT_FRACTION = 0.27;

export function OpenStream({ session }: { session: LiveSession }): ReactElement {
  const { isHost, store } = session;
  const navigation = useNavigation();
  const route = useRoute();
  const { height } = useWindowDimensions();
  const stream = useStore(store, (state) => state.stream);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  useKeepAwake();
  const [selection, setSelection] = useState<AuthorSelection | null>(null);
  const selectAuthor = useCallback(
    (author: Schemas['Member'], messageId?: string) => setSelection({ author, messageId, isVisible: true }),
    [],
  );
  const closeSheet = (): void => setSheetName(null);

  // The source and the target remove this screen even when another one covers it.
  const leave = (): void =>
    navigation.dispatch({ ...StackActions.pop(), source: route.key, target: navigation.getState()?.key });
  const media = useStreamMedia(session, leave);
  const video = useMediaState(media.client, (state) => (isHost ? state.localVideo : state.remoteVideo));
  const isReplaced = useMediaState(media.client, (state) => state.status === 'replaced');

  // A host who cannot reach the server may still leave: the media timeout then ends the stream.
  const confirmEnd = useConfirmedEnd(session);
  usePreventRemove(isHost && !isReplaced, ({ data }) => confirmEnd(() => navigation.dispatch(data.action)));

  return (
    <Screen>
      {video && <video.View style={StyleSheet.absoluteFill} />}
      <StreamHeader
        session={session}
        isMicrophoneMuted={media.isMicrophoneMuted}
        onClose={leave}
        onPressSupporters={() => setSheetName('supporters')}
        onPressViewers={() => setSheetName('viewers')}
      />
      <StreamNotice session={session} media={media} />
      {stream && (
        <>
          <View style={[styles.chatArea, { height: height * CHAT_HEIGHT_FRACTION }]}>
            <ChatList chat={session.chat} onPressAuthor={selectAuthor} style={styles.chat} />
            <LikeButton session={session} />
          </View>
          {isHost ? (
            <HostBar session={session} stream={stream} media={media} />
          ) : (
            <ViewerBar session={session} stream={stream} onPressGift={() => setSheetName('gifts')} />
          )}
          <GiftOverlay queue={session.gifts} />
          {!isHost && (
            <GiftTray
              isVisible={sheetName === 'gifts'}
              onClose={closeSheet}
              contextType="live"
              contextId={stream.id}
              receivers={[stream.host]}
              channel={session.isJoined ? session.channel : undefined}
              onSent={session.gifts.enqueue}
            />
          )}
          <SupportersSheet
            session={session}
            isVisible={sheetName === 'supporters'}
            onClose={closeSheet}
            onSendGift={() => setSheetName('gifts')}
          />
          <ViewersSheet session={session} isVisible={sheetName === 'viewers'} onClose={closeSheet} />
        </>
      )}
      {selection && (
        <AuthorMenu
          session={session}
          {...selection}
          onClose={() => setSelection({ ...selection, isVisible: false })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chatArea: { flexShrink: 1 },
  // The margin keeps the widest line clear of the like button.
  chat: { flex: 1, marginEnd: spacing.md },
});
