import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/ui/EmptyState';
import { useChannelInvalidation } from '../../services/realtime/useChannel';
import { spacing } from '../../theme/tokens';
import { HomeSection } from '../home/HomeSection';
import { ReelTile } from './ReelTile';
import type { Clip } from './types';

/** The reels section of Home. */
export function LatestReels({ reels }: { reels: Clip[] }): ReactElement {
  const { t } = useTranslation('reels');
  const navigation = useNavigation();
  useChannelInvalidation('feed', { 'reel.changed': ['/home'] });
  return (
    <HomeSection
      title={t('latest')}
      onSeeAll={reels.length > 0 ? () => navigation.navigate('Tabs', { screen: 'Reels' }) : undefined}
    >
      {reels.length === 0 ? (
        <EmptyState
          isInline
          tint="clay"
          icon="play-box-multiple-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.row}
          contentContainerStyle={styles.tiles}
        >
          {reels.map((reel) => (
            <ReelTile
              key={reel.id}
              reel={reel}
              onPress={() => navigation.navigate('Reel', { reelId: reel.id })}
              style={styles.tile}
            />
          ))}
        </ScrollView>
      )}
    </HomeSection>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.gutter },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  tile: { width: 110 },
});
