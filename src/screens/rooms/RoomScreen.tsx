import { StackActions } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ChatList } from '../../components/chat/ChatList';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StackHeader } from '../../components/ui/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import type { ApiError } from '../../services/api/ApiError';
import { getErrorMessage } from '../../services/api/errorMessage';
import type { Schemas } from '../../services/api/types';
import { enterRoom, leaveRoom, useRoomStore } from '../../store/room';
import { DarkThemeProvider } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { FloatingReactions } from './room/FloatingReactions';
import { RequestCard } from './room/RequestCard';
import { RoomBar } from './room/RoomBar';
import { RoomGifts } from './room/RoomGifts';
import { RoomHeader } from './room/RoomHeader';
import { RoomPlaceholder } from './room/RoomPlaceholder';
import { StatusBanners } from './room/StatusBanners';
import { SubjectBar } from './room/SubjectBar';
import { RoomBackdrop } from './RoomBackdrop';
import { roomChat } from './session/roomChat';
import { RoomSheets } from './sheets/RoomSheets';
import { openSheet } from './sheets/sheetStore';
import { ContestSubject } from './stage/ContestSubject';
import { ModeCard } from './stage/ModeCard';
import { SeatGrid } from './stage/SeatGrid';

function openAuthorCard(member: Schemas['Member'], messageId?: string): void {
  openSheet({ name: 'member', member, messageId });
}

/** Going back minimises a room that was joined, and forgets any other. */
function leaveUnlessJoined(roomId: string): void {
  const state = useRoomStore.getState();
  if (state.roomId === roomId && (state.details === null || state.channelState.status === 'closed')) {
    leaveRoom();
  }
}

export function RoomScreen({ route, navigation }: ScreenProps<'Room'>): ReactElement {
  const { roomId } = route.params;
  const details = useRoomStore((state) => (state.roomId === roomId ? state.details : null));
  const refusal = useRoomStore((state) => (state.roomId === roomId ? state.channelState.error : null));

  useEffect(() => {
    enterRoom(roomId);
    const unsubscribe = useRoomStore.subscribe((state, previous) => {
      if (previous.roomId === roomId && state.roomId !== roomId) {
        // The source and the target remove this screen even when another one covers it.
        navigation.dispatch({ ...StackActions.pop(), source: route.key, target: navigation.getState().key });
      }
    });
    return () => {
      unsubscribe();
      leaveUnlessJoined(roomId);
    };
  }, [navigation, roomId, route.key]);

  return (
    <DarkThemeProvider>
      {refusal ? (
        <ClosedRoom refusal={refusal} onExit={() => navigation.popTo('Tabs', { screen: 'Rooms' })} />
      ) : details ? (
        <OpenRoom details={details} />
      ) : (
        <RoomPlaceholder />
      )}
    </DarkThemeProvider>
  );
}

function OpenRoom({ details }: { details: Schemas['RoomDetails'] }): ReactElement {
  return (
    <Screen>
      <RoomBackdrop name={details.background} />
      <RoomHeader details={details} />
      <ScrollView style={styles.stage} contentContainerStyle={styles.stageContent}>
        <StatusBanners />
        {!details.contest && <SubjectBar details={details} />}
        <ModeCard details={details} />
        <SeatGrid />
        {details.contest && details.subject !== '' && <ContestSubject subject={details.subject} />}
      </ScrollView>
      <RequestCard />
      <ChatList chat={roomChat} onPressAuthor={openAuthorCard} style={styles.chat} />
      <RoomBar roomId={details.id} />
      <FloatingReactions />
      <RoomGifts roomId={details.id} />
      <RoomSheets details={details} />
    </Screen>
  );
}

function ClosedRoom({ refusal, onExit }: { refusal: ApiError; onExit: () => void }): ReactElement {
  const { t } = useTranslation('rooms');
  const hasClosed = refusal.code === 'room_closed';
  return (
    <Screen header={<StackHeader variant="transparent" />}>
      <ScrollContent>
        <EmptyState
          icon={hasClosed ? 'weather-night' : 'door-closed-lock'}
          title={t(hasClosed ? 'room.closedTitle' : 'room.refusedTitle')}
          message={getErrorMessage(refusal)}
          action={{ label: t('room.backToRooms'), onPress: onExit }}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 0, flexShrink: 1 },
  stageContent: { gap: spacing.sm, paddingBottom: spacing.xs },
  chat: { flexGrow: 1, flexBasis: 96 },
});
