import { useEffect, useEffectEvent, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { ApiError } from '../../services/api/ApiError';
import { DarkThemeProvider } from '../../theme/theme';
import { showGameError, useConfirmTableChange, useJoinTable } from './queries';
import { TableUnavailable } from './TableUnavailable';

function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status !== undefined && error.status < 500;
}

/** The target of an invite link: it takes a seat and then gives way to the table. */
export function JoinTableScreen({ route, navigation }: ScreenProps<'JoinTable'>): ReactElement {
  const { inviteCode } = route.params;
  const confirmTableChange = useConfirmTableChange();
  const join = useJoinTable((table) => navigation.popTo('Table', { tableId: table.id }));

  const requestSeat = useEffectEvent(async (code: string) => {
    if (await confirmTableChange(code)) {
      join.mutate(code);
    } else {
      navigation.goBack();
    }
  });
  useEffect(() => {
    requestSeat(inviteCode).catch(showGameError);
  }, [inviteCode]);

  return (
    <DarkThemeProvider>
      <TableUnavailable
        error={join.error}
        onRetry={isRefusal(join.error) ? undefined : () => join.mutate(inviteCode)}
      />
    </DarkThemeProvider>
  );
}
