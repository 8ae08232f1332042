import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuGroup } from '../../components/ui/Menu';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StackHeader } from '../../components/ui/StackHeader';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { useIsOnline } from '../../utils/useIsOnline';
import { CATEGORIES, getCategoryAppearance } from './categories';
import { PermissionNotice } from './PermissionNotice';
import { useNotificationSettings, useSaveNotificationSettings } from './queries';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const isOnline = useIsOnline();
  const settings = useNotificationSettings();
  const saveSettings = useSaveNotificationSettings();

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <QueryView query={settings}>
        {({ mutedCategories }) => (
          <ScrollContent>
            <PermissionNotice />
            <MenuGroup>
              {CATEGORIES.map((category) => (
                <SwitchRow
                  key={category}
                  {...getCategoryAppearance(category)}
                  title={t(`categories.${category}.title`, { defaultValue: category })}
                  subtitle={t(`categories.${category}.subtitle`, { defaultValue: '' })}
                  isDisabled={!isOnline}
                  value={!mutedCategories.includes(category)}
                  onValueChange={(isEnabled) => {
                    const others = mutedCategories.filter((mutedCategory) => mutedCategory !== category);
                    saveSettings.mutate({ mutedCategories: isEnabled ? others : [...others, category] });
                  }}
                />
              ))}
            </MenuGroup>
            <Text variant="caption" color="textTertiary" align="center">
              {t('settings.footnote')}
            </Text>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
