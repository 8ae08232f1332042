import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StackHeader } from '../../components/ui/StackHeader';
import { useIsAdmin } from '../../services/session/currentUser';

/** Renders an admin screen for admins only. The server enforces the role; this explains it to others who follow a link. */
export function AdminGate({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation('admin');
  if (useIsAdmin()) {
    return children;
  }
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <ScrollContent>
        <EmptyState
          icon="shield-lock-outline"
          title={t('restricted.title')}
          message={t('restricted.message')}
        />
      </ScrollContent>
    </Screen>
  );
}
