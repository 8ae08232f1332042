import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/form/showErrors';
import { MenuGroup, MenuRow } from '../../components/ui/Menu';
import { OfflineBanner } from '../../components/ui/OfflineBanner';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { StackHeader } from '../../components/ui/StackHeader';
import { SwitchRow } from '../../components/ui/SwitchRow';
import type { ScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../services/session/currentUser';
import { useIsOnline } from '../../utils/useIsOnline';
import { DeleteAccountRow } from '../auth/DeleteAccountRow';
import { useUpdateUser } from '../auth/queries';

const COLLECTED_DATA = [
  { kind: 'contact', icon: 'cellphone' },
  { kind: 'content', icon: 'image-text' },
  { kind: 'purchases', icon: 'receipt-text-outline' },
  { kind: 'usage', icon: 'clock-outline' },
  { kind: 'location', icon: 'map-marker-outline' },
] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation(['settings', 'legal', 'moderation']);
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const updateUser = useUpdateUser();
  const pendingShowInTree = updateUser.isPending ? updateUser.variables.showInTree : undefined;

  return (
    <Screen header={<StackHeader title={t('privacy.title')} />}>
      {!isOnline && <OfflineBanner />}
      <ScrollContent>
        <MenuGroup>
          <SwitchRow
            icon="family-tree"
            title={t('privacy.showInTree')}
            subtitle={t('privacy.showInTreeHint')}
            isDisabled={!isOnline}
            value={pendingShowInTree ?? user.showInTree}
            onValueChange={(showInTree) => updateUser.mutate({ showInTree }, { onError: showErrorToast })}
          />
          <MenuRow
            icon="account-cancel-outline"
            title={t('moderation:blockedMembers.title')}
            onPress={() => navigation.navigate('BlockedMembers')}
          />
        </MenuGroup>
        <SectionHeader title={t('privacy.collectedTitle')} />
        <MenuGroup>
          {COLLECTED_DATA.map(({ kind, icon }) => (
            <MenuRow
              key={kind}
              icon={icon}
              tint="blue"
              title={t(`privacy.collected.${kind}.title`)}
              subtitle={t(`privacy.collected.${kind}.subtitle`)}
            />
          ))}
        </MenuGroup>
        <MenuGroup>
          <MenuRow
            icon="shield-lock-outline"
            title={t('legal:privacy.title')}
            onPress={() => navigation.navigate('PrivacyPolicy')}
          />
          <DeleteAccountRow />
        </MenuGroup>
      </ScrollContent>
    </Screen>
  );
}
