import { useState, type ReactElement } from 'react';
import { RefreshControl, ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { useIsOnline } from '../../utils/useIsOnline';

/** Returns the gutters and the bottom inset of scrolling content. */
export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: insets.bottom + spacing.lg,
  };
}

/** Returns a pull-to-refresh control. Its spinner follows the gesture only, not background refetches. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ScrollViewProps['refreshControl'] {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  const refresh = (): void => {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refresh}
      tintColor={colors.action}
      colors={[colors.action]}
      progressBackgroundColor={colors.surface}
    />
  );
}

interface ScrollContentProps extends ScrollViewProps {
  onRefresh?: () => Promise<unknown>;
}

/** A scrolling column with the screen's gutters. */
export function ScrollContent({
  onRefresh,
  contentContainerStyle,
  ...scrollProps
}: ScrollContentProps): ReactElement {
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      {...scrollProps}
      contentContainerStyle={[padding, { gap: spacing.listGap }, contentContainerStyle]}
    />
  );
}
