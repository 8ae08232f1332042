import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../../components/ui/QueryView';
import { Skeleton } from '../../../components/ui/Skeleton';
import { radii } from '../../../theme/tokens';
import type { Offers } from './useOffers';

interface OffersViewProps {
  query: UseQueryResult<Offers>;
  list: keyof Offers;
  children: (offers: Offers) => ReactNode;
}

/** Renders one list of offers, or why the store cannot sell it. */
export function OffersView({ query, list, children }: OffersViewProps): ReactElement {
  const { t } = useTranslation(['wallet', 'common']);
  return (
    <QueryView
      query={query}
      isInline
      skeleton={<Skeleton height={136} radius={radii.card} />}
      isEmpty={(offers) => offers[list].length === 0}
      empty={{
        icon: 'store-off-outline',
        tint: 'slate',
        title: t('purchase.unavailable.title'),
        message: t('purchase.unavailable.message'),
        action: { label: t('common:actions.retry'), onPress: query.refetch, isLoading: query.isFetching },
      }}
    >
      {children}
    </QueryView>
  );
}
