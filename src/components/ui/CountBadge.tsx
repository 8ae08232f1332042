import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
  tone?: 'alert' | 'action';
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for a count of zero. */
export function CountBadge({ count, tone = 'alert', style }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) {
    return null;
  }
  return (
    <View style={[styles.badge, styles[tone], style]}>
      <Text
        variant="micro"
        weight="bold"
        align="center"
        color={tone === 'alert' ? 'onHero' : 'onAction'}
        maxFontSizeMultiplier={1.3}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  alert: { backgroundColor: colors.live },
  action: { backgroundColor: colors.action },
}));
