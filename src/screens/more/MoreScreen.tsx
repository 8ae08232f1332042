import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuGroup, MenuRow } from '../../components/ui/Menu';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { TabHeader } from '../../components/ui/TabHeader';
import { TileGrid } from '../../components/ui/TileGrid';
import { openPath } from '../../navigation/links';
import { MORE_CARDS, MORE_TILES } from '../../navigation/registry';
import { useSignOut } from '../auth/queries';
import { ProfileCard } from './ProfileCard';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'navigation']);
  const signOut = useSignOut();
  const tiles = MORE_TILES.map(({ icon, tint, getLabel, path }) => ({
    icon,
    tint,
    label: getLabel(),
    onPress: () => openPath(path),
  }));

  return (
    <Screen header={<TabHeader title={t('navigation:tabs.More')} />}>
      <ScrollContent>
        <ProfileCard />
        <TileGrid tiles={tiles} />
        {MORE_CARDS.map((Card, index) => (
          <Card key={index} />
        ))}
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
