import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/ui/EmptyState';
import type { IconName } from '../components/ui/Icon';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { TabHeader } from '../components/ui/TabHeader';
import type { TabParamList } from './types';

interface Props {
  tabName: Exclude<keyof TabParamList, 'Home' | 'Reels' | 'More'>;
  icon: IconName;
}

export function EmptyTabScreen({ tabName, icon }: Props): ReactElement {
  const { t } = useTranslation('navigation');
  return (
    <Screen header={<TabHeader title={t(`tabs.${tabName}`)} />}>
      <ScrollContent>
        <EmptyState icon={icon} title={t(`empty.${tabName}`)} message={t('empty.message')} />
      </ScrollContent>
    </Screen>
  );
}
