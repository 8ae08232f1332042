import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { IconLabel } from '../../components/ui/IconLabel';
import { RemoteImage } from '../../components/ui/RemoteImage';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { darkColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';
import { formatNumber } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { ClipCanvas } from './canvas/ClipCanvas';
import { Scrim } from './Scrim';
import type { Clip } from './types';

export const TILE_ASPECT_RATIO = 0.63;

interface ReelTileProps {
  reel: Clip;
  onPress: () => void;
  /** Sets the width. */
  style: StyleProp<ViewStyle>;
}

export function ReelTile({ reel, onPress, style }: ReelTileProps): ReactElement {
  const { t } = useTranslation('reels');
  return (
    <Touchable
      aria-label={joinDetails([t('reel.by', { name: reel.author.displayName }), reel.caption])}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      <ClipCanvas overlay={reel.overlay}>
        <RemoteImage url={reel.thumbUrl} style={StyleSheet.absoluteFill} />
      </ClipCanvas>
      <Scrim edge="bottom" style={styles.details}>
        <Text variant="caption" weight="bold" color="onHero" numberOfLines={1}>
          {reel.caption || reel.author.displayName}
        </Text>
        <IconLabel icon="play" variant="caption" color="onHero" label={formatNumber(reel.viewCount)} />
      </Scrim>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: TILE_ASPECT_RATIO,
    borderRadius: radii.row,
    overflow: 'hidden',
    isolation: 'isolate',
    backgroundColor: darkColors.surface,
  },
  details: { padding: spacing.sm, paddingTop: spacing.xxxl },
});
