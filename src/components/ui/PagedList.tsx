import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, type FlatListProps } from 'react-native';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { getAvailableData, QueryBanner, QueryPlaceholder, type QueryState } from './QueryView';
import { useContentPadding, useRefreshControl } from './ScrollContent';

/** The part of a `useCursorList` result that a list needs. */
export interface PagedQueryState<Item> extends QueryState<Item[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

type ListProps<Item> = Pick<
  FlatListProps<Item>,
  | 'onScrollToIndexFailed'
  | 'onContentSizeChange'
  | 'onScrollBeginDrag'
  | 'numColumns'
  | 'columnWrapperStyle'
  | 'contentContainerStyle'
  | 'style'
>;

interface PagedListProps<Item> extends ListProps<Item> {
  ref?: Ref<FlatList<Item>>;
  query: PagedQueryState<Item>;
  /** `items` is the whole list, so that a row can compare itself with the previous one. */
  renderItem: (item: Item, index: number, items: readonly Item[]) => ReactElement;
  getKey: (item: Item) => string;
  empty: EmptyStateProps;
  /** Scrolls with the list and shows in every state. */
  header?: ReactElement;
  skeleton?: ReactNode;
  /** True when the list is one section under a `header`: its states are compact and it shows no banner. */
  isInline?: boolean;
  /** Defaults to refetching `query`. */
  onRefresh?: () => Promise<unknown>;
}

/** A cursor list with every state, pull to refresh and loading of the next page. */
export function PagedList<Item>({
  query,
  renderItem,
  getKey,
  empty,
  header,
  skeleton,
  isInline = false,
  onRefresh = query.refetch,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const loadedItems = getAvailableData(query);
  // A row whose rank changed between two requests can arrive in both pages.
  const items = [...new Map(loadedItems?.map((item) => [getKey(item), item])).values()];

  const loadNextPage = (): void => {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  };

  return (
    <>
      {!isInline && loadedItems && !query.isFetchNextPageError && <QueryBanner query={query} />}
      <FlatList
        {...listProps}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => renderItem(item, index, items)}
        ListHeaderComponent={header}
        ListEmptyComponent={
          loadedItems ? (
            <EmptyState isInline={isInline} {...empty} />
          ) : (
            <QueryPlaceholder query={query} skeleton={skeleton} isInline={isInline} />
          )
        }
        ListFooterComponent={<NextPageFooter query={query} />}
        onEndReached={loadNextPage}
        onEndReachedThreshold={0.5}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[padding, { gap: spacing.listGap }, contentContainerStyle]}
      />
    </>
  );
}

function NextPageFooter({ query }: { query: PagedQueryState<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('states.loading')} color={colors.action} />;
  }
  if (query.isFetchNextPageError) {
    return (
      <Banner
        icon="alert-circle-outline"
        title={t('states.nextPageError')}
        action={{ label: t('actions.retry'), onPress: query.fetchNextPage }}
      />
    );
  }
  // The end can be reached during a refetch, when no page is requested.
  return query.hasNextPage ? (
    <Button variant="text" label={t('actions.loadMore')} onPress={query.fetchNextPage} />
  ) : null;
}
