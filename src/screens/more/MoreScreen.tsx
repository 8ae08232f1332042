import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuGroup, MenuRow } from '../../components/ui/Menu';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { TabHeader } from '../../components/ui/TabHeader';
import { TileGrid } from '../../components/ui/TileGrid';
import { openPath } from '../../navigation/links';
import { MORE_CARDS, MORE_TILES } from '../../navigation/registry';
import { useIsAdmin } from '../../services/session/currentUser';
import { sumQueueCounts, useQueueCounts } from '../admin/queries';
import { useSignOut } from '../auth/queries';
import { NotificationBell } from '../notifications/NotificationBell';
import { ProfileCard } from './ProfileCard';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'navigation']);
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const queueCounts = useQueueCounts();
  const signOut = useSignOut();
  const tiles = MORE_TILES.map(({ icon, tint, getLabel, path }) => ({
    icon,
    tint,
    label: getLabel(),
    onPress: () => openPath(path),
  }));

  return (
    <Screen header={<TabHeader title={t('navigation:tabs.More')} trailing={<NotificationBell />} />}>
      <ScrollContent>
        <ProfileCard />
        <TileGrid tiles={tiles} />
        {MORE_CARDS.map((Card, index) => (
          <Card key={index} />
        ))}
        <MenuGroup>
          {isAdmin && (
            <MenuRow
              icon="shield-check-outline"
              title={t('more.adminTitle')}
              subtitle={t('more.adminSubtitle')}
              count={sumQueueCounts(queueCounts)}
              onPress={() => navigation.navigate('Admin')}
            />
          )}
          <MenuRow
            icon="cog-outline"
            title={t('title')}
            subtitle={t('more.settingsSubtitle')}
            onPress={() => navigation.navigate('Settings')}
          />
          <MenuRow
            icon="lock-outline"
            title={t('privacy.title')}
            subtitle={t('more.privacySubtitle')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </MenuGroup>
        <MenuGroup>
          <MenuRow
            icon="logout"
            title={t('auth:signOut.action')}
            isDestructive
            trailing={false}
            onPress={signOut}
          />
        </MenuGroup>
      </ScrollContent>
    </Screen>
  );
}
