import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState, type EmptyStateProps } from '../../../components/ui/EmptyState';
import type { PagedQueryState } from '../../../components/ui/PagedList';
import { getAvailableData, QueryBanner, QueryPlaceholder } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import { darkColors } from '../../../theme/colors';
import { DarkThemeProvider } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { Scrim } from '../Scrim';
import type { Clip } from '../types';
import { PendingUploads } from '../uploads/PendingUploads';
import { ReelPager } from './ReelPager';

interface ReelFeedProps {
  query: PagedQueryState<Clip>;
  /** A new key starts the pager again from its first page. */
  pagerKey: string;
  header: ReactNode;
  empty: EmptyStateProps;
  initialReelId?: string;
  /** The space to keep clear below the reels, where no tab bar does. */
  bottomInset?: number;
}

/** A full-screen list of reels with its loading, empty, error and offline states. */
export function ReelFeed({
  query,
  pagerKey,
  header,
  empty,
  initialReelId,
  bottomInset = 0,
}: ReelFeedProps): ReactElement {
  const insets = useSafeAreaInsets();
  const reels = getAvailableData(query);
  const spinner = <ActivityIndicator size="large" color={darkColors.action} />;
  return (
    <DarkThemeProvider>
      <Screen isAvoidingKeyboard={false} footer={<View style={{ height: bottomInset }} />}>
        {reels?.length ? (
          <ReelPager key={pagerKey} reels={reels} query={query} initialReelId={initialReelId} />
        ) : (
          <View style={styles.placeholder}>
            {reels ? <EmptyState {...empty} /> : <QueryPlaceholder query={query} skeleton={spinner} />}
          </View>
        )}
        <Scrim edge="top" style={[styles.top, { paddingTop: insets.top + spacing.sm }]}>
          <View style={styles.header}>{header}</View>
          {reels && <QueryBanner query={query} />}
          <PendingUploads kind="reel" style={styles.uploads} />
        </Scrim>
      </Screen>
    </DarkThemeProvider>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, justifyContent: 'center', padding: spacing.gutter },
  top: { gap: spacing.sm, paddingBottom: spacing.xxxl },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  uploads: { paddingHorizontal: spacing.gutter },
});
