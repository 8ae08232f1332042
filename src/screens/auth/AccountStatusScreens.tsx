import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/ui/EmptyState';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { MenuGroup, MenuRow } from '../../components/ui/Menu';
import { OfflineBanner } from '../../components/ui/OfflineBanner';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { TabHeader } from '../../components/ui/TabHeader';
import { useTribe } from '../../services/api/useTribe';
import { useIsOnline } from '../../utils/useIsOnline';
import { ContactRows, hasContactDetails } from './ContactRows';
import { DeleteAccountRow } from './DeleteAccountRow';
import { LegalLinks } from './LegalLinks';
import { useSignOut } from './queries';

function AccountStatusScreen(status: EmptyStateProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const tribe = useTribe().data;
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  return (
    <Screen header={<TabHeader title={tribe?.name || t('common:appName')} />}>
      {!isOnline && <OfflineBanner />}
      <ScrollContent>
        <EmptyState {...status} />
        {tribe && hasContactDetails(tribe) && <ContactRows tribe={tribe} />}
        <MenuGroup>
          <MenuRow icon="logout" tint="slate" title={t('signOut.action')} onPress={signOut} />
          <DeleteAccountRow />
        </MenuGroup>
        <LegalLinks />
      </ScrollContent>
    </Screen>
  );
}

export function PendingApprovalScreen(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <AccountStatusScreen
      icon="account-clock-outline"
      tint="gold"
      title={t('pending.title')}
      message={t('pending.message')}
    />
  );
}

export function BannedScreen(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <AccountStatusScreen
      icon="account-cancel-outline"
      tint="slate"
      title={t('banned.title')}
      message={t('banned.message')}
    />
  );
}
