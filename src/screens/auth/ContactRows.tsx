import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuGroup, MenuRow } from '../../components/ui/Menu';
import { showToast } from '../../components/ui/overlays';
import type { Schemas } from '../../services/api/types';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { formatPhoneNumber } from './phoneNumber';

export function hasContactDetails({ contactEmail, contactPhone }: Schemas['Tribe']): boolean {
  return contactEmail !== '' || contactPhone !== '';
}

/** The ways to reach the tribe's admins. */
export function ContactRows({ tribe }: { tribe: Schemas['Tribe'] }): ReactElement {
  const { t } = useTranslation('auth');
  const { links } = useAdapters();
  const { contactEmail, contactPhone } = tribe;
  const openUrl = (url: string): Promise<void> =>
    links.openUrl(url).catch(() => showToast(t('contact.noApp'), 'error'));

  return (
    <MenuGroup>
      {contactPhone !== '' && (
        <MenuRow
          icon="phone-outline"
          title={t('contact.call')}
          subtitle={formatPhoneNumber(contactPhone)}
          onPress={() => openUrl(`tel:${contactPhone}`)}
        />
      )}
      {contactEmail !== '' && (
        <MenuRow
          icon="email-outline"
          title={t('contact.email')}
          subtitle={contactEmail}
          onPress={() => openUrl(`mailto:${encodeURIComponent(contactEmail).replace('%40', '@')}`)}
        />
      )}
    </MenuGroup>
  );
}
