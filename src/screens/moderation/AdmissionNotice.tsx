import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuGroup, MenuRow } from '../../components/ui/Menu';

/** Leads to the members who await admission. Only a tribe in `approval` mode ever has any. */
export function AdmissionNotice({ count = 0 }: { count?: number }): ReactElement | null {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  if (count === 0) {
    return null;
  }
  return (
    <MenuGroup>
      <MenuRow
        icon="account-clock-outline"
        tint="gold"
        title={t('admission.title')}
        count={count}
        onPress={() => navigation.navigate('AdminMembers', { filter: 'pending' })}
      />
    </MenuGroup>
  );
}
