import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PagedList } from '../../components/ui/PagedList';
import { Skeleton } from '../../components/ui/Skeleton';
import { useCurrentUser } from '../../services/session/currentUser';
import { radii, spacing } from '../../theme/tokens';
import type { ProfileTabProps } from '../profile/sections';
import { useReels } from './queries';
import { ReelTile, TILE_ASPECT_RATIO } from './ReelTile';

const COLUMN_COUNT = 3;

/** The reels tab of a profile. */
export function MemberReels({ userId, header, onRefresh }: ProfileTabProps): ReactElement {
  const { t } = useTranslation('reels');
  const navigation = useNavigation();
  const isOwnProfile = useCurrentUser().id === userId;
  const gridWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const tileWidth = (gridWidth - (COLUMN_COUNT - 1) * spacing.sm) / COLUMN_COUNT;
  const recordAction = {
    label: t('reel.record'),
    onPress: () => navigation.navigate('ClipCapture', { kind: 'reel' }),
  };
  return (
    <PagedList
      isInline
      query={useReels({ authorId: userId })}
      header={header}
      onRefresh={onRefresh}
      numColumns={COLUMN_COUNT}
      columnWrapperStyle={styles.row}
      contentContainerStyle={styles.row}
      getKey={(reel) => reel.id}
      renderItem={(reel) => (
        <ReelTile
          reel={reel}
          onPress={() => navigation.navigate('Reel', { reelId: reel.id, authorId: userId })}
          style={{ width: tileWidth }}
        />
      )}
      skeleton={<Skeleton height={tileWidth / TILE_ASPECT_RATIO} radius={radii.row} />}
      empty={{
        icon: 'play-box-multiple-outline',
        tint: 'clay',
        title: t('empty.title'),
        action: isOwnProfile ? recordAction : undefined,
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
});
