import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { StackHeader } from '../components/ui/StackHeader';
import { openPath } from './links';

/** Shows for a link or a notification that no screen of this app version matches. */
export function LinkUnavailableScreen(): ReactElement {
  const { t } = useTranslation('navigation');
  return (
    <Screen header={<StackHeader variant="transparent" />}>
      <ScrollContent>
        <EmptyState
          icon="link-variant-off"
          tint="slate"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{ label: t('unavailable.goHome'), onPress: () => openPath('') }}
        />
      </ScrollContent>
    </Screen>
  );
}
