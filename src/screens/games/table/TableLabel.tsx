import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, type TextProps } from '../../../components/ui/Text';
import type { ColorRole } from '../../../theme/colors';
import { createStyles } from '../../../theme/createStyles';
import { tablePalette } from '../palette';

/** The table has a fixed geometry, so its text grows less than the rest of the app's. */
const MAX_TABLE_FONT_SCALE = 1.25;

export function TableText(props: TextProps): ReactElement {
  return <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE} {...props} />;
}

const TEXT_COLORS = { dark: 'text', gold: 'onGold', action: 'onAction' } satisfies Record<string, ColorRole>;

interface TableLabelProps {
  label: string;
  tone?: keyof typeof TEXT_COLORS;
  /** Follows the label, such as a suit. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A small pill that stays legible on the felt. */
export function TableLabel({ label, tone = 'dark', children, style }: TableLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.pill, styles[tone], style]}>
      <TableText weight="bold" color={TEXT_COLORS[tone]} style={styles.label}>
        {label}
      </TableText>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  dark: { backgroundColor: tablePalette.label },
  gold: { backgroundColor: colors.goldAccent },
  action: { backgroundColor: colors.action },
}));
