import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRoomStore } from '../../store/room';
import { darkColors } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { DarkThemeProvider } from '../../theme/theme';
import { MinimisedRoomBar } from './MinimisedRoomBar';

/** The minimised room above the tab bar. It takes layout space, so it covers no content. */
export function TabRoomDock(): ReactElement | null {
  const styles = useStyles();
  const details = useRoomStore((state) => state.details);
  return (
    details && (
      <View style={styles.canvas}>
        <View style={[styles.dock, styles.pill]}>
          <DarkThemeProvider>
            <MinimisedRoomBar details={details} />
          </DarkThemeProvider>
        </View>
      </View>
    )
  );
}

/** Puts the minimised room below a stack screen, where it takes over the bottom inset. */
export function StackRoomDock({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const details = useRoomStore((state) => state.details);
  const isDocked = details !== null;
  const contentInsets = useMemo(() => (isDocked ? { ...insets, bottom: 0 } : insets), [insets, isDocked]);
  return (
    <>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      {isDocked && (
        <View style={[styles.dock, styles.strip, { paddingBottom: insets.bottom }]}>
          <DarkThemeProvider>
            <MinimisedRoomBar details={details} />
          </DarkThemeProvider>
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  canvas: { backgroundColor: colors.canvas },
  dock: { backgroundColor: darkColors.surface, borderColor: darkColors.divider },
  pill: { margin: spacing.sm, borderRadius: radii.sheet, borderWidth: 1 },
  strip: { paddingHorizontal: spacing.sm, borderTopWidth: 1 },
}));
