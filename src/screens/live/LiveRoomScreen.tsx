import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StackHeader } from '../../components/ui/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../services/api/errorMessage';
import { DarkThemeProvider } from '../../theme/theme';
import { OpenStream } from './room/OpenStream';
import { useLiveSession } from './room/useLiveSession';
import { StreamSummary } from './StreamSummary';

export function LiveRoomScreen({ route }: ScreenProps<'LiveRoom'>): ReactElement {
  const { streamId } = route.params;
  return (
    <DarkThemeProvider>
      <LiveRoom key={streamId} streamId={streamId} />
    </DarkThemeProvider>
  );
}

/** A stream for its host or a viewer, and afterwards its summary. */
export function LiveRoom({ streamId }: { streamId: string }): ReactElement {
  const { t } = useTranslation('live');
  const navigation = useNavigation();
  const session = useLiveSession(streamId);
  const hasEnded = useStore(session.store, (state) => state.hasEnded);
  const { refusal } = session;
  const showList = (): void => navigation.navigate('Tabs', { screen: 'Live' }, { pop: true });

  if (hasEnded || refusal?.code === 'live_ended') {
    return <StreamSummary streamId={streamId} onExit={showList} />;
  }
  if (refusal) {
    return (
      <Screen header={<StackHeader variant="transparent" />}>
        <ScrollContent>
          <EmptyState
            icon="video-off-outline"
            title={t('room.refusedTitle')}
            message={getErrorMessage(refusal)}
            action={{ label: t('room.backToList'), onPress: showList }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return <OpenStream session={session} />;
}
