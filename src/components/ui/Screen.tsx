import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { useTheme } from '../../theme/theme';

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
  const Frame = isAvoidingKeyboard ? keyboard.AvoidingView : View;
  return (
    <Frame style={[styles.fill, { backgroundColor: colors[background] }]}>
      {isFocused && <StatusBar barStyle={isDark || hasDarkHeader ? 'light-content' : 'dark-content'} />}
      {header}
      <View style={styles.fill}>{children}</View>
      {footer}
    </Frame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
