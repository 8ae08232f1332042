import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle?: ReactNode;
  trailing?: ReactNode;
}

export function TabHeader({ title, subtitle, trailing }: TabHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + 6 }]}>
      <View style={styles.titles}>
        <Text role="heading" variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="textTertiary" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  titles: { flex: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
}));
