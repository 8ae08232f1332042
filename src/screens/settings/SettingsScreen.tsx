import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GiftEffectsRow } from '../../components/gifts/GiftEffectsRow';
import { MenuGroup, MenuRow } from '../../components/ui/Menu';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StackHeader } from '../../components/ui/StackHeader';
import { Text } from '../../components/ui/Text';
import type { ScreenProps } from '../../navigation/types';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { DisplaySettings } from './DisplaySettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'legal', 'notifications']);
  const { appVersion } = useAdapters().config;
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <ScrollContent>
        <MenuGroup>
          <MenuRow
            icon="account-edit-outline"
            title={t('editProfile.title')}
            subtitle={t('editProfile.subtitle')}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <MenuRow
            icon="bell-outline"
            title={t('notifications:settings.title')}
            subtitle={t('notifications:settings.subtitle')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <GiftEffectsRow />
        </MenuGroup>
        <DisplaySettings />
        <MenuGroup>
          <MenuRow
            icon="message-text-outline"
            title={t('contact.title')}
            onPress={() => navigation.navigate('Contact')}
          />
          <MenuRow
            icon="file-document-outline"
            title={t('legal:terms.title')}
            onPress={() => navigation.navigate('Terms')}
          />
        </MenuGroup>
        <Text variant="caption" color="textTertiary" align="center">
          {t('version', { version: appVersion })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
