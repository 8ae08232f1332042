import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../../theme/createStyles';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { getGiftName, type Gift } from '../gift';
import { GiftIcon } from '../GiftIcon';

interface RepeatButtonProps {
  gift: Gift;
  /** How many were sent in a row. Each change restarts the countdown. */
  totalQuantity: number;
  onPress: () => void;
  onExpire: () => void;
}

const COUNTDOWN_MS = 6000;
const BOTTOM_BAR_CLEARANCE = 76;
const SIZE = 84;

/** Sends the last gift again, for a few seconds after it. */
export function RepeatButton({ gift, totalQuantity, onPress, onExpire }: RepeatButtonProps): ReactElement {
  const { t } = useTranslation('gifts');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const remainingFraction = useSharedValue(1);
  const expire = useEffectEvent(onExpire);

  useEffect(() => {
    remainingFraction.set(1);
    remainingFraction.set(
      withTiming(0, { duration: COUNTDOWN_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
    const timer = setTimeout(() => expire(), COUNTDOWN_MS);
    return () => clearTimeout(timer);
  }, [remainingFraction, totalQuantity]);
  const levelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: SIZE * (1 - remainingFraction.get()) }],
  }));

  return (
    <View style={[styles.position, { bottom: insets.bottom + BOTTOM_BAR_CLEARANCE }]}>
      <Touchable
        aria-label={t('repeatLabel', { gift: getGiftName(gift) })}
        onPress={onPress}
        style={styles.button}
      >
        <Animated.View style={[styles.level, levelStyle]} />
        <GiftIcon gift={gift} size={44} />
        <Text variant="caption" weight="bold" color="onHero" allowFontScaling={false}>
          {t('repeat')}
        </Text>
      </Touchable>
      <View style={styles.counter}>
        <Text variant="caption" weight="bold" color="onGold" allowFontScaling={false}>
          {t('quantity', { quantity: totalQuantity })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing, tints }) => ({
  position: { position: 'absolute', end: spacing.gutter },
  button: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.goldAccent,
    backgroundColor: colors.scrimStrong,
    boxShadow: shadows.lg,
    overflow: 'hidden',
  },
  level: { position: 'absolute', width: SIZE, height: SIZE, backgroundColor: tints.gold.fill },
  counter: {
    position: 'absolute',
    top: -4,
    start: -4,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.goldAccent,
    pointerEvents: 'none',
  },
}));
