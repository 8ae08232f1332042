import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { lightColors, type ColorRole } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant =
  'primary' | 'gold' | 'outlined' | 'soft' | 'text' | 'danger' | 'dangerOutlined' | 'condolence' | 'paper';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof HEIGHTS;
  icon?: IconName;
  /** Follows the label, such as a price. */
  trailing?: ReactNode;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const HEIGHTS = { small: MIN_TOUCH_TARGET, medium: 48, large: 56 };

const LABEL_COLORS: Record<ButtonVariant, ColorRole> = {
  primary: 'onAction',
  gold: 'onGold',
  outlined: 'action',
  soft: 'action',
  text: 'action',
  danger: 'onError',
  dangerOutlined: 'error',
  condolence: 'onCondolence',
  paper: 'onGold',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  trailing,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = isDisabled ? 'textTertiary' : LABEL_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        { minHeight: HEIGHTS[size] },
        styles[isDisabled && variant !== 'text' ? 'disabled' : variant],
        style,
      ]}
    >
      {variant === 'gold' && !isDisabled && <Gradient name="gold" style={StyleSheet.absoluteFill} />}
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} size={isSmall ? 18 : 22} color={labelColor} />}
        <Text
          variant={isSmall ? 'bodySmall' : 'body'}
          weight="bold"
          color={labelColor}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
        {trailing}
      </View>
      {isLoading && <ActivityIndicator color={colors[labelColor]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  small: { paddingHorizontal: spacing.lg },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  primary: { backgroundColor: colors.action },
  gold: { backgroundColor: colors.goldAccent },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  soft: { backgroundColor: colors.actionSoft },
  text: { paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.error },
  dangerOutlined: { borderWidth: 1, borderColor: colors.error },
  condolence: { backgroundColor: colors.condolence },
  paper: { backgroundColor: lightColors.surface },
  disabled: { backgroundColor: colors.actionSoft },
}));
