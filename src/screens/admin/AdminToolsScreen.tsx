import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '../../components/ui/Menu';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StackHeader } from '../../components/ui/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { AdminGate } from './AdminGate';
import { ADMIN_TOOLS } from './sections';

export function AdminToolsScreen({ navigation }: ScreenProps<'AdminTools'>): ReactElement {
  const { t } = useTranslation('admin');
  return (
    <AdminGate>
      <Screen header={<StackHeader title={t('tools')} />}>
        <ScrollContent>
          <MenuGroup>
            {ADMIN_TOOLS.map(({ icon, tint, getTitle, getSubtitle, screen }) => (
              <MenuRow
                key={screen}
                icon={icon}
                tint={tint}
                title={getTitle()}
                subtitle={getSubtitle()}
                onPress={() => navigation.dispatch(CommonActions.navigate(screen))}
              />
            ))}
          </MenuGroup>
        </ScrollContent>
      </Screen>
    </AdminGate>
  );
}
