import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../../theme/createStyles';
import { joinDetails } from '../../../utils/text';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { CoinAmount } from '../CoinAmount';
import { getGiftName, type Gift } from '../gift';
import { GiftIcon } from '../GiftIcon';

interface GiftTileProps {
  gift: Gift;
  isSelected?: boolean;
  isLocked: boolean;
  isCompact?: boolean;
  onPress: () => void;
}

/** One of four gifts in a row. */
export function GiftTile({
  gift,
  isSelected = false,
  isLocked,
  isCompact = false,
  onPress,
}: GiftTileProps): ReactElement {
  const { t } = useTranslation('gifts');
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails([
        getGiftName(gift),
        t('coins', { count: gift.priceCoins }),
        isLocked && t('vip.locked'),
      ])}
      onPress={onPress}
      style={[styles.tile, isCompact && styles.compact, isSelected && styles.selected]}
    >
      <View>
        <View style={isLocked && styles.dimmed}>
          <GiftIcon gift={gift} size={isCompact ? 54 : 70} />
        </View>
        {isLocked && (
          <View style={styles.lock}>
            <Icon name="lock" size={12} color="onGold" />
          </View>
        )}
      </View>
      <Text
        variant={isCompact ? 'caption' : 'bodySmall'}
        weight="medium"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
      >
        {getGiftName(gift)}
      </Text>
      <CoinAmount coins={gift.priceCoins} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tile: {
    width: '25%',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  compact: { paddingVertical: 0 },
  selected: { borderColor: colors.goldAccent, backgroundColor: colors.surfaceRaised },
  dimmed: { opacity: 0.65 },
  lock: {
    position: 'absolute',
    bottom: 0,
    end: -2,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.goldAccent,
  },
}));
