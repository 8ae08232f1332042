import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StackHeader } from '../../components/ui/StackHeader';
import { useTribe } from '../../services/api/useTribe';
import { ContactRows, hasContactDetails } from '../auth/ContactRows';

export function ContactScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const tribeQuery = useTribe();
  return (
    <Screen header={<StackHeader title={t('contact.title')} />}>
      <QueryView
        query={tribeQuery}
        isEmpty={(tribe) => !hasContactDetails(tribe)}
        empty={{
          icon: 'message-off-outline',
          title: t('contact.emptyTitle'),
          message: t('contact.emptyMessage'),
        }}
      >
        {(tribe) => (
          <ScrollContent>
            <EmptyState
              icon="message-text-outline"
              title={tribe.name || t('common:appName')}
              message={t('contact.message')}
            />
            <ContactRows tribe={tribe} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
