import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { TintName, Tints } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { useTheme, type Theme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type TagTone = TintName | 'action' | 'live' | 'condolence' | 'translucent' | 'error';

interface TagProps {
  label: string;
  tone?: TagTone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

function getTagColors({ colors, tints }: Theme, tone: TagTone): Tints[TintName] {
  return {
    ...tints,
    action: { fill: colors.action, text: colors.onAction },
    live: { fill: colors.live, text: colors.onHero },
    condolence: { fill: colors.condolence, text: colors.onCondolence },
    translucent: { fill: colors.translucent, text: colors.onHero },
    error: { fill: colors.errorSoft, text: colors.error },
  }[tone];
}

/** A static label. In a column it needs `alignSelf` or a row around it, or it stretches. */
export function Tag({ label, tone = 'green', icon, style }: TagProps): ReactElement {
  const styles = useStyles();
  const { fill, text } = getTagColors(useTheme(), tone);
  return (
    <View style={[styles.tag, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={14} style={{ color: text }} />}
      <Text variant="caption" weight="bold" style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
}));
