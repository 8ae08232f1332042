import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isNotFoundError } from '../../services/api/ApiError';
import { getErrorMessage } from '../../services/api/errorMessage';
import { useIsOnline } from '../../utils/useIsOnline';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { OfflineBanner } from './OfflineBanner';
import { ScrollContent } from './ScrollContent';
import { SkeletonRows } from './Skeleton';

/** The part of a React Query result that decides which state shows. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryPlaceholderProps {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
  isInline?: boolean;
}

/** What shows while a query has no data: its skeleton, or why it failed. */
export function QueryPlaceholder({
  query,
  skeleton = <SkeletonRows />,
  isInline,
}: QueryPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retry = { label: t('actions.retry'), icon: 'refresh', onPress: query.refetch } as const;
  if (isNotFoundError(query.error)) {
    return (
      <EmptyState
        icon="eye-off-outline"
        tint="slate"
        title={t('states.notFoundTitle')}
        message={t('states.notFoundMessage')}
        isInline={isInline}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tint="slate"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
        action={retry}
        isInline={isInline}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tint="clay"
        title={t('states.errorTitle')}
        message={getErrorMessage(query.error)}
        action={retry}
        isInline={isInline}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')}>
      {skeleton}
    </View>
  );
}

/** Says that the data on the screen comes from the cache, when it does. */
export function QueryBanner({ query }: { query: QueryState<unknown> }): ReactElement | null {
  const isOnline = useIsOnline();
  if (query.data === undefined || (isOnline && !query.error)) {
    return null;
  }
  return <OfflineBanner reason={isOnline ? 'refreshFailed' : 'reading'} onRetry={query.refetch} />;
}

/** Returns the query's data, unless the server has since answered that the resource is gone. */
export function getAvailableData<Data>(query: QueryState<Data>): Data | undefined {
  return isNotFoundError(query.error) ? undefined : query.data;
}

interface QueryViewProps<Data> extends QueryPlaceholderProps {
  query: QueryState<Data>;
  /** Shows in place of `children` when `isEmpty` returns true. */
  empty?: EmptyStateProps;
  isEmpty?: (data: Data) => boolean;
  children: (data: Data) => ReactNode;
}

/**
 * Renders the loading, error, not-found, offline and empty states of a query, or else its data.
 * It fills a screen's body; with `isInline` it fills one section and shows no banner.
 */
export function QueryView<Data>({
  query,
  skeleton,
  isInline = false,
  empty,
  isEmpty,
  children,
}: QueryViewProps<Data>): ReactElement {
  const data = getAvailableData(query);
  const Frame = isInline ? View : ScrollContent;
  if (data === undefined) {
    return (
      <Frame>
        <QueryPlaceholder query={query} skeleton={skeleton} isInline={isInline} />
      </Frame>
    );
  }
  return (
    <>
      {!isInline && <QueryBanner query={query} />}
      {empty && isEmpty?.(data) ? (
        <Frame>
          <EmptyState isInline={isInline} {...empty} />
        </Frame>
      ) : (
        children(data)
      )}
    </>
  );
}
