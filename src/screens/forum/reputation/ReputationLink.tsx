import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '../../../components/ui/Menu';
import { useCurrentUser } from '../../../services/session/currentUser';
import { getLevel } from './levels';

/** A row on the member's own profile that opens their history. */
export function ReputationLink({ userId }: { userId: string }): ReactElement | null {
  const { t } = useTranslation('forum');
  const navigation = useNavigation();
  const user = useCurrentUser();
  if (user.id !== userId) {
    return null;
  }
  return (
    <MenuGroup>
      <MenuRow
        icon="star-four-points-outline"
        title={t('reputation.title')}
        value={t(`levels.${getLevel(user.reputation).name}`)}
        onPress={() => navigation.navigate('Reputation')}
      />
    </MenuGroup>
  );
}
