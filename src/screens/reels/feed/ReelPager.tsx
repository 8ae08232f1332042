import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import type { PagedQueryState } from '../../../components/ui/PagedList';
import { useRefreshControl } from '../../../components/ui/ScrollContent';
import type { Clip } from '../types';
import { ReelPage, type PagePosition } from './ReelPage';

/** The next page is requested this many reels before the end. */
const PREFETCH_DISTANCE = 4;

interface ReelPagerProps {
  reels: Clip[];
  query: PagedQueryState<Clip>;
  initialReelId?: string;
}

/** Pages vertically. Only the visible reel and its two neighbours have a player. */
export function ReelPager({ reels, query, initialReelId }: ReelPagerProps): ReactElement {
  const list = useRef<FlatList<Clip>>(null);
  const isFocused = useIsFocused();
  const refreshControl = useRefreshControl(query.refetch);
  const [pageHeight, setPageHeight] = useState(0);
  // The id keeps the member on the same reel when a refetch moves it; the index applies once it is gone.
  const [visible, setVisible] = useState({ reelId: initialReelId, index: 0 });
  const foundIndex = reels.findIndex(({ id }) => id === visible.reelId);
  const activeIndex = foundIndex >= 0 ? foundIndex : Math.min(visible.index, reels.length - 1);
  const [initialIndex] = useState(activeIndex);

  const scrollToActiveReel = useEffectEvent(() => {
    list.current?.scrollToOffset({ offset: activeIndex * pageHeight, animated: false });
  });
  const displacement = activeIndex - visible.index;
  useLayoutEffect(() => {
    if (displacement !== 0) {
      setVisible((current) => ({ ...current, index: current.index + displacement }));
      scrollToActiveReel();
    }
  }, [displacement]);

  useLayoutEffect(() => scrollToActiveReel(), [pageHeight]);

  const { fetchNextPage } = query;
  const canLoadNextPage = query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;
  const needsNextPage = canLoadNextPage && activeIndex >= reels.length - PREFETCH_DISTANCE;
  useEffect(() => {
    if (needsNextPage) {
      fetchNextPage();
    }
  }, [needsNextPage, fetchNextPage]);

  const updateVisibleReel = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const index = Math.round(nativeEvent.contentOffset.y / pageHeight);
    if (index === visible.index || !reels[index] || !isFocused) {
      return;
    }
    // At the top the pager follows no reel, so that a refetch shows the newest.
    setVisible({ reelId: index === 0 ? undefined : reels[index].id, index });
  };

  const getPosition = (index: number): PagePosition => {
    if (!isFocused || Math.abs(index - activeIndex) > 1) {
      return 'distant';
    }
    return index === activeIndex ? 'visible' : 'adjacent';
  };

  return (
    <View
      testID="reel-pager"
      // A screen that another covers can report a height of 0.
      onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height || pageHeight)}
      style={styles.fill}
    >
      {pageHeight > 0 && (
        <FlatList
          ref={list}
          testID="reel-list"
          data={reels}
          keyExtractor={(reel) => reel.id}
          renderItem={({ item, index }) => (
            <ReelPage reel={item} position={getPosition(index)} height={pageHeight} />
          )}
          getItemLayout={(_, index) => ({ index, length: pageHeight, offset: index * pageHeight })}
          initialScrollIndex={initialIndex}
          initialNumToRender={2}
          windowSize={5}
          pagingEnabled
          onScroll={updateVisibleReel}
          scrollEventThrottle={50}
          showsVerticalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
