import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Skeleton } from '../../../components/ui/Skeleton';
import { StackHeader } from '../../../components/ui/StackHeader';
import { useIsConnected } from '../../../services/realtime/RealtimeProvider';
import { radii, spacing } from '../../../theme/tokens';
import { useIsOnline } from '../../../utils/useIsOnline';

const SEAT_COUNT = 8;

/** Shows until the room's first snapshot arrives. */
export function RoomPlaceholder(): ReactElement {
  const { t } = useTranslation(['rooms', 'common']);
  const isOnline = useIsOnline();
  const isConnected = useIsConnected();
  return (
    <Screen
      header={
        <StackHeader
          variant="transparent"
          subtitle={isOnline && !isConnected ? t('status.connecting') : undefined}
        />
      }
    >
      <ScrollContent>
        {isOnline ? (
          <View accessible role="progressbar" aria-label={t('common:states.loading')} style={styles.grid}>
            {Array.from({ length: SEAT_COUNT }, (_, index) => (
              <View key={index} style={styles.seat}>
                <Skeleton width={64} height={64} radius={radii.pill} />
                <Skeleton width={48} height={12} />
              </View>
            ))}
          </View>
        ) : (
          <EmptyState
            icon="cloud-off-outline"
            tint="slate"
            title={t('common:states.offlineTitle')}
            message={t('status.offline')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xxxl },
  seat: { width: '25%', alignItems: 'center', gap: spacing.md },
});
