import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';

interface ScreenFrameProps {
  header?: ReactNode;
  /** Stays below the content and above the keyboard, such as a `BottomBar`. */
  footer?: ReactNode;
  children: ReactNode;
  background?: 'canvas' | 'surface';
  /** True when a hero gradient lies under the status bar. */
  hasDarkHeader?: boolean;
  /** False when the content handles the keyboard itself. */
  isAvoidingKeyboard?: boolean;
}

/** The frame of every screen in a navigator. The header and the footer apply the safe-area insets. */
export function Screen({
  header,
  footer,
  children,
  background = 'canvas',
  hasDarkHeader = false,
  isAvoidingKeyboard = true,
}: ScreenFrameProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { keyboard } = useAdapters();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const frameStyle = [styles.fill, { backgroundColor: colors[background] }];
  const content = (
    <>
      {isFocused && <StatusBar barStyle={isDark || hasDarkHeader ? 'light-content' : 'dark-content'} />}
      {header}
      <View style={styles.fill}>{children}</View>
      {footer}
    </>
  );
  if (!isAvoidingKeyboard) {
    return <View style={frameStyle}>{content}</View>;
  }
  // The keyboard covers the home indicator, so the padding that cleared it may lie behind the keyboard.
  const keyboardOffset = Math.min(0, spacing.md - insets.bottom);
  return (
    <keyboard.AvoidingView keyboardVerticalOffset={keyboardOffset} style={frameStyle}>
      {content}
    </keyboard.AvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
