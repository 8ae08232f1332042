import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Avatar } from '../../../components/ui/Avatar';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Text } from '../../../components/ui/Text';
import { useMediaState } from '../../../services/media/useMediaSession';
import type { MediaState } from '../../../services/native/realtimeMedia';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/theme';
import { useIsOnline } from '../../../utils/useIsOnline';
import { CaptureGuidance } from '../CaptureControls';
import type { LiveSession } from './useLiveSession';
import type { StreamMedia } from './useStreamMedia';

type NoticeName = 'connecting' | 'starting' | 'reconnecting' | 'hostAway' | 'publishingLost' | 'replaced';

interface Conditions {
  isHost: boolean;
  isOnline: boolean;
  hasHostMedia: boolean;
}

function selectNotice(media: MediaState, { isHost, isOnline, hasHostMedia }: Conditions): NoticeName | null {
  if (media.status === 'replaced') {
    return 'replaced';
  }
  const isInterrupted = !isOnline || media.status === 'reconnecting' || media.status === 'disconnected';
  if (isHost) {
    if (isInterrupted || media.hasPublishError) {
      return 'publishingLost';
    }
    return media.status === 'connected' && hasHostMedia ? null : 'starting';
  }
  if (isInterrupted) {
    return 'reconnecting';
  }
  if (media.remoteVideo) {
    return null;
  }
  return hasHostMedia ? 'connecting' : 'hostAway';
}

/** Fills the space between the header and the chat, and says why there is no picture. */
export function StreamNotice({ session, media }: { session: LiveSession; media: StreamMedia }): ReactElement {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const host = useStore(session.store, (state) => state.stream?.host);
  const hasHostMedia = useStore(session.store, (state) => state.status.hasHostMedia);
  const notice = useMediaState(media.client, (state) =>
    selectNotice(state, { isHost: session.isHost, isOnline, hasHostMedia }),
  );

  return (
    <ScrollView style={styles.area} contentContainerStyle={styles.content}>
      {media.deniedPermission ? (
        <CaptureGuidance permission={media.deniedPermission} />
      ) : media.cameraFailure ? (
        <EmptyState {...media.cameraFailure} />
      ) : (
        notice && (
          <View role="status" aria-live="polite" style={styles.card}>
            {host && !session.isHost && <Avatar member={host} size={72} />}
            {notice !== 'replaced' && <ActivityIndicator color={colors.action} />}
            <Text weight="bold" color="onHero" align="center">
              {t(`status.${notice}`)}
            </Text>
            {notice !== 'connecting' && notice !== 'starting' && (
              <Text variant="bodySmall" color="onHeroSecondary" align="center">
                {t(`status.${notice}Message`)}
              </Text>
            )}
          </View>
        )
      )}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  area: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.gutter },
  card: {
    maxWidth: 300,
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
