import type { ReactElement } from 'react';
import { View } from 'react-native';
import { green, type TintName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { SaduBand, SaduSides } from './Sadu';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tint?: TintName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isDisabled' | 'isLoading'>;
  /** True draws a dashed row, for one section of a screen. */
  isInline?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  tint,
  action,
  isInline = false,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  if (isInline) {
    return (
      <View style={styles.inline}>
        <IconDisc icon={icon} tint={tint} />
        <View style={styles.inlineTexts}>
          <Text weight="bold">{title}</Text>
          {!!message && (
            <Text variant="caption" color="textSecondary">
              {message}
            </Text>
          )}
        </View>
        {action && <Button {...action} icon={undefined} variant="text" size="small" />}
      </View>
    );
  }
  return (
    <Card isPadded={false}>
      <SaduSides size={180} top={-10} color={tint === 'slate' ? colors.textTertiary : colors.action} />
      <View style={styles.content}>
        <IconDisc icon={icon} tint={tint} size={88} />
        <Text role="heading" variant="title" align="center" style={styles.spaced}>
          {title}
        </Text>
        {!!message && (
          <Text variant="bodySmall" color="textSecondary" align="center">
            {message}
          </Text>
        )}
        {action && <Button {...action} style={styles.spaced} />}
      </View>
      <SaduBand height={26} baseColor={green[300]} accentColor={green[200]} opacity={isDark ? 0.2 : 0.6} />
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  content: { alignItems: 'center', gap: spacing.xs, padding: spacing.xxl },
  spaced: { marginTop: spacing.md },
  inline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  inlineTexts: { flex: 1 },
}));
