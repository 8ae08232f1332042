import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type IconButtonVariant =
  'surface' | 'plain' | 'primary' | 'gold' | 'raised' | 'translucent' | 'scrim' | 'condolence';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  size?: number;
  color?: ColorRole;
  count?: number;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

const ICON_COLORS: Record<IconButtonVariant, ColorRole> = {
  surface: 'text',
  plain: 'textSecondary',
  primary: 'onAction',
  gold: 'onGold',
  raised: 'text',
  translucent: 'onHero',
  scrim: 'onHero',
  condolence: 'onCondolence',
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = MIN_TOUCH_TARGET,
  color = ICON_COLORS[variant],
  count = 0,
  isDisabled = false,
  isLoading = false,
  style,
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={count > 0 ? t('labelWithCount', { label, total: count }) : label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={Math.max(0, (MIN_TOUCH_TARGET - size) / 2)}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={icon} size={Math.round(size * 0.52)} color={color} />
      )}
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.divider },
  plain: { backgroundColor: 'transparent' },
  primary: { backgroundColor: colors.action },
  gold: { backgroundColor: colors.goldAccent },
  raised: { backgroundColor: colors.surfaceRaised },
  translucent: { backgroundColor: colors.translucent },
  scrim: { backgroundColor: colors.scrim },
  condolence: { backgroundColor: colors.condolence },
  disabled: { opacity: 0.45 },
  badge: { position: 'absolute', top: -4, end: -4 },
}));
