import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { MIN_TOUCH_TARGET } from '../../../theme/tokens';

const HEIGHT = 28;

interface PillProps {
  icon: IconName;
  text: string;
  /** Read by screen readers in place of `text`. */
  label?: string;
  tone?: 'live' | 'gold';
  onPress?: () => void;
}

/** A small label or button that stays legible over video. */
export function Pill({ icon, text, label = text, tone, onPress }: PillProps): ReactElement {
  const styles = useStyles();
  const color = tone === 'gold' ? 'onHeroGold' : 'onHero';
  const style = [styles.pill, tone === 'live' && styles.live];
  const content = (
    <>
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" weight="bold" color={color} maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} hitSlop={(MIN_TOUCH_TARGET - HEIGHT) / 2} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={style}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  pill: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.scrimStrong,
  },
  live: { backgroundColor: colors.live },
}));
