import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { AddOccasionBar } from './AddOccasionBar';
import { OccasionRow } from './OccasionRow';
import { useMyOccasions } from './queries';

export function MyOccasionsScreen(): ReactElement {
  const { t } = useTranslation('occasions');
  const occasions = useMyOccasions();
  return (
    <Screen header={<StackHeader title={t('mine.title')} />} footer={<AddOccasionBar />}>
      <PagedList
        query={occasions}
        getKey={(occasion) => occasion.id}
        renderItem={(occasion) => <OccasionRow occasion={occasion} isStatusShown />}
        empty={{
          icon: 'calendar-account-outline',
          tint: 'gold',
          title: t('mine.emptyTitle'),
          message: t('mine.emptyMessage'),
        }}
      />
    </Screen>
  );
}
