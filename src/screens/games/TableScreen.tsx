import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { askConfirmation } from '../../components/ui/overlays';
import type { ScreenProps } from '../../navigation/types';
import { DarkThemeProvider } from '../../theme/theme';
import { useLeaveTable } from './queries';
import { Lobby } from './table/Lobby';
import { TableContext } from './table/TableContext';
import { useTableConnection, type TableConnection } from './table/useTableConnection';
import { useTableVoice } from './table/useTableVoice';
import { tableGames } from './tableGames';
import { TableUnavailable } from './TableUnavailable';
import type { TableState } from './types';

export function TableScreen({ route, navigation }: ScreenProps<'Table'>): ReactElement {
  const { tableId } = route.params;
  return (
    <DarkThemeProvider>
      <ConnectedTable key={tableId} tableId={tableId} onLeft={navigation.goBack} />
    </DarkThemeProvider>
  );
}

function ConnectedTable({ tableId, onLeft }: { tableId: string; onLeft: () => void }): ReactElement {
  const { t } = useTranslation('games');
  const connection = useTableConnection(tableId);
  const leave = useLeaveTable();
  const { state, channelState } = connection;

  async function leaveTable(): Promise<void> {
    if (channelState.status !== 'joined') {
      // The server cannot be told, so the seat stays the member's to return to.
      onLeft();
      return;
    }
    const confirmation = {
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
    };
    if (
      state?.table.status !== 'playing' ||
      (await askConfirmation({ ...confirmation, isDestructive: true }))
    ) {
      leave.mutate(undefined, { onSuccess: onLeft });
    }
  }

  // Leaving closes the channel, which must not show as an error.
  const isLeaving = leave.isPending || leave.isSuccess;
  const error = channelState.status === 'closed' && !isLeaving ? channelState.error : null;
  if (state === null || error) {
    return <TableUnavailable error={error} />;
  }
  return <SeatedTable connection={connection} state={state} leaveTable={leaveTable} />;
}

interface SeatedTableProps {
  connection: TableConnection;
  state: TableState;
  leaveTable: () => void;
}

function SeatedTable({ connection, state, leaveTable }: SeatedTableProps): ReactElement {
  const voice = useTableVoice(state, connection);
  const Content = state.table.status === 'waiting' ? Lobby : tableGames[state.table.game].getTable();
  return (
    <TableContext value={{ ...connection, state, voice, leaveTable }}>
      <Content key={state.matchIndex} />
    </TableContext>
  );
}
