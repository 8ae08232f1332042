import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { green, lightColors } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { durations } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { ToastMessage } from './overlays';

const VISIBLE_MS = 4000;
const HEADER_HEIGHT = 64;

const ICONS: Record<ToastMessage['tone'], IconName> = {
  success: 'check-circle',
  error: 'alert-circle',
  info: 'information',
};

/** Screens show it with `showToast`. It lies under the header, clear of the keyboard and the bottom bars. */
export function Toast({ toast, onHide }: { toast: ToastMessage; onHide: () => void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: durations.fast }));
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(onHide, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast, onHide, opacity]);

  return (
    <Animated.View
      style={[
        styles.toast,
        toast.tone === 'error' && styles.error,
        { top: insets.top + HEADER_HEIGHT },
        fadeStyle,
      ]}
    >
      <Icon name={ICONS[toast.tone]} size={22} color="onHero" />
      <Text role="status" variant="bodySmall" weight="medium" color="onHero" style={styles.text}>
        {toast.text}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyles(({ radii, shadows, spacing }) => ({
  toast: {
    position: 'absolute',
    start: spacing.gutter,
    end: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
    backgroundColor: green[800],
    boxShadow: shadows.lg,
    pointerEvents: 'none',
  },
  error: { backgroundColor: lightColors.error },
  text: { flex: 1 },
}));
