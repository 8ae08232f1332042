import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { createStyles } from '../../theme/createStyles';
import { durations } from '../../theme/tokens';
import { DirectionView } from './DirectionView';
import { IconButton } from './IconButton';
import { OverlayHost } from './OverlayHost';
import { Text } from './Text';
import ReactNativeModal from 'react-native-modal';

export interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Called after the closing animation, when another modal can open. */
  onHidden?: () => void;
  title?: string;
  subtitle?: string;
  /** Replaces the close button beside the title. */
  trailing?: ReactNode;
  footer?: ReactNode;
  /** Fixes the height as a fraction of the screen. The content is then not wrapped in a scroll view, so it can be a list. */
  heightFraction?: number;
  children: ReactNode;
}

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

export function Sheet({ isVisible, onHidden, ...panelProps }: SheetProps): ReactElement {
  const styles = useStyles();
  const { keyboard } = useAdapters();
  // react-native-modal replaces a duration of 0 with its default.
  const duration = useReducedMotion() ? 1 : durations.normal;
  return (
    <ReactNativeModal
      isVisible={isVisible}
      onBackdropPress={panelProps.onClose}
      onBackButtonPress={panelProps.onClose}
      onModalHide={() => onHidden?.()}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionOutTiming={1}
      backdropOpacity={0.5}
      statusBarTranslucent
      style={styles.modal}
    >
      <GestureHandlerRootView style={styles.container}>
        <DirectionView style={styles.container}>
          <keyboard.AvoidingView style={styles.container}>
            <Pressable
              accessible={false}
              focusable={false}
              onPress={panelProps.onClose}
              style={StyleSheet.absoluteFill}
            />
            <SheetPanel {...panelProps} />
          </keyboard.AvoidingView>
          <OverlayHost />
        </DirectionView>
      </GestureHandlerRootView>
    </ReactNativeModal>
  );
}

function SheetPanel({
  onClose,
  title,
  subtitle,
  trailing,
  footer,
  heightFraction,
  children,
}: Omit<SheetProps, 'isVisible' | 'onHidden'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  // Only the header drags, so that the gesture never competes with scrolling content.
  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: (event) => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      'worklet';
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onClose);
      }
      dragOffset.set(withTiming(0, { duration: durations.slow }));
    },
  });

  const sizeStyle = {
    marginTop: insets.top + 24,
    paddingBottom: Math.max(insets.bottom, 16),
    height: heightFraction && windowHeight * heightFraction,
  };
  return (
    <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, sizeStyle, dragStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          {!!title && (
            <View style={styles.header}>
              <View style={styles.fill}>
                <Text role="heading" variant="title" numberOfLines={2}>
                  {title}
                </Text>
                {!!subtitle && (
                  <Text variant="bodySmall" color="textSecondary">
                    {subtitle}
                  </Text>
                )}
              </View>
              {trailing ?? (
                <IconButton icon="close" variant="raised" label={t('actions.close')} onPress={onClose} />
              )}
            </View>
          )}
        </View>
      </GestureDetector>
      {heightFraction ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end' },
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
}));
