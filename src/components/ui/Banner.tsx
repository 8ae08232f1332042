import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { gold } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: 'warning' | 'error' | 'success';
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
  style?: StyleProp<ViewStyle>;
}

/** A notice that stays on the screen while its cause lasts. */
export function Banner({ icon, title, message, tone = 'warning', action, style }: BannerProps): ReactElement {
  const styles = useStyles();
  // Every mounted screen shows the offline warning, so announcing warnings would repeat it.
  useAnnouncement(tone === 'warning' ? undefined : title);
  return (
    <View style={[styles.banner, styles[tone], style]}>
      <Icon name={icon} color={tone} />
      <View accessible role="alert" aria-live="polite" style={styles.texts}>
        <Text variant="bodySmall" weight="bold" color={tone}>
          {title}
        </Text>
        {!!message && (
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} variant="text" size="small" />}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
    borderWidth: 1,
  },
  texts: { flex: 1 },
  warning: { backgroundColor: colors.warningSoft, borderColor: isDark ? gold[900] : gold[300] },
  error: { backgroundColor: colors.errorSoft, borderColor: colors.errorSoft },
  success: { backgroundColor: colors.surfaceRaised, borderColor: colors.actionSoft },
}));
