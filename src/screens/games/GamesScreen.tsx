import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { StackHeader } from '../../components/ui/StackHeader';
import { OfflineBanner } from '../../components/ui/OfflineBanner';
import { useCursorList } from '../../services/api/useCursorList';
import { useChannelInvalidation } from '../../services/realtime/useChannel';
import { useCurrentUser } from '../../services/session/currentUser';
import { spacing } from '../../theme/tokens';
import { useIsOnline } from '../../utils/useIsOnline';
import { CasualGames } from './hub/CasualGames';
import { GameHero } from './hub/GameHero';
import { TableRow } from './hub/TableRow';
import { TABLE_QUERIES, useCurrentTable } from './queries';
import { tableGames } from './tableGames';
import type { TableGame } from './types';

export function GamesScreen(): ReactElement {
  const { t } = useTranslation('games');
  const isOnline = useIsOnline();
  const openTables = useCursorList('/tables');
  const currentTable = useCurrentTable();
  useChannelInvalidation('feed', { 'tables.changed': TABLE_QUERIES });
  useChannelInvalidation(`user:${useCurrentUser().id}`, { 'tables.changed': TABLE_QUERIES });
  const ownTable = currentTable.data?.table;
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      {!isOnline && <OfflineBanner />}
      <PagedList
        isInline
        query={openTables}
        onRefresh={() => Promise.all([openTables.refetch(), currentTable.refetch()])}
        getKey={(table) => table.id}
        renderItem={(table) => <TableRow table={table} />}
        empty={{ icon: 'cards-playing-outline', title: t('hub.emptyTitle'), message: t('hub.emptyMessage') }}
        header={
          <View style={styles.header}>
            {ownTable && <TableRow table={ownTable} isOwn />}
            {(Object.keys(tableGames) as TableGame[]).map((game) => (
              <GameHero key={game} game={game} />
            ))}
            <CasualGames />
            <SectionHeader title={t('hub.openTables')} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.listGap },
});
