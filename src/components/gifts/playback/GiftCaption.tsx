import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../../theme/createStyles';
import { Avatar } from '../../ui/Avatar';
import { MemberName } from '../../ui/MemberName';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { CoinAmount } from '../CoinAmount';
import { describeGiftSend } from '../gift';
import { GiftIcon } from '../GiftIcon';
import type { Playback } from './queueState';

/** Names the sender, the receiver and the gift. The large form goes under an animation on the stage. */
export function GiftCaption({
  playback,
  isLarge = false,
}: {
  playback: Playback;
  isLarge?: boolean;
}): ReactElement {
  const { t } = useTranslation('gifts');
  const styles = useStyles();
  const { sender, gift, quantity, coins } = playback;
  return (
    <View testID="gift-caption" accessible style={[styles.caption, isLarge ? styles.large : styles.small]}>
      <Avatar member={sender} size={isLarge ? 48 : 32} />
      <View style={isLarge ? styles.largeTexts : styles.smallTexts}>
        <MemberName member={sender} variant={isLarge ? 'body' : 'caption'} color="onHero" />
        <Text variant={isLarge ? 'bodySmall' : 'caption'} color="onHeroGold" numberOfLines={isLarge ? 2 : 1}>
          {describeGiftSend(playback)}
        </Text>
      </View>
      {!isLarge && <GiftIcon gift={gift} size={36} />}
      {quantity > 1 && (
        <Text variant="subtitle" color="onHeroGold" maxFontSizeMultiplier={1.2}>
          {t('quantity', { quantity })}
        </Text>
      )}
      {isLarge && (
        <View style={styles.price}>
          {gift.tier === 'vip' && <Tag label={t('tiers.vip')} tone="gold" />}
          <CoinAmount coins={coins} color="onHeroGold" weight="bold" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.goldAccent,
    backgroundColor: colors.scrimStrong,
  },
  large: { gap: spacing.md, padding: spacing.sm, paddingEnd: spacing.xl },
  small: { gap: spacing.sm, paddingVertical: spacing.xxs, paddingStart: spacing.xs, paddingEnd: spacing.md },
  largeTexts: { flex: 1 },
  smallTexts: { flexShrink: 1 },
  price: { alignItems: 'center', gap: spacing.xxs },
}));
